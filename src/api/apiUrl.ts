import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/**
 * Returns the API_URL that the app was built with. A development build without one uses the
 * machine that serves its JavaScript, so a phone on the same network needs no setting.
 */
export function getApiUrl(): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configuredUrl === 'string') {
    return configuredUrl;
  }
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}
