import type { PersonalRecord } from '@/types/personalRecord';
import { RECORD_DISTANCES } from '../route/bestEfforts';
import type { Locale } from './numbers';
import { formatDistance, formatDuration, formatShortLength } from './quantities';
import type { LabelledQuantity } from './workoutFigures';

export function formatRecord(record: PersonalRecord, locale: Locale): LabelledQuantity {
  switch (record.kind) {
    case 'fastest': {
      const distance = RECORD_DISTANCES.find(({ distanceM }) => distanceM === record.distanceM);
      return {
        label: `Fastest ${distance?.label ?? 'effort'}`,
        value: formatDuration(record.durationSec),
      };
    }
    case 'distanceM':
      return {
        label: 'Longest distance',
        ...formatDistance(record.value, record.activityType, locale),
      };
    case 'durationSec':
      return { label: 'Longest time', value: formatDuration(record.value) };
    case 'climbM':
      return { label: 'Biggest climb', ...formatShortLength(record.value, locale) };
  }
}
