import {
  and,
  between,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  ne,
  or,
  type SQL,
} from 'drizzle-orm';
import { MAX_WORKOUT_DURATION_SEC } from '@/constants/limits';
import type { RecordingKey } from '@/lib/recordings/matching';
import { MS_PER_SEC } from '@/lib/time';
import type { Timestamp } from '@/types/time';
import type { Recording } from '@/types/workout';
import type { Orm } from './database';
import { recordings, type tombstones } from './schema';
import { buildIdList } from './sqlFragments';

const IS_LIVE_IN_HEALTH = and(isNotNull(recordings.healthReadId), eq(recordings.isRemoved, false));

/** Matches the rows that share an identifier with `key` or overlap it in time. */
export function buildRelatedCondition(
  table: typeof recordings | typeof tombstones,
  key: RecordingKey,
): SQL | undefined {
  const earliestStart = key.start - MAX_WORKOUT_DURATION_SEC * MS_PER_SEC;
  return or(
    key.healthUuid === null ? undefined : eq(table.healthUuid, key.healthUuid),
    key.externalId === null
      ? undefined
      : and(eq(table.externalId, key.externalId), eq(table.sourceId, key.sourceId)),
    and(between(table.start, earliestStart, key.end), gte(table.end, key.start)),
  );
}

function selectRecordings(orm: Orm, condition: SQL | undefined): Promise<Recording[]> {
  return orm.select().from(recordings).where(condition);
}

export async function findRecording(orm: Orm, recordingId: number): Promise<Recording | undefined> {
  return (await selectRecordings(orm, eq(recordings.id, recordingId)))[0];
}

export function listWorkoutRecordings(orm: Orm, workoutId: string): Promise<Recording[]> {
  return selectRecordings(orm, eq(recordings.workoutId, workoutId));
}

export function listRelatedRecordings(orm: Orm, key: RecordingKey): Promise<Recording[]> {
  return selectRecordings(orm, buildRelatedCondition(recordings, key));
}

export function listRecordingsByUuid(orm: Orm, healthUuids: string[]): Promise<Recording[]> {
  return selectRecordings(orm, inArray(recordings.healthUuid, buildIdList(healthUuids)));
}

/** Lists what this installation read earlier, from `from` on, and did not see in `readId`. */
export function listRecordingsAbsentFromRead(
  orm: Orm,
  readId: string,
  from: Timestamp,
): Promise<Recording[]> {
  return selectRecordings(
    orm,
    and(IS_LIVE_IN_HEALTH, ne(recordings.healthReadId, readId), gte(recordings.start, from)),
  );
}

/** The detail queue, newest first: pending recordings, and incomplete ones since `recentFrom`. */
export async function listIdsAwaitingDetails(orm: Orm, recentFrom: Timestamp): Promise<number[]> {
  const isIncomplete = or(
    eq(recordings.routePointCount, 0),
    eq(recordings.hrSampleCount, 0),
    isNull(recordings.distanceM),
    isNull(recordings.energyKcal),
  );
  const isAwaiting = or(
    eq(recordings.hasPendingDetails, true),
    and(gte(recordings.start, recentFrom), isIncomplete),
  );
  const awaitingIds = orm.select({ id: recordings.id }).from(recordings).where(isAwaiting);
  const rows = await orm
    .select({ id: recordings.id })
    .from(recordings)
    .where(and(inArray(recordings.id, awaitingIds), IS_LIVE_IN_HEALTH))
    .orderBy(desc(recordings.start));
  return rows.map(({ id }) => id);
}

/** Puts each recording whose route needed consent back in the detail queue. */
export async function queueWithheldRoutes(orm: Orm): Promise<void> {
  await orm
    .update(recordings)
    .set({ hasPendingDetails: true, detailFailureCount: 0 })
    .where(and(eq(recordings.needsRouteConsent, true), IS_LIVE_IN_HEALTH));
}

export async function hasHealthRecordings(orm: Orm): Promise<boolean> {
  const rows = await orm
    .select({ id: recordings.id })
    .from(recordings)
    .where(isNotNull(recordings.healthReadId))
    .limit(1);
  return rows.length > 0;
}

export async function insertRecording(
  orm: Orm,
  recording: Omit<Recording, 'id'>,
): Promise<Recording> {
  const { id } = await orm
    .insert(recordings)
    .values(recording)
    .returning({ id: recordings.id })
    .get();
  return { ...recording, id };
}

export async function updateRecording(
  orm: Orm,
  recordingId: number,
  changes: Partial<Omit<Recording, 'id'>>,
): Promise<void> {
  await orm.update(recordings).set(changes).where(eq(recordings.id, recordingId));
}

/** Marks every recording as not yet read by this installation. */
export async function clearHealthReadIds(orm: Orm): Promise<void> {
  await orm.update(recordings).set({ healthReadId: null });
}
