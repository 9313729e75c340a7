import { createId } from '@/lib/createId';
import { DISK_FULL_MESSAGE, UserFacingError } from '@/lib/UserFacingError';
import { TEMPORARY_DIRECTORY_NAME } from '@/platform/files/cacheDirectories';
import type { FileSystem } from '@/platform/files/types';

/** Left free for the database's own writes. */
const RESERVED_BYTE_COUNT = 20_000_000;

function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/${TEMPORARY_DIRECTORY_NAME}`;
}

export async function createTemporaryDirectory(fileSystem: FileSystem): Promise<string> {
  const directory = `${getTemporaryRoot(fileSystem)}/${createId()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}

/** Runs when a diary opens, because a receiver can read a shared file after the sheet closes. */
export function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deleteEntry(getTemporaryRoot(fileSystem));
}

export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  if ((await fileSystem.getFreeByteCount()) < byteCount + RESERVED_BYTE_COUNT) {
    throw new UserFacingError(DISK_FULL_MESSAGE);
  }
}
