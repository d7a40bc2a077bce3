import * as Linking from 'expo-linking';

import type { LinkingAdapter } from '../types';

export const linking: LinkingAdapter = {
  // iOS rejects, instead of resolving to false, for a scheme that Info.plist does not declare.
  canOpenUrl: (url) => Linking.canOpenURL(url).catch(() => false),
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
