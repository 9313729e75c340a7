import type { Coordinate } from './recording';
import type { LocalTime, Timestamp, ZonedTime } from './time';

/** Includes `start` and excludes `end`. Equal times mean all day. Weekday 0 is Monday. */
export interface WeeklyWindow {
  days: number[];
  start: LocalTime;
  end: LocalTime;
}

export interface Pause extends WeeklyWindow {
  id: string;
  venueId: string;
}

export interface VenueInput extends Coordinate {
  name: string;
  radiusM: number;
}

export interface VenueAutomation {
  autoCheckIn: boolean;
  scheduleDays: number[];
  scheduleStart: LocalTime;
  scheduleEnd: LocalTime;
}

export interface Venue extends VenueInput, VenueAutomation {
  id: string;
  pauses: Pause[];
}

export interface CheckIn extends ZonedTime {
  id: string;
  venueId: string;
  source: 'manual' | 'auto';
  workoutId: string | null;
}

export interface GeofenceEvent {
  venueId: string;
  type: 'enter' | 'exit';
  time: Timestamp;
  position: Coordinate | null;
}
