import { ACTIVITIES } from '@/constants/activities';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useToast } from '@/contexts/ToastContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiaryMutation } from '@/hooks/useDiaryQuery';
import { formatMediaCount } from '@/lib/format/numbers';
import { deleteWorkout } from '@/services/workouts/deleteWorkout';
import type { WorkoutListItem } from '@/types/workout';

export function useConfirmDeletion({ id, activityType, mediaCount }: WorkoutListItem): () => void {
  const { healthStore, region } = useDiary().adapters;
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const deletion = useDiaryMutation(async (diary) => {
    await deleteWorkout(diary, id);
    navigation.goBack();
    showToast('Workout deleted.');
  });
  const annotations =
    mediaCount === 0
      ? 'its tags and note'
      : `its tags, its note and ${formatMediaCount(mediaCount, region)}`;
  return () =>
    requestConfirmation({
      title: `Delete this ${ACTIVITIES[activityType].noun}?`,
      message: `This also removes ${annotations}. ${healthStore.displayName} isn’t changed.`,
      confirmLabel: 'Delete workout',
      isDestructive: true,
      onConfirm: deletion.mutate,
    });
}
