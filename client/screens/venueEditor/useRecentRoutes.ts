import type { UseQueryResult } from '@tanstack/react-query';
import type { Orm } from '@/db/database';
import { getRoute } from '@/db/seriesRepository';
import { listRecentRoutedWorkouts } from '@/db/workoutRepository';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { createRouteShape, type RouteShape } from '@/lib/route/routeShape';
import type { Workout } from '@/types/workout';

const ROUTE_COUNT = 15;
const POINTS_PER_ROUTE = 200;

interface RecentRoute extends RouteShape {
  workout: Workout;
}

async function loadRecentRoutes(orm: Orm): Promise<RecentRoute[]> {
  const routes: RecentRoute[] = [];
  for (const workout of await listRecentRoutedWorkouts(orm, ROUTE_COUNT)) {
    const shape = createRouteShape(await getRoute(orm, workout.routeRecordingId), POINTS_PER_ROUTE);
    if (shape) routes.push({ ...shape, workout });
  }
  return routes;
}

/** The newest routes, newest first. */
export function useRecentRoutes(): UseQueryResult<RecentRoute[]> {
  return useDiaryQuery(['recentRoutes'], loadRecentRoutes);
}
