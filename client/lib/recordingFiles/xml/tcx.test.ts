import { strToU8 } from 'fflate';
import { createFilePoints, SAMPLE_FILE_START } from '@dev/sampleData/recordingFiles/points';
import { formatTcx, formatTcxActivity, formatTcxTrack } from '@dev/sampleData/recordingFiles/tcx';
import { readRecordingFile } from '../readRecordingFile';
import { REFUSAL_REASONS } from '../refusals';

const points = createFilePoints(11);
const lap = { tracks: [points], durationSec: 9, distanceM: 50 };

const readText = (text) => readRecordingFile(strToU8(text));

async function readLaps(laps) {
  const { recordings } = await readText(formatTcx(formatTcxActivity(laps)));
  return recordings[0];
}

it('prefers the sum of the laps’ totals to computed ones', async () => {
  const recording = await readLaps([lap, { ...lap, tracks: [createFilePoints(11, 10)] }]);

  expect(recording).toMatchObject({ durationSec: 18, distanceM: 100, hasDeviceTotals: true });
});

it('weights the laps’ average heart rates by duration', async () => {
  const recording = await readLaps([
    { ...lap, durationSec: 30, avgHr: 100 },
    { ...lap, durationSec: 10, avgHr: 180 },
  ]);

  expect(recording.avgHr).toBe(120);
});

it.each([
  [10, 0],
  [300, 1],
])('puts a second lap that starts at %i s in segment %i', async (offsetSec, expectedIndex) => {
  const { route } = await readLaps([lap, { ...lap, tracks: [createFilePoints(2, offsetSec)] }]);

  expect(route.at(-1).segmentIndex).toBe(expectedIndex);
});

it('starts a segment at a second track within a lap', async () => {
  const { route } = await readLaps([{ ...lap, tracks: [points, createFilePoints(2, 15)] }]);

  expect(route.at(-1).segmentIndex).toBe(1);
});

it('omits positions at 0,0 and keeps their heart rate', async () => {
  const indoorPoints = points.map((point) => ({ ...point, lat: 0, lon: 0 }));

  const recording = await readLaps([{ ...lap, tracks: [indoorPoints] }]);

  expect(recording.route).toEqual([]);
  expect(recording.heartRateSamples).toHaveLength(11);
});

it('reads an activity that has totals and no points', async () => {
  const recording = await readLaps([{ ...lap, tracks: [] }]);

  expect(recording).toMatchObject({ start: SAMPLE_FILE_START, end: SAMPLE_FILE_START + 9000 });
});

it('computes the totals of a truncated activity from its points', async () => {
  const text = formatTcx(formatTcxActivity([lap]));

  const result = await readText(text.slice(0, text.indexOf('</Track>')));

  expect(result).toMatchObject({
    status: 'recovered',
    recordings: [{ durationSec: 10, distanceM: 30, hasDeviceTotals: false }],
  });
});

it('reads each leg of a multisport session without the transition', async () => {
  const transition = `<Transition>${formatTcxTrack(createFilePoints(5, 11))}</Transition>`;
  const session = `<MultiSportSession>
    <FirstSport>${formatTcxActivity([lap], 'Biking')}</FirstSport>
    <NextSport>${transition}${formatTcxActivity([lap], 'Running')}</NextSport>
  </MultiSportSession>`;

  const { recordings } = await readText(formatTcx(session));

  expect(recordings.map(({ activityType, route }) => [activityType, route.length])).toEqual([
    ['cycling', 11],
    ['running', 11],
  ]);
});

it.each([
  ['course', formatTcx(`<Course>${formatTcxTrack(points)}</Course>`, 'Courses')],
  ['plannedWorkout', formatTcx('<Workout Sport="Running"/>', 'Workouts')],
])('refuses with %s', async (code, text) => {
  expect(await readText(text)).toEqual({ status: 'refused', reason: REFUSAL_REASONS[code] });
});
