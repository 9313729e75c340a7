import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/Icon';
import { Column, Fill, Row } from '@/components/Layout';
import { resolveTagColor } from '@/components/tags/TagBadge';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useSettings';
import { formatTotals } from '@/lib/format/quantities';
import { type RecapPageProps, Statement } from './PageParts';

const SHOWN_TAG_COUNT = 5;
const MIN_WIDTH_PERCENT = 50;

const TagShape = styled(Row)<{ $color: string }>`
  padding: 0 16px;
  border-radius: 12px;
  border-top-left-radius: 32px;
  border-bottom-left-radius: 32px;
  background-color: ${({ theme, $color }) => resolveTagColor($color, theme)};
`;

export function TopTagPage({ recap: { tags }, pictureSize }: RecapPageProps): ReactNode {
  const locale = useLocale();
  const [top] = tags;
  if (!top)
    return (
      <EmptyState
        icon="tag"
        title="No tags this year"
        message="Tag your workouts, even old ones, and the most used will be here."
      />
    );
  return (
    <>
      <Column $gap={8}>
        {tags.slice(0, SHOWN_TAG_COUNT).map(({ tagId, name, color, workoutCount }, index) => {
          const widthPercent =
            MIN_WIDTH_PERCENT + ((100 - MIN_WIDTH_PERCENT) * workoutCount) / top.workoutCount;
          const textProps = {
            variant: index === 0 ? 'figure' : 'smallStrong',
            color: 'onAccent',
            numberOfLines: 1,
          } as const;
          return (
            <TagShape
              key={tagId}
              accessible
              $gap={10}
              $color={color}
              style={{
                width: `${widthPercent}%`,
                minHeight: pictureSize * (index === 0 ? 0.22 : 0.15),
              }}
            >
              <IconCircle $size={10} $color="background" />
              <Fill>
                <Text {...textProps}>{name}</Text>
              </Fill>
              <Text {...textProps}>{workoutCount}</Text>
            </TagShape>
          );
        })}
      </Column>
      <Statement headline={top.name} detail={formatTotals(top, locale)} />
    </>
  );
}
