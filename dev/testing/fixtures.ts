// Builders for workouts in the dev entry point's fixture format.

export const ORIGIN = { lat: 52.5, lon: 13.4 };

const METRES_PER_LAT_DEGREE = 111_195.08;

export function moveNorth({ lat, lon }, distanceM) {
  return { lat: lat + distanceM / METRES_PER_LAT_DEGREE, lon };
}

export function addSeconds(dateTime, seconds) {
  return new Date(Date.parse(dateTime) + seconds * 1000).toISOString();
}

/** By default a run of 5,000 m in 1,500 s on Tuesday 6 October 2026. */
export function createWorkoutFixture(overrides = {}) {
  const { start = '2026-10-06T07:00:00+02:00', durationSec = 1500 } = overrides;
  return {
    healthUuid: start,
    activityType: 'running',
    start,
    end: addSeconds(start, durationSec),
    durationSec,
    distanceM: 5000,
    energyKcal: 340,
    ...overrides,
  };
}

/** Adds a route that runs north at an even pace. */
export function addRoute(
  workout,
  { from = ORIGIN, pointCount = 101, distanceM = workout.distanceM } = {},
) {
  const route = Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / Math.max(pointCount - 1, 1);
    return {
      ...moveNorth(from, distanceM * fraction),
      altM: 30 + 20 * fraction,
      time: addSeconds(workout.start, workout.durationSec * fraction),
    };
  });
  return { ...workout, route };
}

/** Adds a constant heart rate, sampled every 5 s. */
export function addHeartRate(workout, bpm) {
  const heartRateSamples = Array.from({ length: workout.durationSec / 5 }, (_, index) => ({
    time: addSeconds(workout.start, index * 5),
    bpm,
  }));
  return { ...workout, heartRateSamples };
}
