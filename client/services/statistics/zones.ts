import type { Orm } from '@/db/database';
import {
  type DatedHistogram,
  getHighestRecordedHr,
  listHistograms,
} from '@/db/statisticsRepository';
import { groupBy, sumBy } from '@/lib/collections';
import { calculateZoneSeconds, type MaxHrInputs, resolveMaxHr, ZONES } from '@/lib/heartRate/zones';
import { type BucketWindow, getBucketStart } from '@/lib/statistics/buckets';
import { getYear } from '@/lib/time';
import type { Settings } from '@/types/settings';
import type { WorkoutFilter } from '@/types/workout';

export type HrSettings = Pick<Settings, 'birthYear' | 'maxHrOverride'>;

export async function loadMaxHrInputs(
  orm: Orm,
  { birthYear, maxHrOverride }: HrSettings,
): Promise<MaxHrInputs> {
  return { birthYear, maxHrOverride, highestRecordedHr: await getHighestRecordedHr(orm) };
}

/** Returns an empty array when no maximum heart rate is known. */
export function calculateWorkoutZones(
  { localDate, hrHistogram }: DatedHistogram,
  inputs: MaxHrInputs,
): number[] {
  const maxHr = resolveMaxHr(inputs, getYear(localDate));
  return maxHr ? calculateZoneSeconds(hrHistogram, maxHr.bpm) : [];
}

/** Returns the seconds by zone index, then by bucket index. */
export async function loadZoneHistory(
  orm: Orm,
  filter: WorkoutFilter,
  { size, starts, dateRange }: BucketWindow,
  settings: HrSettings,
): Promise<number[][]> {
  const inputs = await loadMaxHrInputs(orm, settings);
  const histograms = await listHistograms(orm, { ...filter, dateRange });
  const histogramsByBucket = groupBy(histograms, ({ localDate }) =>
    getBucketStart(localDate, size),
  );
  const buckets = starts.map((start) =>
    (histogramsByBucket.get(start) ?? []).map((histogram) =>
      calculateWorkoutZones(histogram, inputs),
    ),
  );
  return ZONES.map((_, zoneIndex) =>
    buckets.map((workoutZones) =>
      sumBy(workoutZones, (zoneSeconds) => zoneSeconds[zoneIndex] ?? 0),
    ),
  );
}
