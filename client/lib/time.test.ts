import { setDeviceTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import {
  addDays,
  addMonths,
  getDeviceUtcOffsetSec,
  getWeekday,
  getWeekStart,
  listCalendarWeeks,
  toDeviceTimestamp,
  toLocalDate,
} from './time';

it.each([
  ['UTC', 0, 0],
  ['Europe/Berlin', 1, 2],
  ['America/Los_Angeles', -8, -7],
  ['Australia/Lord_Howe', 11, 10.5],
  ['Pacific/Kiritimati', 14, 14],
])(
  'reads the offset of %s as %d h in January and %d h in July',
  (timeZone, januaryHours, julyHours) => {
    setDeviceTimeZone(timeZone);

    expect(getDeviceUtcOffsetSec(Date.parse('2026-01-15'))).toBe(januaryHours * 3600);
    expect(getDeviceUtcOffsetSec(Date.parse('2026-07-15'))).toBe(julyHours * 3600);
  },
);

it('reads a picked date and time in the device zone', () => {
  setDeviceTimeZone('America/Los_Angeles');

  expect(toDeviceTimestamp('2026-07-01', '08:00')).toBe(Date.parse('2026-07-01T15:00:00Z'));
});

describe.each(TIME_ZONES)('on a device in %s', (timeZone) => {
  beforeEach(() => setDeviceTimeZone(timeZone));

  it('puts midnight on New Year in Paris in January', () => {
    expect(toLocalDate(Date.parse('2025-01-01T00:00:00+01:00'), 3600)).toBe('2025-01-01');
  });

  it('numbers the weekdays from 0 on Monday', () => {
    expect(['2026-10-05', '2026-10-11'].map(getWeekday)).toEqual([0, 6]);
  });

  it('identifies a week across New Year by its Monday', () => {
    expect(getWeekStart('2021-01-03')).toBe('2020-12-28');
  });

  it('steps by calendar days across daylight saving changes', () => {
    expect(['2026-03-23', '2026-10-19'].map((date) => addDays(date, 7))).toEqual([
      '2026-03-30',
      '2026-10-26',
    ]);
  });

  it('clamps a leap day when stepping by months', () => {
    expect(addMonths('2024-02-29', -12)).toBe('2023-02-28');
  });
});

it('lays out a month in whole weeks from Monday', () => {
  const weeks = listCalendarWeeks('2026-03-01');

  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([null, null, null, null, null, null, '2026-03-01']);
  expect(weeks[5]).toEqual(['2026-03-30', '2026-03-31', null, null, null, null, null]);
});
