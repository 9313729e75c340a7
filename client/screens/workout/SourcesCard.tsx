import type { ReactNode } from 'react';
import { LinkButton } from '@/components/Button';
import { TitledCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDiaryMutation } from '@/hooks/useDiaryQuery';
import { useLocale } from '@/hooks/useSettings';
import { useCorrectWorkout } from '@/hooks/useWorkouts';
import { pluralizeNoun } from '@/lib/format/numbers';
import { describeFigures } from '@/lib/format/workoutFigures';
import { hasCorrections, NO_CORRECTIONS } from '@/lib/recordings/resolveWorkoutSummary';
import { joinParts } from '@/lib/text';
import type { WorkoutDetail } from '@/services/workouts/loadWorkoutDetail';
import { separateRecording } from '@/services/workouts/separateRecording';
import type { Recording } from '@/types/workout';

export function SourcesCard({ detail }: { detail: WorkoutDetail }): ReactNode {
  const { workout, recordings } = detail;
  const locale = useLocale();
  const requestConfirmation = useConfirmation();
  const separation = useDiaryMutation(separateRecording);
  const correction = useCorrectWorkout(workout.id);
  const isMerged = recordings.length > 1;

  function confirmSeparation({ id, sourceName }: Recording): void {
    requestConfirmation({
      title: 'Keep this recording separate?',
      message: `The one from ${sourceName} becomes a workout of its own, and both count in your totals. Tags, note and photos stay here.`,
      confirmLabel: 'Keep separate',
      onConfirm: () => separation.mutate(id),
    });
  }

  function confirmRevert(): void {
    requestConfirmation({
      title: 'Revert your corrections?',
      message: 'The activity, duration and distance go back to what was recorded.',
      confirmLabel: 'Revert',
      onConfirm: () => correction.mutate(NO_CORRECTIONS),
    });
  }

  return (
    <TitledCard
      icon="watch"
      title={pluralizeNoun(recordings.length, 'Source')}
      accessory={isMerged && 'Counted once'}
    >
      <Column>
        {recordings.map((recording) => (
          <ListRow
            key={recording.id}
            title={recording.sourceName}
            subtitle={joinParts([
              describeFigures(recording, locale),
              recording.isRemoved && 'Removed from Health',
            ])}
            trailing={
              isMerged && (
                <LinkButton
                  label="Keep separate"
                  accessibilityLabel={`Keep separate: ${recording.sourceName}`}
                  onPress={() => confirmSeparation(recording)}
                />
              )
            }
          />
        ))}
        {hasCorrections(workout) && (
          <ListRow
            title="Edited by you"
            subtitle={describeFigures(workout, locale)}
            trailing={<LinkButton label="Revert" onPress={confirmRevert} />}
          />
        )}
      </Column>
    </TitledCard>
  );
}
