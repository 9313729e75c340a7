import { calculateWeeklyStreak, getWeekStatus, getWeekYear, listYearWeeks } from './streak';

const WEEKS = [
  '2026-08-31',
  '2026-09-07',
  '2026-09-14',
  '2026-09-21',
  '2026-09-28',
  '2026-10-05',
  '2026-10-12',
];

/** `counts` follows `WEEKS`, of which the sixth is the current one. */
function calculateStreak(counts, streakTarget) {
  const entries = counts
    .map((count, index) => [WEEKS[index], count])
    .filter(([, count]) => count > 0);
  return calculateWeeklyStreak(new Map(entries), { streakTarget, currentWeek: '2026-10-05' });
}

it.each([
  ['is 0 without workouts', [], 1, 0],
  ['leaves out a current week below the target', [0, 0, 0, 0, 2, 1], 2, 1],
  ['counts the current week once it is met', [0, 0, 0, 0, 2, 2], 2, 2],
  ['stands while the current week is empty', [0, 0, 0, 1, 1, 0], 1, 2],
  ['ends with a missed last week', [1, 1, 1, 1, 0, 0], 1, 0],
  ['restarts after a week below the target', [2, 2, 2, 2, 1, 3], 2, 1],
  ['leaves out a week that has not begun on the device', [0, 0, 0, 0, 1, 1, 1], 1, 2],
])('the current streak %s', (_, counts, streakTarget, expectedLengthWeeks) => {
  expect(calculateStreak(counts, streakTarget).currentLengthWeeks).toBe(expectedLengthWeeks);
});

it('keeps the longest streak after it ends', () => {
  expect(calculateStreak([1, 1, 1, 0, 1, 0], 1).longestLengthWeeks).toBe(3);
});

it('marks each week of the grid', () => {
  const streak = calculateStreak([0, 1, 2, 0, 2, 1], 2);

  expect(WEEKS.map((week) => getWeekStatus(streak, week))).toEqual([
    'blank',
    'missed',
    'met',
    'missed',
    'met',
    'inProgress',
    'blank',
  ]);
});

it.each([
  ['2020-12-28', 2020],
  ['2024-12-30', 2025],
])('puts the week of %s in %d, the year of its Thursday', (week, expectedYear) => {
  expect(getWeekYear(week)).toBe(expectedYear);
});

it.each([
  [2020, 53],
  [2025, 52],
  [2026, 53],
])('gives %d its %d weeks', (year, expectedCount) => {
  expect(listYearWeeks(year)).toHaveLength(expectedCount);
});
