// Files outside the app's directories, shaped as the pickers return them.
import { createId } from '@/lib/createId';
import type { PickedDocument } from '@/platform/files/types';
import type { PickedMedia } from '@/platform/media/types';
import type { Adapters } from '@/platform/types';

type Content = string | Uint8Array;

async function writePickedFile(
  { fileSystem }: Adapters,
  name: string,
  content: Content,
): Promise<string> {
  const directory = new URL('picked', fileSystem.cacheDirectory).href;
  const uri = `${directory}/${createId()}-${name}`;
  await fileSystem.createDirectory(directory);
  await fileSystem.writeFile(uri, content);
  return uri;
}

export async function createPickedDocument(
  adapters: Adapters,
  name: string,
  content: Content,
): Promise<PickedDocument> {
  return { uri: await writePickedFile(adapters, name, content), name, byteCount: content.length };
}

/** A photo, or a video when `durationSec` is given. */
export async function createPickedMedia(
  adapters: Adapters,
  {
    content = 'bytes',
    durationSec = null,
  }: { content?: Content; durationSec?: number | null } = {},
): Promise<PickedMedia> {
  const kind = durationSec === null ? 'photo' : 'video';
  const name = kind === 'photo' ? 'photo.jpg' : 'video.mov';
  return { uri: await writePickedFile(adapters, name, content), kind, durationSec };
}
