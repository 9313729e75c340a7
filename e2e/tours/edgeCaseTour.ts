import { expect } from '@playwright/test';
import { addHeartRate, addRoute, createWorkoutFixture, ORIGIN } from '../../dev/testing/fixtures';
import {
  createTag,
  createVenue,
  fillField,
  getControl,
  openFixture,
  openTab,
  pickFiles,
  refreshTimeline,
  runDevAction,
  startRefresh,
  tapButtons,
  tapControl,
} from '../support/actions';
import { addPhotos, deleteStoredFiles, VIDEO_PATH } from '../support/files';

const LONG_TAG_NAME = 'Wednesday evening hill repeats';
const LONG_VENUE_NAME = 'Westminster Memorial Swimming and Wellness Centres';

const ULTRA_RUN = createWorkoutFixture({
  start: '2026-10-03T06:00:00+02:00',
  durationSec: 102_570,
  distanceM: 171_300,
  energyKcal: 12_400,
});
const WORKOUTS = [
  addHeartRate(addRoute(ULTRA_RUN, { pointCount: 15_000 }), 131),
  createWorkoutFixture({ activityType: 'cycling', needsRouteConsent: true }),
  createWorkoutFixture({
    activityType: 'cycling',
    start: '2026-10-06T07:00:20+02:00',
    sourceName: 'Strava',
  }),
  createWorkoutFixture({
    activityType: 'swimming',
    start: '2026-10-08T07:00:00+02:00',
    distanceM: 1250,
  }),
];

/** Extreme values, long names, notices and failures. */
export async function runEdgeCaseTour(page, inspectScreen) {
  await openFixture(page, { workouts: WORKOUTS, settings: { units: 'mi', streakTarget: 14 } });
  await getControl(page, /^Swimming, /).waitFor();
  await runDevAction(page, 'Remove the newest');
  await refreshTimeline(page);
  await createVenue(page, LONG_VENUE_NAME, ORIGIN);
  await expect(page.getByRole('alert')).toBeHidden();
  await inspectScreen('edge-venue-past-matches');
  await tapControl(page, 'Auto check-in', 'switch');
  await tapButtons(page, 'Match past workouts', 'Back');
  await inspectScreen('edge-venues');

  await openTab(page, 'Timeline');
  await tapButtons(page, /^Running, /, 'Add tags');
  await inspectScreen('edge-no-tags-sheet');
  for (const name of [LONG_TAG_NAME, 'Winter', 'Zone 2']) await createTag(page, name);
  await tapControl(page, 'Done');
  await inspectScreen('edge-workout-28-hours', { height: 2400 });
  await tapButtons(page, 'Back', /^Cycling, /);
  await inspectScreen('edge-workout-merged', { height: 1300 });
  await tapButtons(page, 'Back', /^Swimming, /);
  await addPhotos(page, 1);
  await deleteStoredFiles(page, '.png');
  await pickFiles(page, 'Add photos or videos', VIDEO_PATH);
  await getControl(page, 'Video 2 of 2').waitFor();
  await inspectScreen('edge-workout-removed', { height: 1300 });
  await tapControl(page, 'Video 2 of 2');
  await inspectScreen('edge-viewer-video');
  await tapControl(page, 'Previous item');
  await inspectScreen('edge-viewer-missing-file');
  await tapControl(page, 'Close');
  await tapControl(page, 'Back');

  await runDevAction(page, 'Fail the next import');
  await startRefresh(page);
  await getControl(page, 'Retry').waitFor();
  await inspectScreen('edge-timeline-import-failed');
  await tapButtons(page, 'Add', /^Add a workout/, 'Save');
  await inspectScreen('edge-manual-workout-error');
  await fillField(page, 'Minutes', '30');
  await runDevAction(page, 'Fail the next write');
  await tapControl(page, 'Save');
  await inspectScreen('edge-write-failed-toast');
  await tapButtons(page, 'Close', 'Discard');
  await openTab(page, 'Dashboard');
  await expect(page.getByRole('alert')).toBeHidden();
  await inspectScreen('edge-dashboard', { height: 1800 });
  await runDevAction(page, 'Toggle failing reads');
  await openTab(page, 'Venues');
  await getControl(page, 'Retry').waitFor();
  await inspectScreen('edge-read-failed');
}
