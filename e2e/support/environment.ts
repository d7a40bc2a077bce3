import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

/** Setting E2E_APP_URL or E2E_API_URL reuses a running server instead of starting one. */
export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8101';
export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:8100';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getWebServers(): PlaywrightTestConfig['webServer'] {
  const appServer = { command: 'npm run preview:static', url: APP_URL, timeout: 900_000 };
  const apiServer = {
    command: 'tsx e2e/support/startApi.ts',
    url: `${API_URL}/health`,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM' as const, timeout: 10_000 },
  };
  return [
    ...(process.env.E2E_APP_URL ? [] : [appServer]),
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
  ];
}
