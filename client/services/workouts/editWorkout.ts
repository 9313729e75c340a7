import { getWorkout, updateNote, updateWorkout } from '@/db/workoutRepository';
import { createId } from '@/lib/createId';
import { joinParts } from '@/lib/text';
import { MS_PER_SEC } from '@/lib/time';
import type { Corrections, ManualWorkout, ReportedRecording } from '@/types/workout';
import type { DiaryStorage } from '../diary/types';
import { refreshWorkout } from '../recordings/refreshWorkout';
import { storeRecording } from '../recordings/storeRecording';
import { runWorkoutTransaction } from '../writeContext';

export interface ManualWorkoutResult {
  workoutId: string;
  /** True when a device had already recorded this workout. */
  isMerged: boolean;
}

export function addManualWorkout(
  diary: DiaryStorage,
  { note, ...figures }: ManualWorkout,
): Promise<ManualWorkoutResult> {
  const recording: ReportedRecording = {
    ...figures,
    origin: 'manual',
    sourceId: 'manual',
    sourceName: 'Added by you',
    externalId: createId(),
    healthUuid: null,
    healthReadId: null,
    end: figures.start + figures.durationSec * MS_PER_SEC,
    utcOffsetSec: null,
    avgHr: null,
    maxHr: null,
    hasDeviceTotals: false,
  };
  return runWorkoutTransaction(diary, async (orm, context) => {
    const result = await storeRecording(orm, recording, context);
    if (result.outcome === 'deletedByUser')
      throw new Error('A manual recording matched a tombstone');
    const workout = await getWorkout(orm, result.recording.workoutId);
    await updateNote(orm, workout.id, joinParts([workout.note, note], '\n\n'));
    return { workoutId: workout.id, isMerged: result.outcome === 'merged' };
  });
}

/** Replaces a workout's corrections. `NO_CORRECTIONS` reverts it to the recorded figures. */
export function correctWorkout(
  diary: DiaryStorage,
  workoutId: string,
  corrections: Corrections,
): Promise<void> {
  return runWorkoutTransaction(diary, async (orm, context) => {
    await updateWorkout(orm, workoutId, corrections);
    await refreshWorkout(orm, workoutId, context);
  });
}
