import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import type { WorkoutListItem } from '@/types/workout';
import { useConfirmDeletion } from './useConfirmDeletion';

export function RemovedNotice({ workout }: { workout: WorkoutListItem }): ReactNode {
  const confirmDeletion = useConfirmDeletion(workout);
  return (
    <Notice
      icon="alert-circle"
      title="Removed from Health"
      message="It stays in your diary and your totals until you delete it here."
      actions={[{ label: 'Delete', onPress: confirmDeletion }]}
    />
  );
}
