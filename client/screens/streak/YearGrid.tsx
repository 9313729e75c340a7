import type { ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import { Card } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Column, Fill, Row } from '@/components/Layout';
import { SpringPressable } from '@/components/SpringPressable';
import { describeWeek, WeekMark } from '@/components/streak/WeekMark';
import { Text } from '@/components/Text';
import { SIZE } from '@/constants/theme';
import { useLocale } from '@/hooks/useSettings';
import { groupBy } from '@/lib/collections';
import { formatMonthName } from '@/lib/format/dates';
import { getThursday, getWeekStatus, listYearWeeks, type Streak } from '@/lib/statistics/streak';
import type { LocalDate } from '@/types/time';

const MARK_SIZE = 36;

interface YearGridProps {
  year: number;
  streak: Streak;
  onWeekPress: (weekStart: LocalDate) => void;
}

const cellStyle = css`
  width: 17.8%;
  height: ${SIZE.touchTarget}px;
  align-items: flex-end;
  justify-content: center;
`;
const StaticCell = styled.View`
  ${cellStyle}
`;
const PressableCell = styled(SpringPressable)`
  ${cellStyle}
`;

const MonthLabel = styled(Text)`
  width: 11%;
`;

/** One row of weeks for each month, newest first. */
export function YearGrid({ year, streak, onWeekPress }: YearGridProps): ReactNode {
  const locale = useLocale();
  const isCounted = (week: LocalDate): boolean => getWeekStatus(streak, week) !== 'blank';
  const weeksByMonth = groupBy(listYearWeeks(year), (week) =>
    formatMonthName(getThursday(week), 'short'),
  );
  const months = [...weeksByMonth].filter(([, weeks]) => weeks.some(isCounted)).toReversed();

  function renderWeek(week: LocalDate): ReactNode {
    const mark = <WeekMark streak={streak} week={week} size={MARK_SIZE} />;
    if (!isCounted(week)) return <StaticCell key={week}>{mark}</StaticCell>;
    return (
      <PressableCell
        key={week}
        aria-label={describeWeek(streak, week, locale)}
        onPress={() => onWeekPress(week)}
      >
        {mark}
      </PressableCell>
    );
  }

  return (
    <Card>
      <Row $gap={12}>
        <Fill>
          <Text role="heading" variant="bodyStrong">
            {year}
          </Text>
        </Fill>
        <IconLabel icon="check" label="Met" />
        <IconLabel icon="x" label="Missed" />
      </Row>
      <Column>
        {months.map(([monthName, weeks]) => (
          <Row key={monthName}>
            <MonthLabel variant="captionStrong" color="textMuted" allowFontScaling={false}>
              {monthName}
            </MonthLabel>
            {weeks.map(renderWeek)}
          </Row>
        ))}
      </Column>
    </Card>
  );
}
