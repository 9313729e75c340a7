import type { ActivityType } from '@/types/activity';
import type { Units } from '@/types/settings';

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
export const METRES_PER_YARD = 0.9144;
export const METRES_PER_FOOT = 0.3048;
export const MIN_PACE_DISTANCE_M = 10;

const SPEED_ACTIVITIES: readonly ActivityType[] = ['cycling', 'skiing', 'snowboarding', 'skating'];

/** True for the activities that athletes measure by speed instead of pace. */
export function usesSpeed(activityType: ActivityType): boolean {
  return SPEED_ACTIVITIES.includes(activityType);
}

export function calculatePaceSecPerM(durationSec: number, distanceM: number | null): number | null {
  if (distanceM === null || distanceM < MIN_PACE_DISTANCE_M || durationSec <= 0) return null;
  return durationSec / distanceM;
}
