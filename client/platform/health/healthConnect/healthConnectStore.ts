import type { Adapters } from '../../types';
import { EMPTY_TOTALS } from '../details';
import type { HealthStore } from '../types';
import { canReadInBackground, getAccess, openSettings, requestAccess, runRead } from './access';
import { readHeartRate } from './readHeartRate';
import { readRoute, requestRoute } from './readRoute';
import { readTotals } from './readTotals';
import { readWorkoutPage } from './readWorkoutPage';
import { createSessionCache } from './sessionCache';

export function createHealthConnectStore({
  keyValueStore,
  getCurrentTime,
}: Pick<Adapters, 'keyValueStore' | 'getCurrentTime'>): HealthStore {
  const sessionCache = createSessionCache(getCurrentTime);
  return {
    displayName: 'Health Connect',
    settingsDirections:
      'In Health Connect, tap App permissions, then Laurel, and turn on Allow all.',
    getAccess: () => getAccess(keyValueStore),
    requestAccess: () => requestAccess(keyValueStore),
    canReadInBackground,
    openSettings,

    listWorkouts(anchor) {
      sessionCache.clear();
      return runRead(() => readWorkoutPage(anchor, getCurrentTime()));
    },

    async getRoute(id) {
      const session = await runRead(() => sessionCache.getSession(id));
      return session ? readRoute(session) : { status: 'none' };
    },

    // The dialog puts the app in the background, so it must open outside runRead.
    async requestRoute(id) {
      const session = await runRead(() => sessionCache.getSession(id));
      return session ? requestRoute(session) : { status: 'none' };
    },

    getHeartRate: (id) =>
      runRead(async (grantedTypes) => {
        const session = grantedTypes.has('HeartRate') ? await sessionCache.getSession(id) : null;
        return session ? readHeartRate(session) : { samples: [], isApproximate: false };
      }),

    getTotals: (id) =>
      runRead(async (grantedTypes) => {
        const session = await sessionCache.getSession(id);
        return session ? readTotals(session, grantedTypes) : EMPTY_TOTALS;
      }),
  };
}
