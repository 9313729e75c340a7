import { getTotals } from '@/db/statisticsRepository';
import { updateNote } from '@/db/workoutRepository';
import { NO_CORRECTIONS } from '@/lib/recordings/resolveWorkoutSummary';
import {
  addAnnotations,
  addCheckInAt,
  addVenue,
  ANNOTATIONS,
  listAnnotations,
  reimportWorkouts,
  runTask,
} from '@dev/testing/diaryActions';
import { addRoute, createWorkoutFixture } from '@dev/testing/fixtures';
import {
  createTestDiary,
  importFixtures,
  listWorkouts,
  saveFixtures,
} from '@dev/testing/testDiary';
import { setDeviceTimeZone } from '@dev/testing/timeZones';
import { importInBackground } from '../healthImport/importInBackground';
import { addManualWorkout, correctWorkout } from './editWorkout';

const RUN = addRoute(createWorkoutFixture());
const MANUAL_RUN = {
  activityType: 'running',
  start: Date.parse(RUN.start),
  durationSec: 1440,
  distanceM: 4500,
  energyKcal: null,
  note: 'No watch',
};

let diary, diaryManager;

beforeEach(async () => {
  ({ diary, diaryManager } = await createTestDiary());
});

describe('a manual workout', () => {
  it('counts in statistics and is found by its note', async () => {
    await addManualWorkout(diary, MANUAL_RUN);

    expect(await runTask(diary, getTotals, { searchText: 'watch' })).toEqual({
      workoutCount: 1,
      durationSec: 1440,
      distanceM: 4500,
    });
  });

  it('takes the local date of the device zone', async () => {
    setDeviceTimeZone('America/Los_Angeles');

    await addManualWorkout(diary, MANUAL_RUN);

    expect(await listWorkouts(diary)).toMatchObject([
      { localDate: '2026-10-05', utcOffsetSec: -7 * 3600 },
    ]);
  });

  it('never replaces another with the same start', async () => {
    await addManualWorkout(diary, MANUAL_RUN);

    await addManualWorkout(diary, MANUAL_RUN);

    expect(await listWorkouts(diary)).toHaveLength(2);
  });

  it('links to a check-in that has no workout', async () => {
    await addCheckInAt(diary, await addVenue(diary, 'Gym'), RUN.start);

    await addManualWorkout(diary, MANUAL_RUN);

    expect(await listWorkouts(diary)).toMatchObject([{ venueName: 'Gym' }]);
  });

  it("takes a device's figures when its recording arrives, and keeps the note", async () => {
    await addManualWorkout(diary, MANUAL_RUN);

    await importFixtures(diary, RUN);

    expect(await listAnnotations(diary)).toMatchObject([{ note: 'No watch', durationSec: 1500 }]);
  });
});

describe('a correction', () => {
  let recorded;

  beforeEach(async () => {
    [recorded] = await importFixtures(diary, RUN);
    await correctWorkout(diary, recorded.id, {
      correctedActivityType: 'hiking',
      correctedDurationSec: 1200,
      correctedDistanceM: 4000,
    });
  });

  it('survives a re-import and is marked as edited', async () => {
    expect(await reimportWorkouts(diary)).toMatchObject([
      { activityType: 'hiking', durationSec: 1200, distanceM: 4000, isEdited: true },
    ]);
  });

  it('can be reverted', async () => {
    await correctWorkout(diary, recorded.id, NO_CORRECTIONS);

    expect(await listWorkouts(diary)).toEqual([recorded]);
  });

  it('removes the distance when it is 0', async () => {
    await correctWorkout(diary, recorded.id, { ...NO_CORRECTIONS, correctedDistanceM: 0 });

    expect(await listWorkouts(diary)).toMatchObject([{ distanceM: null, isEdited: true }]);
  });
});

it('keeps the edits made while a background import reads the same workout', async () => {
  const { healthStore } = diary.adapters;
  await diary.settings.updateSettings({ isOnboardingComplete: true });
  saveFixtures(diary.adapters, RUN);
  jest.spyOn(healthStore, 'getRoute').mockImplementationOnce(async (healthUuid) => {
    await addAnnotations(diary, (await listWorkouts(diary))[0].id);
    return healthStore.requestRoute(healthUuid);
  });

  await importInBackground(diaryManager);

  expect(await listAnnotations(diary)).toEqual([ANNOTATIONS]);
  expect(await listWorkouts(diary)).toMatchObject([{ routeThumbnail: expect.any(String) }]);
});

it('moves the end of a manual workout with its corrected duration', async () => {
  const { workoutId } = await addManualWorkout(diary, MANUAL_RUN);

  await correctWorkout(diary, workoutId, { ...NO_CORRECTIONS, correctedDurationSec: 60 });

  expect(await listWorkouts(diary)).toMatchObject([{ end: MANUAL_RUN.start + 60_000 }]);
});

it('rejects a note for a workout that no longer exists', async () => {
  await expect(runTask(diary, updateNote, 'merged-away', 'Windy')).rejects.toThrow('merged-away');
});
