import { concatenateBytes } from '../bytes';
import { isFitFile } from '../fileTypes';
import { MAX_POINT_COUNT } from '../limits';
import { RefusalError } from '../refusals';
import type { Scheduler } from '../scheduler';
import { updateChecksum } from './checksum';
import { FrameScanner, type Definition, type Frame } from './frames';

const MIN_HEADER_LENGTH = 12;
const DATA_LENGTH_OFFSET = 4;
const CHECKSUM_LENGTH = 2;
const BATCH_BYTES = 8 * 1024;
const RECORD_MESSAGE_NUMBER = 20;
const FIELD_DESCRIPTION_MESSAGE_NUMBER = 206;
/** Devices write several other messages for each point. */
const MAX_MESSAGE_COUNT = 6 * MAX_POINT_COUNT;
/** Bounds a run of messages without a full timestamp, which must be decoded in one call. */
const MAX_BATCH_MESSAGE_COUNT = 200_000;
const MAX_CHAINED_FILE_COUNT = 10_000;

/** One file of a chain. Each batch is a small, self-contained FIT file. */
export interface BatchedFile {
  batches: ArrayBuffer[];
  byteCount: number;
  isDamaged: boolean;
}

interface MessageCounts {
  total: number;
  records: number;
}

function countMessage({ definition }: Frame, counts: MessageCounts): void {
  counts.total++;
  if (definition.messageNumber === RECORD_MESSAGE_NUMBER) counts.records++;
  if (counts.records > MAX_POINT_COUNT || counts.total > MAX_MESSAGE_COUNT) {
    throw new RefusalError('tooManyPoints');
  }
}

function encodeBatch(header: Uint8Array, frames: Frame[]): ArrayBuffer {
  const parts = [header];
  const writtenDefinitions = new Set<Definition>();
  for (const { definition, bytes } of frames) {
    // Once described, a developer field overwrites the native field of the same name.
    if (definition.messageNumber === FIELD_DESCRIPTION_MESSAGE_NUMBER) continue;
    if (!writtenDefinitions.has(definition)) parts.push(definition.bytes);
    writtenDefinitions.add(definition);
    parts.push(bytes);
  }
  const { buffer } = concatenateBytes(parts);
  new DataView(buffer).setUint32(DATA_LENGTH_OFFSET, buffer.byteLength - header.length, true);
  return buffer;
}

async function splitFile(
  bytes: Uint8Array,
  counts: MessageCounts,
  scheduler: Scheduler,
): Promise<BatchedFile> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const header = bytes.subarray(0, Math.max(MIN_HEADER_LENGTH, view.getUint8(0)));
  const dataLength = view.getUint32(DATA_LENGTH_OFFSET, true);
  // A device writes the data length last, so it is 0 after a power loss.
  const dataEnd = dataLength === 0 ? bytes.length : header.length + dataLength;
  const data = bytes.subarray(header.length, dataEnd);

  const scanner = new FrameScanner(data);
  const batches: ArrayBuffer[] = [];
  let pendingFrames: Frame[] = [];
  let checksum = updateChecksum(0, header);
  while (scanner.hasMore && pendingFrames.length < MAX_BATCH_MESSAGE_COUNT) {
    const startOffset = scanner.offset;
    const frames = scanner.readFrames(BATCH_BYTES);
    checksum = updateChecksum(checksum, data.subarray(startOffset, scanner.offset));
    // A batch starts with a full timestamp, since compressed ones are relative to it.
    const boundaryFrame = frames.find((frame) => frame.hasFullTimestamp);
    for (const frame of frames) {
      countMessage(frame, counts);
      if (frame === boundaryFrame) {
        batches.push(encodeBatch(header, pendingFrames));
        pendingFrames = [];
      }
      pendingFrames.push(frame);
    }
    await scheduler.yieldIfDue();
  }
  batches.push(encodeBatch(header, pendingFrames));

  const byteCount = dataEnd + CHECKSUM_LENGTH;
  const isComplete = scanner.offset === data.length && byteCount <= bytes.length;
  return {
    batches,
    byteCount,
    isDamaged: !isComplete || view.getUint16(dataEnd, true) !== checksum,
  };
}

/**
 * Splits each file of a chain into batches of complete messages. fit-file-parser decodes its whole
 * input in one blocking call, and returns nothing when the input is truncated.
 */
export async function splitChain(bytes: Uint8Array, scheduler: Scheduler): Promise<BatchedFile[]> {
  const files: BatchedFile[] = [];
  const counts = { total: 0, records: 0 };
  let remainingBytes = bytes;
  while (isFitFile(remainingBytes)) {
    if (files.length === MAX_CHAINED_FILE_COUNT) throw new RefusalError('damaged');
    const file = await splitFile(remainingBytes, counts, scheduler);
    files.push(file);
    remainingBytes = remainingBytes.subarray(file.byteCount);
  }
  return files;
}
