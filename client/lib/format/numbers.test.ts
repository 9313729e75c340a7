import { GERMAN_LOCALE, UK_LOCALE } from '@dev/testing/locales';

import { formatForInput, formatNumber, parseDecimal } from './numbers';

it.each([
  [1_234_567.89, '1,234,567.9', UK_LOCALE],
  [1_234_567.89, '1.234.567,9', GERMAN_LOCALE],
  [999.96, '1,000.0', UK_LOCALE],
  [-430, '-430.0', UK_LOCALE],
  [-0.01, '0.0', UK_LOCALE],
])('formats %d as %s', (value, expectedText, locale) => {
  expect(formatNumber(value, locale, 1)).toBe(expectedText);
});

it.each([
  ['5.2', 5.2],
  [' 5,2 ', 5.2],
  [',5', 0.5],
  ['5.', 5],
  ['−33.9', -33.9],
])('parses %p as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(['', '.', '5 km', '1e3', '0x10', '1,234.5', 'Infinity'])('parses %p as NaN', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});

it('formats a value for input without grouping or trailing zeros', () => {
  expect(formatForInput(1234.5, GERMAN_LOCALE, 2)).toBe('1234,5');
});
