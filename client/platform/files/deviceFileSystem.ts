import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileSystem } from './types';

/** Runs one of the library's synchronous calls so that its exception becomes a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, '');
}

function listDirectory(uri: string): string[] {
  const directory = new Directory(uri);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

function deleteEntry(uri: string): void {
  // `exists` is false for an entry of the other kind.
  [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
}

function getFileSize(uri: string): number | null {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

function readByteRange(uri: string, offset: number, byteCount: number): Uint8Array {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export async function moveFile(sourceUri: string, targetUri: string): Promise<void> {
  await new File(sourceUri).move(new File(targetUri), { overwrite: true });
}

export function createDeviceFileSystem(): FileSystem {
  return {
    documentDirectory: removeTrailingSlash(Paths.document.uri),
    cacheDirectory: removeTrailingSlash(Paths.cache.uri),
    createDirectory: (uri) =>
      runAsync(() => new Directory(uri).create({ intermediates: true, idempotent: true })),
    listDirectory: (uri) => runAsync(() => listDirectory(uri)),
    deleteEntry: (uri) => runAsync(() => deleteEntry(uri)),
    getFileSize: (uri) => runAsync(() => getFileSize(uri)),
    readBytes: async (uri) => new File(uri).bytes(),
    readByteRange: (uri, offset, byteCount) =>
      runAsync(() => readByteRange(uri, offset, byteCount)),
    writeFile: (uri, content) => runAsync(() => new File(uri).write(content)),
    copyFile: async (sourceUri, targetUri) =>
      new File(sourceUri).copy(new File(targetUri), { overwrite: true }),
    moveFile,
    getFreeByteCount: () => runAsync(() => Paths.availableDiskSpace),
  };
}
