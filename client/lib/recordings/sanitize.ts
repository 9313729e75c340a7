import {
  MAX_ALTITUDE_M,
  MAX_BPM,
  MAX_UTC_OFFSET_SEC,
  MAX_WORKOUT_DISTANCE_M,
  MAX_WORKOUT_DURATION_SEC,
  MAX_WORKOUT_ENERGY_KCAL,
  MAX_WORKOUT_START,
} from '@/constants/limits';
import { ACTIVITY_TYPES } from '@/types/activity';
import type { HrSample, Measurements, RecordingTotals, RoutePoint } from '@/types/recording';
import { MS_PER_DAY, MS_PER_SEC } from '../time';
import { sortByTime } from '../timeSeries';

type Interval = Pick<Measurements, 'start' | 'end'>;

/** Returns null for a value outside the range, NaN included. */
function sanitizeNumber(value: number | null, min: number, max: number): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

function sanitizeBpm(bpm: number | null): number | null {
  return bpm === null ? null : sanitizeNumber(Math.round(bpm), 1, MAX_BPM);
}

export function sanitizeDistanceM(distanceM: number | null): number | null {
  return sanitizeNumber(distanceM, 1, MAX_WORKOUT_DISTANCE_M);
}

export function sanitizeTotals(totals: RecordingTotals): RecordingTotals {
  return {
    distanceM: sanitizeDistanceM(totals.distanceM),
    energyKcal: sanitizeNumber(totals.energyKcal, 0.5, MAX_WORKOUT_ENERGY_KCAL),
    avgHr: sanitizeBpm(totals.avgHr),
    maxHr: sanitizeBpm(totals.maxHr),
  };
}

/** Repairs or drops each impossible value. Returns null when `start` is unusable. */
export function sanitizeMeasurements(measurements: Measurements): Measurements | null {
  const start = sanitizeNumber(Math.round(measurements.start), 1, MAX_WORKOUT_START);
  if (start === null) return null;

  const sanitizeDurationSec = (sec: number): number | null =>
    sanitizeNumber(sec, 0, MAX_WORKOUT_DURATION_SEC);
  const elapsedSec = sanitizeDurationSec((measurements.end - start) / MS_PER_SEC);
  const durationSec = sanitizeDurationSec(measurements.durationSec) ?? elapsedSec ?? 0;
  const { activityType, utcOffsetSec } = measurements;
  return {
    ...sanitizeTotals(measurements),
    activityType: ACTIVITY_TYPES.includes(activityType) ? activityType : 'other',
    start,
    end: start + Math.round((elapsedSec ?? durationSec) * MS_PER_SEC),
    durationSec: Math.round(durationSec),
    utcOffsetSec: sanitizeNumber(utcOffsetSec, -MAX_UTC_OFFSET_SEC, MAX_UTC_OFFSET_SEC),
  };
}

/** Keeps every point that has a real position and a time within a day of the workout. */
export function sanitizeRoute(
  points: readonly RoutePoint[],
  { start, end }: Interval,
): RoutePoint[] {
  const earliest = start - MS_PER_DAY;
  const latest = end + MS_PER_DAY;
  const route: RoutePoint[] = [];
  for (const point of points) {
    const { lat, lon, altM, time } = point;
    const isCoordinateValid = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
    const hasFix = lat !== 0 || lon !== 0;
    if (!(isCoordinateValid && hasFix && time >= earliest && time <= latest)) continue;
    const isAltitudeValid = altM === null || (altM >= -MAX_ALTITUDE_M && altM <= MAX_ALTITUDE_M);
    route.push(isAltitudeValid ? point : { ...point, altM: null });
  }
  return sortByTime(route);
}

export function sanitizeHeartRate(
  samples: readonly HrSample[],
  { start, end }: Interval,
): HrSample[] {
  return sortByTime(
    samples
      .map(({ time, bpm }) => ({ time: Math.round(time), bpm: Math.round(bpm) }))
      .filter(({ time, bpm }) => bpm > 0 && bpm <= MAX_BPM && time >= start && time <= end),
  );
}
