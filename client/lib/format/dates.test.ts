import { UK_LOCALE, US_LOCALE } from '@dev/testing/locales';

import { formatDate, formatLocalTime, formatRecentDate, formatWeek } from './dates';
import { formatBucketName } from './progress';
import { formatWindow } from './schedules';

const TODAY = '2026-10-08';

it.each([
  ['2026-10-06', 'Tue 6 Oct', UK_LOCALE],
  ['2026-10-06', 'Tue, Oct 6', US_LOCALE],
  ['2025-10-06', 'Mon 6 Oct 2025', UK_LOCALE],
  ['2025-10-06', 'Mon, Oct 6, 2025', US_LOCALE],
])('formats the date %s as "%s"', (date, expectedText, region) => {
  expect(formatDate(date, region, { hasWeekday: true, today: TODAY })).toBe(expectedText);
});

it.each([
  ['18:04', '18:04', UK_LOCALE],
  ['18:04', '6:04 PM', US_LOCALE],
  ['00:30', '12:30 AM', US_LOCALE],
  ['12:00', '12:00 PM', US_LOCALE],
])('formats the time %s as "%s"', (time, expectedText, region) => {
  expect(formatLocalTime(time, region)).toBe(expectedText);
});

it.each([
  ['2026-10-05', 'This week'],
  ['2026-09-28', '28 Sep – 4 Oct'],
  ['2020-12-28', '28 Dec – 3 Jan 2021'],
])('names the week of %s "%s"', (weekStart, expectedText) => {
  expect(formatWeek(weekStart, TODAY, UK_LOCALE)).toBe(expectedText);
});

it.each([
  ['2026-10-08', 'today'],
  ['2026-10-07', 'yesterday'],
  ['2026-10-02', 'on Friday'],
  ['2026-10-01', 'on 1 Oct'],
])('describes the recent date %s as "%s"', (date, expectedText) => {
  expect(formatRecentDate(date, TODAY, UK_LOCALE)).toBe(expectedText);
});

it.each([
  ['week', '2026-10-05', 'This week so far'],
  ['month', '2026-10-01', 'This month so far'],
  ['month', '2026-09-01', 'Last month'],
  ['month', '2026-07-01', 'July 2026'],
])('names the %s bucket of %s "%s"', (size, bucketStart, expectedText) => {
  expect(formatBucketName(bucketStart, size, TODAY, UK_LOCALE)).toBe(expectedText);
});

it.each([
  ['Every day', { days: [0, 1, 2, 3, 4, 5, 6], start: '00:00', end: '00:00' }],
  ['Mon–Fri, 06:00–22:00', { days: [4, 3, 2, 1, 0], start: '06:00', end: '22:00' }],
  ['Mon, Wed, Sun', { days: [0, 2, 6], start: '09:00', end: '09:00' }],
  ['Fridays, 22:00–02:00', { days: [4], start: '22:00', end: '02:00' }],
])('formats a weekly window as "%s"', (expectedText, weeklyWindow) => {
  expect(formatWindow(weeklyWindow, UK_LOCALE)).toBe(expectedText);
});
