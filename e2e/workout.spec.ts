import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { addHeartRate, addRoute, createWorkoutFixture } from '../dev/testing/fixtures';
import {
  downloadFrom,
  fillField,
  getControl,
  getWorkoutRows,
  openFixture,
  openWorkout,
  tapButtons,
  tapControl,
  writeNote,
} from './support/actions';
import { addPhotos, readMediaHashes } from './support/files';
import { test } from './support/test';

test('shows a pace of 5:00 /km for 5,000 m in 1,500 s', async ({ page }) => {
  await openWorkout(page, createWorkoutFixture({ distanceM: 5000, durationSec: 1500 }));

  await expect(getControl(page, 'Avg pace: 5:00 /km', 'group')).toBeVisible();
});

test('puts a constant 150 bpm entirely in Z3 when the maximum is 200', async ({ page }) => {
  await openWorkout(page, addHeartRate(createWorkoutFixture({ durationSec: 600 }), 150), {
    maxHrOverride: 200,
  });

  await expect(getControl(page, /Z3 Steady: 10:00, 100%/, 'img')).toBeVisible();
});

test('exports a well-formed GPX file with every route point', async ({ page }) => {
  await openWorkout(page, addRoute(createWorkoutFixture(), { pointCount: 321 }));

  const download = await downloadFrom(page, 'Export route');

  const gpx = await readFile(await download.path(), 'utf8');
  const parsed = await page.evaluate((text) => {
    const gpxDocument = new DOMParser().parseFromString(text, 'application/xml');
    return {
      hasError: gpxDocument.querySelector('parsererror') !== null,
      pointCount: gpxDocument.querySelectorAll('gpx[version="1.1"] trkpt').length,
    };
  }, gpx);
  expect(parsed).toEqual({ hasError: false, pointCount: 321 });
  expect(download.suggestedFilename()).toBe('workout-20261006-0700.gpx');
});

test('disables the export of a route with one point, and gives the reason', async ({ page }) => {
  await openWorkout(page, addRoute(createWorkoutFixture(), { pointCount: 1 }));

  await tapControl(page, 'More actions');

  await expect(getControl(page, 'Export route, Needs a route of at least 2 points')).toBeDisabled();
});

test('shows a route after the user consents to it', async ({ page }) => {
  await openWorkout(page, addRoute(createWorkoutFixture({ needsRouteConsent: true })));

  await tapControl(page, 'Show route');

  await expect(getControl(page, 'Open the map full screen')).toBeVisible();
});

test('deletes the media files together with the workout', async ({ page }) => {
  await openWorkout(page, createWorkoutFixture());
  await addPhotos(page, 2);
  expect(await readMediaHashes(page)).toHaveLength(4);

  await tapButtons(page, 'More actions', 'Delete workout', 'Delete workout');

  await expect(page.getByText('No workouts yet')).toBeVisible();
  expect(await readMediaHashes(page)).toEqual([]);
});

test('shows the next photo after one is removed in the viewer', async ({ page }) => {
  await openWorkout(page, createWorkoutFixture());
  await addPhotos(page, 3);

  await tapButtons(page, 'Photo 2 of 3', 'Remove photo', 'Remove');

  await expect(getControl(page, '2 of 2', 'heading')).toBeVisible();
});

test('finds a workout by its note, ignoring case and accents', async ({ page }) => {
  await openFixture(page, {
    workouts: [
      createWorkoutFixture(),
      createWorkoutFixture({ activityType: 'cycling', start: '2026-10-05T07:00:00Z' }),
    ],
  });
  await tapControl(page, /^Cycling, /);
  await writeNote(page, 'Café stop');

  await tapButtons(page, 'Back', 'Search');
  await fillField(page, 'Search workouts', 'CAFE');

  await expect(getWorkoutRows(page)).toHaveText([/Cycling/]);
});

test('lists two workouts after a merged recording is kept separate', async ({ page }) => {
  const copy = createWorkoutFixture({ start: '2026-10-06T07:00:20+02:00', sourceName: 'Strava' });
  await openFixture(page, { workouts: [createWorkoutFixture(), copy] });

  await tapButtons(page, /^Running, /, 'Keep separate: Strava', 'Keep separate', 'Back');

  await expect(getWorkoutRows(page)).toHaveCount(2);
});

test('marks a corrected workout as edited, until it is reverted', async ({ page }) => {
  await openWorkout(page, createWorkoutFixture());
  await tapButtons(page, 'More actions', /^Correct figures/);

  await fillField(page, 'Distance', '6,25');
  await tapButtons(page, 'Save', 'Back');

  await expect(getWorkoutRows(page)).toHaveAccessibleName(/6\.25 km, 25:00, 4:00 \/km, Edited$/);
  await tapButtons(page, /^Running, /, 'Revert', 'Revert', 'Back');
  await expect(getWorkoutRows(page)).toHaveAccessibleName(/5\.00 km, 25:00, 5:00 \/km$/);
});

test('adds a manual workout', async ({ page }) => {
  await openFixture(page, {});
  await tapControl(page, 'Add a workout');

  await fillField(page, 'Minutes', '30');
  await fillField(page, 'Distance', '6');
  await tapButtons(page, 'Save', 'Back');

  await expect(getWorkoutRows(page)).toHaveAccessibleName(/^Running, Today, .*6\.00 km, 30:00/);
});

test('refuses a manual workout that starts in the future', async ({ page }) => {
  await openFixture(page, {});
  await tapButtons(page, 'Add a workout', /^Date/);
  await page.getByLabel('Date', { exact: true }).fill('2026-10-09');
  await fillField(page, 'Minutes', '30');

  await tapControl(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('The start can’t be in the future.');
});
