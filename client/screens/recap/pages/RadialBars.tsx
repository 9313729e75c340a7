import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { CenteredOverlay } from '@/components/Layout';
import { type ColorName, TYPOGRAPHY } from '@/constants/theme';
import type { Point } from '@/lib/route/projection';

export interface RadialBar {
  /** From 0, which is a dot, to 1. */
  fraction: number;
  color: ColorName;
}

interface RadialBarsProps {
  size: number;
  /** Clockwise from the top. */
  bars: RadialBar[];
  barWidth: number;
  /** Spaced evenly around the outside, clockwise from the top. */
  labels: string[];
}

// In a view box of about 100 units around the origin.
const INNER_RADIUS = 25;
const OUTER_RADIUS = 37;
const LABEL_RADIUS = 45;

export function toCirclePoint(turnFraction: number, radius: number): Point {
  const angle = 2 * Math.PI * turnFraction;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Bars around a dial, with its children in the middle. */
export function RadialBars({
  size,
  bars,
  barWidth,
  labels,
  children,
}: PropsWithChildren<RadialBarsProps>): ReactNode {
  const { colors } = useTheme();
  const fontSize = (TYPOGRAPHY.chart.fontSize * 100) / size;
  return (
    <View>
      <Svg aria-hidden width={size} height={size} viewBox="-52 -52 104 104">
        {bars.map(({ fraction, color }, index) => {
          const turnFraction = (index + 0.5) / bars.length;
          const from = toCirclePoint(turnFraction, INNER_RADIUS - 0.01);
          const to = toCirclePoint(
            turnFraction,
            INNER_RADIUS + fraction * (OUTER_RADIUS - INNER_RADIUS),
          );
          return (
            <Line
              key={index}
              x1={from.x}
              y1={from.y}
              x2={to.x}
              y2={to.y}
              stroke={colors[color]}
              strokeWidth={barWidth}
              strokeLinecap="round"
            />
          );
        })}
        {labels.map((label, index) => {
          const { x, y } = toCirclePoint(index / labels.length, LABEL_RADIUS);
          return (
            <SvgText
              key={index}
              transform={`translate(${x} ${y})`}
              dy={fontSize / 3}
              fill={colors.textMuted}
              fontFamily={TYPOGRAPHY.chart.fontFamily}
              fontSize={fontSize}
              textAnchor="middle"
            >
              {label}
            </SvgText>
          );
        })}
      </Svg>
      <CenteredOverlay>{children}</CenteredOverlay>
    </View>
  );
}
