/**
 * react-native-web's lists render more rows in an idle callback, which headless Chromium can
 * postpone indefinitely. Import this before react-native-web, which keeps a reference to the function.
 */
const IDLE_TIMEOUT_MS = 100;

if ('requestIdleCallback' in globalThis) {
  const requestIdle = requestIdleCallback.bind(globalThis);
  globalThis.requestIdleCallback = (callback, options) =>
    requestIdle(callback, { timeout: IDLE_TIMEOUT_MS, ...options });
}
