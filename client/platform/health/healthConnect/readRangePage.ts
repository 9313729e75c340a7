import { readRecords } from 'react-native-health-connect';
import type { TimeInterval } from '../details';
import type { WorkoutPage } from '../types';
import { createPage, findOldestStart, type Cursor } from './cursor';
import { isInvalidRecordError } from './errors';
import { createTimeRangeFilter, normalizePageToken } from './records';
import { castSession, convertSession } from './session';

// Sessions embed their routes, so a larger page could exhaust memory.
const PAGE_SIZE = 50;
const MIN_RANGE_MS = 1000;
// Ends the bisection when every request is rejected.
const MAX_SKIPPED_RANGE_COUNT = 200;

/** Halves a range that holds an invalid record, until only that record's second is skipped. */
function bisectRange(cursor: Cursor, range: TimeInterval): Cursor {
  const olderRanges = cursor.pendingRanges.slice(1);
  // Sessions are listed newest first, so the part after oldestStart needs no second read.
  const end = Math.min(range.end, (cursor.oldestStart ?? Infinity) + 1);
  if (end - range.start <= MIN_RANGE_MS) {
    const skippedRangeCount = cursor.skippedRangeCount + 1;
    return { ...cursor, pageToken: undefined, pendingRanges: olderRanges, skippedRangeCount };
  }
  const midpoint = Math.floor((range.start + end) / 2);
  const halves = [
    { start: midpoint, end },
    { start: range.start, end: midpoint },
  ];
  return { ...cursor, pageToken: undefined, pendingRanges: [...halves, ...olderRanges] };
}

async function queryRange(cursor: Cursor, range: TimeInterval): Promise<WorkoutPage> {
  const response = await readRecords('ExerciseSession', {
    timeRangeFilter: createTimeRangeFilter(range),
    ascendingOrder: false,
    pageSize: PAGE_SIZE,
    pageToken: cursor.pageToken,
  });
  const workouts = response.records.map(castSession).map(convertSession);
  const pageToken = normalizePageToken(response.pageToken);
  const pendingRanges = cursor.pendingRanges.slice(pageToken === undefined ? 1 : 0);
  const oldestStart = findOldestStart(cursor, workouts);
  const isComplete = pendingRanges.length === 0 && cursor.skippedRangeCount === 0;
  // The history permission is never reported, so only a listed session proves a time readable.
  const completeFrom = isComplete && cursor.hasMissedChanges ? oldestStart : null;
  return createPage(
    { ...cursor, pageToken, pendingRanges, oldestStart },
    { workouts, completeFrom },
  );
}

/** Reads one page of the full read. `range` is the cursor's first pending range. */
export async function readRangePage(cursor: Cursor, range: TimeInterval): Promise<WorkoutPage> {
  try {
    return await queryRange(cursor, range);
  } catch (error) {
    const canSkip =
      isInvalidRecordError(error) && cursor.skippedRangeCount < MAX_SKIPPED_RANGE_COUNT;
    if (!canSkip) throw error;
    return createPage(bisectRange(cursor, range));
  }
}
