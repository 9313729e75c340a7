import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { TitledCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import { useDeviceAction } from '@/hooks/useDiaryQuery';
import { undoRestore } from '@/services/backup/applyRestore';

export function UndoRestoreCard({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { diaryManager } = useDependencies();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const undo = useDeviceAction(async () => {
    await undoRestore(diaryManager);
    showToast('Your previous diary is back.');
  }, 'The undo didn’t finish. Nothing was lost.');

  function confirmUndo(): void {
    requestConfirmation({
      title: 'Go back to your previous diary?',
      message: 'The diary you have now is kept in its place, so you can switch again.',
      confirmLabel: 'Go back',
      onConfirm: undo.mutate,
    });
  }

  return (
    <TitledCard icon="rotate-ccw" title="Previous diary">
      <Text variant="small" color="textMuted">
        The diary that was last replaced is still on this phone.
      </Text>
      <Button
        variant="outline"
        label="Undo restore"
        isBusy={undo.isPending}
        isDisabled={isDisabled}
        onPress={confirmUndo}
      />
    </TitledCard>
  );
}
