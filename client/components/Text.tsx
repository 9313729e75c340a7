import type { ReactNode, Ref } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import { type ColorName, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { clampValue } from '@/lib/collections';

export type TextInstance = NativeText;

export interface TextProps extends NativeTextProps {
  ref?: Ref<TextInstance>;
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for figures in a column. */
  isTabular?: boolean;
}

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };
const MAX_SCALED_FONT_SIZE = 40;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <NativeText
      // As in the system's own styles, large text grows less than small text.
      maxFontSizeMultiplier={clampValue(MAX_SCALED_FONT_SIZE / typography.fontSize, 1, 2)}
      style={[
        typography,
        { color: colors[color], textAlign: align },
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...props}
    />
  );
}

const SHRINK_STYLE: TextStyle = { flexShrink: 1 };

/** Text in a row, which wraps or truncates instead of pushing its siblings out. */
export function ShrinkingText(props: Omit<TextProps, 'style'>): ReactNode {
  return <Text style={SHRINK_STYLE} {...props} />;
}
