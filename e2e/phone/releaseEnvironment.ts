export const RELEASE_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  API_URL: 'https://chaekgil.example.org',
  CONTACT_EMAIL: 'contact@example.org',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key-for-tests',
};
