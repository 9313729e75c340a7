import { type ReactNode, useTransition } from 'react';
import { Button } from '@/components/Button';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import { getUserMessage } from '@/lib/UserFacingError';
import { replaceUnreadableDiary } from '@/services/backup/applyRestore';

/** Restores a backup while no diary is open, so it cannot use the diary's hooks. */
export function RecoveryButton(): ReactNode {
  const { diaryManager } = useDependencies();
  const showToast = useToast();
  const [isRestoring, startRestore] = useTransition();

  function restoreBackup(): Promise<void> {
    return replaceUnreadableDiary(diaryManager).catch((error: unknown) => {
      diaryManager.adapters.logError(error);
      showToast(getUserMessage(error, 'The restore didn’t finish. Nothing was lost.'), 'error');
    });
  }

  return (
    <Button
      isSmall
      variant="plain"
      label="Restore a backup"
      isBusy={isRestoring}
      onPress={() => startRestore(restoreBackup)}
    />
  );
}
