import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useLocale, useSetting } from '@/hooks/useSettings';
import { formatDateSpan } from '@/lib/format/dates';
import { formatCount, pluralizeNoun } from '@/lib/format/numbers';
import { addDays } from '@/lib/time';
import type { LocalDate } from '@/types/time';
import { Picture, PictureFigure, type RecapPageProps, Statement } from './PageParts';
import { type RadialBar, RadialBars } from './RadialBars';

export function BestStreakPage({
  recap: { weeks, metWeeks, bestStreak },
  pictureSize,
}: RecapPageProps): ReactNode {
  const locale = useLocale();
  const streakTarget = useSetting('streakTarget');
  const targetLabel = formatCount(streakTarget, 'workout', locale);
  const [firstWeek] = bestStreak;
  if (!firstWeek)
    return (
      <EmptyState
        icon="zap"
        title="No streak this year"
        message={`A week with ${targetLabel} starts one.`}
      />
    );

  function createBar(week: LocalDate): RadialBar {
    if (bestStreak.includes(week)) return { fraction: 1, color: 'accent' };
    return metWeeks.includes(week)
      ? { fraction: 0.45, color: 'textMuted' }
      : { fraction: 0, color: 'border' };
  }
  const lastDate = addDays(firstWeek, bestStreak.length * 7 - 1);

  return (
    <>
      <Picture summary={`${formatCount(bestStreak.length, 'week', locale)} in a row`}>
        <RadialBars
          size={pictureSize * 1.1}
          bars={weeks.map(createBar)}
          barWidth={2}
          labels={['Jan', 'Apr', 'Jul', 'Oct']}
        >
          <PictureFigure
            value={String(bestStreak.length)}
            unit={pluralizeNoun(bestStreak.length, 'week')}
            fontSize={pictureSize * 0.2}
          />
        </RadialBars>
      </Picture>
      <Statement
        headline={formatDateSpan(firstWeek, lastDate, lastDate, locale)}
        detail={`${formatCount(metWeeks.length, 'week', locale)} on target in all`}
      />
    </>
  );
}
