import { type ReactNode, useDeferredValue, useState } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FilterBadges } from '@/components/filters/FilterBadges';
import { StackHeader } from '@/components/Header';
import { Fill, Row } from '@/components/Layout';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { GroupHeader } from '@/components/workouts/GroupHeader';
import { WorkoutRows } from '@/components/workouts/WorkoutRows';
import { useToday } from '@/contexts/TodayContext';
import { useHasLargeText } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useSettings';
import { useMonthWorkouts } from '@/hooks/useWorkouts';
import { formatDate, formatMonth } from '@/lib/format/dates';
import { formatTotals } from '@/lib/format/quantities';
import { sumWorkouts } from '@/lib/statistics/totals';
import { addMonths, getMonthStart } from '@/lib/time';
import type { ScreenProps } from '@/types/navigation';
import type { LocalDate } from '@/types/time';
import { MonthGrid } from './MonthGrid';
import { MonthPickerSheet } from './MonthPickerSheet';

const MonthCard = styled(Card)`
  padding: 16px 8px;
`;

export function CalendarScreen({ route }: ScreenProps<'Calendar'>): ReactNode {
  const { filter } = route.params;
  const locale = useLocale();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const [month, setMonth] = useState(getMonthStart(today));
  const [tappedDate, setTappedDate] = useState<LocalDate | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useMonthWorkouts(filter, month);
  // The first render shows only the grid.
  const showsRows = useDeferredValue(true, false);

  const workouts = query.data ?? [];
  const isTapInMonth = tappedDate !== null && getMonthStart(tappedDate) === month;
  const selectedDate = isTapInMonth ? tappedDate : workouts[0]?.localDate;
  const dayWorkouts = workouts.filter(({ localDate }) => localDate === selectedDate);

  return (
    <Screen header={<StackHeader title="Calendar" />}>
      <FilterBadges filter={filter} />
      <Row $gap={8}>
        <Fill $align="flex-start">
          <Chip
            kind="menu"
            accessibilityLabel={formatMonth(month)}
            label={formatMonth(month, hasLargeText ? 'short' : 'long')}
            onPress={() => setIsPickerOpen(true)}
          />
        </Fill>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={month >= getMonthStart(today)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <QueryContent query={query} skeletonHeights={[336, 28, 96]}>
        {() => (
          <>
            <MonthCard>
              <MonthGrid
                month={month}
                workouts={workouts}
                selectedDate={selectedDate}
                onSelect={setTappedDate}
              />
              <Text variant="caption" color="textMuted" align="center">
                {formatTotals(sumWorkouts(workouts), locale)}
              </Text>
            </MonthCard>
            {selectedDate !== undefined && (
              <GroupHeader
                title={formatDate(selectedDate, locale, {
                  length: 'long',
                  hasWeekday: true,
                  today,
                })}
                totals={sumWorkouts(dayWorkouts)}
              />
            )}
            {showsRows && <WorkoutRows workouts={dayWorkouts} />}
          </>
        )}
      </QueryContent>
      {isPickerOpen && (
        <MonthPickerSheet
          month={month}
          onChange={setMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
