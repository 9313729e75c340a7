import { ACTIVITIES } from '@/constants/activities';
import type { ActivityType } from '@/types/activity';
import { sumValues } from '../collections';

export const EFFORT_COMPARISON_COUNT = 10;

const DECISIVE_SHARE = 0.7;

export interface EffortDescription {
  headline: string;
  comparison: string;
}

/** The minutes in each zone times the zone's number. */
export function calculateEffort(zoneSeconds: readonly number[]): number {
  return sumValues(zoneSeconds.map((seconds, zoneIndex) => (seconds / 60) * zoneIndex));
}

export function describeEffort(
  effort: number,
  previousEfforts: readonly number[],
  activityType: ActivityType,
): EffortDescription {
  const { noun } = ACTIVITIES[activityType];
  const previousCount = previousEfforts.length;
  if (previousCount === 0) {
    return { headline: 'Your baseline.', comparison: `Later ${noun}s are compared with this one.` };
  }

  const allText = previousCount === 1 ? `your last ${noun}` : `your last ${previousCount} ${noun}s`;
  const formatShare = (count: number): string =>
    count === previousCount ? allText : `${count} of ${allText}`;
  const lowerCount = previousEfforts.filter((previous) => previous < effort).length;
  const higherCount = previousEfforts.filter((previous) => previous > effort).length;

  if (lowerCount === 0 && higherCount === 0) {
    return { headline: 'Usual effort.', comparison: `The same as ${allText}.` };
  }
  if (lowerCount >= higherCount) {
    return {
      headline: lowerCount / previousCount >= DECISIVE_SHARE ? 'Hard effort.' : 'Usual effort.',
      comparison: `Harder than ${formatShare(lowerCount)}.`,
    };
  }
  return {
    headline: higherCount / previousCount >= DECISIVE_SHARE ? 'Easy effort.' : 'Usual effort.',
    comparison: `Easier than ${formatShare(higherCount)}.`,
  };
}
