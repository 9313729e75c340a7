import type { ActivityType } from '@/types/activity';
import type { RoutePoint } from '@/types/recording';
import { calculateDistanceM } from '../geo';
import { MS_PER_SEC } from '../time';

/** A route point with the distance and the active time covered up to it. */
export interface TrackPoint {
  point: RoutePoint;
  distanceM: number;
  activeSec: number;
}

const MAX_SPEEDS_M_PER_SEC: Partial<Record<ActivityType, number>> = {
  running: 12,
  walking: 12,
  hiking: 12,
  swimming: 12,
  cycling: 35,
};
const DEFAULT_MAX_SPEED_M_PER_SEC = 50;

/**
 * Accumulates distance and time within segments. A point that implies an impossible speed is left
 * out with both the distance and the time of its step, so a GPS jump does not change the pace.
 */
export function buildTrack(route: readonly RoutePoint[], activityType: ActivityType): TrackPoint[] {
  const maxSpeed = MAX_SPEEDS_M_PER_SEC[activityType] ?? DEFAULT_MAX_SPEED_M_PER_SEC;
  const track: TrackPoint[] = [];
  let distanceM = 0;
  let activeSec = 0;
  let previous: RoutePoint | undefined;

  for (const point of route) {
    const from = previous;
    previous = point;
    if (from?.segmentIndex === point.segmentIndex) {
      const stepM = calculateDistanceM(from, point);
      const stepSec = (point.time - from.time) / MS_PER_SEC;
      // A source with whole-second timestamps can repeat one; allow that step one second.
      if (stepM > maxSpeed * (stepSec === 0 ? 1 : stepSec)) continue;
      distanceM += stepM;
      activeSec += stepSec;
    }
    track.push({ point, distanceM, activeSec });
  }
  return track;
}

/** Neither movement during a pause nor a GPS jump adds to it. */
export function calculateRouteDistanceM(
  route: readonly RoutePoint[],
  activityType: ActivityType,
): number {
  return buildTrack(route, activityType).at(-1)?.distanceM ?? 0;
}

/** Returns the active time at `distanceM`, which lies between two consecutive points. */
export function interpolateActiveSec(from: TrackPoint, to: TrackPoint, distanceM: number): number {
  const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return from.activeSec + fraction * (to.activeSec - from.activeSec);
}
