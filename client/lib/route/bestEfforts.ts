import { interpolateActiveSec, type TrackPoint } from './track';

export const RECORD_DISTANCES = [
  { label: '1 km', distanceM: 1000 },
  { label: 'mile', distanceM: 1609.344 },
  { label: '5 km', distanceM: 5000 },
  { label: '10 km', distanceM: 10_000 },
  { label: 'half marathon', distanceM: 21_097.5 },
  { label: 'marathon', distanceM: 42_195 },
] as const;

export interface BestEffort {
  distanceM: number;
  durationSec: number;
}

/** Slides a window of `distanceM` that ends at each point. Returns Infinity for a shorter track. */
function findFastestDurationSec(track: readonly TrackPoint[], distanceM: number): number {
  let fastestSec = Infinity;
  let afterIndex = 0;
  let before: TrackPoint | undefined;
  let after = track[0];
  for (const end of track) {
    const startM = end.distanceM - distanceM;
    while (after && after.distanceM <= startM) {
      before = after;
      afterIndex += 1;
      after = track[afterIndex];
    }
    // The window starts before `after`, so this bound skips most interpolations.
    if (before && after && end.activeSec - after.activeSec < fastestSec) {
      fastestSec = Math.min(
        fastestSec,
        end.activeSec - interpolateActiveSec(before, after, startM),
      );
    }
  }
  return fastestSec;
}

export function findBestEfforts(track: readonly TrackPoint[]): BestEffort[] {
  const trackDistanceM = track.at(-1)?.distanceM ?? 0;
  return RECORD_DISTANCES.filter(({ distanceM }) => distanceM <= trackDistanceM)
    .map(({ distanceM }) => ({ distanceM, durationSec: findFastestDurationSec(track, distanceM) }))
    .filter(isWithinSpeedLimit);
}

// Above the 1,000 m world record of 7.6 m/s: a ride saved as a run, or a route with one timestamp.
const MAX_SUSTAINED_SPEED_M_PER_SEC = 8;

function isWithinSpeedLimit({ distanceM, durationSec }: BestEffort): boolean {
  return distanceM <= durationSec * MAX_SUSTAINED_SPEED_M_PER_SEC;
}
