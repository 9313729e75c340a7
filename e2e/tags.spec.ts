import { expect } from '@playwright/test';
import { createWorkoutFixture } from '../dev/testing/fixtures';
import {
  createTag,
  fillField,
  getLabelsFromTop,
  getWorkoutRows,
  openFixture,
  openTab,
  tapButtons,
  tapControl,
} from './support/actions';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openFixture(page, {
    workouts: [5, 6, 7].map((day) =>
      createWorkoutFixture({ start: `2026-10-0${day}T07:00:00+02:00` }),
    ),
  });
});

async function createTags(page, ...names) {
  await openTab(page, 'Library');
  await tapControl(page, /^Tags/);
  for (const name of names) await createTag(page, name);
  await tapControl(page, 'Back');
  await openTab(page, 'Timeline');
}

async function tagRun(page, weekday, ...names) {
  await tapButtons(page, new RegExp(`^Running, ${weekday}`), 'Add tags');
  for (const name of names) await tapControl(page, name, 'checkbox');
  await tapButtons(page, 'Done', 'Back');
}

test('shows only the tagged runs when the Timeline is filtered by their tag', async ({ page }) => {
  await createTags(page, 'Intervals');
  await tagRun(page, 'Mon', 'Intervals');
  await tagRun(page, 'Wed', 'Intervals');

  await tapControl(page, 'Intervals', 'checkbox');

  await expect
    .poll(() => getLabelsFromTop(getWorkoutRows(page)))
    .toEqual([expect.stringContaining('Wed 7 Oct'), expect.stringContaining('Mon 5 Oct')]);
});

test('matches one workout with "All" of two tags', async ({ page }) => {
  await createTags(page, 'A', 'B');
  await tagRun(page, 'Mon', 'A', 'B');
  await tagRun(page, 'Tue', 'A');
  await tapControl(page, 'A', 'checkbox');
  await tapControl(page, 'B', 'checkbox');

  await tapControl(page, 'All', 'radio');

  await expect(getWorkoutRows(page)).toHaveText([/Mon 5 Oct/]);
});

test('tags every selected workout at once', async ({ page }) => {
  await createTags(page, 'Base');
  await tapButtons(page, 'Add', /^Tag several/, 'Select all', 'Tag');

  await tapControl(page, 'Base', 'checkbox');
  await tapControl(page, 'Done');

  await expect(getWorkoutRows(page)).toHaveText([/Base/, /Base/, /Base/]);
});

test('refuses a name that differs from an existing tag only in case', async ({ page }) => {
  await createTags(page, 'Été');
  await tapButtons(page, /^Running, Mon/, 'Add tags', 'New tag');

  await fillField(page, 'Name', ' été ');
  await tapControl(page, 'Create tag');

  await expect(page.getByRole('alert')).toContainText('You already have a tag with this name.');
});

test('opens the filtered Timeline from the Tags screen', async ({ page }) => {
  await createTags(page, 'Hills');
  await tagRun(page, 'Tue', 'Hills');
  await openTab(page, 'Library');

  await tapButtons(page, /^Tags/, 'Hills, 1 workout');

  await expect(getWorkoutRows(page)).toHaveText([/Tue 6 Oct/]);
});

test('removes a deleted tag from the Timeline filter', async ({ page }) => {
  await createTags(page, 'Hills');
  await tagRun(page, 'Tue', 'Hills');
  await tapControl(page, 'Hills', 'checkbox');
  await openTab(page, 'Library');
  await tapButtons(page, /^Tags/, 'Edit Hills', 'Delete');
  await expect(page.getByRole('alertdialog')).toContainText('removed from 1 workout');

  await tapButtons(page, 'Delete tag', 'Back');
  await openTab(page, 'Timeline');

  await expect(getWorkoutRows(page)).toHaveCount(3);
});
