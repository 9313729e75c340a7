import { AppState } from 'react-native';
import { requestExerciseRoute } from 'react-native-health-connect';
import { HealthStoreError } from '../HealthStoreError';
import type { RouteResult } from '../types';
import { isRouteDenialError, throwStoreError } from './errors';
import { convertRoute, type NativeLocation, type Session } from './session';

export function readRoute(session: Session): RouteResult {
  const { type, route } = session.exerciseRoute;
  if (type !== 'CONSENT_REQUIRED') return convertRoute(session, route);
  // In the background, Health Connect also withholds the routes that the user has allowed.
  if (AppState.currentState === 'background') {
    throw new HealthStoreError('locked', 'Routes are unreadable until the app is active');
  }
  return { status: 'consentRequired' };
}

/** Shows Health Connect's consent dialog when the session's route needs it. */
export async function requestRoute(session: Session): Promise<RouteResult> {
  if (session.exerciseRoute.type !== 'CONSENT_REQUIRED') return readRoute(session);
  try {
    const locations: unknown = await requestExerciseRoute(session.metadata.id);
    return convertRoute(session, locations as NativeLocation[]);
  } catch (error) {
    return isRouteDenialError(error) ? { status: 'consentRequired' } : throwStoreError(error);
  }
}
