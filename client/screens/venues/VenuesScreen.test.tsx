import { screen } from '@testing-library/react-native';
import { MS_PER_HOUR } from '@/lib/time';
import { renderApp } from '@dev/testing/renderApp';
import { createSampleDiary } from '@dev/testing/sampleDiary';
import {
  getControl,
  getHeading,
  pressControls,
  sendEvent,
  typeText,
} from '@dev/testing/screenActions';

let clock;

beforeEach(async () => {
  const installation = await createSampleDiary();
  clock = installation.adapters.clock;
  await renderApp(installation);
  await pressControls('Venues');
});

it('creates a venue from a tap on the tile map', async () => {
  await pressControls('New venue');
  await typeText('Name', 'Lido');

  await sendEvent(screen.getByLabelText('Tile map'), 'press', { lat: 52.4, lon: 13.3 });
  await pressControls('Save');

  expect(getHeading('Lido')).toBeOnTheScreen();
});

it('resizes the circle with the radius slider', async () => {
  await pressControls(/^Track, /, 'Edit venue');

  await sendEvent(screen.getByLabelText('Radius slider'), 'valueChange', 250);

  expect(screen.getByLabelText('Tile map').props.circle.radiusM).toBe(250);
});

it('saves a pause with a time from the native picker', async () => {
  await pressControls(/^Track, /, 'Add pause', 'Monday', 'From: 18:00');

  await sendEvent(screen.getByLabelText('From'), 'change', '17:30');
  await pressControls('Save pause');

  expect(getControl(/Mon.*17:30/)).toBeOnTheScreen();
});

it('adds a workout for a manual check-in', async () => {
  await pressControls('Check in at Track', /^Track, /, /Manual/, 'Add a workout');
  clock.currentTime += MS_PER_HOUR;

  await typeText('Minutes', '45');
  await pressControls('Save');

  expect(getControl('Edit venue: Track')).toBeOnTheScreen();
});

it('returns to the list after a venue is deleted', async () => {
  await pressControls(/^Track, /, 'Delete this venue', 'Delete venue');

  expect(getHeading('No venues yet')).toBeOnTheScreen();
});
