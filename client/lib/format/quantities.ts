import type { ActivityType } from '@/types/activity';
import type { Totals } from '@/types/workout';
import { METRES_PER_FOOT, METRES_PER_UNIT, METRES_PER_YARD, usesSpeed } from '../pace';
import { joinParts } from '../text';
import { formatCount, formatNumber, type Locale } from './numbers';

/** A formatted value and its unit, apart so that each can have its own style. */
export interface Quantity {
  value: string;
  unit?: string;
}

const POOL_UNITS = {
  km: { unit: 'm', lengthM: 1 },
  mi: { unit: 'yd', lengthM: METRES_PER_YARD },
} as const;

export const SHORT_LENGTH_UNITS = {
  km: { unit: 'm', lengthM: 1 },
  mi: { unit: 'ft', lengthM: METRES_PER_FOOT },
} as const;

export function joinQuantity({ value, unit }: Quantity): string {
  return joinParts([value, unit], ' ');
}

export function splitDuration(
  durationSec: number,
): Record<'hours' | 'minutes' | 'seconds', number> {
  const totalSec = Math.round(durationSec);
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "52:01" or "28:29:28". */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

/** "58 min" or "1h 2m". */
export function formatRoundedDuration(durationSec: number, locale: Locale): string {
  const { hours, minutes } = splitDuration(Math.round(durationSec / 60) * 60);
  if (hours === 0) return `${minutes} min`;
  return joinParts([`${formatNumber(hours, locale)}h`, minutes > 0 && `${minutes}m`], ' ');
}

/** "45 min", "5.4 h" or "171 h". */
export function formatTotalDuration(durationSec: number, locale: Locale): Quantity {
  const minutes = Math.round(durationSec / 60);
  if (minutes < 60) return { value: String(minutes), unit: 'min' };
  const hours = durationSec / 3600;
  return { value: formatNumber(hours, locale, hours < 100 ? 1 : 0), unit: 'h' };
}

interface DistanceUnit {
  unit: string;
  lengthM: number;
  fractionDigits: number;
}

/** The unit in which one workout's distance is shown and typed. */
export function getDistanceUnit(activityType: ActivityType, { units }: Locale): DistanceUnit {
  if (activityType === 'swimming') return { ...POOL_UNITS[units], fractionDigits: 0 };
  return { unit: units, lengthM: METRES_PER_UNIT[units], fractionDigits: 2 };
}

/** "10.02 km", or "1,500 m" for a swim. */
export function formatDistance(
  distanceM: number,
  activityType: ActivityType,
  locale: Locale,
): Quantity {
  const { unit, lengthM, fractionDigits } = getDistanceUnit(activityType, locale);
  return { value: formatNumber(distanceM / lengthM, locale, fractionDigits), unit };
}

/** A sum of distances: "86.9 km" or "2,106 km". */
export function formatTotalDistance(distanceM: number, locale: Locale): Quantity {
  const distance = distanceM / METRES_PER_UNIT[locale.units];
  return { value: formatNumber(distance, locale, distance < 1000 ? 1 : 0), unit: locale.units };
}

/** "5:00 /km", "27.1 km/h" or "2:00 /100 m", as the activity's athletes measure it. */
export function formatPace(
  paceSecPerM: number,
  activityType: ActivityType,
  locale: Locale,
): Quantity {
  const { units } = locale;
  const secPerUnit = paceSecPerM * METRES_PER_UNIT[units];
  if (usesSpeed(activityType)) {
    return {
      value: formatNumber(3600 / secPerUnit, locale, 1),
      unit: units === 'km' ? 'km/h' : 'mph',
    };
  }
  if (activityType === 'swimming') {
    const { unit, lengthM } = POOL_UNITS[units];
    return { value: formatDuration(paceSecPerM * 100 * lengthM), unit: `/100 ${unit}` };
  }
  return { value: formatDuration(secPerUnit), unit: `/${units}` };
}

/** A climb or an altitude, in metres or feet. */
export function formatShortLength(lengthM: number, locale: Locale): Quantity {
  const { unit, lengthM: unitLengthM } = SHORT_LENGTH_UNITS[locale.units];
  return { value: formatNumber(lengthM / unitLengthM, locale), unit };
}

export function formatEnergy(energyKcal: number, locale: Locale): Quantity {
  return { value: formatNumber(energyKcal, locale), unit: 'kcal' };
}

export function formatHeartRate(bpm: number): Quantity {
  return { value: String(Math.round(bpm)), unit: 'bpm' };
}

/** "5h 24m · 86.9 km". */
export function formatTimeAndDistance({ durationSec, distanceM }: Totals, locale: Locale): string {
  return joinParts([
    formatRoundedDuration(durationSec, locale),
    distanceM !== null && joinQuantity(formatTotalDistance(distanceM, locale)),
  ]);
}

/** "4 workouts · 5h 24m · 86.9 km". */
export function formatTotals(totals: Totals, locale: Locale): string {
  if (totals.workoutCount === 0) return 'No workouts';
  return joinParts([
    formatCount(totals.workoutCount, 'workout', locale),
    formatTimeAndDistance(totals, locale),
  ]);
}
