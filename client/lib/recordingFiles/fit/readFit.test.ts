import {
  createActivityMessage,
  createFileIdMessage,
  createRecordMessage,
  createSessionMessage,
  createSportMessage,
  createStrapAnchorMessage,
  createStrapBeatsMessage,
  createTimerMessage,
  encodeFit,
} from '@dev/sampleData/recordingFiles/fit';
import {
  createFilePoints,
  SAMPLE_FILE_START as START,
} from '@dev/sampleData/recordingFiles/points';
import { concatenateBytes } from '../bytes';
import { readRecordingFile } from '../readRecordingFile';
import { REFUSAL_REASONS } from '../refusals';

const RELATIVE_START = Date.UTC(1990, 5, 1);
const session = { sport: 'running', elapsedSec: 10, durationSec: 9, distanceM: 50 };

const createRecords = (count, offsetSec) =>
  createFilePoints(count, offsetSec).map(createRecordMessage);
const encodeActivity = (messages) => encodeFit([createFileIdMessage('activity'), ...messages]);
const readActivity = (messages) => readRecordingFile(encodeActivity(messages));

it('prefers the session’s totals to computed ones', async () => {
  const { recordings } = await readActivity([...createRecords(11), createSessionMessage(session)]);

  expect(recordings).toMatchObject([{ durationSec: 9, distanceM: 50, hasDeviceTotals: true }]);
});

it('reads a distance of 0 as missing', async () => {
  const { recordings } = await readActivity([createSessionMessage({ ...session, distanceM: 0 })]);

  expect(recordings[0].distanceM).toBeNull();
});

it.each([
  ['training', 'strength_training', 'strength'],
  ['walking', 'treadmill', 'walking'],
  ['fitness_equipment', 'indoor_rowing', 'rowing'],
  ['generic', 'generic', 'other'],
])('maps sport %s/%s to %s', async (sport, subSport, expected) => {
  const { recordings } = await readActivity([
    createSessionMessage({ ...session, sport, subSport }),
  ]);

  expect(recordings[0].activityType).toBe(expected);
});

describe.each(['stop', 'stopAll'])('with a pause after a %s event', (eventType) => {
  const messages = [
    ...createRecords(2),
    createTimerMessage(eventType, START + 1000),
    createTimerMessage('start', START + 60_000),
    ...createRecords(2, 60),
    createSessionMessage({ sport: 'running', elapsedSec: 61 }),
  ];

  it('starts a new segment', async () => {
    const { recordings } = await readActivity(messages);

    expect(recordings[0].route.map((point) => point.segmentIndex)).toEqual([0, 0, 1, 1]);
  });

  it('excludes the pause when the session has no timer time', async () => {
    const { recordings } = await readActivity(messages);

    expect(recordings[0].durationSec).toBe(2);
  });
});

it('splits a summary-first multisport file into legs without transitions', async () => {
  const sessions = ['swimming', 'transition', 'cycling'].map((sport, index) =>
    createSessionMessage({ ...session, sport, start: START + index * 10_000 }),
  );

  const { recordings } = await readActivity([...sessions, ...createRecords(31)]);

  expect(recordings.map(({ activityType, route }) => [activityType, route.length])).toEqual([
    ['swimming', 10],
    ['cycling', 11],
  ]);
});

it('recovers the unfinished leg of a truncated multisport file', async () => {
  const bytes = encodeActivity([
    createSportMessage('running'),
    ...createRecords(11),
    createSessionMessage(session),
    createSportMessage('cycling'),
    ...createRecords(102, 11),
  ]);

  const { recordings } = await readRecordingFile(bytes.subarray(0, -5));

  expect(recordings[1]).toMatchObject({
    activityType: 'cycling',
    durationSec: 100,
    distanceM: 300,
  });
});

it.each([
  ['five hours behind UTC', -18_000, START - 18_000_000],
  ['equal to UTC', null, START],
  ['unset', null, Date.UTC(1989, 11, 31)],
])('reads a local time that is %s as offset %s', async (_, expected, localTime) => {
  const { recordings } = await readActivity([
    createSessionMessage(session),
    createActivityMessage(START, localTime),
  ]);

  expect(recordings[0].utcOffsetSec).toBe(expected);
});

describe('with device-relative timestamps', () => {
  const messages = [
    createRecordMessage({ time: RELATIVE_START, bpm: 120 }),
    createSessionMessage({ ...session, start: RELATIVE_START }),
  ];

  it('dates the recording from the local time', async () => {
    const activity = createActivityMessage(
      RELATIVE_START + 10_000,
      Date.UTC(2012, 1, 13, 11, 0, 10),
    );

    const { recordings } = await readActivity([...messages, activity]);

    const expectedStart = new Date(2012, 1, 13, 11).getTime();
    expect(recordings).toMatchObject([
      { start: expectedStart, heartRateSamples: [{ time: expectedStart }] },
    ]);
  });

  it('refuses the recording when there is no local time', async () => {
    expect((await readActivity(messages)).reason).toBe(REFUSAL_REASONS.invalidDate);
  });
});

it('reads a strap’s heart rate within the workout from a chained file', async () => {
  const strapFile = encodeFit([
    createStrapAnchorMessage(START - 1000, 2, 99),
    // Ticks 0xCFF and 0x000; the second has wrapped around, to 4 s on the strap's clock.
    createStrapBeatsMessage([0xff, 0x0c, 0x00], [101, 102]),
  ]);
  const bytes = concatenateBytes([encodeActivity([createSessionMessage(session)]), strapFile]);

  const { recordings } = await readRecordingFile(bytes);

  expect(recordings.map((recording) => recording.heartRateSamples)).toEqual([
    [
      { time: START, bpm: 101 },
      { time: START + 1000, bpm: 102 },
    ],
  ]);
});

it.each([
  ['course', 'course'],
  ['workout', 'plannedWorkout'],
  ['settings', 'settings'],
  ['monitoring', 'healthData'],
])('refuses a %s file with %s', async (fileType, code) => {
  const bytes = encodeFit([createFileIdMessage(fileType), ...createRecords(11)]);

  expect(await readRecordingFile(bytes)).toEqual({
    status: 'refused',
    reason: REFUSAL_REASONS[code],
  });
});
