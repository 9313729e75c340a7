import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { QueryContent } from '@/components/QueryContent';
import { SpringPressable } from '@/components/SpringPressable';
import { CurrentStreak, describeStreak } from '@/components/streak/CurrentStreak';
import { WeekMark } from '@/components/streak/WeekMark';
import { ShrinkingText } from '@/components/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompact } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useSettings';
import { useStreak } from '@/hooks/useStatistics';
import { formatCount } from '@/lib/format/numbers';
import type { Streak } from '@/lib/statistics/streak';
import { addDays } from '@/lib/time';
import type { CardContentProps } from './types';

export function StreakContent({ filter }: CardContentProps): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const query = useStreak(filter);
  const weekCount = useIsCompact() ? 6 : 8;

  function renderStreak(streak: Streak): ReactNode {
    const weeks = Array.from({ length: weekCount }, (_, index) =>
      addDays(streak.currentWeek, 7 * (index + 1 - weekCount)),
    );
    const caption =
      streak.longestLengthWeeks === 0
        ? 'Reach your target to start a streak'
        : `Longest: ${formatCount(streak.longestLengthWeeks, 'week', locale)}`;
    return (
      <SpringPressable
        aria-label={`${describeStreak(streak)}. ${caption}`}
        onPress={() => navigation.navigate('Streak', { filter })}
      >
        <Column aria-hidden $gap={12}>
          <CurrentStreak streak={streak} />
          <Row $justify="space-between">
            {weeks.map((week) => (
              <WeekMark key={week} streak={streak} week={week} size={32} />
            ))}
          </Row>
          <Row $justify="space-between">
            <ShrinkingText variant="caption" color="textMuted">
              {caption}
            </ShrinkingText>
            <Icon name="chevron-right" size={16} color="textMuted" />
          </Row>
        </Column>
      </SpringPressable>
    );
  }

  return (
    <QueryContent isInline query={query} skeletonHeights={[76, 32, 16]}>
      {renderStreak}
    </QueryContent>
  );
}
