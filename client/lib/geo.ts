import type { Coordinate, RoutePoint } from '@/types/recording';

const EARTH_RADIUS_M = 6_371_008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine > 1 ? 1 : haversine));
}

/** Maps any longitude, or difference of longitudes, into -180 to 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

export function splitSegments<Point extends RoutePoint>(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  let segment: Point[] = [];
  let segmentIndex: number | undefined;
  for (const point of points) {
    if (point.segmentIndex !== segmentIndex) {
      segmentIndex = point.segmentIndex;
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
  }
  return segments;
}
