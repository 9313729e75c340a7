import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ICON_FONTS } from './components/Icon';
import { type Dependencies, DependenciesContext } from './contexts/DependenciesContext';
import { AppThemeProvider } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { useStore } from './hooks/useStore';
import { DiaryLoader } from './navigation/DiaryLoader';

const FONTS = { Montserrat_400Regular, Montserrat_600SemiBold, Montserrat_700Bold, ...ICON_FONTS };

export function App(dependencies: Dependencies): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const { status } = useStore(dependencies.diaryManager.state);
  // This runs above the error boundary, so that the splash screen never covers its message.
  useEffect(() => {
    if (areFontsSettled && status !== 'closed') hideSplashScreen();
  }, [areFontsSettled, status]);

  if (!areFontsSettled) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <AppThemeProvider>
              <ErrorBoundary>
                <ToastProvider>
                  <DiaryLoader />
                </ToastProvider>
              </ErrorBoundary>
            </AppThemeProvider>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
