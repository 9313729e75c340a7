import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { ACTIVITIES } from '@/constants/activities';
import { type ColorName, RADIUS, SIZE } from '@/constants/theme';
import type { ActivityType } from '@/types/activity';

export type IconName = keyof typeof Feather.glyphMap;

export const ICON_FONTS = { ...Feather.font, ...MaterialCommunityIcons.font };

interface GlyphProps {
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: GlyphProps & { name: IconName }): ReactNode {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}

export function ActivityIcon({
  activityType,
  size = 20,
  color = 'accent',
}: GlyphProps & { activityType: ActivityType }): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={ACTIVITIES[activityType].icon}
      size={size}
      color={colors[color]}
    />
  );
}

/** A filled circle around an icon. */
export const IconCircle = styled.View<{ $size?: number; $color?: ColorName }>`
  width: ${({ $size = SIZE.touchTarget }) => $size}px;
  height: ${({ $size = SIZE.touchTarget }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $color = 'surfaceRaised' }) => theme.colors[$color]};
`;
