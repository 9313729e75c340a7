import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/Button';
import type { FilterProps } from '@/components/filters/types';
import { TabHeader } from '@/components/Header';
import { MenuSheet } from '@/components/MenuSheet';
import { useDiary } from '@/contexts/DiaryContext';
import { useToast } from '@/contexts/ToastContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMonthWorkouts } from '@/hooks/useWorkouts';
import { getMonthStart } from '@/lib/time';

interface TimelineHeaderProps extends FilterProps {
  hasWorkouts: boolean;
  onSelect: () => void;
}

export function TimelineHeader({
  filter,
  onChange,
  hasWorkouts,
  onSelect,
}: TimelineHeaderProps): ReactNode {
  const { adapters, healthImporter } = useDiary();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Loading the current month here lets the calendar open complete in its first render.
  useMonthWorkouts(filter, getMonthStart(useToday()));

  async function refreshWorkouts(): Promise<void> {
    const { state } = await healthImporter.importWorkouts();
    if (state === 'complete') showToast('Your timeline is up to date.');
  }

  return (
    <TabHeader title="Timeline">
      {hasWorkouts && (
        <IconButton
          icon="search"
          label="Search"
          onPress={() => onChange({ ...filter, searchText: '' })}
        />
      )}
      {hasWorkouts && (
        <IconButton
          icon="calendar"
          label="Calendar"
          onPress={() => navigation.navigate('Calendar', { filter })}
        />
      )}
      <IconButton icon="plus" label="Add" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet
          title="Add to your diary"
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              icon: 'edit-3',
              title: 'Add a workout',
              subtitle: 'For a day without your watch',
              onPress: () => navigation.navigate('ManualWorkout'),
            },
            {
              icon: 'download',
              title: 'Import files',
              subtitle: 'GPX, TCX, FIT or a zip of them',
              onPress: () => navigation.navigate('FileImport'),
            },
            {
              icon: 'refresh-cw',
              title: 'Refresh',
              subtitle: `Check ${adapters.healthStore.displayName} for new workouts`,
              onPress: () => void refreshWorkouts(),
            },
            hasWorkouts && {
              icon: 'tag',
              title: 'Tag several workouts',
              subtitle: 'Select them, or all that match',
              onPress: onSelect,
            },
          ]}
        />
      )}
    </TabHeader>
  );
}
