import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { MAX_DENSE_FONT_SCALE, RADIUS, SIZE } from '@/constants/theme';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

// Without a fixed height, Yoga grows the segments while it measures, and they fill a parent row.
const Group = styled.View`
  flex-direction: row;
  height: ${SIZE.touchTarget}px;
  padding: 0 3px;
`;

// The track is drawn shorter than the segments, whose height is the touch target.
const Track = styled.View`
  position: absolute;
  top: 4px;
  right: 0;
  bottom: 4px;
  left: 0;
  border-radius: ${RADIUS.input}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Segment = styled(SpringPressable)`
  flex-grow: 1;
  min-width: ${SIZE.touchTarget}px;
  padding: 7px 0;
`;

const SegmentFace = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: 0 10px;
  border-radius: ${RADIUS.input - 3}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Group role="radiogroup" aria-label={label}>
      <Track />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
          >
            <SegmentFace $isSelected={isSelected}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
              >
                {option.label}
              </Text>
            </SegmentFace>
          </Segment>
        );
      })}
    </Group>
  );
}
