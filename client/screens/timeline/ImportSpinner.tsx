import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { IconCircle } from '@/components/Icon';
import { SPACING } from '@/constants/theme';
import { useImportState } from '@/hooks/useHealthImport';

// The delay keeps the spinner from flashing when the health store answers at once.
const DELAYED_FADE_IN = FadeIn.delay(400);

const Corner = styled(Animated.View)`
  position: absolute;
  right: ${SPACING.gutter}px;
  bottom: ${SPACING.gutter}px;
  pointer-events: none;
`;

/** Floats over the rows while the health store is being read. */
export function ImportSpinner(): ReactNode {
  const { colors } = useTheme();
  if (useImportState() !== 'readingWorkouts') return null;
  return (
    <Corner entering={DELAYED_FADE_IN}>
      <IconCircle $color="accent">
        <ActivityIndicator accessibilityLabel="Checking for workouts" color={colors.onAccent} />
      </IconCircle>
    </Corner>
  );
}
