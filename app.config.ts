import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.chaekgil';
const LIGHT_BACKGROUND = '#F6EFE4';
const DARK_BACKGROUND = '#141210';

const apiUrl = process.env.API_URL;
/** Shared course links live on the API's host, so that host opens the app. */
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).host : undefined;

const config: ExpoConfig = {
  name: 'Chaekgil',
  slug: 'chaekgil',
  scheme: 'chaekgil',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    infoPlist: {},
  },
  android: {
    package: APP_ID,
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
    './plugins/withMapTiles',
  ],
  extra: { apiUrl },
};

export default config;
