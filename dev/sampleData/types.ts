import type { HealthWorkout } from '@/platform/health/types';
import type { HrSample, RoutePoint } from '@/types/recording';

export type SampleKind =
  | 'easyRun'
  | 'intervals'
  | 'tempoRun'
  | 'longRun'
  | 'race'
  | 'ride'
  | 'longRide'
  | 'walk'
  | 'hike'
  | 'swim'
  | 'strength'
  | 'yoga';

/** Each getter generates its result on demand, and returns equal values on every call. */
export interface SampleWorkout {
  workout: HealthWorkout;
  kind: SampleKind;
  getRoute: () => RoutePoint[];
  getHeartRateSamples: () => HrSample[];
}
