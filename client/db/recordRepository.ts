import { eq, sql } from 'drizzle-orm';
import { type BestEffort, RECORD_DISTANCES } from '@/lib/route/bestEfforts';
import { ACTIVITY_TYPES } from '@/types/activity';
import type { FastestRecord, LongestRecord, PersonalRecord } from '@/types/personalRecord';
import type { Orm } from './database';
import { bestEfforts, workouts } from './schema';

const HOLDER_COLUMNS = {
  workoutId: workouts.id,
  activityType: workouts.activityType,
  localDate: workouts.localDate,
};

export async function saveBestEfforts(
  orm: Orm,
  workoutId: string,
  efforts: BestEffort[],
): Promise<void> {
  await orm.delete(bestEfforts).where(eq(bestEfforts.workoutId, workoutId));
  if (efforts.length === 0) return;
  await orm.insert(bestEfforts).values(efforts.map((effort) => ({ ...effort, workoutId })));
}

// Both queries seek one index entry for each record, so their time does not grow with the history.
// In a tie, the earlier workout holds the record.

function listFastestRecords(orm: Orm): Promise<FastestRecord[]> {
  const distancesJson = JSON.stringify(RECORD_DISTANCES.map(({ distanceM }) => distanceM));
  const { distanceM, durationSec } = bestEfforts;
  return orm
    .select({ kind: sql<'fastest'>`'fastest'`, ...HOLDER_COLUMNS, distanceM, durationSec })
    .from(bestEfforts)
    .innerJoin(workouts, eq(workouts.id, bestEfforts.workoutId))
    .where(
      sql`${bestEfforts}.rowid in (
        select (
          select ${bestEfforts}.rowid from ${bestEfforts}
          join ${workouts} on ${workouts.id} = ${bestEfforts.workoutId}
          where ${distanceM} = distance.value
          order by ${durationSec}, ${workouts.start} limit 1
        ) from json_each(${distancesJson}) as distance
      )`,
    )
    .orderBy(distanceM);
}

function listLongestRecords(orm: Orm, kind: LongestRecord['kind']): Promise<LongestRecord[]> {
  const column = workouts[kind];
  return orm
    .select({ kind: sql<typeof kind>`${kind}`, ...HOLDER_COLUMNS, value: sql<number>`${column}` })
    .from(workouts)
    .where(
      sql`${workouts}.rowid in (
        select (
          select ${workouts}.rowid from ${workouts}
          where ${workouts.activityType} = activity.value and ${column} > 0
          order by ${column} desc, ${workouts.start} limit 1
        ) from json_each(${JSON.stringify(ACTIVITY_TYPES)}) as activity
      )`,
    );
}

export async function listRecords(orm: Orm): Promise<PersonalRecord[]> {
  return [
    ...(await listFastestRecords(orm)),
    ...(await listLongestRecords(orm, 'distanceM')),
    ...(await listLongestRecords(orm, 'durationSec')),
    ...(await listLongestRecords(orm, 'climbM')),
  ];
}
