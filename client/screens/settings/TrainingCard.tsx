import type { ReactNode } from 'react';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/contexts/TodayContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useHrSettings, useLocale, useSetting } from '@/hooks/useSettings';
import { formatCount } from '@/lib/format/numbers';
import { type MaxHrInputs, resolveMaxHr } from '@/lib/heartRate/zones';
import { getYear } from '@/lib/time';
import { loadMaxHrInputs } from '@/services/statistics/zones';

function describeMaxHr(inputs: MaxHrInputs, year: number): string {
  const maxHr = resolveMaxHr(inputs, year);
  if (!maxHr) return 'Not set';
  if (maxHr.isEstimated) return `${maxHr.bpm} bpm, estimated from your workouts`;
  return inputs.maxHrOverride === null ? `${maxHr.bpm} bpm, from your age` : `${maxHr.bpm} bpm`;
}

export function TrainingCard(): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const today = useToday();
  const streakTarget = useSetting('streakTarget');
  const hrSettings = useHrSettings();
  const { data: maxHrInputs } = useDiaryQuery(['maxHrInputs', hrSettings], (orm) =>
    loadMaxHrInputs(orm, hrSettings),
  );
  const openEditor = (): void => navigation.navigate('TrainingSettings');
  return (
    <ListCard>
      <ListRow
        icon="zap"
        title="Streak target"
        subtitle={`${formatCount(streakTarget, 'workout', locale)} a week`}
        onPress={openEditor}
      />
      <ListRow
        icon="user"
        title="Birth year"
        subtitle={String(hrSettings.birthYear ?? 'Not set')}
        onPress={openEditor}
      />
      <ListRow
        icon="heart"
        title="Maximum heart rate"
        subtitle={maxHrInputs && describeMaxHr(maxHrInputs, getYear(today))}
        onPress={openEditor}
      />
    </ListCard>
  );
}
