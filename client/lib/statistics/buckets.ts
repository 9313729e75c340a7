import type { BucketSize, Period } from '@/types/dashboard';
import type { DateRange, LocalDate } from '@/types/time';
import { addDays, addMonths, getMonthStart, getWeekStart, getYear, getYearRange } from '../time';

export const BUCKET_COUNT = 12;

/** Twelve consecutive weeks or months. */
export interface BucketWindow {
  size: BucketSize;
  /** The first date of each bucket, oldest first. */
  starts: LocalDate[];
  dateRange: DateRange;
}

export function getBucketStart(date: LocalDate, size: BucketSize): LocalDate {
  return size === 'week' ? getWeekStart(date) : getMonthStart(date);
}

export function addBuckets(bucketStart: LocalDate, size: BucketSize, count: number): LocalDate {
  return size === 'week' ? addDays(bucketStart, 7 * count) : addMonths(bucketStart, count);
}

/** Page 0 ends with the bucket that holds `today`; each further page lies 12 buckets earlier. */
export function getBucketWindow(today: LocalDate, size: BucketSize, pageIndex = 0): BucketWindow {
  const until = addBuckets(getBucketStart(today, size), size, 1 - pageIndex * BUCKET_COUNT);
  const from = addBuckets(until, size, -BUCKET_COUNT);
  const starts = Array.from({ length: BUCKET_COUNT }, (_, index) => addBuckets(from, size, index));
  return { size, starts, dateRange: { from, until } };
}

/** Returns undefined for all time. */
export function getPeriodRange(today: LocalDate, period: Period): DateRange | undefined {
  if (period === 'all') return undefined;
  if (period === 'year') return getYearRange(getYear(today));
  const from = getBucketStart(today, period);
  return { from, until: addBuckets(from, period, 1) };
}
