import { ACTIVITY_TYPES, type ActivityType } from '@/types/activity';
import type { BucketSize, ProgressMetric } from '@/types/dashboard';
import type { LocalDate } from '@/types/time';
import type { Totals } from '@/types/workout';
import { groupBy, sumBy } from '../collections';
import { calculatePaceSecPerM } from '../pace';
import { type BucketWindow, getBucketStart } from './buckets';
import { calculateChangePercent, sumTotals } from './totals';

/** Sums over one activity type in one bucket. */
export interface BucketSums extends Totals {
  bucketStart: LocalDate;
  activityType: ActivityType;
  /** The three `paced` sums cover only workouts that have a pace. */
  pacedCount: number;
  pacedDurationSec: number;
  pacedDistanceM: number;
  /** The sum of `avgHr * durationSec`, and the duration of the workouts that have an `avgHr`. */
  hrWeightedSum: number;
  hrDurationSec: number;
}

export interface ProgressSeries {
  metric: ProgressMetric;
  size: BucketSize;
  /** A value is in metres, seconds, seconds per metre, workouts or bpm. Null is a gap. */
  points: { bucketStart: LocalDate; value: number | null }[];
  /** The one activity type that a pace series describes. */
  paceActivityType: ActivityType;
}

export interface ProgressHeadline {
  bucketStart: LocalDate;
  value: number;
  /** Against the bucket before. For pace it is the change in speed, so faster is positive. */
  changePercent: number | null;
}

/** The most frequent type that has a pace; `ACTIVITY_TYPES` order breaks a tie. */
function findPaceActivityType(sums: readonly BucketSums[]): ActivityType {
  const countPaced = (type: ActivityType): number =>
    sumBy(sums, (row) => (row.activityType === type ? row.pacedCount : 0));
  return ACTIVITY_TYPES.reduce((best, type) => (countPaced(type) > countPaced(best) ? type : best));
}

function calculateMetric(sums: readonly BucketSums[], metric: ProgressMetric): number | null {
  if (sums.length === 0) return null;
  switch (metric) {
    case 'count':
      return sumTotals(sums).workoutCount;
    case 'duration':
      return sumTotals(sums).durationSec;
    case 'distance':
      return sumTotals(sums).distanceM;
    case 'pace':
      return calculatePaceSecPerM(
        sumBy(sums, (row) => row.pacedDurationSec),
        sumBy(sums, (row) => row.pacedDistanceM),
      );
    case 'avgHr': {
      const hrDurationSec = sumBy(sums, (row) => row.hrDurationSec);
      return hrDurationSec > 0 ? sumBy(sums, (row) => row.hrWeightedSum) / hrDurationSec : null;
    }
  }
}

export function buildProgressSeries(
  sums: readonly BucketSums[],
  { size, starts }: BucketWindow,
  metric: ProgressMetric,
): ProgressSeries {
  const paceActivityType = findPaceActivityType(sums);
  const relevantSums =
    metric === 'pace' ? sums.filter((row) => row.activityType === paceActivityType) : sums;
  const sumsByBucket = groupBy(relevantSums, ({ bucketStart }) => bucketStart);
  const points = starts.map((bucketStart) => ({
    bucketStart,
    value: calculateMetric(sumsByBucket.get(bucketStart) ?? [], metric),
  }));
  return { metric, size, points, paceActivityType };
}

/** Picks the latest complete bucket with a value; a partial one would always compare badly. */
export function findHeadline(
  { metric, size, points }: ProgressSeries,
  today: LocalDate,
): ProgressHeadline | null {
  const currentStart = getBucketStart(today, size);
  const index = points.findLastIndex(
    ({ bucketStart, value }) => value !== null && bucketStart !== currentStart,
  );
  const { bucketStart, value = null } = points[index] ?? points.at(-1) ?? {};
  if (bucketStart === undefined || value === null) return null;

  const previousValue = points[index - 1]?.value ?? null;
  const changePercent =
    metric === 'pace'
      ? calculateChangePercent(previousValue, value)
      : calculateChangePercent(value, previousValue);
  return { bucketStart, value, changePercent };
}

const LOWEST_AVERAGE_HEIGHT = 0.25;

/**
 * Scales the values to heights from 0 to 1. Sums start at zero, averages fill the upper part of the
 * range, and a faster pace is higher.
 */
export function normalizeValues({ metric, points }: ProgressSeries): (number | null)[] {
  const values = points.map(({ value }) => (metric === 'pace' && value !== null ? -value : value));
  const presentValues = values.filter((value) => value !== null);
  const max = Math.max(...presentValues);
  const isAverage = metric === 'pace' || metric === 'avgHr';
  const [min, minHeight] = isAverage ? [Math.min(...presentValues), LOWEST_AVERAGE_HEIGHT] : [0, 0];
  const scaleValue = (value: number): number =>
    max === min ? 0.5 : minHeight + ((1 - minHeight) * (value - min)) / (max - min);
  return values.map((value) => (value === null ? null : scaleValue(value)));
}
