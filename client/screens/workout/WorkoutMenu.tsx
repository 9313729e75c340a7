import type { ReactNode } from 'react';
import { MenuSheet } from '@/components/MenuSheet';
import { MIN_ROUTE_POINT_COUNT } from '@/constants/limits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExportRoute } from '@/hooks/useWorkouts';
import type { WorkoutListItem } from '@/types/workout';
import { useConfirmDeletion } from './useConfirmDeletion';

export function WorkoutMenu({
  workout,
  onClose,
}: {
  workout: WorkoutListItem;
  onClose: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const routeExport = useExportRoute(workout.id);
  const confirmDeletion = useConfirmDeletion(workout);
  const canExport = workout.routeThumbnail !== null;
  return (
    <MenuSheet
      title="Workout"
      onClose={onClose}
      items={[
        {
          icon: 'edit-2',
          title: 'Correct figures',
          subtitle: 'Activity, duration and distance',
          onPress: () => navigation.navigate('WorkoutCorrection', { workoutId: workout.id }),
        },
        {
          icon: 'share',
          title: 'Export route',
          subtitle: canExport
            ? 'As a GPX file'
            : `Needs a route of at least ${MIN_ROUTE_POINT_COUNT} points`,
          isDisabled: !canExport,
          onPress: routeExport.mutate,
        },
        { icon: 'trash-2', title: 'Delete workout', isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}
