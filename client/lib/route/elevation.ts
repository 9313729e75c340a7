import type { TrackPoint } from './track';

export interface ElevationPoint {
  distanceM: number;
  altM: number;
}

export interface Elevation {
  profile: ElevationPoint[];
  climbM: number;
}

const CLIMB_THRESHOLD_M = 3;
const SMOOTHING_TIME_CONSTANT_SEC = 5;

/**
 * Smooths altitude with an exponential moving average over time, so that the sampling rate does not
 * matter, and counts a change once it reaches the threshold. Each segment starts afresh. Returns
 * null when fewer than two points have an altitude.
 */
export function calculateElevation(track: readonly TrackPoint[]): Elevation | null {
  const profile: ElevationPoint[] = [];
  let climbM = 0;
  let altM = 0;
  let referenceAltM = 0;
  let previous: TrackPoint | undefined;

  for (const current of track) {
    const { point } = current;
    if (point.altM === null) continue;
    if (previous?.point.segmentIndex === point.segmentIndex) {
      const stepSec = current.activeSec - previous.activeSec;
      altM += ((point.altM - altM) * stepSec) / (stepSec + SMOOTHING_TIME_CONSTANT_SEC);
    } else {
      altM = point.altM;
      referenceAltM = altM;
    }
    if (altM - referenceAltM >= CLIMB_THRESHOLD_M) {
      climbM += altM - referenceAltM;
      referenceAltM = altM;
    } else if (altM < referenceAltM) {
      referenceAltM = altM;
    }
    profile.push({ distanceM: current.distanceM, altM });
    previous = current;
  }
  return profile.length < 2 ? null : { profile, climbM };
}
