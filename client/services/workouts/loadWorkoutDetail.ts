import type { Orm } from '@/db/database';
import { listWorkoutRecordings } from '@/db/recordingRepository';
import { listRecords } from '@/db/recordRepository';
import { getHrSamples, getRoute } from '@/db/seriesRepository';
import { listHistograms } from '@/db/statisticsRepository';
import { findWorkout } from '@/db/workoutRepository';
import { sampleEvenly, sumValues } from '@/lib/collections';
import { averageSamples } from '@/lib/heartRate/curve';
import {
  calculateEffort,
  describeEffort,
  EFFORT_COMPARISON_COUNT,
  type EffortDescription,
} from '@/lib/heartRate/effort';
import { calculateZoneSeconds, type MaxHr, resolveMaxHr } from '@/lib/heartRate/zones';
import { METRES_PER_UNIT } from '@/lib/pace';
import { hasElevation } from '@/lib/route/analyzeRoute';
import { calculateElevation, type Elevation } from '@/lib/route/elevation';
import { createRouteShape, type RouteShape } from '@/lib/route/routeShape';
import { calculateSplits, type Split } from '@/lib/route/splits';
import { buildTrack } from '@/lib/route/track';
import { getYear } from '@/lib/time';
import type { PersonalRecord } from '@/types/personalRecord';
import type { HrSample } from '@/types/recording';
import type { Units } from '@/types/settings';
import type { Recording, Workout } from '@/types/workout';
import { calculateWorkoutZones, type HrSettings, loadMaxHrInputs } from '../statistics/zones';

const CHART_POINT_COUNT = 150;

export interface HeartRateDetail {
  curve: HrSample[];
  maxHr: MaxHr;
  zoneSeconds: number[];
  effort: EffortDescription;
}

/** What Workout Detail shows, reduced so that the query cache holds no full route. */
export interface WorkoutDetail {
  workout: Workout;
  recordings: Recording[];
  /** The personal records that this workout holds. */
  records: PersonalRecord[];
  routeShape: RouteShape | null;
  splits: Split[];
  elevation: Elevation | null;
  heartRate: HeartRateDetail | null;
}

async function loadHeartRateDetail(
  orm: Orm,
  workout: Workout,
  samples: HrSample[],
  settings: HrSettings,
): Promise<HeartRateDetail | null> {
  const { activityType, hrHistogram, localDate } = workout;
  const inputs = await loadMaxHrInputs(orm, settings);
  const maxHr = resolveMaxHr(inputs, getYear(localDate));
  if (!hrHistogram || !maxHr || sumValues(hrHistogram.durationsMs) === 0) return null;

  const zoneSeconds = calculateZoneSeconds(hrHistogram, maxHr.bpm);
  const page = { olderThan: workout, limit: EFFORT_COMPARISON_COUNT };
  const previousEfforts = (await listHistograms(orm, { activityType }, page)).map((previous) =>
    calculateEffort(calculateWorkoutZones(previous, inputs)),
  );
  return {
    curve: averageSamples(samples, CHART_POINT_COUNT),
    maxHr,
    zoneSeconds,
    effort: describeEffort(calculateEffort(zoneSeconds), previousEfforts, activityType),
  };
}

/** Returns null when the workout has been deleted. */
export async function loadWorkoutDetail(
  orm: Orm,
  workoutId: string,
  settings: HrSettings & { units: Units },
): Promise<WorkoutDetail | null> {
  const workout = await findWorkout(orm, workoutId);
  if (!workout) return null;

  const route = await getRoute(orm, workout.routeRecordingId);
  const samples = await getHrSamples(orm, workout.hrRecordingId);
  const track = buildTrack(route, workout.activityType);
  const elevation = hasElevation(workout.activityType) ? calculateElevation(track) : null;
  return {
    workout,
    recordings: await listWorkoutRecordings(orm, workoutId),
    records: (await listRecords(orm)).filter((record) => record.workoutId === workoutId),
    routeShape: createRouteShape(route),
    splits: calculateSplits(track, samples, METRES_PER_UNIT[settings.units]),
    elevation: elevation && {
      ...elevation,
      profile: sampleEvenly(elevation.profile, CHART_POINT_COUNT),
    },
    heartRate: await loadHeartRateDetail(orm, workout, samples, settings),
  };
}
