import {
  FitBaseType,
  FitEncoder,
  getFitSportId,
  getFitSubSportId,
  type FitEncoderField,
} from 'fit-file-parser';
import type { Timestamp } from '@/types/time';
import { SAMPLE_FILE_START, type FilePoint } from './points';

const { Enum, Uint8, Uint16, Uint32, Sint32, Byte, String: Text } = FitBaseType;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const FILE_TYPES = { settings: 2, activity: 4, workout: 5, course: 6, monitoring: 32 };
const TIMER_EVENT_TYPES = { start: 0, stop: 1, stopAll: 4 };
const VALUE_SIZES = new Map([
  [Uint16, 2],
  [Uint32, 4],
  [Sint32, 4],
]);

/** Message and field numbers are those of the FIT profile. */
export interface FitFileMessage {
  messageNumber: number;
  fields: FitEncoderField[];
}

/** A field whose value is undefined is omitted. */
type Field = [
  fieldNumber: number,
  baseType: FitBaseType,
  value: number | Uint8Array | undefined,
  scale?: number,
];

function createMessage(messageNumber: number, fields: Field[]): FitFileMessage {
  return {
    messageNumber,
    fields: fields.flatMap(([number, baseType, value, scale = 1]): FitEncoderField[] => {
      if (value === undefined) return [];
      if (typeof value !== 'number') return [{ number, baseType, size: value.length, value }];
      const size = VALUE_SIZES.get(baseType) ?? 1;
      return [{ number, baseType, size, value: Math.round(value * scale) }];
    }),
  };
}

function encodeTime(time: Timestamp): number {
  return FitEncoder.toFitTimestamp(new Date(time));
}

export function createFileIdMessage(type: keyof typeof FILE_TYPES): FitFileMessage {
  return createMessage(0, [
    [0, Enum, FILE_TYPES[type]],
    [8, Text, FitEncoder.string('Sample Watch')],
  ]);
}

export function createRecordMessage(
  point: Partial<FilePoint> & { time: Timestamp },
): FitFileMessage {
  return createMessage(20, [
    [253, Uint32, encodeTime(point.time)],
    [0, Sint32, point.lat, SEMICIRCLES_PER_DEGREE],
    [1, Sint32, point.lon, SEMICIRCLES_PER_DEGREE],
    [2, Uint16, point.altM === undefined ? undefined : point.altM + 500, 5],
    [3, Uint8, point.bpm],
    [5, Uint32, point.distanceM, 100],
  ]);
}

export function createSessionMessage(session: {
  sport: string;
  subSport?: string;
  start?: Timestamp;
  elapsedSec: number;
  durationSec?: number;
  distanceM?: number;
}): FitFileMessage {
  return createMessage(18, [
    [2, Uint32, encodeTime(session.start ?? SAMPLE_FILE_START)],
    [5, Enum, getFitSportId(session.sport) ?? undefined],
    [6, Enum, getFitSubSportId(session.subSport) ?? undefined],
    [7, Uint32, session.elapsedSec, 1000],
    [8, Uint32, session.durationSec, 1000],
    [9, Uint32, session.distanceM, 100],
  ]);
}

export function createSportMessage(sport: string): FitFileMessage {
  return createMessage(12, [[0, Enum, getFitSportId(sport) ?? undefined]]);
}

export function createTimerMessage(
  type: keyof typeof TIMER_EVENT_TYPES,
  time: Timestamp,
): FitFileMessage {
  return createMessage(21, [
    [253, Uint32, encodeTime(time)],
    [0, Enum, 0],
    [1, Enum, TIMER_EVENT_TYPES[type]],
  ]);
}

export function createActivityMessage(time: Timestamp, localTime: Timestamp): FitFileMessage {
  return createMessage(34, [
    [253, Uint32, encodeTime(time)],
    [5, Uint32, encodeTime(localTime)],
  ]);
}

/** An `hr` message that ties `strapClockSec` to `time`. */
export function createStrapAnchorMessage(
  time: Timestamp,
  strapClockSec: number,
  bpm: number,
): FitFileMessage {
  return createMessage(132, [
    [253, Uint32, encodeTime(time)],
    [9, Uint32, strapClockSec, 1024],
    [6, Uint8, bpm],
  ]);
}

/** An `hr` message whose `packedTicks` hold a 12-bit time for each of `bpms`. */
export function createStrapBeatsMessage(packedTicks: number[], bpms: number[]): FitFileMessage {
  return createMessage(132, [
    [10, Byte, Uint8Array.from(packedTicks)],
    [6, Uint8, Uint8Array.from(bpms)],
  ]);
}

export function encodeFit(messages: FitFileMessage[]): Uint8Array {
  const encoder = new FitEncoder();
  for (const { messageNumber, fields } of messages) encoder.writeMessage(messageNumber, fields);
  return encoder.close();
}
