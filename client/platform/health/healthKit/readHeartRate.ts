import {
  queryQuantitySamples,
  type FilterForSamples,
  type QuantitySample,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import { selectHeartRateSource, type SourcedHrSample, type TimeInterval } from '../details';
import type { HeartRateResult } from '../types';
import { HEART_RATE_TYPE } from './access';

const MAX_SAMPLE_GAP_MS = 30_000;

function querySamples(filter: FilterForSamples): Promise<readonly QuantitySample[]> {
  return queryQuantitySamples(HEART_RATE_TYPE, {
    filter,
    limit: 0,
    ascending: true,
    unit: 'count/min',
  });
}

/** HealthKit condenses an old workout's samples into a few that each span several minutes. */
function expandSample(sample: QuantitySample, interval: TimeInterval): SourcedHrSample[] {
  const start = Math.max(sample.startDate.getTime(), interval.start);
  const end = Math.min(sample.endDate.getTime(), interval.end);
  if (end < start) return [];
  const pointCount = Math.max(1, Math.ceil((end - start) / MAX_SAMPLE_GAP_MS));
  return Array.from({ length: pointCount }, (_, index) => ({
    time: start + index * MAX_SAMPLE_GAP_MS,
    bpm: Math.round(sample.quantity),
    sourceId: sample.sourceRevision.source.bundleIdentifier,
    isApproximate: pointCount > 1,
  }));
}

export async function readHeartRate(workout: WorkoutProxyTyped): Promise<HeartRateResult> {
  const { startDate, endDate } = workout;
  const interval = { start: startDate.getTime(), end: endDate.getTime() };
  const linkedSamples = await querySamples({ workout });
  // Many apps save a workout without linking the samples that were recorded during it.
  const samples =
    linkedSamples.length > 0 ? linkedSamples : await querySamples({ date: { startDate, endDate } });
  return selectHeartRateSource(
    samples.flatMap((sample) => expandSample(sample, interval)),
    interval,
  );
}
