import { type ReactNode, useEffect } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { TAG_COLORS } from '@/constants/tagColors';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCreateTag, useTags, useUpdateTag } from '@/hooks/useTags';
import { createTagFormSchema } from '@/lib/validation/tag';
import type { Tag, TagInput } from '@/types/tag';
import { Button } from '../Button';
import { TextField } from '../forms/TextField';
import { ColorPicker } from './ColorPicker';

interface TagFormProps {
  /** Absent for a new tag. */
  tag?: Tag;
  /** The workouts that get a new tag at once. */
  workoutIds?: string[];
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

export function TagForm({ tag, workoutIds = [], onDirtyChange, onSaved }: TagFormProps): ReactNode {
  const tags = useTags();
  const creation = useCreateTag(workoutIds);
  const update = useUpdateTag();
  const nextColor = TAG_COLORS[tags.length % TAG_COLORS.length] ?? TAG_COLORS[0];
  const { control, handleSubmit } = useSchemaForm(
    createTagFormSchema(tags.filter(({ id }) => id !== tag?.id)),
    {
      defaultValues: { name: tag?.name ?? '', color: tag?.color ?? nextColor.light },
    },
  );
  const { field: colorField } = useController({ control, name: 'color' });
  const { isDirty } = useFormState({ control });
  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  function saveTag(input: TagInput): void {
    if (tag) update.mutate({ ...tag, ...input }, { onSuccess: onSaved });
    else creation.mutate(input, { onSuccess: onSaved });
  }
  const submitForm = (): void => void handleSubmit(saveTag)();

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Intervals"
        autoFocus={!tag}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ColorPicker value={colorField.value} onChange={colorField.onChange} />
      <Button
        label={tag ? 'Save' : 'Create tag'}
        isBusy={creation.isPending || update.isPending}
        onPress={submitForm}
      />
    </>
  );
}
