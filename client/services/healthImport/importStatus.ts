import { getUserMessage } from '@/lib/UserFacingError';
import { HealthStoreError } from '@/platform/health/HealthStoreError';
import type { HealthAccess } from '@/platform/health/types';

export type MissingAccess = Exclude<HealthAccess, 'granted' | 'undisclosed'>;

export type ImportStatus =
  | { state: 'notStarted' }
  | { state: 'readingWorkouts'; workoutCount: number }
  | { state: 'readingDetails'; completedCount: number; totalCount: number }
  | { state: 'complete'; isAccessConfirmed: boolean }
  | { state: 'noAccess'; access: MissingAccess }
  | { state: 'quotaReached' }
  | { state: 'failed'; message: string };

export function getFailureStatus(error: unknown): ImportStatus {
  switch (error instanceof HealthStoreError ? error.code : 'unknown') {
    case 'locked':
      // Nothing is wrong: unlocking the phone brings the app to the foreground, which imports.
      return { state: 'complete', isAccessConfirmed: false };
    case 'quota':
      return { state: 'quotaReached' };
    case 'permission':
      return { state: 'noAccess', access: 'denied' };
    case 'unavailable':
      return { state: 'noAccess', access: 'unavailable' };
    case 'unknown':
      return {
        state: 'failed',
        message: getUserMessage(error, 'Your diary is safe. Try again in a moment.'),
      };
  }
}
