import type { ReactNode } from 'react';
import { Column, Fill, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { groupBy } from '@/lib/collections';
import { WEEKDAY_NAMES } from '@/lib/format/dates';
import { listCalendarWeeks } from '@/lib/time';
import type { LocalDate } from '@/types/time';
import type { WorkoutListItem } from '@/types/workout';
import { DayCell } from './DayCell';

interface MonthGridProps {
  month: LocalDate;
  /** Newest first. */
  workouts: WorkoutListItem[];
  selectedDate: LocalDate | undefined;
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({ month, workouts, selectedDate, onSelect }: MonthGridProps): ReactNode {
  const workoutsByDate = groupBy(workouts.toReversed(), ({ localDate }) => localDate);
  return (
    <Column role="radiogroup" aria-label="Days">
      <Row aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <Fill key={name}>
            <Text
              variant="captionStrong"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {name.slice(0, 2)}
            </Text>
          </Fill>
        ))}
      </Row>
      {listCalendarWeeks(month).map((dates, weekIndex) => (
        <Row key={weekIndex} $align="stretch">
          {dates.map((date, weekday) => (
            <Fill key={weekday}>
              {date !== null && (
                <DayCell
                  date={date}
                  workouts={workoutsByDate.get(date)}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              )}
            </Fill>
          ))}
        </Row>
      ))}
    </Column>
  );
}
