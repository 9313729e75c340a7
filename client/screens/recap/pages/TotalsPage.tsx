import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { Wreath } from '@/components/Wreath';
import { useLocale } from '@/hooks/useSettings';
import { MONTH_NAMES } from '@/lib/format/dates';
import { formatCount, formatNumber, pluralizeNoun } from '@/lib/format/numbers';
import { formatTotalFigures } from '@/lib/format/workoutFigures';
import { calculateChangePercent } from '@/lib/statistics/totals';
import { joinParts } from '@/lib/text';
import { getMonthIndex } from '@/lib/time';
import type { Recap } from '@/services/statistics/loadRecap';
import type { Totals } from '@/types/workout';
import { ColumnChart } from './ColumnChart';
import { CenteredFigures, Picture, PictureFigure, type RecapPageProps } from './PageParts';

function describeChange({ totals, previousTotals, isCurrentYear, year }: Recap): string | null {
  if (previousTotals.workoutCount === 0) return null;
  function formatChange(key: keyof Totals, noun: string): string | null {
    const percent = calculateChangePercent(totals[key], previousTotals[key]);
    return percent === null ? null : `${percent < 0 ? '−' : '+'}${Math.abs(percent)}% ${noun}`;
  }
  const changes = joinParts([
    formatChange('workoutCount', 'workouts'),
    formatChange('durationSec', 'time'),
    formatChange('distanceM', 'distance'),
  ]);
  return `${changes}\n${isCurrentYear ? `compared with this time in ${year - 1}` : `compared with ${year - 1}`}`;
}

export function TotalsPage({ recap, pictureSize }: RecapPageProps): ReactNode {
  const locale = useLocale();
  const { totals, activeDates, months, busiestMonth } = recap;
  const change = describeChange(recap);
  const count = formatNumber(totals.workoutCount, locale);
  const wreathSize = pictureSize * 0.92;
  return (
    <>
      <Picture summary={formatCount(totals.workoutCount, 'workout', locale)}>
        <Wreath size={wreathSize}>
          <PictureFigure
            value={count}
            unit={pluralizeNoun(totals.workoutCount, 'workout')}
            fontSize={wreathSize * Math.min(0.24, 0.58 / count.length)}
          />
        </Wreath>
      </Picture>
      <CenteredFigures
        figures={[
          ...formatTotalFigures(totals, locale),
          {
            label: pluralizeNoun(activeDates.length, 'Active day'),
            value: String(activeDates.length),
          },
        ]}
      />
      {change !== null && (
        <Text variant="captionStrong" color="accent" align="center">
          {change}
        </Text>
      )}
      <ColumnChart
        names={MONTH_NAMES}
        counts={months.map(({ workoutCount }) => workoutCount)}
        highlightedIndex={getMonthIndex(busiestMonth.monthStart)}
        height={pictureSize * 0.2}
      />
    </>
  );
}
