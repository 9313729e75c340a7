import type { Recording, ReportedRecording } from '@/types/workout';
import { groupBy } from '../collections';

export type RecordingKey = Pick<
  ReportedRecording,
  'origin' | 'sourceId' | 'healthUuid' | 'externalId' | 'activityType' | 'start' | 'end'
>;

function calculateOverlapMs(a: RecordingKey, b: RecordingKey): number {
  return Math.min(a.end, b.end) - Math.max(a.start, b.start);
}

/** True when two sources recorded one workout. */
export function isSameWorkout(a: RecordingKey, b: RecordingKey): boolean {
  const types = [a.activityType, b.activityType];
  if (a.sourceId === b.sourceId || (types[0] !== types[1] && !types.includes('other')))
    return false;

  const overlapMs = calculateOverlapMs(a, b);
  const lengthsMs = [a.end - a.start, b.end - b.start];
  return overlapMs * 100 >= 80 * Math.min(...lengthsMs) && overlapMs * 2 >= Math.max(...lengthsMs);
}

function hasSameUuid(a: RecordingKey, b: RecordingKey): boolean {
  return a.healthUuid !== null && a.healthUuid === b.healthUuid;
}

function hasSameExternalId(a: RecordingKey, b: RecordingKey): boolean {
  return a.sourceId === b.sourceId && a.externalId !== null && a.externalId === b.externalId;
}

function hasSameSourceAndStart(a: RecordingKey, b: RecordingKey): boolean {
  return a.sourceId === b.sourceId && a.start === b.start;
}

/**
 * Finds the stored version of `incoming`, also when its source rewrote it under a new id. An equal
 * start counts as a rewrite only when the stored id may be gone: two live ids stay two recordings.
 */
export function findStoredVersion(
  incoming: ReportedRecording,
  candidates: readonly Recording[],
): Recording | undefined {
  const mayBeGone = (stored: Recording): boolean =>
    stored.isRemoved || stored.healthReadId !== incoming.healthReadId;
  return (
    candidates.find((stored) => hasSameUuid(stored, incoming)) ??
    candidates.find((stored) => hasSameExternalId(stored, incoming)) ??
    candidates.find((stored) => hasSameSourceAndStart(stored, incoming) && mayBeGone(stored))
  );
}

/** Finds the rewrite of `removed` that was imported before the deletion was reported. */
export function findReplacement(
  removed: Recording,
  candidates: readonly Recording[],
): Recording | undefined {
  return candidates.find(
    (other) => other.id !== removed.id && !other.isRemoved && hasSameSourceAndStart(other, removed),
  );
}

/** Finds the workout that `incoming` joins: the best overlap with no recording of its source. */
export function findWorkoutToJoin(
  incoming: RecordingKey,
  candidates: readonly Recording[],
): string | undefined {
  const isFromSameSource = (stored: Recording): boolean =>
    stored.sourceId === incoming.sourceId && !stored.isRemoved;
  return [...groupBy(candidates, ({ workoutId }) => workoutId).values()]
    .filter((workoutRecordings) => !workoutRecordings.some(isFromSameSource))
    .flat()
    .filter((stored) => isSameWorkout(stored, incoming))
    .sort((a, b) => calculateOverlapMs(b, incoming) - calculateOverlapMs(a, incoming))[0]
    ?.workoutId;
}

/**
 * True when the user deleted this recording. Among health recordings that extends to another app's
 * copy of the workout, which may sync later or come from the other platform after a restore.
 */
export function matchesTombstone(incoming: RecordingKey, tombstone: RecordingKey): boolean {
  return (
    hasSameUuid(tombstone, incoming) ||
    hasSameExternalId(tombstone, incoming) ||
    hasSameSourceAndStart(tombstone, incoming) ||
    (tombstone.origin === 'health' &&
      incoming.origin === 'health' &&
      isSameWorkout(tombstone, incoming))
  );
}
