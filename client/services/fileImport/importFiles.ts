import { isArchiveFileName } from '@/lib/recordingFiles/fileTypes';
import { MAX_ARCHIVE_BYTES, MAX_FILE_BYTES } from '@/lib/recordingFiles/limits';
import { readRecordingFile } from '@/lib/recordingFiles/readRecordingFile';
import { REFUSAL_REASONS } from '@/lib/recordingFiles/refusals';
import { getUserMessage, UserFacingError } from '@/lib/UserFacingError';
import type { PickedDocument } from '@/platform/files/types';
import type { DiaryStorage } from '../diary/types';
import { deleteTemporaryCopy, isZipFile, withLocalCopy } from '../pickedDocuments';
import type { StoreResult } from '../recordings/storeRecording';
import {
  type ArchiveUsage,
  extractRecordingFiles,
  listRecordingEntries,
} from './extractRecordingFiles';
import { storeFileRecordings } from './storeFileRecordings';

export type FileResult =
  | { name: string; isRecovered: boolean; outcomes: StoreResult['outcome'][] }
  | { name: string; refusal: string };

export interface FileImportProgress {
  completedCount: number;
  /** Grows when an archive is opened. */
  totalCount: number;
}

export interface FileImportOptions {
  /** Aborting ends the import after the current file; the files before it stay. */
  signal?: AbortSignal;
  onProgress?: (progress: FileImportProgress) => void;
}

interface Archive {
  uri: string;
  /** 0 for a picked zip, and 1 for a zip inside it. */
  depth: number;
  usage: ArchiveUsage;
}

/** Garmin's account export keeps its recordings in zips inside the zip. */
const MAX_ARCHIVE_DEPTH = 1;

function createRefusal(name: string, error: unknown): FileResult {
  return { name, refusal: getUserMessage(error, 'This workout couldn’t be saved. Try again.') };
}

async function importFile(diary: DiaryStorage, name: string, uri: string): Promise<FileResult> {
  const { fileSystem, getCurrentTime } = diary.adapters;
  try {
    const byteCount = await fileSystem.getFileSize(uri);
    if (byteCount === null) return { name, refusal: REFUSAL_REASONS.damaged };
    if (byteCount > MAX_FILE_BYTES) return { name, refusal: REFUSAL_REASONS.fileTooLarge };

    const content = await readRecordingFile(await fileSystem.readBytes(uri));
    if (content.status === 'refused') return { name, refusal: content.reason };
    if (content.recordings.some(({ start }) => start > getCurrentTime())) {
      return { name, refusal: REFUSAL_REASONS.futureStart };
    }
    const outcomes = await storeFileRecordings(diary, content.recordings);
    return { name, isRecovered: content.status === 'recovered', outcomes };
  } catch (error) {
    return createRefusal(name, error);
  }
}

/** Imports recording files and zips of them. One bad file never stops the rest. */
export async function importFiles(
  diary: DiaryStorage,
  pickedDocuments: PickedDocument[],
  { signal, onProgress }: FileImportOptions = {},
): Promise<FileResult[]> {
  const { adapters } = diary;
  const results: FileResult[] = [];
  let totalCount = pickedDocuments.length;

  function addResult(result: FileResult): void {
    results.push(result);
    onProgress?.({ completedCount: results.length, totalCount });
  }

  async function importArchive(
    { uri, depth, usage }: Archive,
    temporaryDirectory: string,
  ): Promise<void> {
    const entries = await listRecordingEntries(adapters, uri, usage);
    const outputDirectory = `${temporaryDirectory}/entries-${depth}`;
    totalCount += entries.length - 1;

    for await (const file of extractRecordingFiles(adapters, uri, entries, outputDirectory)) {
      if (signal?.aborted) return;
      const { name } = file;
      if ('refusal' in file) {
        addResult(file);
      } else if (!isArchiveFileName(name)) {
        addResult(await importFile(diary, name, file.uri));
      } else if (depth === MAX_ARCHIVE_DEPTH) {
        addResult({ name, refusal: REFUSAL_REASONS.nestedArchive });
      } else {
        await importArchive({ uri: file.uri, depth: depth + 1, usage }, temporaryDirectory).catch(
          (error: unknown) => addResult(createRefusal(name, error)),
        );
      }
    }
  }

  async function importDocument(picked: PickedDocument): Promise<void> {
    if (signal?.aborted) return deleteTemporaryCopy(adapters.fileSystem, picked);
    // Only the name is known before the copy, which would take minutes for a large video.
    const isArchive = /\.zip$/i.test(picked.name);
    if ((picked.byteCount ?? 0) > (isArchive ? MAX_ARCHIVE_BYTES : MAX_FILE_BYTES)) {
      await deleteTemporaryCopy(adapters.fileSystem, picked);
      throw new UserFacingError(REFUSAL_REASONS[isArchive ? 'archiveTooLarge' : 'fileTooLarge']);
    }
    await withLocalCopy(adapters.fileSystem, picked, async (uri, temporaryDirectory) => {
      if (await isZipFile(adapters.fileSystem, uri)) {
        const usage = { entryCount: 0, byteCount: 0 };
        await importArchive({ uri, depth: 0, usage }, temporaryDirectory);
      } else {
        addResult(await importFile(diary, picked.name, uri));
      }
    });
  }

  onProgress?.({ completedCount: 0, totalCount });
  for (const picked of pickedDocuments) {
    await importDocument(picked).catch((error: unknown) =>
      addResult(createRefusal(picked.name, error)),
    );
  }
  return results;
}
