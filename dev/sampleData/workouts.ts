import { getDeviceUtcOffsetSec } from '@/lib/time';
import type { Timestamp } from '@/types/time';
import { createHeartRateSamples } from './heartRate';
import { SAMPLE_LOCATIONS } from './locations';
import { PROFILES } from './profiles';
import { createRandom, type Random } from './random';
import { createRoute } from './routes';
import type { Timeline } from './timeline';
import type { SampleKind, SampleWorkout } from './types';

const ROUTE_INTERVAL_SEC = 5;
const HEART_RATE_INTERVAL_SEC = 8;
const PAUSE_PROBABILITY = 0.15;
const SWIM_SET_M = 100;
/** Riegel's formula: race speed falls with this power of the distance. */
const RACE_FATIGUE_EXPONENT = 0.07;
const RACE_REFERENCE_DISTANCE_M = 10_000;

export interface SampleWorkoutOptions {
  kind: SampleKind;
  start: Timestamp;
  seed: number;
  /** Defaults to a distance that is typical of `kind`. */
  distanceM?: number;
  /** Multiplies the speed that is typical of `kind`. */
  speedFactor?: number;
  /** Defaults to counts that are proportional to the duration. */
  sampleCounts?: { route: number; heartRate: number };
}

function createTotals(
  { kind, distanceM, speedFactor = 1, sampleCounts }: SampleWorkoutOptions,
  random: Random,
): { durationSec: number; distanceM: number | null } {
  const profile = PROFILES[kind];
  const typicalDurationSec = Math.round(random.getFloat(...profile.durationRangeMin) * 60);
  // Route points are at least one second apart.
  const durationSec = Math.max(typicalDurationSec, sampleCounts?.route ?? 0);
  if (profile.speedMps === null) return { durationSec, distanceM: null };

  const speedMps = profile.speedMps * speedFactor * random.getFloat(0.975, 1.025);
  if (distanceM === undefined) {
    const stepM = kind === 'swim' ? SWIM_SET_M : 1;
    return { durationSec, distanceM: Math.round((speedMps * durationSec) / stepM) * stepM };
  }
  const fatigueFactor =
    kind === 'race' ? (distanceM / RACE_REFERENCE_DISTANCE_M) ** RACE_FATIGUE_EXPONENT : 1;
  return { durationSec: Math.round((distanceM / speedMps) * fatigueFactor), distanceM };
}

function createPause(kind: SampleKind, durationSec: number, random: Random): Timeline['pause'] {
  const canPause = PROFILES[kind].surface !== null && kind !== 'race';
  if (!canPause || !random.getBoolean(PAUSE_PROBABILITY)) return null;
  return {
    afterActiveSec: durationSec * random.getFloat(0.3, 0.7),
    durationSec: random.getInteger(60, 420),
  };
}

export function createSampleWorkout(options: SampleWorkoutOptions): SampleWorkout {
  const { kind, start, seed, sampleCounts } = options;
  const { activityType, surface, heartRate } = PROFILES[kind];
  const random = createRandom(seed);
  const { durationSec, distanceM } = createTotals(options, random);
  const timeline = { start, durationSec, pause: createPause(kind, durationSec, random) };
  const heartRateOffset = random.getInteger(-3, 3);
  const avgHr = heartRate.avgHr + heartRateOffset + random.getInteger(-1, 1);
  const maxHr = heartRate.maxHr + heartRateOffset;
  const energyKcalPerMin = (avgHr - 65) / 7;

  return {
    kind,
    workout: {
      healthUuid: `sample-${kind}-${start}-${seed}`,
      sourceId: 'com.apple.health.sample-watch',
      sourceName: 'Apple Watch',
      externalId: null,
      activityType,
      start,
      end: start + (durationSec + (timeline.pause?.durationSec ?? 0)) * 1000,
      utcOffsetSec: getDeviceUtcOffsetSec(start),
      durationSec,
      distanceM,
      energyKcal: Math.round((energyKcalPerMin * durationSec) / 60),
      avgHr,
      maxHr,
    },
    getRoute: () => {
      const pointCount = sampleCounts?.route ?? Math.ceil(durationSec / ROUTE_INTERVAL_SEC) + 1;
      if (surface === null || distanceM === null || pointCount === 0) return [];
      const origin = kind === 'intervals' ? SAMPLE_LOCATIONS.track : SAMPLE_LOCATIONS.home;
      return createRoute({ kind, surface, origin, timeline, distanceM, pointCount, seed });
    },
    getHeartRateSamples: () => {
      const sampleCount =
        sampleCounts?.heartRate ?? Math.ceil(durationSec / HEART_RATE_INTERVAL_SEC) + 1;
      return createHeartRateSamples({ kind, timeline, avgHr, maxHr, sampleCount, seed });
    },
  };
}
