import { nanoid } from 'nanoid/non-secure';
import { getChanges } from 'react-native-health-connect';
import { z } from 'zod/v3';
import { MS_PER_DAY } from '@/lib/time';
import type { Timestamp } from '@/types/time';
import type { HealthWorkout, WorkoutPage } from '../types';

const CLOCK_SKEW_MARGIN_MS = MS_PER_DAY;

export const cursorSchema = z.object({
  readId: z.string(),
  changesToken: z.string(),
  /** What the full read has left, newest first. Empty once only changes remain. */
  pendingRanges: z.array(z.object({ start: z.number(), end: z.number() })),
  /** Continues the first pending range. */
  pageToken: z.string().optional(),
  /** Ranges that were dropped because they hold an invalid record. */
  skippedRangeCount: z.number(),
  /** The earliest start among the sessions listed under `readId`. */
  oldestStart: z.number().nullable(),
  /** True when the previous token's changes, and so its deletions, could not be read. */
  hasMissedChanges: z.boolean(),
  /** True when the page that issued this cursor ended an import. */
  isSynchronized: z.boolean(),
});

export type Cursor = z.infer<typeof cursorSchema>;

/** Takes the changes token first, so that a session written during the full read is not lost. */
export async function createCursor(currentTime: Timestamp): Promise<Cursor> {
  const { nextChangesToken } = await getChanges({ recordTypes: ['ExerciseSession'] });
  return {
    readId: nanoid(),
    changesToken: nextChangesToken,
    pendingRanges: [{ start: 0, end: currentTime + CLOCK_SKEW_MARGIN_MS }],
    skippedRangeCount: 0,
    oldestStart: null,
    hasMissedChanges: false,
    isSynchronized: false,
  };
}

export function findOldestStart(cursor: Cursor, workouts: HealthWorkout[]): Timestamp | null {
  if (workouts.length === 0) return cursor.oldestStart;
  return Math.min(cursor.oldestStart ?? Infinity, ...workouts.map((workout) => workout.start));
}

export function createPage(nextCursor: Cursor, content: Partial<WorkoutPage> = {}): WorkoutPage {
  return {
    workouts: [],
    deletedIds: [],
    anchor: JSON.stringify(nextCursor),
    hasMore: true,
    readId: nextCursor.readId,
    completeFrom: null,
    ...content,
  };
}
