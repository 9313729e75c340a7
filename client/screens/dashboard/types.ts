import type { CardChanges } from '@/db/dashboardRepository';
import type { DashboardCard } from '@/types/dashboard';
import type { WorkoutFilter } from '@/types/workout';

export interface CardContentProps {
  card: DashboardCard;
  filter: WorkoutFilter;
  onChange: (changes: CardChanges) => void;
}
