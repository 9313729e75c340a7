import type { LocalDate } from '@/types/time';
import type { StreakRun } from '../statistics/streak';

export const MILESTONE_THRESHOLDS = {
  workoutCount: [10, 50, 100, 250],
  distanceKm: [100, 500, 1000],
  streakWeeks: [4, 12, 26],
} as const;

export type MilestoneKind = keyof typeof MILESTONE_THRESHOLDS;

export interface Milestone {
  kind: MilestoneKind;
  threshold: number;
  reachedOn: LocalDate;
}

interface MilestoneInputs {
  /** The year's workouts, oldest first. */
  workouts: readonly { localDate: LocalDate; distanceM: number | null }[];
  streakRuns: readonly StreakRun[];
  /** Returns the date on which a week reached the streak target. */
  getMetDate: (week: LocalDate) => LocalDate | undefined;
}

/** Returns the milestones that a year reached, in the order it reached them. */
export function findMilestones({ workouts, streakRuns, getMetDate }: MilestoneInputs): Milestone[] {
  function findDistanceDate(thresholdKm: number): LocalDate | undefined {
    // Whole millimetres add up exactly, where fractions of a metre would fall just short.
    let distanceMm = 0;
    for (const { localDate, distanceM } of workouts) {
      distanceMm += Math.round((distanceM ?? 0) * 1000);
      if (distanceMm >= thresholdKm * 1_000_000) return localDate;
    }
    return undefined;
  }

  function findStreakDate(thresholdWeeks: number): LocalDate | undefined {
    const week = streakRuns.find((run) => run.length >= thresholdWeeks)?.[thresholdWeeks - 1];
    return week && getMetDate(week);
  }

  function listReached(
    kind: MilestoneKind,
    findDate: (threshold: number) => LocalDate | undefined,
  ): Milestone[] {
    return MILESTONE_THRESHOLDS[kind].flatMap((threshold) => {
      const reachedOn = findDate(threshold);
      return reachedOn ? [{ kind, threshold, reachedOn }] : [];
    });
  }

  return [
    ...listReached('workoutCount', (threshold) => workouts[threshold - 1]?.localDate),
    ...listReached('distanceKm', findDistanceDate),
    ...listReached('streakWeeks', findStreakDate),
  ].sort((a, b) => Date.parse(a.reachedOn) - Date.parse(b.reachedOn));
}
