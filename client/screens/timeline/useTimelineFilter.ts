import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FilterProps } from '@/components/filters/types';
import { useTagsQuery } from '@/hooks/useTags';
import { EMPTY_FILTER } from '@/lib/workoutFilter';
import type { TabParams } from '@/types/navigation';

type TimelineProps = BottomTabScreenProps<TabParams, 'Timeline'>;

/** The filter lives in the route's params, so that other screens can open a filtered Timeline. */
export function useTimelineFilter(): FilterProps {
  const navigation = useNavigation<TimelineProps['navigation']>();
  const filter = useRoute<TimelineProps['route']>().params?.filter ?? EMPTY_FILTER;
  const { data: tags, isStale } = useTagsQuery();

  // A deleted tag leaves the filter, where it would have no chip to turn it off.
  useEffect(() => {
    if (!tags || isStale) return;
    const tagIds = filter.tagIds?.filter((tagId) => tags.some(({ id }) => id === tagId));
    if (tagIds?.length !== filter.tagIds?.length)
      navigation.setParams({ filter: { ...filter, tagIds } });
  }, [filter, tags, isStale, navigation]);

  return { filter, onChange: (nextFilter) => navigation.setParams({ filter: nextFilter }) };
}
