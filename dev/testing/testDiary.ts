// A diary on real, migrated SQLite in a temporary directory that is deleted after each test.
import fs from 'node:fs';
import os from 'node:os';
import { fileURLToPath } from 'node:url';

import { listWorkoutItems } from '@/db/timelineRepository';
import { DiaryManager } from '@/services/diary/DiaryManager';

import { createNodeAdapters } from '../node/nodeAdapters';
import { parseFixtureWorkout } from '../scenarios/fixture';

export { createPickedDocument, createPickedMedia } from '../node/pickedFiles';

/** Thursday, two days after the default workout of `createWorkoutFixture`. */
export const TEST_TIME = Date.parse('2026-10-08T12:00:00+02:00');

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0)) await cleanUp();
});

/** Creates an installation whose diary has not been opened yet. */
export function createTestInstallation(currentTime = TEST_TIME) {
  const rootPath = fs.mkdtempSync(`${os.tmpdir()}/laurel-test-`);
  const adapters = createNodeAdapters(rootPath, currentTime);
  const diaryManager = new DiaryManager(adapters);
  cleanups.push(async () => {
    await diaryManager.closeDiary();
    fs.rmSync(rootPath, { recursive: true });
  });
  return { rootPath, adapters, diaryManager };
}

export async function createTestDiary(currentTime = TEST_TIME) {
  const installation = createTestInstallation(currentTime);
  return { ...installation, diary: await installation.diaryManager.getDiary() };
}

/** Lists the workouts as the Timeline does, newest first. */
export function listWorkouts(diary, filter = {}) {
  return diary.database.runQuery((orm) => listWorkoutItems(orm, filter));
}

/** Adds workouts in the fixture format to the fake health store, or replaces them by id. */
export function saveFixtures({ healthStore }, ...workouts) {
  for (const workout of workouts) healthStore.saveRecord(parseFixtureWorkout(workout));
}

/** Saves `workouts` in the fake health store, runs an import and lists the diary's workouts. */
export async function importFixtures(diary, ...workouts) {
  saveFixtures(diary.adapters, ...workouts);
  expect(await diary.healthImporter.importWorkouts()).toMatchObject({ state: 'complete' });
  return listWorkouts(diary);
}

/** Lists the files at any depth below `directoryUri` by their relative paths. */
export function listFiles(directoryUri) {
  const path = fileURLToPath(directoryUri);
  const names = fs.existsSync(path) ? [...fs.readdirSync(path, { recursive: true })] : [];
  return names.filter((name) => fs.statSync(`${path}/${name}`).isFile()).sort();
}
