import type { Orm } from '@/db/database';
import { mergeWorkoutRows } from '@/db/mergeWorkoutRows';
import { listWorkoutRecordings } from '@/db/recordingRepository';
import { getWorkout } from '@/db/workoutRepository';
import { canMergeWorkouts, isSameWorkout } from '@/lib/recordings/matching';
import type { Recording } from '@/types/workout';

/**
 * Merges into the workout of a new or changed `recording` each other workout that it matches. The
 * caller refreshes the workout afterwards.
 */
export async function mergeMatchingWorkouts(
  orm: Orm,
  recording: Recording,
  candidates: readonly Recording[],
): Promise<void> {
  const targetId = recording.workoutId;
  const matchingIds = candidates
    .filter((other) => other.workoutId !== targetId && isSameWorkout(other, recording))
    .map(({ workoutId }) => workoutId);

  for (const matchingId of new Set(matchingIds)) {
    const canMerge = canMergeWorkouts(
      await listWorkoutRecordings(orm, matchingId),
      await listWorkoutRecordings(orm, targetId),
    );
    if (!canMerge) continue;
    await mergeWorkoutRows(orm, await getWorkout(orm, matchingId), await getWorkout(orm, targetId));
  }
}
