import * as fc from 'fast-check';
import { inspect } from 'node:util';

import { listBucketSums } from '@/db/statisticsRepository';
import { deleteWorkoutRow } from '@/db/workoutRepository';
import { formatWorkoutFigures } from '@/lib/format/workoutFigures';
import { getBucketWindow } from '@/lib/statistics/buckets';
import { buildProgressSeries, findHeadline, normalizeValues } from '@/lib/statistics/progress';
import { loadRecap } from '@/services/statistics/loadRecap';

import { parseFixtureWorkout } from '../scenarios/fixture';
import { loadDetail, runTask } from '../testing/diaryActions';
import { createWorkoutFixture } from '../testing/fixtures';
import { createTestDiary, importFixtures } from '../testing/testDiary';

const TODAY = '2026-10-08';
const { workout: RUN } = parseFixtureWorkout(createWorkoutFixture());

let diary;

beforeEach(async () => {
  ({ diary } = await createTestDiary());
});

function importRecord(fields, { route = [], samples = [] } = {}) {
  diary.adapters.healthStore.saveRecord({
    workout: { ...RUN, ...fields },
    getRoute: () => route,
    getHeartRateSamples: () => samples,
  });
  return importFixtures(diary);
}

it.each([NaN, -5, Infinity, 1e15])(
  'drops totals of %p and takes the duration from the times',
  async (value) => {
    const workouts = await importRecord({
      durationSec: value,
      distanceM: value,
      energyKcal: value,
      avgHr: value,
      maxHr: value,
    });

    expect(workouts).toMatchObject([
      { durationSec: 1500, distanceM: null, energyKcal: null, avgHr: null, maxHr: null },
    ]);
  },
);

it.each([NaN, RUN.start - 1000, 1e18])(
  'replaces an end of %p with start plus duration',
  async (end) => {
    expect(await importRecord({ end })).toMatchObject([{ end: RUN.end }]);
  },
);

it.each([NaN, -1, 1e18])(
  'skips a record with a start of %p, and imports the next',
  async (start) => {
    await importRecord({ start, healthUuid: 'absurd' });

    expect(await importRecord({})).toMatchObject([{ start: RUN.start }]);
  },
);

it('stores an unknown type as "other"', async () => {
  expect(await importRecord({ activityType: 'constructor' })).toMatchObject([
    { activityType: 'other' },
  ]);
});

it('gives no screen a NaN or an infinite value, whatever the source reports', async () => {
  const createValue = (min, max) =>
    fc.oneof(
      fc.integer({ min, max }),
      fc.constantFrom(min, NaN, Infinity, -Infinity, -1, 0, 0.4, 1e18),
    );
  const time = createValue(RUN.start, RUN.end);
  const bpm = createValue(60, 200);
  const fields = fc.record({
    end: time,
    durationSec: createValue(1, 9000),
    distanceM: createValue(1, 9000),
    energyKcal: createValue(1, 900),
    avgHr: bpm,
    maxHr: bpm,
    utcOffsetSec: createValue(-3600, 3600),
  });
  const point = fc.record({
    lat: createValue(89, 90),
    lon: createValue(179, 180),
    altM: createValue(1, 900),
    time,
    segmentIndex: createValue(0, 1),
  });
  const details = fc.record({
    route: fc.array(point, { maxLength: 40, size: 'max' }),
    samples: fc.array(fc.record({ time, bpm })),
  });

  const property = fc.asyncProperty(fields, details, async (...record) => {
    const [workout] = await importRecord(...record);
    const bucketWindow = getBucketWindow(TODAY, 'week');
    const sums = await runTask(diary, listBucketSums, {}, bucketWindow);
    const series = ['distance', 'duration', 'pace', 'avgHr'].map((metric) =>
      buildProgressSeries(sums, bucketWindow, metric),
    );
    const shownValues = [
      workout,
      formatWorkoutFigures(workout, { ...diary.adapters.region, units: 'km' }),
      await loadDetail(diary, workout.id),
      await runTask(diary, loadRecap, 2026, { today: TODAY, streakTarget: 1 }),
      series.map((item) => [normalizeValues(item), findHeadline(item, TODAY)]),
    ];
    await runTask(diary, deleteWorkoutRow, workout.id);

    expect(inspect(shownValues, { depth: null, maxArrayLength: null })).not.toMatch(/NaN|Infinity/);
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
