export const UK_LOCALE = {
  isMonthBeforeDay: false,
  uses24HourClock: true,
  decimalSeparator: '.',
  groupingSeparator: ',',
  defaultUnits: 'km',
  units: 'km',
};
export const US_LOCALE = {
  ...UK_LOCALE,
  isMonthBeforeDay: true,
  uses24HourClock: false,
  defaultUnits: 'mi',
  units: 'mi',
};
export const GERMAN_LOCALE = { ...UK_LOCALE, decimalSeparator: ',', groupingSeparator: '.' };
