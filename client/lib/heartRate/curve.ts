import type { HrSample } from '@/types/recording';
import { splitIntoBatches, sumBy } from '../collections';

/** Averages consecutive samples down to at most `maxCount`, so that a chart shows no aliasing. */
export function averageSamples(samples: readonly HrSample[], maxCount: number): HrSample[] {
  return splitIntoBatches(samples, Math.ceil(samples.length / maxCount) || 1).map((batch) => ({
    time: sumBy(batch, ({ time }) => time) / batch.length,
    bpm: sumBy(batch, ({ bpm }) => bpm) / batch.length,
  }));
}
