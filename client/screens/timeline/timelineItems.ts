import type { TimelinePage, WeekTotals } from '@/db/timelineRepository';
import type { LocalDate } from '@/types/time';
import type { WorkoutListItem } from '@/types/workout';

export type TimelineItem = WeekTotals | WorkoutListItem;

export function isWorkoutItem(item: TimelineItem): item is WorkoutListItem {
  return 'id' in item;
}

/** Flattens the pages, with each week's totals before its first workout. */
export function buildTimelineItems(pages: readonly TimelinePage[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let currentWeek: LocalDate | undefined;
  for (const { workouts, weeks } of pages) {
    for (const workout of workouts) {
      if (workout.weekStart !== currentWeek) {
        currentWeek = workout.weekStart;
        items.push(...weeks.filter(({ weekStart }) => weekStart === workout.weekStart));
      }
      items.push(workout);
    }
  }
  return items;
}
