import { getBucketWindow } from '@/lib/statistics/buckets';
import { addDays } from '@/lib/time';
import { loadDetail, runTask } from '@dev/testing/diaryActions';
import { addHeartRate, addSeconds, createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures } from '@dev/testing/testDiary';

import { loadZoneHistory } from '../statistics/zones';

let diary;

beforeEach(async () => {
  ({ diary } = await createTestDiary());
  await diary.settings.updateSettings({ maxHrOverride: 200 });
});

/** A run at 150 bpm, `ageDays` before 6 October 2026. */
function createRun(ageDays, overrides = {}) {
  return addHeartRate(
    createWorkoutFixture({
      start: `${addDays('2026-10-06', -ageDays)}T07:00:00Z`,
      durationSec: 600,
      ...overrides,
    }),
    150,
  );
}

it('has no route or heart rate for a workout without samples', async () => {
  const [{ id }] = await importFixtures(diary, createWorkoutFixture({ avgHr: 140 }));

  expect(await loadDetail(diary, id)).toMatchObject({
    routeShape: null,
    splits: [],
    elevation: null,
    heartRate: null,
  });
});

it('returns null for an unknown workout', async () => {
  expect(await loadDetail(diary, 'unknown')).toBeNull();
});

it('sorts the samples and drops 0, 255 and those outside the workout', async () => {
  const run = createRun(0, { durationSec: 40 });
  run.heartRateSamples = [
    [25, 185],
    [-5, 110],
    [0, 150],
    [10, 0],
    [15, 255],
    [45, 110],
  ].map(([second, bpm]) => ({ time: addSeconds(run.start, second), bpm }));

  const [{ id }] = await importFixtures(diary, run);

  expect((await loadDetail(diary, id)).heartRate.zoneSeconds).toEqual([0, 0, 0, 25, 0, 15]);
});

it('applies a new maximum heart rate without another import', async () => {
  const [{ id }] = await importFixtures(diary, createRun(0));

  await diary.settings.updateSettings({ maxHrOverride: 160 });

  expect((await loadDetail(diary, id)).heartRate.zoneSeconds).toEqual([0, 0, 0, 0, 0, 600]);
});

it('estimates the maximum from the highest recorded value up to 220', async () => {
  const [{ id }] = await importFixtures(
    diary,
    createRun(0),
    createRun(1, { maxHr: 220 }),
    createRun(2, { maxHr: 221 }),
  );

  await diary.settings.updateSettings({ maxHrOverride: null });

  expect((await loadDetail(diary, id)).heartRate.maxHr).toEqual({ bpm: 220, isEstimated: true });
});

it('estimates the maximum from the samples when every workout peaks above 220', async () => {
  const run = createRun(0);
  run.heartRateSamples[3].bpm = 238;
  const [{ id }] = await importFixtures(diary, run);

  await diary.settings.updateSettings({ maxHrOverride: null });

  expect((await loadDetail(diary, id)).heartRate.maxHr).toEqual({ bpm: 150, isEstimated: true });
});

it('compares effort with the ten earlier workouts of the same type', async () => {
  const earlierRuns = [900, 900, ...Array(10).fill(300)].map((durationSec, index) =>
    createRun(index + 3, { durationSec }),
  );

  const [, { id }] = await importFixtures(
    diary,
    createRun(0),
    createRun(1),
    createRun(2, { activityType: 'cycling' }),
    ...earlierRuns,
  );

  expect((await loadDetail(diary, id)).heartRate.effort.comparison).toBe(
    'Harder than 8 of your last 10 runs.',
  );
});

it('builds the zone history with the age in the year of each workout', async () => {
  await importFixtures(diary, createRun(0), createRun(1), createRun(320));
  const settings = { maxHrOverride: null, birthYear: 1993 };

  const zones = await runTask(
    diary,
    loadZoneHistory,
    {},
    getBucketWindow('2026-10-08', 'month'),
    settings,
  );

  // 150 bpm is 79.8% of 188 in 2025, and 80.2% of 187 in 2026.
  expect(zones[3]).toEqual([600, ...Array(11).fill(0)]);
  expect(zones[4]).toEqual([...Array(11).fill(0), 1200]);
});
