import { deleteAutoCheckIns } from '@/db/checkInRepository';
import { listMedia } from '@/db/mediaRepository';
import { listWorkoutRecordings } from '@/db/recordingRepository';
import { insertTombstone } from '@/db/tombstoneRepository';
import { deleteWorkoutRow } from '@/db/workoutRepository';
import type { DiaryStorage } from '../diary/types';
import { deleteMediaFiles } from '../media/mediaFiles';

/** Deletes a workout with its annotations and media files, and stops imports from restoring it. */
export function deleteWorkout(diary: DiaryStorage, workoutId: string): Promise<void> {
  return diary.enqueueMediaTask(async () => {
    const deletedMedia = await diary.database.runTransaction(async (orm) => {
      const mediaItems = await listMedia(orm, workoutId);
      for (const recording of await listWorkoutRecordings(orm, workoutId)) {
        if (recording.origin !== 'manual') await insertTombstone(orm, recording);
      }
      await deleteAutoCheckIns(orm, workoutId);
      await deleteWorkoutRow(orm, workoutId);
      return mediaItems;
    });
    for (const item of deletedMedia) await deleteMediaFiles(diary, item);
  });
}
