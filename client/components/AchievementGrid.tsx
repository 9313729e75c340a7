import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useLayout';
import { splitIntoBatches } from '@/lib/collections';
import { joinQuantity } from '@/lib/format/quantities';
import type { LabelledQuantity } from '@/lib/format/workoutFigures';
import { Figure } from './Figure';
import { Column, Fill, Row } from './Layout';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { Wreath } from './Wreath';

export interface Achievement extends LabelledQuantity {
  icon: ReactNode;
  dateLabel: string;
  onPress?: () => void;
}

interface GridStyle {
  /** Puts the wreath beside the text, so that ten cards fit one screen. */
  isDense?: boolean;
  fill?: ColorName;
}

const Face = styled.View<{ $isDense: boolean; $fill: ColorName }>`
  flex-grow: 1;
  flex-direction: ${({ $isDense }) => ($isDense ? 'row' : 'column')};
  align-items: center;
  gap: 2px;
  padding: ${({ $isDense }) => ($isDense ? 8 : 14)}px 4px;
  border-radius: ${RADIUS.row}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const GROW_STYLE = { flexGrow: 1 };

function AchievementCard({
  icon,
  label,
  dateLabel,
  onPress,
  isDense = false,
  fill = 'surface',
  ...quantity
}: Achievement & GridStyle): ReactNode {
  const denseWreathSize = useIsCompact() ? 44 : 56;
  const description = `${label}: ${joinQuantity(quantity)}, ${dateLabel}`;
  const align = isDense ? 'left' : 'center';
  const face = (
    <Face $isDense={isDense} $fill={fill}>
      <Wreath size={isDense ? denseWreathSize : 56}>{icon}</Wreath>
      <View style={{ flexShrink: 1 }}>
        <Figure {...quantity} variant="figure" align={align} />
        <Text variant="captionStrong" align={align}>
          {label}
        </Text>
        <Text variant="caption" color="textMuted" align={align}>
          {dateLabel}
        </Text>
      </View>
    </Face>
  );
  if (onPress)
    return (
      <SpringPressable aria-label={description} style={GROW_STYLE} onPress={onPress}>
        {face}
      </SpringPressable>
    );
  return (
    <View accessible role="group" aria-label={description} style={GROW_STYLE}>
      {face}
    </View>
  );
}

/** Records or milestones, as cards in two columns. */
export function AchievementGrid({
  achievements,
  ...gridStyle
}: GridStyle & { achievements: Achievement[] }): ReactNode {
  return (
    <Column $gap={SPACING.cardGap}>
      {splitIntoBatches(achievements, 2).map(([left, right], rowIndex) => (
        <Row key={rowIndex} $gap={SPACING.cardGap} $align="stretch">
          <Fill>{left && <AchievementCard {...left} {...gridStyle} />}</Fill>
          <Fill>{right && <AchievementCard {...right} {...gridStyle} />}</Fill>
        </Row>
      ))}
    </Column>
  );
}
