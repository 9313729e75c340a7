import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text, type TextProps } from '../Text';

/** Larger text would leave no room for the bars between the columns. */
const MAX_FONT_SCALE = 1.3;

/** A figure in a column of fixed `width`, which grows with the text size. */
export function TableCell({ width, ...props }: TextProps & { width: number }): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Text
      isTabular
      variant="captionStrong"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ width: width * fontScale }}
      {...props}
    />
  );
}
