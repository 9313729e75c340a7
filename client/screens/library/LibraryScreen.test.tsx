import { screen } from '@testing-library/react-native';
import { DARK_THEME } from '@/constants/theme';
import { createSampleFile } from '@dev/sampleData/recordingFiles/sampleFiles';
import { renderApp } from '@dev/testing/renderApp';
import { createSampleDiary } from '@dev/testing/sampleDiary';
import {
  getControl,
  getHeading,
  pressControls,
  swipeToPage,
  typeText,
} from '@dev/testing/screenActions';
import { createPickedDocument } from '@dev/testing/testDiary';
import { RECAP_PAGES } from '../recap/recapPages';

let adapters;

beforeEach(async () => {
  const installation = await createSampleDiary();
  adapters = installation.adapters;
  await renderApp(installation);
  await pressControls('Library');
});

describe('the recap', () => {
  it('shows each page after a swipe', async () => {
    await pressControls(/^Recap: /);

    for (const [pageIndex, { title }] of RECAP_PAGES.entries()) {
      await swipeToPage(pageIndex);
      expect(getHeading(title)).toBeOnTheScreen();
    }
  });

  it('shares a page as one picture', async () => {
    await pressControls(/^Recap: /, 'Share');

    expect(adapters.sharing.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
    expect(getControl('Share')).toBeEnabled();
  });
});

describe('the tag form', () => {
  beforeEach(() => pressControls(/^Tags, /, 'New tag'));

  it('closes and lists the new tag', async () => {
    await typeText('Name', 'Race');
    await pressControls('Create tag');

    expect(getControl('Race, 0 workouts')).toBeOnTheScreen();
  });

  it('shows an error for a duplicate name', async () => {
    await typeText('Name', 'intervals');
    await pressControls('Create tag');

    expect(screen.getByRole('alert', { name: /already/ })).toBeOnTheScreen();
  });
});

it('summarizes a file import', async () => {
  adapters.documentPicker.selection = [
    await createPickedDocument(adapters, 'run.gpx', createSampleFile('gpx', 120)),
    await createPickedDocument(adapters, 'letter.txt', 'Dear diary'),
  ];

  await pressControls(/^Import files, /, 'Choose files');

  expect(screen.getByLabelText('Added: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Refused: 1')).toBeOnTheScreen();
});

it('offers to undo a restore', async () => {
  await pressControls(/^Back up and restore, /, 'Back up now');
  adapters.documentPicker.selection = adapters.documentPicker.savedDocuments;

  await pressControls('Choose a backup', 'Restore', 'Library', /^Back up and restore, /);

  expect(getControl('Undo restore')).toBeOnTheScreen();
});

it('returns to onboarding after all data is deleted', async () => {
  await pressControls('Settings', 'Delete all app data', 'Delete everything');

  expect(getControl('Allow health access')).toBeOnTheScreen();
});

it('applies the dark theme at once', async () => {
  await pressControls('Settings', 'Dark');

  expect(getHeading('Settings')).toHaveStyle({ color: DARK_THEME.colors.text });
});

it('applies miles to a covered tab', async () => {
  await pressControls('Settings', 'Miles', 'Back', 'Timeline');

  expect(getControl(/^Running, .*3\.11 mi/)).toBeOnTheScreen();
});
