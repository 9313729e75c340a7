import { ACTIVITY_TYPES, type ActivityType } from '@/types/activity';

/** A store's numeric codes for each activity type. */
export type ActivityCodes = Record<Exclude<ActivityType, 'other'>, readonly number[]>;

export function findActivityType(activityCodes: ActivityCodes, code: number): ActivityType {
  return (
    ACTIVITY_TYPES.find((type) => type !== 'other' && activityCodes[type].includes(code)) ?? 'other'
  );
}
