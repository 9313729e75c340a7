import type { ReactNode } from 'react';
import { Card, Highlight } from '@/components/Card';
import { Fill, Row } from '@/components/Layout';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { Wreath } from '@/components/Wreath';
import { useToday } from '@/contexts/TodayContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompact } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useSettings';
import { useRecap, useWorkoutYears } from '@/hooks/useStatistics';
import { formatCount, type Locale } from '@/lib/format/numbers';
import { joinParts } from '@/lib/text';
import { getMonthIndex, getYear } from '@/lib/time';
import type { Recap } from '@/services/statistics/loadRecap';

function describeRecap(recap: Recap | null | undefined, locale: Locale): string {
  if (!recap) return 'Highlights and milestones';
  const { totals, milestones } = recap;
  return joinParts([
    formatCount(totals.workoutCount, 'workout', locale),
    milestones.length > 0 && formatCount(milestones.length, 'milestone', locale),
  ]);
}

export function RecapBanner(): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const today = useToday();
  const isCompact = useIsCompact();
  const { data: years } = useWorkoutYears();

  // In January, the year that has just ended is the one to look back on.
  const lastYear = getYear(today) - 1;
  const showsLastYear = getMonthIndex(today) === 0 && (years?.includes(lastYear) ?? true);
  const year = showsLastYear ? lastYear : getYear(today);
  const title = showsLastYear ? `Your ${year}` : `Your ${year} so far`;
  const description = describeRecap(useRecap(year).data, locale);

  return (
    <Highlight>
      <SpringPressable
        aria-label={`Recap: ${title}, ${description}`}
        onPress={() => navigation.navigate('Recap', { year })}
      >
        <Card>
          <Row $gap={4}>
            <Fill>
              <Text variant="overline" color="accent">
                RECAP
              </Text>
              <Text variant={isCompact ? 'figure' : 'title'}>{title}</Text>
              <Text variant="small" color="textMuted">
                {description}
              </Text>
            </Fill>
            <Wreath size={isCompact ? 64 : 88} />
          </Row>
        </Card>
      </SpringPressable>
    </Highlight>
  );
}
