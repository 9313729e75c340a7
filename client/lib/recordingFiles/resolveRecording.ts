import {
  MAX_BPM,
  MAX_WORKOUT_DISTANCE_M,
  MAX_WORKOUT_DURATION_SEC,
  MAX_WORKOUT_ENERGY_KCAL,
  MAX_WORKOUT_START,
} from '@/constants/limits';
import { MS_PER_DAY, MS_PER_SEC } from '@/lib/time';
import type { FileRecording, HrSample } from '@/types/recording';
import type { Timestamp } from '@/types/time';
import { calculateRouteDistanceM } from '../route/track';
import { sliceByTime } from '../timeSeries';
import {
  calculateActiveSec,
  extractHeartRateSamples,
  extractRoute,
  hasCorruptPosition,
  selectTimedPoints,
} from './points';
import type { RefusalCode } from './refusals';
import type { DeviceSummary, RawPoint, RawRecording, TimedPoint } from './types';

/** An unset clock reads as 1970, 1980 or, in FIT, 1989 to mid-1998. */
const MIN_START = Date.UTC(1999, 0, 1);

export type Resolution =
  | { status: 'complete' | 'recovered'; recording: FileRecording }
  | { status: 'refused'; code: RefusalCode };

/** Returns null for a total that is absent, unparsable, zero or above `max`. */
function roundTotal(value: number | undefined, max: number, decimalCount = 0): number | null {
  const total = Math.round((value ?? 0) * 10 ** decimalCount) / 10 ** decimalCount;
  return total > 0 && total <= max ? total : null;
}

function resolveStart({ start }: DeviceSummary, [firstPoint]: TimedPoint[]): Timestamp | undefined {
  if (!firstPoint) return start;
  return start !== undefined && Math.abs(firstPoint.time - start) < MS_PER_DAY
    ? start
    : firstPoint.time;
}

function resolveHeartRate(
  { summary, strapSamples = [] }: RawRecording,
  pointSamples: HrSample[],
  { start, end }: { start: Timestamp; end: Timestamp },
): Pick<FileRecording, 'heartRateSamples' | 'avgHr' | 'maxHr'> {
  const storedSamples = extractHeartRateSamples(sliceByTime(strapSamples, start, end));
  const samples = storedSamples.length > pointSamples.length ? storedSamples : pointSamples;
  const meanBpm = samples.reduce((sum, { bpm }) => sum + bpm, 0) / samples.length;
  const maxBpm = samples.reduce((max, { bpm }) => Math.max(max, bpm), 0);
  return {
    heartRateSamples: samples,
    avgHr: roundTotal(summary.avgHr, MAX_BPM) ?? roundTotal(meanBpm, MAX_BPM),
    maxHr: roundTotal(summary.maxHr, MAX_BPM) ?? roundTotal(maxBpm, MAX_BPM),
  };
}

function diagnoseUntimedPoints(points: RawPoint[]): RefusalCode {
  return points.some(({ time }) => Number.isNaN(time)) ? 'invalidTimes' : 'plannedRoute';
}

/** Validates a raw recording, and computes from its points each figure that the device omitted. */
export function resolveRecording(raw: RawRecording): Resolution {
  const { activityType, deviceName, utcOffsetSec, summary } = raw;
  const points = selectTimedPoints(raw.points);
  if (points.length === 0 && raw.points.length > 0) {
    return { status: 'refused', code: diagnoseUntimedPoints(raw.points) };
  }

  const elapsedSec = roundTotal(summary.elapsedSec, MAX_WORKOUT_DURATION_SEC);
  const deviceDurationSec = roundTotal(summary.durationSec, MAX_WORKOUT_DURATION_SEC);
  const durationSec =
    deviceDurationSec ?? roundTotal(calculateActiveSec(points), Infinity) ?? elapsedSec;
  if (durationSec === null) return { status: 'refused', code: 'noWorkout' };

  const start = resolveStart(summary, points) ?? NaN;
  if (!(start >= MIN_START && start < MAX_WORKOUT_START))
    return { status: 'refused', code: 'invalidDate' };
  const end = Math.max(
    start + Math.max(durationSec, elapsedSec ?? 0) * MS_PER_SEC,
    points.at(-1)?.time ?? start,
  );
  if (end - start > MAX_WORKOUT_DURATION_SEC * MS_PER_SEC)
    return { status: 'refused', code: 'tooLong' };

  const route = extractRoute(points);
  const deviceDistanceM = roundTotal(summary.distanceM, MAX_WORKOUT_DISTANCE_M, 2);
  const cumulativeDistanceM = points.findLast((point) => point.distanceM)?.distanceM;
  const hasLostData = points.length < raw.points.length || points.some(hasCorruptPosition);
  return {
    status: hasLostData ? 'recovered' : 'complete',
    recording: {
      activityType,
      deviceName,
      start,
      end,
      utcOffsetSec,
      durationSec,
      distanceM:
        deviceDistanceM ??
        roundTotal(cumulativeDistanceM, MAX_WORKOUT_DISTANCE_M, 2) ??
        roundTotal(calculateRouteDistanceM(route, activityType), MAX_WORKOUT_DISTANCE_M, 1),
      energyKcal: roundTotal(summary.energyKcal, MAX_WORKOUT_ENERGY_KCAL),
      hasDeviceTotals: deviceDurationSec !== null || deviceDistanceM !== null,
      route,
      ...resolveHeartRate(raw, extractHeartRateSamples(points), { start, end }),
    },
  };
}
