import { ACTIVITIES } from '@/constants/activities';
import type { Totals, WorkoutListItem } from '@/types/workout';
import { calculatePaceSecPerM, usesSpeed } from '../pace';
import { joinParts } from '../text';
import type { Locale } from './numbers';
import {
  formatDistance,
  formatDuration,
  formatEnergy,
  formatHeartRate,
  formatPace,
  formatTotalDistance,
  formatTotalDuration,
  joinQuantity,
  type Quantity,
} from './quantities';

export interface LabelledQuantity extends Quantity {
  label: string;
  /** Replaces `label` on a narrow screen. */
  shortLabel?: string;
}

type Figures = Pick<
  WorkoutListItem,
  'activityType' | 'durationSec' | 'distanceM' | 'energyKcal' | 'avgHr' | 'maxHr'
>;

/** Returns the figures that a workout has, most important first. */
export function formatWorkoutFigures(workout: Figures, locale: Locale): LabelledQuantity[] {
  const { activityType, durationSec, distanceM, energyKcal, avgHr, maxHr } = workout;
  const paceSecPerM = calculatePaceSecPerM(durationSec, distanceM);
  const paceLabel = usesSpeed(activityType) ? 'Avg speed' : 'Avg pace';
  return [
    distanceM !== null && { label: 'Distance', ...formatDistance(distanceM, activityType, locale) },
    { label: 'Duration', value: formatDuration(durationSec) },
    paceSecPerM !== null && { label: paceLabel, ...formatPace(paceSecPerM, activityType, locale) },
    energyKcal !== null && { label: 'Energy', ...formatEnergy(energyKcal, locale) },
    avgHr !== null && { label: 'Avg heart rate', shortLabel: 'Avg HR', ...formatHeartRate(avgHr) },
    maxHr !== null && { label: 'Max heart rate', shortLabel: 'Max HR', ...formatHeartRate(maxHr) },
  ].filter((figure) => figure !== false);
}

/** "Running · 52:01 · 10.02 km". */
export function describeFigures(
  {
    activityType,
    durationSec,
    distanceM,
  }: Pick<Figures, 'activityType' | 'durationSec' | 'distanceM'>,
  locale: Locale,
): string {
  return joinParts([
    ACTIVITIES[activityType].label,
    formatDuration(durationSec),
    distanceM !== null && joinQuantity(formatDistance(distanceM, activityType, locale)),
  ]);
}

/** Returns the total time and, where there is one, the total distance. */
export function formatTotalFigures(
  { durationSec, distanceM }: Totals,
  locale: Locale,
): LabelledQuantity[] {
  const time = { label: 'Time', ...formatTotalDuration(durationSec, locale) };
  return distanceM === null
    ? [time]
    : [time, { label: 'Distance', ...formatTotalDistance(distanceM, locale) }];
}
