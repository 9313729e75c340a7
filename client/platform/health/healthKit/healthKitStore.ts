import { queryWorkoutSamples, type WorkoutProxyTyped } from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { EMPTY_TOTALS } from '../details';
import type { HealthStore, RouteResult } from '../types';
import { getAccess, requestAccess, runRead } from './access';
import { readHeartRate } from './readHeartRate';
import { readRoute } from './readRoute';
import { readTotals } from './readTotals';
import { readWorkoutPage } from './readWorkoutPage';

function readDetail<Result>(
  id: string,
  read: (workout: WorkoutProxyTyped) => Promise<Result>,
  emptyResult: Result,
): Promise<Result> {
  return runRead(async () => {
    // The singular `uuid` filter matches every workout when the id is malformed.
    const [workout] = await queryWorkoutSamples({ limit: 1, filter: { uuids: [id] } });
    return workout ? read(workout).finally(() => workout.dispose()) : emptyResult;
  });
}

function getRoute(id: string): Promise<RouteResult> {
  return readDetail(id, readRoute, { status: 'none' });
}

export function createHealthKitStore(): HealthStore {
  return {
    displayName: 'Apple Health',
    settingsDirections:
      'In Health, tap your picture, then Apps, then Laurel, and turn on every category.',
    getAccess,
    requestAccess,
    canReadInBackground: () => Promise.resolve(true),
    async openSettings() {
      await Linking.openURL('x-apple-health://');
    },
    listWorkouts: (anchor) => runRead(() => readWorkoutPage(anchor)),
    getRoute,
    requestRoute: getRoute,
    getHeartRate: (id) => readDetail(id, readHeartRate, { samples: [], isApproximate: false }),
    getTotals: (id) => readDetail(id, readTotals, EMPTY_TOTALS),
  };
}
