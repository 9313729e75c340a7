import type { Region } from '@/types/settings';
import type { WeeklyWindow } from '@/types/venue';
import { joinParts } from '../text';
import { formatLocalTime, formatWeekdayName } from './dates';

/** "Every day", "Mondays", "Mon–Fri" or "Mon, Wed". */
export function formatWeekdays(days: readonly number[]): string {
  const sortedDays = [...days].sort((a, b) => a - b);
  const [first] = sortedDays;
  const last = sortedDays.at(-1);
  if (first === undefined || last === undefined) return 'No days';
  if (days.length === 7) return 'Every day';
  if (days.length === 1) return `${formatWeekdayName(first, 'long')}s`;
  if (days.length > 2 && last - first === days.length - 1) {
    return `${formatWeekdayName(first, 'short')}–${formatWeekdayName(last, 'short')}`;
  }
  return sortedDays.map((day) => formatWeekdayName(day, 'short')).join(', ');
}

/** "18:00–20:00" or "All day". */
export function formatTimeRange({ start, end }: WeeklyWindow, region: Region): string {
  return start === end
    ? 'All day'
    : `${formatLocalTime(start, region)}–${formatLocalTime(end, region)}`;
}

/** "Mon–Fri, 06:00–22:00" or "Every day". */
export function formatWindow(weeklyWindow: WeeklyWindow, region: Region): string {
  const { days, start, end } = weeklyWindow;
  return joinParts(
    [formatWeekdays(days), start !== end && formatTimeRange(weeklyWindow, region)],
    ', ',
  );
}
