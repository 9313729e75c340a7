import type { Orm } from '@/db/database';
import { mergeWorkoutRows } from '@/db/mergeWorkoutRows';
import { findRecording, listRelatedRecordings, updateRecording } from '@/db/recordingRepository';
import { getWorkout } from '@/db/workoutRepository';
import { findReplacement } from '@/lib/recordings/matching';
import type { WriteContext } from '../writeContext';
import { refreshWorkout } from './refreshWorkout';

/** Records that the health store deleted these recordings. Their workouts keep every annotation. */
export async function markRemoved(
  orm: Orm,
  recordingIds: number[],
  context: WriteContext,
): Promise<void> {
  for (const id of recordingIds) await updateRecording(orm, id, { isRemoved: true });

  for (const id of recordingIds) {
    // Read inside the loop, because an earlier merge may have moved the recording.
    const recording = await findRecording(orm, id);
    if (!recording) continue;
    const replacement = findReplacement(recording, await listRelatedRecordings(orm, recording));
    if (replacement && replacement.workoutId !== recording.workoutId) {
      const source = await getWorkout(orm, replacement.workoutId);
      await mergeWorkoutRows(orm, source, await getWorkout(orm, recording.workoutId));
    }
    await refreshWorkout(orm, recording.workoutId, context);
  }
}
