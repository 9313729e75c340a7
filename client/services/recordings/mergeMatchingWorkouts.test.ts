import { getTotals } from '@/db/statisticsRepository';
import { updateNote } from '@/db/workoutRepository';
import {
  addAnnotations,
  addTag,
  ANNOTATIONS,
  listAnnotations,
  loadDetail,
  reimportWorkouts,
  runTask,
} from '@dev/testing/diaryActions';
import { addHeartRate, addRoute, addSeconds, createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures, listWorkouts } from '@dev/testing/testDiary';

import { separateRecording } from '../workouts/separateRecording';

/** A ride that starts `offsetSec` after 08:00. */
function createRide(sourceName, offsetSec, durationSec, overrides = {}) {
  const start = addSeconds('2026-09-01T08:00:00Z', offsetSec);
  return createWorkoutFixture({
    healthUuid: sourceName,
    sourceName,
    activityType: 'cycling',
    distanceM: 20_000,
    start,
    durationSec,
    ...overrides,
  });
}

const WATCH_RIDE = createRide('Watch', 0, 3600);
const STRAVA_RIDE = createRide('Strava', 20, 3590, { distanceM: 20_400 });
const LATER_STRAVA_RIDE = createRide('Strava', 7200, 3590);

let diary;

beforeEach(async () => {
  ({ diary } = await createTestDiary());
});

it('counts a ride from a watch and from Strava once, with the first totals', async () => {
  await importFixtures(diary, WATCH_RIDE, STRAVA_RIDE);

  expect(await runTask(diary, getTotals, {})).toEqual({
    workoutCount: 1,
    durationSec: 3600,
    distanceM: 20_000,
  });
});

it.each([
  ['overlaps 80% of the shorter', 1, createRide('Strava', 720, 3600)],
  ['overlaps just under 80% of the shorter', 2, createRide('Strava', 721, 3600)],
  ['overlaps 50% of the longer', 1, createRide('Strava', 0, 1800)],
  ['overlaps just under 50% of the longer', 2, createRide('Strava', 0, 1799)],
  ['has the type "other"', 1, { ...STRAVA_RIDE, activityType: 'other' }],
  ['has a different type', 2, { ...STRAVA_RIDE, activityType: 'running' }],
  ['has the same source', 2, { ...WATCH_RIDE, healthUuid: 'second' }],
])('with a second recording that %s, lists %d', async (_, expectedCount, second) => {
  await importFixtures(diary, WATCH_RIDE, second);

  expect(await reimportWorkouts(diary)).toHaveLength(expectedCount);
});

it('takes the specific type over "other"', async () => {
  expect(
    await importFixtures(diary, { ...WATCH_RIDE, activityType: 'other' }, STRAVA_RIDE),
  ).toMatchObject([{ activityType: 'cycling' }]);
});

it('takes the totals of the recording with a route', async () => {
  expect(await importFixtures(diary, WATCH_RIDE, addRoute(STRAVA_RIDE))).toMatchObject([
    { distanceM: 20_400 },
  ]);
});

it('takes route and heart rate each from the recording with the most samples', async () => {
  const [{ id }] = await importFixtures(
    diary,
    addHeartRate(addRoute(WATCH_RIDE, { pointCount: 10 }), 150),
    addHeartRate(addRoute(STRAVA_RIDE, { pointCount: 20 }), 120),
  );

  const { routeShape, workout } = await loadDetail(diary, id);

  expect(routeShape.polylines.flat()).toHaveLength(20);
  expect(workout.avgHr).toBe(150);
});

it('joins two workouts that a third recording matches both of', async () => {
  expect(
    await importFixtures(diary, createRide('Wahoo', 0, 2400), createRide('Zwift', 1200, 2400)),
  ).toHaveLength(2);

  expect(await importFixtures(diary, WATCH_RIDE)).toHaveLength(1);
});

it('keeps two recordings of one source apart when a third matches both', async () => {
  expect(
    await importFixtures(diary, WATCH_RIDE, { ...WATCH_RIDE, healthUuid: 'second' }, STRAVA_RIDE),
  ).toHaveLength(2);
});

it('merges two workouts that a source update makes overlap, with what each had', async () => {
  const [later, earlier] = await importFixtures(diary, WATCH_RIDE, LATER_STRAVA_RIDE);
  await addAnnotations(diary, earlier.id);
  await addTag(diary, 'Shared', [later.id, earlier.id]);
  await runTask(diary, updateNote, later.id, 'Flat tyre');

  await importFixtures(diary, STRAVA_RIDE);

  expect(await listAnnotations(diary)).toEqual([
    { ...ANNOTATIONS, tagCount: 2, note: 'Flat tyre\n\nWindy' },
  ]);
});

describe('after "Keep separate"', () => {
  beforeEach(async () => {
    const [{ id }] = await importFixtures(diary, WATCH_RIDE, addRoute(STRAVA_RIDE));
    await addAnnotations(diary, id);
    await separateRecording(diary, (await loadDetail(diary, id)).recordings[1].id);
  });

  it('each workout has its own figures and route', async () => {
    expect(await listWorkouts(diary)).toMatchObject([
      { distanceM: 20_400, routeThumbnail: expect.any(String) },
      { distanceM: 20_000, routeThumbnail: null },
    ]);
  });

  it('the annotations stay with the original workout', async () => {
    expect((await listAnnotations(diary))[1]).toEqual(ANNOTATIONS);
  });

  it('a re-import leaves them apart', async () => {
    expect(await reimportWorkouts(diary)).toHaveLength(2);
  });

  it('a source update that moves one away and back leaves them apart', async () => {
    await importFixtures(diary, LATER_STRAVA_RIDE);

    expect(await importFixtures(diary, STRAVA_RIDE)).toHaveLength(2);
  });

  it('a rewrite that arrives before its deletion leaves them apart', async () => {
    await importFixtures(diary, { ...WATCH_RIDE, healthUuid: 'rewritten' });
    diary.adapters.healthStore.deleteRecord('Watch');

    expect(await importFixtures(diary)).toMatchObject([
      { deletedInHealth: false },
      { deletedInHealth: false },
    ]);
  });
});
