import type { ComponentType } from 'react';
import type { IconName } from '@/components/Icon';
import type { CardType } from '@/types/dashboard';
import { ProgressContent } from './ProgressContent';
import { StreakContent } from './StreakContent';
import { TagSummaryContent } from './TagSummaryContent';
import { TotalsContent } from './TotalsContent';
import type { CardContentProps } from './types';
import { ZoneHistoryContent } from './ZoneHistoryContent';

interface CardDefinition {
  title: string;
  description: string;
  icon: IconName;
  Content: ComponentType<CardContentProps>;
}

export const CARD_DEFINITIONS: Record<CardType, CardDefinition> = {
  streak: {
    title: 'Streak',
    description: 'Weeks in a row on target',
    icon: 'zap',
    Content: StreakContent,
  },
  progress: {
    title: 'Workout progress',
    description: 'Distance, pace and more over time',
    icon: 'trending-up',
    Content: ProgressContent,
  },
  totals: {
    title: 'Totals',
    description: 'Your week, month or year by activity',
    icon: 'layers',
    Content: TotalsContent,
  },
  zoneHistory: {
    title: 'Zone history',
    description: 'Time in each heart rate zone',
    icon: 'heart',
    Content: ZoneHistoryContent,
  },
  tagSummary: {
    title: 'Tag summary',
    description: 'Workouts, time and distance by tag',
    icon: 'tag',
    Content: TagSummaryContent,
  },
};
