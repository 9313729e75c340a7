import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { HealthStoreError, type HealthStoreErrorCode } from '../HealthStoreError';
import type { HealthAccess } from '../types';

export const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';

export const READ_TYPES = [
  'HKWorkoutTypeIdentifier',
  'HKWorkoutRouteTypeIdentifier',
  HEART_RATE_TYPE,
] as const;

/** Keyed by the raw value of `HKError.Code`. */
const ERROR_CODES: Record<number, HealthStoreErrorCode> = {
  1: 'unavailable',
  2: 'unavailable',
  4: 'permission',
  5: 'permission',
  6: 'locked',
};

// An NSError reaches JavaScript only as its description.
function throwStoreError(cause: unknown): never {
  const message = String(cause);
  const nativeCode = Number(/com\.apple\.healthkit Code=(\d+)/.exec(message)?.[1]);
  throw new HealthStoreError(ERROR_CODES[nativeCode] ?? 'unknown', message, { cause });
}

export async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = await getRequestStatusForAuthorization({ toRead: READ_TYPES }).catch(
    throwStoreError,
  );
  return status === AuthorizationRequestStatus.unnecessary ? 'undisclosed' : 'notRequested';
}

export async function requestAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  await requestAuthorization({ toRead: READ_TYPES }).catch(throwStoreError);
  return getAccess();
}

/** Runs `read`, and converts its failure to a `HealthStoreError`. */
export async function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
  if (!(await isProtectedDataAvailableAsync())) {
    throw new HealthStoreError('locked', 'HealthKit is encrypted while the device is locked');
  }
  return read().catch(throwStoreError);
}
