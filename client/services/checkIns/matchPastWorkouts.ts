import type { Orm } from '@/db/database';
import { listGeofenceEvents } from '@/db/geofenceEventRepository';
import { listVenues } from '@/db/venueRepository';
import { listUnmatchedWorkouts } from '@/db/workoutRepository';
import { findMatchingVenue, type WorkoutStart } from '@/lib/checkIns/findMatchingVenue';
import { addAutoCheckIn } from './updateCheckIns';

/**
 * Lists the workouts without a venue that would have checked in at `venueId`. The user asks for
 * this, so the venue counts even while its auto check-in is off.
 */
export async function listPastMatches(
  orm: Orm,
  venueId: string,
): Promise<(WorkoutStart & { id: string })[]> {
  const venues = (await listVenues(orm)).map((venue) =>
    venue.id === venueId ? { ...venue, autoCheckIn: true } : venue,
  );
  const events = await listGeofenceEvents(orm, 0, Number.MAX_SAFE_INTEGER);
  const workouts = await listUnmatchedWorkouts(orm);
  return workouts.filter((workout) => findMatchingVenue(workout, venues, events)?.id === venueId);
}

/** Returns the number of check-ins made. */
export async function matchPastWorkouts(orm: Orm, venueId: string): Promise<number> {
  const workouts = await listPastMatches(orm, venueId);
  for (const workout of workouts) await addAutoCheckIn(orm, workout, venueId);
  return workouts.length;
}
