import { moveNorth, ORIGIN } from './fixtures';

export const ROUTE_START = Date.parse('2026-07-01T06:00:00Z');

/** Builds a route due north from `{ distanceM, elapsedSec }`, both counted from its start. */
export function createRoute(steps) {
  return steps.map(({ distanceM, elapsedSec, altM = null, segmentIndex = 0 }) => ({
    ...moveNorth(ORIGIN, distanceM),
    altM,
    time: ROUTE_START + elapsedSec * 1000,
    segmentIndex,
  }));
}

/** One point a second at 4 m/s, except where `getChanges(index)` says otherwise. */
export function createSteadyRoute(pointCount, getChanges = () => ({})) {
  return createRoute(
    Array.from({ length: pointCount }, (_, index) => ({
      distanceM: index * 4,
      elapsedSec: index,
      ...getChanges(index),
    })),
  );
}
