import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Highlight } from '@/components/Card';
import { useBottomPadding } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';
import { RecapBackground } from './RecapBackground';
import { RecapStory } from './RecapStory';

export function RecapScreen({ navigation, route }: ScreenProps<'Recap'>): ReactNode {
  const { year } = route.params;
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <Highlight>
      <StatusBar style="light" />
      <RecapBackground style={{ flex: 1, paddingTop: top, paddingBottom }}>
        <RecapStory
          key={year}
          year={year}
          onYearChange={(nextYear) => navigation.setParams({ year: nextYear })}
        />
      </RecapBackground>
    </Highlight>
  );
}
