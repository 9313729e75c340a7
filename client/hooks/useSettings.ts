import { useDiary } from '@/contexts/DiaryContext';
import type { Locale } from '@/lib/format/numbers';
import type { HrSettings } from '@/services/statistics/zones';
import type { Settings } from '@/types/settings';
import { type Mutation, useDiaryMutation } from './useDiaryQuery';
import { useStoreValue } from './useStore';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStoreValue(useDiary().settings, (settings) => settings[key]);
}

export function useLocale(): Locale {
  const { region } = useDiary().adapters;
  const units = useSetting('units');
  return { ...region, units };
}

export function useHrSettings(): HrSettings {
  const birthYear = useSetting('birthYear');
  const maxHrOverride = useSetting('maxHrOverride');
  return { birthYear, maxHrOverride };
}

export function useUpdateSettings(): Mutation<Partial<Settings>> {
  return useDiaryMutation(({ settings }, changes) => settings.updateSettings(changes));
}
