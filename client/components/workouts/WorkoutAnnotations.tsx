import type { ReactNode } from 'react';
import { sumBy } from '@/lib/collections';
import type { Tag } from '@/types/tag';
import type { WorkoutListItem } from '@/types/workout';
import { IconLabel } from '../IconLabel';
import { Column, Fill, Row } from '../Layout';
import { TagBadge } from '../tags/TagBadge';
import { Text } from '../Text';

// Widths are estimated, because measuring each badge would lay a recycled row out twice.
const CHARACTER_WIDTH = 6.5;
const BADGE_PADDING = 36;
const ICON_WIDTH = 18;
const COUNTER_WIDTH = 28;

interface WorkoutAnnotationsProps extends Pick<WorkoutListItem, 'mediaCount' | 'venueName'> {
  tags: Tag[];
  /** In points at the default text size. */
  availableWidth: number;
}

function estimateBadgesWidth(tags: Tag[]): number {
  return sumBy(tags, ({ name }) => name.length * CHARACTER_WIDTH + BADGE_PADDING);
}

/** Returns the leading tags that fit beside a count of the others, and always the first. */
function fitTags(tags: Tag[], width: number): Tag[] {
  if (estimateBadgesWidth(tags) <= width) return tags;
  return tags.filter(
    (_, index) =>
      index === 0 || estimateBadgesWidth(tags.slice(0, index + 1)) + COUNTER_WIDTH <= width,
  );
}

/** A workout's tags, venue and media count. The venue takes a second line when it needs one. */
export function WorkoutAnnotations({
  tags,
  venueName,
  mediaCount,
  availableWidth,
}: WorkoutAnnotationsProps): ReactNode {
  if (tags.length === 0 && venueName === null && mediaCount === 0) return null;
  const width = availableWidth - (mediaCount > 0 ? COUNTER_WIDTH : 0);
  const visibleTags = fitTags(tags, width);
  const hiddenCount = tags.length - visibleTags.length;
  const venueWidth = (venueName?.length ?? 0) * CHARACTER_WIDTH + ICON_WIDTH;
  const isVenueInline = tags.length === 0 || estimateBadgesWidth(tags) + venueWidth <= width;
  const venueLabel = venueName !== null && (
    <IconLabel icon="map-pin" label={venueName} numberOfLines={1} />
  );

  return (
    <Column $gap={4}>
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
            {isVenueInline && venueLabel}
          </Row>
        </Fill>
        {mediaCount > 0 && <IconLabel icon="image" label={String(mediaCount)} />}
      </Row>
      {!isVenueInline && venueLabel}
    </Column>
  );
}
