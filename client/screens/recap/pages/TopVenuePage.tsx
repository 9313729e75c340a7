import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { CenteredOverlay, Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useSettings';
import { formatCount } from '@/lib/format/numbers';
import { Picture, type RecapPageProps, Statement } from './PageParts';
import { toCirclePoint } from './RadialBars';

/** Successive dots turn by the golden angle, which spreads any number of them evenly. */
const GOLDEN_TURN = (3 - Math.sqrt(5)) / 2;
const INNER_RADIUS = 20;
const OUTER_RADIUS = 45;
const RUNNER_UP_COUNT = 2;

/** One dot for each check-in, around a pin. */
function VisitDots({ count, size }: { count: number; size: number }): ReactNode {
  const { colors } = useTheme();
  const dots = Array.from({ length: count }, (_, index) => {
    const area =
      INNER_RADIUS ** 2 + ((index + 0.5) / count) * (OUTER_RADIUS ** 2 - INNER_RADIUS ** 2);
    return toCirclePoint(index * GOLDEN_TURN, Math.sqrt(area));
  });
  return (
    <View>
      <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
        {[49, 37, 25].map((radius) => (
          <Circle key={radius} r={radius} fill={colors.accent} fillOpacity={0.05} />
        ))}
        {dots.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={Math.min(18 / Math.sqrt(count), 3)}
            fill={colors.accent}
          />
        ))}
      </Svg>
      <CenteredOverlay>
        <Icon name="map-pin" size={size * 0.18} />
      </CenteredOverlay>
    </View>
  );
}

export function TopVenuePage({ recap, pictureSize }: RecapPageProps): ReactNode {
  const locale = useLocale();
  const [top, ...others] = recap.venues;
  if (!top)
    return (
      <EmptyState
        icon="map-pin"
        title="No check-ins this year"
        message="Check in at your gym, track or pool and your favourite will be here."
      />
    );
  const countLabel = formatCount(top.checkInCount, 'check-in', locale);
  return (
    <>
      <Picture summary={countLabel}>
        <VisitDots count={top.checkInCount} size={pictureSize} />
      </Picture>
      <Statement headline={top.name} detail={countLabel} />
      <Column>
        {others.slice(0, RUNNER_UP_COUNT).map(({ name, checkInCount }, index) => (
          <Text key={index} variant="small" color="textMuted" align="center">
            {name} · <Text variant="smallStrong">{checkInCount}</Text>
          </Text>
        ))}
      </Column>
    </>
  );
}
