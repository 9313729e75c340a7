import type { Surface } from './profiles';
import type { Random } from './random';

/** Metres east and north of the start. */
export interface Vector {
  x: number;
  y: number;
}

const CURVE_PROBABILITY: Record<Surface, number> = { street: 0.15, mixed: 0.5, trail: 1 };
const CURVE_DEPTH = 4;

export function calculateLength(from: Vector, to: Vector): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Midpoint displacement. The result excludes `from` and includes `to`. */
function createCurve(from: Vector, to: Vector, depth: number, random: Random): Vector[] {
  if (depth === 0) return [to];
  const displacement = random.getFloat(-0.2, 0.2);
  const midpoint = {
    x: (from.x + to.x) / 2 - (to.y - from.y) * displacement,
    y: (from.y + to.y) / 2 + (to.x - from.x) * displacement,
  };
  return [
    ...createCurve(from, midpoint, depth - 1, random),
    ...createCurve(midpoint, to, depth - 1, random),
  ];
}

function createLeg(from: Vector, to: Vector, surface: Surface, random: Random): Vector[] {
  if (random.getBoolean(CURVE_PROBABILITY[surface])) {
    return createCurve(from, to, CURVE_DEPTH, random);
  }
  if (random.getBoolean(0.15)) return [to];
  // The corner farther from the centre keeps the loop from crossing itself.
  const isHorizontalFirst = Math.hypot(to.x, from.y) > Math.hypot(from.x, to.y);
  return [isHorizontalFirst ? { x: to.x, y: from.y } : { x: from.x, y: to.y }, to];
}

function createWaypoints(random: Random): Vector[] {
  const waypointCount = random.getInteger(8, 14);
  const aspectRatio = random.getFloat(0.55, 1);
  const lobeCount = random.getInteger(2, 3);
  const phase = random.getFloat(0, 2 * Math.PI);
  const direction = random.pickItem([-1, 1]);
  return Array.from({ length: waypointCount }, (_, index) => {
    const angle = (direction * 2 * Math.PI * (index + random.getFloat(0, 0.5))) / waypointCount;
    const radius = 1 + 0.33 * Math.sin(lobeCount * angle + phase) + random.getFloat(-0.2, 0.2);
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) * aspectRatio };
  });
}

/** Drops each vertex in line with its neighbours on the street grid, which removes dead ends. */
function removeCollinearVertices(vertices: Vector[]): Vector[] {
  return vertices.filter(({ x, y }, index) => {
    const neighbours = [vertices.at(index - 1), vertices[(index + 1) % vertices.length]];
    return (
      !neighbours.every((other) => other?.x === x) && !neighbours.every((other) => other?.y === y)
    );
  });
}

/** Returns a function that maps 0–1 to a position on a closed loop of `lengthM` from the origin. */
export function createLoop(
  lengthM: number,
  surface: Surface,
  random: Random,
): (fraction: number) => Vector {
  const waypoints = createWaypoints(random);
  const vertices = removeCollinearVertices(
    waypoints.flatMap((to, index) => createLeg(waypoints.at(index - 1) ?? to, to, surface, random)),
  );

  let perimeter = 0;
  const edges = vertices.map((to, index) => {
    const from = vertices.at(index - 1) ?? to;
    const edge = { from, to, offset: perimeter, length: calculateLength(from, to) };
    perimeter += edge.length;
    return edge;
  });

  const origin = vertices.at(-1);
  const rotation = random.getFloat(0, 2 * Math.PI);
  const scaledCos = (Math.cos(rotation) * lengthM) / perimeter;
  const scaledSin = (Math.sin(rotation) * lengthM) / perimeter;

  return (fraction) => {
    const offset = fraction * perimeter;
    const edge = edges.findLast((candidate) => candidate.offset <= offset);
    if (!edge || !origin) throw new RangeError(`fraction must be 0–1, got ${fraction}`);
    const ratio = (offset - edge.offset) / edge.length;
    const x = edge.from.x + (edge.to.x - edge.from.x) * ratio - origin.x;
    const y = edge.from.y + (edge.to.y - edge.from.y) * ratio - origin.y;
    return { x: x * scaledCos - y * scaledSin, y: x * scaledSin + y * scaledCos };
  };
}
