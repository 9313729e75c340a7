import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { TextVariant } from '@/constants/theme';
import { useHasLargeText, useIsCompact } from '@/hooks/useLayout';
import { sumBy } from '@/lib/collections';
import { joinQuantity, type Quantity } from '@/lib/format/quantities';
import type { LabelledQuantity } from '@/lib/format/workoutFigures';
import { WrappingRow } from './Layout';
import { Text, type TextProps } from './Text';

/** A value with its smaller, muted unit. */
export function Figure({
  value,
  unit,
  variant = 'title',
  align,
}: Quantity & Pick<TextProps, 'variant' | 'align'>): ReactNode {
  return (
    <Text variant={variant} align={align} numberOfLines={1} adjustsFontSizeToFit>
      {value}
      {unit !== undefined && (
        <Text
          variant={variant === 'hero' ? 'bodyStrong' : 'captionStrong'}
          color="textMuted"
        >{` ${unit}`}</Text>
      )}
    </Text>
  );
}

// A cell moves to the next line rather than wrap its figure.
const Cell = styled.View<{ $isLast: boolean; $widthPercent: number }>`
  min-width: ${({ $isLast, $widthPercent }) => ($isLast ? 0 : $widthPercent)}%;
  padding-right: ${({ $isLast }) => ($isLast ? 0 : 8)}px;
`;

// A narrow screen and a long row each take the figures one size down. A unit is half as wide.
const VARIANTS_BY_SIZE = ['title', 'figure', 'bodyStrong'] as const;
const MAX_ROW_CHARACTER_COUNT = 18;

interface FigureRowProps {
  figures: LabelledQuantity[];
  variant?: TextVariant;
}

/** Up to three figures over their labels. */
export function FigureRow({ figures, variant }: FigureRowProps): ReactNode {
  const isCompact = useIsCompact();
  const widthPercent = useHasLargeText() ? 50 : 33;
  const characterCount = sumBy(figures, ({ value, unit = '' }) => value.length + unit.length / 2);
  const sizeIndex = Number(isCompact) + Number(characterCount > MAX_ROW_CHARACTER_COUNT);
  return (
    <WrappingRow $rowGap={12}>
      {figures.map(({ label, shortLabel = label, ...quantity }, index) => (
        <Cell
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${joinQuantity(quantity)}`}
          $widthPercent={widthPercent}
          $isLast={index === figures.length - 1}
        >
          <Figure {...quantity} variant={variant ?? VARIANTS_BY_SIZE[sizeIndex]} />
          <Text variant="caption" color="textMuted">
            {isCompact ? shortLabel : label}
          </Text>
        </Cell>
      ))}
    </WrappingRow>
  );
}
