import { screen } from '@testing-library/react-native';
import { renderApp } from '@dev/testing/renderApp';
import { createSampleDiary } from '@dev/testing/sampleDiary';
import { getHeading, pressBackButton, pressControls, typeText } from '@dev/testing/screenActions';
import { createTestInstallation } from '@dev/testing/testDiary';

it.each([
  ['a screen', [/^Running, /], 'Timeline'],
  ['a sheet but not its screen', [/^Running, /, 'More actions'], 'Splits'],
  ['a dialog but not its sheet', [/^Running, /, 'Edit tags', 'Intervals', 'Close'], 'Tags'],
  ['search', ['Search'], 'Timeline'],
  ['selection', ['Add', /^Tag several workouts/], 'Timeline'],
  ['a sheet but not the selection', ['Add', /^Tag several/, 'Select all', 'Tag'], '3 selected'],
])('closes %s', async (_name, controlNames, expectedHeading) => {
  await renderApp(await createSampleDiary());
  await pressControls(...controlNames);

  await pressBackButton();

  expect(getHeading(expectedHeading)).toBeOnTheScreen();
});

it('keeps the search when it closes a workout that the search found', async () => {
  await renderApp(await createSampleDiary());
  await pressControls('Search', /^Running, /);

  await pressBackButton();

  expect(screen.getByLabelText('Search workouts')).toBeOnTheScreen();
});

it('asks before it discards a note', async () => {
  await renderApp(await createSampleDiary());
  await pressControls(/^Gym, /, 'Add note');
  await typeText('Your note', 'Heavy');

  await pressBackButton();

  expect(getHeading('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the previous onboarding step', async () => {
  await renderApp(createTestInstallation());
  await pressControls('Not now', 'Continue');

  await pressBackButton();

  expect(getHeading('Your zones')).toBeOnTheScreen();
});
