import { useFonts } from 'expo-font';
import { type ReactElement, useEffect } from 'react';

import { type AppProps, AppProviders } from '@/AppProviders';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { AppNavigator } from '@/navigation/AppNavigator';
import { FONT_FILES } from '@/themes/fonts';

export function App({ adapters, apiUrl }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // If the fonts fail to load, text falls back to the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      adapters.systemUi.hideSplashScreen();
    }
  }, [adapters, isReady]);

  return (
    <AppProviders adapters={adapters} apiUrl={apiUrl}>
      <ErrorBoundary>{isReady && <AppNavigator />}</ErrorBoundary>
    </AppProviders>
  );
}
