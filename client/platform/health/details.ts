import type { HrSample, RecordingTotals, RoutePoint } from '@/types/recording';
import type { Timestamp } from '@/types/time';
import type { HeartRateResult, RouteResult } from './types';

export interface TimeInterval {
  start: Timestamp;
  end: Timestamp;
}

export type RouteLocation = Omit<RoutePoint, 'segmentIndex'>;

export interface SourcedHrSample extends HrSample {
  sourceId: string;
  isApproximate: boolean;
}

export const EMPTY_TOTALS: RecordingTotals = {
  distanceM: null,
  energyKcal: null,
  avgHr: null,
  maxHr: null,
};

/** Both stores report a total that was not measured as 0. */
export function normalizeTotal(value: number | undefined): number | null {
  return value !== undefined && value > 0 ? value : null;
}

function overlapsPause(pauses: TimeInterval[], start: Timestamp, end: Timestamp): boolean {
  return pauses.some((pause) => pause.start < end && pause.end > start);
}

/**
 * Each track starts a segment, and so does each step that overlaps a pause. A point recorded during
 * a pause is therefore kept, but adds no distance.
 */
export function createRouteResult(tracks: RouteLocation[][], pauses: TimeInterval[]): RouteResult {
  const sortedTracks = tracks
    .map((track) => [...track].sort((first, second) => first.time - second.time))
    .sort((first, second) => (first[0]?.time ?? 0) - (second[0]?.time ?? 0));
  const points: RoutePoint[] = [];
  let segmentIndex = -1;
  for (const track of sortedTracks) {
    let previousTime: Timestamp | null = null;
    for (const location of track) {
      if (previousTime === null || overlapsPause(pauses, previousTime, location.time)) {
        segmentIndex += 1;
      }
      points.push({ ...location, segmentIndex });
      previousTime = location.time;
    }
  }
  return points.length > 0 ? { status: 'available', points } : { status: 'none' };
}

/** Keeps the source that has the most samples within `interval`. */
export function selectHeartRateSource(
  samples: SourcedHrSample[],
  interval: TimeInterval,
): HeartRateResult {
  const samplesBySourceId = new Map<string, SourcedHrSample[]>();
  let selectedSamples: SourcedHrSample[] = [];
  for (const sample of samples) {
    if (sample.time < interval.start || sample.time > interval.end) continue;
    const sourceSamples = samplesBySourceId.get(sample.sourceId) ?? [];
    sourceSamples.push(sample);
    samplesBySourceId.set(sample.sourceId, sourceSamples);
    if (sourceSamples.length > selectedSamples.length) selectedSamples = sourceSamples;
  }
  return {
    samples: selectedSamples
      .map(({ time, bpm }) => ({ time, bpm }))
      .sort((first, second) => first.time - second.time),
    isApproximate: selectedSamples.some((sample) => sample.isApproximate),
  };
}
