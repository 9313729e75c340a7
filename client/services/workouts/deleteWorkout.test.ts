import { countDeletedWorkouts } from '@/db/tombstoneRepository';
import { dumpDiary } from '@dev/node/dumpDiary';
import { addTag, reimportWorkouts, runTask } from '@dev/testing/diaryActions';
import { addHeartRate, addRoute, createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures } from '@dev/testing/testDiary';
import { deleteWorkout } from './deleteWorkout';

const RUN = addHeartRate(addRoute(createWorkoutFixture()), 150);
const TRIMMED_RUN = {
  ...RUN,
  healthUuid: 'trimmed',
  start: '2026-10-06T07:00:30+02:00',
  distanceM: 4900,
};

let diary;

beforeEach(async () => {
  ({ diary } = await createTestDiary());
});

describe('a deleted workout that two apps recorded', () => {
  beforeEach(async () => {
    const [{ id }] = await importFixtures(diary, RUN, {
      ...RUN,
      healthUuid: 'copy',
      sourceName: 'Strava',
    });
    await addTag(diary, 'Hills', [id]);
    await deleteWorkout(diary, id);
  });

  it('leaves no recording, series, record or tag link', async () => {
    expect((await dumpDiary(diary)).tables).toMatchObject({
      workouts: [],
      recordings: [],
      routes: [],
      heart_rates: [],
      best_efforts: [],
      workout_tags: [],
    });
  });

  it('counts once in the offer to bring workouts back', async () => {
    expect(await runTask(diary, countDeletedWorkouts)).toBe(1);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])(
    'after a re-import with restoresDeleted %p is listed %d times',
    async (restoresDeleted, expectedCount) => {
      expect(await reimportWorkouts(diary, { restoresDeleted })).toHaveLength(expectedCount);
    },
  );
});

it.each([
  ['its source rewrites it under a new id', TRIMMED_RUN],
  ['another app syncs its copy later', { ...RUN, healthUuid: 'copy', sourceName: 'Strava' }],
])('keeps a workout deleted when %s', async (_, fixture) => {
  const [{ id }] = await importFixtures(diary, RUN);
  await deleteWorkout(diary, id);

  expect(await importFixtures(diary, fixture)).toEqual([]);
});

it('keeps the undeleted one of two recordings from one source through a complete read', async () => {
  const [kept, deleted] = await importFixtures(diary, RUN, TRIMMED_RUN);
  await deleteWorkout(diary, deleted.id);
  diary.adapters.healthStore.expireAnchors();

  expect(await importFixtures(diary)).toEqual([kept]);
});
