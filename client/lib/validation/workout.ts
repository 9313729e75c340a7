import { z } from 'zod/v3';
import {
  MAX_NOTE_LENGTH,
  MAX_WORKOUT_DISTANCE_M,
  MAX_WORKOUT_DURATION_SEC,
  MAX_WORKOUT_ENERGY_KCAL,
} from '@/constants/limits';
import { ACTIVITY_TYPES } from '@/types/activity';
import type { Timestamp } from '@/types/time';
import type { Corrections, ManualWorkout, WorkoutSummary } from '@/types/workout';
import { formatForInput, type Locale, parseDecimal } from '../format/numbers';
import { getDistanceUnit, splitDuration } from '../format/quantities';
import { MIN_PACE_DISTANCE_M } from '../pace';
import { toDeviceTimestamp } from '../time';
import {
  createDecimalSchema,
  createIntegerSchema,
  createOptionalNumberField,
  type FormSchema,
} from './fields';

type Figures = Pick<WorkoutSummary, 'activityType' | 'durationSec' | 'distanceM'>;

export const noteFormSchema = z.object({
  note: z.string().trim().max(MAX_NOTE_LENGTH, 'This note is too long. Shorten it to save.'),
});

function createDurationPartField(max: number): FormSchema<number | null, string> {
  return createOptionalNumberField(createIntegerSchema({ min: 0, max }, 'a number'));
}

const figureFields = z.object({
  activityType: z.enum(ACTIVITY_TYPES),
  hours: createDurationPartField(MAX_WORKOUT_DURATION_SEC / 3600),
  minutes: createDurationPartField(999),
  seconds: createDurationPartField(59),
  distance: createOptionalNumberField(
    createDecimalSchema({ min: 0, max: Infinity }, 'Enter a number, such as 5.2.'),
  ),
});

export type FigureFormValues = z.input<typeof figureFields>;

function convertFigures(values: z.output<typeof figureFields>, locale: Locale): Figures {
  const { activityType, hours, minutes, seconds, distance } = values;
  return {
    activityType,
    durationSec: (hours ?? 0) * 3600 + (minutes ?? 0) * 60 + (seconds ?? 0),
    distanceM: distance ? distance * getDistanceUnit(activityType, locale).lengthM : null,
  };
}

function checkFigures(
  { activityType, durationSec, distanceM }: Figures,
  context: z.RefinementCtx,
): void {
  function addError(fieldName: keyof FigureFormValues, message: string): void {
    context.addIssue({ code: 'custom', path: [fieldName], message });
  }

  if (durationSec <= 0 || durationSec > MAX_WORKOUT_DURATION_SEC)
    addError('minutes', 'Enter how long it lasted.');
  if (distanceM === null) return;
  if (distanceM > MAX_WORKOUT_DISTANCE_M) addError('distance', 'That’s too far for one workout.');
  // "1,500" reads as 1.5, because a comma is a decimal mark.
  if (activityType === 'swimming' && distanceM < MIN_PACE_DISTANCE_M) {
    addError('distance', 'Enter it without a comma or point, such as 1500.');
  }
}

export function toFigureFormValues(
  { activityType, durationSec, distanceM }: Figures,
  locale: Locale,
): FigureFormValues {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const { lengthM, fractionDigits } = getDistanceUnit(activityType, locale);
  const formatPart = (part: number): string => (part === 0 ? '' : String(part));
  return {
    activityType,
    hours: formatPart(hours),
    minutes: formatPart(minutes),
    seconds: formatPart(seconds),
    distance: distanceM === null ? '' : formatForInput(distanceM / lengthM, locale, fractionDigits),
  };
}

/** Rewrites a typed distance in another activity's unit, so that it stays the same length. */
export function convertDistanceText(
  { activityType, distance }: Pick<FigureFormValues, 'activityType' | 'distance'>,
  nextActivityType: Figures['activityType'],
  locale: Locale,
): string {
  const ratio =
    getDistanceUnit(activityType, locale).lengthM /
    getDistanceUnit(nextActivityType, locale).lengthM;
  const converted = parseDecimal(distance) * ratio;
  return ratio === 1 || Number.isNaN(converted) ? distance : formatForInput(converted, locale, 3);
}

const manualWorkoutFields = figureFields.extend({
  ...noteFormSchema.shape,
  date: z.string(),
  time: z.string(),
  energyKcal: createOptionalNumberField(
    createIntegerSchema({ min: 1, max: MAX_WORKOUT_ENERGY_KCAL }, 'a number'),
  ),
});

export type ManualWorkoutFormValues = z.input<typeof manualWorkoutFields>;

export function createManualWorkoutFormSchema(
  locale: Locale,
  getCurrentTime: () => Timestamp,
): FormSchema<ManualWorkout, ManualWorkoutFormValues> {
  const convertValues = (values: z.output<typeof manualWorkoutFields>): ManualWorkout => ({
    ...convertFigures(values, locale),
    start: toDeviceTimestamp(values.date, values.time),
    energyKcal: values.energyKcal,
    note: values.note,
  });
  return manualWorkoutFields
    .transform(convertValues)
    .superRefine(checkFigures)
    .refine(({ start }) => start > 0, { path: ['date'], message: 'Choose a date after 1970.' })
    .refine(({ start }) => start <= getCurrentTime(), {
      path: ['date'],
      message: 'The start can’t be in the future.',
    });
}

/**
 * Yields a correction only for a figure that differs from the `recorded` one. A distance that the
 * user did not retype keeps its `current` value, unrounded.
 */
export function createCorrectionFormSchema(
  { recorded, current }: Record<'recorded' | 'current', Figures>,
  locale: Locale,
): FormSchema<Corrections, FigureFormValues> {
  const formatDistanceText = (distanceM: number | null): string =>
    toFigureFormValues({ ...current, distanceM }, locale).distance;

  function convertToCorrections({
    activityType,
    durationSec,
    distanceM: typedM,
  }: Figures): Corrections {
    const match = [recorded, current].find(
      (figures) => formatDistanceText(figures.distanceM) === formatDistanceText(typedM),
    );
    const distanceM = match ? match.distanceM : typedM;
    return {
      correctedActivityType: activityType === recorded.activityType ? null : activityType,
      correctedDurationSec: durationSec === recorded.durationSec ? null : durationSec,
      correctedDistanceM: match === recorded ? null : (distanceM ?? 0),
    };
  }

  return figureFields
    .transform((values) => convertFigures(values, locale))
    .superRefine(checkFigures)
    .transform(convertToCorrections);
}
