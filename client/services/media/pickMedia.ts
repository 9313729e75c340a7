import { MAX_MEDIA_COUNT } from '@/constants/limits';
import { countMedia } from '@/db/mediaRepository';
import { UserFacingError } from '@/lib/UserFacingError';
import type { DiaryStorage } from '../diary/types';
import { attachMedia, type AttachResult } from './attachMedia';

/** Holds the workout's id while the picker is open, because Android may destroy the activity. */
export const PENDING_PICK_KEY = 'pendingMediaWorkoutId';

export async function pickMedia(diary: DiaryStorage, workoutId: string): Promise<AttachResult> {
  const { keyValueStore, mediaLibrary } = diary.adapters;
  const freeCount =
    MAX_MEDIA_COUNT - (await diary.database.runQuery((orm) => countMedia(orm, workoutId)));
  if (freeCount <= 0) throw new UserFacingError('Remove a photo or video to add another.');

  await keyValueStore.setItem(PENDING_PICK_KEY, workoutId);
  try {
    return await attachMedia(diary, workoutId, await mediaLibrary.pickMedia(freeCount));
  } finally {
    await keyValueStore.removeItem(PENDING_PICK_KEY);
  }
}

/** Attaches a selection that the user completed after the app was destroyed. */
export async function resumePendingPick(diary: DiaryStorage): Promise<AttachResult | null> {
  const { keyValueStore, mediaLibrary } = diary.adapters;
  const workoutId = await keyValueStore.getItem(PENDING_PICK_KEY);
  if (workoutId === null) return null;
  await keyValueStore.removeItem(PENDING_PICK_KEY);
  return attachMedia(diary, workoutId, await mediaLibrary.getPendingMedia());
}
