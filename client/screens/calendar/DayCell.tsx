import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { ActivityIcon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { ACTIVITIES } from '@/constants/activities';
import { type ColorName, RADIUS } from '@/constants/theme';
import { useToday } from '@/contexts/TodayContext';
import { useLocale } from '@/hooks/useSettings';
import { formatDate } from '@/lib/format/dates';
import { getDayOfMonth } from '@/lib/time';
import type { LocalDate } from '@/types/time';
import type { WorkoutListItem } from '@/types/workout';

interface DayCellProps {
  date: LocalDate;
  /** Oldest first. */
  workouts?: WorkoutListItem[];
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

const MAX_ICON_COUNT = 2;

const Day = styled.Pressable<{ $fill: ColorName; $isToday: boolean }>`
  min-height: 52px;
  align-items: center;
  padding: 4px 0;
  border-radius: ${RADIUS.input}px;
  border: 2px solid ${({ theme, $isToday }) => theme.colors[$isToday ? 'accent' : 'surface']};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

export function DayCell({ date, workouts = [], isSelected, onSelect }: DayCellProps): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const activityLabels = workouts.map(({ activityType }) => ACTIVITIES[activityType].label);
  const isOverflowing = workouts.length > MAX_ICON_COUNT;
  const unselectedColor = workouts.length > 0 ? 'text' : 'textMuted';
  const unselectedFill = workouts.length > 0 ? 'surfaceRaised' : 'surface';
  const color = isSelected ? 'onAccent' : unselectedColor;

  function handlePress(): void {
    void selectionAsync();
    onSelect(date);
  }

  return (
    <Day
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, locale, { length: 'long', today })}: ${activityLabels.join(', ') || 'no workouts'}`}
      onPress={handlePress}
      $fill={isSelected ? 'accent' : unselectedFill}
      $isToday={date === today}
    >
      <Text
        variant={workouts.length > 0 ? 'smallStrong' : 'small'}
        color={color}
        maxFontSizeMultiplier={1.5}
      >
        {getDayOfMonth(date)}
      </Text>
      {workouts.length > 0 && (
        <Row>
          {workouts.slice(0, isOverflowing ? 1 : MAX_ICON_COUNT).map(({ id, activityType }) => (
            <ActivityIcon
              key={id}
              activityType={activityType}
              size={16}
              color={isSelected ? 'onAccent' : 'accent'}
            />
          ))}
          {isOverflowing && (
            <Text variant="chart" color={color} allowFontScaling={false}>
              +{workouts.length - 1}
            </Text>
          )}
        </Row>
      )}
    </Day>
  );
}
