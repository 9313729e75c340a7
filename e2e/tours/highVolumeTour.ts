import { expect } from '@playwright/test';
import { addSeconds, createWorkoutFixture } from '../../dev/testing/fixtures';
import {
  createTag,
  getWorkoutRows,
  openFixture,
  openTab,
  refreshTimeline,
  tapControl,
} from '../support/actions';
import { visitRecap } from './visitRecap';

const TAG_COUNT = 60;

const WORKOUTS = Array.from({ length: 400 }, (_, index) => {
  const isRide = index % 3 === 0;
  return createWorkoutFixture({
    activityType: isRide ? 'cycling' : 'running',
    start: addSeconds('2026-01-01T06:00:00Z', index * 60_000),
    durationSec: 3600 + ((index * 37) % 1800),
    distanceM: isRide ? 42_000 : 10_000,
  });
});

/** A year of 400 workouts in miles, and 60 tags. */
export async function runHighVolumeTour(page, inspectScreen) {
  await openFixture(page, { workouts: WORKOUTS, settings: { units: 'mi' } });
  await refreshTimeline(page);
  await expect(page.getByRole('alert')).toBeHidden();
  await openTab(page, 'Dashboard');
  await tapControl(page, 'Metric: Distance');
  await tapControl(page, 'Pace', 'radio');
  await inspectScreen('volume-twelve-paces', { height: 900 });

  await openTab(page, 'Library');
  await visitRecap(page, inspectScreen, 'volume-recap');
  await tapControl(page, /^Tags/);
  for (let tagNumber = 1; tagNumber <= TAG_COUNT; tagNumber++) {
    await createTag(
      page,
      tagNumber % 10 === 0 ? `Autumn marathon build, week ${tagNumber}` : `Block ${tagNumber}`,
    );
  }
  await inspectScreen('volume-tags');
  await tapControl(page, 'Back');
  await openTab(page, 'Timeline');
  await tapControl(page, 'Tags');
  await inspectScreen('volume-filter-sheet');
  await tapControl(page, 'Done');
  await getWorkoutRows(page).first().click();
  await tapControl(page, 'Add tags');
  await inspectScreen('volume-tags-sheet');
}
