import { MS_PER_SEC } from '@/lib/time';
import type { Timestamp } from '@/types/time';

const DATE_TIME =
  /^(\d{4})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])[T ]([01]\d|2[0-4]):([0-5]\d)(?::([0-6]\d(?:[.,]\d+)?))? ?(?:Z|UTC|([+-])(0\d|1[0-4]):?([0-5]\d)?)?$/i;
const MAX_DEVICE_NAME_LENGTH = 60;

/** Accepts a decimal comma, which apps write when they format numbers in the phone's locale. */
export function parseNumber(text: string | undefined): number | undefined {
  return text ? Number(text.replace(',', '.')) : undefined;
}

function getOffsetSec(match: RegExpExecArray): number {
  const offsetSec = Number(match[8] ?? 0) * 3600 + Number(match[9] ?? 0) * 60;
  return match[7] === '-' ? -offsetSec : offsetSec;
}

/**
 * Returns NaN for text that is not ISO 8601. A time without an offset is UTC, as GPX specifies,
 * whereas `Date.parse` reads it as local time and guesses at other forms.
 */
export function parseTime(text: string | undefined): Timestamp | undefined {
  if (!text) return undefined;
  const match = DATE_TIME.exec(text);
  if (!match) return NaN;
  const year = Number(match[1]);
  const month = Number(match[2]);
  const midnight = Date.UTC(year, month - 1, Number(match[3]));
  const isPastMonthEnd = midnight >= Date.UTC(year, month, 1);
  if (isPastMonthEnd) return NaN;
  const timeOfDaySec =
    Number(match[4]) * 3600 + Number(match[5]) * 60 + (parseNumber(match[6]) ?? 0);
  return midnight + Math.round((timeOfDaySec - getOffsetSec(match)) * MS_PER_SEC);
}

/** Returns null for `Z` and `+00:00`, which apps write wherever the workout happened. */
export function parseUtcOffsetSec(text: string): number | null {
  const match = DATE_TIME.exec(text);
  const offsetSec = match ? getOffsetSec(match) : 0;
  return offsetSec === 0 ? null : offsetSec;
}

/** Removes the web address that some apps append to their name. */
export function parseDeviceName(text: string): string | null {
  const name = text
    .slice(0, MAX_DEVICE_NAME_LENGTH)
    .replace(/[\s-]+https?:.*/, '')
    .trim();
  return name === '' ? null : name;
}
