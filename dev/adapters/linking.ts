import type { LinkingAdapter } from '@/adapters/types';

import { listenToWindow } from './windowEvents';

const searchParams = new URLSearchParams(location.search);

/**
 * `?schemes=nmap,kakaomap` lists the apps that count as installed. `?link=` is the URL that
 * launched the app, and a `link` CustomEvent on `window` is a URL opened while it runs.
 */
export const linking: LinkingAdapter = {
  canOpenUrl: async (url) => {
    const installedSchemes = ['http', 'https', ...(searchParams.get('schemes')?.split(',') ?? [])];
    return installedSchemes.includes(url.split(':')[0]);
  },
  openUrl: async (url) => {
    window.open(url, '_blank', 'noopener');
  },
  getInitialUrl: async () => searchParams.get('link'),
  subscribe: (listener) =>
    listenToWindow('link', (event) => listener((event as CustomEvent<string>).detail)),
};
