import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { NetworkAdapter } from '@/adapters/types';

const STALE_TIME_MS = 5 * 60_000;

/**
 * Requests are sent even when the device reports no connection, and are not retried, so a screen
 * shows its notice at once. A failed query is sent again on reconnect and on foreground.
 */
export function createAppQueryClient(network: NetworkAdapter): QueryClient {
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
