import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Card, Highlight } from '@/components/Card';
import { FigureRow } from '@/components/Figure';
import { FilterBadges } from '@/components/filters/FilterBadges';
import { StackHeader } from '@/components/Header';
import { Column, Divider } from '@/components/Layout';
import { QueryContent } from '@/components/QueryContent';
import { Screen, useContentStyle } from '@/components/Screen';
import { CurrentStreak } from '@/components/streak/CurrentStreak';
import { SPACING } from '@/constants/theme';
import { useStreak } from '@/hooks/useStatistics';
import { pluralizeNoun } from '@/lib/format/numbers';
import { getWeekStatus, getWeekYear, listYearWeeks, type Streak } from '@/lib/statistics/streak';
import { listYearsDescending } from '@/lib/time';
import type { ScreenProps } from '@/types/navigation';
import { YearGrid } from './YearGrid';

function StreakSummary({ streak }: { streak: Streak }): ReactNode {
  const { longestLengthWeeks, streakTarget } = streak;
  const year = getWeekYear(streak.currentWeek);
  const statuses = listYearWeeks(year).map((week) => getWeekStatus(streak, week));
  const metCount = statuses.filter((status) => status === 'met').length;
  const missedCount = statuses.filter((status) => status === 'missed').length;
  return (
    <Highlight>
      <Card>
        <CurrentStreak streak={streak} />
        <Divider />
        <FigureRow
          variant="figure"
          figures={[
            {
              label: 'Longest',
              value: String(longestLengthWeeks),
              unit: pluralizeNoun(longestLengthWeeks, 'week'),
            },
            { label: 'Target', value: String(streakTarget), unit: 'a week' },
            {
              label: `Met in ${year}`,
              value: String(metCount),
              unit: metCount + missedCount > 0 ? `of ${metCount + missedCount}` : 'weeks',
            },
          ]}
        />
      </Card>
    </Highlight>
  );
}

export function StreakScreen({ navigation, route }: ScreenProps<'Streak'>): ReactNode {
  const { filter } = route.params;
  const query = useStreak(filter);
  const contentStyle = useContentStyle();
  return (
    <Screen isScrollable={!query.isSuccess} header={<StackHeader title="Streak" />}>
      <QueryContent query={query} skeletonHeights={[188, 480]}>
        {(streak) => (
          <FlatList
            data={listYearsDescending(
              getWeekYear(streak.firstWeek ?? streak.currentWeek),
              getWeekYear(streak.currentWeek),
            )}
            keyExtractor={String}
            initialNumToRender={2}
            windowSize={5}
            contentContainerStyle={contentStyle}
            ListHeaderComponent={
              <Column $gap={SPACING.cardGap}>
                <FilterBadges filter={filter} />
                <StreakSummary streak={streak} />
              </Column>
            }
            renderItem={({ item: year }) => (
              <YearGrid
                year={year}
                streak={streak}
                onWeekPress={(weekStart) => navigation.navigate('Week', { weekStart, filter })}
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
