import type { WorkoutSampleTyped } from '@kingstinct/react-native-healthkit';
import { normalizeTotal } from '../details';
import { findActivityType } from '../findActivityType';
import type { HealthWorkout } from '../types';
import { ACTIVITY_CODES } from './activityCodes';
import { getUtcOffsetSec } from './utcOffset';

export function convertWorkout(sample: WorkoutSampleTyped): HealthWorkout {
  const { HKTimeZone, HKSyncIdentifier, HKExternalUUID } = sample.metadata;
  const { source } = sample.sourceRevision;
  const start = sample.startDate.getTime();
  return {
    healthUuid: sample.uuid,
    sourceId: source.bundleIdentifier,
    sourceName: source.name,
    externalId: HKSyncIdentifier ?? HKExternalUUID ?? null,
    activityType: findActivityType(ACTIVITY_CODES, sample.workoutActivityType),
    start,
    end: sample.endDate.getTime(),
    utcOffsetSec: HKTimeZone ? getUtcOffsetSec(HKTimeZone, start) : null,
    durationSec: Math.round(sample.duration.quantity),
    distanceM: normalizeTotal(sample.totalDistance?.quantity),
    energyKcal: normalizeTotal(sample.totalEnergyBurned?.quantity),
    avgHr: null,
    maxHr: null,
  };
}
