import { usePreventRemove } from '@react-navigation/native';
import type { MutationStatus, UseQueryResult } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useDiscardConfirmation } from '@/contexts/ConfirmationContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { Button } from '../Button';
import { StackHeader } from '../Header';
import { Column } from '../Layout';
import { QueryContent } from '../QueryContent';
import { Screen } from '../Screen';

interface FormScreenProps {
  title: string;
  isDirty: boolean;
  saveStatus: MutationStatus;
  onSave: () => Promise<void>;
  /** Leaves the screen after a save; it goes back by default. */
  onSaved?: () => void;
}

/** A modal form with a pinned Save button. It asks before it discards a change. */
export function FormScreen({
  title,
  isDirty,
  saveStatus,
  onSave,
  onSaved,
  children,
}: PropsWithChildren<FormScreenProps>): ReactNode {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isSaved = saveStatus === 'success';
  usePreventRemove(isDirty && !isSaved, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  // Leaving from an effect lets the guard above lift first.
  const leaveScreen = useEffectEvent(onSaved ?? (() => navigation.goBack()));
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  return (
    <Screen
      header={<StackHeader isModal title={title} />}
      footer={
        <Button
          label="Save"
          isBusy={saveStatus === 'pending' || isSaved}
          onPress={() => void onSave()}
        />
      }
    >
      <Column $gap={20}>{children}</Column>
    </Screen>
  );
}

/** Stands in for a form until the query for its initial values succeeds. */
export function PendingFormScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactNode {
  return (
    <Screen header={<StackHeader isModal title={title} />}>
      <QueryContent query={query} skeletonHeights={[20, 48, 20, 48, 20, 48]}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
