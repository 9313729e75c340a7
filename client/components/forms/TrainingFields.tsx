import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { STREAK_TARGET_RANGE } from '@/constants/limits';
import { useToday } from '@/contexts/TodayContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useHrSettings, useSetting } from '@/hooks/useSettings';
import { clampValue } from '@/lib/collections';
import { parseDecimal } from '@/lib/format/numbers';
import { getYear } from '@/lib/time';
import {
  createTrainingFormSchema,
  type TrainingFormValues,
  type TrainingSettings,
} from '@/lib/validation/settings';
import { IconButton } from '../Button';
import { Fill, Row } from '../Layout';
import { Field } from './Field';
import { FormInput, TextField } from './TextField';

type TrainingForm = UseFormReturn<TrainingFormValues, unknown, TrainingSettings>;

/** The form that onboarding and Settings share. */
export function useTrainingForm(): TrainingForm {
  const { birthYear, maxHrOverride } = useHrSettings();
  const streakTarget = useSetting('streakTarget');
  const today = useToday();
  return useSchemaForm(createTrainingFormSchema(getYear(today)), {
    defaultValues: {
      birthYear: String(birthYear ?? ''),
      maxHrOverride: String(maxHrOverride ?? ''),
      streakTarget: String(streakTarget),
    },
  });
}

export function HeartRateFields({ control }: Pick<TrainingForm, 'control'>): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="birthYear"
        label="Birth year"
        placeholder="Optional"
        hint="Sets your maximum heart rate to 220 minus your age."
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="maxHrOverride"
        label="Maximum heart rate"
        placeholder="Optional"
        unit="bpm"
        hint="If you know it, it replaces the figure from your age."
        inputMode="numeric"
      />
    </>
  );
}

export function StreakTargetField({ control }: Pick<TrainingForm, 'control'>): ReactNode {
  const { field, fieldState } = useController({ control, name: 'streakTarget' });
  const { min, max } = STREAK_TARGET_RANGE;

  function stepTarget(step: number): void {
    const target = Math.round(parseDecimal(field.value)) || 0;
    field.onChange(String(clampValue(target + step, min, max)));
  }

  return (
    <Field
      label="Workouts a week"
      hint="Each week that you reach it adds to your streak."
      errorMessage={fieldState.error?.message}
    >
      <Row $gap={8}>
        <IconButton
          icon="minus"
          label="Fewer workouts"
          fill="input"
          onPress={() => stepTarget(-1)}
        />
        <Fill>
          <FormInput
            aria-label="Workouts a week"
            control={control}
            name="streakTarget"
            inputMode="numeric"
            style={{ textAlign: 'center' }}
          />
        </Fill>
        <IconButton icon="plus" label="More workouts" fill="input" onPress={() => stepTarget(1)} />
      </Row>
    </Field>
  );
}
