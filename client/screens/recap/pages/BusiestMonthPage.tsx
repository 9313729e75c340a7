import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconCircle } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useSettings';
import { formatMonthName } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { formatTotalFigures } from '@/lib/format/workoutFigures';
import { getDayOfMonth, getMonthStart, listCalendarWeeks } from '@/lib/time';
import type { LocalDate } from '@/types/time';
import { CenteredFigures, Picture, type RecapPageProps, Statement } from './PageParts';

const CELL_GAP = 6;

export function BusiestMonthPage({
  recap: { busiestMonth, activeDates },
  pictureSize,
}: RecapPageProps): ReactNode {
  const locale = useLocale();
  const { monthStart } = busiestMonth;
  const cellSize = (pictureSize * 1.1) / 7 - CELL_GAP;
  const monthDates = activeDates.filter((date) => getMonthStart(date) === monthStart);

  function renderDay(date: LocalDate | null, weekday: number): ReactNode {
    if (date === null) return <View key={weekday} style={{ width: cellSize }} />;
    if (monthDates.includes(date))
      return (
        <IconCircle key={weekday} $size={cellSize} $color="accent">
          <Icon name="check" size={cellSize / 2} color="onAccent" />
        </IconCircle>
      );
    return (
      <IconCircle key={weekday} $size={cellSize}>
        <Text variant="chart" color="textMuted" allowFontScaling={false}>
          {getDayOfMonth(date)}
        </Text>
      </IconCircle>
    );
  }

  return (
    <>
      <Picture summary={formatCount(monthDates.length, 'active day', locale)}>
        <Column $gap={CELL_GAP}>
          {listCalendarWeeks(monthStart).map((dates, weekIndex) => (
            <Row key={weekIndex} $gap={CELL_GAP}>
              {dates.map(renderDay)}
            </Row>
          ))}
        </Column>
      </Picture>
      <Statement
        headline={formatMonthName(monthStart, 'long')}
        detail={`${formatCount(busiestMonth.workoutCount, 'workout', locale)} on ${formatCount(monthDates.length, 'day', locale)}`}
      />
      <CenteredFigures figures={formatTotalFigures(busiestMonth, locale)} />
    </>
  );
}
