import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { NoteField } from '@/components/forms/NoteField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSaveNote } from '@/hooks/useWorkouts';
import { noteFormSchema } from '@/lib/validation/workout';
import type { ScreenProps } from '@/types/navigation';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactNode {
  const { workoutId, note } = route.params;
  const { control, handleSubmit } = useSchemaForm(noteFormSchema, {
    mode: 'onChange',
    defaultValues: { note },
  });
  const { isDirty } = useFormState({ control });
  const noteSave = useSaveNote(workoutId);
  return (
    <FormScreen
      title="Note"
      isDirty={isDirty}
      saveStatus={noteSave.status}
      onSave={handleSubmit((values) => noteSave.mutate(values.note))}
    >
      <NoteField autoFocus control={control} name="note" label="Your note" />
    </FormScreen>
  );
}
