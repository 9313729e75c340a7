import { moveAutoCheckIns } from '@/db/checkInRepository';
import type { Orm } from '@/db/database';
import { listWorkoutRecordings } from '@/db/recordingRepository';
import { saveBestEfforts } from '@/db/recordRepository';
import { getRoute } from '@/db/seriesRepository';
import { getWorkout, updateWorkout } from '@/db/workoutRepository';
import { resolveWorkoutSummary } from '@/lib/recordings/resolveWorkoutSummary';
import { analyzeRoute, ROUTE_ANALYSIS_VERSION } from '@/lib/route/analyzeRoute';
import type { RoutePoint } from '@/types/recording';
import { updateCheckIns } from '../checkIns/updateCheckIns';
import type { WriteContext } from '../writeContext';

/** A route that the current transaction has just stored. */
export interface StoredRoute {
  recordingId: number;
  points: RoutePoint[];
}

/**
 * Recomputes everything that derives from a workout's recordings and corrections. Call it after
 * each change to either.
 */
export async function refreshWorkout(
  orm: Orm,
  workoutId: string,
  context: WriteContext,
  storedRoute?: StoredRoute,
): Promise<void> {
  const previous = await getWorkout(orm, workoutId);
  const summary = resolveWorkoutSummary(await listWorkoutRecordings(orm, workoutId), previous);
  const newPoints =
    storedRoute?.recordingId === summary.routeRecordingId ? storedRoute.points : null;
  const isAnalysisCurrent =
    newPoints === null &&
    summary.routeRecordingId === previous.routeRecordingId &&
    summary.activityType === previous.activityType &&
    (summary.routeRecordingId === null || previous.routeAnalysisVersion === ROUTE_ANALYSIS_VERSION);

  let changes = summary;
  if (!isAnalysisCurrent) {
    const route = newPoints ?? (await getRoute(orm, summary.routeRecordingId));
    const { bestEfforts, ...routeColumns } = analyzeRoute(route, summary.activityType);
    await saveBestEfforts(orm, workoutId, bestEfforts);
    changes = { ...summary, ...routeColumns };
  }
  await updateWorkout(orm, workoutId, changes);

  const { start, utcOffsetSec } = summary;
  if (start !== previous.start || utcOffsetSec !== previous.utcOffsetSec) {
    await moveAutoCheckIns(orm, workoutId, { time: start, utcOffsetSec });
  }

  // Only a late route is matched again, so that a new or edited venue changes no past workout.
  const workout = { ...previous, ...changes };
  const hasGainedRoute = previous.startLat === null && workout.startLat !== null;
  if (hasGainedRoute || workout.start !== previous.start || workout.end !== previous.end) {
    const canAutoCheckIn = context.canAutoCheckIn && hasGainedRoute;
    await updateCheckIns(orm, workout, { ...context, canAutoCheckIn });
  }
}
