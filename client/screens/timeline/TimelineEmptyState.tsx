import type { ReactNode } from 'react';
import { type Action, Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { FilterProps } from '@/components/filters/types';
import { ListCell } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useDiary } from '@/contexts/DiaryContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useImportStatus, useOpenHealthSettings } from '@/hooks/useHealthImport';
import { EMPTY_FILTER, isFilterActive } from '@/lib/workoutFilter';
import { useImportProblem } from './useImportProblem';

export function TimelineSkeleton(): ReactNode {
  return (
    <ListCell>
      <Skeleton heights={[28, 96, 96, 28, 96, 96]} />
    </ListCell>
  );
}

interface NoWorkoutsStateProps {
  title?: string;
  message: string;
  actions: Action[];
}

function NoWorkoutsState({
  title = 'No workouts yet',
  message,
  actions,
}: NoWorkoutsStateProps): ReactNode {
  const navigation = useAppNavigation();
  const importAction = { label: 'Import files', onPress: () => navigation.navigate('FileImport') };
  return (
    <EmptyState title={title} message={message}>
      {[...actions, importAction].map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'filled' : 'plain'}
          isSmall={index > 0}
          {...action}
        />
      ))}
    </EmptyState>
  );
}

export function TimelineEmptyState({ filter, onChange }: FilterProps): ReactNode {
  const { displayName, settingsDirections } = useDiary().adapters.healthStore;
  const navigation = useAppNavigation();
  const status = useImportStatus();
  const problem = useImportProblem();
  const { mutate: openSettings } = useOpenHealthSettings();

  if (isFilterActive(filter)) {
    return (
      <EmptyState
        icon="search"
        title="No matching workouts"
        message="Try other words, fewer tags or another activity."
      >
        <Button label="Clear filters" onPress={() => onChange(EMPTY_FILTER)} />
      </EmptyState>
    );
  }
  if (problem)
    return (
      <NoWorkoutsState
        {...problem}
        title={status.state === 'noAccess' ? undefined : problem.title}
      />
    );
  if (status.state !== 'complete') return <TimelineSkeleton />;
  if (status.isAccessConfirmed) {
    return (
      <NoWorkoutsState
        message={`Workouts that you save to ${displayName} will appear here.`}
        actions={[{ label: 'Add a workout', onPress: () => navigation.navigate('ManualWorkout') }]}
      />
    );
  }
  // HealthKit hides a refusal, which then looks like an empty store.
  return (
    <NoWorkoutsState
      message={`If you have workouts in ${displayName}, check Laurel’s access. ${settingsDirections}`}
      actions={[{ label: 'Open settings', onPress: openSettings }]}
    />
  );
}
