import { type ReactNode, useDeferredValue, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ACTIVITIES } from '@/constants/activities';
import { useWorkoutListItem } from '@/hooks/useWorkouts';
import type { ScreenProps } from '@/types/navigation';
import { RemovedNotice } from './RemovedNotice';
import { RouteCard, RouteFrame } from './RouteCard';
import { WorkoutMenu } from './WorkoutMenu';
import { WorkoutOverview } from './WorkoutOverview';
import { WorkoutSections } from './WorkoutSections';

export function WorkoutScreen({ route }: ScreenProps<'Workout'>): ReactNode {
  const { workoutId } = route.params;
  const query = useWorkoutListItem(workoutId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The first render shows only the figures; the route and the other sections load after it.
  const showsDetails = useDeferredValue(true, false);
  const menuAction = {
    icon: 'more-horizontal',
    label: 'More actions',
    onPress: () => setIsMenuOpen(true),
  } as const;
  const title = query.data ? ACTIVITIES[query.data.activityType].label : 'Workout';

  return (
    <Screen header={<StackHeader title={title} action={query.data ? menuAction : undefined} />}>
      <QueryContent query={query} skeletonHeights={[272, 28, 150, 300]}>
        {(workout) =>
          workout ? (
            <>
              {workout.deletedInHealth && <RemovedNotice workout={workout} />}
              {workout.routeThumbnail !== null && (
                <RouteFrame>{showsDetails && <RouteCard workoutId={workoutId} />}</RouteFrame>
              )}
              <WorkoutOverview workout={workout} />
              {showsDetails && <WorkoutSections workoutId={workoutId} />}
              {isMenuOpen && <WorkoutMenu workout={workout} onClose={() => setIsMenuOpen(false)} />}
            </>
          ) : (
            <EmptyState
              icon="trash-2"
              title="This workout is gone"
              message="It was deleted, or merged with another recording of it."
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
