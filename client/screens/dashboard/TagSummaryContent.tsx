import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { QueryContent } from '@/components/QueryContent';
import { resolveTagColor, TagDot } from '@/components/tags/TagBadge';
import { useToday } from '@/contexts/TodayContext';
import type { TagTotals } from '@/db/statisticsRepository';
import { useOpenTimeline } from '@/hooks/useAppNavigation';
import { useTagTotals } from '@/hooks/useStatistics';
import { getPeriodRange } from '@/lib/statistics/buckets';
import { Breakdown } from './Breakdown';
import { PERIOD_PHRASES, PeriodControl } from './CardControls';
import { CardEmptyState } from './CardEmptyState';
import type { CardContentProps } from './types';

export function TagSummaryContent({ card, filter, onChange }: CardContentProps): ReactNode {
  const theme = useTheme();
  const today = useToday();
  const openTimeline = useOpenTimeline();
  const query = useTagTotals({ ...filter, dateRange: getPeriodRange(today, card.period) });

  function renderTags(tags: TagTotals[]): ReactNode {
    if (tags.length === 0)
      return (
        <CardEmptyState
          message={`No tagged workouts ${PERIOD_PHRASES[card.period]}. Open a workout to tag it.`}
        />
      );
    const rows = tags.map(({ tagId, name, color, ...totals }) => ({
      name,
      totals,
      color: resolveTagColor(color, theme),
      leading: <TagDot $color={color} $size={10} />,
      onPress: () => openTimeline({ activityType: filter.activityType, tagIds: [tagId] }),
    }));
    return <Breakdown rows={rows} />;
  }

  return (
    <>
      <PeriodControl card={card} onChange={onChange} />
      <QueryContent isInline query={query} skeletonHeights={[40, 40, 40]}>
        {renderTags}
      </QueryContent>
    </>
  );
}
