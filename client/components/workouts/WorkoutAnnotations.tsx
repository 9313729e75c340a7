import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Tag } from '@/types/tag';
import type { WorkoutListItem } from '@/types/workout';
import { IconLabel } from '../IconLabel';
import { Fill, Row } from '../Layout';
import { TagBadge } from '../tags/TagBadge';
import { Text } from '../Text';

// Widths are estimated, because measuring each badge would lay a recycled row out twice.
const CHARACTER_WIDTH = 6.5;
const BADGE_PADDING = 36;
const COUNTER_WIDTH = 28;
const VENUE_WIDTH = 80;

interface WorkoutAnnotationsProps extends Pick<WorkoutListItem, 'mediaCount' | 'venueName'> {
  tags: Tag[];
  /** In points at the default text size. */
  availableWidth: number;
}

const VenueSlot = styled(Fill)`
  min-width: ${VENUE_WIDTH / 2}px;
`;

/** Returns the leading tags that fit, and always the first. */
function fitTags(tags: Tag[], width: number): Tag[] {
  let usedWidth = 0;
  return tags.filter(({ name }, index) => {
    usedWidth += name.length * CHARACTER_WIDTH + BADGE_PADDING;
    const overflowWidth = index < tags.length - 1 ? COUNTER_WIDTH : 0;
    return index === 0 || usedWidth + overflowWidth <= width;
  });
}

/** One line with a workout's tags, venue and media count. */
export function WorkoutAnnotations({
  tags,
  venueName,
  mediaCount,
  availableWidth,
}: WorkoutAnnotationsProps): ReactNode {
  if (tags.length === 0 && venueName === null && mediaCount === 0) return null;
  const reservedWidth = (mediaCount > 0 ? COUNTER_WIDTH : 0) + (venueName ? VENUE_WIDTH : 0);
  const visibleTags = fitTags(tags, availableWidth - reservedWidth);
  const hiddenCount = tags.length - visibleTags.length;
  return (
    <Row $gap={6}>
      <Fill>
        <Row $gap={6}>
          {visibleTags.map((tag, index) => (
            <TagBadge key={index} tag={tag} />
          ))}
          {hiddenCount > 0 && (
            <Text variant="captionStrong" color="textMuted">
              +{hiddenCount}
            </Text>
          )}
          {venueName !== null && (
            <VenueSlot>
              <IconLabel icon="map-pin" label={venueName} numberOfLines={1} />
            </VenueSlot>
          )}
        </Row>
      </Fill>
      {mediaCount > 0 && <IconLabel icon="image" label={String(mediaCount)} />}
    </Row>
  );
}
