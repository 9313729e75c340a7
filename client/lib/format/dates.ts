import type { Region } from '@/types/settings';
import type { LocalDate, LocalTime, Timestamp } from '@/types/time';
import { joinParts } from '../text';
import {
  addDays,
  countDaysBetween,
  getDayOfMonth,
  getMonthIndex,
  getWeekday,
  getWeekStart,
  getYear,
  toLocalTime,
} from '../time';

// The app's language is English; only the order and the clock style follow the region.
// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];
// prettier-ignore
export const WEEKDAY_NAMES = [
  'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday',
];

type NameLength = 'short' | 'long';

interface DateOptions {
  length?: NameLength;
  hasWeekday?: boolean;
  /** The year is left out when it is this date's year. */
  today?: LocalDate;
}

function abbreviateName(name: string | undefined, length: NameLength): string {
  return (length === 'short' ? name?.slice(0, 3) : name) ?? '';
}

export function formatMonthName(date: LocalDate, length: NameLength): string {
  return abbreviateName(MONTH_NAMES[getMonthIndex(date)], length);
}

export function formatWeekdayName(weekday: number, length: NameLength): string {
  return abbreviateName(WEEKDAY_NAMES[weekday], length);
}

/** "October 2026". */
export function formatMonth(date: LocalDate, length: NameLength = 'long'): string {
  return `${formatMonthName(date, length)} ${getYear(date)}`;
}

/** "Tue 6 Oct 2025", or "Tue, Oct 6, 2025" where the month comes first. */
export function formatDate(date: LocalDate, region: Region, options: DateOptions = {}): string {
  const { length = 'short', hasWeekday = false, today } = options;
  const weekday = hasWeekday && formatWeekdayName(getWeekday(date), length);
  const month = formatMonthName(date, length);
  const day = getDayOfMonth(date);
  const year = (!today || getYear(today) !== getYear(date)) && String(getYear(date));
  return region.isMonthBeforeDay
    ? joinParts([weekday, `${month} ${day}`, year], ', ')
    : joinParts([weekday, `${day} ${month}`, year], ' ');
}

/** "18:04" or "6:04 PM". */
export function formatLocalTime(time: LocalTime, region: Region): string {
  if (region.uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatClockTime(time: Timestamp, utcOffsetSec: number, region: Region): string {
  return formatLocalTime(toLocalTime(time, utcOffsetSec), region);
}

/** "28 Sep – 4 Oct", with the year when the range ends in another one than `today`. */
export function formatDateSpan(
  first: LocalDate,
  last: LocalDate,
  today: LocalDate,
  region: Region,
): string {
  return `${formatDate(first, region, { today: first })} – ${formatDate(last, region, { today })}`;
}

/** "This week" or "28 Sep – 4 Oct". */
export function formatWeek(weekStart: LocalDate, today: LocalDate, region: Region): string {
  if (weekStart === getWeekStart(today)) return 'This week';
  return formatDateSpan(weekStart, addDays(weekStart, 6), today, region);
}

/** "today", "yesterday", "on Tuesday" or "on 28 September". */
export function formatRecentDate(date: LocalDate, today: LocalDate, region: Region): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return 'today';
  if (ageDays === 1) return 'yesterday';
  if (ageDays > 1 && ageDays < 7) return `on ${formatWeekdayName(getWeekday(date), 'long')}`;
  return `on ${formatDate(date, region, { today })}`;
}
