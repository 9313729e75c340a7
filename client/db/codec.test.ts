import * as fc from 'fast-check';

import { createSteadyRoute, ROUTE_START } from '@dev/testing/routes';

import {
  decodeHeartRate,
  decodeHistogram,
  decodeRoute,
  encodeHeartRate,
  encodeHistogram,
  encodeRoute,
} from './codec';

// A route may last 14 days and reach a day past each end of its workout.
const time = fc.nat(16 * 86_400_000).map((offsetMs) => ROUTE_START + offsetMs);
const bpm = fc.integer({ min: 1, max: 254 });

function createFixedPoint(limit, scale) {
  return fc.integer({ min: -limit * scale, max: limit * scale }).map((value) => value / scale);
}

const point = fc.record({
  lat: createFixedPoint(90, 1e7),
  lon: createFixedPoint(180, 1e7),
  altM: fc.option(createFixedPoint(20_000, 100)),
  time,
  segmentIndex: fc.constant(0),
});

it.each([
  ['route', fc.array(point), encodeRoute, decodeRoute],
  ['heart rate series', fc.array(fc.record({ time, bpm })), encodeHeartRate, decodeHeartRate],
  [
    'histogram',
    fc.record({ minBpm: bpm, durationsMs: fc.array(fc.nat()) }),
    encodeHistogram,
    decodeHistogram,
  ],
])('decodes any encoded %s unchanged', (_, arbitrary, encodeValue, decodeValue) => {
  const property = fc.property(arbitrary, (value) => {
    expect(decodeValue(encodeValue(value))).toEqual(value);
  });

  fc.assert(property, { seed: 1 });
});

it('keeps segment boundaries and renumbers them from 0', () => {
  const route = createSteadyRoute(4, (index) => ({ segmentIndex: [3, 3, 7, 9][index] }));

  expect(decodeRoute(encodeRoute(route)).map(({ segmentIndex }) => segmentIndex)).toEqual([
    0, 0, 1, 2,
  ]);
});

it('stores a route in 16 bytes a point after a 12-byte header', () => {
  expect(encodeRoute(createSteadyRoute(3000))).toHaveLength(48_012);
});

it('decodes a view at an unaligned offset of a larger buffer', () => {
  const samples = [{ time: ROUTE_START, bpm: 150 }];
  const buffer = Uint8Array.of(0, ...encodeHeartRate(samples), 0);

  expect(decodeHeartRate(buffer.subarray(1, -1))).toEqual(samples);
});
