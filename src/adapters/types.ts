import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Coordinate } from '@/domain/geo';
import type { ThemePreference } from '@/domain/preferences';

import type { MapViewComponent } from './map';

export type Unsubscribe = () => void;

export interface StorageAdapter {
  getItem: (key: string) => string | undefined;
  setItem: (key: string, value: string) => void;
}

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationAdapter {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects when location services are off or no position arrives in time. */
  getPosition: () => Promise<Coordinate>;
  openSettings: () => Promise<void>;
}

export interface LinkingAdapter {
  /** Resolves to false when no installed app handles `url`. Never rejects. */
  canOpenUrl: (url: string) => Promise<boolean>;
  openUrl: (url: string) => Promise<void>;
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}

export interface SharingAdapter {
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  /** Captures the view as a PNG file and opens the share sheet with it. */
  shareView: (view: RefObject<View | null>, title: string) => Promise<void>;
}

export interface MailAdapter {
  /** Resolves to `unavailable` when the device has no mail account. */
  compose: (message: {
    recipient: string;
    subject: string;
    body: string;
  }) => Promise<'sent' | 'unconfirmed' | 'unavailable'>;
}

export interface NetworkAdapter {
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface SystemUiAdapter {
  /** Themes what the system draws: the keyboard, dialogs and the window background. */
  applyTheme: (preference: ThemePreference, backgroundColor: string) => void;
  hideSplashScreen: () => void;
  /** `listener` consumes the Android back action until it is unsubscribed. */
  subscribeToBackAction: (listener: () => void) => Unsubscribe;
}

/** The platform modules that `App` receives from its entry point. */
export interface Adapters {
  MapView: MapViewComponent;
  linking: LinkingAdapter;
  location: LocationAdapter;
  mail: MailAdapter;
  network: NetworkAdapter;
  sharing: SharingAdapter;
  storage: StorageAdapter;
  systemUi: SystemUiAdapter;
}
