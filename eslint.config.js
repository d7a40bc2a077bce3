const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [{ name: '@hugeicons/core-free-icons', message: 'Import the icon by subpath.' }],
        patterns: [{ group: ['**/dev/**', ...patterns], message: 'See docs/architecture.md.' }],
      },
    ],
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'output/',
    'server/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.config.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(),
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/{adapters,api,components,hooks,queries,stores}/**'],
    ignores: TEST_FILES,
    rules: restrictImports('@/features/**'),
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports('@/**', 'react', 'react-native'),
  },
  // Playwright's fixtures receive a callback named `use`, which is not the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
