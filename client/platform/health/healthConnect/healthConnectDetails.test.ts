import {
  createLocation,
  formatInstant,
  healthConnect,
  resetHealthConnect,
  saveRecord,
  saveSession,
} from '@dev/testing/native/healthConnect';
import { END, healthConnectDriver, START } from '@dev/testing/native/healthStoreDrivers';

jest.mock('react-native', () => jest.requireActual('@dev/testing/native/reactNative'));
jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@dev/testing/native/healthKit'),
);

const INTERVAL = { start: START, end: END };
const RUN = { id: 'run', ...INTERVAL };
const MIDPOINT = (START + END) / 2;
const LOCATIONS = [0, 10_000, 90_000].map((offsetMs) => createLocation({ time: START + offsetMs }));
const ROUTE_FIELDS = { exerciseRoute: { type: 'DATA', route: LOCATIONS } };

let currentTime;
let store;

function saveDistance(inMeters, fields = {}) {
  saveRecord('Distance', { ...INTERVAL, distance: { inMeters }, ...fields });
}

function saveEnergy(recordType, inKilocalories, fields = {}) {
  saveRecord(recordType, { ...INTERVAL, energy: { inKilocalories }, ...fields });
}

function saveHeartRate(times, fields = {}) {
  const samples = times.map((time) => ({ time: formatInstant(time), beatsPerMinute: 150 }));
  saveRecord('HeartRate', { start: times[0], end: times.at(-1), samples, ...fields });
}

async function getSampleTimes() {
  return (await store.getHeartRate('run')).samples.map((sample) => sample.time);
}

beforeEach(() => {
  resetHealthConnect();
  saveSession(RUN);
  currentTime = END;
  store = healthConnectDriver.createStore(() => currentTime);
});

describe('getTotals', () => {
  it('ignores the distance of another origin', async () => {
    saveDistance(5000);
    saveDistance(4900, { origin: 'com.strava' });

    expect((await store.getTotals('run')).distanceM).toBe(5000);
  });

  it('sums the distance records when the aggregate is empty', async () => {
    healthConnect.hasEmptyAggregates = true;
    saveDistance(2000, { end: MIDPOINT });
    saveDistance(3000, { start: MIDPOINT });

    expect((await store.getTotals('run')).distanceM).toBe(5000);
  });

  it('does not add a session total to its parts', async () => {
    healthConnect.hasEmptyAggregates = true;
    saveDistance(2000, { end: MIDPOINT });
    saveDistance(5000);

    expect((await store.getTotals('run')).distanceM).toBe(5000);
  });

  it.each([
    ['spans the session', {}, 380],
    ['covers part of the session', { end: MIDPOINT }, 120],
    ['is invalid', { isInvalid: true }, 120],
  ])(
    'chooses energyKcal when the total energy record %s',
    async (_description, fields, expected) => {
      saveEnergy('ActiveCaloriesBurned', 120);
      saveEnergy('TotalCaloriesBurned', 380, fields);

      expect((await store.getTotals('run')).energyKcal).toBe(expected);
    },
  );

  it('returns null for the types that the user withheld', async () => {
    saveDistance(5000);
    healthConnect.grantedTypes = ['ExerciseSession'];

    expect(await store.getTotals('run')).toMatchObject({ distanceM: null, energyKcal: null });
  });

  it('returns null for a zero-length session', async () => {
    saveSession({ ...RUN, end: START });

    expect((await store.getTotals('run')).distanceM).toBeNull();
  });
});

describe('getHeartRate', () => {
  it('clips a record that starts before the session', async () => {
    saveHeartRate([START - 600_000, MIDPOINT, END + 1000]);

    expect(await getSampleTimes()).toEqual([MIDPOINT]);
  });

  it('keeps the origin with the most samples', async () => {
    saveHeartRate([START]);
    saveHeartRate([MIDPOINT, END], { origin: 'fi.polar.polarflow' });

    expect(await getSampleTimes()).toEqual([MIDPOINT, END]);
  });

  it('reads every page of records', async () => {
    for (let time = START; time < END; time += 1000) saveHeartRate([time]);

    expect(await getSampleTimes()).toHaveLength(1500);
  });

  it('is empty when the user withheld heart rate', async () => {
    saveHeartRate([START]);
    healthConnect.grantedTypes = ['ExerciseSession'];

    expect(await getSampleTimes()).toEqual([]);
  });
});

describe('routes', () => {
  it('starts a segment after a pause', async () => {
    const segments = [
      { startTime: LOCATIONS[1].time, endTime: LOCATIONS[2].time, segmentType: 39 },
    ];
    saveSession({ ...RUN, ...ROUTE_FIELDS, segments });

    const { points } = await store.getRoute('run');

    expect(points.map((point) => point.segmentIndex)).toEqual([0, 0, 1]);
  });

  it.each([
    ['getRoute', 'consentRequired', true],
    ['requestRoute', 'available', true],
    ['requestRoute', 'consentRequired', false],
  ])(
    '%s returns %s when the user would consent: %s',
    async (methodName, status, acceptsDialogs) => {
      saveSession({
        ...RUN,
        exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] },
        consentRoute: LOCATIONS,
      });
      healthConnect.acceptsDialogs = acceptsDialogs;

      expect(await store[methodName]('run')).toMatchObject({ status });
    },
  );
});

describe('session cache', () => {
  it('reads all details of a workout with four calls', async () => {
    saveDistance(5000);
    saveEnergy('TotalCaloriesBurned', 380);

    await store.getTotals('run');
    await store.getRoute('run');
    await store.getHeartRate('run');

    expect(healthConnect.readCount).toBe(4);
  });

  it.each([
    ['the next import', () => store.listWorkouts(null)],
    ['ten seconds', () => (currentTime += 10_000)],
  ])('returns a late route after %s', async (_description, invalidateCache) => {
    await store.getRoute('run');
    saveSession({ ...RUN, ...ROUTE_FIELDS });

    await invalidateCache();

    expect((await store.getRoute('run')).status).toBe('available');
  });
});
