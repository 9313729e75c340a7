import type { ActivityType } from '@/types/activity';
import type { HrSample } from '@/types/recording';
import type { Timestamp } from '@/types/time';
import type { RefusalCode } from './refusals';

/** One point before validation. A value is undefined when absent and NaN when unparsable. */
export interface RawPoint {
  time?: Timestamp;
  lat?: number;
  lon?: number;
  altM?: number;
  bpm?: number;
  /** The device's cumulative distance. */
  distanceM?: number;
  /** Changes after a pause; not necessarily consecutive. */
  segmentId: number;
}

export interface TimedPoint extends RawPoint {
  time: Timestamp;
}

/** The figures that the device wrote, before validation. */
export interface DeviceSummary {
  start?: Timestamp;
  elapsedSec?: number;
  durationSec?: number;
  distanceM?: number;
  energyKcal?: number;
  avgHr?: number;
  maxHr?: number;
}

/** One workout as a format's reader found it. */
export interface RawRecording {
  activityType: ActivityType;
  deviceName: string | null;
  utcOffsetSec: number | null;
  summary: DeviceSummary;
  points: RawPoint[];
  /** Heart rate that a strap stored separately, in time order. It may extend past the workout. */
  strapSamples?: HrSample[];
}

export interface FileContent {
  recordings: RawRecording[];
  isDamaged: boolean;
  /** Names what else the file holds. Reported only when it yields no workout. */
  refusalCode?: RefusalCode;
}
