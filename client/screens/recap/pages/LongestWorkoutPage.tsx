import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { ActivityIcon } from '@/components/Icon';
import { ACTIVITIES } from '@/constants/activities';
import { useLocale } from '@/hooks/useSettings';
import { formatDate } from '@/lib/format/dates';
import { formatWorkoutFigures } from '@/lib/format/workoutFigures';
import type { RecapWorkout } from '@/lib/recap/summarizeYear';
import { createProjection, scaleBounds } from '@/lib/route/projection';
import type { RouteShape } from '@/lib/route/routeShape';
import { createSvgPath } from '@/lib/route/svgPath';
import { CenteredFigures, Picture, type RecapPageProps, Statement } from './PageParts';
import { type RadialBar, RadialBars } from './RadialBars';

/** The route is stroked three times, wide and faint first, which gives it a halo. */
const STROKES = [
  { strokeWidth: 22, strokeOpacity: 0.07 },
  { strokeWidth: 11, strokeOpacity: 0.14 },
  { strokeWidth: 4, strokeOpacity: 1 },
];

function RoutePicture({ route, size }: { route: RouteShape; size: number }): ReactNode {
  const { colors } = useTheme();
  const projection = createProjection(scaleBounds(route.bounds, 1.15), {
    width: size,
    height: size,
  });
  const path = createSvgPath(route.polylines, projection, 0.5);
  const start = projection.toPoint(route.start);
  return (
    <Picture summary="The workout’s route">
      <Svg aria-hidden width={size} height={size}>
        {STROKES.map((stroke) => (
          <Path
            key={stroke.strokeWidth}
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...stroke}
          />
        ))}
        <Circle
          cx={start.x}
          cy={start.y}
          r={7}
          fill={colors.text}
          stroke={colors.accent}
          strokeWidth={3}
        />
      </Svg>
    </Picture>
  );
}

const MARK_COUNT = 60;

/** A dial of whole hours, whose marks fill up to the workout's duration. */
function StopwatchPicture({ workout, size }: { workout: RecapWorkout; size: number }): ReactNode {
  const minutes = workout.durationSec / 60;
  const dialMinutes = (Math.floor(minutes / 60) + 1) * 60;
  const marks = Array.from({ length: MARK_COUNT }, (_, index): RadialBar => ({
    fraction: index % 5 === 4 ? 1 : 0.5,
    color: index / MARK_COUNT < minutes / dialMinutes ? 'accent' : 'border',
  }));
  const labels = [1, 0.25, 0.5, 0.75].map((fraction) => String(fraction * dialMinutes));
  return (
    <Picture summary="A stopwatch">
      <RadialBars size={size} bars={marks} barWidth={1.4} labels={labels}>
        <ActivityIcon activityType={workout.activityType} size={size * 0.24} color="text" />
      </RadialBars>
    </Picture>
  );
}

export function LongestWorkoutPage({
  recap: { longestWorkout, longestRoute },
  pictureSize,
}: RecapPageProps): ReactNode {
  const locale = useLocale();
  const { activityType, localDate } = longestWorkout;
  return (
    <>
      {longestRoute ? (
        <RoutePicture route={longestRoute} size={pictureSize} />
      ) : (
        <StopwatchPicture workout={longestWorkout} size={pictureSize} />
      )}
      <Statement
        headline={ACTIVITIES[activityType].label}
        detail={formatDate(localDate, locale, {
          length: 'long',
          hasWeekday: true,
          today: localDate,
        })}
      />
      <CenteredFigures
        figures={formatWorkoutFigures(
          { ...longestWorkout, energyKcal: null, avgHr: null, maxHr: null },
          locale,
        )}
      />
    </>
  );
}
