import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from '@/adapters/context';
import type { Adapters } from '@/adapters/types';
import { setApiUrl } from '@/api/client';
import { ToastHost } from '@/components/ToastHost';
import { useLanguageSync } from '@/i18n/useLanguageSync';
import { createAppQueryClient } from '@/queries/queryClient';
import { startClock } from '@/stores/clockStore';
import { useLaunchStore } from '@/stores/launchStore';
import { connectStorage } from '@/stores/persistedStore';
import { ThemeProvider } from '@/themes/ThemeProvider';

export interface AppProps {
  adapters: Adapters;
  apiUrl: string;
}

export function AppProviders({
  adapters,
  apiUrl,
  children,
}: PropsWithChildren<AppProps>): ReactElement {
  // Runs before anything reads a store, so the first frame has the stored theme and data.
  const [queryClient] = useState(() => {
    connectStorage(adapters.storage);
    setApiUrl(apiUrl);
    useLaunchStore.setState({ hasHandledLaunchUrl: false });
    return createAppQueryClient(adapters.network);
  });
  useLanguageSync();
  useEffect(startClock, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <AdaptersContext value={adapters}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              {children}
              <ToastHost />
            </ThemeProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
