import type { Coordinate } from '@/types/recording';
import { clampValue } from '../collections';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '../geo';

/** A centre and an extent in degrees. It may span the antimeridian. */
export interface Bounds extends Coordinate {
  latDelta: number;
  lonDelta: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  metresPerUnit: number;
  toPoint: (coordinate: Coordinate) => Point;
  toCoordinate: (point: Point) => Coordinate;
}

const MIN_EXTENT_M = 100;
const MIN_DELTA_DEGREES = 0.0001;

function getLonScale(lat: number): number {
  return Math.max(Math.cos(lat * RADIANS_PER_DEGREE), 0.01);
}

export function createBoundsAround({ lat, lon }: Coordinate, extentM: number): Bounds {
  const latDelta = extentM / METRES_PER_DEGREE;
  return { lat, lon, latDelta, lonDelta: latDelta / getLonScale(lat) };
}

/** `coordinates` must not be empty. Longitudes are unwrapped around the first one. */
export function calculateBounds(coordinates: readonly Coordinate[]): Bounds {
  const originLon = coordinates[0]?.lon ?? 0;
  let south = Infinity;
  let north = -Infinity;
  let west = Infinity;
  let east = -Infinity;
  for (const { lat, lon } of coordinates) {
    const lonOffset = wrapLongitude(lon - originLon);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lonOffset < west) west = lonOffset;
    if (lonOffset > east) east = lonOffset;
  }
  const center = { lat: (south + north) / 2, lon: wrapLongitude(originLon + (west + east) / 2) };
  const minimum = createBoundsAround(center, MIN_EXTENT_M);
  return {
    ...center,
    latDelta: Math.max(north - south, minimum.latDelta),
    lonDelta: Math.max(east - west, minimum.lonDelta),
  };
}

/** Stops at about ten metres and at the whole globe. */
export function scaleBounds(bounds: Bounds, factor: number): Bounds {
  return {
    ...bounds,
    latDelta: clampValue(bounds.latDelta * factor, MIN_DELTA_DEGREES, 180),
    lonDelta: clampValue(bounds.lonDelta * factor, MIN_DELTA_DEGREES, 360),
  };
}

/** An equirectangular projection that centres `bounds` in `size`, with north up. */
export function createProjection(bounds: Bounds, { width, height }: Size): Projection {
  const lonScale = getLonScale(bounds.lat);
  const yScale = Math.min(height / bounds.latDelta, width / (bounds.lonDelta * lonScale));
  const xScale = yScale * lonScale;
  return {
    metresPerUnit: METRES_PER_DEGREE / yScale,
    toPoint: ({ lat, lon }) => ({
      x: width / 2 + wrapLongitude(lon - bounds.lon) * xScale,
      y: height / 2 - (lat - bounds.lat) * yScale,
    }),
    toCoordinate: ({ x, y }) => ({
      lat: clampValue(bounds.lat - (y - height / 2) / yScale, -90, 90),
      lon: wrapLongitude(bounds.lon + (x - width / 2) / xScale),
    }),
  };
}

/** Moves `bounds` so that the drawing follows a drag of `offset` points. */
export function panBounds(bounds: Bounds, size: Size, offset: Point): Bounds {
  const center = { x: size.width / 2 - offset.x, y: size.height / 2 - offset.y };
  return { ...bounds, ...createProjection(bounds, size).toCoordinate(center) };
}
