import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { Column, Row, WrappingRow } from '@/components/Layout';
import { Bar } from '@/components/Progress';
import { SpringPressable } from '@/components/SpringPressable';
import { ShrinkingText, Text } from '@/components/Text';
import { useLocale } from '@/hooks/useSettings';
import { formatNumber } from '@/lib/format/numbers';
import { formatTimeAndDistance, formatTotals } from '@/lib/format/quantities';
import type { Totals } from '@/types/workout';

const COLLAPSED_COUNT = 5;

interface BreakdownRow {
  name: string;
  totals: Totals;
  leading: ReactNode;
  color?: string;
  onPress: () => void;
}

const RowButton = styled(SpringPressable)`
  gap: 6px;
  padding: 8px 0;
`;

const Name = styled(Row)`
  flex-shrink: 1;
`;

/** Totals by activity or by tag, most time first, each with a bar for its time. */
export function Breakdown({ rows }: { rows: BreakdownRow[] }): ReactNode {
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedRows = [...rows].sort((a, b) => b.totals.durationSec - a.totals.durationSec);
  const longestSec = Math.max(1, ...rows.map(({ totals }) => totals.durationSec));
  return (
    <Column>
      {(isExpanded ? sortedRows : sortedRows.slice(0, COLLAPSED_COUNT)).map(
        ({ name, totals, leading, color, onPress }) => (
          <RowButton
            key={name}
            aria-label={`${name}: ${formatTotals(totals, locale)}`}
            onPress={onPress}
          >
            <WrappingRow $gap={8} $justify="space-between">
              <Name $gap={6}>
                {leading}
                <ShrinkingText variant="smallStrong">{name}</ShrinkingText>
              </Name>
              <ShrinkingText variant="caption" color="textMuted">
                <Text variant="captionStrong">{formatNumber(totals.workoutCount, locale)}×</Text> ·{' '}
                {formatTimeAndDistance(totals, locale)}
              </ShrinkingText>
            </WrappingRow>
            <Bar fraction={totals.durationSec / longestSec} color={color} />
          </RowButton>
        ),
      )}
      {rows.length > COLLAPSED_COUNT && (
        <Button
          isSmall
          variant="plain"
          label={isExpanded ? 'Show fewer' : `Show all ${rows.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
