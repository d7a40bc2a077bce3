import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

/** Setting E2E_APP_URL or E2E_API_URL reuses a running server instead of starting one. */
export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8101';
export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:8100';

/** The headless shell opens a page in about half the time of the full browser. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getWebServers(): PlaywrightTestConfig['webServer'] {
  const appServer = {
    command: 'npm run build:preview && cd dev && expo serve --port 8101',
    env: { EXPO_OFFLINE: '1' },
    url: APP_URL,
    timeout: 900_000,
  };
  const apiServer = {
    command: 'poetry -C server run python -m tests.serve_acceptance_api 8100',
    url: `${API_URL}/health`,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT' as const, timeout: 10_000 },
  };
  return [
    ...(process.env.E2E_APP_URL ? [] : [appServer]),
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
  ];
}
