import type { Recording, ReportedRecording } from '@/types/workout';
import { groupBy } from '../collections';

export type RecordingKey = Pick<
  ReportedRecording,
  'origin' | 'sourceId' | 'healthUuid' | 'externalId' | 'activityType' | 'start' | 'end'
>;

function calculateOverlapMs(a: RecordingKey, b: RecordingKey): number {
  return Math.min(a.end, b.end) - Math.max(a.start, b.start);
}

function hasMatchingTypeAndTime(a: RecordingKey, b: RecordingKey): boolean {
  const types = [a.activityType, b.activityType];
  if (types[0] !== types[1] && !types.includes('other')) return false;

  const overlapMs = calculateOverlapMs(a, b);
  const lengthsMs = [a.end - a.start, b.end - b.start];
  return overlapMs * 100 >= 80 * Math.min(...lengthsMs) && overlapMs * 2 >= Math.max(...lengthsMs);
}

/** True when two sources recorded one workout. */
export function isSameWorkout(a: RecordingKey, b: RecordingKey): boolean {
  return a.sourceId !== b.sourceId && hasMatchingTypeAndTime(a, b);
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

function findByIdentifier<Key extends RecordingKey>(
  incoming: RecordingKey,
  candidates: readonly Key[],
): Key | undefined {
  return (
    candidates.find((candidate) => hasSameUuid(candidate, incoming)) ??
    candidates.find((candidate) => hasSameExternalId(candidate, incoming))
  );
}

/** Matching times count only when the stored id may be gone: two live ids stay two recordings. */
function isRewrite(incoming: ReportedRecording, stored: Recording): boolean {
  const isStoredIdUnconfirmed = stored.isRemoved || stored.healthReadId !== incoming.healthReadId;
  return (
    isStoredIdUnconfirmed &&
    stored.sourceId === incoming.sourceId &&
    (stored.start === incoming.start || hasMatchingTypeAndTime(stored, incoming))
  );
}

/** Finds the stored version of `incoming`, also when its source rewrote it under a new id. */
export function findStoredVersion(
  incoming: ReportedRecording,
  candidates: readonly Recording[],
  tombstones: readonly RecordingKey[],
): Recording | undefined {
  const identified = findByIdentifier(incoming, candidates);
  // An id that has a tombstone is not new, so it is no rewrite of another recording.
  if (identified || findByIdentifier(incoming, tombstones)) return identified;

  return candidates
    .filter((stored) => isRewrite(incoming, stored))
    .sort((a, b) => Math.abs(a.start - incoming.start) - Math.abs(b.start - incoming.start))[0];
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
  // A rewrite can precede the deletion of its old version, which would then undo "Keep separate".
  const mayBeRewrite = candidates.some((stored) => hasSameSourceAndStart(stored, incoming));
  if (mayBeRewrite && candidates.some(({ isKeptSeparate }) => isKeptSeparate)) return undefined;

  const isFromSameSource = (stored: Recording): boolean =>
    stored.sourceId === incoming.sourceId && !stored.isRemoved;
  return [...groupBy(candidates, ({ workoutId }) => workoutId).values()]
    .filter((workoutRecordings) => !workoutRecordings.some(isFromSameSource))
    .flat()
    .filter((stored) => isSameWorkout(stored, incoming))
    .sort((a, b) => calculateOverlapMs(b, incoming) - calculateOverlapMs(a, incoming))[0]
    ?.workoutId;
}

/** Takes the recordings of two workouts. "Keep separate" or a shared source keeps them apart. */
export function canMergeWorkouts(a: readonly Recording[], b: readonly Recording[]): boolean {
  if ([...a, ...b].some(({ isKeptSeparate }) => isKeptSeparate)) return false;

  const listSourceIds = (recordings: readonly Recording[]): string[] =>
    recordings.filter(({ isRemoved }) => !isRemoved).map(({ sourceId }) => sourceId);
  return !listSourceIds(a).some((sourceId) => listSourceIds(b).includes(sourceId));
}

/**
 * True when the user deleted this recording. Among health recordings that extends to any other
 * copy of the workout, which may sync later or come from the other platform after a restore.
 */
export function matchesTombstone(incoming: RecordingKey, tombstone: RecordingKey): boolean {
  return (
    hasSameUuid(tombstone, incoming) ||
    hasSameExternalId(tombstone, incoming) ||
    hasSameSourceAndStart(tombstone, incoming) ||
    (tombstone.origin === 'health' &&
      incoming.origin === 'health' &&
      hasMatchingTypeAndTime(tombstone, incoming))
  );
}
