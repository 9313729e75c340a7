import { MAX_ALTITUDE_M, MAX_BPM } from '@/constants/limits';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/time';
import type { Coordinate, HrSample, RoutePoint } from '@/types/recording';
import { sliceByTime, sortByTime } from '../timeSeries';
import type { RawPoint, TimedPoint } from './types';

const MAX_NEIGHBOUR_GAP_MS = 12 * MS_PER_HOUR;
const CLOCK_ERROR_THRESHOLD_MS = 180 * MS_PER_DAY;

/** Such a point has a corrupt time, or is the last fix of an earlier recording. */
function isIsolated({ time }: TimedPoint, index: number, points: TimedPoint[]): boolean {
  const gapBeforeMs = time - (points[index - 1]?.time ?? -Infinity);
  const gapAfterMs = (points[index + 1]?.time ?? Infinity) - time;
  return Math.min(gapBeforeMs, gapAfterMs) > MAX_NEIGHBOUR_GAP_MS;
}

/** Sorts by time, and drops points that have none, are isolated or come from an unset clock. */
export function selectTimedPoints(rawPoints: RawPoint[]): TimedPoint[] {
  const sortedPoints = sortByTime(rawPoints);
  const connectedPoints = sortedPoints.filter(
    (point, index) => !isIsolated(point, index, sortedPoints),
  );
  const points = connectedPoints.length > 0 ? connectedPoints : sortedPoints;
  const median = points[Math.floor(points.length / 2)];
  if (!median) return [];
  return sliceByTime(
    points,
    median.time - CLOCK_ERROR_THRESHOLD_MS,
    median.time + CLOCK_ERROR_THRESHOLD_MS,
  );
}

/** An absent position is not corrupt; an unparsable or out-of-range one is. */
export function hasCorruptPosition({ lat, lon }: RawPoint): boolean {
  return !(Math.abs(lat ?? 0) <= 90 && Math.abs(lon ?? 0) <= 180);
}

function hasPosition(point: TimedPoint): point is TimedPoint & Coordinate {
  if (point.lat === undefined || point.lon === undefined || hasCorruptPosition(point)) return false;
  // Devices write 0,0 when they have no fix.
  return point.lat !== 0 || point.lon !== 0;
}

export function extractRoute(points: TimedPoint[]): RoutePoint[] {
  let segmentIndex = -1;
  let previousSegmentId: number | undefined;
  return points.filter(hasPosition).map(({ lat, lon, altM, time, segmentId }) => {
    if (segmentId !== previousSegmentId) segmentIndex++;
    previousSegmentId = segmentId;
    const hasAltitude = altM !== undefined && Math.abs(altM) <= MAX_ALTITUDE_M;
    return { lat, lon, altM: hasAltitude ? altM : null, time, segmentIndex };
  });
}

export function extractHeartRateSamples(points: Pick<TimedPoint, 'time' | 'bpm'>[]): HrSample[] {
  return points
    .map(({ time, bpm }) => ({ time, bpm: Math.round(bpm ?? 0) }))
    .filter(({ bpm }) => bpm > 0 && bpm <= MAX_BPM);
}

/** Sums the time within segments. */
export function calculateActiveSec(points: TimedPoint[]): number {
  const activeMs = points.reduce((sum, point, index) => {
    const previous = points[index - 1];
    return previous?.segmentId === point.segmentId ? sum + point.time - previous.time : sum;
  }, 0);
  return activeMs / 1000;
}
