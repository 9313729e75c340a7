import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';
import nativeModule, { NATIVE_LOCATION } from '@dev/testing/native/expoLocation';
import { createDeviceLocation } from './deviceLocation';

jest.mock('expo-location/build/ExpoLocation', () =>
  jest.requireActual('@dev/testing/native/expoLocation'),
);
jest.mock('expo-task-manager', () => ({
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.useFakeTimers();

const GEOFENCE = { venueId: 'gym', lat: 52.5, lon: 13.4, radiusM: 50 };
const location = createDeviceLocation();

function mockPermissions({ status = 'granted', isPrecise = true, isAlways = false }) {
  const details = Platform.select({
    ios: {
      ios: { scope: isAlways ? 'always' : 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' },
    },
    android: { android: { accuracy: isPrecise ? 'fine' : 'coarse' } },
  });
  nativeModule.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    granted: status === 'granted',
    ...details,
  });
  nativeModule.getBackgroundPermissionsAsync.mockResolvedValue({
    status: isAlways ? 'granted' : 'denied',
    granted: isAlways,
  });
}

beforeEach(() => jest.clearAllMocks());

describe('access', () => {
  it.each([
    [{ status: 'undetermined' }, 'notRequested'],
    [{ status: 'denied' }, 'denied'],
    [{ isPrecise: false, isAlways: true }, 'approximate'],
    [{ isAlways: false }, 'foreground'],
    [{ isAlways: true }, 'always'],
  ])('maps %j to %s', async (permissions, expectedAccess) => {
    mockPermissions(permissions);

    expect(await location.getAccess()).toBe(expectedAccess);
  });

  it.each([
    [1, 'granted'],
    [0, 'denied'],
  ])('makes %i background requests when foreground access is %s', async (requestCount, status) => {
    mockPermissions({ status });

    await location.requestBackgroundAccess();

    expect(nativeModule.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(requestCount);
  });
});

it.each([
  [{ status: 'found', position: { lat: 52.5, lon: 13.4 } }, async () => NATIVE_LOCATION],
  [{ status: 'unavailable' }, () => Promise.reject(new Error('Location services are disabled'))],
  [{ status: 'timeout' }, () => new Promise(() => {})],
])('resolves a position request to %j', async (expectedResult, getNativePosition) => {
  nativeModule.getCurrentPositionAsync.mockImplementation(getNativePosition);

  const request = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await request).toEqual(expectedResult);
});

describe('setGeofences', () => {
  it.each([
    [50, 100],
    [250, 250],
  ])('monitors radiusM %i with a radius of %i m', async (radiusM, radius) => {
    await location.setGeofences([{ ...GEOFENCE, radiusM }]);

    expect(nativeModule.startGeofencingAsync).toHaveBeenCalledWith('venue-geofences', {
      regions: [{ identifier: 'gym', latitude: 52.5, longitude: 13.4, radius }],
    });
  });

  it('registers no more regions than the platform allows', async () => {
    await location.setGeofences(Array(120).fill(GEOFENCE));

    const [, { regions }] = nativeModule.startGeofencingAsync.mock.lastCall;
    expect(regions).toHaveLength(Platform.select({ ios: 20, android: 100 }));
  });

  it.each([
    [1, true],
    [0, false],
  ])(
    'unregisters %i times for no regions when isRegistered is %s',
    async (callCount, isRegistered) => {
      isTaskRegisteredAsync.mockResolvedValue(isRegistered);

      await location.setGeofences([]);

      expect(unregisterTaskAsync).toHaveBeenCalledTimes(callCount);
    },
  );
});
