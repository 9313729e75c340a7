import { sumValues } from '../collections';

const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;

type DayPart = (typeof DAY_PARTS)[number];

export function getDayPart(hour: number): DayPart {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** `hourCounts[hour]` is the number of workouts that started in that hour. */
export function findTopDayPart(hourCounts: readonly number[]): {
  dayPart: DayPart;
  workoutCount: number;
} {
  return DAY_PARTS.map((dayPart) => ({
    dayPart,
    workoutCount: sumValues(hourCounts.filter((_, hour) => getDayPart(hour) === dayPart)),
  })).reduce((top, other) => (other.workoutCount > top.workoutCount ? other : top));
}
