import type { ZonedTime } from '@/types/time';
import type { Pause, Venue, VenueAutomation, WeeklyWindow } from '@/types/venue';
import { getWeekday, toLocalDate, toLocalTime } from '../time';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function getSchedule(venue: VenueAutomation): WeeklyWindow {
  return { days: venue.scheduleDays, start: venue.scheduleStart, end: venue.scheduleEnd };
}

/** A window that crosses midnight belongs to the day on which it starts. */
export function isWithinWindow({ days, start, end }: WeeklyWindow, instant: ZonedTime): boolean {
  const weekday = getWeekday(toLocalDate(instant.time, instant.utcOffsetSec));
  const time = toLocalTime(instant.time, instant.utcOffsetSec);
  if (start === end) return days.includes(weekday);
  if (start < end) return days.includes(weekday) && time >= start && time < end;
  if (time >= start) return days.includes(weekday);
  return time < end && days.includes((weekday + 6) % 7);
}

export function findActivePause(venue: Venue, instant: ZonedTime): Pause | undefined {
  return venue.pauses.find((pause) => isWithinWindow(pause, instant));
}

export function acceptsAutoCheckIn(venue: Venue, instant: ZonedTime): boolean {
  return (
    venue.autoCheckIn &&
    isWithinWindow(getSchedule(venue), instant) &&
    !findActivePause(venue, instant)
  );
}
