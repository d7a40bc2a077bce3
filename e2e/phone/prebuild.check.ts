/** Generates the iOS and Android projects in a temporary directory and inspects them. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { RELEASE_ENVIRONMENT } from './releaseEnvironment';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'chaekgil-prebuild-'));

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

const readInfoPlist = () => readProjectFile('ios/Chaekgil/Info.plist');
const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function readPlistArray(key: string) {
  const array = readInfoPlist().match(new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's'));
  return listMatches(array?.[1] ?? '', /<string>(.*?)<\/string>/g);
}

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execSync('npx expo prebuild --no-install', { cwd: projectDirectory, env: RELEASE_ENVIRONMENT });
});

after(() => rmSync(projectDirectory, { recursive: true }));

for (const theme of ['light', 'dark']) {
  test(`both projects contain the ${theme} tiles`, () => {
    const seoulTile = `ios/Chaekgil/map-tiles/${theme}/11/1746/793`;
    const archive = `android/app/src/main/assets/map-tiles/${theme}.zip`;
    for (const relativePath of [seoulTile, archive]) {
      assert.ok(existsSync(path.join(projectDirectory, relativePath)), relativePath);
    }
  });
}

test('Xcode copies the tile directory into the app', () => {
  assert.match(readProjectFile('ios/Chaekgil.xcodeproj/project.pbxproj'), /map-tiles in Resources/);
});

test('both projects register the chaekgil scheme', () => {
  assert.ok(readPlistArray('CFBundleURLSchemes').includes('chaekgil'));
  assert.match(readManifest(), /android:scheme="chaekgil"/);
});

test('both projects claim shared links on the API host', () => {
  assert.match(
    readProjectFile('ios/Chaekgil/Chaekgil.entitlements'),
    /applinks:chaekgil\.example\.org/,
  );
  assert.match(readManifest(), /android:host="chaekgil\.example\.org" android:pathPrefix="\/c\/"/);
});

test('iOS may query the three map apps', () => {
  const schemes = readPlistArray('LSApplicationQueriesSchemes');
  for (const scheme of ['nmap', 'kakaomap', 'comgooglemaps']) {
    assert.ok(schemes.includes(scheme), scheme);
  }
});

test('Android may query the three map apps', () => {
  assert.deepEqual(listMatches(readManifest(), /<package android:name="(.*?)"/g), [
    'com.google.android.apps.maps',
    'com.nhn.android.nmap',
    'net.daum.android.map',
  ]);
});

test('Android has the Google Maps key from the environment', () => {
  assert.match(readManifest(), /geo\.API_KEY" android:value="maps-key-for-tests"/);
});

test('Android requests only location, network and vibration', () => {
  const pattern = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
  assert.deepEqual(listMatches(readManifest(), pattern), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android keeps its activity when the device folds, unfolds or rotates', () => {
  const configChanges = readManifest()
    .match(/android:configChanges="(.*?)"/)![1]
    .split('|');
  for (const change of ['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize']) {
    assert.ok(configChanges.includes(change), change);
  }
});

test('iOS asks only for location while in use', () => {
  // expo-dev-client adds the local network text, and a build phase removes it from a release.
  assert.deepEqual(listMatches(readInfoPlist(), /<key>NS(\w+)UsageDescription</g), [
    'LocalNetwork',
    'LocationWhenInUse',
  ]);
});

for (const language of ['ko', 'en', 'ja', 'zh']) {
  test(`iOS has the location permission text in ${language}`, () => {
    const strings = readProjectFile(`ios/Chaekgil/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.match(strings, /NSLocationWhenInUseUsageDescription"? = ".+"/);
  });
}
