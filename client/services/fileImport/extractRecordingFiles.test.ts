import { gzipSync, strToU8, zipSync } from 'fflate';

import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_DECOMPRESSED_BYTES,
} from '@/lib/recordingFiles/limits';
import { REFUSAL_REASONS } from '@/lib/recordingFiles/refusals';
import { DISK_FULL_MESSAGE } from '@/lib/UserFacingError';
import { formatGpx, formatGpxTrack } from '@dev/sampleData/recordingFiles/gpx';
import { createFilePoints } from '@dev/sampleData/recordingFiles/points';
import {
  createPickedDocument,
  createTestDiary,
  listFiles,
  listWorkouts,
} from '@dev/testing/testDiary';

import { importFiles } from './importFiles';

const RUNS = [0, 1, 2].map((dayIndex) =>
  strToU8(formatGpx(formatGpxTrack([createFilePoints(20, dayIndex * 86_400)]))),
);

let diary, adapters;

beforeEach(async () => {
  ({ diary, adapters } = await createTestDiary());
});

/** Returns the first outcome or the refusal of each file, by name. */
async function importArchive(archive, options) {
  const results = await importFiles(
    diary,
    [await createPickedDocument(adapters, 'export.zip', archive)],
    options,
  );
  return Object.fromEntries(
    results.map(({ name, outcomes, refusal }) => [name, refusal ?? outcomes[0]]),
  );
}

it('imports the recordings of a zip in any letter case, and skips other entries', async () => {
  const archive = zipSync({
    'activities/été #1.GPX': RUNS[0],
    'activities/2.gpx.gz': gzipSync(RUNS[1]),
    '__MACOSX/._3.gpx': RUNS[2],
    'activities.csv': strToU8('id'),
  });

  expect(await importArchive(archive)).toEqual({
    'activities/été #1.GPX': 'added',
    'activities/2.gpx.gz': 'added',
  });
});

it('refuses only the damaged entry of a zip', async () => {
  const archive = zipSync({ '1.gpx': RUNS[0], '2.gpx': RUNS[1] });
  const firstDataOffset = 30 + '1.gpx'.length;
  archive.fill(0xff, firstDataOffset, firstDataOffset + 20);

  expect(await importArchive(archive)).toEqual({
    '1.gpx': REFUSAL_REASONS.damaged,
    '2.gpx': 'added',
  });
});

describe('a zip inside a zip', () => {
  const archive = zipSync({
    'DI_CONNECT/Part1.ZIP': zipSync({ '1.gpx': RUNS[0], '2.gpx': RUNS[1] }),
    '3.gpx': RUNS[2],
  });

  it('is opened', async () => {
    expect(await importArchive(archive)).toEqual({
      '1.gpx': 'added',
      '2.gpx': 'added',
      '3.gpx': 'added',
    });
  });

  it('adds its files to the progress', async () => {
    const onProgress = jest.fn();

    await importArchive(archive, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith({ completedCount: 3, totalCount: 3 });
  });

  it('is cancelled after the current file, which stays, and leaves no temporary file', async () => {
    const controller = new AbortController();
    const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();

    await importArchive(archive, { signal: controller.signal, onProgress });

    expect(await listWorkouts(diary)).toHaveLength(1);
    expect(listFiles(adapters.fileSystem.cacheDirectory)).toEqual([]);
  });

  it.each([
    [
      'holds a third zip',
      zipSync({ 'deep.zip': archive }),
      { 'deep.zip': REFUSAL_REASONS.nestedArchive },
    ],
    ['is truncated', archive.slice(0, -30), { 'inner.zip': REFUSAL_REASONS.damagedArchive }],
  ])(
    'that %s gets a refusal and does not stop the rest',
    async (_, innerArchive, expectedRefusal) => {
      expect(await importArchive(zipSync({ 'inner.zip': innerArchive, '4.gpx': RUNS[0] }))).toEqual(
        { ...expectedRefusal, '4.gpx': 'added' },
      );
    },
  );

  it('shares the limit on entries with the outer zip', async () => {
    const createEntry = (path) => ({ path, relativeUri: path, byteCount: 1 });
    jest
      .spyOn(adapters.zip, 'listEntries')
      .mockResolvedValueOnce([
        createEntry('DI_CONNECT/Part1.ZIP'),
        ...Array(MAX_ARCHIVE_ENTRY_COUNT - 1).fill(createEntry('photo.jpg')),
      ]);

    expect(await importArchive(archive)).toEqual({
      'DI_CONNECT/Part1.ZIP': REFUSAL_REASONS.tooManyEntries,
    });
  });
});

it.each([
  ['emptyArchive', 0, 1],
  ['tooManyEntries', MAX_ARCHIVE_ENTRY_COUNT + 1, 1],
  ['archiveTooLarge', 1, MAX_ARCHIVE_BYTES + 1],
  ['contentTooLarge', 1, MAX_DECOMPRESSED_BYTES + 1],
])(
  'refuses with %s before extracting %d entries of %d bytes',
  async (code, entryCount, byteCount) => {
    jest
      .spyOn(adapters.zip, 'listEntries')
      .mockResolvedValue(
        Array(entryCount).fill({ path: '1.gpx', relativeUri: '1.gpx', byteCount }),
      );
    const extractEntries = jest.spyOn(adapters.zip, 'extractEntries');

    expect(Object.values(await importArchive(zipSync({})))).toEqual([REFUSAL_REASONS[code]]);
    expect(extractEntries).not.toHaveBeenCalled();
  },
);

it('names a disk that fills during extraction, not a damaged file', async () => {
  const picked = await createPickedDocument(adapters, 'export.zip', zipSync({ '1.gpx': RUNS[0] }));
  jest.spyOn(adapters.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  expect(await importFiles(diary, [picked])).toEqual([
    { name: '1.gpx', refusal: DISK_FULL_MESSAGE },
  ]);
});
