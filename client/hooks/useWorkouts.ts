import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDiary } from '@/contexts/DiaryContext';
import {
  findListItem,
  getTimelinePage,
  listWorkoutItems,
  type TimelineCursor,
  type TimelinePage,
} from '@/db/timelineRepository';
import { updateNote } from '@/db/workoutRepository';
import { addMonths } from '@/lib/time';
import { correctWorkout } from '@/services/workouts/editWorkout';
import { exportRoute } from '@/services/workouts/exportRoute';
import { loadWorkoutDetail, type WorkoutDetail } from '@/services/workouts/loadWorkoutDetail';
import type { LocalDate } from '@/types/time';
import type { Corrections, WorkoutFilter, WorkoutListItem } from '@/types/workout';
import { useAppNavigation } from './useAppNavigation';
import {
  type Mutation,
  useDeviceAction,
  useDiaryMutation,
  useDiaryQuery,
  useTransaction,
} from './useDiaryQuery';
import { useHrSettings, useSetting } from './useSettings';

const FIRST_PAGE = null as TimelineCursor | null;

export function useTimeline(
  filter: WorkoutFilter,
): UseInfiniteQueryResult<InfiniteData<TimelinePage>> {
  const { database } = useDiary();
  const isFocused = useIsFocused();
  const options = infiniteQueryOptions({
    queryKey: ['timeline', filter],
    queryFn: ({ pageParam }) => database.runQuery((orm) => getTimelinePage(orm, filter, pageParam)),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  // This idle observer keeps the loaded pages, and so the scroll position, while the list is covered.
  useInfiniteQuery({ ...options, enabled: false, notifyOnChangeProps: [] });
  return useInfiniteQuery({ ...options, placeholderData: keepPreviousData, subscribed: isFocused });
}

export function useWorkoutList(filter: WorkoutFilter): UseQueryResult<WorkoutListItem[]> {
  return useDiaryQuery(['workoutList', filter], (orm) => listWorkoutItems(orm, filter));
}

export function useMonthWorkouts(
  filter: WorkoutFilter,
  monthStart: LocalDate,
): UseQueryResult<WorkoutListItem[]> {
  return useWorkoutList({
    ...filter,
    dateRange: { from: monthStart, until: addMonths(monthStart, 1) },
  });
}

export function useWorkoutListItem(workoutId: string): UseQueryResult<WorkoutListItem | null> {
  return useDiaryQuery(
    ['workoutListItem', workoutId],
    async (orm) => (await findListItem(orm, workoutId)) ?? null,
  );
}

/** Hands the row's summary to Workout Detail, which shows the figures before it reads anything. */
export function useOpenWorkout(): (workout: WorkoutListItem) => void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return (workout) => {
    const queryKey = ['workoutListItem', workout.id];
    queryClient.setQueryData(queryKey, workout);
    void queryClient.invalidateQueries({ queryKey });
    navigation.push('Workout', { workoutId: workout.id });
  };
}

export function useWorkoutDetail(workoutId: string): UseQueryResult<WorkoutDetail | null> {
  const hrSettings = useHrSettings();
  const units = useSetting('units');
  const settings = { ...hrSettings, units };
  return useDiaryQuery(['workoutDetail', workoutId, settings], (orm) =>
    loadWorkoutDetail(orm, workoutId, settings),
  );
}

export function useSaveNote(workoutId: string): Mutation<string> {
  return useTransaction((orm, note) => updateNote(orm, workoutId, note));
}

export function useCorrectWorkout(workoutId: string): Mutation<Corrections> {
  return useDiaryMutation((diary, corrections) => correctWorkout(diary, workoutId, corrections));
}

export function useExportRoute(workoutId: string): Mutation {
  return useDeviceAction(
    (diary) => exportRoute(diary, workoutId),
    'The route couldn’t be exported.',
  );
}
