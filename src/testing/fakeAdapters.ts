import type { Adapters, StorageAdapter } from '@/adapters/types';

import { FakeMapView } from '../../dev/adapters/map/FakeMapView';

/** `states` maps a store's key to its state. */
export function createFakeStorage(states: Record<string, unknown> = {}): StorageAdapter {
  const values = new Map(
    Object.entries(states).map(([key, state]) => [key, JSON.stringify({ version: 1, state })]),
  );
  return {
    getItem: (key) => values.get(key),
    setItem: (key, value) => values.set(key, value),
  };
}

export function failStorageWrites({ storage }: Adapters) {
  jest.spyOn(storage, 'setItem').mockImplementation(() => {
    throw new Error('No space left on device.');
  });
}

export function createFakeAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    MapView: FakeMapView,
    linking: {
      canOpenUrl: jest.fn(async () => false),
      openUrl: jest.fn(async () => undefined),
      getInitialUrl: jest.fn(async () => null),
      subscribe: jest.fn(() => jest.fn()),
    },
    location: {
      getPermission: jest.fn(async () => 'denied' as const),
      requestPermission: jest.fn(async () => 'denied' as const),
      getPosition: jest.fn(() => Promise.reject(new Error('Location permission is denied.'))),
      openSettings: jest.fn(async () => undefined),
    },
    mail: { compose: jest.fn(async () => 'sent' as const) },
    network: {
      subscribe: jest.fn((listener) => {
        listener(true);
        return jest.fn();
      }),
    },
    sharing: {
      shareLink: jest.fn(async () => undefined),
      shareView: jest.fn(async () => undefined),
    },
    storage: createFakeStorage(),
    systemUi: {
      applyTheme: jest.fn(),
      hideSplashScreen: jest.fn(),
      subscribeToBackAction: jest.fn(() => jest.fn()),
    },
    ...overrides,
  };
}
