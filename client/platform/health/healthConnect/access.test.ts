import { AppState, Linking } from 'react-native';
import {
  createNativeError,
  healthConnect,
  nativeModule,
  RECORD_TYPES,
  resetHealthConnect,
  saveSession,
} from '@dev/testing/native/healthConnect';
import { END, healthConnectDriver, START } from '@dev/testing/native/healthStoreDrivers';

jest.mock('react-native', () => jest.requireActual('@dev/testing/native/reactNative'));
jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@dev/testing/native/healthKit'),
);

let store;

beforeEach(() => {
  resetHealthConnect();
  AppState.currentState = 'active';
  store = healthConnectDriver.createStore();
});

describe('permissions', () => {
  it.each([
    [{ sdkStatus: 1 }, 'unavailable'],
    [{ sdkStatus: 2 }, 'updateRequired'],
    [{ grantedTypes: [] }, 'notRequested'],
    [{ grantedTypes: ['ExerciseSession'] }, 'granted'],
  ])('reports %j as %s', async (state, expectedAccess) => {
    Object.assign(healthConnect, state);

    await expect(store.getAccess()).resolves.toBe(expectedAccess);
  });

  it('reports denied after a refused request', async () => {
    Object.assign(healthConnect, { grantedTypes: [], acceptsDialogs: false });

    await store.requestAccess();

    expect(await store.getAccess()).toBe('denied');
  });

  it('requests history and background access after the record types', async () => {
    healthConnect.grantedTypes = [];

    await store.requestAccess();

    expect(healthConnect.permissionRequests).toEqual([
      RECORD_TYPES,
      ['ReadHealthDataHistory', 'BackgroundAccessPermission'],
    ]);
  });

  it('shows no second dialog after a refusal', async () => {
    Object.assign(healthConnect, { grantedTypes: [], acceptsDialogs: false });

    await store.requestAccess();

    expect(healthConnect.permissionRequests).toHaveLength(1);
  });

  it('resolves a request to updateRequired when Health Connect is outdated', async () => {
    healthConnect.sdkStatus = 2;

    expect(await store.requestAccess()).toBe('updateRequired');
  });
});

describe('openSettings', () => {
  it('opens Health Connect', async () => {
    await store.openSettings();

    expect(nativeModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  it('opens Google Play when Health Connect is outdated', async () => {
    healthConnect.sdkStatus = 2;

    await store.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('apps.healthdata'));
  });
});

describe('in the background', () => {
  it.each([
    [['ExerciseSession'], false],
    [['ExerciseSession', 'BackgroundAccessPermission'], true],
  ])('maps the permissions %j to canReadInBackground %s', async (grantedTypes, expected) => {
    healthConnect.grantedTypes = grantedTypes;

    expect(await store.canReadInBackground()).toBe(expected);
  });

  it('reads with the background permission', async () => {
    saveSession({ id: 'run', start: START, end: END });
    healthConnect.grantedTypes.push('BackgroundAccessPermission');
    AppState.currentState = 'background';

    expect((await store.listWorkouts(null)).workouts).toHaveLength(1);
  });

  it('rejects with locked without the background permission', async () => {
    AppState.currentState = 'background';

    await expect(store.getTotals('run')).rejects.toMatchObject({ code: 'locked' });
  });

  it('rejects a withheld route with locked, so that it is read again later', async () => {
    const exerciseRoute = { type: 'CONSENT_REQUIRED', route: [] };
    saveSession({ id: 'run', start: START, end: END, exerciseRoute });
    healthConnect.grantedTypes.push('BackgroundAccessPermission');
    AppState.currentState = 'background';

    await expect(store.getRoute('run')).rejects.toMatchObject({ code: 'locked' });
  });

  it('discards a read during which the user left the app', async () => {
    healthConnect.onRead = () => {
      AppState.currentState = 'background';
    };

    await expect(store.listWorkouts(null)).rejects.toMatchObject({ code: 'locked' });
  });
});

it.each([
  ['SERVICE_UNAVAILABLE', 'API call quota exceeded, availableQuota: 0.4 requested: 1', 'quota'],
  ['UNDERLYING_ERROR', 'Request rejected. Rate limited request quota has been exceeded.', 'quota'],
  ['PERMISSION_ERROR', 'Caller does not have permission', 'permission'],
  ['IO_EXCEPTION', 'Disk error', 'unknown'],
])('maps the error %s "%s" to %s', async (nativeCode, message, code) => {
  healthConnect.onRead = () => {
    throw createNativeError(nativeCode, message);
  };

  await expect(store.getRoute('run')).rejects.toMatchObject({ code });
});
