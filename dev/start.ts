/** `npm run dev`: prepares the database, then runs the API, Metro and the browser preview. */

import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';

import concurrently from 'concurrently';

import { prepareDatabase } from './prepareDatabase';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

async function waitForUrl(url: string): Promise<void> {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    await setTimeout(500, undefined, { ref: false });
  }
}

async function printAddressesWhenReady(): Promise<void> {
  await waitForUrl(`http://127.0.0.1:${API_PORT}/health`);
  await waitForUrl(`http://localhost:${METRO_PORT}/status`);
  await waitForUrl(`http://localhost:${PREVIEW_PORT}/status`);
  const lanAddress = getLanAddress();
  console.log(`
Chaekgil is running. Press Ctrl-C to stop.
  Browser preview    http://localhost:${PREVIEW_PORT}
  Metro for a phone  http://${lanAddress}:${METRO_PORT}
  API                http://${lanAddress}:${API_PORT}
`);
}

prepareDatabase();

// The project uses none of Expo's hosted services, so its CLI has no reason to go online.
const expoEnvironment = { EXPO_OFFLINE: '1', BROWSER: 'none' };

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `poetry -C server run uvicorn --factory chaekgil.main:create_app --host 0.0.0.0 --port ${API_PORT} --reload --reload-dir chaekgil`,
      env: { CORS_ORIGINS: '*' },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      env: { ...expoEnvironment, EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefix: 'name', prefixColors: 'auto' },
);
result.catch(() => process.exit(1));
void printAddressesWhenReady();
