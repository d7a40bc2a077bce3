import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { THEMES } from './palettes';
import { ThemeContext } from './themeContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { systemUi } = useAdapters();
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  useLayoutEffect(() => {
    systemUi.applyTheme(preference, theme.colors.background);
  }, [systemUi, preference, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
