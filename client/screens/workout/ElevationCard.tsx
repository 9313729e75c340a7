import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { TitledCard } from '@/components/Card';
import { AreaChart } from '@/components/charts/AreaChart';
import { useLocale } from '@/hooks/useSettings';
import { formatNumber } from '@/lib/format/numbers';
import { formatShortLength, joinQuantity, SHORT_LENGTH_UNITS } from '@/lib/format/quantities';
import type { Elevation } from '@/lib/route/elevation';

const TICK_UNITS = { km: 10, mi: 50 };

export function ElevationCard({ profile, climbM }: Elevation): ReactNode {
  const locale = useLocale();
  const { colors } = useTheme();
  const { lengthM } = SHORT_LENGTH_UNITS[locale.units];
  const altitudesM = profile.map(({ altM }) => altM);
  const formatLength = (valueM: number): string => joinQuantity(formatShortLength(valueM, locale));

  return (
    <TitledCard icon="trending-up" title="Elevation" accessory={`${formatLength(climbM)} climb`}>
      <AreaChart
        points={profile.map(({ distanceM, altM }) => ({ x: distanceM, y: altM / lengthM }))}
        color={colors.accent}
        summary={`Elevation along the route, between ${formatLength(Math.min(...altitudesM))} and ${formatLength(Math.max(...altitudesM))}`}
        tickUnit={TICK_UNITS[locale.units]}
        formatTick={(altitude) => formatNumber(altitude, locale)}
        startLabel="Start"
        endLabel="Finish"
      />
    </TitledCard>
  );
}
