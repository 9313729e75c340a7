// Packs routes, samples and histograms as 32-bit integers. docs/storage.md gives the layouts.
// Typed arrays use the processor's byte order, which is little-endian on every supported device.
import type { HrSample, RoutePoint } from '@/types/recording';
import type { HrHistogram } from '@/types/workout';

const UNITS_PER_DEGREE = 1e7;
const UNITS_PER_METRE = 100;
const NO_ALTITUDE = -0x80000000;

// The header holds the first item's time as a 64-bit float, then the item count.
const HEADER_LENGTH = 3;
const POINT_LENGTH = 4;
const SAMPLE_LENGTH = 2;

function createSeries(baseTime: number, itemCount: number, bodyLength: number): Int32Array {
  const words = new Int32Array(HEADER_LENGTH + bodyLength);
  new DataView(words.buffer).setFloat64(0, baseTime, true);
  words[2] = itemCount;
  return words;
}

function readWords(bytes: Uint8Array): Int32Array {
  // Copying aligns the data: a driver may return a view at any offset of a larger buffer.
  return new Int32Array(new Uint8Array(bytes).buffer);
}

function readSeries(bytes: Uint8Array): { words: Int32Array; baseTime: number; itemCount: number } {
  const words = readWords(bytes);
  const baseTime = new DataView(words.buffer).getFloat64(0, true);
  return { words, baseTime, itemCount: words[2] ?? 0 };
}

/** The points must span less than 24 days. Segments are renumbered from 0. */
export function encodeRoute(points: readonly RoutePoint[]): Uint8Array {
  const segmentStarts: number[] = [];
  for (let index = 1; index < points.length; index++) {
    if (points[index]?.segmentIndex !== points[index - 1]?.segmentIndex) segmentStarts.push(index);
  }

  const baseTime = points[0]?.time ?? 0;
  const bodyLength = points.length * POINT_LENGTH + segmentStarts.length;
  const words = createSeries(baseTime, points.length, bodyLength);
  let offset = HEADER_LENGTH;
  for (const { lat, lon, altM, time } of points) {
    words[offset] = Math.round(lat * UNITS_PER_DEGREE);
    words[offset + 1] = Math.round(lon * UNITS_PER_DEGREE);
    words[offset + 2] = altM === null ? NO_ALTITUDE : Math.round(altM * UNITS_PER_METRE);
    words[offset + 3] = time - baseTime;
    offset += POINT_LENGTH;
  }
  words.set(segmentStarts, offset);
  return new Uint8Array(words.buffer);
}

export function decodeRoute(bytes: Uint8Array): RoutePoint[] {
  const { words, baseTime, itemCount } = readSeries(bytes);
  const segmentStarts = words.subarray(HEADER_LENGTH + itemCount * POINT_LENGTH);
  const points: RoutePoint[] = [];
  let segmentIndex = 0;
  for (let index = 0; index < itemCount; index++) {
    if (segmentStarts[segmentIndex] === index) segmentIndex += 1;
    const offset = HEADER_LENGTH + index * POINT_LENGTH;
    const altitude = words[offset + 2] ?? NO_ALTITUDE;
    points.push({
      lat: (words[offset] ?? 0) / UNITS_PER_DEGREE,
      lon: (words[offset + 1] ?? 0) / UNITS_PER_DEGREE,
      altM: altitude === NO_ALTITUDE ? null : altitude / UNITS_PER_METRE,
      time: baseTime + (words[offset + 3] ?? 0),
      segmentIndex,
    });
  }
  return points;
}

export function encodeHeartRate(samples: readonly HrSample[]): Uint8Array {
  const baseTime = samples[0]?.time ?? 0;
  const words = createSeries(baseTime, samples.length, samples.length * SAMPLE_LENGTH);
  let offset = HEADER_LENGTH;
  for (const { time, bpm } of samples) {
    words[offset] = time - baseTime;
    words[offset + 1] = bpm;
    offset += SAMPLE_LENGTH;
  }
  return new Uint8Array(words.buffer);
}

export function decodeHeartRate(bytes: Uint8Array): HrSample[] {
  const { words, baseTime, itemCount } = readSeries(bytes);
  return Array.from({ length: itemCount }, (_, index) => {
    const offset = HEADER_LENGTH + index * SAMPLE_LENGTH;
    return { time: baseTime + (words[offset] ?? 0), bpm: words[offset + 1] ?? 0 };
  });
}

export function encodeHistogram({ minBpm, durationsMs }: HrHistogram): Uint8Array {
  return new Uint8Array(Int32Array.of(minBpm, ...durationsMs).buffer);
}

export function decodeHistogram(bytes: Uint8Array): HrHistogram {
  const words = readWords(bytes);
  return { minBpm: words[0] ?? 0, durationsMs: Array.from(words.subarray(1)) };
}
