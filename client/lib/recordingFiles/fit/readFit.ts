import { concatenateBytes } from '../bytes';
import type { Scheduler } from '../scheduler';
import type { FileContent } from '../types';
import { splitChain } from './batches';
import { getFileTypeRefusal } from './fileId';
import { decodeMessages, type FitMessages } from './messages';
import { splitSessions } from './sessions';
import { expandStrapHeartRate } from './strapHeartRate';

async function collectBytes(
  chunks: Iterable<Uint8Array>,
  scheduler: Scheduler,
): Promise<Uint8Array> {
  const collectedChunks: Uint8Array[] = [];
  for (const chunk of chunks) {
    collectedChunks.push(chunk);
    await scheduler.yieldIfDue();
  }
  return concatenateBytes(collectedChunks);
}

/** Reads one FIT file or a chain of them. */
export async function readFit(
  chunks: Iterable<Uint8Array>,
  scheduler: Scheduler,
): Promise<FileContent> {
  const batchedFiles = await splitChain(await collectBytes(chunks, scheduler), scheduler);
  const files: { messages: FitMessages; isDamaged: boolean }[] = [];
  for (const { batches, isDamaged } of batchedFiles) {
    files.push({ messages: await decodeMessages(batches, scheduler), isDamaged });
  }

  // A strap's stored heart rate follows the activity in further files of the chain.
  const strapSamples = expandStrapHeartRate(files.flatMap(({ messages }) => messages.heartRates));
  return {
    recordings: files
      .filter(({ messages }) => !getFileTypeRefusal(messages.fileId))
      .flatMap(({ messages, isDamaged }) => splitSessions(messages, isDamaged))
      .map((recording) => ({ ...recording, strapSamples })),
    isDamaged: files.some(({ isDamaged }) => isDamaged),
    refusalCode: getFileTypeRefusal(files[0]?.messages.fileId),
  };
}
