import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { TitledCard } from '@/components/Card';
import { AreaChart } from '@/components/charts/AreaChart';
import { IconLabel } from '@/components/IconLabel';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useSettings';
import { sumValues } from '@/lib/collections';
import { formatClockTime } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/quantities';
import type { WorkoutDetail } from '@/services/workouts/loadWorkoutDetail';
import type { Timestamp } from '@/types/time';
import { ZoneBars } from './ZoneBars';

export function HeartRateCard({ detail }: { detail: WorkoutDetail }): ReactNode {
  const { heartRate, recordings, workout } = detail;
  const locale = useLocale();
  const { zoneColors } = useTheme();
  if (!heartRate) {
    const isPending = recordings.some(
      ({ hasPendingDetails, isRemoved }) => hasPendingDetails && !isRemoved,
    );
    return (
      <TitledCard icon="heart" title="Heart rate">
        <Text variant="small" color="textMuted">
          {isPending ? 'Not imported yet' : 'No heart rate data'}
        </Text>
      </TitledCard>
    );
  }

  const { curve, maxHr, zoneSeconds, effort } = heartRate;
  const bpms = curve.map(({ bpm }) => Math.round(bpm));
  const isApproximate = recordings.some(
    ({ id, isHrApproximate }) => id === workout.hrRecordingId && isHrApproximate,
  );
  const measuredSec = sumValues(zoneSeconds);
  const formatTime = (time: Timestamp | undefined): string =>
    formatClockTime(time ?? workout.start, workout.utcOffsetSec, locale);

  return (
    <TitledCard
      icon="heart"
      title="Heart rate"
      accessory={maxHr.isEstimated ? `Max ${maxHr.bpm}, estimated` : `Your max ${maxHr.bpm}`}
    >
      <Text variant="small" color="textMuted">
        <Text variant="smallStrong">{effort.headline}</Text> {effort.comparison}
      </Text>
      {curve.length > 1 && (
        <AreaChart
          points={curve.map(({ time, bpm }) => ({ x: time - workout.start, y: bpm }))}
          color={zoneColors[5]}
          summary={`Heart rate over time, between ${Math.min(...bpms)} and ${Math.max(...bpms)} bpm`}
          tickUnit={10}
          formatTick={String}
          startLabel={formatTime(curve[0]?.time)}
          endLabel={formatTime(curve.at(-1)?.time)}
        />
      )}
      <ZoneBars zoneSeconds={zoneSeconds} />
      {measuredSec < workout.durationSec / 2 && (
        <IconLabel
          icon="info"
          label={`Heart rate covers only ${formatDuration(measuredSec)} of ${formatDuration(workout.durationSec)}.`}
        />
      )}
      {isApproximate && (
        <IconLabel
          icon="info"
          label="Approximate: your phone kept only a summary of this heart rate."
        />
      )}
    </TitledCard>
  );
}
