import { type ReactNode, useState } from 'react';
import { useDiscardConfirmation } from '@/contexts/ConfirmationContext';
import { useChangeWorkoutTags, useTags, useTagUsage } from '@/hooks/useTags';
import type { Tag } from '@/types/tag';
import { Button } from '../Button';
import { Column, Fill, Row } from '../Layout';
import { type CheckedState, ChoiceRow } from '../ListRow';
import { QueryContent } from '../QueryContent';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TagDot } from './TagBadge';
import { TagForm } from './TagForm';

interface TagEditorSheetProps {
  title: string;
  workoutIds: string[];
  onSaved: () => void;
  onClose: () => void;
}

/** Adds and removes the tags of one workout or many, in one transaction. */
export function TagEditorSheet({
  title,
  workoutIds,
  onSaved,
  onClose,
}: TagEditorSheetProps): ReactNode {
  const tags = useTags();
  const usage = useTagUsage(workoutIds);
  const tagChange = useChangeWorkoutTags(workoutIds);
  const confirmDiscard = useDiscardConfirmation();
  const [choices, setChoices] = useState<Record<string, CheckedState>>({});
  const [isCreating, setIsCreating] = useState(false);
  const [isFormDirty, setIsFormDirty] = useState(false);

  function getStoredState({ id }: Tag): CheckedState {
    const workoutCount = usage.data?.[id] ?? 0;
    return workoutCount > 0 && workoutCount < workoutIds.length ? 'mixed' : workoutCount > 0;
  }
  const getState = (tag: Tag): CheckedState => choices[tag.id] ?? getStoredState(tag);
  const listChangedIds = (state: boolean): string[] =>
    tags
      .filter((tag) => getState(tag) === state && getStoredState(tag) !== state)
      .map(({ id }) => id);

  // A tag that only some of the workouts have cycles through all, none and back to unchanged.
  function toggleTag(tag: Tag): void {
    const state = getState(tag);
    const nextState = state === false && getStoredState(tag) === 'mixed' ? 'mixed' : state !== true;
    setChoices({ ...choices, [tag.id]: nextState });
  }

  const changes = { addedTagIds: listChangedIds(true), removedTagIds: listChangedIds(false) };
  const isDirty = changes.addedTagIds.length + changes.removedTagIds.length > 0;
  const requestClose = (): void => (isDirty ? confirmDiscard(onClose) : onClose());
  const showTagList = (): void => setIsCreating(false);

  if (isCreating) {
    return (
      <Sheet
        title="New tag"
        onClose={() => (isFormDirty ? confirmDiscard(showTagList) : showTagList())}
      >
        <TagForm workoutIds={workoutIds} onDirtyChange={setIsFormDirty} onSaved={showTagList} />
      </Sheet>
    );
  }

  const footer = (
    <Row $gap={8}>
      <Fill>
        <Button variant="outline" label="New tag" onPress={() => setIsCreating(true)} />
      </Fill>
      <Fill>
        <Button
          label="Done"
          isBusy={tagChange.isPending}
          onPress={() => tagChange.mutate(changes, { onSuccess: onSaved })}
        />
      </Fill>
    </Row>
  );
  return (
    <Sheet title={title} footer={footer} onClose={requestClose}>
      <QueryContent isInline query={usage} skeletonHeights={[40, 40]}>
        {() => (
          <Column>
            {tags.length === 0 && (
              <Text variant="small" color="textMuted">
                Tags such as Intervals or Race help you find and compare workouts.
              </Text>
            )}
            {tags.map((tag) => (
              <ChoiceRow
                key={tag.id}
                role="checkbox"
                title={tag.name}
                leading={<TagDot $color={tag.color} $size={12} />}
                checked={getState(tag)}
                onPress={() => toggleTag(tag)}
              />
            ))}
          </Column>
        )}
      </QueryContent>
    </Sheet>
  );
}
