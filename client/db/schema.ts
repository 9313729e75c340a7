import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { ALL_WEEKDAYS } from '@/lib/checkIns/windows';
import type { ActivityType } from '@/types/activity';
import type { BucketSize, CardType, Period, ProgressMetric } from '@/types/dashboard';
import type { MediaKind } from '@/types/media';
import type { Coordinate, RecordingOrigin } from '@/types/recording';
import type { CheckIn, GeofenceEvent } from '@/types/venue';
import type { HrHistogram, TagMatch, VenueMode } from '@/types/workout';
import { decodeHistogram, encodeHistogram } from './codec';

// Drizzle's own blob type needs Node's Buffer.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });
const histogram = customType<{ data: HrHistogram; driverData: Uint8Array }>({
  dataType: () => 'blob',
  toDriver: encodeHistogram,
  fromDriver: decodeHistogram,
});

const CASCADE = { onDelete: 'cascade' } as const;
const SET_NULL = { onDelete: 'set null' } as const;

const measurementColumns = {
  activityType: text().$type<ActivityType>().notNull(),
  start: integer().notNull(),
  end: integer().notNull(),
  utcOffsetSec: integer().notNull(),
  durationSec: integer().notNull(),
  distanceM: real(),
  energyKcal: real(),
  avgHr: integer(),
  maxHr: integer(),
};

const identityColumns = {
  origin: text().$type<RecordingOrigin>().notNull(),
  sourceId: text().notNull(),
  healthUuid: text(),
  externalId: text(),
};

export const workouts = sqliteTable(
  'workouts',
  {
    id: text().primaryKey(),
    ...measurementColumns,
    localDate: text().notNull(),
    weekStart: text().notNull(),
    deletedInHealth: integer({ mode: 'boolean' }).notNull(),
    importedAt: integer().notNull(),
    correctedActivityType: text().$type<ActivityType>(),
    correctedDurationSec: integer(),
    correctedDistanceM: real(),
    venueId: text().references(() => venues.id, SET_NULL),
    venueMode: text().$type<VenueMode>().notNull().default('automatic'),
    routeRecordingId: integer(),
    routeAnalysisVersion: integer().notNull().default(0),
    startLat: real(),
    startLon: real(),
    climbM: real(),
    hrRecordingId: integer(),
    note: text().notNull().default(''),
    searchNote: text().notNull().default(''),
    routeThumbnail: text(),
    hrHistogram: histogram(),
  },
  (table) => [
    // Gives the Timeline's order, and covers its filters and totals without reading the table.
    index('workouts_timeline').on(
      table.localDate,
      table.start,
      table.id,
      table.weekStart,
      table.activityType,
      table.durationSec,
      table.distanceM,
    ),
    index('workouts_activity').on(
      table.activityType,
      table.localDate,
      table.start,
      table.id,
      table.durationSec,
      table.distanceM,
      table.weekStart,
    ),
    index('workouts_longest_distance').on(table.activityType, table.distanceM),
    index('workouts_longest_duration').on(table.activityType, table.durationSec),
    index('workouts_biggest_climb').on(table.activityType, table.climbM),
    index('workouts_start').on(table.start),
    index('workouts_max_hr').on(table.maxHr),
    index('workouts_venue').on(table.venueId),
    index('workouts_route_analysis')
      .on(table.routeAnalysisVersion)
      .where(sql`"routeRecordingId" is not null`),
  ],
);

export const recordings = sqliteTable(
  'recordings',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    workoutId: text()
      .notNull()
      .references(() => workouts.id, CASCADE),
    ...identityColumns,
    sourceName: text().notNull(),
    healthReadId: text(),
    ...measurementColumns,
    hasDeviceTotals: integer({ mode: 'boolean' }).notNull(),
    hasSourceOffset: integer({ mode: 'boolean' }).notNull(),
    isRemoved: integer({ mode: 'boolean' }).notNull(),
    isKeptSeparate: integer({ mode: 'boolean' }).notNull(),
    hasPendingDetails: integer({ mode: 'boolean' }).notNull(),
    detailFailureCount: integer().notNull(),
    routePointCount: integer().notNull(),
    routeDistanceM: real(),
    needsRouteConsent: integer({ mode: 'boolean' }).notNull(),
    hrSampleCount: integer().notNull(),
    isHrApproximate: integer({ mode: 'boolean' }).notNull(),
    hrHistogram: histogram(),
  },
  (table) => [
    uniqueIndex('recordings_health_uuid').on(table.healthUuid),
    index('recordings_external_id').on(table.externalId, table.sourceId),
    index('recordings_workout').on(table.workoutId),
    index('recordings_start').on(table.start),
    index('recordings_pending').on(table.hasPendingDetails, table.start),
  ],
);

export const routes = sqliteTable('routes', {
  recordingId: integer()
    .primaryKey()
    .references(() => recordings.id, CASCADE),
  points: bytes().notNull(),
});

export const heartRates = sqliteTable('heart_rates', {
  recordingId: integer()
    .primaryKey()
    .references(() => recordings.id, CASCADE),
  samples: bytes().notNull(),
});

/** The recordings of workouts that the user deleted. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    workoutId: text().notNull(),
    ...identityColumns,
    activityType: measurementColumns.activityType,
    start: measurementColumns.start,
    end: measurementColumns.end,
  },
  (table) => [
    index('tombstones_health_uuid').on(table.healthUuid),
    index('tombstones_external_id').on(table.externalId, table.sourceId),
    index('tombstones_start').on(table.start),
  ],
);

export const bestEfforts = sqliteTable(
  'best_efforts',
  {
    workoutId: text()
      .notNull()
      .references(() => workouts.id, CASCADE),
    distanceM: real().notNull(),
    durationSec: real().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workoutId, table.distanceM] }),
    index('best_efforts_ranking').on(table.distanceM, table.durationSec),
  ],
);

export const tags = sqliteTable('tags', {
  id: text().primaryKey(),
  name: text().notNull(),
  foldedName: text().notNull().unique('tags_folded_name'),
  searchName: text().notNull(),
  color: text().notNull(),
  createdAt: integer().notNull(),
});

export const workoutTags = sqliteTable(
  'workout_tags',
  {
    workoutId: text()
      .notNull()
      .references(() => workouts.id, CASCADE),
    tagId: text()
      .notNull()
      .references(() => tags.id, CASCADE),
  },
  (table) => [
    primaryKey({ columns: [table.workoutId, table.tagId] }),
    index('workout_tags_tag').on(table.tagId, table.workoutId),
  ],
);

export const media = sqliteTable(
  'media',
  {
    id: text().primaryKey(),
    workoutId: text()
      .notNull()
      .references(() => workouts.id, CASCADE),
    kind: text().$type<MediaKind>().notNull(),
    localUri: text().notNull(),
    thumbUri: text(),
    createdAt: integer().notNull(),
  },
  (table) => [index('media_workout').on(table.workoutId)],
);

export const venues = sqliteTable('venues', {
  id: text().primaryKey(),
  name: text().notNull(),
  searchName: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  radiusM: integer().notNull(),
  autoCheckIn: integer({ mode: 'boolean' }).notNull().default(false),
  scheduleDays: text({ mode: 'json' }).$type<number[]>().notNull().default(ALL_WEEKDAYS),
  scheduleStart: text().notNull().default('00:00'),
  scheduleEnd: text().notNull().default('00:00'),
});

export const pauses = sqliteTable('pauses', {
  id: text().primaryKey(),
  venueId: text()
    .notNull()
    .references(() => venues.id, CASCADE),
  days: text({ mode: 'json' }).$type<number[]>().notNull(),
  start: text().notNull(),
  end: text().notNull(),
});

export const checkIns = sqliteTable(
  'check_ins',
  {
    id: text().primaryKey(),
    venueId: text()
      .notNull()
      .references(() => venues.id, CASCADE),
    time: integer().notNull(),
    utcOffsetSec: integer().notNull(),
    source: text().$type<CheckIn['source']>().notNull(),
    workoutId: text().references(() => workouts.id, SET_NULL),
  },
  (table) => [
    uniqueIndex('check_ins_workout_venue').on(table.workoutId, table.venueId),
    index('check_ins_venue').on(table.venueId, table.time),
    index('check_ins_time').on(table.time),
  ],
);

export const geofenceEvents = sqliteTable(
  'geofence_events',
  {
    id: integer().primaryKey(),
    venueId: text()
      .notNull()
      .references(() => venues.id, CASCADE),
    type: text().$type<GeofenceEvent['type']>().notNull(),
    time: integer().notNull(),
    position: text({ mode: 'json' }).$type<Coordinate>(),
  },
  (table) => [index('geofence_events_time').on(table.time)],
);

export const dashboardCards = sqliteTable('dashboard_cards', {
  id: text().primaryKey(),
  type: text().$type<CardType>().notNull(),
  position: integer().notNull(),
  hidden: integer({ mode: 'boolean' }).notNull().default(false),
  tagIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  tagMatch: text().$type<TagMatch>().notNull().default('any'),
  activityType: text().$type<ActivityType>(),
  metric: text().$type<ProgressMetric>().notNull().default('distance'),
  bucket: text().$type<BucketSize>().notNull().default('week'),
  period: text().$type<Period>().notNull().default('year'),
});
