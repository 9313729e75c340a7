import type { DatabaseTask } from '@/db/database';
import {
  hasHealthRecordings,
  listRecordingsAbsentFromRead,
  listRecordingsByUuid,
} from '@/db/recordingRepository';
import { splitIntoBatches } from '@/lib/collections';
import { sanitizeMeasurements } from '@/lib/recordings/sanitize';
import type { HealthWorkout } from '@/platform/health/types';
import type { Recording, ReportedRecording } from '@/types/workout';
import type { DiaryStorage } from '../diary/types';
import { markRemoved } from '../recordings/markRemoved';
import { storeRecording } from '../recordings/storeRecording';
import { runWorkoutTransaction } from '../writeContext';

// The screens' queries share the connection, so each transaction stays short.
const BATCH_SIZE = 10;

function toReportedRecordings(workout: HealthWorkout, healthReadId: string): ReportedRecording[] {
  const measurements = sanitizeMeasurements(workout);
  if (!measurements) return [];
  const { healthUuid, sourceId, sourceName, externalId } = workout;
  const identity = { origin: 'health', healthUuid, sourceId, sourceName, externalId } as const;
  return [{ ...identity, ...measurements, hasDeviceTotals: true, healthReadId }];
}

function removeRecordings(
  diary: DiaryStorage,
  listRecordings: DatabaseTask<Recording[]>,
): Promise<void> {
  return runWorkoutTransaction(diary, async (orm, context) => {
    const recordingIds = (await listRecordings(orm)).map(({ id }) => id);
    await markRemoved(orm, recordingIds, context);
  });
}

/** Imports every change since the stored anchor. Yields the number of workouts after each commit. */
export async function* importPages(diary: DiaryStorage): AsyncGenerator<number, void> {
  const { adapters, database, settings } = diary;
  // The settings can outlive the database, and an anchor without its rows would hide the history.
  const canResume = await database.runQuery(hasHealthRecordings);
  let anchor = canResume ? settings.getState().lastImportAnchor : null;
  let hasMore = true;

  while (hasMore) {
    const page = await adapters.healthStore.listWorkouts(anchor);
    const { deletedIds, readId, completeFrom } = page;

    // Deletions go first, so that a workout rewritten under a new id replaces its old version.
    if (deletedIds.length > 0) {
      await removeRecordings(diary, (orm) => listRecordingsByUuid(orm, deletedIds));
      yield 0;
    }
    const recordings = page.workouts.flatMap((workout) => toReportedRecordings(workout, readId));
    for (const batch of splitIntoBatches(recordings, BATCH_SIZE)) {
      await runWorkoutTransaction(diary, async (orm, context) => {
        for (const recording of batch) await storeRecording(orm, recording, context);
      });
      yield batch.length;
    }
    if (completeFrom !== null) {
      await removeRecordings(diary, (orm) =>
        listRecordingsAbsentFromRead(orm, readId, completeFrom),
      );
      yield 0;
    }

    // Save the anchor after the commits, so that a crash repeats the page.
    ({ anchor, hasMore } = page);
    await settings.updateSettings({ lastImportAnchor: anchor });
  }
}
