import type { ExpoConfig } from 'expo/config';

import englishStrings from './assets/locales/en.json';

const APP_ID = 'app.chaekgil';
const LIGHT_BACKGROUND = '#F6EFE4';
const DARK_BACKGROUND = '#141210';

/** A function, because Expo sets NODE_ENV and loads .env only after it has loaded this module. */
export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL || undefined;
  const contactEmail = process.env.CONTACT_EMAIL || undefined;
  /** Shared course links live on the API's host, so that host opens the app. */
  const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).host : undefined;

  if (process.env.NODE_ENV === 'production' && !(linkHost && contactEmail)) {
    throw new Error('A release build needs API_URL (an https URL) and CONTACT_EMAIL.');
  }

  return {
    name: 'Chaekgil',
    slug: 'chaekgil',
    scheme: 'chaekgil',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    locales: {
      ko: './assets/locales/ko.json',
      en: './assets/locales/en.json',
      ja: './assets/locales/ja.json',
      zh: './assets/locales/zh.json',
    },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
      infoPlist: { LSApplicationQueriesSchemes: ['nmap', 'kakaomap', 'comgooglemaps'] },
    },
    android: {
      package: APP_ID,
      // Expo's template and modules declare these, but the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon-monochrome.png',
        backgroundColor: '#94501F',
      },
      intentFilters: linkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: linkHost, pathPrefix: '/c/' }],
            },
          ]
        : [],
    },
    plugins: [
      'expo-mail-composer',
      ['expo-localization', { allowDynamicLocaleChangesAndroid: true }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishStrings.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 240,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
      './plugins/withMapAppQueries',
      './plugins/withMapTiles',
    ],
    extra: { apiUrl, contactEmail },
  };
}
