import {
  deleteWorkout,
  healthKit,
  resetHealthKit,
  saveWorkout,
} from '@dev/testing/native/healthKit';
import { DAY_MS, END, START } from '@dev/testing/native/healthStoreDrivers';
import { readAllPages } from '@dev/testing/native/readAllPages';
import { createHealthKitStore } from './healthKitStore';

jest.mock('react-native', () => jest.requireActual('@dev/testing/native/reactNative'));
jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@dev/testing/native/healthKit'),
);

const RUN = { uuid: 'run', start: START, end: END };
const store = createHealthKitStore();

async function listWorkout(fields) {
  saveWorkout({ ...RUN, ...fields });
  return (await store.listWorkouts(null)).workouts[0];
}

beforeEach(resetHealthKit);

describe('access', () => {
  it.each([
    [{ isAvailable: false }, 'unavailable'],
    [{ requestStatus: 0 }, 'notRequested'],
    [{ requestStatus: 1 }, 'notRequested'],
    [{ requestStatus: 2 }, 'undisclosed'],
  ])('maps %j to %s', async (state, expectedAccess) => {
    Object.assign(healthKit, state);

    expect(await store.getAccess()).toBe(expectedAccess);
  });

  it('requests read access to workouts, routes and heart rate only', async () => {
    await store.requestAccess();

    expect(healthKit.authorizationRequest).toEqual({
      toRead: [
        'HKWorkoutTypeIdentifier',
        'HKWorkoutRouteTypeIdentifier',
        'HKQuantityTypeIdentifierHeartRate',
      ],
    });
  });

  it('rejects with locked while protected data is unavailable', async () => {
    healthKit.isLocked = true;

    await expect(store.listWorkouts(null)).rejects.toMatchObject({ code: 'locked' });
  });

  it.each([
    ['Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"', 'locked'],
    ['Error Domain=com.apple.healthkit Code=5 "Authorization not determined"', 'permission'],
    ['Error Domain=NSCocoaErrorDomain Code=4 "The file does not exist"', 'unknown'],
  ])('maps the error %s to %s', async (message, code) => {
    healthKit.queryError = new Error(message);

    await expect(store.listWorkouts(null)).rejects.toMatchObject({ code });
  });
});

describe('anchors', () => {
  it('returns no anchor before the first workout is readable', async () => {
    saveWorkout(RUN);
    healthKit.isReadDenied = true;

    expect((await readAllPages(store)).anchor).toBeNull();
  });

  it('lists a workout that was saved while access was revoked', async () => {
    saveWorkout(RUN);
    const firstRead = await readAllPages(store);
    healthKit.isReadDenied = true;
    saveWorkout({ ...RUN, uuid: 'later' });
    const { anchor } = await readAllPages(store, firstRead.anchor);
    healthKit.isReadDenied = false;

    expect((await readAllPages(store, anchor)).ids).toEqual(['later']);
  });

  it('continues past a first page that holds only deletions', async () => {
    for (let index = 0; index < 50; index += 1) deleteWorkout(`deleted-${index}`);
    saveWorkout(RUN);

    expect((await readAllPages(store)).ids).toEqual(['run']);
  });

  it.each([
    ['is not JSON', () => '{'],
    ['is rejected by HealthKit', (anchor) => anchor.replace('anchor-', '#')],
  ])('starts a full read when the anchor %s', async (_description, corruptAnchor) => {
    saveWorkout(RUN);
    const { anchor } = await readAllPages(store);

    expect((await readAllPages(store, corruptAnchor(anchor))).ids).toEqual(['run']);
  });

  it('starts a full read when the history limit changes', async () => {
    saveWorkout({ uuid: 'old', start: START - 90 * DAY_MS, end: END - 90 * DAY_MS });
    saveWorkout(RUN);
    healthKit.earliestDates = { HKWorkoutTypeIdentifier: new Date(START - 30 * DAY_MS) };
    const { anchor } = await readAllPages(store);
    healthKit.earliestDates = {};

    expect((await readAllPages(store, anchor)).ids).toEqual(['old', 'run']);
  });
});

describe('workout fields', () => {
  it.each([
    [{ duration: { unit: 's', quantity: 1379.6 } }, { durationSec: 1380 }],
    [{ totalDistance: { unit: 'meters', quantity: 5012.4 } }, { distanceM: 5012.4 }],
    [{ totalDistance: { unit: 'meters', quantity: 0 } }, { distanceM: null }],
    [{ metadata: { HKSyncIdentifier: 'sync-1' } }, { externalId: 'sync-1' }],
    [{}, { sourceName: 'Apple Watch', sourceId: 'com.apple.health.8F2A', externalId: null }],
  ])('converts %j to %j', async (fields, expectedFields) => {
    expect(await listWorkout(fields)).toMatchObject(expectedFields);
  });

  it.each(
    Object.entries({
      13: 'cycling',
      20: 'strength',
      24: 'hiking',
      46: 'swimming',
      50: 'strength',
      52: 'walking',
      82: 'multisport',
      3000: 'other',
    }),
  )('maps activity code %s to %s', async (code, activityType) => {
    expect(await listWorkout({ workoutActivityType: Number(code) })).toMatchObject({
      activityType,
    });
  });

  it.each([
    ['Europe/Berlin', 7200],
    ['America/St_Johns', -9000],
    ['Atlantic/Reykjavik', 0],
    ['GMT+0545', 20_700],
    ['Unknown/Zone', null],
    [undefined, null],
  ])('maps the time zone %s to utcOffsetSec %s', async (HKTimeZone, utcOffsetSec) => {
    expect(await listWorkout({ metadata: { HKTimeZone } })).toMatchObject({ utcOffsetSec });
  });
});

it('disposes of every workout proxy', async () => {
  await listWorkout({});
  await store.getRoute('run');

  expect(healthKit.openProxyCount).toBe(0);
});
