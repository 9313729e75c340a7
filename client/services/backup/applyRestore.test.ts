import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { updateNote } from '@/db/workoutRepository';
import { dumpDiary } from '@dev/node/dumpDiary';
import { createSmallRun, seedSmallDiary } from '@dev/node/seedSmallDiary';
import { createBackupDocument, restoreBackup } from '@dev/testing/backups';
import { addTag, listAnnotations, runTask } from '@dev/testing/diaryActions';
import {
  createPickedMedia,
  createTestDiary,
  importFixtures,
  listWorkouts,
  TEST_TIME,
} from '@dev/testing/testDiary';

import { deleteAllData } from '../diary/deleteAllData';
import { attachMedia } from '../media/attachMedia';
import { applyRestore, replaceUnreadableDiary, undoRestore } from './applyRestore';
import { createBackup } from './createBackup';
import { discardStagedRestore, stageRestore } from './stageRestore';

let diary, diaryManager, adapters;

async function createSeededDiary() {
  const installation = await createTestDiary();
  ({ diary, diaryManager, adapters } = installation);
  await seedSmallDiary(installation);
}

beforeEach(createSeededDiary);

async function dumpAfterRestart() {
  await diaryManager.closeDiary();
  return dumpDiary(await diaryManager.getDiary());
}

it('gives identical rows, settings and media bytes after backup, deletion and restore', async () => {
  const changesArbitrary = fc.record({
    runAgesDays: fc.array(fc.integer({ min: 4, max: 4000 }), { maxLength: 5 }),
    note: fc.string({ unit: 'grapheme' }),
    mediaContents: fc.array(fc.uint8Array({ maxLength: 2000, size: 'max' }), { maxLength: 3 }),
    settings: fc.record({
      theme: fc.constantFrom('light', 'dark'),
      maxHrOverride: fc.option(fc.integer({ min: 100, max: 240 })),
    }),
  });

  const property = fc.asyncProperty(
    changesArbitrary,
    async ({ runAgesDays, note, mediaContents, settings }) => {
      await createSeededDiary();
      for (const ageDays of runAgesDays)
        adapters.healthStore.saveRecord(createSmallRun(adapters, ageDays));
      const [{ id }] = await importFixtures(diary);
      await runTask(diary, updateNote, id, note);
      for (const content of mediaContents)
        await attachMedia(diary, id, [await createPickedMedia(adapters, { content })]);
      await diary.settings.updateSettings(settings);
      const backup = await createBackupDocument(diary);
      const expectedDump = await dumpDiary(diary);

      await deleteAllData(diaryManager);

      expect(await dumpDiary(await restoreBackup(diaryManager, backup))).toEqual(expectedDump);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 10 });
});

describe('createBackup', () => {
  it('leaves out the import anchor', async () => {
    const { uri } = await createBackupDocument(diary);

    const settings = JSON.parse(
      strFromU8(unzipSync(await adapters.fileSystem.readBytes(uri))['settings.json']),
    );

    expect(settings).toEqual({ ...diary.settings.getState(), lastImportAnchor: undefined });
  });

  it('records its date', async () => {
    await createBackup(diary);

    expect(diary.settings.getState().lastBackupAt).toBe(TEST_TIME);
  });

  it('records no date when the user cancels', async () => {
    jest.spyOn(adapters.documentPicker, 'pickDestination').mockResolvedValue(null);

    expect(await createBackup(diary)).toBe(false);
    expect(diary.settings.getState().lastBackupAt).toBeNull();
  });
});

describe('a restore over a diary that changed since the backup', () => {
  let staged, backupDump, replacedDump;

  beforeEach(async () => {
    staged = await stageRestore(adapters, await createBackupDocument(diary));
    backupDump = await dumpDiary(diary);
    await addTag(diary, 'Newer');
    await diary.settings.updateSettings({ theme: 'dark' });
    replacedDump = await dumpDiary(diary);
  });

  it('clears the import anchor', async () => {
    await applyRestore(diaryManager, staged.diaryId);

    expect((await diaryManager.getDiary()).settings.getState().lastImportAnchor).toBeNull();
  });

  it.each([1, 2])('can be undone after it is applied %d times', async (applyCount) => {
    await Promise.all(
      Array.from({ length: applyCount }, () => applyRestore(diaryManager, staged.diaryId)),
    );

    await undoRestore(diaryManager);

    expect(await dumpAfterRestart()).toEqual(replacedDump);
  });

  it('clears the import anchor when it is undone', async () => {
    await applyRestore(diaryManager, staged.diaryId);
    await importFixtures(await diaryManager.getDiary());

    await undoRestore(diaryManager);

    expect((await diaryManager.getDiary()).settings.getState().lastImportAnchor).toBeNull();
  });

  it('is not lost by a discard that follows it', async () => {
    await applyRestore(diaryManager, staged.diaryId);

    await discardStagedRestore(adapters, staged);

    expect(await dumpAfterRestart()).toEqual(backupDump);
  });

  it('keeps the current diary when the staged one is gone', async () => {
    await discardStagedRestore(adapters, staged);

    await expect(applyRestore(diaryManager, staged.diaryId)).rejects.toThrow('ENOENT');

    expect(await dumpAfterRestart()).toEqual(replacedDump);
  });
});

it.each([
  ['the same ids', (workout) => workout],
  [
    'other ids and sources',
    (workout) => ({
      ...workout,
      healthUuid: `android-${workout.healthUuid}`,
      sourceId: `android-${workout.sourceId}`,
    }),
  ],
  [
    'other ids and shifted times',
    (workout) => ({
      ...workout,
      healthUuid: `android-${workout.healthUuid}`,
      externalId: null,
      start: workout.start + 400,
    }),
  ],
])(
  'imports no duplicate after a restore on a phone whose store has %s',
  async (_, convertWorkout) => {
    const newPhone = await createTestDiary();
    for (const record of adapters.healthStore.listRecords()) {
      newPhone.adapters.healthStore.saveRecord({
        ...record,
        workout: convertWorkout(record.workout),
      });
    }
    const restored = await restoreBackup(newPhone.diaryManager, await createBackupDocument(diary));

    const workouts = await importFixtures(restored);

    expect(workouts).toMatchObject(
      (await listWorkouts(diary)).map(({ id }) => ({ id, deletedInHealth: false })),
    );
    expect(await listAnnotations(restored)).toEqual(await listAnnotations(diary));
  },
);

it('restores a backup over a diary that cannot be opened', async () => {
  const expectedWorkouts = await listWorkouts(diary);
  adapters.documentPicker.selection = [await createBackupDocument(diary)];
  await diaryManager.closeDiary();
  await adapters.fileSystem.writeFile(`${diary.directory}/diary.db`, 'not a database');
  await expect(diaryManager.getDiary()).rejects.toThrow('not a database');

  await replaceUnreadableDiary(diaryManager);

  expect(await listWorkouts(await diaryManager.getDiary())).toEqual(expectedWorkouts);
});
