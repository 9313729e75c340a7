import { expect } from '@playwright/test';
import { addRoute, createWorkoutFixture, moveNorth, ORIGIN } from '../dev/testing/fixtures';
import {
  createVenue,
  fillField,
  getControl,
  getWorkoutRows,
  openFixture,
  openTab,
  openWorkout,
  refreshTimeline,
  tapButtons,
  tapControl,
} from './support/actions';
import { test } from './support/test';

function createNearbyRun(start) {
  return addRoute(createWorkoutFixture({ start }), { from: moveNorth(ORIGIN, 40) });
}

test('checks in automatically on Tuesday, but not during the Monday pause', async ({ page }) => {
  await openFixture(page, {});
  await createVenue(page, 'Track', ORIGIN);
  await tapControl(page, 'Auto check-in', 'switch');
  await tapControl(page, 'Add pause');
  await tapControl(page, 'Monday', 'checkbox');
  await tapControl(page, 'Save pause');
  await expect(getControl(page, 'Mondays, 18:00–20:00')).toBeVisible();

  await openFixture(page, {
    workouts: [
      createNearbyRun('2026-10-05T19:00:00+02:00'),
      createNearbyRun('2026-10-06T19:00:00+02:00'),
    ],
  });
  await refreshTimeline(page);

  await openTab(page, 'Venues');
  await tapControl(page, /^Track/);
  await expect(getControl(page, /Automatic · Running/)).toHaveText([/Tue 6 Oct, 19:00/]);
});

test('checks in manually at a map pin while location is denied', async ({ page }) => {
  await openFixture(page, { locationAccess: 'denied' });
  await openTab(page, 'Venues');
  await tapControl(page, 'Add a venue');
  await fillField(page, 'Name', 'Lido');
  await getControl(page, 'Zoom in').waitFor();
  await tapControl(page, 'Map', 'group');

  await tapButtons(page, 'Save', 'Back', 'Check in at Lido', /^Lido/);

  await expect(getControl(page, /^Thu 8 Oct, .*Manual · No workout/)).toBeVisible();
  await expect(getControl(page, 'Auto check-in', 'switch')).toBeDisabled();
  await expect(page.getByText('Location is off for Laurel')).toBeVisible();
});

test('matches past workouts to a new venue on request', async ({ page }) => {
  await openFixture(page, { workouts: [createNearbyRun('2026-09-01T19:00:00+02:00')] });
  await refreshTimeline(page);
  await createVenue(page, 'Track', ORIGIN);

  await tapControl(page, 'Match past workouts');

  await expect(getControl(page, /^Tue 1 Sep, 19:00, Automatic/)).toBeVisible();
});

test('creates a venue at the start of a workout, and shows it on the row', async ({ page }) => {
  await openWorkout(page, createNearbyRun('2026-10-06T19:00:00+02:00'));
  await tapButtons(page, 'Add venue', 'New venue');

  await fillField(page, 'Name', 'Park gate');
  await tapButtons(page, 'Save', 'Back');

  await expect(getWorkoutRows(page)).toHaveText([/Park gate/]);
});

test('links a manual workout to the check-in that it was added from', async ({ page }) => {
  await openFixture(page, {});
  await createVenue(page, 'Northside', ORIGIN);
  await tapButtons(
    page,
    'Back',
    'Check in at Northside',
    /^Northside/,
    /No workout$/,
    'Add a workout',
  );

  await fillField(page, 'Minutes', '45');
  await tapButtons(page, 'Save', 'Back');

  await expect(getControl(page, /Manual · Gym, 45 min$/)).toBeVisible();
});
