// Prints what the app reads from a GPX, TCX, FIT or zip file: npm run -s inspect -- FILE
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';
import { isRecordingFileName, isZipArchive } from '@/lib/recordingFiles/fileTypes';
import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_DECOMPRESSED_BYTES,
} from '@/lib/recordingFiles/limits';
import { readRecordingFile } from '@/lib/recordingFiles/readRecordingFile';
import { REFUSAL_REASONS } from '@/lib/recordingFiles/refusals';
import type { FileRecording } from '@/types/recording';

function extractEntries(bytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw new Error(REFUSAL_REASONS.damagedArchive, { cause });
  }
}

/** Checks the archive's limits against its directory, without decompressing any entry. */
function listRecordingEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  extractEntries(bytes, (entry) => {
    entries.push(entry);
    return false;
  });
  const byteCount = entries.reduce((sum, { originalSize }) => sum + originalSize, 0);
  if (entries.length > MAX_ARCHIVE_ENTRY_COUNT) throw new Error(REFUSAL_REASONS.tooManyEntries);
  if (byteCount > MAX_ARCHIVE_BYTES) throw new Error(REFUSAL_REASONS.archiveTooLarge);
  return entries.filter(({ name }) => isRecordingFileName(name));
}

/** Prints the reason for each refused entry, and continues with the others. */
async function readArchive(bytes: Uint8Array): Promise<FileRecording[]> {
  const entries = listRecordingEntries(bytes);
  if (entries.length === 0) throw new Error(REFUSAL_REASONS.emptyArchive);
  const contents = extractEntries(
    bytes,
    ({ name, originalSize }) => isRecordingFileName(name) && originalSize <= MAX_DECOMPRESSED_BYTES,
  );

  const recordings: FileRecording[] = [];
  for (const { name } of entries) {
    const content = contents[name];
    if (!content) {
      console.error(`${name}: ${REFUSAL_REASONS.contentTooLarge}`);
      continue;
    }
    const result = await readRecordingFile(content);
    if (result.status === 'refused') console.error(`${name}: ${result.reason}`);
    else recordings.push(...result.recordings);
  }
  if (recordings.length === 0) throw new Error(REFUSAL_REASONS.noWorkout);
  return recordings;
}

async function readRecordings(bytes: Uint8Array): Promise<FileRecording[]> {
  if (isZipArchive(bytes)) return readArchive(bytes);
  const result = await readRecordingFile(bytes);
  if (result.status === 'refused') throw new Error(result.reason);
  if (result.status === 'recovered')
    console.error('Partly recovered: some of this file is unreadable.');
  return result.recordings;
}

async function inspectFile(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s inspect -- FILE');
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const recordings = await readRecordings(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));
  const summaries = recordings.map((recording) => ({
    activityType: recording.activityType,
    start: new Date(recording.start).toISOString(),
    durationSec: recording.durationSec,
    distanceM: recording.distanceM,
    routePointCount: recording.route.length,
    heartRateSampleCount: recording.heartRateSamples.length,
  }));
  console.log(JSON.stringify(summaries, null, 2));
}

inspectFile(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
