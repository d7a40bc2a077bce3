import { defineConfig } from '@playwright/test';

import { APP_URL, findChromium, getWebServers } from './e2e/support/environment';

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'output/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Hinting rounds glyph widths, so text would wrap differently than on a phone.
      args: ['--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screens', testDir: 'e2e/screens', testMatch: '*.screens.ts', timeout: 300_000 },
    { name: 'bench', testDir: 'benchmarks', testMatch: 'interactions.bench.ts', workers: 1 },
  ],
  webServer: getWebServers(),
});
