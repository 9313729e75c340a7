import FitParser, { type ParsedFit } from 'fit-file-parser';
import type { Scheduler } from '../scheduler';
import type { RawPoint } from '../types';

type MessageLists = Required<NonNullable<ParsedFit['messages']>>;
export type FitMessage<Name extends keyof MessageLists> = MessageLists[Name][number];

/** The messages of one FIT file that the app uses. */
export interface FitMessages {
  fileId?: FitMessage<'file_id'>;
  activity?: FitMessage<'activity'>;
  sessions: FitMessage<'session'>[];
  sports: FitMessage<'sport'>[];
  events: FitMessage<'event'>[];
  heartRates: FitMessage<'hr'>[];
  /** Every `segmentId` is 0, since pauses are separate messages. */
  points: RawPoint[];
}

function convertRecord(record: FitMessage<'record'>): RawPoint {
  return {
    time: record.timestamp?.getTime(),
    lat: record.position_lat,
    lon: record.position_long,
    altM: record.enhanced_altitude ?? record.altitude,
    bpm: record.heart_rate,
    distanceM: record.distance,
    segmentId: 0,
  };
}

export async function decodeMessages(
  batches: ArrayBuffer[],
  scheduler: Scheduler,
): Promise<FitMessages> {
  // `force` skips the checksum, which a batch does not have.
  const parser = new FitParser({ force: true, lengthUnit: 'm' });
  const result: FitMessages = { sessions: [], sports: [], events: [], heartRates: [], points: [] };
  for (const batch of batches) {
    const { messages = {} } = await parser.parseAsync(batch);
    result.fileId ??= messages.file_id?.[0];
    result.activity ??= messages.activity?.[0];
    messages.session?.forEach((session) => result.sessions.push(session));
    messages.sport?.forEach((sport) => result.sports.push(sport));
    messages.event?.forEach((event) => result.events.push(event));
    messages.hr?.forEach((heartRate) => result.heartRates.push(heartRate));
    messages.record?.forEach((record) => result.points.push(convertRecord(record)));
    await scheduler.yieldIfDue();
  }
  return result;
}
