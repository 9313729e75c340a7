import { MAX_WORKOUT_DAYS } from '@/constants/limits';
import {
  BYTES_PER_MB,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_DECOMPRESSED_BYTES,
  MAX_FILE_BYTES,
  MAX_POINT_COUNT,
} from './limits';

/** The sentences that the athlete reads beside a refused file. */
export const REFUSAL_REASONS = {
  empty: 'This file is empty.',
  unknownFormat: 'This is not a FIT file, or a GPX or TCX file saved as UTF-8.',
  nestedArchive: 'This is an archive inside another. Unzip the outer one first.',
  damaged: 'This file is damaged or cut short, and no workout could be read from it.',
  noWorkout: 'This file holds no recorded workout.',
  plannedRoute: 'This is a planned route with no recorded times, not a workout.',
  course: 'This is a course to follow, not a recorded workout.',
  plannedWorkout: 'This is a workout plan, not a recorded workout.',
  waypoints: 'This file holds saved places, not a recorded workout.',
  settings: 'This file holds device settings, not a recorded workout.',
  healthData: 'This file holds daily health data, not a recorded workout.',
  invalidTimes:
    'The times in this file are not in the standard form, such as 2026-07-01T06:00:00Z.',
  invalidDate: 'This recording has no usable date. The device’s clock may not have been set.',
  futureStart: 'This recording starts in the future. The device’s clock may have been wrong.',
  fileTooLarge: `This file is larger than ${MAX_FILE_BYTES / BYTES_PER_MB} MB.`,
  contentTooLarge: `This file unpacks to more than ${MAX_DECOMPRESSED_BYTES / BYTES_PER_MB} MB.`,
  tooLong: `This recording spans more than ${MAX_WORKOUT_DAYS} days.`,
  tooManyPoints: `This file has more than ${MAX_POINT_COUNT.toLocaleString('en-US')} points.`,
  emptyArchive: 'This zip holds no GPX, TCX or FIT files.',
  damagedArchive: 'This zip is damaged or cut short.',
  archiveTooLarge: `This zip holds more than ${MAX_ARCHIVE_BYTES / BYTES_PER_MB / 1000} GB.`,
  tooManyEntries: `This zip holds more than ${MAX_ARCHIVE_ENTRY_COUNT.toLocaleString('en-US')} files.`,
} as const;

export type RefusalCode = keyof typeof REFUSAL_REASONS;

/** Aborts the read of a whole file. */
export class RefusalError extends Error {
  constructor(readonly code: RefusalCode) {
    super(`Recording file refused with code ${code}`);
    this.name = 'RefusalError';
  }
}
