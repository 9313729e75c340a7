import { FitEncoder } from 'fit-file-parser';
import { SAMPLE_FILE_START } from '@dev/sampleData/recordingFiles/points';
import { createSampleFile } from '@dev/sampleData/recordingFiles/sampleFiles';
import { concatenateBytes } from '../bytes';
import { MAX_POINT_COUNT } from '../limits';
import { readRecordingFile } from '../readRecordingFile';
import { REFUSAL_REASONS } from '../refusals';

/** Defines local type 1 as a big-endian record whose only field is the heart rate. */
const HEART_RATE_DEFINITION = [0x41, 0, 1, 0, 20, 1, 3, 1, 2];

/** Appends raw messages to a file with one point, and leaves it unterminated. */
function createUnterminatedFile(messageBytes) {
  const bytes = concatenateBytes([
    createSampleFile('fit', 1).subarray(0, -2),
    Uint8Array.from(messageBytes),
  ]);
  return bytes.fill(0, 4, 8);
}

function encodeCompressedRecords(recordCount, fieldBytes) {
  const startSec = FitEncoder.toFitTimestamp(new Date(SAMPLE_FILE_START));
  return Array.from({ length: recordCount }, (_, index) => [
    0xa0 | ((startSec + index + 1) % 32),
    ...fieldBytes,
  ]).flat();
}

it('keeps compressed timestamps across the batch size', async () => {
  const bytes = createUnterminatedFile([
    ...HEART_RATE_DEFINITION,
    ...encodeCompressedRecords(10_000, [150]),
  ]);

  const { recordings } = await readRecordingFile(bytes);

  expect(recordings.at(-1).heartRateSamples.at(-1)).toEqual({
    time: SAMPLE_FILE_START + 10_000_000,
    bpm: 150,
  });
});

it('ignores a developer field that has the name of a native one', async () => {
  const fieldName = [...FitEncoder.string('heart_rate')];
  const descriptionDefinition = [0x42, 0, 0, 206, 0, 4, 0, 1, 2, 1, 1, 2, 2, 1, 2, 3, 11, 7];
  const description = [2, 0, 0, 2, ...fieldName];
  const recordDefinition = [0x61, ...HEART_RATE_DEFINITION.slice(1), 1, 0, 1, 0];
  const record = encodeCompressedRecords(1, [150, 77]);
  const bytes = createUnterminatedFile(
    [descriptionDefinition, description, recordDefinition, record].flat(),
  );

  const { recordings } = await readRecordingFile(bytes);

  expect(recordings[0].heartRateSamples.at(-1).bpm).toBe(150);
});

it('recovers the messages before an undefined one', async () => {
  const bytes = createUnterminatedFile([
    ...HEART_RATE_DEFINITION,
    ...encodeCompressedRecords(5, [150]),
    0x0f,
    1,
    2,
  ]);

  expect(await readRecordingFile(bytes)).toMatchObject({
    status: 'recovered',
    recordings: [{ durationSec: 5 }],
  });
});

it('reports a checksum mismatch as recovered', async () => {
  const bytes = createSampleFile('fit', 11);
  bytes[bytes.length - 1] ^= 1;

  expect((await readRecordingFile(bytes)).status).toBe('recovered');
});

it('refuses more than MAX_POINT_COUNT records', async () => {
  const timestampDefinition = [0x41, 0, 0, 20, 0, 1, 253, 4, 0x86];
  const records = new Uint8Array(5 * MAX_POINT_COUNT).fill(1);
  const bytes = concatenateBytes([createUnterminatedFile(timestampDefinition), records]);

  expect((await readRecordingFile(bytes)).reason).toBe(REFUSAL_REASONS.tooManyPoints);
});
