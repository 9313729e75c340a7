import { expect } from '@playwright/test';
import { createWorkoutFixture } from '../dev/testing/fixtures';
import {
  getControl,
  getLabelsFromTop,
  getWorkoutRows,
  openFixture,
  openTab,
  tapButtons,
} from './support/actions';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  const dates = ['2026-09-15', '2026-09-29', '2026-10-01', '2026-10-06'];
  await openFixture(page, {
    settings: { streakTarget: 2 },
    workouts: dates.map((date) => createWorkoutFixture({ start: `${date}T07:00:00+02:00` })),
  });
  await openTab(page, 'Dashboard');
});

async function expectCardOrder(page, titles) {
  await expect
    .poll(() => getLabelsFromTop(getControl(page, / options$/)))
    .toEqual(titles.map((title) => `${title} options`));
}

async function restartApp(page) {
  // The database runs tasks in order, so a completed read means that every write has committed.
  await openTab(page, 'Venues');
  await expect(page.getByText('No venues yet')).toBeVisible();
  await page.reload();
  await openTab(page, 'Dashboard');
}

test('shows a streak of 1 with the current week in progress', async ({ page }) => {
  await expect(
    getControl(page, /^Current streak: 1 week\. In progress · 1 more this week/),
  ).toBeVisible();
});

test('shows an empty week as a gap in the progress chart', async ({ page }) => {
  await expect(
    getControl(
      page,
      /21 Sep – 27 Sep: none\. Last week: 10\.0 km\. This week so far: 5\.0 km$/,
      'img',
    ),
  ).toBeVisible();
});

test('keeps a card that was moved with its menu in position after a restart', async ({ page }) => {
  await tapButtons(page, 'Totals options', 'Move up');

  await restartApp(page);

  await expectCardOrder(page, [
    'Streak',
    'Totals',
    'Workout progress',
    'Zone history',
    'Tag summary',
  ]);
});

test('reorders a card by dragging it', async ({ page }) => {
  const title = getControl(page, 'Streak', 'heading');
  await expect(getControl(page, /^Progress/, 'img')).toBeVisible();
  await title.hover();
  const { x, y } = await title.boundingBox();

  await page.mouse.down();
  // The card grows when the long press lifts it.
  await expect.poll(async () => (await title.boundingBox()).x).toBeLessThan(x);
  await page.mouse.move(x + 50, y + 380, { steps: 30 });
  await page.mouse.up();

  await expectCardOrder(page, [
    'Workout progress',
    'Streak',
    'Totals',
    'Zone history',
    'Tag summary',
  ]);
});

test('keeps a hidden card hidden after a restart', async ({ page }) => {
  await tapButtons(page, 'Totals options', 'Hide');

  await restartApp(page);

  await expectCardOrder(page, ['Streak', 'Workout progress', 'Zone history', 'Tag summary']);
});

test('shows a hidden card again from the "Add card" sheet', async ({ page }) => {
  await tapButtons(page, 'Streak options', 'Hide');

  await tapButtons(page, 'Add a card', /^Show Streak/);

  await expectCardOrder(page, [
    'Workout progress',
    'Totals',
    'Zone history',
    'Tag summary',
    'Streak',
  ]);
});

test('opens the workouts of a week from Streak detail', async ({ page }) => {
  await tapButtons(page, /^Current streak/, '28 Sep – 4 Oct: met');

  await expect(getWorkoutRows(page)).toHaveText([/Thu 1 Oct/, /Tue 29 Sep/]);
});
