import { getBucketWindow } from '@/lib/statistics/buckets';
import { buildProgressSeries } from '@/lib/statistics/progress';
import { calculateWeeklyStreak } from '@/lib/statistics/streak';
import { getWeekStart, toDeviceDate, toDeviceTimestamp } from '@/lib/time';
import { loadZoneHistory } from '@/services/statistics/zones';
import { addTag, runTask } from '@dev/testing/diaryActions';
import { addHeartRate, addRoute, createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures } from '@dev/testing/testDiary';
import { setDeviceTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import {
  getWeekCounts,
  listActivityTotals,
  listBucketSums,
  listTagTotals,
} from './statisticsRepository';

const TODAY = '2026-10-08';

let diary;

beforeEach(async () => {
  ({ diary } = await createTestDiary());
});

/** Without a `start`, the workouts fall on consecutive days of the current week. */
function importWorkouts(...overridesList) {
  const fixtures = overridesList.map((overrides, index) =>
    createWorkoutFixture({ start: `2026-10-0${5 + index}T07:00:00+02:00`, ...overrides }),
  );
  return importFixtures(diary, ...fixtures);
}

async function loadValues(metric, { today = TODAY, size = 'week', filter = {} } = {}) {
  const bucketWindow = getBucketWindow(today, size);
  const sums = await runTask(diary, listBucketSums, filter, bucketWindow);
  return buildProgressSeries(sums, bucketWindow, metric).points.map(({ value }) => value);
}

describe('a progress bucket', () => {
  const ride = { activityType: 'cycling', distanceM: 30_000, durationSec: 3600 };
  const lifting = { activityType: 'strength', distanceM: null, durationSec: 3600 };

  it.each([
    ['sums distance', 'distance', [{}, ride, lifting], 35_000],
    ['sums duration', 'duration', [{}, ride, lifting], 8700],
    ['has no distance when no workout has one', 'distance', [lifting], null],
    [
      'divides total duration by total distance',
      'pace',
      [{}, { distanceM: 15_000, durationSec: 6500 }],
      0.4,
    ],
    ['takes its pace from one activity type', 'pace', [{}, ride, lifting], 0.3],
    ['takes its pace from the most frequent type', 'pace', [{}, ride, ride], 0.12],
    [
      'leaves out workouts without a pace',
      'pace',
      [{}, { distanceM: null }, { distanceM: 9 }],
      0.3,
    ],
    [
      'weights heart rate by duration',
      'avgHr',
      [
        { avgHr: 160, durationSec: 3600 },
        { avgHr: 120, durationSec: 10_800 },
      ],
      130,
    ],
    [
      'leaves out workouts without heart rate',
      'avgHr',
      [{ avgHr: 150, durationSec: 3600 }, { durationSec: 10_800 }],
      150,
    ],
  ])('%s', async (_, metric, workouts, expectedValue) => {
    await importWorkouts(...workouts);

    expect((await loadValues(metric)).at(-1)).toBe(expectedValue);
  });

  it('is a gap, not 0, when it is empty', async () => {
    await importWorkouts({}, { start: '2026-09-22T07:00:00Z' });

    expect(await loadValues('count')).toEqual([...Array(9).fill(null), 1, null, 1]);
  });

  it('takes its pace from the activity that the card filters by', async () => {
    await importWorkouts({}, {}, ride);

    expect((await loadValues('pace', { filter: { activityType: 'cycling' } })).at(-1)).toBe(0.12);
  });
});

describe.each(TIME_ZONES)('on a device in %s', (timeZone) => {
  beforeEach(() => setDeviceTimeZone(timeZone));

  it.each([
    [
      'week 53',
      '2021-01-06',
      ['2020-12-22T07:00:00Z', '2020-12-29T07:00:00Z', '2021-01-05T07:00:00Z'],
    ],
    [
      'the start of daylight saving',
      '2026-03-30',
      ['2026-03-23T00:10:00+01:00', '2026-03-30T00:10:00+02:00'],
    ],
    [
      'the end of daylight saving',
      '2026-10-25',
      ['2026-10-18T23:50:00+02:00', '2026-10-25T23:50:00+01:00'],
    ],
    [
      'a flight across the date line',
      '2026-09-29',
      ['2026-09-28T06:00:00+13:00', '2026-09-27T20:00:00-10:00'],
    ],
    ['a Monday after a Sunday run', '2026-10-05', ['2026-10-04T23:30:00-07:00']],
  ])('keeps a streak through %s', async (_, today, starts) => {
    await importWorkouts(...starts.map((start) => ({ start })));
    const currentWeek = getWeekStart(toDeviceDate(toDeviceTimestamp(today, '23:59')));

    const streak = calculateWeeklyStreak(await runTask(diary, getWeekCounts, {}), {
      streakTarget: 1,
      currentWeek,
    });

    expect(streak.currentLengthWeeks).toBe(starts.length);
  });

  it.each([
    ['2026-10-04T23:30:00+02:00', 'week', '2026-10-05', [4200, null]],
    ['2026-03-30T00:00:00+02:00', 'week', '2026-03-30', [null, 4200]],
    ['2021-01-03T23:30:00-08:00', 'week', '2021-01-04', [4200, null]],
    ['2025-01-01T00:00:00+01:00', 'month', '2025-01-15', [null, 4200]],
    ['2024-12-31T23:30:00-08:00', 'month', '2025-01-15', [4200, null]],
  ])(
    'counts 70 minutes from %s wholly in the %s of its local start',
    async (start, size, today, expectedValues) => {
      await importWorkouts({ start, durationSec: 4200 });

      expect((await loadValues('duration', { today, size })).slice(-2)).toEqual(expectedValues);
    },
  );
});

it('applies a tag filter before counting the weeks of a streak', async () => {
  const [tagged] = await importWorkouts({}, {}, { start: '2026-09-29T07:00:00Z' });
  const tagId = await addTag(diary, 'Hills', [tagged.id]);

  expect(await runTask(diary, getWeekCounts, { tagIds: [tagId] })).toEqual(
    new Map([['2026-10-05', 1]]),
  );
});

it('totals each tag over the workouts that match the filter', async () => {
  const ids = (await importWorkouts({}, {}, {})).map(({ id }) => id);
  const tagId = await addTag(diary, 'Hills', ids.slice(0, 2));
  await addTag(diary, 'Easy', ids.slice(1));

  expect(await runTask(diary, listTagTotals, { tagIds: [tagId] })).toMatchObject([
    { name: 'Hills', workoutCount: 2, durationSec: 3000, distanceM: 10_000 },
    { name: 'Easy', workoutCount: 1, durationSec: 1500, distanceM: 5000 },
  ]);
});

it('loads every card without reading routes, samples or recordings', async () => {
  await importFixtures(diary, addHeartRate(addRoute(createWorkoutFixture()), 150));
  const bucketWindow = getBucketWindow(TODAY, 'week');
  const tableNames = new Set();
  diary.adapters.sqlite.beforeStatement = (sql) => {
    for (const [, name] of sql.matchAll(/(?:from|join) "(\w+)"/g)) tableNames.add(name);
  };

  await runTask(diary, getWeekCounts, {});
  await runTask(diary, listBucketSums, {}, bucketWindow);
  await runTask(diary, listActivityTotals, {});
  await runTask(diary, loadZoneHistory, {}, bucketWindow, diary.settings.getState());
  await runTask(diary, listTagTotals, {});

  expect(tableNames).toEqual(new Set(['workouts', 'workout_tags', 'tags']));
});
