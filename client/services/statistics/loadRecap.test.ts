import * as fc from 'fast-check';

import { getTimelinePage } from '@/db/timelineRepository';
import { sumWorkouts } from '@/lib/statistics/totals';
import { addCheckInAt, addTag, addVenue, runTask } from '@dev/testing/diaryActions';
import { createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures } from '@dev/testing/testDiary';
import { setDeviceTimeZone } from '@dev/testing/timeZones';

import { loadRecap } from './loadRecap';

let diary;

beforeEach(async () => {
  ({ diary } = await createTestDiary());
});

function loadYear(year) {
  return runTask(diary, loadRecap, year, { today: '2026-10-08', streakTarget: 1 });
}

function importStarts(...starts) {
  return importFixtures(diary, ...starts.map((start) => createWorkoutFixture({ start })));
}

async function readTimeline(cursor = null) {
  const { workouts, nextCursor } = await runTask(diary, getTimelinePage, {}, cursor);
  return nextCursor ? [...workouts, ...(await readTimeline(nextCursor))] : workouts;
}

it("has the totals of the year's Timeline entries for any history", async () => {
  const start = fc
    .tuple(
      fc.constantFrom(
        '2024-12-29',
        '2024-12-31',
        '2025-01-01',
        '2025-06-15',
        '2025-12-31',
        '2026-01-01',
        '2026-01-03',
      ),
      fc.constantFrom('00:00', '00:05', '12:00', '23:30'),
      fc.constantFrom('-11:00', 'Z', '+05:45', '+14:00'),
    )
    .map(([date, time, offset]) => `${date}T${time}:00${offset}`);
  const workout = fc.record({
    healthUuid: fc.uuid(),
    start,
    sourceName: fc.constantFrom('Watch', 'Strava'),
    activityType: fc.constantFrom('running', 'cycling', 'other'),
    durationSec: fc.nat(20_000),
    distanceM: fc.option(fc.nat(100_000)),
  });

  const property = fc.asyncProperty(
    fc.array(workout, { maxLength: 60, size: 'max' }),
    async (history) => {
      ({ diary } = await createTestDiary());
      await importFixtures(diary, ...history.map(createWorkoutFixture));
      const entries = (await readTimeline()).filter(({ localDate }) =>
        localDate.startsWith('2025'),
      );

      expect((await loadYear(2025))?.totals ?? sumWorkouts([])).toEqual(sumWorkouts(entries));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 15 });
});

it('counts a workout at 23:30 on 31 December in its local year', async () => {
  setDeviceTimeZone('Pacific/Kiritimati');

  await importStarts('2025-12-31T23:30:00-08:00');

  expect((await loadYear(2025)).totals.workoutCount).toBe(1);
  expect(await loadYear(2026)).toBeNull();
});

it.each([
  ['the current year with the one before up to the same date', 2026, 1],
  ['a past year with the whole year before', 2025, 2],
])('compares %s', async (_, year, expectedCount) => {
  await importStarts(
    `${year}-03-01T07:00:00Z`,
    `${year - 1}-10-08T23:00:00Z`,
    `${year - 1}-10-09T07:00:00Z`,
  );

  expect((await loadYear(year)).previousTotals.workoutCount).toBe(expectedCount);
});

it('ranks tags by count, then duration, then name', async () => {
  const fixtures = [9000, 600, 600].map((durationSec, index) =>
    createWorkoutFixture({ start: `2026-03-0${3 - index}T07:00:00Z`, durationSec }),
  );
  const [longId, ...shortIds] = (await importFixtures(diary, ...fixtures)).map(({ id }) => id);
  await addTag(diary, 'Beach', [shortIds[0]]);
  await addTag(diary, 'autumn', [shortIds[1]]);
  await addTag(diary, 'Long', [longId]);
  await addTag(diary, 'Short', shortIds);

  expect((await loadYear(2026)).tags.map(({ name }) => name)).toEqual([
    'Short',
    'Long',
    'autumn',
    'Beach',
  ]);
});

it('ranks venues by the check-ins of the local year', async () => {
  setDeviceTimeZone('America/Los_Angeles');
  await importStarts('2025-03-01T07:00:00Z');
  const [gymId, poolId] = [await addVenue(diary, 'Gym'), await addVenue(diary, 'Pool')];
  for (const time of ['2025-06-01T12:00', '2025-12-31T23:30'])
    await addCheckInAt(diary, poolId, time);
  for (const time of ['2025-06-02T12:00', '2026-01-01T00:00'])
    await addCheckInAt(diary, gymId, time);

  expect((await loadYear(2025)).venues).toMatchObject([
    { name: 'Pool', checkInCount: 2 },
    { name: 'Gym', checkInCount: 1 },
  ]);
});
