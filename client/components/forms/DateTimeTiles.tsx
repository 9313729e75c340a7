import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';
import { type ColorName, RADIUS } from '@/constants/theme';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useToday } from '@/contexts/TodayContext';
import { useIsCompact } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useSettings';
import { formatDate, formatLocalTime } from '@/lib/format/dates';
import type { DateTimePickerProps } from '@/platform/dateTimePicker/types';
import { Column, Row } from '../Layout';
import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';

interface DateTimeTile extends Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange'> {
  label: string;
}

const Tile = styled(SpringPressable)<{ $fill: ColorName; $isOpen: boolean }>`
  flex: 1;
  padding: 8px 12px;
  border-radius: ${RADIUS.input}px;
  border: 2px solid ${({ theme, $fill, $isOpen }) => theme.colors[$isOpen ? 'accent' : $fill]};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

/** Dates or times side by side. A tap opens the phone's own picker. */
export function DateTimeTiles({
  tiles,
  fill = 'input',
}: {
  tiles: DateTimeTile[];
  fill?: ColorName;
}): ReactNode {
  const { DateTimePicker } = useDependencies().nativeViews;
  const locale = useLocale();
  const today = useToday();
  const valueVariant = useIsCompact() ? 'bodyStrong' : 'heading';
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const openTile = tiles.find(({ label }) => label === openLabel);

  return (
    <Column $gap={8}>
      <Row $gap={8} $align="stretch">
        {tiles.map(({ label, mode, value }) => {
          const text =
            mode === 'date' ? formatDate(value, locale, { today }) : formatLocalTime(value, locale);
          const isOpen = label === openLabel;
          return (
            <Tile
              key={label}
              aria-label={`${label}: ${text}`}
              aria-expanded={isOpen}
              onPress={() => setOpenLabel(isOpen ? null : label)}
              $fill={fill}
              $isOpen={isOpen}
            >
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant={valueVariant}>{text}</Text>
            </Tile>
          );
        })}
      </Row>
      {openTile && (
        <DateTimePicker
          key={openTile.label}
          accessibilityLabel={openTile.label}
          mode={openTile.mode}
          value={openTile.value}
          onChange={openTile.onChange}
          onClose={() => setOpenLabel(null)}
        />
      )}
    </Column>
  );
}
