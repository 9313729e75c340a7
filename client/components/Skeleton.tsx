import type { ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { type ColorName, RADIUS, SPACING } from '@/constants/theme';

interface SkeletonProps {
  /** One block for each height, in the shape of the content. A height under 32 is a line of text. */
  heights: readonly number[];
  color?: ColorName;
}

const MIN_BLOCK_HEIGHT = 32;

const styles = css.create({
  column: { gap: SPACING.cardGap },
  pulse: {
    animationName: css.keyframes({ to: { opacity: 0.45 } }),
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

const Block = styled.View<{ $height: number; $color: ColorName }>`
  width: ${({ $height }) => ($height < MIN_BLOCK_HEIGHT ? 55 : 100)}%;
  height: ${({ $height }) => $height}px;
  border-radius: ${RADIUS.row}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

export function Skeleton({ heights, color = 'surface' }: SkeletonProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.column, !isMotionReduced && styles.pulse]}
    >
      {heights.map((height, index) => (
        <Block key={index} $height={height} $color={color} />
      ))}
    </Animated.View>
  );
}
