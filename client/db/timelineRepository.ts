import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { addDays } from '@/lib/time';
import type { LocalDate } from '@/types/time';
import type { Totals, WorkoutFilter, WorkoutListItem } from '@/types/workout';
import type { Orm } from './database';
import { media, venues, workouts, workoutTags } from './schema';
import { NO_LIMIT, TOTALS_COLUMNS } from './sqlFragments';
import { buildFilterCondition } from './workoutFilter';

export const TIMELINE_PAGE_SIZE = 30;

export type TimelineCursor = Pick<WorkoutListItem, 'localDate' | 'start' | 'id'>;

export interface WeekTotals extends Totals {
  weekStart: LocalDate;
}

export interface TimelinePage {
  workouts: WorkoutListItem[];
  /** Covers each of the page's weeks in full, also where a week continues on another page. */
  weeks: WeekTotals[];
  nextCursor: TimelineCursor | null;
}

// Ordering by local date first keeps a week's workouts together across time zones.
export const NEWEST_FIRST = [desc(workouts.localDate), desc(workouts.start), desc(workouts.id)];

const LIST_ITEM_COLUMNS = {
  id: workouts.id,
  activityType: workouts.activityType,
  start: workouts.start,
  end: workouts.end,
  utcOffsetSec: workouts.utcOffsetSec,
  localDate: workouts.localDate,
  weekStart: workouts.weekStart,
  durationSec: workouts.durationSec,
  distanceM: workouts.distanceM,
  energyKcal: workouts.energyKcal,
  avgHr: workouts.avgHr,
  maxHr: workouts.maxHr,
  deletedInHealth: workouts.deletedInHealth,
  routeThumbnail: workouts.routeThumbnail,
  venueName: venues.name,
  isEdited: sql`coalesce(
    ${workouts.correctedActivityType}, ${workouts.correctedDurationSec}, ${workouts.correctedDistanceM}
  ) is not null`.mapWith(Boolean),
  tagIds: sql`(
    select json_group_array(${workoutTags.tagId}) from ${workoutTags}
    where ${workoutTags.workoutId} = ${workouts.id}
  )`.mapWith((json: string) => JSON.parse(json) as string[]),
  mediaCount: sql<number>`(select count(*) from ${media} where ${media.workoutId} = ${workouts.id})`,
};

export function buildOlderThanCondition({ localDate, start, id }: TimelineCursor): SQL {
  return sql`(${workouts.localDate}, ${workouts.start}, ${workouts.id}) < (${localDate}, ${start}, ${id})`;
}

function selectListItems(
  orm: Orm,
  condition: SQL | undefined,
  limit: number,
): Promise<WorkoutListItem[]> {
  return orm
    .select(LIST_ITEM_COLUMNS)
    .from(workouts)
    .leftJoin(venues, eq(venues.id, workouts.venueId))
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

export async function findListItem(
  orm: Orm,
  workoutId: string,
): Promise<WorkoutListItem | undefined> {
  return (await selectListItems(orm, eq(workouts.id, workoutId), 1))[0];
}

/** Not paged, so `filter` should have a short date range. */
export function listWorkoutItems(orm: Orm, filter: WorkoutFilter): Promise<WorkoutListItem[]> {
  return selectListItems(orm, buildFilterCondition(filter), NO_LIMIT);
}

export async function listWorkoutIds(orm: Orm, filter: WorkoutFilter): Promise<string[]> {
  const rows = await orm
    .select({ id: workouts.id })
    .from(workouts)
    .where(buildFilterCondition(filter));
  return rows.map(({ id }) => id);
}

export async function getTimelinePage(
  orm: Orm,
  filter: Omit<WorkoutFilter, 'dateRange'>,
  cursor: TimelineCursor | null,
): Promise<TimelinePage> {
  const condition = and(
    cursor ? buildOlderThanCondition(cursor) : undefined,
    buildFilterCondition(filter),
  );
  const items = await selectListItems(orm, condition, TIMELINE_PAGE_SIZE);
  const [newest] = items;
  const oldest = items.at(-1);
  if (!newest || !oldest) return { workouts: [], weeks: [], nextCursor: null };

  const dateRange = { from: oldest.weekStart, until: addDays(newest.weekStart, 7) };
  const weeks = await orm
    .select({ weekStart: workouts.weekStart, ...TOTALS_COLUMNS })
    .from(workouts)
    .where(buildFilterCondition({ ...filter, dateRange }))
    .groupBy(workouts.weekStart);
  const { localDate, start, id } = oldest;
  const hasMore = items.length === TIMELINE_PAGE_SIZE;
  return { workouts: items, weeks, nextCursor: hasMore ? { localDate, start, id } : null };
}
