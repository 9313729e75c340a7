export const MAX_NOTE_LENGTH = 2000;
export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_VENUE_NAME_LENGTH = 50;
/** A shorter route is neither drawn nor exported. */
export const MIN_ROUTE_POINT_COUNT = 2;
export const MAX_MEDIA_COUNT = 20;
export const MAX_VIDEO_DURATION_SEC = 300;

export const STREAK_TARGET_RANGE = { min: 1, max: 14 } as const;
export const MAX_HR_RANGE = { min: 100, max: 240 } as const;
export const AGE_RANGE = { min: 5, max: 110 } as const;
export const VENUE_RADIUS_RANGE_M = { min: 50, max: 500 } as const;
export const DEFAULT_VENUE_RADIUS_M = 100;

// A source's value above these limits is a recording fault.
export const MAX_WORKOUT_START = Date.UTC(2100, 0);
export const MAX_WORKOUT_DAYS = 14;
export const MAX_WORKOUT_DURATION_SEC = MAX_WORKOUT_DAYS * 24 * 3600;
export const MAX_WORKOUT_DISTANCE_M = 5_000_000;
export const MAX_WORKOUT_ENERGY_KCAL = 100_000;
export const MAX_UTC_OFFSET_SEC = 14 * 3600;
export const MAX_ALTITUDE_M = 12_000;
/** Sensors report 0 and 255 for a missing reading. */
export const MAX_BPM = 254;
