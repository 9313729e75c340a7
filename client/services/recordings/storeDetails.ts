import type { Orm } from '@/db/database';
import { updateRecording } from '@/db/recordingRepository';
import { saveHrSamples, saveRoute } from '@/db/seriesRepository';
import { buildHistogram } from '@/lib/heartRate/histogram';
import { mergeTotals } from '@/lib/recordings/resolveWorkoutSummary';
import {
  sanitizeDistanceM,
  sanitizeHeartRate,
  sanitizeRoute,
  sanitizeTotals,
} from '@/lib/recordings/sanitize';
import { calculateRouteDistanceM } from '@/lib/route/track';
import type { HeartRateResult, RouteResult } from '@/platform/health/types';
import type { RecordingTotals } from '@/types/recording';
import type { Recording } from '@/types/workout';
import type { WriteContext } from '../writeContext';
import { refreshWorkout, type StoredRoute } from './refreshWorkout';

export interface RecordingDetails {
  totals?: RecordingTotals;
  route?: RouteResult;
  heartRate?: HeartRateResult;
}

/** Stores the details that are present. An absent or empty one never erases what is stored. */
export async function storeDetails(
  orm: Orm,
  recording: Recording,
  { totals, route, heartRate }: RecordingDetails,
  context: WriteContext,
): Promise<void> {
  const { id, ...changes } = {
    ...recording,
    ...(totals && mergeTotals([sanitizeTotals(totals), recording])),
  };

  let storedRoute: StoredRoute | undefined;
  const points = sanitizeRoute(route?.status === 'available' ? route.points : [], recording);
  if (points.length > 0) {
    await saveRoute(orm, id, points);
    storedRoute = { recordingId: id, points };
    changes.routePointCount = points.length;
    changes.routeDistanceM =
      changes.distanceM === null
        ? sanitizeDistanceM(calculateRouteDistanceM(points, recording.activityType))
        : null;
  }
  if (route) {
    changes.needsRouteConsent = route.status === 'consentRequired' && changes.routePointCount === 0;
  }

  const samples = sanitizeHeartRate(heartRate?.samples ?? [], recording);
  if (heartRate && samples.length > 0) {
    await saveHrSamples(orm, id, samples);
    changes.hrSampleCount = samples.length;
    changes.hrHistogram = buildHistogram(samples, recording.end);
    changes.isHrApproximate = heartRate.isApproximate;
  }

  await updateRecording(orm, id, changes);
  await refreshWorkout(orm, recording.workoutId, context, storedRoute);
}
