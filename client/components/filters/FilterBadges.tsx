import { Fragment, type ReactNode } from 'react';
import { ACTIVITIES } from '@/constants/activities';
import { useTags } from '@/hooks/useTags';
import { isFilterActive } from '@/lib/workoutFilter';
import type { WorkoutFilter } from '@/types/workout';
import { ActivityIcon, Icon } from '../Icon';
import { WrappingRow } from '../Layout';
import { Badge, TagBadge } from '../tags/TagBadge';
import { Text } from '../Text';

/** Shows the filter that applies to a card or a screen. */
export function FilterBadges({ filter }: { filter: WorkoutFilter }): ReactNode {
  const { activityType, searchText = '', tagIds = [], tagMatch } = filter;
  const tags = useTags().filter(({ id }) => tagIds.includes(id));
  if (!isFilterActive(filter)) return null;
  return (
    <WrappingRow $gap={6} $rowGap={6}>
      {searchText !== '' && <Badge leading={<Icon name="search" size={12} />} label={searchText} />}
      {activityType && (
        <Badge
          leading={<ActivityIcon activityType={activityType} size={14} />}
          label={ACTIVITIES[activityType].label}
        />
      )}
      {tags.map((tag, index) => (
        <Fragment key={tag.id}>
          {index > 0 && (
            <Text variant="caption" color="textMuted">
              {tagMatch === 'all' ? 'and' : 'or'}
            </Text>
          )}
          <TagBadge tag={tag} />
        </Fragment>
      ))}
    </WrappingRow>
  );
}
