import { type ReactNode, useState } from 'react';
import { LinkButton } from '@/components/Button';
import { TitledCard } from '@/components/Card';
import { TableCell } from '@/components/charts/TableCell';
import { Fill, Row } from '@/components/Layout';
import { Bar } from '@/components/Progress';
import { useLocale } from '@/hooks/useSettings';
import { formatNumber } from '@/lib/format/numbers';
import { formatHeartRate, formatPace, joinQuantity } from '@/lib/format/quantities';
import { METRES_PER_UNIT, usesSpeed } from '@/lib/pace';
import type { Split } from '@/lib/route/splits';
import { joinParts } from '@/lib/text';
import type { ActivityType } from '@/types/activity';

const COLLAPSED_COUNT = 5;
const NUMBER_WIDTH = 30;
const PACE_WIDTH = 44;
const HEART_RATE_WIDTH = 58;

export function SplitsCard({
  splits,
  activityType,
}: {
  splits: Split[];
  activityType: ActivityType;
}): ReactNode {
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  // A route whose points share one timestamp has no pace to show.
  if (splits.length < 2 || splits.some(({ durationSec }) => durationSec <= 0)) return null;

  const unitLengthM = METRES_PER_UNIT[locale.units];
  const bestPaceSecPerM = Math.min(
    ...splits.map(({ durationSec, distanceM }) => durationSec / distanceM),
  );
  const hasHeartRate = splits.some(({ avgHr }) => avgHr !== null);
  const paceHeading = joinParts(
    [!usesSpeed(activityType) && 'Pace', formatPace(bestPaceSecPerM, activityType, locale).unit],
    ' ',
  );
  const toggleButton = splits.length > COLLAPSED_COUNT && (
    <LinkButton
      label={isExpanded ? 'Show fewer' : 'Show all'}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  function renderSplit({ distanceM, durationSec, avgHr }: Split, index: number): ReactNode {
    const isPartial = distanceM < unitLengthM - 1;
    const label = isPartial ? formatNumber(distanceM / unitLengthM, locale, 2) : String(index + 1);
    const paceSecPerM = durationSec / distanceM;
    const pace = formatPace(paceSecPerM, activityType, locale);
    const heartRate = avgHr !== null && joinQuantity(formatHeartRate(avgHr));
    return (
      <Row
        key={index}
        accessible
        role="group"
        aria-label={joinParts([`Split ${label}`, joinQuantity(pace), heartRate], ', ')}
        $gap={4}
      >
        <TableCell width={NUMBER_WIDTH} variant="caption" color="textMuted">
          {label}
        </TableCell>
        <TableCell width={PACE_WIDTH}>{pace.value}</TableCell>
        <Fill>
          <Bar fraction={bestPaceSecPerM / paceSecPerM} />
        </Fill>
        {hasHeartRate && (
          <TableCell width={HEART_RATE_WIDTH} align="right" variant="caption" color="textMuted">
            {heartRate}
          </TableCell>
        )}
      </Row>
    );
  }

  return (
    <TitledCard icon="flag" title="Splits" accessory={toggleButton}>
      <Row aria-hidden $gap={4}>
        <TableCell width={NUMBER_WIDTH} color="textMuted">
          {locale.units}
        </TableCell>
        <TableCell width={PACE_WIDTH * 3} color="textMuted">
          {paceHeading}
        </TableCell>
      </Row>
      {(isExpanded ? splits : splits.slice(0, COLLAPSED_COUNT)).map(renderSplit)}
    </TitledCard>
  );
}
