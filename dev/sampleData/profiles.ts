import type { ActivityType } from '@/types/activity';
import type { SampleKind } from './types';

export type Surface = 'street' | 'mixed' | 'trail';

/** Typical values for one kind of workout. */
export interface Profile {
  activityType: ActivityType;
  durationRangeMin: [number, number];
  /** Null when the workout has no distance. */
  speedMps: number | null;
  /** Null when the workout has no route. */
  surface: Surface | null;
  heartRate: { avgHr: number; maxHr: number };
}

function createProfile(
  activityType: ActivityType,
  durationRangeMin: [number, number],
  speedMps: number | null,
  surface: Surface | null,
  heartRate: Profile['heartRate'],
): Profile {
  return { activityType, durationRangeMin, speedMps, surface, heartRate };
}

export const PROFILES: Record<SampleKind, Profile> = {
  easyRun: createProfile('running', [32, 55], 2.95, 'street', { avgHr: 137, maxHr: 150 }),
  intervals: createProfile('running', [42, 58], 3.3, 'street', { avgHr: 154, maxHr: 184 }),
  tempoRun: createProfile('running', [38, 56], 3.4, 'mixed', { avgHr: 156, maxHr: 174 }),
  longRun: createProfile('running', [75, 125], 2.9, 'mixed', { avgHr: 143, maxHr: 158 }),
  race: createProfile('running', [44, 46], 3.7, 'street', { avgHr: 171, maxHr: 185 }),
  ride: createProfile('cycling', [55, 100], 7.1, 'mixed', { avgHr: 129, maxHr: 155 }),
  longRide: createProfile('cycling', [140, 230], 6.9, 'trail', { avgHr: 133, maxHr: 161 }),
  walk: createProfile('walking', [28, 65], 1.38, 'street', { avgHr: 97, maxHr: 110 }),
  hike: createProfile('hiking', [130, 240], 1.08, 'trail', { avgHr: 113, maxHr: 141 }),
  swim: createProfile('swimming', [30, 48], 0.8, null, { avgHr: 133, maxHr: 152 }),
  strength: createProfile('strength', [40, 65], null, null, { avgHr: 116, maxHr: 149 }),
  yoga: createProfile('yoga', [25, 50], null, null, { avgHr: 89, maxHr: 106 }),
};
