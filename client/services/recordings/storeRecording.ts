import type { Orm } from '@/db/database';
import { insertRecording, listRelatedRecordings, updateRecording } from '@/db/recordingRepository';
import { listRelatedTombstones } from '@/db/tombstoneRepository';
import { insertWorkout } from '@/db/workoutRepository';
import { createId } from '@/lib/createId';
import { findStoredVersion, findWorkoutToJoin, matchesTombstone } from '@/lib/recordings/matching';
import {
  mergeTotals,
  NO_CORRECTIONS,
  resolveWorkoutSummary,
} from '@/lib/recordings/resolveWorkoutSummary';
import { getDeviceUtcOffsetSec } from '@/lib/time';
import type { IncomingRecording, Recording, ReportedRecording } from '@/types/workout';
import { updateCheckIns } from '../checkIns/updateCheckIns';
import type { WriteContext } from '../writeContext';
import { mergeMatchingWorkouts } from './mergeMatchingWorkouts';
import { refreshWorkout } from './refreshWorkout';

export type StoreResult =
  | { outcome: 'added' | 'merged' | 'alreadyStored'; recording: Recording }
  | { outcome: 'deletedByUser' };

function createRecordingRow(incoming: IncomingRecording, workoutId: string): Omit<Recording, 'id'> {
  return {
    ...incoming,
    workoutId,
    isRemoved: false,
    isKeptSeparate: false,
    hasPendingDetails: incoming.origin === 'health',
    detailFailureCount: 0,
    routePointCount: 0,
    routeDistanceM: null,
    needsRouteConsent: false,
    hrSampleCount: 0,
    hrHistogram: null,
    isHrApproximate: false,
  };
}

async function updateMeasurements(
  orm: Orm,
  stored: Recording,
  incoming: IncomingRecording,
): Promise<Recording> {
  const changes = {
    ...incoming,
    // Health Connect lists a session without its totals, so a null does not erase a stored one.
    ...mergeTotals([incoming, stored]),
    isRemoved: false,
    hasPendingDetails: incoming.origin === 'health',
    detailFailureCount: 0,
  };
  await updateRecording(orm, stored.id, changes);
  return { ...stored, ...changes };
}

async function addWorkout(
  orm: Orm,
  incoming: IncomingRecording,
  context: WriteContext,
): Promise<Recording> {
  const id = createId();
  const row = createRecordingRow(incoming, id);
  const summary = resolveWorkoutSummary([{ ...row, id: 0 }], NO_CORRECTIONS);
  await insertWorkout(orm, { ...summary, id, importedAt: context.currentTime });
  await updateCheckIns(orm, { ...summary, id }, context);
  return insertRecording(orm, row);
}

/** Keeping a stored offset stops a re-import abroad from shifting the workout's local time. */
function resolveUtcOffset(reported: ReportedRecording, stored?: Recording): IncomingRecording {
  const { utcOffsetSec, start } = reported;
  return {
    ...reported,
    utcOffsetSec: utcOffsetSec ?? stored?.utcOffsetSec ?? getDeviceUtcOffsetSec(start),
    hasSourceOffset: utcOffsetSec !== null || Boolean(stored?.hasSourceOffset),
  };
}

/** Stores any recording, whether from the health store, a file or the user. */
export async function storeRecording(
  orm: Orm,
  reported: ReportedRecording,
  context: WriteContext,
): Promise<StoreResult> {
  const related = await listRelatedRecordings(orm, reported);
  const tombstones = await listRelatedTombstones(orm, reported);
  const stored = findStoredVersion(reported, related, tombstones);
  const incoming = resolveUtcOffset(reported, stored);
  if (!stored && tombstones.some((tombstone) => matchesTombstone(incoming, tombstone))) {
    return { outcome: 'deletedByUser' };
  }

  const workoutId = stored?.workoutId ?? findWorkoutToJoin(incoming, related);
  if (!workoutId) return { outcome: 'added', recording: await addWorkout(orm, incoming, context) };

  const recording = stored
    ? await updateMeasurements(orm, stored, incoming)
    : await insertRecording(orm, createRecordingRow(incoming, workoutId));
  await mergeMatchingWorkouts(orm, recording, related);
  await refreshWorkout(orm, workoutId, context);
  return { outcome: stored ? 'alreadyStored' : 'merged', recording };
}
