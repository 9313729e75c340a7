import { type ReactNode, useState } from 'react';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDeviceAction } from '@/hooks/useDiaryQuery';
import { deleteAllData } from '@/services/diary/deleteAllData';
import { ReimportSheet } from './ReimportSheet';

export function DataCard(): ReactNode {
  const { diaryManager } = useDependencies();
  const { displayName } = diaryManager.adapters.healthStore;
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const deletion = useDeviceAction(
    () => deleteAllData(diaryManager),
    'Your data couldn’t be deleted. Try again.',
  );
  const [isReimportOpen, setIsReimportOpen] = useState(false);

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete all app data?',
      message: `Every workout, tag, note, venue, photo, video and setting in Laurel is deleted for good. ${displayName} and the backups you saved aren’t changed.`,
      confirmLabel: 'Delete everything',
      isDestructive: true,
      onConfirm: deletion.mutate,
    });
  }

  return (
    <ListCard>
      <ListRow
        icon="lock"
        title="Privacy"
        subtitle="What Laurel reads and keeps"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="refresh-cw"
        title="Re-import"
        subtitle={`Read all of ${displayName} again`}
        onPress={() => setIsReimportOpen(true)}
      />
      <ListRow
        isDestructive
        icon="trash-2"
        title="Delete all app data"
        trailing={null}
        onPress={confirmDeletion}
      />
      {isReimportOpen && <ReimportSheet onClose={() => setIsReimportOpen(false)} />}
    </ListCard>
  );
}
