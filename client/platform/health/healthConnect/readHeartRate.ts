import { MS_PER_HOUR } from '@/lib/time';
import { selectHeartRateSource } from '../details';
import type { HeartRateResult } from '../types';
import { createTimeRangeFilter, parseInterval, readAllRecords } from './records';
import type { Session } from './session';

// The filter compares a record's start, and one record can hold an hour of samples.
const LOOKBACK_MS = MS_PER_HOUR;

/** Reads every origin, because a watch's app often measures a session that another app records. */
export async function readHeartRate(session: Session): Promise<HeartRateResult> {
  const interval = parseInterval(session);
  const records = await readAllRecords('HeartRate', {
    timeRangeFilter: createTimeRangeFilter({ ...interval, start: interval.start - LOOKBACK_MS }),
  });
  const samples = records.flatMap((record) =>
    record.samples.map((sample) => ({
      time: Date.parse(sample.time),
      bpm: sample.beatsPerMinute,
      sourceId: record.metadata?.dataOrigin ?? '',
      isApproximate: false,
    })),
  );
  return selectHeartRateSource(samples, interval);
}
