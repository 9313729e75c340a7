import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Fill, Row } from '@/components/Layout';
import { Text } from '@/components/Text';

interface ColumnChartProps {
  names: readonly string[];
  counts: number[];
  highlightedIndex: number;
  height: number;
}

const ColumnBar = styled.View<{ $isHighlighted: boolean }>`
  align-self: stretch;
  min-height: 2px;
  border-radius: 6px;
  background-color: ${({ theme, $isHighlighted }) => theme.colors[$isHighlighted ? 'accent' : 'border']};
`;

/** Workout counts as columns, each with its count above and its name's initial below. */
export function ColumnChart({
  names,
  counts,
  highlightedIndex,
  height,
}: ColumnChartProps): ReactNode {
  const highestCount = Math.max(...counts);
  const summary = names.map((name, index) => `${name}: ${counts[index] ?? 0}`).join(', ');
  return (
    <Row accessible role="img" aria-label={`Workouts. ${summary}`} $gap={6} $align="flex-end">
      {counts.map((count, index) => {
        const isHighlighted = index === highlightedIndex;
        const labelProps = {
          variant: 'chart',
          color: isHighlighted ? 'text' : 'textMuted',
          allowFontScaling: false,
        } as const;
        return (
          <Fill key={index} $gap={4} $align="center">
            {count > 0 && <Text {...labelProps}>{count}</Text>}
            <ColumnBar
              $isHighlighted={isHighlighted}
              style={{ height: (count / highestCount) * height }}
            />
            <Text {...labelProps}>{names[index]?.[0]}</Text>
          </Fill>
        );
      })}
    </Row>
  );
}
