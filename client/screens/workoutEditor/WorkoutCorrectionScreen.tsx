import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { FormScreen, PendingFormScreen } from '@/components/forms/FormScreen';
import { Notice } from '@/components/Notice';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/hooks/useSettings';
import { useCorrectWorkout, useWorkoutDetail } from '@/hooks/useWorkouts';
import { describeFigures } from '@/lib/format/workoutFigures';
import {
  hasCorrections,
  NO_CORRECTIONS,
  resolveWorkoutSummary,
} from '@/lib/recordings/resolveWorkoutSummary';
import { createCorrectionFormSchema, toFigureFormValues } from '@/lib/validation/workout';
import type { WorkoutDetail } from '@/services/workouts/loadWorkoutDetail';
import type { ScreenProps } from '@/types/navigation';
import { ActivityField, DistanceField, DurationField } from './FigureFields';

const TITLE = 'Correct figures';

function CorrectionForm({ workout, recordings }: WorkoutDetail): ReactNode {
  const locale = useLocale();
  const correction = useCorrectWorkout(workout.id);
  const recorded = resolveWorkoutSummary(recordings, NO_CORRECTIONS);
  const form = useSchemaForm(createCorrectionFormSchema({ recorded, current: workout }, locale), {
    defaultValues: toFigureFormValues(workout, locale),
  });
  const { isDirty } = useFormState({ control: form.control });
  const fillRecordedFigures = (): void =>
    form.reset(toFigureFormValues(recorded, locale), { keepDefaultValues: true });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={TITLE}
        isDirty={isDirty}
        saveStatus={correction.status}
        onSave={form.handleSubmit((corrections) => correction.mutate(corrections))}
      >
        <ActivityField />
        <DurationField />
        <DistanceField />
        <Notice
          icon="watch"
          title="As recorded"
          message={`${describeFigures(recorded, locale)}. Laurel keeps this, so you can always go back.`}
          actions={
            hasCorrections(workout)
              ? [{ label: 'Use recorded figures', onPress: fillRecordedFigures }]
              : []
          }
        />
      </FormScreen>
    </FormProvider>
  );
}

export function WorkoutCorrectionScreen({ route }: ScreenProps<'WorkoutCorrection'>): ReactNode {
  const query = useWorkoutDetail(route.params.workoutId);
  if (query.data) return <CorrectionForm {...query.data} />;
  return <PendingFormScreen title={TITLE} query={query} />;
}
