import { z } from 'zod/mini';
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
import { toDeviceTimestamp } from '../time';
import { createDecimalSchema, createIntegerSchema, createOptionalNumberField } from './fields';

type Figures = Pick<WorkoutSummary, 'activityType' | 'durationSec' | 'distanceM'>;

export const noteFormSchema = z.object({
  note: z
    .string()
    .check(z.trim(), z.maxLength(MAX_NOTE_LENGTH, 'This note is too long. Shorten it to save.')),
});

function createDurationPartField(max: number): z.ZodMiniType<number | null, string> {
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

const FIGURE_CHECKS = [
  z.refine<Figures>(
    ({ durationSec }) => durationSec > 0 && durationSec <= MAX_WORKOUT_DURATION_SEC,
    {
      path: ['minutes'],
      error: 'Enter how long it lasted.',
    },
  ),
  z.refine<Figures>(({ distanceM }) => (distanceM ?? 0) <= MAX_WORKOUT_DISTANCE_M, {
    path: ['distance'],
    error: 'That’s too far for one workout.',
  }),
];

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

const manualWorkoutFields = z.extend(figureFields, {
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
): z.ZodMiniType<ManualWorkout, ManualWorkoutFormValues> {
  const convertValues = (values: z.output<typeof manualWorkoutFields>): ManualWorkout => ({
    ...convertFigures(values, locale),
    start: toDeviceTimestamp(values.date, values.time),
    energyKcal: values.energyKcal,
    note: values.note,
  });
  return z.pipe(manualWorkoutFields, z.transform(convertValues)).check(
    ...FIGURE_CHECKS,
    z.refine(({ start }) => start > 0, { path: ['date'], error: 'Choose a date after 1970.' }),
    z.refine(({ start }) => start <= getCurrentTime(), {
      path: ['date'],
      error: 'The start can’t be in the future.',
    }),
  );
}

/**
 * Yields a correction only for a figure that differs from the `recorded` one. A distance that the
 * user did not retype keeps its `current` value, unrounded.
 */
export function createCorrectionFormSchema(
  { recorded, current }: Record<'recorded' | 'current', Figures>,
  locale: Locale,
): z.ZodMiniType<Corrections, FigureFormValues> {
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

  const figuresSchema = z
    .pipe(
      figureFields,
      z.transform((values) => convertFigures(values, locale)),
    )
    .check(...FIGURE_CHECKS);
  return z.pipe(figuresSchema, z.transform(convertToCorrections));
}
