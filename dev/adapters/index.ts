import type { Adapters } from '@/adapters/types';

import { linking } from './linking';
import { location } from './location';
import { PreviewMapView } from './map/PreviewMapView';
import { sharing } from './sharing';
import { systemUi } from './systemUi';
import { listenToWindow } from './windowEvents';

export const previewAdapters: Adapters = {
  MapView: PreviewMapView,
  linking,
  location,
  // Behaves like a phone without a mail account.
  mail: { compose: async () => 'unavailable' },
  network: {
    subscribe: (listener) => {
      const reportState = (): void => listener(navigator.onLine);
      const unsubscribes = ['online', 'offline'].map((type) => listenToWindow(type, reportState));
      reportState();
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  },
  sharing,
  storage: {
    getItem: (key) => localStorage.getItem(key) ?? undefined,
    setItem: (key, value) => localStorage.setItem(key, value),
  },
  systemUi,
};
