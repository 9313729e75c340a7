import { fitTimestampToUnixMilliseconds } from 'fit-file-parser';
import { MAX_UTC_OFFSET_SEC } from '@/constants/limits';
import { getDeviceUtcOffsetSec, MS_PER_SEC } from '@/lib/time';
import type { FitMessage } from './messages';

/** A lower FIT timestamp counts seconds since the device was switched on. */
const MIN_ABSOLUTE_TIME = fitTimestampToUnixMilliseconds(0x10000000);
const UTC_OFFSET_STEP_SEC = 15 * 60;

export interface FitClock {
  /** Converts the file's timestamps to UTC when added to them. */
  correctionMs: number;
  utcOffsetSec: number | null;
}

/** The activity message states one instant both on the file's clock and in local time. */
export function resolveClock(activity: FitMessage<'activity'> | undefined): FitClock {
  const time = activity?.timestamp?.getTime();
  const localTime = activity?.local_timestamp?.getTime();
  if (time === undefined || localTime === undefined || localTime < MIN_ABSOLUTE_TIME) {
    return { correctionMs: 0, utcOffsetSec: null };
  }

  if (time < MIN_ABSOLUTE_TIME) {
    // Only the local time is known, so the phone's zone supplies the offset.
    const utcOffsetSec = getDeviceUtcOffsetSec(
      localTime - getDeviceUtcOffsetSec(localTime) * MS_PER_SEC,
    );
    return { correctionMs: localTime - utcOffsetSec * MS_PER_SEC - time, utcOffsetSec };
  }

  const offsetSec =
    Math.round((localTime - time) / 1000 / UTC_OFFSET_STEP_SEC) * UTC_OFFSET_STEP_SEC;
  // Some devices repeat UTC as the local time in every zone, so 0 is not evidence of an offset.
  const isStated = offsetSec !== 0 && Math.abs(offsetSec) <= MAX_UTC_OFFSET_SEC;
  return { correctionMs: 0, utcOffsetSec: isStated ? offsetSec : null };
}
