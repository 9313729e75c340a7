import {
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import type { TimeInterval } from '../details';

export interface NativeInterval {
  startTime: string;
  endTime: string;
}

export function parseInterval({ startTime, endTime }: NativeInterval): TimeInterval {
  return { start: Date.parse(startTime), end: Date.parse(endTime) };
}

/** Matches the records that start in the interval. Health Connect rejects an empty interval. */
export function createTimeRangeFilter({
  start,
  end,
}: TimeInterval): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  };
}

/** The last page has a null or an empty token, depending on the Android version. */
export function normalizePageToken(pageToken: string | null | undefined): string | undefined {
  return pageToken === null || pageToken === '' ? undefined : pageToken;
}

export async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  options: ReadRecordsOptions,
): Promise<RecordResult<Type>[]> {
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { ...options, pageToken });
    records.push(...page.records);
    pageToken = normalizePageToken(page.pageToken);
  } while (pageToken !== undefined);
  return records;
}
