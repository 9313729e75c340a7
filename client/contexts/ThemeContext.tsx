import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import styled, { ThemeProvider } from 'styled-components/native';
import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { useStore, useStoreValue } from '@/hooks/useStore';
import { createStore, type ReadonlyStore } from '@/lib/store';
import type { ThemePreference } from '@/types/settings';
import { useDependencies } from './DependenciesContext';

const CLOSED_DIARY_SETTINGS: ReadonlyStore<{ theme: ThemePreference }> = createStore({
  theme: 'system',
});

const Background = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const diaryState = useStore(useDependencies().diaryManager.state);
  const settings = diaryState.status === 'open' ? diaryState.diary.settings : CLOSED_DIARY_SETTINGS;
  const preference = useStoreValue(settings, ({ theme }) => theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Background>{children}</Background>
    </ThemeProvider>
  );
}
