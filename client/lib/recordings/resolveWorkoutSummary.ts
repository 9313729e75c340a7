import type { RecordingTotals } from '@/types/recording';
import type { Corrections, Recording, WorkoutSummary } from '@/types/workout';
import { calculateAverageBpm, getMaxBpm } from '../heartRate/histogram';
import { getWeekStart, MS_PER_SEC, toLocalDate } from '../time';

export const NO_CORRECTIONS: Corrections = {
  correctedActivityType: null,
  correctedDurationSec: null,
  correctedDistanceM: null,
};

export function hasCorrections(corrections: Corrections): boolean {
  const { correctedActivityType, correctedDurationSec, correctedDistanceM } = corrections;
  return (correctedActivityType ?? correctedDurationSec ?? correctedDistanceM) !== null;
}

/** Takes each total from the first source that has it. */
export function mergeTotals(sources: readonly RecordingTotals[]): RecordingTotals {
  const findTotal = (key: keyof RecordingTotals): number | null =>
    sources.find((source) => source[key] !== null)?.[key] ?? null;
  return {
    distanceM: findTotal('distanceM'),
    energyKcal: findTotal('energyKcal'),
    avgHr: findTotal('avgHr'),
    maxHr: findTotal('maxHr'),
  };
}

/** Live recordings first; then device totals, a route, and the first imported. */
function comparePriority(a: Recording, b: Recording): number {
  return (
    Number(a.isRemoved) - Number(b.isRemoved) ||
    Number(b.hasDeviceTotals) - Number(a.hasDeviceTotals) ||
    Number(b.routePointCount > 0) - Number(a.routePointCount > 0) ||
    a.id - b.id
  );
}

function findMostSampled(
  recordings: readonly Recording[],
  countKey: 'routePointCount' | 'hrSampleCount',
): Recording | undefined {
  return recordings
    .filter((recording) => recording[countKey] > 0)
    .sort((a, b) => b[countKey] - a[countKey] || a.id - b.id)[0];
}

/** Derives the figures of a workout from its recordings and the user's corrections. */
export function resolveWorkoutSummary(
  recordings: readonly Recording[],
  corrections: Corrections,
): WorkoutSummary {
  const ranked = [...recordings].sort(comparePriority);
  const [primary] = ranked;
  if (!primary) throw new RangeError('recordings must not be empty');

  const totals = mergeTotals(ranked);
  const routeRecording = findMostSampled(ranked, 'routePointCount');
  const hrRecording = findMostSampled(ranked, 'hrSampleCount');
  const hrHistogram = hrRecording?.hrHistogram ?? null;
  const recordedType = ranked.find(({ activityType }) => activityType !== 'other')?.activityType;
  const firstImported = ranked.reduce((first, other) => (other.id < first.id ? other : first));
  const { utcOffsetSec } = ranked.find(({ hasSourceOffset }) => hasSourceOffset) ?? firstImported;
  const localDate = toLocalDate(primary.start, utcOffsetSec);
  const durationSec = corrections.correctedDurationSec ?? primary.durationSec;

  return {
    activityType: corrections.correctedActivityType ?? recordedType ?? 'other',
    start: primary.start,
    // A manual entry has no measured end, so its end follows a corrected duration.
    end: primary.origin === 'manual' ? primary.start + durationSec * MS_PER_SEC : primary.end,
    utcOffsetSec,
    localDate,
    weekStart: getWeekStart(localDate),
    durationSec,
    distanceM:
      corrections.correctedDistanceM === 0
        ? null
        : (corrections.correctedDistanceM ??
          totals.distanceM ??
          routeRecording?.routeDistanceM ??
          null),
    energyKcal: totals.energyKcal,
    avgHr: totals.avgHr ?? (hrHistogram && calculateAverageBpm(hrHistogram)),
    maxHr: totals.maxHr ?? (hrHistogram && getMaxBpm(hrHistogram)),
    deletedInHealth: recordings.every(({ isRemoved }) => isRemoved),
    routeRecordingId: routeRecording?.id ?? null,
    hrRecordingId: hrRecording?.id ?? null,
    hrHistogram,
  };
}
