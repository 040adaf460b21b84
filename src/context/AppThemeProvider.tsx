import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme, lightTheme, type Appearance } from '../styles/theme';

interface AppThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function AppThemeProvider({
  appearance,
  children,
}: AppThemeProviderProps) {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const isDark = colorScheme === 'dark';

  // PaperProvider is not used because it bundles the Material Design icon font.
  return (
    <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
