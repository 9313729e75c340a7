import { formatClockTime, formatWeekdayName } from '@/lib/format/dates';
import type { Locale } from '@/lib/format/numbers';
import { formatRoundedDuration } from '@/lib/format/quantities';
import { joinParts } from '@/lib/text';
import { getWeekday, MS_PER_SEC, toLocalDate } from '@/lib/time';
import type { WorkoutListItem } from '@/types/workout';

/** A shorter pause needs no explaining. */
const MIN_REPORTED_PAUSE_SEC = 600;

/** "07:12 – 08:06", with the end's weekday on another day, and the elapsed time after long pauses. */
export function formatTimeSpan(
  { start, end, utcOffsetSec, localDate, durationSec }: WorkoutListItem,
  locale: Locale,
): string {
  const endDate = toLocalDate(end, utcOffsetSec);
  const endLabel = joinParts(
    [
      endDate !== localDate && formatWeekdayName(getWeekday(endDate), 'short'),
      formatClockTime(end, utcOffsetSec, locale),
    ],
    ' ',
  );
  const elapsedSec = (end - start) / MS_PER_SEC;
  return joinParts([
    `${formatClockTime(start, utcOffsetSec, locale)} – ${endLabel}`,
    elapsedSec - durationSec >= MIN_REPORTED_PAUSE_SEC &&
      `${formatRoundedDuration(elapsedSec, locale)} elapsed`,
  ]);
}
