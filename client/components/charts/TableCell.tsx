import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_DENSE_FONT_SCALE } from '@/constants/theme';
import { Text, type TextProps } from '../Text';

/** A figure in a column of fixed `width`, which grows with the text size. */
export function TableCell({ width, ...props }: TextProps & { width: number }): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DENSE_FONT_SCALE);
  return (
    <Text
      isTabular
      variant="captionStrong"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      style={{ width: width * fontScale }}
      {...props}
    />
  );
}
