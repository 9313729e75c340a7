import type { LocalDate } from '@/types/time';
import { addDays, countDaysBetween, getWeekStart, getYear } from '../time';

/** The number of workouts in each week that has any, keyed by the week's Monday. */
export type WeekCounts = ReadonlyMap<LocalDate, number>;

export interface StreakOptions {
  streakTarget: number;
  currentWeek: LocalDate;
}

/** Consecutive weeks that met the target, oldest first. */
export type StreakRun = LocalDate[];

export interface Streak extends StreakOptions {
  weekCounts: WeekCounts;
  firstWeek: LocalDate | null;
  currentLengthWeeks: number;
  longestLengthWeeks: number;
  currentWeekCount: number;
}

/** `blank`: before the first workout, or in the future. */
export type WeekStatus = 'met' | 'missed' | 'inProgress' | 'blank';

/** A week belongs to the month and the year of its Thursday. */
export function getThursday(week: LocalDate): LocalDate {
  return addDays(week, 3);
}

export function getWeekYear(week: LocalDate): number {
  return getYear(getThursday(week));
}

/** Lists a year's 52 or 53 weeks. 4 January always lies in the first. */
export function listYearWeeks(year: number): LocalDate[] {
  const firstWeek = getWeekStart(`${year}-01-04`);
  const weekCount = countDaysBetween(firstWeek, getWeekStart(`${year + 1}-01-04`)) / 7;
  return Array.from({ length: weekCount }, (_, index) => addDays(firstWeek, 7 * index));
}

export function findStreakRuns(weekCounts: WeekCounts, streakTarget: number): StreakRun[] {
  const metWeeks = [...weekCounts.keys()]
    .filter((week) => (weekCounts.get(week) ?? 0) >= streakTarget)
    .sort();
  const runs: StreakRun[] = [];
  metWeeks.forEach((week, index) => {
    const previousWeek = metWeeks[index - 1];
    if (previousWeek && countDaysBetween(previousWeek, week) === 7) runs.at(-1)?.push(week);
    else runs.push([week]);
  });
  return runs;
}

export function calculateWeeklyStreak(weekCounts: WeekCounts, options: StreakOptions): Streak {
  const { streakTarget, currentWeek } = options;
  const runs = findStreakRuns(weekCounts, streakTarget);
  // The current week cannot break a streak, so a run that reaches last week is the current one.
  const lastWeek = addDays(currentWeek, -7);
  const currentRun = runs.findLast((run) => run.includes(currentWeek) || run.includes(lastWeek));
  return {
    ...options,
    weekCounts,
    firstWeek: [...weekCounts.keys()].sort()[0] ?? null,
    currentLengthWeeks: currentRun?.filter((week) => week <= currentWeek).length ?? 0,
    longestLengthWeeks: Math.max(0, ...runs.map((run) => run.length)),
    currentWeekCount: weekCounts.get(currentWeek) ?? 0,
  };
}

export function getWeekStatus(streak: Streak, week: LocalDate): WeekStatus {
  if (week > streak.currentWeek) return 'blank';
  if ((streak.weekCounts.get(week) ?? 0) >= streak.streakTarget) return 'met';
  if (week === streak.currentWeek) return 'inProgress';
  return streak.firstWeek === null || week < streak.firstWeek ? 'blank' : 'missed';
}
