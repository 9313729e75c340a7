import type { Coordinate, RoutePoint } from '@/types/recording';
import { sampleEvenly } from '../collections';
import { splitSegments } from '../geo';
import { type Bounds, calculateBounds } from './projection';

/** A route reduced to what a map needs. */
export interface RouteShape {
  bounds: Bounds;
  /** One for each segment. */
  polylines: Coordinate[][];
  start: Coordinate;
  finish: Coordinate;
}

const DISPLAY_POINT_COUNT = 1000;

/** Keeps about `maxPointCount` points, and both ends of each segment. Null for an empty route. */
export function createRouteShape(
  route: readonly RoutePoint[],
  maxPointCount = DISPLAY_POINT_COUNT,
): RouteShape | null {
  const [start] = route;
  const finish = route.at(-1);
  if (!start || !finish) return null;
  const polylines = splitSegments(route).map((segment) =>
    sampleEvenly(segment, Math.max(Math.ceil((segment.length / route.length) * maxPointCount), 2)),
  );
  return { bounds: calculateBounds(polylines.flat()), polylines, start, finish };
}
