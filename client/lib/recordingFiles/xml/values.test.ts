import { parseDeviceName, parseNumber, parseTime, parseUtcOffsetSec } from './values';

describe('parseTime', () => {
  it.each([
    ['2026-07-01T06:00:00Z', '2026-07-01T06:00:00.000Z'],
    ['2026-07-01T08:00:19.97+02:00', '2026-07-01T06:00:19.970Z'],
    ['2026-07-01T02:30:00-0330', '2026-07-01T06:00:00.000Z'],
    ['2026-07-01 06:00:00', '2026-07-01T06:00:00.000Z'],
  ])('reads %s as %s', (text, expected) => {
    expect(new Date(parseTime(text)).toISOString()).toBe(expected);
  });

  it.each(['01/02/2026 06:00', '2026-02-30T06:00:00Z', '2026-07-01'])(
    'returns NaN for %s',
    (text) => {
      expect(parseTime(text)).toBeNaN();
    },
  );
});

it.each([
  ['2026-07-01T08:00:00+05:45', 20_700],
  ['2026-07-01T08:00:00-04:00', -14_400],
  ['2026-07-01T08:00:00+00:00', null],
  ['2026-07-01T08:00:00Z', null],
])('parseUtcOffsetSec(%s) returns %s', (text, expected) => {
  expect(parseUtcOffsetSec(text)).toBe(expected);
});

it.each([
  ['52,5', 52.5],
  ['1.5E3', 1500],
  ['', undefined],
  ['12 km', NaN],
])('parseNumber("%s") returns %s', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it('removes a web address from a device name', () => {
  expect(parseDeviceName('Tracker - https://example.com')).toBe('Tracker');
});
