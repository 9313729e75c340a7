import type { Coordinate } from '@/types/recording';

/** Invented locations, more than 1 km apart. */
export const SAMPLE_LOCATIONS = {
  home: { lat: 48.7712, lon: 9.1583 },
  track: { lat: 48.7534, lon: 9.1871 },
  gym: { lat: 48.7796, lon: 9.1742 },
  pool: { lat: 48.7618, lon: 9.1449 },
} as const satisfies Record<string, Coordinate>;
