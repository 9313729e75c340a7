import type { ReactNode } from 'react';
import { useTags } from '@/hooks/useTags';
import { useOpenWorkout } from '@/hooks/useWorkouts';
import type { WorkoutListItem } from '@/types/workout';
import { WorkoutRow } from './WorkoutRow';

/** A short list of workouts that is not virtualized, such as one day's or one week's. */
export function WorkoutRows({ workouts }: { workouts: WorkoutListItem[] }): ReactNode {
  const tags = useTags();
  const openWorkout = useOpenWorkout();
  return workouts.map((workout) => (
    <WorkoutRow key={workout.id} workout={workout} allTags={tags} onPress={openWorkout} />
  ));
}
