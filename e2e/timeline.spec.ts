import { expect } from '@playwright/test';
import { createWorkoutFixture } from '../dev/testing/fixtures';
import {
  completeOnboarding,
  getControl,
  getLabelsFromTop,
  getWorkoutRows,
  loadFixture,
  openFixture,
  openScenario,
  openTab,
  refreshTimeline,
  runDevAction,
  startRefresh,
  tapControl,
} from './support/actions';
import { test } from './support/test';

const THREE_WORKOUTS = [
  createWorkoutFixture({ activityType: 'cycling', start: '2026-10-06T07:00:00+02:00' }),
  createWorkoutFixture({ activityType: 'walking', start: '2026-10-01T07:00:00+02:00' }),
  createWorkoutFixture({ activityType: 'running', start: '2026-10-08T07:00:00+02:00' }),
];

test('lists exactly the stored workouts, newest first, after a fresh install', async ({ page }) => {
  await loadFixture(page, { workouts: THREE_WORKOUTS });

  await completeOnboarding(page);

  await expect
    .poll(() => getLabelsFromTop(getWorkoutRows(page)))
    .toEqual([
      expect.stringMatching(/^Running, Today/),
      expect.stringMatching(/^Cycling, Tue 6 Oct/),
      expect.stringMatching(/^Walking, Thu 1 Oct/),
    ]);
});

test('keeps the workout count after two refreshes', async ({ page }) => {
  await openScenario(page, 'new-install');

  await refreshTimeline(page);
  await refreshTimeline(page);

  await expect(getWorkoutRows(page)).toHaveCount(3);
});

test('lists a new workout after a refresh', async ({ page }) => {
  await openFixture(page, { workouts: THREE_WORKOUTS });
  await runDevAction(page, 'Add a workout');

  await refreshTimeline(page);

  await expect(getWorkoutRows(page)).toHaveCount(4);
});

test('keeps the rows under a banner when an import fails, until Retry succeeds', async ({
  page,
}) => {
  await openFixture(page, { workouts: THREE_WORKOUTS });
  await refreshTimeline(page);
  await runDevAction(page, 'Fail the next import');

  await startRefresh(page);

  const banner = page.getByText('Couldn’t import from Apple Health');
  await expect(banner).toBeVisible();
  await expect(getWorkoutRows(page)).toHaveCount(3);
  await tapControl(page, 'Retry');
  await expect(banner).toBeHidden();
});

test('offers "Open settings" when health access is denied', async ({ page }) => {
  await openScenario(page, 'access-denied');

  await expect(page.getByText('No workouts yet')).toBeVisible();
  await expect(getControl(page, 'Open settings')).toBeVisible();
});

test('shows the first rows while a large import is still running', async ({ page }) => {
  await openScenario(page, 'large');

  await expect(getWorkoutRows(page).first()).toBeVisible();
  await expect(page.getByText(/Importing your history|Adding routes/)).toBeVisible();
});

test.describe('with twelve weeks of daily runs', () => {
  test.beforeEach(async ({ page }) => {
    const workouts = Array.from({ length: 84 }, (_, index) =>
      createWorkoutFixture({ start: new Date(Date.UTC(2026, 6, 6 + index, 8)).toISOString() }),
    );
    await openFixture(page, { workouts });
    await refreshTimeline(page);
    await page.mouse.move(200, 500);
  });

  async function scrollUntilVisible(page, locator) {
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(locator).toBeInViewport({ timeout: 500 });
    }).toPass();
  }

  test('loads older pages while scrolling', async ({ page }) => {
    await scrollUntilVisible(page, getControl(page, /^Running, Mon 6 Jul/));

    await expect(getControl(page, '6 Jul – 12 Jul', 'heading')).toBeVisible();
  });

  test('keeps the scroll position after a workout is opened', async ({ page }) => {
    const oldestRow = getControl(page, /^Running, Mon 6 Jul/);
    await scrollUntilVisible(page, oldestRow);

    await oldestRow.click();
    await tapControl(page, 'Back');

    await expect(oldestRow).toBeInViewport();
  });
});

test('filters by activity', async ({ page }) => {
  await openFixture(page, { workouts: THREE_WORKOUTS });

  await tapControl(page, 'Activity: All activities');
  await tapControl(page, /^Cycling/, 'radio');

  await expect(getWorkoutRows(page)).toHaveText([/Cycling/]);
});

test('opens the workouts of a day in the calendar', async ({ page }) => {
  await openFixture(page, { workouts: THREE_WORKOUTS });
  await tapControl(page, 'Calendar');

  await tapControl(page, '1 October: Walking', 'radio');

  await expect(getWorkoutRows(page)).toHaveText([/Walking/]);
});

test('shows miles after the unit is changed in Settings', async ({ page }) => {
  await openFixture(page, { workouts: [createWorkoutFixture()] });
  await openTab(page, 'Library');
  await tapControl(page, 'Settings');

  await tapControl(page, 'Miles', 'radio');
  await tapControl(page, 'Back');
  await openTab(page, 'Timeline');

  await expect(getWorkoutRows(page)).toHaveAccessibleName(/3\.11 mi, 25:00, 8:03 \/mi/);
});
