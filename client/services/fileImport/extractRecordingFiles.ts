import { splitIntoBatches, sumBy } from '@/lib/collections';
import { isArchiveFileName, isRecordingFileName } from '@/lib/recordingFiles/fileTypes';
import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_DECOMPRESSED_BYTES,
} from '@/lib/recordingFiles/limits';
import { REFUSAL_REASONS } from '@/lib/recordingFiles/refusals';
import { getUserMessage, UserFacingError } from '@/lib/UserFacingError';
import type { Adapters } from '@/platform/types';
import type { ZipEntry } from '@/platform/zip/types';
import { ZipError, type ZipErrorCode } from '@/platform/zip/ZipError';
import { assertFreeSpace } from '../temporaryFiles';

/** Bounds the disk space that extraction needs. */
const BATCH_SIZE = 100;

const ZIP_REFUSALS: Record<ZipErrorCode, string> = {
  invalid: REFUSAL_REASONS.damagedArchive,
  extractionFailed: REFUSAL_REASONS.damaged,
  encrypted: 'This zip has a password. Unzip it first.',
  unsafePath: 'This zip points to files outside itself, so Laurel won’t open it.',
};

export type ExtractedFile = { name: string; uri: string } | { name: string; refusal: string };

/** What one picked zip and the zips inside it hold so far. They share the limits. */
export interface ArchiveUsage {
  entryCount: number;
  byteCount: number;
}

function getZipRefusal(error: unknown): string {
  if (error instanceof ZipError) return getUserMessage(error, ZIP_REFUSALS[error.code]);
  throw error;
}

/**
 * Lists an archive's recording files and zips, and adds them to `usage`. Rejects with a
 * `UserFacingError` to refuse the archive.
 */
export async function listRecordingEntries(
  { zip }: Adapters,
  archiveUri: string,
  usage: ArchiveUsage,
): Promise<ZipEntry[]> {
  const allEntries = await zip.listEntries(archiveUri).catch((error: unknown) => {
    throw new UserFacingError(getZipRefusal(error), { cause: error });
  });
  const entries = allEntries.filter(
    ({ path }) => isRecordingFileName(path) || isArchiveFileName(path),
  );
  usage.entryCount += allEntries.length;
  usage.byteCount += sumBy(entries, ({ byteCount }) => byteCount);

  const { tooManyEntries, archiveTooLarge, emptyArchive } = REFUSAL_REASONS;
  if (usage.entryCount > MAX_ARCHIVE_ENTRY_COUNT) throw new UserFacingError(tooManyEntries);
  if (usage.byteCount > MAX_ARCHIVE_BYTES) throw new UserFacingError(archiveTooLarge);
  if (entries.length === 0) throw new UserFacingError(emptyArchive);
  return entries;
}

/** One damaged entry fails its whole call, so a failed batch is repeated one entry at a time. */
async function* extractBatch(
  adapters: Adapters,
  archiveUri: string,
  entries: ZipEntry[],
  outputDirectory: string,
): AsyncGenerator<ExtractedFile, void> {
  await adapters.fileSystem.deleteEntry(outputDirectory);
  await assertFreeSpace(
    adapters.fileSystem,
    sumBy(entries, ({ byteCount }) => byteCount),
  );
  const refusal = await adapters.zip
    .extractEntries(archiveUri, outputDirectory, { paths: entries.map(({ path }) => path) })
    .then(() => null, getZipRefusal);

  for (const entry of entries) {
    if (refusal === null)
      yield { name: entry.path, uri: `${outputDirectory}/${entry.relativeUri}` };
    else if (entries.length === 1) yield { name: entry.path, refusal };
    else yield* extractBatch(adapters, archiveUri, [entry], outputDirectory);
  }
}

/** Yields one result for each entry. A file exists only until the next result is requested. */
export async function* extractRecordingFiles(
  adapters: Adapters,
  archiveUri: string,
  entries: ZipEntry[],
  outputDirectory: string,
): AsyncGenerator<ExtractedFile, void> {
  const isTooLarge = ({ path, byteCount }: ZipEntry): boolean =>
    byteCount > MAX_DECOMPRESSED_BYTES && !isArchiveFileName(path);
  for (const { path } of entries.filter(isTooLarge)) {
    yield { name: path, refusal: REFUSAL_REASONS.contentTooLarge };
  }
  for (const batch of splitIntoBatches(
    entries.filter((entry) => !isTooLarge(entry)),
    BATCH_SIZE,
  )) {
    yield* extractBatch(adapters, archiveUri, batch, outputDirectory);
  }
}
