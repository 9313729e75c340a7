import { dumpDiary } from '@dev/node/dumpDiary';
import { createSmallRun, seedSmallDiary } from '@dev/node/seedSmallDiary';
import { createBackupDocument, restoreBackup } from '@dev/testing/backups';
import { createTestDiary, listFiles, listWorkouts } from '@dev/testing/testDiary';

import { createBackup } from '../backup/createBackup';
import { syncGeofences } from '../checkIns/geofences';
import { exportRoute } from '../workouts/exportRoute';
import { deleteAllData } from './deleteAllData';

let diary, diaryManager, adapters, emptyState;

async function readStateAfterRestart() {
  await diaryManager.closeDiary();
  diary = await diaryManager.getDiary();
  return { ...(await dumpDiary(diary)), settings: diary.settings.getState() };
}

function waitUntilClosing() {
  return new Promise((resolve) => diaryManager.state.subscribe(resolve));
}

beforeEach(async () => {
  const installation = await createTestDiary();
  ({ diaryManager, adapters } = installation);
  emptyState = await readStateAfterRestart();
  await seedSmallDiary({ ...installation, diary });
});

it('returns to the rows and settings of a new installation', async () => {
  await deleteAllData(diaryManager);

  expect(await readStateAfterRestart()).toEqual(emptyState);
});

it('deletes the media and the diary kept for undo', async () => {
  await restoreBackup(diaryManager, await createBackupDocument(diary));

  await deleteAllData(diaryManager);
  await diaryManager.closeDiary();

  expect(listFiles(adapters.fileSystem.documentDirectory)).toEqual([
    'diaries/3/diary.db',
    'diaries/3/settings.json',
  ]);
});

it('deletes temporary exports and photos that the picker left in the cache', async () => {
  const { fileSystem } = adapters;
  await exportRoute(diary, (await listWorkouts(diary, { activityType: 'running' }))[0].id);
  await fileSystem.createDirectory(`${fileSystem.cacheDirectory}/ImagePicker`);
  await fileSystem.writeFile(`${fileSystem.cacheDirectory}/ImagePicker/photo.jpg`, 'bytes');

  await deleteAllData(diaryManager);

  expect(listFiles(fileSystem.cacheDirectory)).toEqual([]);
});

it('unregisters the geofences and the background task', async () => {
  await syncGeofences(diary);
  await adapters.backgroundImport.registerTask();

  await deleteAllData(diaryManager);

  expect(adapters.location.geofences).toEqual([]);
  expect(adapters.backgroundImport.isRegistered).toBe(false);
});

it.each(['listWorkouts', 'getRoute'])(
  'leaves nothing of an import that is waiting for %s',
  async (methodName) => {
    const { healthStore } = adapters;
    healthStore.saveRecord(createSmallRun(adapters, 9));
    let deletion;
    jest.spyOn(healthStore, methodName).mockImplementationOnce(async (argument) => {
      deletion = deleteAllData(diaryManager);
      await waitUntilClosing();
      return healthStore[methodName](argument);
    });

    await diary.healthImporter.importWorkouts();
    await deletion;

    expect(await readStateAfterRestart()).toEqual(emptyState);
  },
);

it('does not get the old settings back from a backup that finishes later', async () => {
  jest
    .spyOn(adapters.documentPicker, 'pickDestination')
    .mockResolvedValue({ saveFile: () => deleteAllData(diaryManager) });

  await expect(createBackup(diary)).rejects.toThrow('after close');

  expect(await readStateAfterRestart()).toEqual(emptyState);
});
