import { deleteMediaRow, listMediaUris } from '@/db/mediaRepository';
import type { Media } from '@/types/media';
import { MEDIA_DIRECTORY_NAME } from '../diary/diaryFiles';
import type { DiaryStorage } from '../diary/types';

export function resolveMediaUri({ directory }: DiaryStorage, relativeUri: string): string {
  return `${directory}/${relativeUri}`;
}

export function shareMedia(diary: DiaryStorage, { localUri, kind }: Media): Promise<void> {
  return diary.adapters.sharing.shareFile(
    resolveMediaUri(diary, localUri),
    kind === 'video' ? 'video/*' : 'image/*',
  );
}

export async function deleteMediaFiles(
  diary: DiaryStorage,
  { localUri, thumbUri }: Pick<Media, 'localUri' | 'thumbUri'>,
): Promise<void> {
  const { fileSystem } = diary.adapters;
  await fileSystem.deleteEntry(resolveMediaUri(diary, localUri));
  if (thumbUri) await fileSystem.deleteEntry(resolveMediaUri(diary, thumbUri));
}

/** Deletes the files after the commit, so that a row never points to a deleted file. */
export function removeMedia(diary: DiaryStorage, item: Media): Promise<void> {
  return diary.enqueueMediaTask(async () => {
    await diary.database.runTransaction((orm) => deleteMediaRow(orm, item.id));
    await deleteMediaFiles(diary, item);
  });
}

/** Deletes the files that a crash left without a row. */
export function deleteOrphanedMedia(diary: DiaryStorage): Promise<void> {
  const { fileSystem } = diary.adapters;
  return diary.enqueueMediaTask(async () => {
    const referencedUris = new Set(await diary.database.runQuery(listMediaUris));
    const fileNames = await fileSystem.listDirectory(resolveMediaUri(diary, MEDIA_DIRECTORY_NAME));
    for (const fileName of fileNames) {
      const relativeUri = `${MEDIA_DIRECTORY_NAME}/${fileName}`;
      if (!referencedUris.has(relativeUri))
        await fileSystem.deleteEntry(resolveMediaUri(diary, relativeUri));
    }
  });
}
