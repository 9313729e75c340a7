import { deleteTag } from '@/db/tagRepository';
import { deleteVenue } from '@/db/venueRepository';
import { NO_CORRECTIONS } from '@/lib/recordings/resolveWorkoutSummary';
import { DISK_FULL_MESSAGE, getUserMessage } from '@/lib/UserFacingError';
import { createBackup } from '@/services/backup/createBackup';
import { stageRestore } from '@/services/backup/stageRestore';
import { addManualCheckIn, setWorkoutVenue } from '@/services/checkIns/manualCheckIns';
import { importFiles } from '@/services/fileImport/importFiles';
import { attachMedia } from '@/services/media/attachMedia';
import { deleteWorkout } from '@/services/workouts/deleteWorkout';
import { addManualWorkout, correctWorkout } from '@/services/workouts/editWorkout';
import { exportRoute } from '@/services/workouts/exportRoute';
import { separateRecording } from '@/services/workouts/separateRecording';

import { dumpDiary } from '../node/dumpDiary';
import { createNodeAdapters } from '../node/nodeAdapters';
import { seedSmallDiary } from '../node/seedSmallDiary';
import { createSampleFile } from '../sampleData/recordingFiles/sampleFiles';
import { addVenue, loadDetail, runTask } from '../testing/diaryActions';
import {
  createPickedDocument,
  createPickedMedia,
  createTestDiary,
  listFiles,
  listWorkouts,
  TEST_TIME,
} from '../testing/testDiary';
import { interceptWrites } from './interceptWrites';

const MANUAL_WORKOUT = {
  activityType: 'golf',
  start: TEST_TIME,
  durationSec: 60,
  distanceM: null,
  energyKcal: null,
  note: 'Par',
};

let diary, adapters, pickerAdapters, workout, recordingId, venueId;

// An operation reports a failure by rejecting, or by returning its message.
const OPERATIONS = {
  'changing a setting': () => diary.settings.updateSettings({ theme: 'dark' }),
  'deleting a tag': () => runTask(diary, deleteTag, workout.tagIds[0]),
  'deleting a venue': () => runTask(diary, deleteVenue, venueId),
  'setting a venue': () => runTask(diary, setWorkoutVenue, workout.id, venueId),
  'checking in': () => addManualCheckIn(diary, venueId),
  'adding a workout': () => addManualWorkout(diary, MANUAL_WORKOUT),
  'correcting a workout': () =>
    correctWorkout(diary, workout.id, { ...NO_CORRECTIONS, correctedActivityType: 'hiking' }),
  'separating a recording': () => separateRecording(diary, recordingId),
  'deleting a workout': () => deleteWorkout(diary, workout.id),
  'exporting a route': () => exportRoute(diary, workout.id),
  'creating a backup': () => createBackup(diary),
  'staging a restore': () => stageRestore(adapters, adapters.documentPicker.savedDocuments[0]),
  'attaching a photo': async () =>
    (await attachMedia(diary, workout.id, [await createPickedMedia(pickerAdapters)])).rejections[0],
  'importing a file': async () => {
    const picked = await createPickedDocument(
      pickerAdapters,
      'run.gpx',
      createSampleFile('gpx', 20),
    );
    return (await importFiles(diary, [picked]))[0].refusal;
  },
};

beforeEach(async () => {
  const installation = await createTestDiary();
  ({ diary, adapters } = installation);
  pickerAdapters = createNodeAdapters(installation.rootPath, TEST_TIME);
  await seedSmallDiary(installation);
  await createBackup(diary);
  [workout] = await listWorkouts(diary, { activityType: 'running' });
  recordingId = (await loadDetail(diary, workout.id)).recordings[0].id;
  venueId = await addVenue(diary, 'Gym');
});

async function readStorage() {
  const { documentDirectory, cacheDirectory } = adapters.fileSystem;
  return { ...(await dumpDiary(diary)), files: [documentDirectory, cacheDirectory].map(listFiles) };
}

it.each(Object.entries(OPERATIONS))(
  'reports a disk that fills at any write while %s, and changes nothing',
  async (_, runOperation) => {
    const expectedStorage = await readStorage();
    let freeWriteCount;
    interceptWrites(adapters, () => {
      freeWriteCount -= 1;
      if (freeWriteCount < 0) throw new Error('ENOSPC: no space left on device');
    });
    expect.hasAssertions();

    for (let capacity = 0; ; capacity++) {
      freeWriteCount = capacity;
      const message = await runOperation().catch((error) => getUserMessage(error, String(error)));
      if (freeWriteCount >= 0) break;

      expect(message).toBe(DISK_FULL_MESSAGE);
      expect(await readStorage()).toEqual(expectedStorage);
    }
  },
);

it.each(['creating a backup', 'staging a restore', 'attaching a photo', 'importing a file'])(
  'refuses %s when little space is free',
  async (name) => {
    jest.spyOn(adapters.fileSystem, 'getFreeByteCount').mockResolvedValue(1_000_000);

    expect(await OPERATIONS[name]().catch((error) => error.message)).toBe(DISK_FULL_MESSAGE);
  },
);
