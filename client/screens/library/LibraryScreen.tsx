import type { ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { TabHeader } from '@/components/Header';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { countMedia } from '@/db/mediaRepository';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLastBackupLabel } from '@/hooks/useLastBackupLabel';
import { useLocale } from '@/hooks/useSettings';
import { useRecords, useStreak } from '@/hooks/useStatistics';
import { useTagsQuery } from '@/hooks/useTags';
import { formatCount, type Locale } from '@/lib/format/numbers';
import { joinQuantity } from '@/lib/format/quantities';
import { formatRecord } from '@/lib/format/records';
import { EMPTY_FILTER } from '@/lib/workoutFilter';
import type { PersonalRecord } from '@/types/personalRecord';
import { RecapBanner } from './RecapBanner';

function describeNewestRecord(records: PersonalRecord[], locale: Locale): string {
  const [newest] = [...records].sort((a, b) => b.localDate.localeCompare(a.localDate));
  if (!newest) return 'Your fastest and longest';
  const { label, ...quantity } = formatRecord(newest, locale);
  return `Newest: ${label.toLowerCase()}, ${joinQuantity(quantity)}`;
}

export function LibraryScreen(): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { data: tags } = useTagsQuery();
  const { data: records } = useRecords();
  const { data: mediaCount } = useDiaryQuery(['mediaCount'], (orm) => countMedia(orm));
  const { data: streak } = useStreak(EMPTY_FILTER);
  const lastBackupLabel = useLastBackupLabel();

  const header = (
    <TabHeader title="Library">
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <RecapBanner />
      <ListCard>
        <ListRow
          icon="tag"
          title="Tags"
          subtitle={tags && formatCount(tags.length, 'tag', locale)}
          onPress={() => navigation.navigate('Tags')}
        />
        <ListRow
          icon="award"
          title="Records"
          subtitle={records && describeNewestRecord(records, locale)}
          onPress={() => navigation.navigate('Records')}
        />
        <ListRow
          icon="image"
          title="Photos and videos"
          subtitle={mediaCount === undefined ? undefined : formatCount(mediaCount, 'item', locale)}
          onPress={() => navigation.navigate('MediaArchive')}
        />
        <ListRow
          icon="zap"
          title="Streak"
          subtitle={
            streak &&
            `${formatCount(streak.currentLengthWeeks, 'week', locale)} · longest ${streak.longestLengthWeeks}`
          }
          onPress={() => navigation.navigate('Streak', { filter: EMPTY_FILTER })}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="download"
          title="Import files"
          subtitle="GPX, TCX, FIT or a zip of them"
          onPress={() => navigation.navigate('FileImport')}
        />
        <ListRow
          icon="archive"
          title="Back up and restore"
          subtitle={lastBackupLabel}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
    </Screen>
  );
}
