import { findRecording, queueWithheldRoutes } from '@/db/recordingRepository';
import { HealthStoreError } from '@/platform/health/HealthStoreError';
import type { Adapters } from '@/platform/types';
import type { Recording } from '@/types/workout';
import type { Diary, DiaryStorage } from '../diary/types';
import { type RecordingDetails, storeDetails } from '../recordings/storeDetails';
import { runWorkoutTransaction } from '../writeContext';

/** A recording leaves the queue after failing in this many imports; a re-import queues it again. */
const MAX_FAILURE_COUNT = 5;

interface DetailRead {
  details: RecordingDetails;
  hasFailed: boolean;
}

/** Reads every detail of a pending recording, and otherwise only those that it lacks. */
async function readDetails(
  { healthStore, logError }: Adapters,
  recording: Recording,
  id: string,
): Promise<DetailRead> {
  const read: DetailRead = { details: {}, hasFailed: false };
  // A failure of one record is counted; a failure of the whole store ends the import.
  const recordFailure = (error: unknown): undefined => {
    if (error instanceof HealthStoreError && error.code !== 'unknown') throw error;
    logError(error);
    read.hasFailed = true;
  };

  const { hasPendingDetails } = recording;
  if (hasPendingDetails || recording.distanceM === null || recording.energyKcal === null) {
    read.details.totals = await healthStore.getTotals(id).catch(recordFailure);
  }
  if (hasPendingDetails || recording.routePointCount === 0) {
    read.details.route = await healthStore.getRoute(id).catch(recordFailure);
  }
  if (hasPendingDetails || recording.hrSampleCount === 0) {
    read.details.heartRate = await healthStore.getHeartRate(id).catch(recordFailure);
  }
  return read;
}

function hasNewDetails(
  recording: Recording,
  { totals, route, heartRate }: RecordingDetails,
): boolean {
  return (
    route?.status === 'available' ||
    (route?.status === 'consentRequired' && !recording.needsRouteConsent) ||
    Boolean(heartRate?.samples.length) ||
    (recording.distanceM === null && Boolean(totals?.distanceM)) ||
    (recording.energyKcal === null && Boolean(totals?.energyKcal))
  );
}

function commitDetails(diary: DiaryStorage, recordingId: number, read: DetailRead): Promise<void> {
  return runWorkoutTransaction(diary, async (orm, context) => {
    // The user may have deleted or separated the workout while the store was being read.
    const recording = await findRecording(orm, recordingId);
    if (!recording) return;
    const detailFailureCount = read.hasFailed ? recording.detailFailureCount + 1 : 0;
    const hasPendingDetails = read.hasFailed && detailFailureCount < MAX_FAILURE_COUNT;
    await storeDetails(
      orm,
      { ...recording, detailFailureCount, hasPendingDetails },
      read.details,
      context,
    );
  });
}

/** Imports one recording's totals, route and heart rate. Returns whether the diary changed. */
export async function importDetails(diary: DiaryStorage, recordingId: number): Promise<boolean> {
  const recording = await diary.database.runQuery((orm) => findRecording(orm, recordingId));
  if (!recording?.healthUuid || recording.healthReadId === null || recording.isRemoved)
    return false;

  const read = await readDetails(diary.adapters, recording, recording.healthUuid);
  if (!recording.hasPendingDetails && !hasNewDetails(recording, read.details)) return false;
  await commitDetails(diary, recordingId, read);
  return true;
}

/** Asks the user to share one route. Returns false when they decline. */
export async function importRouteWithConsent(
  diary: Diary,
  { id, healthUuid }: Recording,
): Promise<boolean> {
  if (healthUuid === null) throw new RangeError(`Recording ${id} has no healthUuid`);
  const route = await diary.adapters.healthStore.requestRoute(healthUuid);
  if (route.status === 'consentRequired') return false;
  await runWorkoutTransaction(diary, async (orm, context) => {
    const recording = await findRecording(orm, id);
    if (recording) await storeDetails(orm, recording, { route }, context);
    // The same dialog lets the user allow all routes.
    await queueWithheldRoutes(orm);
  });
  void diary.healthImporter.importWorkouts();
  return true;
}
