import type { ActivityType } from './activity';
import type { Measurements, RecordingOrigin, RecordingTotals } from './recording';
import type { DateRange, LocalDate, Timestamp } from './time';

/** `durationsMs[index]` is the time spent at `minBpm + index`. */
export interface HrHistogram {
  minBpm: number;
  durationsMs: number[];
}

/** Who reported a recording, and under which identifiers. */
export interface RecordingIdentity {
  origin: RecordingOrigin;
  /** The writing app's identifier, or a fingerprint of a file's content. */
  sourceId: string;
  sourceName: string;
  healthUuid: string | null;
  /** The source's own identifier for the recording, unique within `sourceId`. */
  externalId: string | null;
}

/** A recording as its source reported it, after sanitizing. */
export interface ReportedRecording extends RecordingIdentity, Measurements {
  hasDeviceTotals: boolean;
  /** The health store read in which this installation last saw it; null after a restore. */
  healthReadId: string | null;
}

/** A recording whose UTC offset is decided, ready to be stored. */
export interface IncomingRecording extends ReportedRecording {
  utcOffsetSec: number;
  /** False when the source stated no offset, so that `utcOffsetSec` is the device zone's. */
  hasSourceOffset: boolean;
}

export interface ManualWorkout extends Pick<
  Measurements,
  'activityType' | 'start' | 'durationSec' | 'distanceM' | 'energyKcal'
> {
  note: string;
}

/** What one source reported for a workout. */
export interface Recording extends IncomingRecording {
  id: number;
  workoutId: string;
  isRemoved: boolean;
  /** Set by "Keep separate". Its workout is then never merged with another one. */
  isKeptSeparate: boolean;
  routePointCount: number;
  /** Computed only when the source reports no distance. */
  routeDistanceM: number | null;
  needsRouteConsent: boolean;
  hrSampleCount: number;
  hrHistogram: HrHistogram | null;
  isHrApproximate: boolean;
  hasPendingDetails: boolean;
  detailFailureCount: number;
}

/** The user's values, which outrank every recording's. Null leaves a figure as recorded. */
export interface Corrections {
  correctedActivityType: ActivityType | null;
  correctedDurationSec: number | null;
  /** 0 removes the distance. */
  correctedDistanceM: number | null;
}

/** A workout's figures, as `resolveWorkoutSummary` derives them. */
export interface WorkoutSummary extends RecordingTotals {
  activityType: ActivityType;
  start: Timestamp;
  end: Timestamp;
  utcOffsetSec: number;
  localDate: LocalDate;
  weekStart: LocalDate;
  durationSec: number;
  deletedInHealth: boolean;
  routeRecordingId: number | null;
  hrRecordingId: number | null;
  hrHistogram: HrHistogram | null;
}

/**
 * What may set a workout's venue: any check-in, only a manual one (after the user deleted a
 * check-in), or nothing (after the user set or cleared the venue).
 */
export type VenueMode = 'automatic' | 'manualOnly' | 'fixed';

/** A diary entry. It owns one or more recordings and every annotation. */
export interface Workout extends WorkoutSummary, Corrections {
  id: string;
  note: string;
  venueId: string | null;
  venueMode: VenueMode;
  importedAt: Timestamp;
  routeThumbnail: string | null;
  startLat: number | null;
  startLon: number | null;
  climbM: number | null;
  routeAnalysisVersion: number;
}

/** What a list shows of a workout. */
export interface WorkoutListItem extends Omit<
  WorkoutSummary,
  'routeRecordingId' | 'hrRecordingId' | 'hrHistogram'
> {
  id: string;
  isEdited: boolean;
  routeThumbnail: string | null;
  tagIds: string[];
  mediaCount: number;
  venueName: string | null;
}

export type TagMatch = 'any' | 'all';

/** Its conditions combine with AND. An absent or empty one matches everything. */
export interface WorkoutFilter {
  activityType?: ActivityType | null;
  tagIds?: string[];
  tagMatch?: TagMatch;
  searchText?: string;
  dateRange?: DateRange;
}

export interface Totals {
  workoutCount: number;
  durationSec: number;
  /** Null when no workout has a distance. */
  distanceM: number | null;
}
