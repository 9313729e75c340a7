import { and, eq, gte, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import { ACTIVITIES } from '@/constants/activities';
import { foldForSearch, splitSearchTerms } from '@/lib/text';
import { ACTIVITY_TYPES } from '@/types/activity';
import type { TagMatch, WorkoutFilter } from '@/types/workout';
import { tags, venues, workouts, workoutTags } from './schema';

function buildTagCondition(tagIds: string[], tagMatch: TagMatch): SQL {
  const requiredCount = tagMatch === 'all' ? new Set(tagIds).size : 1;
  return sql`(
    select count(*) from ${workoutTags}
    where ${workoutTags.workoutId} = ${workouts.id} and ${inArray(workoutTags.tagId, tagIds)}
  ) >= ${requiredCount}`;
}

// instr has no wildcards, so "%" and "_" are ordinary characters.
function buildSearchCondition(term: string): SQL | undefined {
  const activityTypes = ACTIVITY_TYPES.filter((type) =>
    foldForSearch(ACTIVITIES[type].label).includes(term),
  );
  return or(
    inArray(workouts.activityType, activityTypes),
    sql`instr(${workouts.searchNote}, ${term})`,
    sql`${workouts.venueId} in (
      select ${venues.id} from ${venues} where instr(${venues.searchName}, ${term})
    )`,
    sql`${workouts.id} in (
      select ${workoutTags.workoutId} from ${workoutTags}
      where ${workoutTags.tagId} in (select ${tags.id} from ${tags} where instr(${tags.searchName}, ${term}))
    )`,
  );
}

/** The one definition of a filter, for the Timeline, the calendar and every dashboard card. */
export function buildFilterCondition(filter: WorkoutFilter): SQL | undefined {
  const { activityType, tagIds = [], tagMatch = 'any', searchText = '', dateRange } = filter;
  return and(
    dateRange && gte(workouts.localDate, dateRange.from),
    dateRange && lt(workouts.localDate, dateRange.until),
    activityType ? eq(workouts.activityType, activityType) : undefined,
    tagIds.length > 0 ? buildTagCondition(tagIds, tagMatch) : undefined,
    ...splitSearchTerms(searchText).map(buildSearchCondition),
  );
}
