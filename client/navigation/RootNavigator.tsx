import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { ConfirmationProvider } from '@/contexts/ConfirmationContext';
import { useReloadDuringImport } from '@/hooks/useHealthImport';
import { useSetting } from '@/hooks/useSettings';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { FileImportScreen } from '@/screens/fileImport/FileImportScreen';
import { MediaArchiveScreen } from '@/screens/media/MediaArchiveScreen';
import { MediaViewerScreen } from '@/screens/media/MediaViewerScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { RecapScreen } from '@/screens/recap/RecapScreen';
import { RecordsScreen } from '@/screens/records/RecordsScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TrainingSettingsScreen } from '@/screens/settings/TrainingSettingsScreen';
import { StreakScreen } from '@/screens/streak/StreakScreen';
import { WeekScreen } from '@/screens/streak/WeekScreen';
import { TagsScreen } from '@/screens/tags/TagsScreen';
import { VenueScreen } from '@/screens/venue/VenueScreen';
import { VenueEditorScreen } from '@/screens/venueEditor/VenueEditorScreen';
import { RouteMapScreen } from '@/screens/workout/RouteMapScreen';
import { WorkoutScreen } from '@/screens/workout/WorkoutScreen';
import { ManualWorkoutScreen } from '@/screens/workoutEditor/ManualWorkoutScreen';
import { NoteEditorScreen } from '@/screens/workoutEditor/NoteEditorScreen';
import { WorkoutCorrectionScreen } from '@/screens/workoutEditor/WorkoutCorrectionScreen';
import type { RootStackParams } from '@/types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

// These rise like modals but stay in the stack: a native modal would cover dialogs and toasts.
const MODAL_OPTIONS = {
  animationDuration: 300,
  gestureEnabled: false,
} as const;

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  // Unlike the default transition, this slide ignores the system's reduced-motion setting.
  const modalAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  useReloadDuringImport();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme}>
      <ConfirmationProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboardingComplete ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Calendar" component={CalendarScreen} />
              <Stack.Screen name="Week" component={WeekScreen} />
              <Stack.Screen name="Workout" component={WorkoutScreen} />
              <Stack.Screen name="Streak" component={StreakScreen} />
              <Stack.Screen name="Venue" component={VenueScreen} />
              <Stack.Screen name="Tags" component={TagsScreen} />
              <Stack.Screen name="Records" component={RecordsScreen} />
              <Stack.Screen name="MediaArchive" component={MediaArchiveScreen} />
              <Stack.Screen name="FileImport" component={FileImportScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Group screenOptions={{ ...MODAL_OPTIONS, animation: modalAnimation }}>
                <Stack.Screen name="RouteMap" component={RouteMapScreen} />
                <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
                <Stack.Screen name="WorkoutCorrection" component={WorkoutCorrectionScreen} />
                <Stack.Screen name="ManualWorkout" component={ManualWorkoutScreen} />
                <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
                <Stack.Screen name="VenueEditor" component={VenueEditorScreen} />
                <Stack.Screen name="Recap" component={RecapScreen} />
                <Stack.Screen name="TrainingSettings" component={TrainingSettingsScreen} />
              </Stack.Group>
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          <Stack.Screen name="Backup" component={BackupScreen} />
        </Stack.Navigator>
      </ConfirmationProvider>
    </NavigationContainer>
  );
}
