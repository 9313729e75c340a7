import type { ActivityType } from './activity';
import type { TagMatch } from './workout';

/** In the default order of the dashboard. */
export const CARD_TYPES = ['streak', 'progress', 'totals', 'zoneHistory', 'tagSummary'] as const;

export type CardType = (typeof CARD_TYPES)[number];
export type ProgressMetric = 'distance' | 'duration' | 'pace' | 'count' | 'avgHr';
export type BucketSize = 'week' | 'month';
export type Period = 'week' | 'month' | 'year' | 'all';

export interface DashboardCard {
  id: string;
  type: CardType;
  position: number;
  hidden: boolean;
  tagIds: string[];
  tagMatch: TagMatch;
  activityType: ActivityType | null;
  metric: ProgressMetric;
  bucket: BucketSize;
  period: Period;
}
