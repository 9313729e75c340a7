import type { Settings } from '@/types/settings';
import type { HrHistogram } from '@/types/workout';
import { sumValues } from '../collections';
import { MS_PER_SEC } from '../time';

/** A zone's index is its number; index 0 is rest. `minPercent` is inclusive. */
export const ZONES = [
  { code: '', name: 'Rest', minPercent: 0 },
  { code: 'Z1', name: 'Recovery', minPercent: 50 },
  { code: 'Z2', name: 'Easy', minPercent: 60 },
  { code: 'Z3', name: 'Steady', minPercent: 70 },
  { code: 'Z4', name: 'Hard', minPercent: 80 },
  { code: 'Z5', name: 'All out', minPercent: 90 },
] as const;

export interface MaxHrInputs extends Pick<Settings, 'maxHrOverride' | 'birthYear'> {
  /** The highest `maxHr` of any workout, ignoring values above `MAX_ESTIMATED_HR`. */
  highestRecordedHr: number | null;
}

export interface MaxHr {
  bpm: number;
  isEstimated: boolean;
}

export const MAX_ESTIMATED_HR = 220;

export function resolveMaxHr(inputs: MaxHrInputs, workoutYear: number): MaxHr | null {
  const { maxHrOverride, birthYear, highestRecordedHr } = inputs;
  if (maxHrOverride !== null) return { bpm: maxHrOverride, isEstimated: false };
  if (birthYear !== null) return { bpm: 220 - (workoutYear - birthYear), isEstimated: false };
  return highestRecordedHr === null ? null : { bpm: highestRecordedHr, isEstimated: true };
}

/** Returns the seconds in each of `ZONES`. */
export function calculateZoneSeconds(
  { minBpm, durationsMs }: HrHistogram,
  maxHr: number,
): number[] {
  const firstBinIndexes = ZONES.map(({ minPercent }) =>
    Math.max(Math.ceil((maxHr * minPercent) / 100) - minBpm, 0),
  );
  return firstBinIndexes.map(
    (firstBinIndex, zoneIndex) =>
      sumValues(durationsMs.slice(firstBinIndex, firstBinIndexes[zoneIndex + 1])) / MS_PER_SEC,
  );
}

/** Rounds by largest remainder, so that the percentages sum to 100 unless every value is 0. */
export function calculatePercentages(values: readonly number[]): number[] {
  const total = sumValues(values);
  if (total === 0) return values.map(() => 0);
  const shares = values.map((value, index) => ({ index, exact: (value * 100) / total }));
  const shortfall = 100 - sumValues(shares.map(({ exact }) => Math.floor(exact)));
  const roundedUp = [...shares].sort((a, b) => (b.exact % 1) - (a.exact % 1)).slice(0, shortfall);
  return shares.map((share) => Math.floor(share.exact) + (roundedUp.includes(share) ? 1 : 0));
}
