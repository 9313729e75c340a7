import { createRoute, createSteadyRoute, ROUTE_START } from '@dev/testing/routes';
import { findBestEfforts } from './bestEfforts';
import { calculateElevation } from './elevation';
import { calculateSplits } from './splits';
import { buildTrack, calculateRouteDistanceM } from './track';

function buildRunTrack(pointCount, getChanges) {
  return buildTrack(createSteadyRoute(pointCount, getChanges), 'running');
}

describe('a transfer of 6.9 km during a pause', () => {
  const route = createRoute([
    { distanceM: 0, elapsedSec: 0, altM: 100 },
    { distanceM: 100, elapsedSec: 30, altM: 100 },
    { distanceM: 7000, elapsedSec: 1830, altM: 600, segmentIndex: 1 },
    { distanceM: 7100, elapsedSec: 1860, altM: 600, segmentIndex: 1 },
  ]);

  it('adds nothing to the route distance', () => {
    expect(calculateRouteDistanceM(route, 'running')).toBeCloseTo(200);
  });

  it('adds no distance or time to the track', () => {
    expect(buildTrack(route, 'running').at(-1)).toMatchObject({
      distanceM: expect.closeTo(200),
      activeSec: 60,
    });
  });

  it('adds no climb', () => {
    expect(calculateElevation(buildTrack(route, 'running')).climbM).toBe(0);
  });
});

it.each([
  ['running', 11.9, 11.9],
  ['running', 12.1, 0],
  ['walking', 12.1, 0],
  ['cycling', 34.9, 34.9],
  ['cycling', 35.1, 0],
])('counts a %s step at %d m/s as %d m', (activityType, stepM, expectedDistanceM) => {
  const route = createRoute([
    { distanceM: 0, elapsedSec: 0 },
    { distanceM: stepM, elapsedSec: 1 },
  ]);

  expect(buildTrack(route, activityType).at(-1).distanceM).toBeCloseTo(expectedDistanceM);
});

describe('calculateElevation', () => {
  it('climbs 0 m when the altitude alternates between 100 and 101 m', () => {
    const track = buildRunTrack(600, (index) => ({ altM: 100 + (index % 2) }));

    expect(calculateElevation(track).climbM).toBe(0);
  });

  it('counts a hill to within the 3 m threshold', () => {
    const track = buildRunTrack(1200, (index) => ({ altM: Math.min(index / 10, 100) }));

    expect(Math.abs(calculateElevation(track).climbM - 100)).toBeLessThan(3);
  });

  it('ignores the altitude of a GPS jump', () => {
    const track = buildRunTrack(100, (index) =>
      index === 50 ? { distanceM: 900, altM: 400 } : { altM: 100 },
    );

    expect(calculateElevation(track).climbM).toBe(0);
  });

  it('returns null without altitudes', () => {
    expect(calculateElevation(buildRunTrack(10))).toBeNull();
  });
});

describe('calculateSplits', () => {
  it.each([
    [1000, [250, 250, 100]],
    [1609.344, [402, 198]],
  ])('splits 2,400 m every %d m, with a shorter last split', (splitLengthM, expectedSeconds) => {
    const splits = calculateSplits(buildRunTrack(601), [], splitLengthM);

    expect(splits.map(({ durationSec }) => Math.round(durationSec))).toEqual(expectedSeconds);
  });

  it('averages the heart rate of each split', () => {
    const samples = [
      [10, 140],
      [20, 150],
      [300, 170],
    ].map(([second, bpm]) => ({ time: ROUTE_START + second * 1000, bpm }));

    const splits = calculateSplits(buildRunTrack(601), samples, 1000);

    expect(splits.map(({ avgHr }) => avgHr)).toEqual([145, 170, null]);
  });
});

describe('findBestEfforts', () => {
  it('finds the fastest kilometre in the middle of a run', () => {
    const route = createRoute(
      [
        [0, 0],
        [250, 100],
        [1250, 300],
        [1500, 400],
      ].map(([distanceM, elapsedSec]) => ({ distanceM, elapsedSec })),
    );

    expect(findBestEfforts(buildTrack(route, 'running'))).toEqual([
      { distanceM: 1000, durationSec: expect.closeTo(200) },
    ]);
  });

  it.each([
    ['returns', (index) => index === 100],
    ['persists', (index) => index >= 100],
  ])('is not made faster by a GPS jump that %s', (_, isDisplaced) => {
    const track = buildRunTrack(300, (index) => ({
      distanceM: index * 4 + (isDisplaced(index) ? 800 : 0),
    }));

    expect(findBestEfforts(track)).toEqual([{ distanceM: 1000, durationSec: expect.closeTo(250) }]);
  });

  it('finds none in a ride that was saved as a run', () => {
    expect(findBestEfforts(buildRunTrack(300, (index) => ({ distanceM: index * 10 })))).toEqual([]);
  });
});

it('adds no distance to a route for a GPS jump of 20 km', () => {
  const route = createSteadyRoute(1000);
  const jumpingRoute = route.with(500, { ...route[500], lat: route[500].lat + 0.18 });

  const ratio =
    calculateRouteDistanceM(jumpingRoute, 'running') / calculateRouteDistanceM(route, 'running');

  expect(ratio).toBeCloseTo(1);
});
