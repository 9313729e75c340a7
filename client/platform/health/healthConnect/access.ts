import { AppState, Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { KeyValueStore } from '../../types';
import { HealthStoreError } from '../HealthStoreError';
import type { HealthAccess } from '../types';
import { throwStoreError } from './errors';

type GrantedPermission = Awaited<ReturnType<typeof getGrantedPermissions>>[number];

export type GrantedTypes = Set<GrantedPermission['recordType']>;

// Never add ExerciseRoute: the library throws an uncaught Kotlin exception for its read permission.
const RECORD_TYPES = [
  'ExerciseSession',
  'HeartRate',
  'Distance',
  'ActiveCaloriesBurned',
  'TotalCaloriesBurned',
] as const;

// Health Connect reports a denied permission and one that was never requested alike.
const HAS_REQUESTED_KEY = 'healthConnect.hasRequestedAccess';
const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

async function isSdkAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

/** Also initializes the client, which every process needs before its first read. */
async function getGrantedTypes(): Promise<GrantedTypes> {
  await initialize().catch(throwStoreError);
  const permissions = await getGrantedPermissions().catch(throwStoreError);
  return new Set(permissions.map((permission) => permission.recordType));
}

export async function getAccess(keyValueStore: KeyValueStore): Promise<HealthAccess> {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unavailable';
  if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'updateRequired';
  if ((await getGrantedTypes()).has('ExerciseSession')) return 'granted';
  return (await keyValueStore.getItem(HAS_REQUESTED_KEY)) === null ? 'notRequested' : 'denied';
}

export async function requestAccess(keyValueStore: KeyValueStore): Promise<HealthAccess> {
  if (!(await isSdkAvailable())) return getAccess(keyValueStore);
  await initialize().catch(throwStoreError);
  await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
  await keyValueStore.setItem(HAS_REQUESTED_KEY, 'true');
  const access = await getAccess(keyValueStore);
  if (access === 'granted') {
    // A separate request, because older devices support neither and the library cannot check.
    await requestPermission([
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  }
  return access;
}

export async function canReadInBackground(): Promise<boolean> {
  return (await isSdkAvailable()) && (await getGrantedTypes()).has('BackgroundAccessPermission');
}

export async function openSettings(): Promise<void> {
  if (await isSdkAvailable()) openHealthConnectSettings();
  else await Linking.openURL(PLAY_STORE_URL);
}

function assertReadable(grantedTypes: GrantedTypes): void {
  if (AppState.currentState === 'background' && !grantedTypes.has('BackgroundAccessPermission')) {
    throw new HealthStoreError('locked', 'Health Connect is unreadable until the app is active');
  }
}

/**
 * Runs `read`, and converts its failure to a `HealthStoreError`. A background read without that
 * permission can succeed with no records, so the result is discarded when the user left meanwhile.
 */
export async function runRead<Result>(
  read: (grantedTypes: GrantedTypes) => Promise<Result>,
): Promise<Result> {
  const grantedTypes = await getGrantedTypes();
  assertReadable(grantedTypes);
  return read(grantedTypes)
    .catch(throwStoreError)
    .finally(() => assertReadable(grantedTypes));
}
