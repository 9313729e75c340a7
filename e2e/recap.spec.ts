import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { addRoute, createWorkoutFixture } from '../dev/testing/fixtures';
import {
  downloadFrom,
  getControl,
  openFixture,
  openTab,
  tapButtons,
  tapControl,
} from './support/actions';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openFixture(page, {
    workouts: [
      createWorkoutFixture({
        start: '2025-12-29T08:00:00+01:00',
        durationSec: 5400,
        distanceM: 15_200,
      }),
      createWorkoutFixture({
        start: '2025-12-31T23:30:00-05:00',
        durationSec: 1800,
        distanceM: 5100,
      }),
      addRoute(createWorkoutFixture({ distanceM: 6000, durationSec: 1800 })),
    ],
  });
});

async function openRecap(page) {
  await openTab(page, 'Library');
  await tapControl(page, /^Recap/);
}

test('gives the previous year the same totals as the Timeline', async ({ page }) => {
  await expect(page.getByText('2 workouts · 2h · 20.3 km')).toBeVisible();

  await openRecap(page);
  await tapControl(page, 'Year: 2026');
  await tapControl(page, '2025', 'radio');

  await expect(getControl(page, '2 workouts', 'img')).toBeVisible();
  await expect(getControl(page, 'Time: 2.0 h', 'group')).toBeVisible();
  await expect(getControl(page, 'Distance: 20.3 km', 'group')).toBeVisible();
});

test('turns the page on a horizontal scroll', async ({ page }) => {
  await openRecap(page);
  await getControl(page, '1 workout', 'img').hover();

  await page.mouse.wheel(390, 0);

  await expect(getControl(page, 'Your top activity', 'heading')).toBeVisible();
});

test('shares a page as a 9:16 PNG image', async ({ page }) => {
  await openRecap(page);

  const download = await downloadFrom(page, 'Share');

  const png = await readFile(await download.path());
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  expect(width / height).toBeCloseTo(9 / 16);
});

test('opens the workout that holds a record', async ({ page }) => {
  await openTab(page, 'Library');

  await tapButtons(page, /^Records/, /^Fastest 5 km: 25:00/);

  await expect(getControl(page, 'Tuesday 6 October', 'heading')).toBeVisible();
  await expect(getControl(page, 'Personal records', 'heading')).toBeVisible();
});
