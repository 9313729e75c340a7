import { and, between, desc, eq, gte, isNotNull, isNull, lt } from 'drizzle-orm';
import { MAX_WORKOUT_DURATION_SEC } from '@/constants/limits';
import type { WorkoutStart } from '@/lib/checkIns/findMatchingVenue';
import { foldForSearch } from '@/lib/text';
import { MS_PER_SEC } from '@/lib/time';
import type { Timestamp } from '@/types/time';
import type { Workout, WorkoutSummary } from '@/types/workout';
import type { Orm } from './database';
import { workouts } from './schema';

export function findWorkout(orm: Orm, workoutId: string): Promise<Workout | undefined> {
  return orm.select().from(workouts).where(eq(workouts.id, workoutId)).get();
}

export async function getWorkout(orm: Orm, workoutId: string): Promise<Workout> {
  const workout = await findWorkout(orm, workoutId);
  if (!workout) throw new RangeError(`No workout has workoutId ${workoutId}`);
  return workout;
}

export async function insertWorkout(
  orm: Orm,
  workout: WorkoutSummary & Pick<Workout, 'id' | 'importedAt'>,
): Promise<void> {
  await orm.insert(workouts).values(workout);
}

export async function updateWorkout(
  orm: Orm,
  workoutId: string,
  changes: Partial<Omit<Workout, 'id' | 'note'>>,
): Promise<void> {
  await orm.update(workouts).set(changes).where(eq(workouts.id, workoutId));
}

export async function updateNote(orm: Orm, workoutId: string, note: string): Promise<void> {
  const updatedRows = await orm
    .update(workouts)
    .set({ note, searchNote: foldForSearch(note) })
    .where(eq(workouts.id, workoutId))
    .returning({ id: workouts.id });
  // An import can merge a workout into another while its note is being edited.
  if (updatedRows.length === 0) throw new RangeError(`No workout has workoutId ${workoutId}`);
}

export async function deleteWorkoutRow(orm: Orm, workoutId: string): Promise<void> {
  await orm.delete(workouts).where(eq(workouts.id, workoutId));
}

export function listOverlappingWorkouts(
  orm: Orm,
  from: Timestamp,
  until: Timestamp,
): Promise<Workout[]> {
  const earliestStart = from - MAX_WORKOUT_DURATION_SEC * MS_PER_SEC;
  return orm
    .select()
    .from(workouts)
    .where(and(between(workouts.start, earliestStart, until), gte(workouts.end, from)));
}

/** Lists the workouts that have no venue and still accept an automatic check-in. */
export function listUnmatchedWorkouts(orm: Orm): Promise<(WorkoutStart & { id: string })[]> {
  const { id, start, utcOffsetSec, startLat, startLon } = workouts;
  return orm
    .select({ id, start, utcOffsetSec, startLat, startLon })
    .from(workouts)
    .where(and(isNull(workouts.venueId), eq(workouts.venueMode, 'automatic')));
}

export function listRecentRoutedWorkouts(orm: Orm, limit: number): Promise<Workout[]> {
  return orm
    .select()
    .from(workouts)
    .where(isNotNull(workouts.startLat))
    .orderBy(desc(workouts.start))
    .limit(limit);
}

export async function listIdsWithOldAnalysis(orm: Orm, currentVersion: number): Promise<string[]> {
  const rows = await orm
    .select({ id: workouts.id })
    .from(workouts)
    .where(
      and(isNotNull(workouts.routeRecordingId), lt(workouts.routeAnalysisVersion, currentVersion)),
    );
  return rows.map(({ id }) => id);
}
