const { withAndroidManifest } = require('expo/config-plugins');

const MAP_APP_PACKAGES = [
  'com.nhn.android.nmap',
  'net.daum.android.map',
  'com.google.android.apps.maps',
];

/**
 * Android 11 and later hide other apps from `canOpenURL` unless the manifest lists them.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withMapAppQueries(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const queries = manifest.queries?.[0] ?? {};
    const declaredNames = (queries.package ?? []).map((entry) => entry.$['android:name']);
    const names = new Set([...declaredNames, ...MAP_APP_PACKAGES]);
    queries.package = [...names].map((name) => ({ $: { 'android:name': name } }));
    manifest.queries = [queries, ...(manifest.queries?.slice(1) ?? [])];
    return manifestConfig;
  });
}

module.exports = withMapAppQueries;
