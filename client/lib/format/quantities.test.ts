import { GERMAN_LOCALE, UK_LOCALE, US_LOCALE } from '@dev/testing/locales';

import { calculatePaceSecPerM } from '../pace';
import {
  formatDistance,
  formatDuration,
  formatPace,
  formatRoundedDuration,
  formatTotals,
  joinQuantity,
} from './quantities';

it.each([
  ['running', 5000, 1500, 'km', '5:00 /km'],
  ['running', 5000, 1498, 'km', '5:00 /km'],
  ['running', 5000, 1500, 'mi', '8:03 /mi'],
  ['running', 10, 3, 'km', '5:00 /km'],
  ['cycling', 27_100, 3600, 'km', '27.1 km/h'],
  ['cycling', 16_093.44, 3600, 'mi', '10.0 mph'],
  ['swimming', 1500, 1800, 'km', '2:00 /100 m'],
  ['swimming', 914.4, 1200, 'mi', '2:00 /100 yd'],
])(
  'formats %s %d m in %d s with %s as %s',
  (activityType, distanceM, durationSec, units, expectedText) => {
    const pace = formatPace(calculatePaceSecPerM(durationSec, distanceM), activityType, {
      ...UK_LOCALE,
      units,
    });

    expect(joinQuantity(pace)).toBe(expectedText);
  },
);

it.each([
  [60, null],
  [60, 9.99],
  [0, 5000],
])('has no pace for durationSec %p and distanceM %p', (durationSec, distanceM) => {
  expect(calculatePaceSecPerM(durationSec, distanceM)).toBeNull();
});

it.each([
  [0, '0:00'],
  [3121, '52:01'],
  [3599.6, '1:00:00'],
  [102_568, '28:29:28'],
])('formats a duration of %d s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

it.each([
  [3480, '58 min'],
  [3590, '1h'],
  [3720, '1h 2m'],
  [3_600_000, '1,000h'],
])('rounds a duration of %d s to %s', (durationSec, expectedText) => {
  expect(formatRoundedDuration(durationSec, UK_LOCALE)).toBe(expectedText);
});

it.each([
  ['10.02 km', 10_020, 'running', UK_LOCALE],
  ['10,02 km', 10_020, 'running', GERMAN_LOCALE],
  ['1.00 mi', 1609.344, 'running', US_LOCALE],
  ['1,500 m', 1500, 'swimming', UK_LOCALE],
  ['1,000 yd', 914.4, 'swimming', US_LOCALE],
])('formats a distance as %s', (expectedText, distanceM, activityType, locale) => {
  expect(joinQuantity(formatDistance(distanceM, activityType, locale))).toBe(expectedText);
});

it.each([
  ['No workouts', { workoutCount: 0, durationSec: 0, distanceM: null }],
  ['1 workout · 45 min', { workoutCount: 1, durationSec: 2700, distanceM: null }],
  ['4 workouts · 5h 24m · 86.9 km', { workoutCount: 4, durationSec: 19_440, distanceM: 86_900 }],
])('formats totals as "%s"', (expectedText, totals) => {
  expect(formatTotals(totals, UK_LOCALE)).toBe(expectedText);
});
