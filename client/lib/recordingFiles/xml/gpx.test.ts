import { strToU8 } from 'fflate';
import { createGpx } from '@/lib/route/gpx';
import { formatGpx, formatGpxTrack } from '@dev/sampleData/recordingFiles/gpx';
import { createFilePoints, SAMPLE_FILE_START } from '@dev/sampleData/recordingFiles/points';
import { readRecordingFile } from '../readRecordingFile';
import { REFUSAL_REASONS } from '../refusals';

const points = createFilePoints(11);
const gpxText = formatGpx(formatGpxTrack([points]));

const readText = (text) => readRecordingFile(strToU8(text));
const readSegments = (segments, options) => readText(formatGpx(formatGpxTrack(segments, options)));

it('reads each point’s position, altitude and time', async () => {
  const { recordings } = await readText(gpxText);

  expect(recordings[0].route).toEqual(
    points.map(({ lat, lon, altM, time }) => ({ lat, lon, altM, time, segmentIndex: 0 })),
  );
});

it.each([
  ['a byte-order mark', `\uFEFF${gpxText}`],
  ['leading whitespace', `\n   ${gpxText}`],
  ['trailing NUL padding', `${gpxText}\0\0\0`],
  ['another extension prefix', gpxText.replaceAll('gpxtpx', 'ns3')],
  ['a prefix on GPX elements', gpxText.replace(/<(\/?)(gpx\b|trk|ele|time)/g, '<$1g:$2')],
  ['CDATA', gpxText.replace('running', '<![CDATA[running]]>')],
  [
    'an export date',
    gpxText.replace('<trk>', '<metadata><time>2030-01-01T00:00:00Z</time></metadata><trk>'),
  ],
  ['a waypoint', gpxText.replace('<trk>', '<wpt lat="1" lon="1"><type>swim</type></wpt><trk>')],
  ['an empty track', gpxText.replace('<trk>', '<trk><trkseg/></trk><trk>')],
])('reads a file with %s like a plain one', async (_, text) => {
  expect(await readText(text)).toEqual(await readText(gpxText));
});

it('reads back the points, times and heart rate of a file that the app exported', async () => {
  const route = [
    { lat: 48.7712345, lon: -9.1583, altM: 280.5, time: SAMPLE_FILE_START, segmentIndex: 0 },
    { lat: 48.7713, lon: -9.1584, altM: null, time: SAMPLE_FILE_START + 5250, segmentIndex: 0 },
    { lat: 48.7714, lon: -9.1585, altM: -3, time: SAMPLE_FILE_START + 90_000, segmentIndex: 1 },
  ];
  const heartRateSamples = route.map(({ time }, index) => ({ time, bpm: 140 + index }));
  const workout = {
    activityType: 'hiking',
    start: SAMPLE_FILE_START,
    utcOffsetSec: 0,
    note: '<&>',
  };

  const { recordings } = await readText(createGpx(workout, route, heartRateSamples));

  expect(recordings).toMatchObject([{ activityType: 'hiking', route, heartRateSamples }]);
});

it('sums duration and distance within segments only', async () => {
  const { recordings } = await readSegments([points, createFilePoints(11, 600)]);

  expect(recordings).toMatchObject([{ durationSec: 20, distanceM: 60, hasDeviceTotals: false }]);
});

it('numbers segments consecutively across an empty one', async () => {
  const { recordings } = await readSegments([createFilePoints(2), [], createFilePoints(2, 60)]);

  expect(recordings[0].route.map((point) => point.segmentIndex)).toEqual([0, 0, 1, 1]);
});

it.each([
  [60, 1],
  [86_400, 2],
])('reads tracks that start %i s apart as %i recordings', async (offsetSec, expectedCount) => {
  const tracks = formatGpxTrack([points]) + formatGpxTrack([createFilePoints(11, offsetSec)]);

  const { recordings } = await readText(formatGpx(tracks));

  expect(recordings).toHaveLength(expectedCount);
});

it('sorts points that are listed newest first', async () => {
  expect(await readSegments([[...points].reverse()])).toEqual(await readText(gpxText));
});

it('drops the points from before the device set its clock', async () => {
  const { recordings } = await readSegments([
    createFilePoints(3, -SAMPLE_FILE_START / 1000),
    points,
  ]);

  expect(recordings).toMatchObject([{ start: SAMPLE_FILE_START, durationSec: 10 }]);
});

it('keeps the UTC offset that the times state', async () => {
  const { recordings } = await readText(gpxText.replaceAll('Z<', '+02:00<'));

  expect(recordings).toMatchObject([{ start: SAMPLE_FILE_START - 7_200_000, utcOffsetSec: 7200 }]);
});

it.each([
  ['Evening Ride', '', 'cycling'],
  ['Evening Ride', 'hiking', 'hiking'],
  ['Route 2026-07-01', '', 'other'],
])('reads name "%s" with type "%s" as %s', async (name, type, expected) => {
  const { recordings } = await readSegments([points], { name, type });

  expect(recordings[0].activityType).toBe(expected);
});

it('treats a heart rate of 0 as missing', async () => {
  const { recordings } = await readSegments([points.map((point) => ({ ...point, bpm: 0 }))]);

  expect(recordings).toMatchObject([{ heartRateSamples: [], avgHr: null, maxHr: null }]);
});

it.each([
  ['is cut short', gpxText.slice(0, gpxText.lastIndexOf('</trkpt>'))],
  ['has no time', gpxText.replace(/<time>.*?<\/time>/, '')],
  ['is a day before the rest', gpxText.replace('2026-07-01', '2026-06-30')],
  ['has a latitude above 90', gpxText.replace('lat="48', 'lat="148')],
  ['has an unquoted latitude', gpxText.replace(/lat="(.*?)"/, 'lat=$1')],
])('recovers the other points when one %s', async (_, text) => {
  const { status, recordings } = await readText(text);

  expect(status).toBe('recovered');
  expect(recordings[0].route).toHaveLength(10);
});

it.each([
  ['plannedRoute', gpxText.replace(/<time>.*?<\/time>/g, '')],
  ['plannedRoute', formatGpx('<rte><rtept lat="1" lon="1"/></rte>')],
  ['waypoints', formatGpx('<wpt lat="1" lon="1"/>')],
  ['invalidTimes', gpxText.replaceAll('2026-07-01T', '01/07/2026 ')],
  ['invalidDate', gpxText.replaceAll('2026-07-01', '1970-01-01')],
  ['tooLong', formatGpx(formatGpxTrack([points, createFilePoints(11, 15 * 86_400)]))],
  ['noWorkout', formatGpx(formatGpxTrack([createFilePoints(1)]))],
  ['damaged', gpxText.slice(0, gpxText.indexOf('<trkpt'))],
])('refuses with %s (case %#)', async (code, text) => {
  expect(await readText(text)).toEqual({ status: 'refused', reason: REFUSAL_REASONS[code] });
});
