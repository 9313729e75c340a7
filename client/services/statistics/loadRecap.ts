import { listVenueVisits } from '@/db/checkInRepository';
import type { Orm } from '@/db/database';
import { getRoute } from '@/db/seriesRepository';
import {
  getTotals,
  listRecapWorkouts,
  listTagTotals,
  type TagTotals,
} from '@/db/statisticsRepository';
import { getRecapRange, summarizeYear, type YearSummary } from '@/lib/recap/summarizeYear';
import { createRouteShape, type RouteShape } from '@/lib/route/routeShape';
import { addDays, addMonths, getYear, getYearRange } from '@/lib/time';
import type { LocalDate } from '@/types/time';
import type { Totals } from '@/types/workout';

export interface Recap extends YearSummary {
  isCurrentYear: boolean;
  /** The year before, up to the same date when `isCurrentYear`. */
  previousTotals: Totals;
  longestRoute: RouteShape | null;
  /** Most visited first. */
  venues: { name: string; checkInCount: number }[];
  /** Most used first. */
  tags: TagTotals[];
}

interface RecapOptions {
  today: LocalDate;
  streakTarget: number;
}

/** Returns null for a year without workouts. */
export async function loadRecap(
  orm: Orm,
  year: number,
  { today, streakTarget }: RecapOptions,
): Promise<Recap | null> {
  const summary = summarizeYear(
    year,
    await listRecapWorkouts(orm, getRecapRange(year)),
    streakTarget,
  );
  if (!summary) return null;

  const dateRange = getYearRange(year);
  const isCurrentYear = getYear(today) === year;
  const previousRange = getYearRange(year - 1);
  if (isCurrentYear) previousRange.until = addDays(addMonths(today, -12), 1);

  const visits = await listVenueVisits(orm, dateRange);
  return {
    ...summary,
    isCurrentYear,
    previousTotals: await getTotals(orm, { dateRange: previousRange }),
    longestRoute: createRouteShape(await getRoute(orm, summary.longestWorkout.routeRecordingId)),
    venues: visits.sort((a, b) => b.checkInCount - a.checkInCount || a.name.localeCompare(b.name)),
    tags: await listTagTotals(orm, { dateRange }),
  };
}
