import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { useLocale } from '@/hooks/useSettings';
import { formatWeekdayName, WEEKDAY_NAMES } from '@/lib/format/dates';
import { findTopDayPart, getDayPart } from '@/lib/recap/dayParts';
import { ColumnChart } from './ColumnChart';
import { Picture, type RecapPageProps, Statement } from './PageParts';
import { type RadialBar, RadialBars } from './RadialBars';

const DAY_PART_ICONS = {
  morning: 'sunrise',
  afternoon: 'sun',
  evening: 'sunset',
  night: 'moon',
} as const;

export function PatternsPage({
  recap: { weekdayCounts, hourCounts, totals },
  pictureSize,
}: RecapPageProps): ReactNode {
  const { uses24HourClock } = useLocale();
  const topWeekday = weekdayCounts.indexOf(Math.max(...weekdayCounts));
  const { dayPart, workoutCount } = findTopDayPart(hourCounts);
  const highestCount = Math.max(...hourCounts);
  const bars = hourCounts.map((count, hour): RadialBar => ({
    fraction: count / highestCount,
    color: count > 0 && getDayPart(hour) === dayPart ? 'accent' : 'border',
  }));
  const share = `${Math.round((workoutCount / totals.workoutCount) * 100)}% of workouts began ${dayPart === 'night' ? 'at' : 'in the'} ${dayPart}.`;

  return (
    <>
      <Picture summary="Workouts by starting hour">
        <RadialBars
          size={pictureSize * 0.95}
          bars={bars}
          barWidth={4}
          labels={uses24HourClock ? ['00', '06', '12', '18'] : ['12 AM', '6', '12 PM', '6']}
        >
          <Icon name={DAY_PART_ICONS[dayPart]} size={pictureSize * 0.18} />
        </RadialBars>
      </Picture>
      <Statement headline={`${formatWeekdayName(topWeekday, 'long')} is your day`} detail={share} />
      <ColumnChart
        names={WEEKDAY_NAMES}
        counts={weekdayCounts}
        highlightedIndex={topWeekday}
        height={pictureSize * 0.2}
      />
    </>
  );
}
