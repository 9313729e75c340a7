import { addDays, getWeekStart } from '../time';
import { summarizeYear } from './summarizeYear';

function createWorkout(localDate, overrides = {}) {
  return {
    id: localDate,
    activityType: 'running',
    start: Date.parse(`${localDate}T07:00:00+02:00`),
    utcOffsetSec: 7200,
    localDate,
    weekStart: getWeekStart(localDate),
    durationSec: 1800,
    distanceM: null,
    ...overrides,
  };
}

function createWorkouts(count, { stepDays = 1, from = '2025-01-06', ...overrides } = {}) {
  return Array.from({ length: count }, (_, index) =>
    createWorkout(addDays(from, index * stepDays), overrides),
  );
}

function findMilestoneDate(workouts, kind, threshold, streakTarget = 1) {
  const { milestones } = summarizeYear(2025, workouts, streakTarget);
  return milestones.find(
    (milestone) => milestone.kind === kind && milestone.threshold === threshold,
  )?.reachedOn;
}

it('returns null when only the neighbouring years have workouts', () => {
  expect(
    summarizeYear(2025, [createWorkout('2024-12-31'), createWorkout('2026-01-01')], 1),
  ).toBeNull();
});

describe.each([
  ...[10, 50, 100, 250].map((count) => ['workoutCount', count, createWorkouts(count)]),
  ...[100, 500, 1000].map((km) => [
    'distanceKm',
    km,
    createWorkouts(km / 10, { distanceM: 10_000 }),
  ]),
  ...[4, 12, 26].map((count) => ['streakWeeks', count, createWorkouts(count, { stepDays: 7 })]),
])('the %s milestone of %d', (kind, threshold, workouts) => {
  it('is reached on the date of the workout that meets it exactly', () => {
    expect(findMilestoneDate(workouts, kind, threshold)).toBe(workouts.at(-1).localDate);
  });

  it('is not reached one workout earlier', () => {
    expect(findMilestoneDate(workouts.slice(0, -1), kind, threshold)).toBeUndefined();
  });
});

it('compares the distance of a milestone unrounded', () => {
  expect(
    findMilestoneDate(createWorkouts(1, { distanceM: 99_999.9 }), 'distanceKm', 100),
  ).toBeUndefined();
});

it('counts no workout of the year before towards a milestone', () => {
  expect(
    findMilestoneDate(createWorkouts(10, { from: '2024-12-31' }), 'workoutCount', 10),
  ).toBeUndefined();
});

it('dates a streak milestone by the workout that met the weekly target', () => {
  expect(findMilestoneDate(createWorkouts(28), 'streakWeeks', 4, 3)).toBe('2025-01-29');
});

it.each([
  [2024, ['2024-12-23']],
  [2025, ['2024-12-30', '2025-01-06']],
])('builds the best streak of %d from weeks whose Thursday is in it', (year, expectedWeeks) => {
  const workouts = createWorkouts(3, { from: '2024-12-24', stepDays: 7 });

  expect(summarizeYear(year, workouts, 1).bestStreak).toEqual(expectedWeeks);
});

it('takes the longest workout by duration, and the earlier one in a tie', () => {
  const workouts = [
    createWorkout('2025-03-01', { distanceM: 50_000 }),
    createWorkout('2025-03-02', { durationSec: 7200 }),
    createWorkout('2025-03-03', { durationSec: 7200 }),
  ];

  expect(summarizeYear(2025, workouts, 1).longestWorkout.localDate).toBe('2025-03-02');
});

it.each([
  ['count', [600, 600], 'running', '2025-03-01'],
  ['duration when the counts tie', [1801], 'running', '2025-03-01'],
  ['name when the durations tie too', [1800], 'cycling', '2025-04-01'],
])('ranks activities and months by %s', (_, runDurationsSec, expectedType, expectedMonth) => {
  const runs = runDurationsSec.map((durationSec) => createWorkout('2025-03-10', { durationSec }));

  const summary = summarizeYear(
    2025,
    [...runs, createWorkout('2025-04-10', { activityType: 'cycling' })],
    1,
  );

  expect(summary.activities[0].activityType).toBe(expectedType);
  expect(summary.busiestMonth.monthStart).toBe(expectedMonth);
});

it('counts patterns by local weekday and hour', () => {
  const { weekdayCounts, hourCounts } = summarizeYear(2025, createWorkouts(8), 1);

  expect(weekdayCounts).toEqual([2, 1, 1, 1, 1, 1, 1]);
  expect(hourCounts[7]).toBe(8);
});
