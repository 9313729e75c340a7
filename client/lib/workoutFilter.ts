import type { WorkoutFilter } from '@/types/workout';

export const EMPTY_FILTER: WorkoutFilter = {};

export function isFilterActive({
  activityType,
  tagIds = [],
  searchText = '',
}: WorkoutFilter): boolean {
  return Boolean(activityType) || tagIds.length > 0 || searchText.trim() !== '';
}
