import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { Highlight, TitledCard } from '@/components/Card';
import { StackHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/Progress';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDiary } from '@/contexts/DiaryContext';
import { useToast } from '@/contexts/ToastContext';
import { useDeviceAction } from '@/hooks/useDiaryQuery';
import { useLastBackupLabel } from '@/hooks/useLastBackupLabel';
import { useSetting } from '@/hooks/useSettings';
import { getUserMessage } from '@/lib/UserFacingError';
import { createBackup } from '@/services/backup/createBackup';
import { stageRestore } from '@/services/backup/stageRestore';
import { RestoreSheet } from './RestoreSheet';
import { UndoRestoreCard } from './UndoRestoreCard';

const UNREADABLE_MESSAGE = 'This backup couldn’t be read.';

export function BackupScreen(): ReactNode {
  const { canUndoRestore } = useDiary();
  const showToast = useToast();
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  const lastBackupLabel = useLastBackupLabel();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [progress, setProgress] = useState(0);

  const backup = useDeviceAction(async (diary) => {
    setProgress(0);
    if (await createBackup(diary, setProgress)) showToast('Backup saved.');
  }, 'The backup couldn’t be saved. Try another location.');
  const staging = useDeviceAction(async ({ adapters }) => {
    setProgress(0);
    const [picked] = await adapters.documentPicker.pickDocuments({ allowsMultiple: false });
    if (!picked) return;
    setRefusal(null);
    return stageRestore(adapters, picked, setProgress).catch((error: unknown) => {
      adapters.logError(error);
      setRefusal(getUserMessage(error, UNREADABLE_MESSAGE));
      return undefined;
    });
  }, UNREADABLE_MESSAGE);

  const isBusy = backup.isPending || staging.isPending;
  usePreventRemove(isBusy, () => showToast('Wait until this has finished.', 'error'));

  return (
    <Screen
      header={
        <StackHeader title={isOnboardingComplete ? 'Back up and restore' : 'Restore a backup'} />
      }
    >
      {isOnboardingComplete && (
        <Highlight>
          <TitledCard icon="archive" title="Back up">
            <Text variant="figure">{lastBackupLabel}</Text>
            <Text variant="small" color="textMuted">
              One file with every workout, tag, note, venue, photo and video. It isn’t encrypted, so
              save it somewhere you trust, off this phone.
            </Text>
            {backup.isPending && <ProgressBar label="Backup progress" fraction={progress} />}
            <Button
              label="Back up now"
              isBusy={backup.isPending}
              isDisabled={isBusy}
              onPress={backup.mutate}
            />
          </TitledCard>
        </Highlight>
      )}
      <TitledCard icon="upload" title="Restore">
        <Text variant="small" color="textMuted">
          Choose a Laurel backup. You’ll see what it holds before anything changes.
        </Text>
        {staging.isPending && <ProgressBar label="Restore progress" fraction={progress} />}
        {refusal !== null && (
          <Notice isError icon="alert-circle" title="Nothing was changed" message={refusal} />
        )}
        <Button
          variant="outline"
          label="Choose a backup"
          isBusy={staging.isPending}
          isDisabled={isBusy}
          onPress={staging.mutate}
        />
      </TitledCard>
      {canUndoRestore && <UndoRestoreCard isDisabled={isBusy} />}
      {staging.data && <RestoreSheet staged={staging.data} onClose={staging.reset} />}
    </Screen>
  );
}
