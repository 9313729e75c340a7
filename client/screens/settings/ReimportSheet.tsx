import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToast } from '@/contexts/ToastContext';
import { countDeletedWorkouts } from '@/db/tombstoneRepository';
import { useOpenTimeline } from '@/hooks/useAppNavigation';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useReimport } from '@/hooks/useHealthImport';
import { useLocale } from '@/hooks/useSettings';
import { formatCount } from '@/lib/format/numbers';
import { EMPTY_FILTER } from '@/lib/workoutFilter';

export function ReimportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const locale = useLocale();
  const showToast = useToast();
  const openTimeline = useOpenTimeline();
  const reimport = useReimport();
  const { data: deletedCount = 0 } = useDiaryQuery(['deletedWorkoutCount'], countDeletedWorkouts);
  const [restoresDeleted, setRestoresDeleted] = useState(false);

  function handleStarted(): void {
    onClose();
    openTimeline(EMPTY_FILTER);
    showToast('Reading your history again.');
  }

  return (
    <Sheet
      title="Re-import"
      onClose={onClose}
      footer={
        <Button
          label="Start re-import"
          isBusy={reimport.isPending}
          onPress={() => reimport.mutate({ restoresDeleted }, { onSuccess: handleStarted })}
        />
      }
    >
      <Text variant="small" color="textMuted">
        Laurel reads every workout again and updates its figures. Your tags, notes, photos, venues
        and corrections stay.
      </Text>
      {deletedCount > 0 && (
        <ChoiceRow
          role="checkbox"
          icon="rotate-ccw"
          title={`Bring back ${formatCount(deletedCount, 'deleted workout', locale)}`}
          subtitle="Those from files return when you import the files again."
          checked={restoresDeleted}
          onPress={() => setRestoresDeleted(!restoresDeleted)}
        />
      )}
    </Sheet>
  );
}
