import type { PropsWithChildren, ReactNode } from 'react';
import { Figure } from '@/components/Figure';
import { Column, WrappingRow } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/hooks/useLayout';
import { joinQuantity, type Quantity } from '@/lib/format/quantities';
import type { LabelledQuantity } from '@/lib/format/workoutFigures';
import type { Recap } from '@/services/statistics/loadRecap';

export interface RecapPageProps {
  recap: Recap;
  /** The side of the square that the page's picture may fill. */
  pictureSize: number;
}

/** Centres a picture, and gives it a text alternative. */
export function Picture({ summary, children }: PropsWithChildren<{ summary: string }>): ReactNode {
  return (
    <Column accessible role="img" aria-label={summary} $align="center">
      {children}
    </Column>
  );
}

/** A number in the middle of a picture, which it scales with. */
export function PictureFigure({
  value,
  unit,
  fontSize,
}: Quantity & { fontSize: number }): ReactNode {
  return (
    <>
      <Text
        variant="hero"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.1 }}
      >
        {value}
      </Text>
      <Text variant="bodyStrong" color="textMuted" allowFontScaling={false}>
        {unit}
      </Text>
    </>
  );
}

export function Statement({ headline, detail }: { headline: string; detail: string }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Column $gap={4}>
      <Text
        variant={isCompact || headline.length > 18 ? 'title' : 'display'}
        color="accent"
        align="center"
      >
        {headline}
      </Text>
      <Text variant={isCompact ? 'small' : 'body'} color="textMuted" align="center">
        {detail}
      </Text>
    </Column>
  );
}

export function CenteredFigures({ figures }: { figures: LabelledQuantity[] }): ReactNode {
  const variant = useIsCompact() ? 'figure' : 'title';
  return (
    <WrappingRow $gap={8} $justify="space-around">
      {figures.map(({ label, ...quantity }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${joinQuantity(quantity)}`}
          $align="center"
        >
          <Figure {...quantity} variant={variant} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Column>
      ))}
    </WrappingRow>
  );
}
