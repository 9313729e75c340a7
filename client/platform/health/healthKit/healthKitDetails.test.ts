import {
  createLocation,
  healthKit,
  resetHealthKit,
  saveHeartRateSample,
  saveWorkout,
} from '@dev/testing/native/healthKit';
import { END, START } from '@dev/testing/native/healthStoreDrivers';
import { createHealthKitStore } from './healthKitStore';

jest.mock('react-native', () => jest.requireActual('@dev/testing/native/reactNative'));
jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@dev/testing/native/healthKit'),
);

const store = createHealthKitStore();

function saveRun(fields = {}) {
  saveWorkout({ uuid: 'run', start: START, end: END, ...fields });
}

function createRoute(offsetsSec) {
  return {
    locations: offsetsSec.map((offsetSec) => createLocation({ time: START + offsetSec * 1000 })),
  };
}

function createEvent([offsetSec, type]) {
  const date = new Date(START + offsetSec * 1000);
  return { type, startDate: date, endDate: date, metadata: {} };
}

beforeEach(resetHealthKit);

describe('getRoute', () => {
  it('orders several routes by time, as one segment each', async () => {
    saveRun({ routes: [createRoute([30, 20]), createRoute([]), createRoute([0, 10])] });

    const { points } = await store.getRoute('run');

    expect(points.map((point) => [point.time - START, point.segmentIndex])).toEqual([
      [0, 0],
      [10_000, 0],
      [20_000, 1],
      [30_000, 1],
    ]);
  });

  it.each([
    ['a manual pause', { 10: 1, 20: 2 }, [0, 0, 1, 1, 1]],
    ['an automatic pause', { 12: 5, 18: 6 }, [0, 0, 1, 1, 1]],
    ['a point recorded during a pause', { 12: 1, 28: 2 }, [0, 0, 1, 2, 2]],
    ['a pause without a resume event', { 10: 1 }, [0, 0, 1, 1, 1]],
    ['a lap', { 15: 3 }, [0, 0, 0, 0, 0]],
  ])('assigns segments around %s', async (_description, eventTypeByOffsetSec, expectedIndexes) => {
    const events = Object.entries(eventTypeByOffsetSec).map(createEvent);
    saveRun({ routes: [createRoute([0, 10, 20, 30, 40])], events });

    const { points } = await store.getRoute('run');

    expect(points.map((point) => point.segmentIndex)).toEqual(expectedIndexes);
  });

  it('keeps every point of a 48-hour recording', async () => {
    const pointCount = 48 * 3600;
    saveRun({ routes: [createRoute(Array.from({ length: pointCount }, (_, index) => index))] });

    expect((await store.getRoute('run')).points).toHaveLength(pointCount);
  });
});

describe('getHeartRate', () => {
  it('expands a condensed sample into approximate points 30 s apart', async () => {
    saveRun();
    saveHeartRateSample({ start: START, end: START + 100_000, bpm: 150.4, workoutUuid: 'run' });

    expect(await store.getHeartRate('run')).toEqual({
      samples: [0, 30_000, 60_000, 90_000].map((offsetMs) => ({
        time: START + offsetMs,
        bpm: 150,
      })),
      isApproximate: true,
    });
  });

  it('clips a sample that extends beyond the workout', async () => {
    saveRun();
    saveHeartRateSample({ start: START - 600_000, end: END + 600_000, bpm: 150 });

    expect((await store.getHeartRate('run')).samples).toHaveLength(50);
  });

  it('ignores unlinked samples when the workout has linked ones', async () => {
    saveRun();
    saveHeartRateSample({ start: START, bpm: 150, workoutUuid: 'run' });
    saveHeartRateSample({ start: START + 1000, bpm: 90 });

    expect((await store.getHeartRate('run')).samples).toEqual([{ time: START, bpm: 150 }]);
  });

  it('keeps the source with the most unlinked samples', async () => {
    const source = { name: 'Polar', bundleIdentifier: 'fi.polar.polarflow' };
    saveRun();
    saveHeartRateSample({ start: START, bpm: 90 });
    saveHeartRateSample({ start: START + 1000, bpm: 140, source });
    saveHeartRateSample({ start: START + 2000, bpm: 141, source });

    const { samples } = await store.getHeartRate('run');

    expect(samples.map((sample) => sample.bpm)).toEqual([140, 141]);
  });
});

describe('getTotals', () => {
  const ROWING_DISTANCE = 'HKQuantityTypeIdentifierDistanceRowing';

  it('takes avgHr and maxHr from the workout statistics', async () => {
    const averageQuantity = { unit: 'count/min', quantity: 151.6 };
    const maximumQuantity = { unit: 'count/min', quantity: 181 };
    saveRun({
      statistics: { HKQuantityTypeIdentifierHeartRate: { averageQuantity, maximumQuantity } },
    });

    expect(await store.getTotals('run')).toMatchObject({ avgHr: 152, maxHr: 181 });
  });

  it('uses the distance statistic of the sport when totalDistance is missing', async () => {
    const statistics = { [ROWING_DISTANCE]: { sumQuantity: { unit: 'm', quantity: 2000 } } };
    saveRun({ workoutActivityType: 35, statistics });

    expect((await store.getTotals('run')).distanceM).toBe(2000);
  });

  it('skips a distance type that the iOS version lacks', async () => {
    healthKit.unavailableTypes = [ROWING_DISTANCE];
    saveRun({ workoutActivityType: 35 });

    expect((await store.getTotals('run')).distanceM).toBeNull();
  });
});
