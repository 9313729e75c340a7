import type { HrSample, RoutePoint } from '@/types/recording';
import { interpolateActiveSec, type TrackPoint } from './track';

export interface Split {
  /** Shorter than the split length only in the last split. */
  distanceM: number;
  durationSec: number;
  avgHr: number | null;
  endPoint: RoutePoint;
}

const MIN_LAST_SPLIT_M = 50;

/** Returns the end of each split, with exact distances and interpolated times. */
function findSplitEnds(track: readonly TrackPoint[], splitLengthM: number): TrackPoint[] {
  const ends: TrackPoint[] = [];
  let distanceM = splitLengthM;
  let previous: TrackPoint | undefined;
  for (const current of track) {
    while (previous && current.distanceM >= distanceM) {
      const activeSec = interpolateActiveSec(previous, current, distanceM);
      ends.push({ point: current.point, distanceM, activeSec });
      distanceM += splitLengthM;
    }
    previous = current;
  }
  if (previous && previous.distanceM - ends.length * splitLengthM >= MIN_LAST_SPLIT_M) {
    ends.push(previous);
  }
  return ends;
}

/** `samples` must be in time order. */
export function calculateSplits(
  track: readonly TrackPoint[],
  samples: readonly HrSample[],
  splitLengthM: number,
): Split[] {
  let sampleIndex = 0;
  return findSplitEnds(track, splitLengthM).map((end, index, ends) => {
    const firstSampleIndex = sampleIndex;
    let bpmSum = 0;
    let sample = samples[sampleIndex];
    while (sample && sample.time <= end.point.time) {
      bpmSum += sample.bpm;
      sampleIndex += 1;
      sample = samples[sampleIndex];
    }
    const sampleCount = sampleIndex - firstSampleIndex;
    const start = ends[index - 1] ?? { distanceM: 0, activeSec: 0 };
    return {
      distanceM: end.distanceM - start.distanceM,
      durationSec: end.activeSec - start.activeSec,
      avgHr: sampleCount > 0 ? Math.round(bpmSum / sampleCount) : null,
      endPoint: end.point,
    };
  });
}
