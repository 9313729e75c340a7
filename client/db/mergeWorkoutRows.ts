import { sql } from 'drizzle-orm';
import { joinParts } from '@/lib/text';
import type { Workout } from '@/types/workout';
import { deleteAutoCheckIns, listWorkoutCheckIns } from './checkInRepository';
import type { Orm } from './database';
import { checkIns, media, recordings, workoutTags } from './schema';
import { deleteWorkoutRow, updateNote, updateWorkout } from './workoutRepository';

/** The user's choice outranks a manual check-in, then a deleted one, then an automatic one. */
async function findVenueOwner(orm: Orm, source: Workout, target: Workout): Promise<Workout> {
  const candidates = [target, source];
  const fixed = candidates.find(({ venueMode }) => venueMode === 'fixed');
  if (fixed) return fixed;

  for (const workout of candidates) {
    const linkedCheckIns = await listWorkoutCheckIns(orm, workout.id);
    if (linkedCheckIns.some((checkIn) => checkIn.source === 'manual')) return workout;
  }
  const manualOnly = candidates.find(({ venueMode }) => venueMode === 'manualOnly');
  return manualOnly ?? (target.venueId ? target : source);
}

/** Moves every recording and annotation of `source` to `target`, and deletes `source`. */
export async function mergeWorkoutRows(orm: Orm, source: Workout, target: Workout): Promise<void> {
  const venueOwner = await findVenueOwner(orm, source, target);
  await deleteAutoCheckIns(orm, venueOwner === source ? target.id : source.id);

  for (const table of [recordings, workoutTags, media, checkIns]) {
    // "or ignore" skips a tag or a venue's check-in that `target` already has.
    await orm.run(
      sql`update or ignore ${table} set "workoutId" = ${target.id} where ${table.workoutId} = ${source.id}`,
    );
  }
  await updateNote(orm, target.id, joinParts([...new Set([target.note, source.note])], '\n\n'));

  await updateWorkout(orm, target.id, {
    venueId: venueOwner.venueId,
    venueMode: venueOwner.venueMode,
    correctedActivityType: target.correctedActivityType ?? source.correctedActivityType,
    correctedDurationSec: target.correctedDurationSec ?? source.correctedDurationSec,
    correctedDistanceM: target.correctedDistanceM ?? source.correctedDistanceM,
  });
  await deleteAutoCheckIns(orm, source.id);
  await deleteWorkoutRow(orm, source.id);
}
