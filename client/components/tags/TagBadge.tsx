import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { TAG_COLORS } from '@/constants/tagColors';
import { RADIUS, type Theme } from '@/constants/theme';
import type { TagInput } from '@/types/tag';
import { ShrinkingText } from '../Text';

/** Returns the shade of a stored tag colour that suits the theme. */
export function resolveTagColor(color: string, { isDark }: Theme): string {
  return (isDark ? TAG_COLORS.find(({ light }) => light === color)?.dark : color) ?? color;
}

export const TagDot = styled.View<{ $color: string; $size?: number }>`
  width: ${({ $size = 8 }) => $size}px;
  height: ${({ $size = 8 }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $color }) => resolveTagColor($color, theme)};
`;

const Pill = styled.View`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 6px;
  padding: 3px 8px;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

export function Badge({ leading, label }: { leading: ReactNode; label: string }): ReactNode {
  return (
    <Pill>
      {leading}
      <ShrinkingText variant="captionStrong" numberOfLines={1}>
        {label}
      </ShrinkingText>
    </Pill>
  );
}

export function TagBadge({ tag }: { tag: TagInput }): ReactNode {
  return <Badge leading={<TagDot $color={tag.color} />} label={tag.name} />;
}
