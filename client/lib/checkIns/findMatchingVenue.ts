import type { Coordinate } from '@/types/recording';
import type { Timestamp } from '@/types/time';
import type { GeofenceEvent, Venue } from '@/types/venue';
import type { Workout } from '@/types/workout';
import { calculateDistanceM } from '../geo';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time';
import { acceptsAutoCheckIn } from './windows';

/** An `enter` without an `exit` counts for this long, because an `exit` can be missed. */
export const MAX_PRESENCE_MS = 4 * MS_PER_HOUR;
/** The platforms can deliver an event minutes after the boundary was crossed. */
export const MAX_EVENT_LATENCY_MS = 6 * MS_PER_MINUTE;

export type WorkoutStart = Pick<Workout, 'start' | 'utcOffsetSec' | 'startLat' | 'startLon'>;

function findNearestVenue(venues: Venue[], position: Coordinate): Venue | null {
  return (
    venues.sort((a, b) => calculateDistanceM(a, position) - calculateDistanceM(b, position))[0] ??
    null
  );
}

function isPresentAt(venue: Venue, events: readonly GeofenceEvent[], time: Timestamp): boolean {
  const latest = events.findLast((event) => event.venueId === venue.id && event.time <= time);
  return latest?.type === 'enter' && time - latest.time < MAX_PRESENCE_MS;
}

function matchByEvents(
  venues: Venue[],
  events: readonly GeofenceEvent[],
  start: Timestamp,
): Venue | null {
  const deadline = start + MAX_EVENT_LATENCY_MS;
  const presentVenues = venues.filter(
    (venue) => isPresentAt(venue, events, start) || isPresentAt(venue, events, deadline),
  );
  const enterEvents = events.filter(
    ({ type, time, venueId }) =>
      type === 'enter' && time <= deadline && presentVenues.some(({ id }) => id === venueId),
  );
  const position = enterEvents.findLast((event) => event.position !== null)?.position;
  if (position) return findNearestVenue(presentVenues, position);
  return presentVenues.find(({ id }) => id === enterEvents.at(-1)?.venueId) ?? null;
}

/**
 * Returns the venue of a workout's automatic check-in. The first route point decides; without a
 * route, the geofence `events` do, which must be in time order.
 */
export function findMatchingVenue(
  { start, utcOffsetSec, startLat, startLon }: WorkoutStart,
  venues: readonly Venue[],
  events: readonly GeofenceEvent[],
): Venue | null {
  const isEligible = (venue: Venue): boolean =>
    acceptsAutoCheckIn(venue, { time: start, utcOffsetSec });
  if (startLat === null || startLon === null) {
    return matchByEvents(venues.filter(isEligible), events, start);
  }
  const position = { lat: startLat, lon: startLon };
  const venuesInRange = venues.filter(
    (venue) => calculateDistanceM(venue, position) <= venue.radiusM,
  );
  return findNearestVenue(venuesInRange.filter(isEligible), position);
}
