import { Fragment, type ReactNode } from 'react';
import { type Achievement, AchievementGrid } from '@/components/AchievementGrid';
import { SectionTitle } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { ActivityIcon, Icon } from '@/components/Icon';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ACTIVITIES } from '@/constants/activities';
import { useLocale } from '@/hooks/useSettings';
import { useRecords } from '@/hooks/useStatistics';
import { formatDate } from '@/lib/format/dates';
import { formatRecord } from '@/lib/format/records';
import { ACTIVITY_TYPES } from '@/types/activity';
import type { ScreenProps } from '@/types/navigation';
import type { PersonalRecord } from '@/types/personalRecord';

const RECORD_ICONS = { fastest: 'zap', durationSec: 'clock', climbM: 'trending-up' } as const;

function groupRecords(records: PersonalRecord[]): { title: string; records: PersonalRecord[] }[] {
  const longestRecords = records.filter(({ kind }) => kind !== 'fastest');
  return [
    { title: 'Fastest runs', records: records.filter(({ kind }) => kind === 'fastest') },
    ...ACTIVITY_TYPES.map((type) => ({
      title: ACTIVITIES[type].label,
      records: longestRecords.filter(({ activityType }) => activityType === type),
    })),
  ].filter((group) => group.records.length > 0);
}

export function RecordsScreen({ navigation }: ScreenProps<'Records'>): ReactNode {
  const locale = useLocale();
  const query = useRecords();

  function toAchievement(record: PersonalRecord): Achievement {
    const { kind, activityType, localDate, workoutId } = record;
    return {
      ...formatRecord(record, locale),
      icon:
        kind === 'distanceM' ? (
          <ActivityIcon activityType={activityType} size={18} color="text" />
        ) : (
          <Icon name={RECORD_ICONS[kind]} size={16} />
        ),
      dateLabel: formatDate(localDate, locale),
      onPress: () => navigation.push('Workout', { workoutId }),
    };
  }

  return (
    <Screen header={<StackHeader title="Records" />}>
      <QueryContent query={query} skeletonHeights={[24, 144, 144, 144]}>
        {(allRecords) =>
          allRecords.length === 0 ? (
            <EmptyState
              icon="award"
              title="No records yet"
              message="Record a workout, and your fastest and longest efforts will be kept here."
            />
          ) : (
            groupRecords(allRecords).map(({ title, records }) => (
              <Fragment key={title}>
                <SectionTitle>{title}</SectionTitle>
                <AchievementGrid achievements={records.map(toAchievement)} />
              </Fragment>
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
