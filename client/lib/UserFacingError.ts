/** A failure whose message is written for the user and shown as it is. */
export class UserFacingError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserFacingError';
  }
}

export function getUserMessage(error: unknown, defaultMessage: string): string {
  if (error instanceof UserFacingError) return error.message;
  return isDiskFullError(error) ? DISK_FULL_MESSAGE : defaultMessage;
}

export const DISK_FULL_MESSAGE = 'Your phone is out of storage. Free some space and try again.';

// Neither SQLite's bindings nor the file system expose an error code for a full disk.
function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error.cause) return isDiskFullError(error.cause);
  return /disk is full|ENOSPC|no space left|out of space|isn.t enough space/i.test(error.message);
}
