import { type ReactNode, useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { Fill, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { TagDot } from '@/components/tags/TagBadge';
import { useOpenTimeline } from '@/hooks/useAppNavigation';
import { useLocale } from '@/hooks/useSettings';
import { useTagsQuery, useTagUsage } from '@/hooks/useTags';
import { formatCount } from '@/lib/format/numbers';
import type { Tag } from '@/types/tag';
import { TagSheet } from './TagSheet';

export function TagsScreen(): ReactNode {
  const locale = useLocale();
  const tagsQuery = useTagsQuery();
  const { data: usage } = useTagUsage();
  const openTimeline = useOpenTimeline();
  const [sheet, setSheet] = useState<{ tag?: Tag } | null>(null);
  const formatUsage = ({ id }: Tag): string => formatCount(usage?.[id] ?? 0, 'workout', locale);

  function renderTag(tag: Tag): ReactNode {
    return (
      <Row key={tag.id} $gap={8}>
        <Fill>
          <ListRow
            title={tag.name}
            subtitle={usage && formatUsage(tag)}
            leading={
              <TagDot $color={tag.color} $size={40}>
                <Icon name="tag" size={18} color="onAccent" />
              </TagDot>
            }
            trailing={null}
            onPress={() => openTimeline({ tagIds: [tag.id] })}
          />
        </Fill>
        <IconButton icon="edit-2" label={`Edit ${tag.name}`} onPress={() => setSheet({ tag })} />
      </Row>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Tags"
          action={{ icon: 'plus', label: 'New tag', onPress: () => setSheet({}) }}
        />
      }
    >
      <QueryContent query={tagsQuery} skeletonHeights={[280]}>
        {(tags) =>
          tags.length === 0 ? (
            <EmptyState
              icon="tag"
              title="No tags yet"
              message="Label workouts your way, then filter your timeline and dashboard by them."
            >
              <Button label="Create a tag" onPress={() => setSheet({})} />
            </EmptyState>
          ) : (
            <ListCard>{tags.map(renderTag)}</ListCard>
          )
        }
      </QueryContent>
      {sheet && (
        <TagSheet tag={sheet.tag} formatUsage={formatUsage} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
