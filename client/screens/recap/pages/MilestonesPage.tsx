import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { AchievementGrid } from '@/components/AchievementGrid';
import { Icon } from '@/components/Icon';
import { Ring } from '@/components/Progress';
import { useHasLargeText } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useSettings';
import { formatDate } from '@/lib/format/dates';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { formatTotalDistance, joinQuantity } from '@/lib/format/quantities';
import { METRES_PER_UNIT } from '@/lib/pace';
import { MILESTONE_THRESHOLDS } from '@/lib/recap/milestones';
import { Picture, PictureFigure, type RecapPageProps, Statement } from './PageParts';

const MILESTONE_KINDS = {
  workoutCount: { icon: 'activity', label: 'Workouts', unit: undefined },
  distanceKm: { icon: 'map', label: 'Distance', unit: 'km' },
  streakWeeks: { icon: 'zap', label: 'Week streak', unit: undefined },
} as const;

/** More cards than this fit a page only in the dense layout. */
const MAX_LARGE_CARD_COUNT = 4;

export function MilestonesPage({
  recap: { milestones, totals, isCurrentYear },
  pictureSize,
}: RecapPageProps): ReactNode {
  const locale = useLocale();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  if (milestones.length === 0) {
    const [firstThreshold] = MILESTONE_THRESHOLDS.workoutCount;
    const remainingLabel = formatCount(
      firstThreshold - totals.workoutCount,
      'more workout',
      locale,
    );
    const arc = { from: 0, until: totals.workoutCount / firstThreshold, color: colors.accent };
    return (
      <>
        <Picture summary={`${totals.workoutCount} of ${firstThreshold} workouts`}>
          <Ring size={pictureSize * 0.8} thickness={pictureSize * 0.06} arcs={[arc]}>
            <PictureFigure
              value={String(totals.workoutCount)}
              unit={`of ${firstThreshold}`}
              fontSize={pictureSize * 0.22}
            />
          </Ring>
        </Picture>
        <Statement
          headline="Every one counted"
          detail={
            isCurrentYear
              ? `${remainingLabel} to your first milestone.`
              : `The first milestone comes at ${firstThreshold} workouts in a year.`
          }
        />
      </>
    );
  }

  const achievements = milestones.map(({ kind, threshold, reachedOn }) => {
    const { icon, label, unit } = MILESTONE_KINDS[kind];
    return {
      icon: <Icon name={icon} size={14} />,
      label:
        kind === 'distanceKm' && locale.units === 'mi'
          ? joinQuantity(formatTotalDistance(threshold * METRES_PER_UNIT.km, locale))
          : label,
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
