import type { ReactNode } from 'react';
import { Figure } from '@/components/Figure';
import { IconLabel } from '@/components/IconLabel';
import { Column, WrappingRow } from '@/components/Layout';
import { Text } from '@/components/Text';
import { ACTIVITIES } from '@/constants/activities';
import { useToday } from '@/contexts/TodayContext';
import { useLocale } from '@/hooks/useSettings';
import { formatBucketName, formatProgressValue } from '@/lib/format/progress';
import { findHeadline, type ProgressSeries } from '@/lib/statistics/progress';
import { joinParts } from '@/lib/text';

function ChangeLabel({
  changePercent,
  series: { metric, size },
}: {
  changePercent: number;
  series: ProgressSeries;
}): ReactNode {
  if (changePercent === 0)
    return <IconLabel icon="minus" label={`Same as ${size} before`} variant="captionStrong" />;
  const isUp = changePercent > 0;
  const words =
    metric === 'pace'
      ? { up: 'faster than', down: 'slower than' }
      : { up: 'up on', down: 'down on' };
  return (
    <IconLabel
      icon={isUp ? 'arrow-up-right' : 'arrow-down-right'}
      label={`${Math.abs(changePercent)}% ${isUp ? words.up : words.down} ${size} before`}
      variant="captionStrong"
      color={isUp && metric !== 'avgHr' ? 'success' : 'textMuted'}
    />
  );
}

export function ProgressSummary({ series }: { series: ProgressSeries }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const headline = findHeadline(series, today);
  if (!headline) return null;
  const { bucketStart, value, changePercent } = headline;
  const activityLabel = series.metric === 'pace' && ACTIVITIES[series.paceActivityType].label;
  return (
    <Column>
      <Figure variant="display" {...formatProgressValue(value, series, locale)} />
      <WrappingRow $gap={8} $justify="space-between">
        <Text variant="caption" color="textMuted">
          {joinParts([formatBucketName(bucketStart, series.size, today, locale), activityLabel])}
        </Text>
        {changePercent !== null && <ChangeLabel changePercent={changePercent} series={series} />}
      </WrappingRow>
    </Column>
  );
}
