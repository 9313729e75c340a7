import { isZipArchive } from '@/lib/recordingFiles/fileTypes';
import { getUserMessage, UserFacingError } from '@/lib/UserFacingError';
import type { FileSystem, PickedDocument } from '@/platform/files/types';
import { assertFreeSpace, createTemporaryDirectory } from './temporaryFiles';

const ZIP_SIGNATURE_LENGTH = 4;

async function transferDocument(
  fileSystem: FileSystem,
  picked: PickedDocument,
  targetUri: string,
): Promise<void> {
  if (picked.isTemporaryCopy) return fileSystem.moveFile(picked.uri, targetUri);
  await assertFreeSpace(fileSystem, picked.byteCount ?? 0);
  await fileSystem.copyFile(picked.uri, targetUri);
}

/** Deletes the picker's copy of a document, and never the user's original. */
export async function deleteTemporaryCopy(
  fileSystem: FileSystem,
  picked: PickedDocument,
): Promise<void> {
  if (picked.isTemporaryCopy) await fileSystem.deleteEntry(picked.uri);
}

/** Puts a picked document in a temporary directory, which is deleted when `task` settles. */
export async function withLocalCopy<Result>(
  fileSystem: FileSystem,
  picked: PickedDocument,
  task: (uri: string, temporaryDirectory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(fileSystem);
  try {
    const uri = `${directory}/document`;
    await transferDocument(fileSystem, picked, uri).catch((error: unknown) => {
      const message = getUserMessage(
        error,
        'This file couldn’t be opened. If it’s in the cloud, download it first.',
      );
      throw new UserFacingError(message, { cause: error });
    });
    return await task(uri, directory);
  } finally {
    await fileSystem.deleteEntry(directory);
    await deleteTemporaryCopy(fileSystem, picked);
  }
}

export async function isZipFile(fileSystem: FileSystem, uri: string): Promise<boolean> {
  return isZipArchive(await fileSystem.readByteRange(uri, 0, ZIP_SIGNATURE_LENGTH));
}
