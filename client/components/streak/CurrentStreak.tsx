import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { pluralizeNoun } from '@/lib/format/numbers';
import type { Streak } from '@/lib/statistics/streak';
import { Figure } from '../Figure';
import { Fill, Row } from '../Layout';
import { Ring } from '../Progress';
import { Text } from '../Text';

function describeCurrentWeek({ currentWeekCount, streakTarget }: Streak): string {
  const remainingCount = streakTarget - currentWeekCount;
  return remainingCount > 0
    ? `In progress · ${remainingCount} more this week`
    : 'Target met this week';
}

export function describeStreak(streak: Streak): string {
  const { currentLengthWeeks } = streak;
  return `Current streak: ${currentLengthWeeks} ${pluralizeNoun(currentLengthWeeks, 'week')}. ${describeCurrentWeek(streak)}`;
}

export function CurrentStreak({ streak }: { streak: Streak }): ReactNode {
  const { colors } = useTheme();
  const { currentLengthWeeks, currentWeekCount, streakTarget } = streak;
  const arc = {
    from: 0,
    until: Math.min(currentWeekCount / streakTarget, 1),
    color: colors.accent,
  };
  return (
    <Row accessible role="group" aria-label={describeStreak(streak)} $gap={8}>
      <Fill>
        <Figure
          variant="hero"
          value={String(currentLengthWeeks)}
          unit={pluralizeNoun(currentLengthWeeks, 'week')}
        />
        <Text variant="small" color="textMuted">
          {describeCurrentWeek(streak)}
        </Text>
      </Fill>
      <Ring size={76} thickness={8} arcs={[arc]}>
        <Text variant="bodyStrong" allowFontScaling={false}>
          {currentWeekCount}/{streakTarget}
        </Text>
      </Ring>
    </Row>
  );
}
