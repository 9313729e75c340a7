import type { Timestamp } from '@/types/time';

export interface Timeline {
  start: Timestamp;
  durationSec: number;
  pause: { afterActiveSec: number; durationSec: number } | null;
}

export interface SampleTime {
  activeSec: number;
  time: Timestamp;
  segmentIndex: number;
}

/** Distributes `sampleCount` whole-second times evenly from the start to the end of active time. */
export function createSampleTimes(timeline: Timeline, sampleCount: number): SampleTime[] {
  const { start, durationSec, pause } = timeline;
  return Array.from({ length: sampleCount }, (_, index) => {
    const activeSec = Math.round((index * durationSec) / (sampleCount - 1));
    const isAfterPause = pause !== null && activeSec > pause.afterActiveSec;
    const elapsedSec = isAfterPause ? activeSec + pause.durationSec : activeSec;
    return { activeSec, time: start + elapsedSec * 1000, segmentIndex: isAfterPause ? 1 : 0 };
  });
}
