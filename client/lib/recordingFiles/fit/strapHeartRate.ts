import { MS_PER_SEC } from '@/lib/time';
import type { HrSample } from '@/types/recording';
import { sortByTime } from '../../timeSeries';
import type { FitMessage } from './messages';

const TICKS_PER_SEC = 1024;
const PACKED_TICK_BITS = 12;
const PACKED_TICK_MASK = 0xfff;

/** Unpacks little-endian 12-bit values, each of which is the low bits of a rising tick count. */
function unpackTicks(packedBytes: (number | null)[], previousTick: number): number[] {
  let tick = previousTick;
  const valueCount = Math.floor((packedBytes.length * 8) / PACKED_TICK_BITS);
  return Array.from({ length: valueCount }, (_, index) => {
    const bitOffset = index * PACKED_TICK_BITS;
    const byteOffset = Math.floor(bitOffset / 8);
    // fit-file-parser reports the byte 0xFF as null.
    const word = (packedBytes[byteOffset] ?? 0xff) | ((packedBytes[byteOffset + 1] ?? 0xff) << 8);
    const lowBits = word >> (bitOffset % 8);
    tick += (lowBits - tick) & PACKED_TICK_MASK;
    return tick;
  });
}

/**
 * Expands `hr` messages to at most one sample a second. They time each beat on the strap's own
 * clock, which a message that also has a `timestamp` ties to UTC.
 */
export function expandStrapHeartRate(messages: FitMessage<'hr'>[]): HrSample[] {
  const samples: HrSample[] = [];
  let clockOffsetSec: number | undefined;
  let previousTick = 0;

  for (const message of messages) {
    const ticks =
      message.event_timestamp?.map((seconds) => Math.round((seconds ?? NaN) * TICKS_PER_SEC)) ??
      unpackTicks(message.event_timestamp12 ?? [], previousTick);
    previousTick = ticks.findLast(Number.isFinite) ?? previousTick;

    const anchorSec = message.event_timestamp?.[0];
    if (message.timestamp && typeof anchorSec === 'number') {
      const utcSec = message.timestamp.getTime() / 1000 + (message.fractional_timestamp ?? 0);
      clockOffsetSec = utcSec - anchorSec;
    }
    if (clockOffsetSec === undefined) continue;

    for (const [index, tick] of ticks.entries()) {
      const time = Math.floor(clockOffsetSec + tick / TICKS_PER_SEC) * MS_PER_SEC;
      const bpm = message.filtered_bpm?.[index];
      if (bpm && time !== samples.at(-1)?.time) samples.push({ time, bpm });
    }
  }
  return sortByTime(samples);
}
