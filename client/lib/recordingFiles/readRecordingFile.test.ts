import { array, assert, asyncProperty, nat, tuple } from 'fast-check';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { SAMPLE_FILE_START } from '@dev/sampleData/recordingFiles/points';
import { createSampleFile } from '@dev/sampleData/recordingFiles/sampleFiles';
import { concatenateBytes } from './bytes';
import { MAX_DECOMPRESSED_BYTES, MAX_FILE_BYTES, MAX_POINT_COUNT } from './limits';
import { readRecordingFile } from './readRecordingFile';
import { REFUSAL_REASONS } from './refusals';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 150 };

function isValidRecording({ start, end, durationSec, distanceM, route, heartRateSamples }) {
  return (
    end > start &&
    Number.isInteger(durationSec) &&
    durationSec > 0 &&
    (distanceM === null || distanceM > 0) &&
    route.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180) &&
    route.slice(1).every(({ time }, index) => time >= route[index].time) &&
    heartRateSamples.every(({ time, bpm }) => time <= end && bpm > 0 && bpm < 255)
  );
}

function isValidResult({ status, reason, recordings }) {
  if (status === 'refused') return Object.values(REFUSAL_REASONS).includes(reason);
  return recordings.length > 0 && recordings.every(isValidRecording);
}

describe.each(['gpx', 'tcx', 'fit'])('%s', (format) => {
  it('reads a file that spans several chunks', async () => {
    const { status, recordings } = await readRecordingFile(createSampleFile(format, 2001));

    expect(status).toBe('complete');
    expect(recordings).toMatchObject([
      {
        activityType: 'running',
        deviceName: 'Sample Watch',
        start: SAMPLE_FILE_START,
        durationSec: 2000,
        distanceM: 6000,
        avgHr: 150,
        maxHr: 160,
      },
    ]);
    expect(recordings[0].route).toHaveLength(2001);
  });

  it('reads a gzipped file like a plain one', async () => {
    const bytes = createSampleFile(format, 500);

    expect(await readRecordingFile(gzipSync(bytes))).toEqual(await readRecordingFile(bytes));
  });

  it('recovers a truncated gzipped file', async () => {
    const bytes = gzipSync(createSampleFile(format, 500));

    expect((await readRecordingFile(bytes.subarray(0, bytes.length / 2))).status).toBe('recovered');
  });

  it('yields to the event loop while it reads a large file', async () => {
    const bytes = createSampleFile(format, 50_000);
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await readRecordingFile(bytes);

    expect(onTimeout).toHaveBeenCalled();
  });

  it('recovers a prefix of the route, or refuses, at any truncation', async () => {
    const bytes = createSampleFile(format, 20);
    const [{ route: fullRoute }] = (await readRecordingFile(bytes)).recordings;

    const property = asyncProperty(nat(bytes.length - 1), async (length) => {
      const result = await readRecordingFile(bytes.subarray(0, length));
      const route = result.recordings?.[0].route ?? [];

      expect(result.status).not.toBe('complete');
      expect(route).toEqual(fullRoute.slice(0, route.length));
    });

    await assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['plain', createSampleFile(format, 20)],
    ['gzipped', gzipSync(createSampleFile(format, 20), { mtime: 0 })],
  ])('returns valid recordings or a refusal for a mutated %s file', async (_, bytes) => {
    const mutationLists = array(tuple(nat(bytes.length - 1), nat(255)), { minLength: 1 });

    const property = asyncProperty(mutationLists, async (mutations) => {
      const mutatedBytes = bytes.slice();
      for (const [offset, value] of mutations) mutatedBytes[offset] = value;

      expect(isValidResult(await readRecordingFile(mutatedBytes))).toBe(true);
    });

    await assert(property, PROPERTY_OPTIONS);
  });
});

it.each([
  ['an empty file', 'empty', () => new Uint8Array()],
  ['CSV', 'unknownFormat', () => strToU8('date,distance\n2026-07-01,5')],
  ['KML', 'unknownFormat', () => strToU8('<kml></kml>')],
  ['a zip archive', 'nestedArchive', () => zipSync({})],
  ['a file above MAX_FILE_BYTES', 'fileTooLarge', () => new Uint8Array(MAX_FILE_BYTES + 1)],
  [
    'too many points',
    'tooManyPoints',
    () => strToU8(`<gpx>${'<trkpt/>'.repeat(MAX_POINT_COUNT + 1)}`),
  ],
  ['deep nesting', 'damaged', () => strToU8(`<gpx>${'<a>'.repeat(100_000)}`)],
  ['an unclosed comment', 'damaged', () => strToU8(`<gpx><!--${'a'.repeat(20_000_000)}`)],
])('refuses %s with %s', async (_, code, createBytes) => {
  expect(await readRecordingFile(createBytes())).toEqual({
    status: 'refused',
    reason: REFUSAL_REASONS[code],
  });
});

it('refuses gzip members that expand past MAX_DECOMPRESSED_BYTES', async () => {
  const padding = gzipSync(new Uint8Array(MAX_DECOMPRESSED_BYTES / 100));
  const bytes = concatenateBytes([
    gzipSync(createSampleFile('fit', 2)),
    ...Array(100).fill(padding),
  ]);

  expect((await readRecordingFile(bytes)).reason).toBe(REFUSAL_REASONS.contentTooLarge);
});

it('refuses a gzip file by its declared size before it decompresses the rest', async () => {
  const bytes = concatenateBytes([
    gzipSync(new Uint8Array(2_000_000)),
    new Uint8Array(1_000_000).fill(0xff),
  ]);

  expect((await readRecordingFile(bytes)).reason).toBe(REFUSAL_REASONS.contentTooLarge);
});
