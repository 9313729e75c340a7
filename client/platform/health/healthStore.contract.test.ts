import {
  DAY_MS,
  END,
  fakeDriver,
  healthConnectDriver,
  healthKitDriver,
  START,
} from '@dev/testing/native/healthStoreDrivers';
import { readAllPages } from '@dev/testing/native/readAllPages';

jest.mock('react-native', () => jest.requireActual('@dev/testing/native/reactNative'));
jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@dev/testing/native/healthKit'),
);

const RUN = { id: 'run', start: START, end: END };
const ROUTE = [
  { lat: 52.5, lon: 13.4, altM: 34, time: START, segmentIndex: 0 },
  { lat: 52.501, lon: 13.4, altM: null, time: START + 30_500, segmentIndex: 0 },
];

describe.each([healthKitDriver, healthConnectDriver, fakeDriver])('$name contract', (driver) => {
  let store;

  function saveDailyWorkouts(workoutCount) {
    return Array.from({ length: workoutCount }, (_, index) => {
      const id = `workout-${index}`;
      driver.saveWorkout({ id, start: START - index * DAY_MS, end: END - index * DAY_MS });
      return id;
    });
  }

  beforeEach(() => {
    driver.reset();
    store = driver.createStore();
  });

  it('lists a workout with its type and times', async () => {
    driver.saveWorkout(RUN);

    const { workouts } = await readAllPages(store);

    expect(workouts).toMatchObject([
      { healthUuid: 'run', activityType: 'running', start: START, end: END, durationSec: 1500 },
    ]);
  });

  it.each([0, 50, 120])('lists each of %i workouts once', async (workoutCount) => {
    const expectedIds = saveDailyWorkouts(workoutCount);

    expect((await readAllPages(store)).ids).toEqual(expectedIds);
  });

  it('resumes from the first page in a new process', async () => {
    const ids = saveDailyWorkouts(120);
    const { anchor } = await store.listWorkouts(null);

    const remainder = await readAllPages(driver.createStore(), anchor);

    expect(remainder.ids).toEqual(ids.slice(50));
  });

  it('keeps readId across pages and processes', async () => {
    saveDailyWorkouts(120);
    const { anchor, readId } = await store.listWorkouts(null);

    const { pages } = await readAllPages(driver.createStore(), anchor);

    expect(new Set(pages.map((page) => page.readId))).toEqual(new Set([readId]));
  });

  it('leaves completeFrom null on a first read', async () => {
    saveDailyWorkouts(3);

    const { pages } = await readAllPages(store);

    expect(pages.filter((page) => page.completeFrom !== null)).toEqual([]);
  });

  it('lists only the workouts saved after the anchor', async () => {
    saveDailyWorkouts(3);
    const { anchor } = await readAllPages(store);
    driver.saveWorkout({ id: 'backdated', start: START - 9 * DAY_MS, end: END - 9 * DAY_MS });

    expect((await readAllPages(store, anchor)).ids).toEqual(['backdated']);
  });

  it('reports a deletion made after the anchor', async () => {
    driver.saveWorkout(RUN);
    const { anchor } = await readAllPages(store);
    driver.deleteWorkout('run');

    expect(await readAllPages(store, anchor)).toMatchObject({ ids: [], deletedIds: ['run'] });
  });

  it('returns the totals', async () => {
    driver.saveWorkout({ ...RUN, distanceM: 5000, energyKcal: 340 });

    expect(await store.getTotals('run')).toMatchObject({ distanceM: 5000, energyKcal: 340 });
  });

  it.each(['getRoute', 'requestRoute'])('returns the points from %s', async (methodName) => {
    driver.saveWorkout({ ...RUN, route: ROUTE });

    expect(await store[methodName]('run')).toEqual({ status: 'available', points: ROUTE });
  });

  it('returns the heart rate samples', async () => {
    const samples = [
      { time: START, bpm: 120 },
      { time: START + 5000, bpm: 131 },
    ];
    driver.saveWorkout({ ...RUN, heartRateSamples: samples });

    expect(await store.getHeartRate('run')).toEqual({ samples, isApproximate: false });
  });

  describe.each([
    ['getTotals', { distanceM: null, energyKcal: null, avgHr: null, maxHr: null }],
    ['getRoute', { status: 'none' }],
    ['getHeartRate', { samples: [], isApproximate: false }],
  ])('%s', (methodName, emptyResult) => {
    it('is empty for a workout without details', async () => {
      driver.saveWorkout(RUN);

      expect(await store[methodName]('run')).toEqual(emptyResult);
    });

    it('is empty for an unknown id', async () => {
      driver.saveWorkout({ ...RUN, distanceM: 5000, route: ROUTE });

      expect(await store[methodName]('unknown')).toEqual(emptyResult);
    });
  });

  it.each([
    ['listWorkouts', null],
    ['getTotals', 'run'],
    ['getRoute', 'run'],
    ['getHeartRate', 'run'],
  ])('rejects %s while the store is unavailable', async (methodName, argument) => {
    driver.disableStore();

    await expect(store[methodName](argument)).rejects.toMatchObject({
      name: 'HealthStoreError',
      code: 'unavailable',
    });
  });
});
