import { z } from 'zod/v3';
import { AGE_RANGE, MAX_HR_RANGE, STREAK_TARGET_RANGE } from '@/constants/limits';
import type { Settings, Units } from '@/types/settings';
import {
  createIntegerSchema,
  createNumberField,
  createOptionalNumberField,
  type FormSchema,
} from './fields';

const maxHrSchema = createIntegerSchema(MAX_HR_RANGE, 'a heart rate');
const streakTargetSchema = createIntegerSchema(STREAK_TARGET_RANGE, 'a number');

export const settingsSchema = z.object({
  birthYear: z.nullable(z.number().int()),
  maxHrOverride: z.nullable(maxHrSchema),
  streakTarget: streakTargetSchema,
  units: z.enum(['km', 'mi']),
  theme: z.enum(['system', 'light', 'dark']),
  lastImportAnchor: z.string().nullable().default(null),
  lastBackupAt: z.nullable(z.number()),
  isOnboardingComplete: z.boolean(),
});

export function createDefaultSettings(units: Units): Settings {
  return {
    birthYear: null,
    maxHrOverride: null,
    streakTarget: 1,
    units,
    theme: 'system',
    lastImportAnchor: null,
    lastBackupAt: null,
    isOnboardingComplete: false,
  };
}

/** An invalid field takes its default, so that one bad value cannot lock the user out. */
export function parseStoredSettings(json: string, defaults: Settings): Settings {
  const stored = z.record(z.unknown()).parse(JSON.parse(json));
  const validEntries = Object.entries(settingsSchema.shape)
    .filter(([key, schema]) => key in stored && schema.safeParse(stored[key]).success)
    .map(([key]) => [key, stored[key]] as const);
  return settingsSchema.parse({ ...defaults, ...Object.fromEntries(validEntries) });
}

export type TrainingSettings = Pick<Settings, 'birthYear' | 'maxHrOverride' | 'streakTarget'>;
export type TrainingFormValues = Record<keyof TrainingSettings, string>;

export function createTrainingFormSchema(
  currentYear: number,
): FormSchema<TrainingSettings, TrainingFormValues> {
  const birthYearRange = { min: currentYear - AGE_RANGE.max, max: currentYear - AGE_RANGE.min };
  return z.object({
    birthYear: createOptionalNumberField(createIntegerSchema(birthYearRange, 'a year')),
    maxHrOverride: createOptionalNumberField(maxHrSchema),
    streakTarget: createNumberField(streakTargetSchema),
  });
}
