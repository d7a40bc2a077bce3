import { test as base, type Page } from '@playwright/test';

import datasetJson from '../../assets/data/dataset.json';
import { type FakeServer, startFakeServer } from '../../dev/fakeServer/fakeServer';
import type { Coordinate } from '../../src/domain/geo';
import type { Dataset } from '../../src/domain/library';
import { API_URL, APP_URL } from './environment';

export { expect } from '@playwright/test';

export const dataset = datasetJson as Dataset;

export interface LaunchOptions {
  /** Defaults to the real server. */
  apiUrl?: string;
  /** Korean time, as in '2027-01-12 09:00'. It then runs; `page.clock` can move it. */
  time?: string;
  /** Grants the location permission. Without it the permission is denied. */
  location?: Coordinate;
  /** State by store key, stored before the first launch. */
  storedStates?: Record<string, unknown>;
  /** The URL that launches the app. */
  link?: string;
  /** URL schemes of the installed apps. */
  schemes?: string[];
}

export async function launchApp(page: Page, options: LaunchOptions = {}) {
  // Tests never leave this machine, so remote photos and covers fail to load.
  await page.context().route(
    ({ hostname }) => hostname !== 'localhost' && hostname !== '127.0.0.1',
    (route) => route.abort(),
  );
  // Against a development server, this keeps Fast Refresh from reloading the page.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

  if (options.time) {
    await page.clock.install({ time: `${options.time.replace(' ', 'T')}:00+09:00` });
  }
  if (options.location) {
    const { lat, lng } = options.location;
    await page.context().setGeolocation({ latitude: lat, longitude: lng });
    await page.context().grantPermissions(['geolocation']);
  }
  await page.addInitScript((storedStates) => {
    for (const [key, state] of Object.entries(storedStates)) {
      if (localStorage.getItem(key) === null) {
        localStorage.setItem(key, JSON.stringify({ version: 1, state }));
      }
    }
  }, options.storedStates ?? {});

  const query = new URLSearchParams({
    api: options.apiUrl ?? API_URL,
    ...(options.link && { link: options.link }),
    ...(options.schemes && { schemes: options.schemes.join(',') }),
  });
  await page.goto(`${APP_URL}/?${query}`);
  await page.locator('body[data-ready]').waitFor({ state: 'attached' });
}

export const test = base.extend<{ fakeServer: FakeServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  fakeServer: async ({}, use) => {
    const server = await startFakeServer();
    await use(server);
    server.close();
  },
});
