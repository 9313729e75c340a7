import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { RADIUS } from '@/constants/theme';
import { clampValue } from '@/lib/collections';
import { CenteredOverlay } from './Layout';

const BAR_HEIGHT = 8;

const Track = styled.View`
  height: ${BAR_HEIGHT}px;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

interface BarProps {
  fraction: number;
  color?: string;
}

/** A decorative bar; the text beside it gives the value. */
export function Bar({ fraction, color }: BarProps): ReactNode {
  const { colors } = useTheme();
  const width = `${clampValue(fraction, 0, 1) * 100}%` as const;
  return (
    <Track>
      {fraction > 0 && (
        <Track style={{ width, minWidth: BAR_HEIGHT, backgroundColor: color ?? colors.accent }} />
      )}
    </Track>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar fraction={fraction} />
    </View>
  );
}

export interface RingArc {
  /** Fractions of a full turn, clockwise from the top. */
  from: number;
  until: number;
  color: string;
}

interface RingProps {
  size: number;
  thickness: number;
  arcs: RingArc[];
  hasTrack?: boolean;
}

/** A ring of arcs, with its children in the middle. */
export function Ring({
  size,
  thickness,
  arcs,
  hasTrack = true,
  children,
}: PropsWithChildren<RingProps>): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - thickness / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View>
      <Svg aria-hidden width={size} height={size}>
        {hasTrack && <Circle {...circle} stroke={colors.surfaceRaised} />}
        {arcs
          .filter(({ from, until }) => until > from)
          .map(({ from, until, color }) => (
            <Circle
              key={from}
              {...circle}
              stroke={color}
              strokeLinecap={hasTrack ? 'round' : 'butt'}
              strokeDasharray={[(until - from) * circumference, circumference]}
              transform={`rotate(${from * 360 - 90} ${center} ${center})`}
            />
          ))}
      </Svg>
      <CenteredOverlay>{children}</CenteredOverlay>
    </View>
  );
}
