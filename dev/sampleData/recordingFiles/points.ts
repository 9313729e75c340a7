import { METRES_PER_DEGREE } from '@/lib/geo';
import type { Timestamp } from '@/types/time';
import { SAMPLE_LOCATIONS } from '../locations';

export const SAMPLE_FILE_START = Date.UTC(2026, 6, 1, 6);
export const SAMPLE_FILE_SPEED_MPS = 3;

export interface FilePoint {
  time: Timestamp;
  lat: number;
  lon: number;
  altM: number;
  bpm: number;
  distanceM: number;
}

/** One point a second, due north at a constant speed, from `offsetSec` after the sample start. */
export function createFilePoints(pointCount: number, offsetSec = 0): FilePoint[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const elapsedSec = offsetSec + index;
    const distanceM = elapsedSec * SAMPLE_FILE_SPEED_MPS;
    return {
      time: SAMPLE_FILE_START + elapsedSec * 1000,
      lat: SAMPLE_LOCATIONS.home.lat + distanceM / METRES_PER_DEGREE,
      lon: SAMPLE_LOCATIONS.home.lon,
      altM: 280 + (index % 50),
      bpm: 140 + (index % 21),
      distanceM,
    };
  });
}
