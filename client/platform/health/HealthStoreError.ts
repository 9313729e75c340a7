/** `unknown` concerns one call; every other code means that further calls would fail as well. */
export type HealthStoreErrorCode = 'locked' | 'quota' | 'permission' | 'unavailable' | 'unknown';

export class HealthStoreError extends Error {
  readonly code: HealthStoreErrorCode;

  constructor(code: HealthStoreErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'HealthStoreError';
    this.code = code;
  }
}
