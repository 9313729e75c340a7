// Replaces @kingstinct/react-native-healthkit. Payloads follow its Swift serializers.
export * from '@kingstinct/react-native-healthkit/types';

const WATCH_SOURCE = { name: 'Apple Watch', bundleIdentifier: 'com.apple.health.8F2A' };

export const healthKit = {};

export function resetHealthKit() {
  Object.assign(healthKit, {
    isAvailable: true,
    isLocked: false,
    isReadDenied: false,
    requestStatus: 2,
    earliestDates: {},
    unavailableTypes: [],
    queryError: null,
    changes: [],
    heartRateSamples: [],
    openProxyCount: 0,
  });
}

export function saveWorkout({ uuid, start, end, ...fields }) {
  const workout = {
    uuid,
    startDate: new Date(start),
    endDate: new Date(end),
    workoutActivityType: 37,
    duration: { unit: 's', quantity: (end - start) / 1000 },
    metadata: {},
    sourceRevision: { source: WATCH_SOURCE, operatingSystemVersion: '26.1.0' },
    ...fields,
  };
  healthKit.changes.push({ uuid, workout });
}

export function deleteWorkout(uuid) {
  healthKit.changes = healthKit.changes.map((change) => (change?.uuid === uuid ? null : change));
  healthKit.changes.push({ uuid });
}

export function saveHeartRateSample({
  start,
  end = start,
  bpm,
  workoutUuid,
  source = WATCH_SOURCE,
}) {
  const sample = {
    quantityType: 'HKQuantityTypeIdentifierHeartRate',
    startDate: new Date(start),
    endDate: new Date(end),
    quantity: bpm,
    unit: 'count/min',
    sourceRevision: { source },
  };
  healthKit.heartRateSamples.push({ workoutUuid, sample });
}

export function createLocation({ time, lat = 52.5, lon = 13.4, altM = null }) {
  return {
    date: new Date(time),
    latitude: lat,
    longitude: lon,
    altitude: altM ?? 0,
    verticalAccuracy: altM === null ? -1 : 3,
    horizontalAccuracy: 4,
    course: -1,
    speed: -1,
    speedAccuracy: -1,
  };
}

function createProxy({ routes = [], statistics = {}, ...sample }) {
  let isDisposed = false;
  function readNative(value) {
    if (isDisposed) throw new Error('Cannot call hybrid function: NativeState is null');
    return value;
  }
  healthKit.openProxyCount += 1;
  return {
    ...sample,
    toJSON: () => readNative(sample),
    getWorkoutRoutes: async () => readNative(routes),
    async getStatistic(type) {
      if (!isObjectTypeAvailable(type)) throw new Error(`Failed to initialize ${type}`);
      return readNative(statistics[type]);
    },
    dispose() {
      isDisposed = true;
      healthKit.openProxyCount -= 1;
    },
  };
}

function listReadableChanges() {
  if (healthKit.queryError) throw healthKit.queryError;
  const earliestDate = healthKit.earliestDates.HKWorkoutTypeIdentifier ?? new Date(0);
  return healthKit.changes
    .flatMap((change, index) => (change && !healthKit.isReadDenied ? { ...change, index } : []))
    .filter(({ workout }) => !workout || workout.startDate >= earliestDate);
}

export const isHealthDataAvailable = () => healthKit.isAvailable;
export const isObjectTypeAvailable = (type) => !healthKit.unavailableTypes.includes(type);
export const isProtectedDataAvailableAsync = async () => !healthKit.isLocked;
export const getRequestStatusForAuthorization = async () => healthKit.requestStatus;
export const getEarliestAuthorizedSampleDates = async () => healthKit.earliestDates;

export async function requestAuthorization(request) {
  Object.assign(healthKit, { requestStatus: 2, authorizationRequest: request });
  return true;
}

export async function queryWorkoutSamplesWithAnchor({ limit, anchor = 'anchor-0' }) {
  if (!anchor.startsWith('anchor-')) throw new Error(`Invalid base64 string: ${anchor}`);
  const changes = listReadableChanges()
    .filter(({ index }) => index >= Number(anchor.replace('anchor-', '')))
    .slice(0, limit);
  return {
    workouts: changes.flatMap(({ workout }) => (workout ? createProxy(workout) : [])),
    deletedSamples: changes.flatMap(({ uuid, workout }) => (workout ? [] : { uuid })),
    newAnchor: `anchor-${changes.length > 0 ? changes.at(-1).index + 1 : healthKit.changes.length}`,
  };
}

export async function queryWorkoutSamples({ filter }) {
  return listReadableChanges()
    .filter(({ uuid, workout }) => workout && filter.uuids.includes(uuid))
    .map(({ workout }) => createProxy(workout));
}

export async function queryQuantitySamples(_type, { filter: { workout, date } }) {
  return healthKit.heartRateSamples
    .filter(({ workoutUuid, sample }) =>
      workout
        ? workoutUuid === workout.uuid
        : sample.endDate >= date.startDate && sample.startDate < date.endDate,
    )
    .map(({ sample }) => sample);
}
