import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Column, Fill } from '@/components/Layout';
import { Ring } from '@/components/Progress';
import { Text } from '@/components/Text';
import { MAX_DENSE_FONT_SCALE } from '@/constants/theme';
import { useLocale } from '@/hooks/useSettings';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import type { FileImportProgress } from '@/services/fileImport/importFiles';

export function ImportProgress({ completedCount, totalCount }: FileImportProgress): ReactNode {
  const locale = useLocale();
  const { colors } = useTheme();
  const arc = { from: 0, until: completedCount / totalCount, color: colors.accent };
  return (
    <Fill $gap={20} $align="center" $justify="center">
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={completedCount}
      >
        <Ring size={200} thickness={12} arcs={[arc]}>
          <Text variant="display">{formatNumber(completedCount, locale)}</Text>
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
            of {formatCount(totalCount, 'file', locale)}
          </Text>
        </Ring>
      </View>
      <Column $gap={8}>
        <Text role="heading" variant="heading" align="center">
          Importing
        </Text>
        <Text variant="small" color="textMuted" align="center">
          Keep Laurel open until it’s done.
        </Text>
      </Column>
    </Fill>
  );
}
