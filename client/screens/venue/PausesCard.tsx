import { type ReactNode, useState } from 'react';
import { Button, LinkButton } from '@/components/Button';
import { TitledCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useConfirmation, useDiscardConfirmation } from '@/contexts/ConfirmationContext';
import { deletePause, insertPause, updatePause } from '@/db/venueRepository';
import { useTransaction } from '@/hooks/useDiaryQuery';
import { useLocale } from '@/hooks/useSettings';
import { formatTimeRange, formatWeekdays } from '@/lib/format/schedules';
import type { Pause, Venue, WeeklyWindow } from '@/types/venue';
import { WindowEditor } from './WindowEditor';

const NEW_PAUSE: WeeklyWindow = { days: [], start: '18:00', end: '20:00' };

interface PauseSheetProps {
  venueId: string;
  /** Absent for a new pause. */
  pause?: Pause;
  onClose: () => void;
}

function PauseSheet({ venueId, pause, onClose }: PauseSheetProps): ReactNode {
  const initialValue = pause ?? NEW_PAUSE;
  const [value, setValue] = useState(initialValue);
  const confirmDiscard = useDiscardConfirmation();
  const requestConfirmation = useConfirmation();
  const pauseSave = useTransaction((orm) =>
    pause ? updatePause(orm, pause.id, value) : insertPause(orm, venueId, value),
  );
  const deletion = useTransaction(deletePause);

  function confirmDeletion({ id }: Pause): void {
    requestConfirmation({
      title: 'Delete this pause?',
      message: 'Workouts at these times will check in automatically again.',
      confirmLabel: 'Delete pause',
      isDestructive: true,
      onConfirm: () => deletion.mutate(id, { onSuccess: onClose }),
    });
  }

  const footer = (
    <>
      <Button
        label="Save pause"
        isDisabled={value.days.length === 0}
        isBusy={pauseSave.isPending}
        onPress={() => pauseSave.mutate(undefined, { onSuccess: onClose })}
      />
      {pause && (
        <Button
          isSmall
          variant="plainDanger"
          icon="trash-2"
          label="Delete"
          onPress={() => confirmDeletion(pause)}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={pause ? 'Edit pause' : 'New pause'}
      footer={footer}
      onClose={() => (value === initialValue ? onClose() : confirmDiscard(onClose))}
    >
      <WindowEditor value={value} onChange={setValue} />
    </Sheet>
  );
}

export function PausesCard({ venue }: { venue: Venue }): ReactNode {
  const locale = useLocale();
  const [sheet, setSheet] = useState<{ pause?: Pause } | null>(null);
  return (
    <TitledCard
      icon="pause-circle"
      title="Recurring pauses"
      accessory={
        <LinkButton label="Add" accessibilityLabel="Add pause" onPress={() => setSheet({})} />
      }
    >
      <Column>
        {venue.pauses.length === 0 && (
          <Text variant="small" color="textMuted">
            Skip auto check-in at set times, such as when you only pass by.
          </Text>
        )}
        {venue.pauses.map((pause) => (
          <ListRow
            key={pause.id}
            title={formatWeekdays(pause.days)}
            subtitle={formatTimeRange(pause, locale)}
            onPress={() => setSheet({ pause })}
          />
        ))}
      </Column>
      {sheet && (
        <PauseSheet venueId={venue.id} pause={sheet.pause} onClose={() => setSheet(null)} />
      )}
    </TitledCard>
  );
}
