import { and, between, count, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { createId } from '@/lib/createId';
import type { DateRange, LocalDate, Timestamp, ZonedTime } from '@/types/time';
import type { CheckIn } from '@/types/venue';
import type { Workout } from '@/types/workout';
import type { Orm } from './database';
import { checkIns, venues, workouts } from './schema';

export interface CheckInListItem extends CheckIn {
  workout: Pick<Workout, 'activityType' | 'durationSec'> | null;
}

export interface VenueVisits {
  venueId: string;
  name: string;
  checkInCount: number;
  lastDate: LocalDate;
}

const LOCAL_DATE = sql<LocalDate>`date(${checkIns.time} / 1000 + ${checkIns.utcOffsetSec}, 'unixepoch')`;

export async function insertCheckIn(orm: Orm, checkIn: Omit<CheckIn, 'id'>): Promise<void> {
  await orm.insert(checkIns).values({ ...checkIn, id: createId() });
}

export async function updateCheckIn(
  orm: Orm,
  checkInId: string,
  changes: Partial<Omit<CheckIn, 'id'>>,
): Promise<void> {
  await orm.update(checkIns).set(changes).where(eq(checkIns.id, checkInId));
}

/** Returns the deleted row. */
export function deleteCheckInRow(orm: Orm, checkInId: string): Promise<CheckIn | undefined> {
  return orm.delete(checkIns).where(eq(checkIns.id, checkInId)).returning().get();
}

function buildAutoCondition(workoutId: string): SQL | undefined {
  return and(eq(checkIns.workoutId, workoutId), eq(checkIns.source, 'auto'));
}

export async function deleteAutoCheckIns(orm: Orm, workoutId: string): Promise<void> {
  await orm.delete(checkIns).where(buildAutoCondition(workoutId));
}

export async function moveAutoCheckIns(
  orm: Orm,
  workoutId: string,
  start: ZonedTime,
): Promise<void> {
  await orm.update(checkIns).set(start).where(buildAutoCondition(workoutId));
}

export function listWorkoutCheckIns(orm: Orm, workoutId: string): Promise<CheckIn[]> {
  return orm.select().from(checkIns).where(eq(checkIns.workoutId, workoutId));
}

export function listManualCheckIns(
  orm: Orm,
  from: Timestamp,
  until: Timestamp,
): Promise<CheckIn[]> {
  return orm
    .select()
    .from(checkIns)
    .where(and(between(checkIns.time, from, until), eq(checkIns.source, 'manual')))
    .orderBy(checkIns.time);
}

export async function listVenueCheckIns(
  orm: Orm,
  venueId: string,
  limit: number,
): Promise<CheckInListItem[]> {
  const { activityType, durationSec } = workouts;
  const rows = await orm
    .select({ checkIn: checkIns, workout: { activityType, durationSec } })
    .from(checkIns)
    .leftJoin(workouts, eq(workouts.id, checkIns.workoutId))
    .where(eq(checkIns.venueId, venueId))
    .orderBy(desc(checkIns.time))
    .limit(limit);
  return rows.map(({ checkIn, workout }) => ({ ...checkIn, workout }));
}

/** Lists the venues that have a check-in, within `dateRange` when it is given. */
export function listVenueVisits(orm: Orm, dateRange?: DateRange): Promise<VenueVisits[]> {
  return orm
    .select({
      venueId: venues.id,
      name: venues.name,
      checkInCount: count(),
      lastDate: sql<LocalDate>`max(${LOCAL_DATE})`,
    })
    .from(checkIns)
    .innerJoin(venues, eq(venues.id, checkIns.venueId))
    .where(dateRange && and(gte(LOCAL_DATE, dateRange.from), lt(LOCAL_DATE, dateRange.until)))
    .groupBy(venues.id);
}
