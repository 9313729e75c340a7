import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { type ColorName, MAX_DENSE_FONT_SCALE, RADIUS, SIZE } from '@/constants/theme';
import { Icon, IconCircle, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { ShrinkingText, Text } from './Text';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const BUTTON_VARIANTS = {
  filled: { content: 'onAccent', fill: 'accent' },
  outline: { content: 'accent', border: 'accent' },
  floating: { content: 'text', fill: 'background' },
  plain: { content: 'text' },
  danger: { content: 'onAccent', fill: 'danger' },
  plainDanger: { content: 'danger' },
} satisfies Record<string, ButtonColors>;

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const Pill = styled(SpringPressable)<{ $colors: ButtonColors; $isSmall: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: ${({ $isSmall }) => ($isSmall ? SIZE.touchTarget : SIZE.button)}px;
  padding: 4px ${({ $isSmall }) => ($isSmall ? 18 : 24)}px;
  border-radius: ${RADIUS.full}px;
  border-width: ${({ $colors }) => ($colors.border ? 2 : 0)}px;
  border-color: ${({ theme, $colors }) => theme.colors[$colors.border ?? 'border']};
  background-color: ${({ theme, $colors }) => ($colors.fill ? theme.colors[$colors.fill] : 'transparent')};
`;

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'filled',
  icon,
  isSmall = false,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const colors: ButtonColors = BUTTON_VARIANTS[variant];
  return (
    <Pill
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      $colors={colors}
      $isSmall={isSmall}
    >
      {isBusy && <ActivityIndicator aria-hidden color={theme.colors[colors.content]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={colors.content} />}
      <ShrinkingText
        variant={isSmall ? 'smallStrong' : 'bodyStrong'}
        color={colors.content}
        align="center"
      >
        {label}
      </ShrinkingText>
    </Pill>
  );
}

export interface IconButtonProps extends Action {
  icon: IconName;
  /** The circle's colour. On a card, the default blends in. */
  fill?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  fill = 'surface',
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <SpringPressable aria-label={label} disabled={isDisabled} onPress={onPress}>
      <IconCircle $color={fill}>
        <Icon name={icon} />
      </IconCircle>
    </SpringPressable>
  );
}

// The negative margins keep a full touch target from making its row taller.
const LinkTarget = styled(SpringPressable)`
  min-width: ${SIZE.touchTarget}px;
  min-height: ${SIZE.touchTarget}px;
  margin: -10px -8px;
  padding: 0 8px;
  align-items: center;
  justify-content: center;
`;

/** A text action at the end of a card's title or of a line. */
export function LinkButton({
  label,
  accessibilityLabel,
  onPress,
}: Action & { accessibilityLabel?: string }): ReactNode {
  return (
    <LinkTarget aria-label={accessibilityLabel ?? label} onPress={onPress}>
      <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
        {label}
      </Text>
    </LinkTarget>
  );
}
