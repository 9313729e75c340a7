import { gzipSync } from 'fflate';

import { MAX_ARCHIVE_BYTES } from '@/lib/recordingFiles/limits';
import { REFUSAL_REASONS } from '@/lib/recordingFiles/refusals';
import { SAMPLE_LOCATIONS } from '@dev/sampleData/locations';
import { formatGpx, formatGpxTrack } from '@dev/sampleData/recordingFiles/gpx';
import { createFilePoints, SAMPLE_FILE_START } from '@dev/sampleData/recordingFiles/points';
import { createSampleFile } from '@dev/sampleData/recordingFiles/sampleFiles';
import { addVenue, loadDetail } from '@dev/testing/diaryActions';
import { createWorkoutFixture } from '@dev/testing/fixtures';
import {
  createPickedDocument,
  createTestDiary,
  importFixtures,
  listFiles,
  listWorkouts,
} from '@dev/testing/testDiary';

import { deleteWorkout } from '../workouts/deleteWorkout';
import { importFiles } from './importFiles';

// One run of 1,200 m in 400 s.
const [GPX, TCX, FIT] = ['gpx', 'tcx', 'fit'].map((format) => createSampleFile(format, 401));

let diary, adapters;

beforeEach(async () => {
  ({ diary, adapters } = await createTestDiary());
});

async function importContents(...contents) {
  return importFiles(
    diary,
    await Promise.all(contents.map((content) => createPickedDocument(adapters, 'file', content))),
  );
}

function listOutcomes(results) {
  return results.flatMap(({ outcomes, refusal }) => outcomes ?? refusal);
}

it('gives a file its zones, splits, records and check-in', async () => {
  adapters.location.access = 'foreground';
  const venueId = await addVenue(diary, 'Home', { position: SAMPLE_LOCATIONS.home });

  await importContents(FIT);

  expect(await loadDetail(diary, (await listWorkouts(diary))[0].id)).toMatchObject({
    workout: { distanceM: 1200, durationSec: 400, venueId },
    heartRate: { maxHr: { bpm: 160 } },
    splits: [{ distanceM: 1000 }, { distanceM: expect.closeTo(200, 0) }],
    records: expect.arrayContaining([expect.objectContaining({ kind: 'fastest' })]),
  });
});

it.each([
  ['the same file twice', [GPX, GPX], ['added', 'alreadyStored']],
  ['a file and its gzipped copy', [GPX, gzipSync(GPX)], ['added', 'alreadyStored']],
  ['two files of one run', [GPX, createSampleFile('tcx', 390)], ['added', 'merged']],
  [
    'bad files before a good one',
    ['', 'plain text', TCX],
    [REFUSAL_REASONS.empty, REFUSAL_REASONS.unknownFormat, 'added'],
  ],
])('lists one workout for %s', async (_, contents, expectedOutcomes) => {
  expect(listOutcomes(await importContents(...contents))).toEqual(expectedOutcomes);
  expect(await listWorkouts(diary)).toHaveLength(1);
});

it("gives its route to a health workout, which keeps the device's totals", async () => {
  const [{ id }] = await importFixtures(
    diary,
    createWorkoutFixture({
      start: new Date(SAMPLE_FILE_START).toISOString(),
      durationSec: 400,
      distanceM: 1250,
    }),
  );

  await importContents(GPX);

  expect(await listWorkouts(diary)).toMatchObject([
    { id, distanceM: 1250, routeThumbnail: expect.any(String) },
  ]);
});

it('adds a workout for each leg of a file', async () => {
  const legs = [
    formatGpxTrack([createFilePoints(60)], { type: 'cycling' }),
    formatGpxTrack([createFilePoints(60, 120)]),
  ];

  await importContents(formatGpx(legs.join('')));

  expect(await listWorkouts(diary)).toMatchObject([
    { activityType: 'running' },
    { activityType: 'cycling' },
  ]);
});

it('reports a truncated file as recovered', async () => {
  expect(await importContents(GPX.slice(0, 20_000))).toMatchObject([
    { isRecovered: true, outcomes: ['added'] },
  ]);
});

it('does not bring a deleted workout back', async () => {
  await importContents(GPX);
  await deleteWorkout(diary, (await listWorkouts(diary))[0].id);

  expect(listOutcomes(await importContents(GPX))).toEqual(['deletedByUser']);
});

it('refuses a recording that starts in the future', async () => {
  adapters.clock.currentTime = SAMPLE_FILE_START - 1;

  expect(listOutcomes(await importContents(GPX))).toEqual([REFUSAL_REASONS.futureStart]);
});

describe.each([
  ['an import', {}, {}],
  ['a refusal', { byteCount: MAX_ARCHIVE_BYTES + 1 }, {}],
  ['a cancellation', {}, { signal: AbortSignal.abort() }],
])('after %s', (_, changes, options) => {
  it.each([
    ["the picker's copy is deleted", true, null],
    ["the user's original is kept", false, GPX.length],
  ])('%s', async (_title, isTemporaryCopy, expectedSize) => {
    const picked = await createPickedDocument(adapters, 'run.gpx', GPX);

    await importFiles(diary, [{ ...picked, ...changes, isTemporaryCopy }], options);

    expect(await adapters.fileSystem.getFileSize(picked.uri)).toBe(expectedSize);
    expect(listFiles(adapters.fileSystem.cacheDirectory)).toEqual([]);
  });
});
