import { z } from 'zod/v3';
import { MS_PER_SEC } from '@/lib/time';
import { settingsSchema } from '@/lib/validation/settings';
import { ACTIVITY_TYPES } from '@/types/activity';
import type { FakeHealthRecord } from '../standIns/FakeHealthStore';
import type { Scenario } from './types';

const dateTimeSchema = z.string().datetime({ offset: true });
const timestampSchema = dateTimeSchema.transform((text) => Date.parse(text));
const optionalNumberSchema = z.number().nullable().default(null);
const accessSchema = z.enum(['granted', 'denied']).default('granted');

const routePointSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  altM: optionalNumberSchema,
  segmentIndex: z.number().default(0),
  time: timestampSchema,
});

const workoutSchema = z.object({
  healthUuid: z.string(),
  activityType: z.enum(ACTIVITY_TYPES).catch('other'),
  durationSec: z.number(),
  start: dateTimeSchema,
  end: timestampSchema,
  distanceM: optionalNumberSchema,
  energyKcal: optionalNumberSchema,
  avgHr: optionalNumberSchema,
  maxHr: optionalNumberSchema,
  sourceName: z.string().default('Apple Watch'),
  needsRouteConsent: z.boolean().default(false),
  route: z.array(routePointSchema).default([]),
  heartRateSamples: z.array(z.object({ time: timestampSchema, bpm: z.number() })).default([]),
});

const fixtureSchema = z.object({
  currentTime: timestampSchema.optional(),
  healthAccess: accessSchema,
  locationAccess: accessSchema,
  settings: settingsSchema.partial().optional(),
  workouts: z.array(workoutSchema),
});

export type FixtureWorkout = z.input<typeof workoutSchema>;

function parseUtcOffsetSec(dateTime: string): number {
  const wallClockTime = Date.parse(dateTime.replace(/[+-]\d\d:\d\d$/, 'Z'));
  return (wallClockTime - Date.parse(dateTime)) / MS_PER_SEC;
}

function toHealthRecord({
  route,
  heartRateSamples,
  needsRouteConsent,
  start,
  ...fields
}: z.output<typeof workoutSchema>): FakeHealthRecord {
  return {
    workout: {
      ...fields,
      start: Date.parse(start),
      utcOffsetSec: parseUtcOffsetSec(start),
      sourceId: fields.sourceName,
      externalId: null,
    },
    getRoute: () => route,
    getHeartRateSamples: () => heartRateSamples,
    needsRouteConsent,
  };
}

export function parseFixtureWorkout(workout: FixtureWorkout): FakeHealthRecord {
  return toHealthRecord(workoutSchema.parse(workout));
}

/** Reads the fixture format of docs/development.md. */
export function parseFixture(json: unknown): Scenario {
  const result = fixtureSchema.safeParse(json);
  if (!result.success) throw new Error(`Invalid fixture:\n${result.error.message}`);
  const { workouts, settings, ...options } = result.data;
  return {
    ...options,
    records: workouts.map(toHealthRecord),
    settings: settings && { ...settings, isOnboardingComplete: true },
  };
}
