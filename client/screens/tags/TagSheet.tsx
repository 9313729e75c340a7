import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TagForm } from '@/components/tags/TagForm';
import { useConfirmation, useDiscardConfirmation } from '@/contexts/ConfirmationContext';
import { deleteTag } from '@/db/tagRepository';
import { useTransaction } from '@/hooks/useDiaryQuery';
import type { Tag } from '@/types/tag';

interface TagSheetProps {
  /** Absent for a new tag. */
  tag?: Tag;
  formatUsage: (tag: Tag) => string;
  onClose: () => void;
}

export function TagSheet({ tag, formatUsage, onClose }: TagSheetProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const confirmDiscard = useDiscardConfirmation();
  const deletion = useTransaction(deleteTag);
  const [isDirty, setIsDirty] = useState(false);

  function confirmDeletion(target: Tag): void {
    requestConfirmation({
      title: `Delete “${target.name}”?`,
      message: `The tag is removed from ${formatUsage(target)} and from your dashboard filters. The workouts stay.`,
      confirmLabel: 'Delete tag',
      isDestructive: true,
      onConfirm: () => deletion.mutate(target.id, { onSuccess: onClose }),
    });
  }

  return (
    <Sheet
      title={tag ? 'Edit tag' : 'New tag'}
      onClose={() => (isDirty ? confirmDiscard(onClose) : onClose())}
    >
      <TagForm tag={tag} onDirtyChange={setIsDirty} onSaved={onClose} />
      {tag && (
        <Button
          isSmall
          variant="plainDanger"
          icon="trash-2"
          label="Delete"
          onPress={() => confirmDeletion(tag)}
        />
      )}
    </Sheet>
  );
}
