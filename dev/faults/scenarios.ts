import assert from 'node:assert/strict';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

import { listWorkoutItems } from '@/db/timelineRepository';
import { applyRestore } from '@/services/backup/applyRestore';
import { createBackup } from '@/services/backup/createBackup';
import { stageRestore } from '@/services/backup/stageRestore';
import { deleteAllData } from '@/services/diary/deleteAllData';
import { attachMedia } from '@/services/media/attachMedia';

import type { Installation } from '../node/installation';
import { createSmallRun, seedSmallDiary, seedStandIns } from '../node/seedSmallDiary';

interface FaultScenario {
  prepareDiary: (installation: Installation) => Promise<void>;
  /** Running it again completes what an interrupted run left undone. */
  runOperation: (installation: Installation) => Promise<void>;
  /** True when an interrupted run must leave the diary as it was before or after, whole. */
  isAtomic: boolean;
}

const PHOTO_COUNT = 5;

async function importChanges({ adapters, diary }: Installation): Promise<void> {
  const { healthStore } = adapters;
  seedStandIns(adapters);
  healthStore.pageSize = 2;
  for (const ageDays of [4, 10, 11]) healthStore.saveRecord(createSmallRun(adapters, ageDays));
  const rewritten = createSmallRun(adapters, 2);
  healthStore.saveRecord({
    ...rewritten,
    workout: { ...rewritten.workout, healthUuid: 'rewritten', externalId: null },
  });
  healthStore.deleteRecord(rewritten.workout.healthUuid);

  assert.equal((await diary.healthImporter.importWorkouts()).state, 'complete');
}

async function attachMissingPhotos({ rootPath, diary }: Installation): Promise<void> {
  const [workout] = await diary.database.runQuery((orm) => listWorkoutItems(orm, {}));
  assert(workout, 'The diary must hold a workout');

  for (let index = workout.mediaCount; index < PHOTO_COUNT; index++) {
    const url = pathToFileURL(`${rootPath}/photo.jpg`);
    fs.writeFileSync(url, `photo ${index}`);
    const { rejections } = await attachMedia(diary, workout.id, [
      { uri: url.href, kind: 'photo', durationSec: null },
    ]);
    assert.deepEqual(rejections, []);
  }
}

async function prepareRestore(installation: Installation): Promise<void> {
  const { rootPath, adapters, diary } = installation;
  await seedSmallDiary(installation);
  await createBackup(diary);
  for (const { uri } of adapters.documentPicker.savedDocuments)
    fs.renameSync(new URL(uri), `${rootPath}/backup.zip`);

  await attachMissingPhotos(installation);
  await diary.settings.updateSettings({ streakTarget: 5 });
}

async function restoreBackup({ rootPath, adapters, diaryManager }: Installation): Promise<void> {
  const uri = pathToFileURL(`${rootPath}/backup.zip`).href;
  const { diaryId } = await stageRestore(adapters, { uri, name: 'backup.zip', byteCount: null });
  await applyRestore(diaryManager, diaryId);
}

export const FAULT_SCENARIOS = {
  import: { prepareDiary: seedSmallDiary, runOperation: importChanges, isAtomic: false },
  media: { prepareDiary: seedSmallDiary, runOperation: attachMissingPhotos, isAtomic: false },
  restore: { prepareDiary: prepareRestore, runOperation: restoreBackup, isAtomic: true },
  deleteAll: {
    prepareDiary: seedSmallDiary,
    runOperation: ({ diaryManager }) => deleteAllData(diaryManager),
    isAtomic: true,
  },
} satisfies Record<string, FaultScenario>;

export type ScenarioName = keyof typeof FAULT_SCENARIOS;

/** One write of one scenario, in the installation under `rootPath`. */
export interface FaultPoint {
  scenarioName: ScenarioName;
  rootPath: string;
  writeIndex: number;
}
