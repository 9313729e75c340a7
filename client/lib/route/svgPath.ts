import simplify from 'simplify-js';
import type { Coordinate, RoutePoint } from '@/types/recording';
import { sampleEvenly } from '../collections';
import { splitSegments } from '../geo';
import { calculateBounds, createProjection, type Projection } from './projection';

/** The side of the square that a thumbnail's path fills. */
export const THUMBNAIL_SIZE = 100;

const THUMBNAIL_SAMPLE_COUNT = 240;
const THUMBNAIL_TOLERANCE = 1;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns SVG path data without the points that deviate by less than `tolerance`. */
export function createSvgPath(
  polylines: readonly Coordinate[][],
  projection: Projection,
  tolerance: number,
): string {
  return polylines
    .map((polyline) => simplify(polyline.map(projection.toPoint), tolerance))
    .map((points) => points.map(({ x, y }) => `${roundToTenth(x)} ${roundToTenth(y)}`).join('L'))
    .map((commands) => `M${commands}`)
    .join('');
}

export function createRouteThumbnail(route: readonly RoutePoint[]): string {
  const points = sampleEvenly(route, THUMBNAIL_SAMPLE_COUNT);
  const size = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE };
  const projection = createProjection(calculateBounds(points), size);
  return createSvgPath(splitSegments(points), projection, THUMBNAIL_TOLERANCE);
}
