import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { type Confirmation, ConfirmationDialog } from '@/components/ConfirmationDialog';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { OverlayProvider } from './OverlayContext';

type RequestConfirmation = (confirmation: Confirmation) => void;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Wraps `OverlayProvider`, so that the content of a sheet can ask for confirmation too. */
export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  return (
    <ConfirmationContext value={setConfirmation}>
      <OverlayProvider>
        {children}
        {confirmation && (
          <ConfirmationDialog {...confirmation} onClose={() => setConfirmation(null)} />
        )}
      </OverlayProvider>
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}

/** Returns a function that asks before typed text is lost. */
export function useDiscardConfirmation(): (onDiscard: () => void) => void {
  const requestConfirmation = useConfirmation();
  return (onDiscard) =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: onDiscard,
    });
}
