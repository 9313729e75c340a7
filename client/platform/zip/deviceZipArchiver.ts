import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ProgressListener, ZipArchiver } from './types';
import { createZipEntry } from './zipEntry';
import { ZipError } from './ZipError';

// The library strips the scheme but passes percent-escapes to the operating system undecoded.
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress?: ProgressListener,
): Promise<void> {
  let reportedFraction = 0;
  // Android's total grows with each source, and both platforms emit 0 after a failure.
  const subscription = subscribe(({ progress }) => {
    if (progress > reportedFraction) {
      reportedFraction = progress;
      onProgress?.(progress);
    }
  });
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export function createDeviceZipArchiver(): ZipArchiver {
  return {
    async createArchive(sourceUris, archiveUri, onProgress) {
      const sourcePaths = sourceUris.map(convertUriToPath);
      // Photos and videos are already compressed, so a higher level would only cost time.
      await runWithProgress(
        () => zip(sourcePaths, convertUriToPath(archiveUri), BEST_SPEED),
        onProgress,
      );
    },

    async listEntries(archiveUri) {
      // The error code is ignored: iOS reports an unreadable archive as ERR_FILE_NOT_FOUND.
      const entries = await listContents(convertUriToPath(archiveUri)).catch((cause: unknown) => {
        throw new ZipError('invalid', `Cannot read a zip archive at ${archiveUri}`, { cause });
      });
      if (entries.some((entry) => entry.isEncrypted)) {
        throw new ZipError('encrypted', `The archive at ${archiveUri} has encrypted entries`);
      }
      return entries
        .filter((entry) => !entry.isDirectory)
        .map((entry) => createZipEntry(entry.path, entry.size));
    },

    async extractEntries(archiveUri, targetDirectory, { paths, onProgress } = {}) {
      // The library rejects an empty selection.
      if (paths?.length === 0) return;
      const archivePath = convertUriToPath(archiveUri);
      const targetPath = convertUriToPath(targetDirectory);
      try {
        await runWithProgress(() => unzip(archivePath, targetPath, { entries: paths }), onProgress);
      } catch (cause) {
        throw new ZipError('extractionFailed', `Cannot extract ${archiveUri}`, { cause });
      }
    },
  };
}
