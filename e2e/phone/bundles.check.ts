/** Exports the iOS and Android release bundles and inspects them. */
import assert from 'node:assert/strict';
import { execSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { before, test } from 'node:test';

import { RELEASE_ENVIRONMENT } from './releaseEnvironment';

const OUTPUT_DIRECTORY = 'output/bundles';
const MAX_BYTECODE_BYTES = 6_000_000;

function findBundleFile(platform: string, extension: string) {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  return `${directory}/${readdirSync(directory).find((name) => name.endsWith(extension))}`;
}

before(() => {
  const options = `--platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`;
  execSync(`npx expo export ${options}`, { env: RELEASE_ENVIRONMENT });
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bytecode is at most 6 MB`, (context) => {
    const { size } = statSync(findBundleFile(platform, '.hbc'));
    context.diagnostic(`${platform}: ${size} bytes`);
    assert.ok(size <= MAX_BYTECODE_BYTES, `${size} bytes`);
  });

  test(`the ${platform} bundle has the app and no development code`, () => {
    const sourceMap = JSON.parse(readFileSync(findBundleFile(platform, '.map'), 'utf8'));
    const sources: string[] = sourceMap.sources;
    const developmentPattern =
      /^\/?(dev|e2e|tools|src\/testing)\/|node_modules\/react-native-web\//;

    assert.ok(sources.some((source) => /^\/?src\/App\.tsx$/.test(source)));
    assert.deepEqual(
      sources.filter((source) => developmentPattern.test(source)),
      [],
    );
  });
}

test('a release bundle is refused without an https API_URL', () => {
  const { stderr } = spawnSync('npx', ['expo', 'export', '--output-dir', 'output/refused'], {
    env: { ...RELEASE_ENVIRONMENT, API_URL: 'http://localhost:8000' },
    encoding: 'utf8',
  });
  assert.match(stderr, /A release build needs API_URL/);
});
