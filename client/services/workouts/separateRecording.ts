import { findRecording, updateRecording } from '@/db/recordingRepository';
import { insertWorkout } from '@/db/workoutRepository';
import { createId } from '@/lib/createId';
import { NO_CORRECTIONS, resolveWorkoutSummary } from '@/lib/recordings/resolveWorkoutSummary';
import type { DiaryStorage } from '../diary/types';
import { refreshWorkout } from '../recordings/refreshWorkout';
import { runWorkoutTransaction } from '../writeContext';

/** Moves one recording of a merged workout into a workout of its own; the annotations stay. */
export function separateRecording(diary: DiaryStorage, recordingId: number): Promise<void> {
  return runWorkoutTransaction(diary, async (orm, context) => {
    const recording = await findRecording(orm, recordingId);
    if (!recording) throw new RangeError(`No recording has recordingId ${recordingId}`);

    const workoutId = createId();
    const summary = resolveWorkoutSummary([recording], NO_CORRECTIONS);
    await insertWorkout(orm, { ...summary, id: workoutId, importedAt: context.currentTime });
    await updateRecording(orm, recordingId, { workoutId, isKeptSeparate: true });
    await refreshWorkout(orm, recording.workoutId, context);
    await refreshWorkout(orm, workoutId, context);
  });
}
