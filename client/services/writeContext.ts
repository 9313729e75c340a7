import type { Orm } from '@/db/database';
import { hasPreciseLocation } from '@/platform/location/hasPreciseLocation';
import type { Timestamp } from '@/types/time';
import type { DiaryStorage } from './diary/types';

/** What a transaction that changes workouts needs to know about the device. */
export interface WriteContext {
  currentTime: Timestamp;
  canAutoCheckIn: boolean;
}

/** Runs a transaction that may add, move or check in workouts. */
export async function runWorkoutTransaction<Result>(
  { adapters, database }: DiaryStorage,
  task: (orm: Orm, context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const context: WriteContext = {
    currentTime: adapters.getCurrentTime(),
    canAutoCheckIn: hasPreciseLocation(await adapters.location.getAccess()),
  };
  return database.runTransaction((orm) => task(orm, context));
}
