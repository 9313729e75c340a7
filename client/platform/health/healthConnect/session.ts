import { ExerciseSegmentType, type RecordResult } from 'react-native-health-connect';
import { createRouteResult, EMPTY_TOTALS, type TimeInterval } from '../details';
import { findActivityType } from '../findActivityType';
import type { HealthWorkout, RouteResult } from '../types';
import { ACTIVITY_CODES } from './activityCodes';
import { parseInterval, type NativeInterval } from './records';
import { getSourceName } from './sourceNames';

export interface NativeLocation {
  time: string;
  latitude: number;
  longitude: number;
  /** A missing altitude arrives as 0. */
  altitude: { inMeters: number };
}

/** A session as ReactExerciseSessionRecord.kt serializes it. */
export interface Session extends NativeInterval {
  startZoneOffset: { totalSeconds: number } | null;
  exerciseType: number;
  segments: (NativeInterval & { segmentType: number })[];
  exerciseRoute: { type: 'DATA' | 'NO_DATA' | 'CONSENT_REQUIRED'; route: NativeLocation[] };
  metadata: { id: string; dataOrigin: string; clientRecordId: string | null };
}

/** The library's declarations disagree with its Kotlin on route type, altitude and null fields. */
export function castSession(record: RecordResult<'ExerciseSession'>): Session {
  return record as unknown as Session;
}

function findPauses(session: Session): TimeInterval[] {
  return session.segments
    .filter((segment) => segment.segmentType === ExerciseSegmentType.PAUSE)
    .map(parseInterval);
}

export function convertSession(session: Session): HealthWorkout {
  const { start, end } = parseInterval(session);
  const pausedMs = findPauses(session).reduce((sum, pause) => sum + pause.end - pause.start, 0);
  return {
    ...EMPTY_TOTALS,
    healthUuid: session.metadata.id,
    sourceId: session.metadata.dataOrigin,
    sourceName: getSourceName(session.metadata.dataOrigin),
    externalId: session.metadata.clientRecordId,
    activityType: findActivityType(ACTIVITY_CODES, session.exerciseType),
    start,
    end,
    utcOffsetSec: session.startZoneOffset?.totalSeconds ?? null,
    durationSec: Math.round((end - start - pausedMs) / 1000),
  };
}

export function convertRoute(session: Session, locations: NativeLocation[]): RouteResult {
  const track = locations.map(({ latitude, longitude, altitude, time }) => ({
    lat: latitude,
    lon: longitude,
    altM: altitude.inMeters === 0 ? null : altitude.inMeters,
    time: Date.parse(time),
  }));
  return createRouteResult([track], findPauses(session));
}
