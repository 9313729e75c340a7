import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useToast } from '@/contexts/ToastContext';
import { type DiaryContents, getDiaryContents } from '@/db/diaryContents';
import { useDeviceAction, useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocale } from '@/hooks/useSettings';
import { formatDate } from '@/lib/format/dates';
import { formatCount, formatMediaCount, type Locale } from '@/lib/format/numbers';
import { joinParts } from '@/lib/text';
import { toDeviceDate } from '@/lib/time';
import { applyRestore } from '@/services/backup/applyRestore';
import { discardStagedRestore, type StagedRestore } from '@/services/backup/stageRestore';

function describeContents(
  { workoutCount, tagCount, venueCount, mediaCount, lastWorkoutDate }: DiaryContents,
  locale: Locale,
): string {
  const counts = joinParts([
    formatCount(workoutCount, 'workout', locale),
    formatCount(tagCount, 'tag', locale),
    formatCount(venueCount, 'venue', locale),
    formatMediaCount(mediaCount, locale),
  ]);
  return joinParts(
    [counts, lastWorkoutDate && `Last workout ${formatDate(lastWorkoutDate, locale)}`],
    '\n',
  );
}

/** Says what a validated backup holds and what it would replace. */
export function RestoreSheet({
  staged,
  onClose,
}: {
  staged: StagedRestore;
  onClose: () => void;
}): ReactNode {
  const { diaryManager } = useDependencies();
  const { canUndoRestore } = useDiary();
  const locale = useLocale();
  const showToast = useToast();
  const { data: currentContents } = useDiaryQuery(['diaryContents'], getDiaryContents);
  const discard = useDeviceAction(
    ({ adapters }) => discardStagedRestore(adapters, staged),
    'The unpacked backup will be removed at the next launch.',
  );
  const restore = useDeviceAction(async () => {
    await applyRestore(diaryManager, staged.diaryId);
    showToast('Diary restored. You can undo this in Back up and restore.');
  }, 'The restore didn’t finish. Nothing was lost.');

  function cancelRestore(): void {
    if (!restore.isPending) discard.mutate(undefined, { onSettled: onClose });
  }

  return (
    <Sheet
      title="Restore this backup?"
      onClose={cancelRestore}
      footer={
        <Button
          label="Restore"
          isBusy={restore.isPending}
          isDisabled={!discard.isIdle}
          onPress={restore.mutate}
        />
      }
    >
      <Column>
        <ListRow
          icon="archive"
          title={`Backup of ${formatDate(toDeviceDate(staged.createdAt), locale)}`}
          subtitle={describeContents(staged.contents, locale)}
        />
        <ListRow
          icon="smartphone"
          title="Replaces the diary on this phone"
          subtitle={currentContents && describeContents(currentContents, locale)}
        />
      </Column>
      <Text variant="small" color="textMuted">
        Laurel keeps the diary it replaces, so you can undo this.
        {canUndoRestore && ' The one kept from your last restore will be deleted.'}
      </Text>
    </Sheet>
  );
}
