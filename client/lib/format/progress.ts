import type { BucketSize } from '@/types/dashboard';
import type { LocalDate } from '@/types/time';
import { METRES_PER_UNIT } from '../pace';
import { addBuckets, getBucketStart } from '../statistics/buckets';
import type { ProgressSeries } from '../statistics/progress';
import { formatDate, formatMonth, formatMonthName, formatWeek } from './dates';
import { formatNumber, type Locale, pluralizeNoun } from './numbers';
import { formatHeartRate, formatPace, formatTotalDistance, type Quantity } from './quantities';

type SeriesKind = Pick<ProgressSeries, 'metric' | 'paceActivityType'>;

export function formatProgressValue(
  value: number,
  { metric, paceActivityType }: SeriesKind,
  locale: Locale,
): Quantity {
  switch (metric) {
    case 'distance':
      return formatTotalDistance(value, locale);
    case 'duration':
      return { value: formatNumber(value / 3600, locale, 1), unit: 'h' };
    case 'pace':
      return formatPace(value, paceActivityType, locale);
    case 'count':
      return { value: formatNumber(value, locale), unit: pluralizeNoun(value, 'workout') };
    case 'avgHr':
      return formatHeartRate(value);
  }
}

/** The short form of a value, without its unit, beside a point of the chart. */
export function formatPointLabel(value: number, series: SeriesKind, locale: Locale): string {
  const distance = value / METRES_PER_UNIT[locale.units];
  if (series.metric === 'distance' && distance >= 10) return formatNumber(distance, locale);
  return formatProgressValue(value, series, locale).value;
}

/** "20 Jul" or "Jul". */
export function formatBucketTick(bucketStart: LocalDate, size: BucketSize, locale: Locale): string {
  return size === 'week'
    ? formatDate(bucketStart, locale, { today: bucketStart })
    : formatMonthName(bucketStart, 'short');
}

/** "This week so far", "Last month", "28 Sep – 4 Oct" or "July 2026". */
export function formatBucketName(
  bucketStart: LocalDate,
  size: BucketSize,
  today: LocalDate,
  locale: Locale,
): string {
  const currentStart = getBucketStart(today, size);
  if (bucketStart === currentStart) return `This ${size} so far`;
  if (bucketStart === addBuckets(currentStart, size, -1)) return `Last ${size}`;
  return size === 'week' ? formatWeek(bucketStart, today, locale) : formatMonth(bucketStart);
}
