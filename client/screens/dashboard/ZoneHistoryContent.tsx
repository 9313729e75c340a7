import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { TableCell } from '@/components/charts/TableCell';
import { Column, Fill, Row } from '@/components/Layout';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';
import { useToday } from '@/contexts/TodayContext';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useHrSettings, useLocale } from '@/hooks/useSettings';
import { sumValues } from '@/lib/collections';
import { formatBucketTick } from '@/lib/format/progress';
import { formatRoundedDuration } from '@/lib/format/quantities';
import { ZONES } from '@/lib/heartRate/zones';
import { BUCKET_COUNT, getBucketWindow } from '@/lib/statistics/buckets';
import { joinParts } from '@/lib/text';
import { loadZoneHistory } from '@/services/statistics/zones';
import { BucketControl } from './CardControls';
import { CardEmptyState } from './CardEmptyState';
import type { CardContentProps } from './types';

const MAX_BAR_HEIGHT = 32;
const MIN_BAR_HEIGHT = 2;
const CODE_WIDTH = 22;
const TOTAL_WIDTH = 62;
/** From the highest zone down, without rest. */
const ZONE_INDEXES = [5, 4, 3, 2, 1] as const;

const Bars = styled(Row)`
  flex: 1;
  height: ${MAX_BAR_HEIGHT}px;
`;

const ZoneBar = styled.View`
  flex: 1;
  border-radius: 4px;
`;

/** One labelled row of bars for each zone, so that the chart reads without colour. */
export function ZoneHistoryContent({ card, filter, onChange }: CardContentProps): ReactNode {
  const locale = useLocale();
  const { zoneColors } = useTheme();
  const hrSettings = useHrSettings();
  const bucketWindow = getBucketWindow(useToday(), card.bucket);
  const query = useDiaryQuery(['zoneHistory', filter, bucketWindow, hrSettings], (orm) =>
    loadZoneHistory(orm, filter, bucketWindow, hrSettings),
  );
  const isEstimated = hrSettings.maxHrOverride === null && hrSettings.birthYear === null;
  const rangeLabel = `${BUCKET_COUNT} ${card.bucket}s`;

  function renderHistory(history: number[][]): ReactNode {
    const longestSec = Math.max(...history.slice(1).flat());
    if (longestSec === 0)
      return <CardEmptyState message={`No time in heart rate zones in the last ${rangeLabel}.`} />;
    const getHeight = (seconds: number): number =>
      seconds === 0 ? 0 : Math.max((seconds / longestSec) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
    const formatTime = (seconds: number): string => formatRoundedDuration(seconds, locale);

    return (
      <Column $gap={6}>
        {ZONE_INDEXES.map((zoneIndex) => {
          const { code, name } = ZONES[zoneIndex];
          const bucketSeconds = history[zoneIndex] ?? [];
          const total = formatTime(sumValues(bucketSeconds));
          const summary = `${code} ${name}: ${total} in ${rangeLabel}. Oldest first: ${bucketSeconds.map(formatTime).join(', ')}`;
          return (
            <Row key={code} accessible role="img" aria-label={summary} $gap={4} $align="flex-end">
              <TableCell width={CODE_WIDTH}>{code}</TableCell>
              <Bars $gap={3} $align="flex-end">
                {bucketSeconds.map((seconds, index) => (
                  <ZoneBar
                    key={index}
                    style={{ height: getHeight(seconds), backgroundColor: zoneColors[zoneIndex] }}
                  />
                ))}
              </Bars>
              <TableCell width={TOTAL_WIDTH} align="right" isTabular={false}>
                {total}
              </TableCell>
            </Row>
          );
        })}
        <Row aria-hidden $gap={4}>
          <TableCell width={CODE_WIDTH} />
          <Fill>
            <Text variant="caption" color="textMuted">
              {formatBucketTick(bucketWindow.dateRange.from, card.bucket, locale)}
            </Text>
          </Fill>
          <Text variant="caption" color="textMuted">
            Now
          </Text>
          <TableCell width={TOTAL_WIDTH} />
        </Row>
      </Column>
    );
  }

  return (
    <>
      <Row $gap={8}>
        <Fill>
          <Text variant="caption" color="textMuted">
            {joinParts([`Last ${rangeLabel}`, isEstimated && 'estimated'])}
          </Text>
        </Fill>
        <BucketControl card={card} onChange={onChange} />
      </Row>
      <QueryContent isInline query={query} skeletonHeights={[206]}>
        {renderHistory}
      </QueryContent>
    </>
  );
}
