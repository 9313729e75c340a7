import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { RADIUS } from '@/constants/theme';
import { THUMBNAIL_SIZE } from '@/lib/route/svgPath';
import type { WorkoutListItem } from '@/types/workout';
import { ActivityIcon, IconCircle } from '../Icon';

const MARGIN = 22;
const VIEW_SIZE = THUMBNAIL_SIZE + 2 * MARGIN;
const VIEW_BOX = [-MARGIN, -MARGIN, VIEW_SIZE, VIEW_SIZE].join(' ');

const Tile = styled(IconCircle)`
  border-radius: ${RADIUS.input}px;
`;

interface WorkoutThumbnailProps extends Pick<WorkoutListItem, 'activityType' | 'routeThumbnail'> {
  size: number;
}

/** The workout's route, or its activity's icon when it has none. */
export function WorkoutThumbnail({
  activityType,
  routeThumbnail,
  size,
}: WorkoutThumbnailProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tile $size={size}>
      {routeThumbnail ? (
        <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
          <Path
            d={routeThumbnail}
            fill="none"
            stroke={colors.accent}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <ActivityIcon activityType={activityType} size={size * 0.44} />
      )}
    </Tile>
  );
}
