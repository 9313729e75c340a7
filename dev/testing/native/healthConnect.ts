// The native module of react-native-health-connect. Payloads follow its Kotlin serializers.
const CHANGES_PAGE_SIZE = 100;

const DEFAULT_ORIGIN = 'com.garmin.android.apps.connectmobile';
export const RECORD_TYPES = [
  'ExerciseSession',
  'HeartRate',
  'Distance',
  'ActiveCaloriesBurned',
  'TotalCaloriesBurned',
];

export const healthConnect = {};

export function resetHealthConnect() {
  Object.assign(healthConnect, {
    sdkStatus: 3,
    isInitialized: false,
    grantedTypes: [...RECORD_TYPES],
    acceptsDialogs: true,
    permissionRequests: [],
    readableFrom: 0,
    lastPageToken: null,
    hasEmptyAggregates: false,
    tokenGeneration: 0,
    readCount: 0,
    onRead: () => {},
    entries: [],
    changedIds: [],
  });
}

export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Formats as java.time.Instant does. */
export function formatInstant(time) {
  return new Date(time).toISOString().replace('.000Z', 'Z');
}

export function createLocation({ time, lat = 52.5, lon = 13.4, altM = null }) {
  return {
    time: formatInstant(time),
    latitude: lat,
    longitude: lon,
    altitude: { inMeters: altM ?? 0 },
  };
}

export function saveRecord(recordType, { id, start, end, origin = DEFAULT_ORIGIN, ...options }) {
  const { isInvalid, consentRoute, clientRecordId = null, ...fields } = options;
  const record = {
    startTime: formatInstant(start),
    endTime: formatInstant(end),
    startZoneOffset: null,
    metadata: { id, dataOrigin: origin, clientRecordId, device: null, recordingMethod: 1 },
    ...fields,
  };
  healthConnect.entries = healthConnect.entries.filter((entry) => !id || entry.id !== id);
  healthConnect.entries.push({ recordType, id, start, origin, isInvalid, consentRoute, record });
}

export function saveSession(fields) {
  const exerciseRoute = { type: 'NO_DATA', route: [] };
  saveRecord('ExerciseSession', { exerciseType: 56, segments: [], exerciseRoute, ...fields });
  healthConnect.changedIds.push(fields.id);
}

export function deleteSession(id) {
  healthConnect.entries = healthConnect.entries.filter((entry) => entry.id !== id);
  healthConnect.changedIds.push(id);
}

function assertInitialized() {
  if (healthConnect.isInitialized) return;
  throw createNativeError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
}

function startRead(recordType) {
  assertInitialized();
  healthConnect.readCount += 1;
  healthConnect.onRead();
  if (!healthConnect.grantedTypes.includes(recordType)) {
    throw createNativeError('PERMISSION_ERROR', `Caller lacks the permission for ${recordType}`);
  }
}

function findEntry(id) {
  return healthConnect.entries.find((entry) => entry.id === id);
}

function queryEntries(recordType, { timeRangeFilter, dataOriginFilter }) {
  const start = timeRangeFilter.startTime ? Date.parse(timeRangeFilter.startTime) : 0;
  const end = Date.parse(timeRangeFilter.endTime);
  if (end <= start)
    throw createNativeError('ARGUMENT_VALIDATION_ERROR', 'end time needs be after start time');
  startRead(recordType);
  return healthConnect.entries
    .filter(
      (entry) =>
        entry.recordType === recordType && (dataOriginFilter?.includes(entry.origin) ?? true),
    )
    .filter(
      (entry) => entry.start >= Math.max(start, healthConnect.readableFrom) && entry.start < end,
    );
}

function serializeEntry({ isInvalid, record }) {
  if (isInvalid)
    throw createNativeError('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.');
  return record;
}

export const nativeModule = {
  getSdkStatus: async () => healthConnect.sdkStatus,
  openHealthConnectSettings: jest.fn(),

  async initialize() {
    if (healthConnect.sdkStatus !== 3)
      throw createNativeError('SERVICE_UNAVAILABLE', 'Service not available');
    healthConnect.isInitialized = true;
    return true;
  },

  async getGrantedPermissions() {
    assertInitialized();
    return healthConnect.grantedTypes
      .filter((recordType) => recordType !== 'ReadHealthDataHistory')
      .map((recordType) => ({ accessType: 'read', recordType }));
  },

  async requestPermission(permissions) {
    const recordTypes = permissions.map((permission) => permission.recordType);
    healthConnect.permissionRequests.push(recordTypes);
    if (healthConnect.acceptsDialogs) healthConnect.grantedTypes.push(...recordTypes);
    return nativeModule.getGrantedPermissions();
  },

  async requestExerciseRoute(id) {
    if (healthConnect.acceptsDialogs) return findEntry(id).consentRoute;
    throw createNativeError('UNKNOWN_ERROR', 'Request to access exercise route denied');
  },

  async readRecord(recordType, id) {
    startRead(recordType);
    if (!findEntry(id)) throw createNativeError('UNDERLYING_ERROR', 'No records');
    return serializeEntry(findEntry(id));
  },

  async readRecords(recordType, { ascendingOrder = true, pageSize = 1000, pageToken, ...filter }) {
    const entries = queryEntries(recordType, filter).sort(
      (first, second) => first.start - second.start,
    );
    if (!ascendingOrder) entries.reverse();
    const startIndex = pageToken ? entries.findIndex((entry) => `${entry.start}` === pageToken) : 0;
    const nextEntry = entries[startIndex + pageSize];
    return {
      records: entries.slice(startIndex, startIndex + pageSize).map(serializeEntry),
      pageToken: nextEntry ? `${nextEntry.start}` : healthConnect.lastPageToken,
    };
  },

  async aggregateRecord({ recordType, ...filter }) {
    const entries = queryEntries(recordType, filter).filter(
      () => !healthConnect.hasEmptyAggregates,
    );
    const sumField = (getValue) => entries.reduce((sum, { record }) => sum + getValue(record), 0);
    const dataOrigins = [...new Set(entries.map((entry) => entry.origin))];
    return recordType === 'Distance'
      ? { dataOrigins, DISTANCE: { inMeters: sumField((record) => record.distance.inMeters) } }
      : {
          dataOrigins,
          ACTIVE_CALORIES_TOTAL: {
            inKilocalories: sumField((record) => record.energy.inKilocalories),
          },
        };
  },

  async getChanges({ changesToken }) {
    startRead('ExerciseSession');
    const { tokenGeneration, changedIds } = healthConnect;
    const [generation, index] = changesToken?.split(':').map(Number) ?? [
      tokenGeneration,
      changedIds.length,
    ];
    const changesTokenExpired = generation !== tokenGeneration;
    const ids = changesTokenExpired ? [] : changedIds.slice(index, index + CHANGES_PAGE_SIZE);
    return {
      upsertionChanges: ids.filter(findEntry).map((id) => ({
        record: { ...serializeEntry(findEntry(id)), recordType: 'ExerciseSession' },
      })),
      deletionChanges: ids.filter((id) => !findEntry(id)).map((recordId) => ({ recordId })),
      nextChangesToken: `${generation}:${index + ids.length}`,
      hasMore: !changesTokenExpired && index + ids.length < changedIds.length,
      changesTokenExpired,
    };
  },
};
