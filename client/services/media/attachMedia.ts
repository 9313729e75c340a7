import { MAX_MEDIA_COUNT, MAX_VIDEO_DURATION_SEC } from '@/constants/limits';
import { countMedia, insertMedia } from '@/db/mediaRepository';
import { createId } from '@/lib/createId';
import { getUserMessage } from '@/lib/UserFacingError';
import type { PickedMedia } from '@/platform/media/types';
import { MEDIA_DIRECTORY_NAME } from '../diary/diaryFiles';
import type { DiaryStorage } from '../diary/types';
import { assertFreeSpace } from '../temporaryFiles';
import { deleteMediaFiles, resolveMediaUri } from './mediaFiles';

export interface AttachResult {
  addedCount: number;
  /** One message for the user for each item that was left out. */
  rejections: string[];
}

async function storeItem(
  diary: DiaryStorage,
  workoutId: string,
  { uri, kind }: PickedMedia,
): Promise<void> {
  const { fileSystem, mediaLibrary, getCurrentTime } = diary.adapters;
  const id = createId();
  const extension = /\.[a-z0-9]+$/i.exec(uri)?.[0].toLowerCase() ?? '';
  const localUri = `${MEDIA_DIRECTORY_NAME}/${id}${extension}`;
  const thumbUri = `${MEDIA_DIRECTORY_NAME}/${id}-thumbnail.jpg`;
  const fileUri = resolveMediaUri(diary, localUri);

  try {
    // The picker's copy is moved, so only the thumbnail and the row need new space.
    await assertFreeSpace(fileSystem, 0);
    await fileSystem.moveFile(uri, fileUri);
    // An item whose frame cannot be decoded is kept, and shown with a placeholder.
    const hasThumbnail = await mediaLibrary
      .createThumbnail({ uri: fileUri, kind }, resolveMediaUri(diary, thumbUri))
      .then(
        () => true,
        () => false,
      );
    if (!hasThumbnail) await fileSystem.deleteEntry(resolveMediaUri(diary, thumbUri));
    const item = { id, workoutId, kind, localUri, thumbUri: hasThumbnail ? thumbUri : null };
    await diary.database.runTransaction((orm) =>
      insertMedia(orm, { ...item, createdAt: getCurrentTime() }),
    );
  } catch (error) {
    await deleteMediaFiles(diary, { localUri, thumbUri });
    throw error;
  }
}

/** Returns the reason why the item was left out, or null when it was added. */
async function attachItem(
  diary: DiaryStorage,
  workoutId: string,
  item: PickedMedia,
): Promise<string | null> {
  if (Math.round(item.durationSec ?? 0) > MAX_VIDEO_DURATION_SEC) {
    return `Videos can be up to ${MAX_VIDEO_DURATION_SEC / 60} minutes long.`;
  }
  try {
    const mediaCount = await diary.database.runQuery((orm) => countMedia(orm, workoutId));
    if (mediaCount >= MAX_MEDIA_COUNT) {
      return `A workout holds up to ${MAX_MEDIA_COUNT} photos and videos.`;
    }
    await storeItem(diary, workoutId, item);
    return null;
  } catch (error) {
    return getUserMessage(error, `The ${item.kind} couldn’t be saved. Try again.`);
  }
}

/** Moves the picked items into the diary. It keeps those that fit, and reports the others. */
export function attachMedia(
  diary: DiaryStorage,
  workoutId: string,
  items: PickedMedia[],
): Promise<AttachResult> {
  return diary.enqueueMediaTask(async () => {
    const rejections: string[] = [];
    for (const item of items) {
      const rejection = await attachItem(diary, workoutId, item);
      if (rejection === null) continue;
      rejections.push(rejection);
      await diary.adapters.fileSystem.deleteEntry(item.uri);
    }
    return { addedCount: items.length - rejections.length, rejections };
  });
}
