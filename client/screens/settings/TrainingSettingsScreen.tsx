import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import {
  HeartRateFields,
  StreakTargetField,
  useTrainingForm,
} from '@/components/forms/TrainingFields';
import { useUpdateSettings } from '@/hooks/useSettings';

export function TrainingSettingsScreen(): ReactNode {
  const { control, handleSubmit } = useTrainingForm();
  const { isDirty } = useFormState({ control });
  const update = useUpdateSettings();
  return (
    <FormScreen
      title="Training"
      isDirty={isDirty}
      saveStatus={update.status}
      onSave={handleSubmit((training) => update.mutate(training))}
    >
      <StreakTargetField control={control} />
      <HeartRateFields control={control} />
    </FormScreen>
  );
}
