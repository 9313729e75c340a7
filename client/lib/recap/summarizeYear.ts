import { ACTIVITIES } from '@/constants/activities';
import type { ActivityType } from '@/types/activity';
import type { DateRange, LocalDate } from '@/types/time';
import type { Totals, Workout } from '@/types/workout';
import { groupBy } from '../collections';
import { formatMonthName } from '../format/dates';
import { findStreakRuns, listYearWeeks, type StreakRun } from '../statistics/streak';
import { rankTotals, sumWorkouts } from '../statistics/totals';
import { getLocalHour, getMonthStart, getWeekday, getYear, listMonthStarts } from '../time';
import { findMilestones, type Milestone } from './milestones';

export type RecapWorkout = Pick<
  Workout,
  | 'id'
  | 'activityType'
  | 'start'
  | 'utcOffsetSec'
  | 'localDate'
  | 'weekStart'
  | 'durationSec'
  | 'distanceM'
  | 'routeRecordingId'
>;

export interface MonthTotals extends Totals {
  monthStart: LocalDate;
}

export interface YearSummary {
  year: number;
  totals: Totals;
  activeDates: LocalDate[];
  /** January to December. */
  months: MonthTotals[];
  busiestMonth: MonthTotals;
  /** Most frequent first. */
  activities: (Totals & { activityType: ActivityType })[];
  longestWorkout: RecapWorkout;
  weeks: LocalDate[];
  metWeeks: LocalDate[];
  bestStreak: StreakRun;
  milestones: Milestone[];
  /** Workouts by weekday from Monday, and by starting hour. */
  weekdayCounts: number[];
  hourCounts: number[];
}

/** The year, plus the days of its first and last weeks that lie outside it. */
export function getRecapRange(year: number): DateRange {
  return { from: `${year - 1}-12-29`, until: `${year + 1}-01-04` };
}

function countByIndex(
  workouts: readonly RecapWorkout[],
  length: number,
  getIndex: (workout: RecapWorkout) => number,
): number[] {
  const groups = groupBy(workouts, getIndex);
  return Array.from({ length }, (_, index) => groups.get(index)?.length ?? 0);
}

/** `rangeWorkouts` covers `getRecapRange(year)`, oldest first. Returns null for an empty year. */
export function summarizeYear(
  year: number,
  rangeWorkouts: readonly RecapWorkout[],
  streakTarget: number,
): YearSummary | null {
  const workouts = rangeWorkouts.filter(({ localDate }) => getYear(localDate) === year);
  const workoutsByMonth = groupBy(workouts, ({ localDate }) => getMonthStart(localDate));
  const months = listMonthStarts(year).map((monthStart) => ({
    monthStart,
    ...sumWorkouts(workoutsByMonth.get(monthStart) ?? []),
  }));
  const [busiestMonth] = rankTotals(months, ({ monthStart }) =>
    formatMonthName(monthStart, 'long'),
  );
  if (!busiestMonth?.workoutCount) return null;

  const activities = [...groupBy(workouts, ({ activityType }) => activityType)].map(
    ([activityType, group]) => ({ activityType, ...sumWorkouts(group) }),
  );
  const weeks = listYearWeeks(year);
  const workoutsByWeek = groupBy(rangeWorkouts, ({ weekStart }) => weekStart);
  const weekCounts = new Map(weeks.map((week) => [week, workoutsByWeek.get(week)?.length ?? 0]));
  const streakRuns = findStreakRuns(weekCounts, streakTarget);

  return {
    year,
    totals: sumWorkouts(workouts),
    activeDates: [...new Set(workouts.map(({ localDate }) => localDate))],
    months,
    busiestMonth,
    activities: rankTotals(activities, ({ activityType }) => ACTIVITIES[activityType].label),
    longestWorkout: workouts.reduce((longest, workout) =>
      workout.durationSec > longest.durationSec ? workout : longest,
    ),
    weeks,
    metWeeks: streakRuns.flat(),
    bestStreak: streakRuns.reduce((best, run) => (run.length > best.length ? run : best), []),
    milestones: findMilestones({
      workouts,
      streakRuns,
      getMetDate: (week) => workoutsByWeek.get(week)?.[streakTarget - 1]?.localDate,
    }),
    weekdayCounts: countByIndex(workouts, 7, ({ localDate }) => getWeekday(localDate)),
    hourCounts: countByIndex(workouts, 24, ({ start, utcOffsetSec }) =>
      getLocalHour(start, utcOffsetSec),
    ),
  };
}
