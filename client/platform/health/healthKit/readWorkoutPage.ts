import {
  getEarliestAuthorizedSampleDates,
  queryWorkoutSamplesWithAnchor,
} from '@kingstinct/react-native-healthkit';
import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod/v3';
import { parseAnchor } from '../parseAnchor';
import type { WorkoutPage } from '../types';
import { READ_TYPES } from './access';
import { convertWorkout } from './convertWorkout';

const PAGE_SIZE = 50;
const CORRUPT_ANCHOR_PATTERN = /Invalid base64 string|Error recreating HKQueryAnchor/;

const cursorSchema = z.object({
  readId: z.string(),
  queryAnchor: z.string().optional(),
  /** The earliest readable date of each type when the read started. iOS 27 lets the user move it. */
  historyLimits: z.string(),
  hasListedWorkout: z.boolean(),
});

type Cursor = z.infer<typeof cursorSchema>;

function createCursor(historyLimits: string): Cursor {
  return { readId: nanoid(), historyLimits, hasListedWorkout: false };
}

async function getHistoryLimits(): Promise<string> {
  const dateByType = await getEarliestAuthorizedSampleDates(READ_TYPES);
  return READ_TYPES.map((type) => dateByType[type]?.getTime() ?? 0).join();
}

async function queryPage(cursor: Cursor): Promise<WorkoutPage> {
  const response = await queryWorkoutSamplesWithAnchor({
    limit: PAGE_SIZE,
    anchor: cursor.queryAnchor,
  });
  const samples = response.workouts.map((proxy) => proxy.toJSON());
  response.workouts.forEach((proxy) => proxy.dispose());

  const hasChanges = samples.length + response.deletedSamples.length > 0;
  // Denied access looks like an empty page, so advancing past one could skip workouts.
  const nextCursor: Cursor = {
    ...cursor,
    queryAnchor: hasChanges ? response.newAnchor : cursor.queryAnchor,
    hasListedWorkout: cursor.hasListedWorkout || samples.length > 0,
  };
  return {
    workouts: samples.map(convertWorkout),
    deletedIds: response.deletedSamples.map((sample) => sample.uuid),
    anchor: hasChanges || nextCursor.hasListedWorkout ? JSON.stringify(nextCursor) : null,
    hasMore: hasChanges,
    readId: cursor.readId,
    completeFrom: null,
  };
}

export async function readWorkoutPage(anchor: string | null): Promise<WorkoutPage> {
  const historyLimits = await getHistoryLimits();
  const cursor = parseAnchor(anchor, cursorSchema);
  if (cursor?.historyLimits !== historyLimits) return queryPage(createCursor(historyLimits));
  try {
    return await queryPage(cursor);
  } catch (error) {
    if (CORRUPT_ANCHOR_PATTERN.test(String(error))) return queryPage(createCursor(historyLimits));
    throw error;
  }
}
