import { expect } from '@playwright/test';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { createSampleFile } from '../dev/sampleData/recordingFiles/sampleFiles';
import { addHeartRate, addRoute, createWorkoutFixture } from '../dev/testing/fixtures';
import {
  createTag,
  downloadFrom,
  getControl,
  getWorkoutRows,
  openFixture,
  openTab,
  openWorkout,
  pickFiles,
  tapButtons,
  tapControl,
  writeNote,
} from './support/actions';
import { addPhotos, createFile, readMediaHashes } from './support/files';
import { test } from './support/test';
import { waitUntilSettled } from './tours/waitUntilSettled';

async function openBackupScreen(page) {
  await openTab(page, 'Library');
  await tapControl(page, /^Back up and restore/);
}

async function saveBackup(page) {
  await openBackupScreen(page);
  const download = await downloadFrom(page, 'Back up now');
  await expect(getControl(page, 'Back up now')).toBeEnabled();
  await tapControl(page, 'Back');
  return download.path();
}

async function restoreBackup(page, path) {
  await pickFiles(page, 'Choose a backup', path);
  await tapControl(page, 'Restore');
  await expect(page.getByText(/^Diary restored/)).toBeVisible();
}

/** Reads all that Workout Detail shows, and the hash of each media file. */
async function readWorkoutState(page) {
  await expect(getControl(page, /^Time in zones/, 'img')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await waitUntilSettled(page);
  return {
    screen: await page.locator('#root').ariaSnapshot(),
    mediaHashes: await readMediaHashes(page),
  };
}

test('restores the same diary after all app data was deleted', async ({ page }) => {
  await openWorkout(page, addHeartRate(addRoute(createWorkoutFixture()), 150), {
    units: 'mi',
    maxHrOverride: 200,
  });
  await addPhotos(page, 2);
  await writeNote(page, 'Windy');
  await tapControl(page, 'Add tags');
  await createTag(page, 'Tempo');
  await tapControl(page, 'Done');
  const expectedState = await readWorkoutState(page);
  await tapControl(page, 'Back');
  const backupPath = await saveBackup(page);
  await tapButtons(
    page,
    'Settings',
    'Delete all app data',
    'Delete everything',
    'Restore a backup',
  );
  expect(await readMediaHashes(page)).toEqual([]);

  await restoreBackup(page, backupPath);

  await getWorkoutRows(page).click();
  expect(await readWorkoutState(page)).toEqual(expectedState);
});

test('brings back the replaced diary when a restore is undone', async ({ page }) => {
  await openFixture(page, { workouts: [createWorkoutFixture()] });
  const backupPath = await saveBackup(page);
  await tapControl(page, /^Tags/);
  await createTag(page, 'After the backup');
  await tapControl(page, 'Back');
  await openBackupScreen(page);
  await restoreBackup(page, backupPath);

  await openBackupScreen(page);
  await tapButtons(page, 'Undo restore', 'Go back');

  await expect(getControl(page, 'After the backup', 'checkbox')).toBeVisible();
});

test('imports the recordings in a zip, and names the file that it refuses', async ({ page }) => {
  const archive = zipSync({
    'activities/1.FIT.gz': gzipSync(createSampleFile('fit', 300)),
    'activities/2.gpx': strToU8('not XML'),
    'profile.csv': strToU8('name'),
  });
  await openFixture(page, {});
  await tapControl(page, 'Import files');

  await pickFiles(page, 'Choose files', createFile('export.zip', archive));

  await expect(getControl(page, 'Added: 1', 'group')).toBeVisible();
  await expect(getControl(page, 'Refused: 1', 'group')).toBeVisible();
  await expect(page.getByText('activities/2.gpx')).toBeVisible();
});
