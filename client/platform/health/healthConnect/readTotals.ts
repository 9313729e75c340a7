import { aggregateRecord, type ReadRecordsOptions } from 'react-native-health-connect';
import type { RecordingTotals } from '@/types/recording';
import { EMPTY_TOTALS, normalizeTotal } from '../details';
import type { GrantedTypes } from './access';
import { discardInvalidResponse } from './errors';
import {
  createTimeRangeFilter,
  parseInterval,
  readAllRecords,
  type NativeInterval,
} from './records';
import type { Session } from './session';

const ALIGNMENT_TOLERANCE_MS = 10_000;

// Another app's records for the same minutes would be counted twice.
function createSessionFilter(
  session: Session,
): Pick<ReadRecordsOptions, 'timeRangeFilter' | 'dataOriginFilter'> {
  return {
    timeRangeFilter: createTimeRangeFilter(parseInterval(session)),
    dataOriginFilter: [session.metadata.dataOrigin],
  };
}

function isAligned(record: NativeInterval, session: Session): boolean {
  const startGapMs = Math.abs(Date.parse(record.startTime) - Date.parse(session.startTime));
  const endGapMs = Math.abs(Date.parse(record.endTime) - Date.parse(session.endTime));
  return Math.max(startGapMs, endGapMs) <= ALIGNMENT_TOLERANCE_MS;
}

async function sumDistanceRecordsM(session: Session): Promise<number | null> {
  const records = await readAllRecords('Distance', createSessionFilter(session));
  // An app can write a total for the session beside the parts that it is made of.
  const totalRecord = records.find((record) => isAligned(record, session));
  if (totalRecord) return normalizeTotal(totalRecord.distance.inMeters);
  const latestEnd = Date.parse(session.endTime) + ALIGNMENT_TOLERANCE_MS;
  const parts = records.filter((record) => Date.parse(record.endTime) <= latestEnd);
  return normalizeTotal(parts.reduce((sum, record) => sum + record.distance.inMeters, 0));
}

/** The aggregate can be empty although records exist. */
async function readDistanceM(session: Session): Promise<number | null> {
  const aggregate = await aggregateRecord({
    recordType: 'Distance',
    ...createSessionFilter(session),
  });
  return (
    normalizeTotal(aggregate.DISTANCE.inMeters) ??
    sumDistanceRecordsM(session).catch(discardInvalidResponse)
  );
}

/** Reads records, because the aggregate fills unmeasured time with an estimate of basal energy. */
async function readSessionEnergyKcal(session: Session): Promise<number | null> {
  const records = await readAllRecords('TotalCaloriesBurned', createSessionFilter(session)).catch(
    discardInvalidResponse,
  );
  return normalizeTotal(
    records?.find((record) => isAligned(record, session))?.energy.inKilocalories,
  );
}

async function readEnergyKcal(
  session: Session,
  grantedTypes: GrantedTypes,
): Promise<number | null> {
  const energyKcal = grantedTypes.has('TotalCaloriesBurned')
    ? await readSessionEnergyKcal(session)
    : null;
  if (energyKcal !== null || !grantedTypes.has('ActiveCaloriesBurned')) return energyKcal;
  const aggregate = await aggregateRecord({
    recordType: 'ActiveCaloriesBurned',
    ...createSessionFilter(session),
  });
  return normalizeTotal(aggregate.ACTIVE_CALORIES_TOTAL.inKilocalories);
}

/** Leaves `avgHr` and `maxHr` null: the samples give the same figures without another call. */
export async function readTotals(
  session: Session,
  grantedTypes: GrantedTypes,
): Promise<RecordingTotals> {
  const { start, end } = parseInterval(session);
  if (start === end) return EMPTY_TOTALS;
  return {
    ...EMPTY_TOTALS,
    distanceM: grantedTypes.has('Distance') ? await readDistanceM(session) : null,
    energyKcal: await readEnergyKcal(session, grantedTypes),
  };
}
