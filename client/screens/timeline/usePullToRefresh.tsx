import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useDiary } from '@/contexts/DiaryContext';
import { useImportState } from '@/hooks/useHealthImport';

/** Returns the control that runs the import. It stops spinning once the workouts are listed. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { healthImporter } = useDiary();
  const { colors } = useTheme();
  const importState = useImportState();
  const [isPulled, setIsPulled] = useState(false);

  async function refreshWorkouts(): Promise<void> {
    setIsPulled(true);
    await healthImporter.importWorkouts();
    setIsPulled(false);
  }

  return (
    <RefreshControl
      refreshing={isPulled && importState !== 'readingDetails'}
      onRefresh={() => void refreshWorkouts()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.sheet}
    />
  );
}
