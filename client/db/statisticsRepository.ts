import { and, count, eq, gt, isNotNull, lte, max, min, sql } from 'drizzle-orm';
import { ACTIVITIES } from '@/constants/activities';
import { listMeasuredBpm } from '@/lib/heartRate/histogram';
import { MAX_ESTIMATED_HR } from '@/lib/heartRate/zones';
import { MIN_PACE_DISTANCE_M } from '@/lib/pace';
import type { RecapWorkout } from '@/lib/recap/summarizeYear';
import type { BucketWindow } from '@/lib/statistics/buckets';
import type { BucketSums } from '@/lib/statistics/progress';
import type { WeekCounts } from '@/lib/statistics/streak';
import { rankTotals, sumTotals } from '@/lib/statistics/totals';
import type { ActivityType } from '@/types/activity';
import type { DateRange, LocalDate } from '@/types/time';
import type { HrHistogram, Totals, WorkoutFilter } from '@/types/workout';
import type { Orm } from './database';
import { tags, workouts, workoutTags } from './schema';
import { NO_LIMIT, TOTALS_COLUMNS } from './sqlFragments';
import { buildOlderThanCondition, NEWEST_FIRST, type TimelineCursor } from './timelineRepository';
import { buildFilterCondition } from './workoutFilter';

export interface ActivityTotals extends Totals {
  activityType: ActivityType;
}

export interface TagTotals extends Totals {
  tagId: string;
  name: string;
  color: string;
}

export interface DatedHistogram {
  localDate: LocalDate;
  hrHistogram: HrHistogram;
}

export async function getTotals(orm: Orm, filter: WorkoutFilter): Promise<Totals> {
  return sumTotals(
    await orm.select(TOTALS_COLUMNS).from(workouts).where(buildFilterCondition(filter)),
  );
}

/** Most frequent first. */
export async function listActivityTotals(
  orm: Orm,
  filter: WorkoutFilter,
): Promise<ActivityTotals[]> {
  const rows = await orm
    .select({ activityType: workouts.activityType, ...TOTALS_COLUMNS })
    .from(workouts)
    .where(buildFilterCondition(filter))
    .groupBy(workouts.activityType);
  return rankTotals(rows, ({ activityType }) => ACTIVITIES[activityType].label);
}

/** Most used first. */
export async function listTagTotals(orm: Orm, filter: WorkoutFilter): Promise<TagTotals[]> {
  const rows = await orm
    .select({ tagId: tags.id, name: tags.name, color: tags.color, ...TOTALS_COLUMNS })
    .from(workouts)
    .innerJoin(workoutTags, eq(workoutTags.workoutId, workouts.id))
    .innerJoin(tags, eq(tags.id, workoutTags.tagId))
    .where(buildFilterCondition(filter))
    .groupBy(tags.id);
  return rankTotals(rows, ({ name }) => name);
}

export function listRecapWorkouts(orm: Orm, dateRange: DateRange): Promise<RecapWorkout[]> {
  const { id, activityType, start, utcOffsetSec, localDate, weekStart } = workouts;
  const { durationSec, distanceM, routeRecordingId } = workouts;
  return orm
    .select({
      id,
      activityType,
      start,
      utcOffsetSec,
      localDate,
      weekStart,
      durationSec,
      distanceM,
      routeRecordingId,
    })
    .from(workouts)
    .where(buildFilterCondition({ dateRange }))
    .orderBy(localDate, start);
}

export async function getWeekCounts(orm: Orm, filter: WorkoutFilter): Promise<WeekCounts> {
  const rows = await orm
    .select({ weekStart: workouts.weekStart, workoutCount: count() })
    .from(workouts)
    .where(buildFilterCondition(filter))
    .groupBy(workouts.weekStart);
  return new Map(rows.map(({ weekStart, workoutCount }) => [weekStart, workoutCount]));
}

export function listBucketSums(
  orm: Orm,
  filter: WorkoutFilter,
  { size, dateRange }: BucketWindow,
): Promise<BucketSums[]> {
  const { activityType, avgHr, distanceM, durationSec } = workouts;
  const bucketStart =
    size === 'week'
      ? workouts.weekStart
      : sql<LocalDate>`date(${workouts.localDate}, 'start of month')`;
  const hasPace = sql`filter (where ${distanceM} >= ${MIN_PACE_DISTANCE_M} and ${durationSec} > 0)`;
  return orm
    .select({
      bucketStart,
      activityType,
      ...TOTALS_COLUMNS,
      pacedCount: sql<number>`count(*) ${hasPace}`,
      pacedDurationSec: sql<number>`total(${durationSec}) ${hasPace}`,
      pacedDistanceM: sql<number>`total(${distanceM}) ${hasPace}`,
      hrWeightedSum: sql<number>`total(${avgHr} * ${durationSec})`,
      hrDurationSec: sql<number>`total(${durationSec}) filter (where ${avgHr} is not null)`,
    })
    .from(workouts)
    .where(buildFilterCondition({ ...filter, dateRange }))
    .groupBy(bucketStart, activityType);
}

/** Lists histograms newest first; `page` limits them to the workouts before a given one. */
export async function listHistograms(
  orm: Orm,
  filter: WorkoutFilter,
  page?: { olderThan: TimelineCursor; limit: number },
): Promise<DatedHistogram[]> {
  const rows = await orm
    .select({ localDate: workouts.localDate, hrHistogram: workouts.hrHistogram })
    .from(workouts)
    .where(
      and(
        buildFilterCondition(filter),
        page && buildOlderThanCondition(page.olderThan),
        isNotNull(workouts.hrRecordingId),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(page?.limit ?? NO_LIMIT);
  return rows.filter((row): row is DatedHistogram => row.hrHistogram !== null);
}

export async function getHighestRecordedHr(orm: Orm): Promise<number | null> {
  const [row] = await orm
    .select({ bpm: max(workouts.maxHr) })
    .from(workouts)
    .where(lte(workouts.maxHr, MAX_ESTIMATED_HR));
  if (row?.bpm) return row.bpm;

  // Every workout with samples peaks above the limit, so use the highest sample within it.
  const rows = await orm
    .select({ hrHistogram: workouts.hrHistogram })
    .from(workouts)
    .where(gt(workouts.maxHr, MAX_ESTIMATED_HR));
  const plausibleBpm = rows
    .flatMap(({ hrHistogram }) => (hrHistogram ? listMeasuredBpm(hrHistogram) : []))
    .filter((bpm) => bpm <= MAX_ESTIMATED_HR);
  return plausibleBpm.length > 0 ? Math.max(...new Set(plausibleBpm)) : null;
}

export async function getFirstWorkoutDate(orm: Orm): Promise<LocalDate | null> {
  const [row] = await orm.select({ localDate: min(workouts.localDate) }).from(workouts);
  return row?.localDate ?? null;
}

export async function listWorkoutYears(orm: Orm): Promise<number[]> {
  const rows = await orm
    .selectDistinct({ year: sql`substr(${workouts.localDate}, 1, 4)`.mapWith(Number) })
    .from(workouts);
  return rows.map(({ year }) => year);
}
