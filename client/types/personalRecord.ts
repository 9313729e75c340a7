import type { ActivityType } from './activity';
import type { LocalDate } from './time';

interface RecordHolder {
  workoutId: string;
  activityType: ActivityType;
  localDate: LocalDate;
}

/** The fastest time over a fixed distance within any run. */
export interface FastestRecord extends RecordHolder {
  kind: 'fastest';
  distanceM: number;
  durationSec: number;
}

/** The highest value of one figure within an activity. */
export interface LongestRecord extends RecordHolder {
  kind: 'distanceM' | 'durationSec' | 'climbM';
  value: number;
}

export type PersonalRecord = FastestRecord | LongestRecord;
