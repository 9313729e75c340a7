import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { formatWeek } from '@/lib/format/dates';
import { getWeekStatus, type Streak, type WeekStatus } from '@/lib/statistics/streak';
import type { Region } from '@/types/settings';
import type { LocalDate } from '@/types/time';
import { Icon, IconCircle } from '../Icon';
import { Text } from '../Text';

const STATUS_LABELS: Record<WeekStatus, string> = {
  met: 'met',
  missed: 'missed',
  inProgress: 'in progress',
  blank: 'not counted',
};

const OutlinedCircle = styled(IconCircle)<{ $isDashed?: boolean }>`
  border-width: 1.5px;
  border-style: ${({ $isDashed }) => ($isDashed ? 'dashed' : 'solid')};
  border-color: ${({ theme, $isDashed }) => theme.colors[$isDashed ? 'accent' : 'border']};
  background-color: transparent;
`;

const BlankCircle = styled(IconCircle)`
  opacity: 0.6;
`;

export function describeWeek(streak: Streak, week: LocalDate, region: Region): string {
  return `${formatWeek(week, streak.currentWeek, region)}: ${STATUS_LABELS[getWeekStatus(streak, week)]}`;
}

/** A week's status as a shape: a check, a cross, its progress, or nothing. */
export function WeekMark({
  streak,
  week,
  size,
}: {
  streak: Streak;
  week: LocalDate;
  size: number;
}): ReactNode {
  const { currentWeekCount, streakTarget } = streak;
  switch (getWeekStatus(streak, week)) {
    case 'met':
      return (
        <IconCircle $size={size} $color="accent">
          <Icon name="check" size={size / 2} color="onAccent" />
        </IconCircle>
      );
    case 'missed':
      return (
        <OutlinedCircle $size={size}>
          <Icon name="x" size={size / 2} color="textMuted" />
        </OutlinedCircle>
      );
    case 'blank':
      return <BlankCircle $size={size} />;
    case 'inProgress':
      return (
        <OutlinedCircle $isDashed $size={size}>
          <Text variant="chart" color="accent" allowFontScaling={false}>
            {streakTarget < 10 ? `${currentWeekCount}/${streakTarget}` : currentWeekCount}
          </Text>
        </OutlinedCircle>
      );
  }
}
