import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { useMeasuredSize } from '@/hooks/useLayout';
import type { Size } from '@/lib/route/projection';
import { Text } from '../Text';

interface ChartFrameProps {
  height: number;
  /** The chart's values in words, because a screen reader cannot see a canvas. */
  summary: string;
  children: (size: Size) => ReactNode;
}

/** Turns off victory-native's axes, so that the plot fills the canvas. Labels are native text. */
export const NO_AXES = {
  xAxis: { tickCount: 0, lineWidth: 0, labelOffset: 0 },
  yAxis: [{ tickCount: 0, lineWidth: 0, labelOffset: 0 }],
  frame: { lineWidth: 0 },
};

/** victory-native rounds any other domain outwards, which would shift the plot off its labels. */
export const UNIT_DOMAIN: [number, number] = [0, 1];

/** A label that its chart positions. It does not scale, because the chart does not. */
export const ChartLabel = styled(Text).attrs({ allowFontScaling: false })`
  position: absolute;
`;

export function ChartFrame({ height, summary, children }: ChartFrameProps): ReactNode {
  const [measuredSize, handleLayout] = useMeasuredSize();
  // The canvas mounts in a later render, so that it never delays the figures around it.
  const size = useDeferredValue(measuredSize);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height, pointerEvents: 'box-only' }}
      onLayout={handleLayout}
    >
      {size && children(size)}
    </View>
  );
}
