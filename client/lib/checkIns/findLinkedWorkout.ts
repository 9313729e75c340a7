import type { Timestamp } from '@/types/time';
import type { Workout } from '@/types/workout';
import { MS_PER_HOUR } from '../time';

export const MAX_LINK_GAP_MS = 2 * MS_PER_HOUR;

/** Returns the workout nearest to a manual check-in, from 2 h before its start to 2 h after its end. */
export function findLinkedWorkout<Candidate extends Pick<Workout, 'start' | 'end'>>(
  checkInTime: Timestamp,
  workouts: readonly Candidate[],
): Candidate | null {
  const calculateGapMs = ({ start, end }: Candidate): number =>
    Math.max(start - checkInTime, checkInTime - end, 0);
  return (
    workouts
      .filter((workout) => calculateGapMs(workout) <= MAX_LINK_GAP_MS)
      .sort((a, b) => calculateGapMs(a) - calculateGapMs(b) || b.start - a.start)[0] ?? null
  );
}
