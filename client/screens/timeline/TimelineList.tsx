import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { ErrorState } from '@/components/EmptyState';
import type { FilterProps } from '@/components/filters/types';
import { ListCell } from '@/components/Screen';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { useTags } from '@/hooks/useTags';
import { useOpenWorkout, useTimeline } from '@/hooks/useWorkouts';
import { isFilterActive } from '@/lib/workoutFilter';
import type { WorkoutListItem } from '@/types/workout';
import { ImportBanner } from './ImportBanner';
import { TimelineEmptyState, TimelineSkeleton } from './TimelineEmptyState';
import { buildTimelineItems, isWorkoutItem, type TimelineItem } from './timelineItems';
import { usePullToRefresh } from './usePullToRefresh';
import { WeekHeader } from './WeekHeader';

interface TimelineListProps extends FilterProps {
  /** Null unless rows are being selected. */
  selectedIds: string[] | null;
  onToggleSelection: (workout: WorkoutListItem) => void;
}

// A new workout belongs at the top of the view, where anchoring the rows would hide it.
const NO_SCROLL_ANCHOR = { disabled: true };
const FILL_STYLE = { flexGrow: 1 };

export function TimelineList({
  selectedIds,
  onToggleSelection,
  filter,
  onChange,
}: TimelineListProps): ReactNode {
  const { data, isError, hasNextPage, isRefetching, fetchNextPage, refetch } = useTimeline(filter);
  const tags = useTags();
  const openWorkout = useOpenWorkout();
  const refreshControl = usePullToRefresh();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  async function loadNextPage(): Promise<void> {
    // The first call only waits for a running reload; cancelling that would leave rows stale.
    if (isRefetching) await fetchNextPage({ cancelRefetch: false });
    if (hasNextPage) await fetchNextPage({ cancelRefetch: false });
  }

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    return (
      <ListCell>
        {isWorkoutItem(item) ? (
          <WorkoutRow
            workout={item}
            allTags={tags}
            isSelected={selectedIds?.includes(item.id)}
            onPress={selectedIds ? onToggleSelection : openWorkout}
            onLongPress={onToggleSelection}
          />
        ) : (
          <WeekHeader week={item} showsTarget={!isFilterActive(filter)} />
        )}
      </ListCell>
    );
  }

  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (!data) return <TimelineSkeleton />;
  const items = buildTimelineItems(data.pages);
  if (items.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={FILL_STYLE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <TimelineEmptyState filter={filter} onChange={onChange} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (isWorkoutItem(item) ? item.id : item.weekStart)}
      getItemType={(item) => (isWorkoutItem(item) ? 'workout' : 'week')}
      ListHeaderComponent={ImportBanner}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReachedThreshold={2}
      onEndReached={() => void loadNextPage()}
    />
  );
}
