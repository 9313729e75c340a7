import type { ReactNode } from 'react';
import { FigureRow } from '@/components/Figure';
import { ActivityIcon } from '@/components/Icon';
import { Divider } from '@/components/Layout';
import { QueryContent } from '@/components/QueryContent';
import { ACTIVITIES } from '@/constants/activities';
import { useToday } from '@/contexts/TodayContext';
import type { ActivityTotals } from '@/db/statisticsRepository';
import { useOpenTimeline } from '@/hooks/useAppNavigation';
import { useLocale } from '@/hooks/useSettings';
import { useActivityTotals } from '@/hooks/useStatistics';
import { formatNumber } from '@/lib/format/numbers';
import { formatTotalFigures } from '@/lib/format/workoutFigures';
import { getPeriodRange } from '@/lib/statistics/buckets';
import { sumTotals } from '@/lib/statistics/totals';
import { Breakdown } from './Breakdown';
import { PERIOD_PHRASES, PeriodControl } from './CardControls';
import { CardEmptyState } from './CardEmptyState';
import type { CardContentProps } from './types';

export function TotalsContent({ card, filter, onChange }: CardContentProps): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const openTimeline = useOpenTimeline();
  const query = useActivityTotals({ ...filter, dateRange: getPeriodRange(today, card.period) });

  function renderTotals(activities: ActivityTotals[]): ReactNode {
    if (activities.length === 0)
      return <CardEmptyState message={`No workouts ${PERIOD_PHRASES[card.period]}.`} />;
    const totals = sumTotals(activities);
    const rows = activities.map(({ activityType, ...activityTotals }) => ({
      name: ACTIVITIES[activityType].label,
      totals: activityTotals,
      leading: <ActivityIcon activityType={activityType} size={16} />,
      onPress: () => openTimeline({ ...filter, activityType }),
    }));
    return (
      <>
        <FigureRow
          figures={[
            { label: 'Workouts', value: formatNumber(totals.workoutCount, locale) },
            ...formatTotalFigures(totals, locale),
          ]}
        />
        <Divider />
        <Breakdown rows={rows} />
      </>
    );
  }

  return (
    <>
      <PeriodControl card={card} onChange={onChange} />
      <QueryContent isInline query={query} skeletonHeights={[48, 40, 40]}>
        {renderTotals}
      </QueryContent>
    </>
  );
}
