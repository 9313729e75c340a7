import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { resolveTagColor } from '@/components/tags/TagBadge';
import { ShrinkingText, Text } from '@/components/Text';
import { useLocale } from '@/hooks/useSettings';
import { formatTotals } from '@/lib/format/quantities';
import { type RecapPageProps, Statement } from './PageParts';

const SHOWN_TAG_COUNT = 5;

const TagShape = styled(Row)<{ $color: string }>`
  min-width: 24px;
  padding-left: 8px;
  border-radius: 6px;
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
        {tags.slice(0, SHOWN_TAG_COUNT).map(({ tagId, name, color, workoutCount }, index) => (
          <Column key={tagId} accessible $gap={2}>
            <Row $gap={8}>
              <ShrinkingText variant="smallStrong" numberOfLines={1}>
                {name}
              </ShrinkingText>
              <Text variant="small" color="textMuted">
                {workoutCount}
              </Text>
            </Row>
            <TagShape
              $color={color}
              style={{
                width: `${(100 * workoutCount) / top.workoutCount}%`,
                height: pictureSize * (index === 0 ? 0.15 : 0.1),
              }}
            >
              <IconCircle $size={8} $color="background" />
            </TagShape>
          </Column>
        ))}
      </Column>
      <Statement headline={top.name} detail={formatTotals(top, locale)} />
    </>
  );
}
