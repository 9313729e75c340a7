import { HealthStoreError, type HealthStoreErrorCode } from '../HealthStoreError';

const ERROR_CODES: Record<string, HealthStoreErrorCode> = {
  PERMISSION_ERROR: 'permission',
  SDK_VERSION_ERROR: 'unavailable',
  SERVICE_UNAVAILABLE: 'unavailable',
  CLIENT_NOT_INITIALIZED: 'unavailable',
};

function getNativeCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** The client rejects a whole response when one record, such as a zero-length one, is invalid. */
export function isInvalidRecordError(error: unknown): boolean {
  return getNativeCode(error) === 'ARGUMENT_VALIDATION_ERROR';
}

/** A rejection handler that turns a response with an invalid record into null. */
export function discardInvalidResponse(error: unknown): null {
  if (isInvalidRecordError(error)) return null;
  throw error;
}

export function isMissingRecordError(error: unknown): boolean {
  return /no records|invalid uuid/i.test(String(error));
}

export function isRouteDenialError(error: unknown): boolean {
  return String(error).includes('exercise route denied');
}

export function throwStoreError(cause: unknown): never {
  const message = String(cause);
  // An exhausted quota has no code of its own.
  const code = /quota|rate limit/i.test(message) ? 'quota' : ERROR_CODES[getNativeCode(cause)];
  throw new HealthStoreError(code ?? 'unknown', message, { cause });
}
