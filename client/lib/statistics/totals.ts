import type { Totals } from '@/types/workout';
import { sumBy } from '../collections';

/** `distanceM` stays null when no part has one. */
export function sumTotals(parts: readonly Totals[]): Totals {
  const hasDistance = parts.some(({ distanceM }) => distanceM !== null);
  return {
    workoutCount: sumBy(parts, ({ workoutCount }) => workoutCount),
    durationSec: sumBy(parts, ({ durationSec }) => durationSec),
    distanceM: hasDistance ? sumBy(parts, ({ distanceM }) => distanceM ?? 0) : null,
  };
}

export function sumWorkouts(workouts: readonly Omit<Totals, 'workoutCount'>[]): Totals {
  return sumTotals(
    workouts.map(({ durationSec, distanceM }) => ({ workoutCount: 1, durationSec, distanceM })),
  );
}

/** Orders by count, then duration, then name. */
export function rankTotals<Item extends Totals>(
  items: readonly Item[],
  getName: (item: Item) => string,
): Item[] {
  return [...items].sort(
    (a, b) =>
      b.workoutCount - a.workoutCount ||
      b.durationSec - a.durationSec ||
      getName(a).localeCompare(getName(b)),
  );
}

/** Returns the rounded change in percent, or null when there is nothing to compare. */
export function calculateChangePercent(
  value: number | null,
  baseline: number | null,
): number | null {
  if (value === null || baseline === null || baseline === 0) return null;
  return Math.round(((value - baseline) / baseline) * 100);
}
