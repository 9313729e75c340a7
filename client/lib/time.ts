import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import type { DateRange, LocalDate, LocalTime, Timestamp } from '@/types/time';

export const MS_PER_SEC = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SEC;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export function getDeviceUtcOffsetSec(time: Timestamp): number {
  // Subtracting from 0 avoids -0 in UTC.
  return 0 - Math.round(new Date(time).getTimezoneOffset() * 60);
}

export function toLocalDate(time: Timestamp, utcOffsetSec: number): LocalDate {
  return new Date(time + utcOffsetSec * MS_PER_SEC).toISOString().slice(0, 10);
}

export function toLocalTime(time: Timestamp, utcOffsetSec: number): LocalTime {
  return new Date(time + utcOffsetSec * MS_PER_SEC).toISOString().slice(11, 16);
}

export function getLocalHour(time: Timestamp, utcOffsetSec: number): number {
  return new Date(time + utcOffsetSec * MS_PER_SEC).getUTCHours();
}

export function toDeviceDate(time: Timestamp): LocalDate {
  return toLocalDate(time, getDeviceUtcOffsetSec(time));
}

export function toDeviceTime(time: Timestamp): LocalTime {
  return toLocalTime(time, getDeviceUtcOffsetSec(time));
}

export function toDeviceTimestamp(date: LocalDate, time: LocalTime): Timestamp {
  return Date.parse(`${date}T${time}:00`);
}

// A LocalDate parses as midnight in UTC, where every day lasts 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(Date.parse(date) + dayCount * MS_PER_DAY, 0);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonthsToDate(new UTCDateMini(date), monthCount).getTime(), 0);
}

export function countDaysBetween(from: LocalDate, until: LocalDate): number {
  return (Date.parse(until) - Date.parse(from)) / MS_PER_DAY;
}

/** Returns 0 for Monday and 6 for Sunday. */
export function getWeekday(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekday(date));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for January. */
export function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(5, 7)) - 1;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, until: `${year + 1}-01-01` };
}

/** Always includes `lastYear`. */
export function listYearsDescending(firstYear: number, lastYear: number): number[] {
  return Array.from(
    { length: Math.max(lastYear - firstYear, 0) + 1 },
    (_, index) => lastYear - index,
  );
}

/** Lists the whole weeks that cover a month, with null for each day of another month. */
export function listCalendarWeeks(monthStart: LocalDate): (LocalDate | null)[][] {
  const leadingCount = getWeekday(monthStart);
  const dayCount = countDaysBetween(monthStart, addMonths(monthStart, 1));
  return Array.from({ length: Math.ceil((leadingCount + dayCount) / 7) }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, weekday) => {
      const dayIndex = weekIndex * 7 + weekday - leadingCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addDays(monthStart, dayIndex) : null;
    }),
  );
}

export function listMonthStarts(year: number): LocalDate[] {
  return Array.from({ length: 12 }, (_, monthIndex) => addMonths(`${year}-01-01`, monthIndex));
}
