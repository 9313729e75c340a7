import { getChanges, readRecords } from 'react-native-health-connect';
import type { Timestamp } from '@/types/time';
import { parseAnchor } from '../parseAnchor';
import type { WorkoutPage } from '../types';
import { createCursor, createPage, cursorSchema, findOldestStart, type Cursor } from './cursor';
import { discardInvalidResponse } from './errors';
import { readRangePage } from './readRangePage';
import { castSession, convertSession } from './session';

/** Granting the history permission makes older sessions readable without any change event. */
async function hasSessionBefore(time: Timestamp): Promise<boolean> {
  const response = await readRecords('ExerciseSession', {
    timeRangeFilter: { operator: 'before', endTime: new Date(time).toISOString() },
    pageSize: 1,
  }).catch(discardInvalidResponse);
  return response?.records.some((record) => Date.parse(record.startTime) < time) ?? false;
}

/** Returns null when the token has expired or its changes hold an invalid record. */
async function readChangesPage(cursor: Cursor): Promise<WorkoutPage | null> {
  const changes = await getChanges({ changesToken: cursor.changesToken }).catch(
    discardInvalidResponse,
  );
  if (changes === null || changes.changesTokenExpired) return null;
  const workouts = changes.upsertionChanges.flatMap(({ record }) =>
    record.recordType === 'ExerciseSession' ? convertSession(castSession(record)) : [],
  );
  // An upsertion carries the current record, so an id in both lists was deleted and written again.
  const deletedIds = changes.deletionChanges
    .map((change) => change.recordId)
    .filter((id) => !workouts.some((workout) => workout.healthUuid === id));
  const nextCursor: Cursor = {
    ...cursor,
    changesToken: changes.nextChangesToken,
    oldestStart: findOldestStart(cursor, workouts),
    isSynchronized: !changes.hasMore,
  };
  return createPage(nextCursor, { workouts, deletedIds, hasMore: changes.hasMore });
}

async function readNextPage(cursor: Cursor, currentTime: Timestamp): Promise<WorkoutPage> {
  const [range] = cursor.pendingRanges;
  if (range) return readRangePage(cursor, range);

  const page = await readChangesPage(cursor);
  if (page === null) {
    return readNextPage(
      { ...(await createCursor(currentTime)), hasMissedChanges: true },
      currentTime,
    );
  }
  const oldestStart = findOldestStart(cursor, page.workouts) ?? currentTime;
  if (cursor.isSynchronized && !page.hasMore && (await hasSessionBefore(oldestStart))) {
    const { workouts, deletedIds } = page;
    return createPage(await createCursor(currentTime), { workouts, deletedIds });
  }
  return page;
}

export async function readWorkoutPage(
  anchor: string | null,
  currentTime: Timestamp,
): Promise<WorkoutPage> {
  const cursor = parseAnchor(anchor, cursorSchema) ?? (await createCursor(currentTime));
  return readNextPage(cursor, currentTime);
}
