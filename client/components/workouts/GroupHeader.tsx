import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { useLocale } from '@/hooks/useSettings';
import { formatTotals } from '@/lib/format/quantities';
import type { Totals } from '@/types/workout';
import { WrappingRow } from '../Layout';
import { ShrinkingText, Text } from '../Text';

const Container = styled.View`
  padding: 4px 4px 0;
`;

/** The title and totals of a day or a week of workouts. Its children end the title's line. */
export function GroupHeader({
  title,
  totals,
  children,
}: PropsWithChildren<{ title: string; totals: Totals }>): ReactNode {
  const locale = useLocale();
  return (
    <Container>
      <WrappingRow $gap={8} $justify="space-between">
        <ShrinkingText role="heading" variant="bodyStrong">
          {title}
        </ShrinkingText>
        {children}
      </WrappingRow>
      <Text variant="caption" color="textMuted">
        {formatTotals(totals, locale)}
      </Text>
    </Container>
  );
}
