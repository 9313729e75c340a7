import type { ReactNode } from 'react';
import { FormProvider, useController, useFormState } from 'react-hook-form';
import { DateTimeTiles } from '@/components/forms/DateTimeTiles';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { NoteField } from '@/components/forms/NoteField';
import { TextField } from '@/components/forms/TextField';
import { useDiary } from '@/contexts/DiaryContext';
import { useToast } from '@/contexts/ToastContext';
import { useCurrentTime } from '@/contexts/TodayContext';
import { useDiaryMutation } from '@/hooks/useDiaryQuery';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/hooks/useSettings';
import { MS_PER_HOUR, toDeviceDate, toDeviceTime } from '@/lib/time';
import { createManualWorkoutFormSchema, toFigureFormValues } from '@/lib/validation/workout';
import { addManualWorkout } from '@/services/workouts/editWorkout';
import type { ScreenProps } from '@/types/navigation';
import { ActivityField, DistanceField, DurationField } from './FigureFields';

export function ManualWorkoutScreen({
  navigation,
  route,
}: ScreenProps<'ManualWorkout'>): ReactNode {
  const { getCurrentTime } = useDiary().adapters;
  const locale = useLocale();
  const currentTime = useCurrentTime();
  const showToast = useToast();
  const addition = useDiaryMutation(addManualWorkout);

  const start = route.params?.start ?? currentTime - MS_PER_HOUR;
  const activityType = route.params?.activityType ?? 'running';
  const form = useSchemaForm(createManualWorkoutFormSchema(locale, getCurrentTime), {
    defaultValues: {
      ...toFigureFormValues({ activityType, durationSec: 0, distanceM: null }, locale),
      date: toDeviceDate(start),
      time: toDeviceTime(start),
      energyKcal: '',
      note: '',
    },
  });
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const { field: dateField } = useController({ control, name: 'date' });
  const { field: timeField } = useController({ control, name: 'time', rules: { deps: 'date' } });

  function showWorkout(): void {
    if (!addition.data) return;
    const { workoutId, isMerged } = addition.data;
    showToast(
      isMerged ? 'This workout was already recorded, so it counts once.' : 'Workout added.',
    );
    navigation.replace('Workout', { workoutId });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title="Add a workout"
        isDirty={isDirty}
        saveStatus={addition.status}
        onSave={form.handleSubmit((workout) => addition.mutate(workout))}
        onSaved={showWorkout}
      >
        <ActivityField />
        <Field label="Start" errorMessage={errors.date?.message}>
          <DateTimeTiles
            tiles={[
              { label: 'Date', mode: 'date', value: dateField.value, onChange: dateField.onChange },
              { label: 'Time', mode: 'time', value: timeField.value, onChange: timeField.onChange },
            ]}
          />
        </Field>
        <DurationField />
        <DistanceField />
        <TextField
          control={control}
          name="energyKcal"
          label="Energy"
          unit="kcal"
          placeholder="Optional"
          inputMode="numeric"
        />
        <NoteField control={control} name="note" label="Note" />
      </FormScreen>
    </FormProvider>
  );
}
