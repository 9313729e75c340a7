import type { ReactNode } from 'react';
import { AchievementGrid } from '@/components/AchievementGrid';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { useHasLargeText } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useSettings';
import { formatDate } from '@/lib/format/dates';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { MILESTONE_THRESHOLDS } from '@/lib/recap/milestones';
import type { RecapPageProps } from './PageParts';

const MILESTONE_KINDS = {
  workoutCount: { icon: 'activity', label: 'Workouts', unit: undefined },
  distanceKm: { icon: 'map', label: 'Distance', unit: 'km' },
  streakWeeks: { icon: 'zap', label: 'Week streak', unit: undefined },
} as const;

/** More cards than this fit a page only in the dense layout. */
const MAX_LARGE_CARD_COUNT = 4;

export function MilestonesPage({
  recap: { milestones, totals, isCurrentYear },
}: RecapPageProps): ReactNode {
  const locale = useLocale();
  const hasLargeText = useHasLargeText();
  if (milestones.length === 0) {
    const [firstThreshold] = MILESTONE_THRESHOLDS.workoutCount;
    const remainingLabel = formatCount(
      firstThreshold - totals.workoutCount,
      'more workout',
      locale,
    );
    return (
      <EmptyState
        icon="award"
        title="Every workout counted"
        message={
          isCurrentYear
            ? `${remainingLabel} to your first milestone.`
            : `The first milestone comes at ${firstThreshold} workouts in a year.`
        }
      />
    );
  }

  const achievements = milestones.map(({ kind, threshold, reachedOn }) => {
    const { icon, label, unit } = MILESTONE_KINDS[kind];
    return {
      icon: <Icon name={icon} size={14} />,
      label,
      unit,
      value: formatNumber(threshold, locale),
      dateLabel: formatDate(reachedOn, locale, { today: reachedOn }),
    };
  });
  return (
    <AchievementGrid
      achievements={achievements}
      isDense={milestones.length > MAX_LARGE_CARD_COUNT && !hasLargeText}
      fill="surfaceRaised"
    />
  );
}
