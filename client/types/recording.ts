import type { ActivityType } from './activity';
import type { Timestamp } from './time';

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface RoutePoint extends Coordinate {
  altM: number | null;
  time: Timestamp;
  /** Starts at 0 and increases after each pause. */
  segmentIndex: number;
}

export interface HrSample {
  time: Timestamp;
  bpm: number;
}

export type RecordingOrigin = 'health' | 'file' | 'manual';

/** Totals as the source reported them. A value that the source lacks is null, never 0. */
export interface RecordingTotals {
  distanceM: number | null;
  energyKcal: number | null;
  avgHr: number | null;
  maxHr: number | null;
}

/** What one source measured for one workout. */
export interface Measurements extends RecordingTotals {
  activityType: ActivityType;
  start: Timestamp;
  end: Timestamp;
  /** Null when the source states none; the device zone's offset at `start` is then stored. */
  utcOffsetSec: number | null;
  /** Active time, without pauses. */
  durationSec: number;
}

/** One workout read from a GPX, TCX or FIT file. */
export interface FileRecording extends Measurements {
  /** The device or app that wrote the file, when the file names one. */
  deviceName: string | null;
  /** False when `durationSec` and `distanceM` were computed from the samples. */
  hasDeviceTotals: boolean;
  route: RoutePoint[];
  heartRateSamples: HrSample[];
}
