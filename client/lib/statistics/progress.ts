import { ACTIVITY_TYPES, type ActivityType } from '@/types/activity';
import type { ProgressMetric } from '@/types/dashboard';
import type { LocalDate } from '@/types/time';
import type { Totals } from '@/types/workout';
import { sumBy } from '../collections';
import { calculatePaceSecPerM } from '../pace';
import { sumTotals } from './totals';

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
  /** In metres, seconds, seconds per metre, workouts or bpm. Null is a gap. */
  values: (number | null)[];
  /** The one activity type that a pace series describes. */
  paceActivityType: ActivityType;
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
  bucketStarts: readonly LocalDate[],
  metric: ProgressMetric,
): ProgressSeries {
  const paceActivityType = findPaceActivityType(sums);
  const relevantSums =
    metric === 'pace' ? sums.filter((row) => row.activityType === paceActivityType) : sums;
  const values = bucketStarts.map((bucketStart) =>
    calculateMetric(
      relevantSums.filter((row) => row.bucketStart === bucketStart),
      metric,
    ),
  );
  return { values, paceActivityType };
}
