import { MIN_ROUTE_POINT_COUNT } from '@/constants/limits';
import type { ActivityType } from '@/types/activity';
import type { RoutePoint } from '@/types/recording';
import type { Workout } from '@/types/workout';
import { type BestEffort, findBestEfforts } from './bestEfforts';
import { calculateElevation } from './elevation';
import { createRouteThumbnail } from './svgPath';
import { buildTrack } from './track';

/** Increase it when `analyzeRoute` changes; the next import then backfills stored workouts. */
export const ROUTE_ANALYSIS_VERSION = 1;

export interface RouteAnalysis extends Pick<
  Workout,
  'routeThumbnail' | 'startLat' | 'startLon' | 'climbM' | 'routeAnalysisVersion'
> {
  bestEfforts: BestEffort[];
}

/** Computes what lists, records and check-ins need from a route, so that they never load it. */
export function analyzeRoute(
  route: readonly RoutePoint[],
  activityType: ActivityType,
): RouteAnalysis {
  const track = buildTrack(route, activityType);
  return {
    routeThumbnail: route.length < MIN_ROUTE_POINT_COUNT ? null : createRouteThumbnail(route),
    startLat: route[0]?.lat ?? null,
    startLon: route[0]?.lon ?? null,
    climbM: hasElevation(activityType) ? (calculateElevation(track)?.climbM ?? null) : null,
    bestEfforts: activityType === 'running' ? findBestEfforts(track) : [],
    routeAnalysisVersion: ROUTE_ANALYSIS_VERSION,
  };
}

/** A watch under water reports pressure changes as altitude. */
export function hasElevation(activityType: ActivityType): boolean {
  return activityType !== 'swimming';
}
