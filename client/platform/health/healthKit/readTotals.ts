import {
  isObjectTypeAvailable,
  type Quantity,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import type { RecordingTotals } from '@/types/recording';
import { normalizeTotal } from '../details';
import { HEART_RATE_TYPE } from './access';
import { DISTANCE_TYPES } from './activityCodes';

async function readSportDistanceM(workout: WorkoutProxyTyped): Promise<number | null> {
  const distanceType = DISTANCE_TYPES[workout.workoutActivityType];
  // Several distance types need iOS 18, and getStatistic rejects a type that the system lacks.
  if (!distanceType || !isObjectTypeAvailable(distanceType)) return null;
  const statistic = await workout.getStatistic(distanceType, 'm');
  return normalizeTotal(statistic?.sumQuantity?.quantity);
}

function roundBpm(heartRate: Quantity | undefined): number | null {
  return heartRate ? normalizeTotal(Math.round(heartRate.quantity)) : null;
}

export async function readTotals(workout: WorkoutProxyTyped): Promise<RecordingTotals> {
  const heartRate = await workout.getStatistic(HEART_RATE_TYPE, 'count/min');
  return {
    distanceM:
      normalizeTotal(workout.totalDistance?.quantity) ?? (await readSportDistanceM(workout)),
    energyKcal: normalizeTotal(workout.totalEnergyBurned?.quantity),
    avgHr: roundBpm(heartRate?.averageQuantity),
    maxHr: roundBpm(heartRate?.maximumQuantity),
  };
}
