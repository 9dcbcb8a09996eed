import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DEFAULT_THEME_NAME } from '../domain/settings';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStores';
import { themes } from '../theme/themes';

/** Applies `settings.theme` to Paper, the status bar and native UI. */
export function ThemeProvider({ children }) {
  const { appearance } = useServices();
  const themeName = useStoreState('settings', (settings) => settings?.theme ?? DEFAULT_THEME_NAME);
  const systemTheme = useColorScheme() === 'light' ? themes.light : themes.dark;
  const theme = themeName === 'system' ? systemTheme : themes[themeName];

  useEffect(() => {
    appearance.setThemeName(themeName);
  }, [appearance, themeName]);

  useEffect(() => {
    appearance.setBackgroundColor(theme.colors.background);
  }, [appearance, theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
