import type { HrSample } from '@/types/recording';
import { getEffort } from './effort';
import { createRandom } from './random';
import { createSampleTimes, type Timeline } from './timeline';
import type { SampleKind } from './types';

const RESPONSE_TIME_SEC = 28;
const INITIAL_LOAD = -0.5;
const CARDIAC_DRIFT = 0.16;
const MIN_BPM = 68;

interface HeartRateOptions {
  kind: SampleKind;
  timeline: Timeline;
  avgHr: number;
  maxHr: number;
  sampleCount: number;
  seed: number;
}

/** Follows the effort with a lag, scaled so that the samples agree with `avgHr` and `maxHr`. */
export function createHeartRateSamples(options: HeartRateOptions): HrSample[] {
  const { kind, timeline, avgHr, maxHr, sampleCount, seed } = options;
  const { durationSec } = timeline;
  const random = createRandom(seed);
  const phase = random.getFloat(0, 2 * Math.PI);
  const smoothingFactor = 1 - Math.exp(-durationSec / sampleCount / RESPONSE_TIME_SEC);

  let currentLoad = INITIAL_LOAD;
  const samples = createSampleTimes(timeline, sampleCount).map(({ activeSec, time }) => {
    const targetLoad =
      getEffort(kind, activeSec, durationSec) +
      (CARDIAC_DRIFT * activeSec) / durationSec +
      0.07 * Math.sin(activeSec / 190 + phase) +
      0.04 * Math.sin(activeSec / 67 + 2 * phase) +
      random.getFloat(-0.1, 0.1);
    currentLoad += (targetLoad - currentLoad) * smoothingFactor;
    return { time, load: currentLoad };
  });

  const meanLoad = samples.reduce((sum, { load }) => sum + load, 0) / sampleCount;
  const maxLoad = samples.reduce((max, { load }) => Math.max(max, load), INITIAL_LOAD);
  const bpmPerLoad = (maxHr - avgHr) / (maxLoad - meanLoad);
  return samples.map(({ time, load }) => ({
    time,
    bpm: Math.max(MIN_BPM, Math.round(avgHr + (load - meanLoad) * bpmPerLoad)),
  }));
}
