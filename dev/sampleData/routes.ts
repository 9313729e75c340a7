import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@/lib/geo';
import type { Coordinate, RoutePoint } from '@/types/recording';
import { getEffort } from './effort';
import { calculateLength, createLoop, type Vector } from './loops';
import type { Surface } from './profiles';
import { createRandom, type Random } from './random';
import { createSampleTimes, type SampleTime, type Timeline } from './timeline';
import type { SampleKind } from './types';

const SPEED_GAIN_PER_EFFORT = 0.42;
const HILL_HEIGHT_M: Record<Surface, number> = { street: 16, mixed: 30, trail: 85 };

interface RouteOptions {
  kind: SampleKind;
  surface: Surface;
  origin: Coordinate;
  timeline: Timeline;
  distanceM: number;
  pointCount: number;
  seed: number;
}

function calculateAltitudeM({ x, y }: Vector, surface: Surface): number {
  const relativeHeight =
    Math.sin(x / 1300) * Math.cos(y / 1700) +
    0.6 * Math.sin((x + 2 * y) / 1100) +
    0.15 * Math.sin((x - y) / 260);
  return 280 + HILL_HEIGHT_M[surface] * relativeHeight;
}

/** Adds to each sample time the fraction of the distance that is complete. */
function createProgress(
  { kind, timeline, pointCount }: RouteOptions,
  random: Random,
): { sampleTime: SampleTime; fraction: number }[] {
  const phase = random.getFloat(0, 2 * Math.PI);
  let totalDistance = 0;
  let previousSec = 0;
  return createSampleTimes(timeline, pointCount)
    .map((sampleTime) => {
      const { activeSec } = sampleTime;
      const relativeSpeed =
        1 +
        SPEED_GAIN_PER_EFFORT * getEffort(kind, activeSec, timeline.durationSec) +
        0.035 * Math.sin(activeSec / 230 + phase) +
        0.025 * Math.sin(activeSec / 41 + 2 * phase);
      totalDistance += relativeSpeed * (activeSec - previousSec);
      previousSec = activeSec;
      return { sampleTime, distance: totalDistance };
    })
    .map(({ sampleTime, distance }) => ({ sampleTime, fraction: distance / totalDistance }));
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/** Creates a loop from `origin` whose length within segments is `distanceM`. */
export function createRoute(options: RouteOptions): RoutePoint[] {
  const { surface, origin, distanceM, seed } = options;
  const random = createRandom(seed);
  const getPosition = createLoop(distanceM, surface, random);

  const noise = { x: 0, y: 0 };
  const points = createProgress(options, random).map(({ sampleTime, fraction }) => {
    const { x, y } = getPosition(fraction);
    noise.x = 0.9 * noise.x + random.getFloat(-0.4, 0.4);
    noise.y = 0.9 * noise.y + random.getFloat(-0.4, 0.4);
    const { time, segmentIndex } = sampleTime;
    return { x: x + noise.x, y: y + noise.y, time, segmentIndex };
  });

  // Sampling cuts corners and noise adds length, so the points are scaled back to distanceM.
  const sampledLengthM = points.reduce((sum, point, index) => {
    const previous = points[index - 1];
    return previous?.segmentIndex === point.segmentIndex
      ? sum + calculateLength(previous, point)
      : sum;
  }, 0);
  const latScale = distanceM / sampledLengthM / METRES_PER_DEGREE;
  const lonScale = latScale / Math.cos(origin.lat * RADIANS_PER_DEGREE);

  return points.map((point) => ({
    lat: roundToDecimals(origin.lat + point.y * latScale, 7),
    lon: roundToDecimals(origin.lon + point.x * lonScale, 7),
    altM: roundToDecimals(calculateAltitudeM(point, surface), 1),
    time: point.time,
    segmentIndex: point.segmentIndex,
  }));
}
