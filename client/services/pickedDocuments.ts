import { isZipArchive } from '@/lib/recordingFiles/fileTypes';
import { getUserMessage, UserFacingError } from '@/lib/UserFacingError';
import type { FileSystem, PickedDocument } from '@/platform/files/types';
import { assertFreeSpace, createTemporaryDirectory } from './temporaryFiles';

const ZIP_SIGNATURE_LENGTH = 4;

/** Copies a picked document into a temporary directory, which is deleted when `task` settles. */
export async function withLocalCopy<Result>(
  fileSystem: FileSystem,
  picked: PickedDocument,
  task: (uri: string, temporaryDirectory: string) => Promise<Result>,
): Promise<Result> {
  await assertFreeSpace(fileSystem, picked.byteCount ?? 0);
  const directory = await createTemporaryDirectory(fileSystem);
  try {
    const uri = `${directory}/document`;
    await fileSystem.copyFile(picked.uri, uri).catch((error: unknown) => {
      const message = getUserMessage(
        error,
        'This file couldn’t be opened. If it’s in the cloud, download it first.',
      );
      throw new UserFacingError(message, { cause: error });
    });
    return await task(uri, directory);
  } finally {
    await fileSystem.deleteEntry(directory);
  }
}

export async function isZipFile(fileSystem: FileSystem, uri: string): Promise<boolean> {
  return isZipArchive(await fileSystem.readByteRange(uri, 0, ZIP_SIGNATURE_LENGTH));
}
