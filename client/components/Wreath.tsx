import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '@/constants/theme';
import { CenteredOverlay } from './Layout';

const LEAF_PATH = 'M0 0Q6-5 14 0Q6 5 0 0';

// The left branch, from its base up.
const BRANCH_NODES = [
  { x: 38.71, y: 82.88, angles: [168, 242] },
  { x: 28.78, y: 76.81, angles: [188, 262] },
  { x: 21.42, y: 67.5, angles: [208, 282] },
  { x: 17.5, y: 56.07, angles: [228, 302] },
  { x: 17.5, y: 43.92, angles: [248, 322] },
  { x: 21.42, y: 32.5, angles: [268, 342] },
  { x: 28.78, y: 23.18, angles: [326] },
];

const LEAF_TRANSFORMS = BRANCH_NODES.flatMap(({ x, y, angles }, nodeIndex) =>
  angles.map((angle) => `translate(${x} ${y}) rotate(${angle}) scale(${1 - nodeIndex * 0.03})`),
);

interface WreathProps {
  size: number;
  color?: ColorName;
}

/** Laurel's mark, with its children in the middle. */
export function Wreath({
  size,
  color = 'accent',
  children,
}: PropsWithChildren<WreathProps>): ReactNode {
  const { colors } = useTheme();
  const branch = LEAF_TRANSFORMS.map((transform) => (
    <Path key={transform} d={LEAF_PATH} transform={transform} />
  ));
  return (
    <View>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill={colors[color]}>
        {branch}
        <G transform="translate(100 0) scale(-1 1)">{branch}</G>
      </Svg>
      <CenteredOverlay>{children}</CenteredOverlay>
    </View>
  );
}
