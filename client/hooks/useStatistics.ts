import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/contexts/TodayContext';
import { listRecords } from '@/db/recordRepository';
import {
  type ActivityTotals,
  getFirstWorkoutDate,
  getTotals,
  getWeekCounts,
  listActivityTotals,
  listTagTotals,
  listWorkoutYears,
  type TagTotals,
} from '@/db/statisticsRepository';
import { calculateWeeklyStreak, type Streak } from '@/lib/statistics/streak';
import { getWeekStart } from '@/lib/time';
import { loadRecap, type Recap } from '@/services/statistics/loadRecap';
import type { PersonalRecord } from '@/types/personalRecord';
import type { LocalDate } from '@/types/time';
import type { Totals, WorkoutFilter } from '@/types/workout';
import { useDiaryQuery } from './useDiaryQuery';
import { useSetting } from './useSettings';

export function useTotals(filter: WorkoutFilter): UseQueryResult<Totals> {
  return useDiaryQuery(['totals', filter], (orm) => getTotals(orm, filter));
}

export function useActivityTotals(filter: WorkoutFilter): UseQueryResult<ActivityTotals[]> {
  return useDiaryQuery(['activityTotals', filter], (orm) => listActivityTotals(orm, filter));
}

export function useTagTotals(filter: WorkoutFilter): UseQueryResult<TagTotals[]> {
  return useDiaryQuery(['tagTotals', filter], (orm) => listTagTotals(orm, filter));
}

export function useStreak(filter: WorkoutFilter): UseQueryResult<Streak> {
  const streakTarget = useSetting('streakTarget');
  const options = { streakTarget, currentWeek: getWeekStart(useToday()) };
  return useDiaryQuery(['streak', filter, options], async (orm) =>
    calculateWeeklyStreak(await getWeekCounts(orm, filter), options),
  );
}

export function useFirstWorkoutDate(): UseQueryResult<LocalDate | null> {
  return useDiaryQuery(['firstWorkoutDate'], getFirstWorkoutDate);
}

export function useWorkoutYears(): UseQueryResult<number[]> {
  return useDiaryQuery(['workoutYears'], listWorkoutYears);
}

export function useRecords(): UseQueryResult<PersonalRecord[]> {
  return useDiaryQuery(['records'], listRecords);
}

export function useRecap(year: number): UseQueryResult<Recap | null> {
  const today = useToday();
  const options = { today, streakTarget: useSetting('streakTarget') };
  return useDiaryQuery(['recap', year, options], (orm) => loadRecap(orm, year, options));
}
