import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FilterBadges } from '@/components/filters/FilterBadges';
import { StackHeader } from '@/components/Header';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { GroupHeader } from '@/components/workouts/GroupHeader';
import { WorkoutRows } from '@/components/workouts/WorkoutRows';
import { useToday } from '@/contexts/TodayContext';
import { useLocale, useSetting } from '@/hooks/useSettings';
import { useWorkoutList } from '@/hooks/useWorkouts';
import { formatWeek } from '@/lib/format/dates';
import { sumWorkouts } from '@/lib/statistics/totals';
import { addDays, toDeviceTimestamp } from '@/lib/time';
import type { ScreenProps } from '@/types/navigation';

export function WeekScreen({ navigation, route }: ScreenProps<'Week'>): ReactNode {
  const { weekStart, filter } = route.params;
  const locale = useLocale();
  const today = useToday();
  const streakTarget = useSetting('streakTarget');
  const query = useWorkoutList({
    ...filter,
    dateRange: { from: weekStart, until: addDays(weekStart, 7) },
  });
  const addWorkout = (): void =>
    navigation.navigate('ManualWorkout', {
      start: toDeviceTimestamp(weekStart, '08:00'),
      activityType: filter.activityType,
    });

  return (
    <Screen header={<StackHeader title={formatWeek(weekStart, today, locale)} />}>
      <FilterBadges filter={filter} />
      <QueryContent query={query} skeletonHeights={[28, 96, 96]}>
        {(workouts) =>
          workouts.length === 0 ? (
            <EmptyState
              icon="moon"
              title="No workouts in this week"
              message="Trained without your watch? Add the workout and it counts towards your streak."
            >
              <Button label="Add a workout" onPress={addWorkout} />
            </EmptyState>
          ) : (
            <>
              <GroupHeader
                title={
                  workouts.length >= streakTarget
                    ? 'Target met'
                    : `${workouts.length} of ${streakTarget} workouts`
                }
                totals={sumWorkouts(workouts)}
              />
              <WorkoutRows workouts={workouts} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
