import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '@/types/settings';

const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

// 22 November at 13:00: month, day and hour can be told apart in any format.
const SAMPLE_TIME = Date.UTC(2000, 10, 22, 13);

function formatSampleTime(languageTag: string, options: Intl.DateTimeFormatOptions): string {
  const locale = `${languageTag}-u-ca-gregory-nu-latn`;
  return new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }).format(SAMPLE_TIME);
}

/** A convention that the system does not report follows from its language and region. */
export function getDeviceRegion(): Region {
  const [locale] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  // The region setting can differ from the region in the language's own tag.
  const languageTag = [locale.languageCode ?? 'en', locale.regionCode].filter(Boolean).join('-');
  const dateText = formatSampleTime(languageTag, { month: 'numeric', day: 'numeric' });
  const usesMiles = locale.measurementSystem
    ? locale.measurementSystem !== 'metric'
    : MILE_REGION_CODES.includes(locale.regionCode ?? '');
  return {
    isMonthBeforeDay: dateText.indexOf('11') < dateText.indexOf('22'),
    uses24HourClock:
      uses24hourClock ?? formatSampleTime(languageTag, { hour: 'numeric' }).includes('13'),
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupingSeparator: locale.digitGroupingSeparator ?? '',
    defaultUnits: usesMiles ? 'mi' : 'km',
  };
}
