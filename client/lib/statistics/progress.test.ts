import { getBucketWindow, getPeriodRange } from './buckets';
import { findHeadline, normalizeValues } from './progress';

const TODAY = '2026-10-08';

/** `values` ends with the current week. */
function createSeries(metric, values) {
  const starts = getBucketWindow(TODAY, 'week').starts.slice(-values.length);
  const points = starts.map((bucketStart, index) => ({ bucketStart, value: values[index] }));
  return { metric, size: 'week', paceActivityType: 'running', points };
}

it.each([
  ['week', 0, '2026-07-20', '2026-10-05'],
  ['week', 1, '2026-04-27', '2026-07-13'],
  ['month', 0, '2025-11-01', '2026-10-01'],
  ['month', 1, '2024-11-01', '2025-10-01'],
])('has 12 %s buckets on page %d, from %s to %s', (size, pageIndex, firstStart, lastStart) => {
  const { starts } = getBucketWindow(TODAY, size, pageIndex);

  expect([starts.length, starts[0], starts[11]]).toEqual([12, firstStart, lastStart]);
});

it.each([
  ['week', { from: '2026-10-05', until: '2026-10-12' }],
  ['month', { from: '2026-10-01', until: '2026-11-01' }],
  ['year', { from: '2026-01-01', until: '2027-01-01' }],
  ['all', undefined],
])('gives the period "%s" the range %j', (period, expectedRange) => {
  expect(getPeriodRange(TODAY, period)).toEqual(expectedRange);
});

describe('findHeadline', () => {
  it.each([
    ['compares the last complete bucket with the one before', 'distance', [100, 150, 10], 150, 50],
    ['reports a faster pace as a gain', 'pace', [0.33, 0.3, null], 0.3, 10],
    ['compares nothing across a gap', 'distance', [100, null, 150, null], 150, null],
    ['takes the partial bucket when it is the only one', 'count', [null, 2], 2, null],
  ])('%s', (_, metric, values, value, changePercent) => {
    expect(findHeadline(createSeries(metric, values), TODAY)).toMatchObject({
      value,
      changePercent,
    });
  });

  it('returns null when every bucket is empty', () => {
    expect(findHeadline(createSeries('count', [null, null]), TODAY)).toBeNull();
  });
});

describe('normalizeValues', () => {
  it.each([
    ['scales sums from zero and keeps gaps', 'distance', [50, null, 100], [0.5, null, 1]],
    ['draws a faster pace higher', 'pace', [0.5, 0.25], [0.25, 1]],
    ['centres equal averages', 'avgHr', [150, 150], [0.5, 0.5]],
  ])('%s', (_, metric, values, expectedHeights) => {
    expect(normalizeValues(createSeries(metric, values))).toEqual(expectedHeights);
  });
});
