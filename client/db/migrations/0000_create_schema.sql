CREATE TABLE `best_efforts` (
	`workoutId` text NOT NULL,
	`distanceM` real NOT NULL,
	`durationSec` real NOT NULL,
	PRIMARY KEY(`workoutId`, `distanceM`),
	FOREIGN KEY (`workoutId`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `best_efforts_ranking` ON `best_efforts` (`distanceM`,`durationSec`);--> statement-breakpoint
CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`venueId` text NOT NULL,
	`time` integer NOT NULL,
	`utcOffsetSec` integer NOT NULL,
	`source` text NOT NULL,
	`workoutId` text,
	FOREIGN KEY (`venueId`) REFERENCES `venues`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`workoutId`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `check_ins_workout_venue` ON `check_ins` (`workoutId`,`venueId`);--> statement-breakpoint
CREATE INDEX `check_ins_venue` ON `check_ins` (`venueId`,`time`);--> statement-breakpoint
CREATE INDEX `check_ins_time` ON `check_ins` (`time`);--> statement-breakpoint
CREATE TABLE `dashboard_cards` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`position` integer NOT NULL,
	`hidden` integer DEFAULT false NOT NULL,
	`tagIds` text DEFAULT '[]' NOT NULL,
	`tagMatch` text DEFAULT 'any' NOT NULL,
	`activityType` text,
	`metric` text DEFAULT 'distance' NOT NULL,
	`bucket` text DEFAULT 'week' NOT NULL,
	`period` text DEFAULT 'year' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `geofence_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`venueId` text NOT NULL,
	`type` text NOT NULL,
	`time` integer NOT NULL,
	`position` text,
	FOREIGN KEY (`venueId`) REFERENCES `venues`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `geofence_events_time` ON `geofence_events` (`time`);--> statement-breakpoint
CREATE TABLE `heart_rates` (
	`recordingId` integer PRIMARY KEY NOT NULL,
	`samples` blob NOT NULL,
	FOREIGN KEY (`recordingId`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`workoutId` text NOT NULL,
	`kind` text NOT NULL,
	`localUri` text NOT NULL,
	`thumbUri` text,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`workoutId`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `media_workout` ON `media` (`workoutId`);--> statement-breakpoint
CREATE TABLE `pauses` (
	`id` text PRIMARY KEY NOT NULL,
	`venueId` text NOT NULL,
	`days` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	FOREIGN KEY (`venueId`) REFERENCES `venues`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`workoutId` text NOT NULL,
	`origin` text NOT NULL,
	`sourceId` text NOT NULL,
	`healthUuid` text,
	`externalId` text,
	`sourceName` text NOT NULL,
	`healthReadId` text,
	`activityType` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`utcOffsetSec` integer NOT NULL,
	`durationSec` integer NOT NULL,
	`distanceM` real,
	`energyKcal` real,
	`avgHr` integer,
	`maxHr` integer,
	`hasDeviceTotals` integer NOT NULL,
	`hasSourceOffset` integer NOT NULL,
	`isRemoved` integer NOT NULL,
	`isKeptSeparate` integer NOT NULL,
	`hasPendingDetails` integer NOT NULL,
	`detailFailureCount` integer NOT NULL,
	`routePointCount` integer NOT NULL,
	`routeDistanceM` real,
	`needsRouteConsent` integer NOT NULL,
	`hrSampleCount` integer NOT NULL,
	`isHrApproximate` integer NOT NULL,
	`hrHistogram` blob,
	FOREIGN KEY (`workoutId`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `recordings_health_uuid` ON `recordings` (`healthUuid`);--> statement-breakpoint
CREATE INDEX `recordings_external_id` ON `recordings` (`externalId`,`sourceId`);--> statement-breakpoint
CREATE INDEX `recordings_workout` ON `recordings` (`workoutId`);--> statement-breakpoint
CREATE INDEX `recordings_start` ON `recordings` (`start`);--> statement-breakpoint
CREATE INDEX `recordings_pending` ON `recordings` (`hasPendingDetails`,`start`);--> statement-breakpoint
CREATE TABLE `routes` (
	`recordingId` integer PRIMARY KEY NOT NULL,
	`points` blob NOT NULL,
	FOREIGN KEY (`recordingId`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`foldedName` text NOT NULL,
	`searchName` text NOT NULL,
	`color` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_folded_name` ON `tags` (`foldedName`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`workoutId` text NOT NULL,
	`origin` text NOT NULL,
	`sourceId` text NOT NULL,
	`healthUuid` text,
	`externalId` text,
	`activityType` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tombstones_health_uuid` ON `tombstones` (`healthUuid`);--> statement-breakpoint
CREATE INDEX `tombstones_external_id` ON `tombstones` (`externalId`,`sourceId`);--> statement-breakpoint
CREATE INDEX `tombstones_start` ON `tombstones` (`start`);--> statement-breakpoint
CREATE TABLE `venues` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`searchName` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`radiusM` integer NOT NULL,
	`autoCheckIn` integer DEFAULT false NOT NULL,
	`scheduleDays` text DEFAULT '[0,1,2,3,4,5,6]' NOT NULL,
	`scheduleStart` text DEFAULT '00:00' NOT NULL,
	`scheduleEnd` text DEFAULT '00:00' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `workout_tags` (
	`workoutId` text NOT NULL,
	`tagId` text NOT NULL,
	PRIMARY KEY(`workoutId`, `tagId`),
	FOREIGN KEY (`workoutId`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tagId`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `workout_tags_tag` ON `workout_tags` (`tagId`,`workoutId`);--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`activityType` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`utcOffsetSec` integer NOT NULL,
	`durationSec` integer NOT NULL,
	`distanceM` real,
	`energyKcal` real,
	`avgHr` integer,
	`maxHr` integer,
	`localDate` text NOT NULL,
	`weekStart` text NOT NULL,
	`deletedInHealth` integer NOT NULL,
	`importedAt` integer NOT NULL,
	`correctedActivityType` text,
	`correctedDurationSec` integer,
	`correctedDistanceM` real,
	`venueId` text,
	`venueMode` text DEFAULT 'automatic' NOT NULL,
	`routeRecordingId` integer,
	`routeAnalysisVersion` integer DEFAULT 0 NOT NULL,
	`startLat` real,
	`startLon` real,
	`climbM` real,
	`hrRecordingId` integer,
	`note` text DEFAULT '' NOT NULL,
	`searchNote` text DEFAULT '' NOT NULL,
	`routeThumbnail` text,
	`hrHistogram` blob,
	FOREIGN KEY (`venueId`) REFERENCES `venues`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `workouts_timeline` ON `workouts` (`localDate`,`start`,`id`,`weekStart`,`activityType`,`durationSec`,`distanceM`);--> statement-breakpoint
CREATE INDEX `workouts_activity` ON `workouts` (`activityType`,`localDate`,`start`,`id`,`durationSec`,`distanceM`,`weekStart`);--> statement-breakpoint
CREATE INDEX `workouts_longest_distance` ON `workouts` (`activityType`,`distanceM`);--> statement-breakpoint
CREATE INDEX `workouts_longest_duration` ON `workouts` (`activityType`,`durationSec`);--> statement-breakpoint
CREATE INDEX `workouts_biggest_climb` ON `workouts` (`activityType`,`climbM`);--> statement-breakpoint
CREATE INDEX `workouts_start` ON `workouts` (`start`);--> statement-breakpoint
CREATE INDEX `workouts_max_hr` ON `workouts` (`maxHr`);--> statement-breakpoint
CREATE INDEX `workouts_venue` ON `workouts` (`venueId`);--> statement-breakpoint
CREATE INDEX `workouts_route_analysis` ON `workouts` (`routeAnalysisVersion`) WHERE "routeRecordingId" is not null;