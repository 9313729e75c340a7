import type { ReactNode } from 'react';
import { toggleItem } from '@/lib/collections';
import type { Tag } from '@/types/tag';
import { Chip } from '../Chip';
import { Fill, Row } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { TagDot } from '../tags/TagBadge';
import { Text } from '../Text';
import type { FilterProps } from './types';

const MATCH_OPTIONS = [
  { value: 'any', label: 'Any' },
  { value: 'all', label: 'All' },
] as const;

export function TagChips({ tags, filter, onChange }: FilterProps & { tags: Tag[] }): ReactNode {
  const { tagIds = [] } = filter;
  return tags.map(({ id, name, color }) => (
    <Chip
      key={id}
      kind="toggle"
      label={name}
      leading={<TagDot $color={color} />}
      isSelected={tagIds.includes(id)}
      onPress={() => onChange({ ...filter, tagIds: toggleItem(tagIds, id) })}
    />
  ));
}

/** Appears once two tags are chosen, when the choice starts to matter. */
export function TagMatchControl({ filter, onChange }: FilterProps): ReactNode {
  const { tagIds = [], tagMatch = 'any' } = filter;
  if (tagIds.length < 2) return null;
  return (
    <Row $gap={8}>
      <SegmentedControl
        label="Tag match"
        options={MATCH_OPTIONS}
        value={tagMatch}
        onChange={(nextMatch) => onChange({ ...filter, tagMatch: nextMatch })}
      />
      <Fill>
        <Text variant="caption" color="textMuted">
          of these {tagIds.length} tags
        </Text>
      </Fill>
    </Row>
  );
}
