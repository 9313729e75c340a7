import { sumBy } from '@/lib/collections';
import type { DeviceSummary } from '../types';

function sumLaps(
  laps: DeviceSummary[],
  getValue: (lap: DeviceSummary) => number | undefined,
): number {
  return sumBy(laps, (lap) => getValue(lap) ?? 0);
}

/** One unparsable lap value makes its total NaN, so that it is computed from the points instead. */
export function summarizeLaps(laps: DeviceSummary[]): DeviceSummary {
  const heartRateLaps = laps.filter((lap) => lap.avgHr);
  const weightedBpm = sumLaps(heartRateLaps, (lap) => (lap.avgHr ?? 0) * (lap.durationSec ?? 0));
  return {
    start: laps[0]?.start,
    durationSec: sumLaps(laps, (lap) => lap.durationSec ?? NaN),
    distanceM: sumLaps(laps, (lap) => lap.distanceM),
    energyKcal: sumLaps(laps, (lap) => lap.energyKcal),
    avgHr: weightedBpm / sumLaps(heartRateLaps, (lap) => lap.durationSec),
    maxHr: laps.reduce((max, lap) => Math.max(max, lap.maxHr ?? 0), 0),
  };
}
