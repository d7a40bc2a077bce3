import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';

import type { Adapters } from '@/adapters/types';
import { AppProviders } from '@/AppProviders';
import type { Dataset } from '@/domain/library';
import { AppNavigator } from '@/navigation/AppNavigator';
import { useOriginStore } from '@/stores/originStore';
import { hideToast } from '@/stores/toastStore';

import { createDataset, createKoreanTime } from './factories';
import { createFakeAdapters, createFakeStorage } from './fakeAdapters';
import { type ApiRoutes, stubApi } from './fakeApi';

interface RenderOptions {
  adapters?: Partial<Adapters>;
  api?: ApiRoutes;
  dataset?: Partial<Dataset>;
  /** Stored state by store key. */
  storedStates?: Record<string, unknown>;
  /** Korean time. Timers are fake, so advance them to move the clock. */
  time?: string;
  window?: { width: number; height: number };
}

export function setWindowSize({ width, height }: { width: number; height: number }) {
  const dimensions = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

async function renderInProviders(element: ReactElement, options: RenderOptions) {
  jest.useFakeTimers({ now: createKoreanTime(options.time ?? '2027-01-12 12:00') });
  setWindowSize(options.window ?? { width: 390, height: 844 });
  useOriginStore.setState(useOriginStore.getInitialState());
  hideToast();

  const dataset = createDataset(options.dataset);
  const requests = stubApi({
    'GET /data/version': { body: { version: dataset.version } },
    ...options.api,
  });
  const storage = createFakeStorage({
    dataset: { cachedDataset: dataset },
    ...options.storedStates,
  });
  const adapters = createFakeAdapters({ storage, ...options.adapters });

  render(
    <AppProviders adapters={adapters} apiUrl="http://api.test">
      {element}
    </AppProviders>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { adapters, requests };
}

/** Renders the whole app in English, starting on the map. */
export function renderApp(options: RenderOptions = {}) {
  return renderInProviders(<AppNavigator />, options);
}

/** Renders one component with everything that the app provides, outside any screen. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  return renderInProviders(
    <NavigationContainer>
      <BottomSheetModalProvider>{element}</BottomSheetModalProvider>
    </NavigationContainer>,
    options,
  );
}
