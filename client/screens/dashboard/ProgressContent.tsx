import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/Chip';
import { WrappingRow } from '@/components/Layout';
import { ChoiceSheet } from '@/components/MenuSheet';
import { PageStepper } from '@/components/PageStepper';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';
import { useToday } from '@/contexts/TodayContext';
import { listBucketSums } from '@/db/statisticsRepository';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocale } from '@/hooks/useSettings';
import { useFirstWorkoutDate } from '@/hooks/useStatistics';
import { formatDateSpan, formatMonth } from '@/lib/format/dates';
import { BUCKET_COUNT, getBucketWindow } from '@/lib/statistics/buckets';
import { buildProgressSeries } from '@/lib/statistics/progress';
import { addDays } from '@/lib/time';
import { BucketControl } from './CardControls';
import { CardEmptyState } from './CardEmptyState';
import { ProgressChart } from './ProgressChart';
import { ProgressSummary } from './ProgressSummary';
import type { CardContentProps } from './types';

const METRIC_OPTIONS = {
  distance: { value: 'distance', label: 'Distance', icon: 'map' },
  duration: { value: 'duration', label: 'Duration', icon: 'clock' },
  pace: { value: 'pace', label: 'Pace', icon: 'wind' },
  count: { value: 'count', label: 'Workouts', icon: 'hash' },
  avgHr: { value: 'avgHr', label: 'Heart rate', subtitle: 'Average', icon: 'heart' },
} as const;

function ProgressPages({
  card: { metric, bucket },
  filter,
}: Omit<CardContentProps, 'onChange'>): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const firstDate = useFirstWorkoutDate().data ?? today;
  const [pageIndex, setPageIndex] = useState(0);
  const bucketWindow = getBucketWindow(today, bucket, pageIndex);
  const query = useDiaryQuery(['progress', filter, bucketWindow, metric], async (orm) =>
    buildProgressSeries(await listBucketSums(orm, filter, bucketWindow), bucketWindow, metric),
  );

  const { from, until } = bucketWindow.dateRange;
  const lastDate = addDays(until, -1);
  const rangeLabel =
    bucket === 'week'
      ? formatDateSpan(from, lastDate, today, locale)
      : `${formatMonth(from, 'short')} – ${formatMonth(lastDate, 'short')}`;
  const hasEarlier = firstDate < from;

  return (
    <>
      <QueryContent isInline query={query} skeletonHeights={[56, 170]}>
        {(series) =>
          series.points.every(({ value }) => value === null) ? (
            <CardEmptyState
              message={`No ${METRIC_OPTIONS[metric].label.toLowerCase()} recorded in these ${BUCKET_COUNT} ${bucket}s.`}
            />
          ) : (
            <>
              <ProgressSummary series={series} />
              <ProgressChart series={series} />
            </>
          )
        }
      </QueryContent>
      {(hasEarlier || pageIndex > 0) && (
        <PageStepper
          unitName={`${BUCKET_COUNT} ${bucket}s`}
          fill="surfaceRaised"
          onPrevious={hasEarlier ? () => setPageIndex(pageIndex + 1) : undefined}
          onNext={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
        >
          <Text variant="captionStrong" color="textMuted" align="center">
            {rangeLabel}
          </Text>
        </PageStepper>
      )}
    </>
  );
}

export function ProgressContent({ card, filter, onChange }: CardContentProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const { label } = METRIC_OPTIONS[card.metric];
  return (
    <>
      <WrappingRow $justify="space-between">
        <Chip
          kind="menu"
          label={label}
          accessibilityLabel={`Metric: ${label}`}
          onPress={() => setIsChoosing(true)}
        />
        <BucketControl card={card} onChange={onChange} />
      </WrappingRow>
      <ProgressPages key={card.bucket} card={card} filter={filter} />
      {isChoosing && (
        <ChoiceSheet
          title="Metric"
          options={Object.values(METRIC_OPTIONS)}
          value={card.metric}
          onChange={(metric) => onChange({ metric })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
