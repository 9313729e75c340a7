import type { Timestamp } from '@/types/time';

const GMT_OFFSET_PATTERN = /(?:^|\s)GMT(?:([+-])(\d\d):?(\d\d))?$/;

// Constructing a formatter is slow in Hermes.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

function parseGmtOffsetSec(text: string): number | null {
  const match = GMT_OFFSET_PATTERN.exec(text);
  if (!match) return null;
  const [, sign, hours = '0', minutes = '0'] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 3600 + Number(minutes) * 60);
}

/**
 * `timeZone` is an NSTimeZone name: "Europe/Berlin", or "GMT+0200" for a fixed offset. Returns null
 * for a name that the system does not know.
 */
export function getUtcOffsetSec(timeZone: string, time: Timestamp): number | null {
  try {
    return parseGmtOffsetSec(timeZone) ?? parseGmtOffsetSec(getFormatter(timeZone).format(time));
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
