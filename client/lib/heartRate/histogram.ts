import type { HrSample } from '@/types/recording';
import type { Timestamp } from '@/types/time';
import type { HrHistogram } from '@/types/workout';
import { sumValues } from '../collections';

export const MAX_SAMPLE_DURATION_MS = 30_000;

/** Each sample lasts until the next one, or until `end`, for at most 30 s. Needs time order. */
export function buildHistogram(samples: readonly HrSample[], end: Timestamp): HrHistogram | null {
  if (samples.length === 0) return null;
  let minBpm = Infinity;
  let maxBpm = 0;
  for (const { bpm } of samples) {
    if (bpm < minBpm) minBpm = bpm;
    if (bpm > maxBpm) maxBpm = bpm;
  }

  const durationsMs = new Array<number>(maxBpm - minBpm + 1).fill(0);
  samples.forEach(({ time, bpm }, sampleIndex) => {
    const gapMs = (samples[sampleIndex + 1]?.time ?? end) - time;
    const binIndex = bpm - minBpm;
    durationsMs[binIndex] = (durationsMs[binIndex] ?? 0) + Math.min(gapMs, MAX_SAMPLE_DURATION_MS);
  });
  return { minBpm, durationsMs };
}

export function getMaxBpm({ minBpm, durationsMs }: HrHistogram): number {
  return minBpm + durationsMs.length - 1;
}

/** Lists the heart rates at which any time was spent. */
export function listMeasuredBpm({ minBpm, durationsMs }: HrHistogram): number[] {
  return durationsMs.flatMap((durationMs, index) => (durationMs > 0 ? [minBpm + index] : []));
}

/** Weighted by time. Returns null when the samples cover no time. */
export function calculateAverageBpm({ minBpm, durationsMs }: HrHistogram): number | null {
  const totalMs = sumValues(durationsMs);
  if (totalMs === 0) return null;
  const weightedSum = sumValues(durationsMs.map((durationMs, index) => durationMs * index));
  return Math.round(minBpm + weightedSum / totalMs);
}
