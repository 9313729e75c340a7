import { HealthStoreError } from '@/platform/health/HealthStoreError';
import { parseFixtureWorkout } from '@dev/scenarios/fixture';
import { loadDetail, reimportWorkouts } from '@dev/testing/diaryActions';
import { addHeartRate, addRoute, createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures, saveFixtures } from '@dev/testing/testDiary';

import { importRouteWithConsent } from './importDetails';

const [NEWER_RUN, OLDER_RUN] = ['2026-09-02T07:00:00Z', '2026-09-01T07:00:00Z'].map((start) =>
  addHeartRate(addRoute(createWorkoutFixture({ start })), 150),
);

let diary, diaryManager, healthStore;

beforeEach(async () => {
  ({ diary, diaryManager } = await createTestDiary());
  ({ healthStore } = diary.adapters);
});

function hasRoute({ routeThumbnail }) {
  return routeThumbnail !== null;
}

it.each([
  ['under', '2026-10-01T12:01:00+02:00', true],
  ['over', '2026-10-01T11:59:00+02:00', false],
])('reads a late route of a workout %s 7 days old (%s): %p', async (_, start, isExpected) => {
  const workout = createWorkoutFixture({ start });
  await importFixtures(diary, workout);
  healthStore.updateDetails(start, { getRoute: parseFixtureWorkout(addRoute(workout)).getRoute });

  expect((await importFixtures(diary)).map(hasRoute)).toEqual([isExpected]);
});

it('computes the totals that the source lacks from its samples', async () => {
  const workouts = await importFixtures(diary, { ...NEWER_RUN, distanceM: null });

  expect(workouts).toMatchObject([{ distanceM: expect.closeTo(5000), avgHr: 150, maxHr: 150 }]);
});

it('keeps stored details when a re-import finds none', async () => {
  const workouts = await importFixtures(diary, NEWER_RUN);
  saveFixtures(diary.adapters, { ...NEWER_RUN, route: [], heartRateSamples: [], distanceM: null });

  expect(await reimportWorkouts(diary)).toEqual(workouts);
});

it('resumes the queue after the quota is reached and the app restarts', async () => {
  saveFixtures(diary.adapters, NEWER_RUN, OLDER_RUN);
  jest
    .spyOn(healthStore, 'getRoute')
    .mockRejectedValueOnce(new HealthStoreError('quota', 'Quota exceeded'));
  expect(await diary.healthImporter.importWorkouts()).toEqual({ state: 'quotaReached' });
  await diaryManager.closeDiary();

  expect((await importFixtures(await diaryManager.getDiary())).map(hasRoute)).toEqual([true, true]);
});

describe('a record whose route cannot be read', () => {
  const error = new HealthStoreError('unknown', 'Malformed record');

  it('blocks neither its heart rate nor the next record', async () => {
    jest.spyOn(healthStore, 'getRoute').mockRejectedValueOnce(error);

    expect(await importFixtures(diary, NEWER_RUN, OLDER_RUN)).toMatchObject([
      { routeThumbnail: null, avgHr: 150 },
      { routeThumbnail: expect.any(String) },
    ]);
  });

  it('is tried in five imports', async () => {
    const getRoute = jest.spyOn(healthStore, 'getRoute').mockRejectedValue(error);
    saveFixtures(diary.adapters, NEWER_RUN);

    for (let count = 0; count < 7; count++) await importFixtures(diary);

    expect(getRoute).toHaveBeenCalledTimes(5);
  });
});

describe('importRouteWithConsent', () => {
  let recording;

  beforeEach(async () => {
    const [workout] = await importFixtures(
      diary,
      ...[NEWER_RUN, OLDER_RUN].map((run) => ({ ...run, needsRouteConsent: true })),
    );
    [recording] = (await loadDetail(diary, workout.id)).recordings;
  });

  it('stores only the route that the user allowed', async () => {
    await importRouteWithConsent(diary, recording);

    expect((await importFixtures(diary)).map(hasRoute)).toEqual([true, false]);
  });

  it('queues the other withheld routes, which the user may have allowed too', async () => {
    healthStore.updateDetails(OLDER_RUN.healthUuid, { needsRouteConsent: false });

    await importRouteWithConsent(diary, recording);

    expect((await importFixtures(diary)).map(hasRoute)).toEqual([true, true]);
  });

  it('keeps offering the route when the user declines', async () => {
    jest.spyOn(healthStore, 'requestRoute').mockResolvedValue({ status: 'consentRequired' });

    expect(await importRouteWithConsent(diary, recording)).toBe(false);
    expect((await loadDetail(diary, recording.workoutId)).recordings).toMatchObject([
      { needsRouteConsent: true },
    ]);
  });
});
