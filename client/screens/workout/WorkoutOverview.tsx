import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FigureRow } from '@/components/Figure';
import { Column, Divider, WrappingRow } from '@/components/Layout';
import { TagDot } from '@/components/tags/TagBadge';
import { TagEditorSheet } from '@/components/tags/TagEditorSheet';
import { Text } from '@/components/Text';
import { useToday } from '@/contexts/TodayContext';
import { useOpenTimeline } from '@/hooks/useAppNavigation';
import { useLocale } from '@/hooks/useSettings';
import { useTags } from '@/hooks/useTags';
import { splitIntoBatches } from '@/lib/collections';
import { formatDate } from '@/lib/format/dates';
import { formatWorkoutFigures } from '@/lib/format/workoutFigures';
import { joinParts } from '@/lib/text';
import type { WorkoutListItem } from '@/types/workout';
import { formatTimeSpan } from './formatTimeSpan';

const Heading = styled.View`
  padding: 4px 4px 0;
`;

/** The date, tags and figures: everything that a Timeline row already knows. */
export function WorkoutOverview({ workout }: { workout: WorkoutListItem }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const openTimeline = useOpenTimeline();
  const tags = useTags().filter(({ id }) => workout.tagIds.includes(id));
  const [isEditingTags, setIsEditingTags] = useState(false);
  const closeTagEditor = (): void => setIsEditingTags(false);

  const figures = formatWorkoutFigures(workout, locale);
  const [mainFigures = [], otherFigures] = splitIntoBatches(figures, 3);

  return (
    <Column $gap={8}>
      <Heading>
        <Text role="heading" variant="title">
          {formatDate(workout.localDate, locale, { length: 'long', hasWeekday: true, today })}
        </Text>
        <Text variant="small" color="textMuted">
          {joinParts([
            formatTimeSpan(workout, locale),
            workout.venueName,
            workout.isEdited && 'Edited',
          ])}
        </Text>
      </Heading>
      <WrappingRow $gap={8}>
        {tags.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            leading={<TagDot $color={color} />}
            onPress={() => openTimeline({ tagIds: [id] })}
          />
        ))}
        <Chip
          kind="add"
          icon="tag"
          label={tags.length > 0 ? 'Edit tags' : 'Add tags'}
          onPress={() => setIsEditingTags(true)}
        />
      </WrappingRow>
      <Card>
        <FigureRow figures={mainFigures} />
        {otherFigures && <Divider />}
        {otherFigures && <FigureRow variant="bodyStrong" figures={otherFigures} />}
      </Card>
      {isEditingTags && (
        <TagEditorSheet
          title="Tags"
          workoutIds={[workout.id]}
          onSaved={closeTagEditor}
          onClose={closeTagEditor}
        />
      )}
    </Column>
  );
}
