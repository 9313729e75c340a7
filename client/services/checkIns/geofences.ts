import { listVenueVisits } from '@/db/checkInRepository';
import type { Orm } from '@/db/database';
import { deleteExpiredGeofenceEvents, insertGeofenceEvent } from '@/db/geofenceEventRepository';
import { listVenues } from '@/db/venueRepository';
import type { GeofenceTransition } from '@/platform/location/types';
import type { Venue } from '@/types/venue';
import type { DiaryStorage } from '../diary/types';

/** Sorts a venue without visits, which is new, before every visited one. */
const NEW_VENUE_DATE = '9999-12-31';

/** Lists the automatic venues that fit the platform's region limit, most recently visited first. */
export async function listMonitoredVenues(orm: Orm, maxCount: number): Promise<Venue[]> {
  const venues = (await listVenues(orm)).filter(({ autoCheckIn }) => autoCheckIn);
  const visits = await listVenueVisits(orm);
  const getLastDate = (venue: Venue): string =>
    visits.find(({ venueId }) => venueId === venue.id)?.lastDate ?? NEW_VENUE_DATE;
  return venues.sort((a, b) => getLastDate(b).localeCompare(getLastDate(a))).slice(0, maxCount);
}

/** Call it after a venue changes and on each return to the foreground. */
export async function syncGeofences(diary: DiaryStorage): Promise<void> {
  const { location, getCurrentTime } = diary.adapters;
  const venues =
    (await location.getAccess()) === 'always'
      ? await diary.database.runQuery((orm) => listMonitoredVenues(orm, location.maxGeofenceCount))
      : [];
  await location.setGeofences(
    venues.map(({ id, lat, lon, radiusM }) => ({
      venueId: id,
      lat,
      lon,
      radiusM,
    })),
  );
  await diary.database.runTransaction((orm) => deleteExpiredGeofenceEvents(orm, getCurrentTime()));
}

/** The geofence task's handler. It only logs; a later import decides on the check-in. */
export function logGeofenceTransition(
  { adapters, database }: DiaryStorage,
  transition: GeofenceTransition,
): Promise<void> {
  const time = adapters.getCurrentTime();
  return database.runTransaction(async (orm) => {
    await deleteExpiredGeofenceEvents(orm, time);
    // An event can outlive its venue, because regions are unregistered after the commit.
    const isKnownVenue = (await listVenues(orm)).some(({ id }) => id === transition.venueId);
    if (isKnownVenue) await insertGeofenceEvent(orm, { ...transition, time });
  });
}
