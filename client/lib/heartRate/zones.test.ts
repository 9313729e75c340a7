import * as fc from 'fast-check';

import { sumValues } from '../collections';
import { buildHistogram, calculateAverageBpm } from './histogram';
import { calculatePercentages, calculateZoneSeconds, resolveMaxHr } from './zones';

function createSamples(seconds, bpm) {
  return seconds.map((second) => ({ time: second * 1000, bpm }));
}

describe('calculateZoneSeconds', () => {
  it.each([
    [99, 0],
    [100, 1],
    [119, 1],
    [120, 2],
    [140, 3],
    [160, 4],
    [179, 4],
    [180, 5],
    [205, 5],
  ])('puts %d bpm of a maximum of 200 in zone %d', (bpm, expectedZoneIndex) => {
    const zoneSeconds = calculateZoneSeconds(buildHistogram([{ time: 0, bpm }], 10_000), 200);

    expect(zoneSeconds.indexOf(10)).toBe(expectedZoneIndex);
  });

  it('agrees with an integer comparison for any maximum and heart rate', () => {
    const histogram = { minBpm: 1, durationsMs: Array(254).fill(1000) };
    for (let maxHr = 100; maxHr <= 240; maxHr++) {
      const expectedSeconds = [0, 0, 0, 0, 0, 0];
      for (let bpm = 1; bpm <= 254; bpm++) {
        expectedSeconds[
          [50, 60, 70, 80, 90].filter((percent) => bpm * 100 >= maxHr * percent).length
        ] += 1;
      }
      expect(calculateZoneSeconds(histogram, maxHr)).toEqual(expectedSeconds);
    }
  });

  it('puts ten minutes at 150 of 200 bpm wholly in Z3', () => {
    const samples = createSamples(
      Array.from({ length: 120 }, (_, index) => index * 5),
      150,
    );

    expect(calculateZoneSeconds(buildHistogram(samples, 600_000), 200)).toEqual([
      0, 0, 0, 600, 0, 0,
    ]);
  });
});

describe('buildHistogram', () => {
  it.each([
    ['the gap to the next sample', [0, 100], 100],
    ['the time from the last sample to the end', [0], 100],
  ])('caps %s at 30 s', (_, seconds, endSec) => {
    expect(buildHistogram(createSamples(seconds, 150), endSec * 1000).durationsMs).toEqual([
      30_000,
    ]);
  });

  it('weights the average by time', () => {
    const samples = [...createSamples([0], 100), ...createSamples([30], 180)];

    expect(calculateAverageBpm(buildHistogram(samples, 40_000))).toBe(120);
  });
});

describe('calculatePercentages', () => {
  it('sums to 100 for any measured time', () => {
    const durationsMs = fc
      .array(fc.nat(10_000_000), { minLength: 6, maxLength: 6 })
      .filter((values) => values.some(Boolean));
    const property = fc.property(durationsMs, (values) => {
      expect(sumValues(calculatePercentages(values.map((value) => value / 1000)))).toBe(100);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('returns 0% for a zone with no time', () => {
    expect(calculatePercentages([0, 1, 1, 1])).toEqual([0, 34, 33, 33]);
  });
});

describe('resolveMaxHr', () => {
  it.each([
    ['the override', [200, 1990, 195], { bpm: 200, isEstimated: false }],
    [
      '220 minus the age in the year of the workout',
      [null, 1990, 195],
      { bpm: 190, isEstimated: false },
    ],
    [
      'the highest recorded value as an estimate',
      [null, null, 195],
      { bpm: 195, isEstimated: true },
    ],
    ['null without any input', [null, null, null], null],
  ])('returns %s', (_, [maxHrOverride, birthYear, highestRecordedHr], expectedMaxHr) => {
    expect(resolveMaxHr({ maxHrOverride, birthYear, highestRecordedHr }, 2020)).toEqual(
      expectedMaxHr,
    );
  });
});
