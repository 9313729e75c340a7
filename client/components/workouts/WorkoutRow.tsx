import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { ACTIVITIES } from '@/constants/activities';
import { RADIUS, SPACING } from '@/constants/theme';
import { useToday } from '@/contexts/TodayContext';
import { useIsCompact } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useSettings';
import { formatClockTime, formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { joinQuantity } from '@/lib/format/quantities';
import { formatWorkoutFigures } from '@/lib/format/workoutFigures';
import { joinParts } from '@/lib/text';
import type { Tag } from '@/types/tag';
import type { WorkoutListItem } from '@/types/workout';
import { Figure } from '../Figure';
import { ActivityIcon } from '../Icon';
import { IconLabel } from '../IconLabel';
import { Fill, Row, WrappingRow } from '../Layout';
import { CheckMark } from '../ListRow';
import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';
import { WorkoutAnnotations } from './WorkoutAnnotations';
import { WorkoutThumbnail } from './WorkoutThumbnail';

interface WorkoutRowProps {
  workout: WorkoutListItem;
  allTags: Tag[];
  /** Defined only while rows are being selected. */
  isSelected?: boolean;
  onPress: (workout: WorkoutListItem) => void;
  onLongPress?: (workout: WorkoutListItem) => void;
}

const PADDING = 12;

const Container = styled(SpringPressable)`
  flex-direction: row;
  align-items: center;
  gap: ${PADDING}px;
  padding: ${PADDING}px;
  border-radius: ${RADIUS.row}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const SelectionMark = styled.View`
  position: absolute;
  top: 6px;
  left: 6px;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

export const WorkoutRow = memo(function WorkoutRow({
  workout,
  allTags,
  isSelected,
  onPress,
  onLongPress,
}: WorkoutRowProps): ReactNode {
  const { activityType, localDate, mediaCount, venueName } = workout;
  const locale = useLocale();
  const today = useToday();
  const thumbnailSize = useIsCompact() ? 52 : 72;
  const contentWidth = useSafeAreaFrame().width - 2 * SPACING.gutter - 3 * PADDING - thumbnailSize;
  const { fontScale } = useWindowDimensions();

  const { label } = ACTIVITIES[activityType];
  const tags = allTags.filter(({ id }) => workout.tagIds.includes(id));
  const figures = formatWorkoutFigures(workout, locale).slice(0, 3);
  const dateLabel =
    localDate === today
      ? `Today, ${formatClockTime(workout.start, workout.utcOffsetSec, locale)}`
      : formatDate(localDate, locale, { hasWeekday: true, today: localDate });
  const status = joinParts([
    workout.deletedInHealth && 'Removed from Health',
    workout.isEdited && 'Edited',
  ]);
  const description = joinParts(
    [
      label,
      dateLabel,
      ...figures.map(joinQuantity),
      ...tags.map(({ name }) => name),
      venueName,
      mediaCount > 0 && formatCount(mediaCount, 'attachment', locale),
      status,
    ],
    ', ',
  );

  return (
    <Container
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={description}
      onPress={() => onPress(workout)}
      onLongPress={onLongPress && (() => onLongPress(workout))}
    >
      <WorkoutThumbnail
        activityType={activityType}
        routeThumbnail={workout.routeThumbnail}
        size={thumbnailSize}
      />
      <Fill $gap={2}>
        <WrappingRow $gap={8} $justify="space-between">
          <Row $gap={4}>
            <ActivityIcon activityType={activityType} size={16} />
            <Text variant="smallStrong">{label}</Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {dateLabel}
          </Text>
        </WrappingRow>
        <WrappingRow $gap={8} $align="baseline">
          {figures.map(({ value, unit }, index) => (
            <Figure
              key={index}
              value={value}
              unit={unit}
              variant={index === 0 ? 'figure' : 'smallStrong'}
            />
          ))}
        </WrappingRow>
        <WorkoutAnnotations
          tags={tags}
          venueName={venueName}
          mediaCount={mediaCount}
          availableWidth={contentWidth / fontScale}
        />
        {status !== '' && (
          <IconLabel icon={workout.deletedInHealth ? 'alert-circle' : 'edit-2'} label={status} />
        )}
      </Fill>
      {isSelected !== undefined && (
        <SelectionMark>
          <CheckMark checked={isSelected} />
        </SelectionMark>
      )}
    </Container>
  );
});
