import { eq, sql } from 'drizzle-orm';
import { createId } from '@/lib/createId';
import { foldForSearch } from '@/lib/text';
import type { Venue, VenueAutomation, VenueInput, WeeklyWindow } from '@/types/venue';
import type { Orm } from './database';
import { checkIns, pauses, venues, workouts } from './schema';

export async function listVenues(orm: Orm): Promise<Venue[]> {
  const venueRows = await orm.select().from(venues).orderBy(venues.searchName);
  if (venueRows.length === 0) return [];
  const pauseRows = await orm.select().from(pauses).orderBy(pauses.days, pauses.start);
  return venueRows.map(({ searchName, ...venue }) => ({
    ...venue,
    pauses: pauseRows.filter(({ venueId }) => venueId === venue.id),
  }));
}

export async function insertVenue(orm: Orm, input: VenueInput): Promise<string> {
  const id = createId();
  await orm.insert(venues).values({ ...input, id, searchName: foldForSearch(input.name) });
  return id;
}

export async function updateVenue(orm: Orm, venueId: string, input: VenueInput): Promise<void> {
  const searchName = foldForSearch(input.name);
  await orm
    .update(venues)
    .set({ ...input, searchName })
    .where(eq(venues.id, venueId));
}

export async function updateVenueAutomation(
  orm: Orm,
  venueId: string,
  changes: Partial<VenueAutomation>,
): Promise<void> {
  await orm.update(venues).set(changes).where(eq(venues.id, venueId));
}

/** Deletes the venue's check-ins and pauses. Its workouts stay, and can match another venue. */
export async function deleteVenue(orm: Orm, venueId: string): Promise<void> {
  const otherVenueId = sql`(
    select ${checkIns.venueId} from ${checkIns}
    where ${checkIns.workoutId} = ${workouts.id} and ${checkIns.venueId} != ${venueId}
    order by ${checkIns.time} limit 1
  )`;
  await orm
    .update(workouts)
    .set({ venueId: otherVenueId, venueMode: 'automatic' })
    .where(eq(workouts.venueId, venueId));
  await orm.delete(venues).where(eq(venues.id, venueId));
}

export async function insertPause(orm: Orm, venueId: string, pause: WeeklyWindow): Promise<void> {
  await orm.insert(pauses).values({ ...pause, id: createId(), venueId });
}

export async function updatePause(orm: Orm, pauseId: string, pause: WeeklyWindow): Promise<void> {
  await orm.update(pauses).set(pause).where(eq(pauses.id, pauseId));
}

export async function deletePause(orm: Orm, pauseId: string): Promise<void> {
  await orm.delete(pauses).where(eq(pauses.id, pauseId));
}
