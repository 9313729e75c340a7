import { strToU8 } from 'fflate';

import { ACTIVITY_TYPES } from '@/types/activity';
import { createSteadyRoute, ROUTE_START } from '@dev/testing/routes';

import { readRecordingFile } from '../recordingFiles/readRecordingFile';
import { createGpx, createGpxFileName } from './gpx';

const WORKOUT = { activityType: 'running', start: ROUTE_START, utcOffsetSec: 7200, note: '' };
const ROUTE = createSteadyRoute(200, (index) => ({
  elapsedSec: index * 1.25,
  altM: index % 7 === 0 ? null : index / 4,
  segmentIndex: Math.floor(index / 80),
}));
const SAMPLES = ROUTE.map(({ time }, index) => ({ time, bpm: 120 + (index % 50) }));

async function readGpx(gpx) {
  return (await readRecordingFile(strToU8(gpx))).recordings[0];
}

it('names the file with the local start time', () => {
  expect(createGpxFileName(WORKOUT)).toBe('workout-20260701-0800.gpx');
});

it('writes a point with its UTC time and without a null elevation', () => {
  expect(createGpx(WORKOUT, ROUTE, [])).toContain(
    '<trkpt lat="52.5000000" lon="13.4000000"><time>2026-07-01T06:00:00Z</time></trkpt>',
  );
});

it('writes one trkseg for each segment', () => {
  expect(createGpx(WORKOUT, ROUTE, []).match(/<trkseg>/g)).toHaveLength(3);
});

it('escapes the note and drops characters that XML cannot hold', () => {
  const gpx = createGpx({ ...WORKOUT, note: 'R&B </desc>\u0000\ud83d 🏃' }, ROUTE, []);

  expect(gpx).toContain('<desc>R&amp;B &lt;/desc&gt; 🏃</desc>');
});

it('writes longitude 180 as -180, which the schema allows', () => {
  expect(createGpx(WORKOUT, [{ ...ROUTE[0], lon: 180 }], [])).toContain('lon="-180.0000000"');
});

it('carries a heart rate sample forward for at most 30 s', () => {
  const gpx = createGpx(WORKOUT, createSteadyRoute(60), [SAMPLES[0]]);

  expect(gpx.match(/<gpxtpx:hr>/g)).toHaveLength(31);
});

it('reads back with the same points and times', async () => {
  const { route } = await readGpx(createGpx(WORKOUT, ROUTE, SAMPLES));

  expect(route).toEqual(ROUTE.map((point) => ({ ...point, lat: expect.closeTo(point.lat, 7) })));
});

it('reads back with the same heart rate', async () => {
  expect((await readGpx(createGpx(WORKOUT, ROUTE, SAMPLES))).heartRateSamples).toEqual(SAMPLES);
});

it.each(ACTIVITY_TYPES)('reads back with the activity type %s', async (activityType) => {
  expect(await readGpx(createGpx({ ...WORKOUT, activityType }, ROUTE, []))).toHaveProperty(
    'activityType',
    activityType,
  );
});
