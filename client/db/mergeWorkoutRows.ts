import { sql } from 'drizzle-orm';
import { joinParts } from '@/lib/text';
import type { Workout } from '@/types/workout';
import { deleteAutoCheckIns } from './checkInRepository';
import type { Orm } from './database';
import { checkIns, media, recordings, workoutTags } from './schema';
import { deleteWorkoutRow, updateNote, updateWorkout } from './workoutRepository';

/** Moves every recording and annotation of `source` to `target`, and deletes `source`. */
export async function mergeWorkoutRows(orm: Orm, source: Workout, target: Workout): Promise<void> {
  for (const table of [recordings, workoutTags, media, checkIns]) {
    // "or ignore" skips a tag or a venue's check-in that `target` already has.
    await orm.run(
      sql`update or ignore ${table} set "workoutId" = ${target.id} where ${table.workoutId} = ${source.id}`,
    );
  }
  await updateNote(orm, target.id, joinParts([...new Set([target.note, source.note])], '\n\n'));

  const hasUserVenue = (workout: Workout): boolean => workout.venueMode === 'fixed';
  const venueOwner = [target, source].find(hasUserVenue) ?? (target.venueId ? target : source);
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
