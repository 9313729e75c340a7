import type { FileRecording } from '@/types/recording';
import { readChunks } from './chunks';
import { isFitFile, isZipArchive } from './fileTypes';
import { readFit } from './fit/readFit';
import { MAX_FILE_BYTES } from './limits';
import { REFUSAL_REASONS, RefusalError } from './refusals';
import { resolveRecording } from './resolveRecording';
import { createScheduler, type Scheduler } from './scheduler';
import type { FileContent } from './types';
import { checkPointCount } from './xml/checkPointCount';
import { readXml } from './xml/readXml';

/** `recovered`: part of the file was unreadable. `reason` is a sentence for the athlete. */
export type RecordingFileResult =
  | { status: 'complete' | 'recovered'; recordings: FileRecording[] }
  | { status: 'refused'; reason: string };

async function readContent(bytes: Uint8Array, scheduler: Scheduler): Promise<FileContent> {
  if (bytes.length === 0) throw new RefusalError('empty');
  if (bytes.length > MAX_FILE_BYTES) throw new RefusalError('fileTooLarge');

  const headerBytes = readChunks(bytes).next().value;
  if (!headerBytes) throw new RefusalError('damaged');
  if (isZipArchive(headerBytes)) throw new RefusalError('nestedArchive');
  if (isFitFile(headerBytes)) return readFit(readChunks(bytes), scheduler);

  await checkPointCount(bytes, scheduler);
  return readXml(readChunks(bytes), scheduler);
}

async function resolveContent(
  content: FileContent,
  scheduler: Scheduler,
): Promise<RecordingFileResult> {
  const recordings: FileRecording[] = [];
  let { refusalCode, isDamaged: hasLostData } = content;
  for (const rawRecording of content.recordings) {
    await scheduler.yieldIfDue();
    const resolution = resolveRecording(rawRecording);
    if (resolution.status !== 'refused') {
      recordings.push(resolution.recording);
      hasLostData ||= resolution.status === 'recovered';
    } else if (resolution.code !== 'noWorkout') {
      refusalCode ??= resolution.code;
      hasLostData = true;
    }
  }
  if (recordings.length === 0) {
    throw new RefusalError(refusalCode ?? (content.isDamaged ? 'damaged' : 'noWorkout'));
  }
  return { status: hasLostData ? 'recovered' : 'complete', recordings };
}

/** Reads a GPX, TCX or FIT file, gzipped or not, and detects which by content. Never rejects. */
export async function readRecordingFile(bytes: Uint8Array): Promise<RecordingFileResult> {
  const scheduler = createScheduler();
  try {
    return await resolveContent(await readContent(bytes, scheduler), scheduler);
  } catch (error) {
    // The parsing libraries throw untyped errors on malformed input.
    const code = error instanceof RefusalError ? error.code : 'damaged';
    return { status: 'refused', reason: REFUSAL_REASONS[code] };
  }
}
