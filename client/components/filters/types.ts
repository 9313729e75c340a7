import type { WorkoutFilter } from '@/types/workout';

export interface FilterProps {
  filter: WorkoutFilter;
  onChange: (filter: WorkoutFilter) => void;
}
