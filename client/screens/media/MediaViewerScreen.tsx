import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ThemeProvider } from 'styled-components/native';
import { IconButton } from '@/components/Button';
import { StackHeader } from '@/components/Header';
import { ActivityIcon, IconCircle } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pager } from '@/components/Pager';
import { PageStepper } from '@/components/PageStepper';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ACTIVITIES } from '@/constants/activities';
import { DARK_THEME } from '@/constants/theme';
import { useDeviceAction } from '@/hooks/useDiaryQuery';
import { useConfirmMediaRemoval, useMediaList } from '@/hooks/useMedia';
import { useLocale } from '@/hooks/useSettings';
import { clampValue } from '@/lib/collections';
import { formatDate } from '@/lib/format/dates';
import { shareMedia } from '@/services/media/mediaFiles';
import type { ScreenProps } from '@/types/navigation';
import { MediaPage } from './MediaPage';

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>): ReactNode {
  const { initialIndex, workoutId } = route.params;
  const locale = useLocale();
  const isFocused = useIsFocused();
  const query = useMediaList(workoutId);
  const confirmRemoval = useConfirmMediaRemoval();
  const sharing = useDeviceAction(shareMedia, 'This file couldn’t be shared.');
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);

  const items = query.data ?? [];
  const pageIndex = clampValue(requestedIndex, 0, items.length - 1);
  const item = items[pageIndex];
  const isEmpty = query.isSuccess && items.length === 0;
  useEffect(() => {
    if (isEmpty && isFocused) navigation.goBack();
  }, [isEmpty, isFocused, navigation]);

  const footer = item && (
    <>
      {!workoutId && (
        <ListRow
          leading={
            <IconCircle>
              <ActivityIcon activityType={item.activityType} />
            </IconCircle>
          }
          title="Open workout"
          subtitle={`${ACTIVITIES[item.activityType].label} · ${formatDate(item.localDate, locale, { hasWeekday: true })}`}
          onPress={() => navigation.push('Workout', { workoutId: item.workoutId })}
        />
      )}
      <PageStepper
        unitName="item"
        onPrevious={pageIndex > 0 ? () => setRequestedIndex(pageIndex - 1) : undefined}
        onNext={pageIndex < items.length - 1 ? () => setRequestedIndex(pageIndex + 1) : undefined}
      >
        <Row $gap={16}>
          <IconButton
            icon="share"
            label={`Share ${item.kind}`}
            isDisabled={sharing.isPending}
            onPress={() => sharing.mutate(item)}
          />
          <IconButton
            icon="trash-2"
            label={`Remove ${item.kind}`}
            onPress={() => confirmRemoval(item)}
          />
        </Row>
      </PageStepper>
    </>
  );
  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <Screen
        isScrollable={false}
        header={
          <StackHeader
            isModal
            title={item ? `${pageIndex + 1} of ${items.length}` : 'Photos and videos'}
          />
        }
        footer={footer}
      >
        <QueryContent query={query} skeletonHeights={[400]}>
          {() =>
            item && (
              <Pager
                items={items}
                getKey={({ id }) => id}
                pageIndex={pageIndex}
                onPageChange={setRequestedIndex}
                renderPage={(pageItem, isCurrent) => (
                  <MediaPage item={pageItem} isActive={isCurrent && isFocused} />
                )}
              />
            )
          }
        </QueryContent>
      </Screen>
    </ThemeProvider>
  );
}
