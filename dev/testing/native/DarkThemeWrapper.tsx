import { ThemeProvider } from 'styled-components/native';
import { DARK_THEME } from '@/constants/theme';

export function DarkThemeWrapper({ children }) {
  return <ThemeProvider theme={DARK_THEME}>{children}</ThemeProvider>;
}
