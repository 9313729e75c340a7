import {
  Accuracy,
  getBackgroundPermissionsAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  startGeofencingAsync,
} from 'expo-location';
import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { runWithTimeout } from '../runWithTimeout';
import { convertLocation, GEOFENCE_TASK_NAME } from './geofenceTask';
import type { Geofence, LocationAccess, LocationService, PositionResult } from './types';

const POSITION_TIMEOUT_MS = 15_000;
// Neither platform detects a smaller region reliably.
const MIN_GEOFENCE_RADIUS_M = 100;

async function getAccess(): Promise<LocationAccess> {
  const { status, ios, android } = await getForegroundPermissionsAsync();
  if (status === PermissionStatus.UNDETERMINED) return 'notRequested';
  if (status === PermissionStatus.DENIED) return 'denied';
  if (ios?.accuracy !== 'full' && android?.accuracy !== 'fine') return 'approximate';
  return (await getBackgroundPermissionsAsync()).granted ? 'always' : 'foreground';
}

async function requestForegroundAccess(): Promise<LocationAccess> {
  await requestForegroundPermissionsAsync();
  return getAccess();
}

async function requestBackgroundAccess(): Promise<LocationAccess> {
  const access = await requestForegroundAccess();
  if (access !== 'foreground') return access;
  await requestBackgroundPermissionsAsync();
  return getAccess();
}

function getCurrentPosition(): Promise<PositionResult> {
  const request = getCurrentPositionAsync({ accuracy: Accuracy.High }).then(
    (location): PositionResult => ({ status: 'found', position: convertLocation(location) }),
    (): PositionResult => ({ status: 'unavailable' }),
  );
  return runWithTimeout(request, POSITION_TIMEOUT_MS, { status: 'timeout' });
}

async function setGeofences(geofences: Geofence[]): Promise<void> {
  if (geofences.length > 0) {
    const regions = geofences.map(({ venueId, lat, lon, radiusM }) => ({
      identifier: venueId,
      latitude: lat,
      longitude: lon,
      radius: Math.max(radiusM, MIN_GEOFENCE_RADIUS_M),
    }));
    await startGeofencingAsync(GEOFENCE_TASK_NAME, regions);
  } else if (await isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
    // On Android, stopGeofencingAsync throws once the permission is revoked.
    await unregisterTaskAsync(GEOFENCE_TASK_NAME);
  }
}

export function createDeviceLocation(): LocationService {
  const maxGeofenceCount = Platform.OS === 'ios' ? 20 : 100;
  return {
    maxGeofenceCount,
    getAccess,
    requestForegroundAccess,
    requestBackgroundAccess,
    openSettings: () => Linking.openSettings(),
    getCurrentPosition,
    setGeofences: (geofences) => setGeofences(geofences.slice(0, maxGeofenceCount)),
  };
}
