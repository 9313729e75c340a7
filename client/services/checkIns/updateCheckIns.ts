import {
  deleteAutoCheckIns,
  insertCheckIn,
  listManualCheckIns,
  listWorkoutCheckIns,
  updateCheckIn,
} from '@/db/checkInRepository';
import type { Orm } from '@/db/database';
import { listGeofenceEvents } from '@/db/geofenceEventRepository';
import { listVenues } from '@/db/venueRepository';
import { getWorkout, listOverlappingWorkouts, updateWorkout } from '@/db/workoutRepository';
import { findLinkedWorkout, MAX_LINK_GAP_MS } from '@/lib/checkIns/findLinkedWorkout';
import {
  findMatchingVenue,
  MAX_EVENT_LATENCY_MS,
  MAX_PRESENCE_MS,
} from '@/lib/checkIns/findMatchingVenue';
import type { CheckIn, Venue } from '@/types/venue';
import type { Workout } from '@/types/workout';
import type { WriteContext } from '../writeContext';

type CheckInKey = Pick<CheckIn, 'venueId' | 'time'>;

export async function addAutoCheckIn(
  orm: Orm,
  { id, start, utcOffsetSec }: Pick<Workout, 'id' | 'start' | 'utcOffsetSec'>,
  venueId: string,
): Promise<void> {
  await insertCheckIn(orm, { venueId, time: start, utcOffsetSec, source: 'auto', workoutId: id });
  await updateWorkout(orm, id, { venueId });
}

/** Finds a manual check-in's workout, passing over those for which the user chose another venue. */
export async function findCheckInWorkout(
  orm: Orm,
  { venueId, time }: CheckInKey,
): Promise<Workout | null> {
  const workouts = await listOverlappingWorkouts(
    orm,
    time - MAX_LINK_GAP_MS,
    time + MAX_LINK_GAP_MS,
  );
  const candidates = workouts.filter(
    (workout) => workout.venueMode !== 'fixed' || workout.venueId === venueId,
  );
  return findLinkedWorkout(time, candidates);
}

export async function hasManualCheckIn(
  orm: Orm,
  workoutId: string,
  venueId: string,
): Promise<boolean> {
  const checkIns = await listWorkoutCheckIns(orm, workoutId);
  return checkIns.some((checkIn) => checkIn.source === 'manual' && checkIn.venueId === venueId);
}

export async function findAutoVenue(orm: Orm, workout: Workout): Promise<Venue | null> {
  const venues = await listVenues(orm);
  if (!venues.some(({ autoCheckIn }) => autoCheckIn)) return null;
  const { start } = workout;
  const events = await listGeofenceEvents(
    orm,
    start - MAX_PRESENCE_MS,
    start + MAX_EVENT_LATENCY_MS,
  );
  return findMatchingVenue(workout, venues, events);
}

/** Sets a workout's venue: the user's choice, else a manual check-in, else an automatic one. */
export async function resolveVenue(
  orm: Orm,
  workoutId: string,
  context: WriteContext,
): Promise<void> {
  const workout = await getWorkout(orm, workoutId);
  if (workout.venueMode === 'fixed') return;

  const checkIns = await listWorkoutCheckIns(orm, workoutId);
  const [nearest] = checkIns.sort(
    (a, b) => Math.abs(a.time - workout.start) - Math.abs(b.time - workout.start),
  );
  const canMatch = context.canAutoCheckIn && workout.venueMode === 'automatic';
  if (nearest?.source === 'manual' || !canMatch) {
    await updateWorkout(orm, workoutId, { venueId: nearest?.venueId ?? null });
    return;
  }

  if (workout.venueId !== null) {
    await deleteAutoCheckIns(orm, workoutId);
    await updateWorkout(orm, workoutId, { venueId: null });
  }
  const venue = await findAutoVenue(orm, workout);
  if (venue) await addAutoCheckIn(orm, workout, venue.id);
}

/** Links the manual check-ins for which a new or moved workout is the nearest, and matches it. */
export async function updateCheckIns(
  orm: Orm,
  { id, start, end }: Pick<Workout, 'id' | 'start' | 'end'>,
  context: WriteContext,
): Promise<void> {
  const checkIns = await listManualCheckIns(orm, start - MAX_LINK_GAP_MS, end + MAX_LINK_GAP_MS);
  for (const checkIn of checkIns) {
    if ((await findCheckInWorkout(orm, checkIn))?.id !== id) continue;
    if (await hasManualCheckIn(orm, id, checkIn.venueId)) continue;
    const previous = checkIn.workoutId === null ? null : await getWorkout(orm, checkIn.workoutId);
    if (previous?.venueMode === 'fixed') continue;

    await deleteAutoCheckIns(orm, id);
    await updateCheckIn(orm, checkIn.id, { workoutId: id });
    if (previous) await resolveVenue(orm, previous.id, context);
  }
  if (checkIns.length > 0 || context.canAutoCheckIn) await resolveVenue(orm, id, context);
}
