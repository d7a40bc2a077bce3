import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { getDataset } from '@/stores/datasetStore';
import { createDataset, createLibrary } from '@/testing/factories';
import { type ApiRoutes, stubApi } from '@/testing/fakeApi';
import { renderComponent } from '@/testing/renderApp';

import { useDatasetRefresh } from './useDatasetRefresh';

const CURRENT_VERSION = createDataset().version;
const NEWER_VERSION_REPLY = { body: { version: CURRENT_VERSION + 1 } };

function RefreshState() {
  const { isOutdated, isRefreshing } = useDatasetRefresh();
  return <Text>{isRefreshing ? 'refreshing' : isOutdated ? 'outdated' : 'current'}</Text>;
}

function renderWithDownload(reply: ApiRoutes[string]) {
  return renderComponent(<RefreshState />, {
    api: { 'GET /data/version': NEWER_VERSION_REPLY, 'GET /data/libraries': reply },
  });
}

test('downloads nothing when the version is unchanged', async () => {
  const { requests } = await renderComponent(<RefreshState />);
  await screen.findByText('current');
  expect(requests.map(({ url }) => url)).toEqual(['/data/version']);
});

test('replaces the dataset with a newer one', async () => {
  const newerDataset = createDataset({ version: CURRENT_VERSION + 1 });
  await renderWithDownload({ body: newerDataset });
  await screen.findByText('current');
  expect(getDataset()).toEqual(newerDataset);
});

test('ignores fields and amenities that a later server adds', async () => {
  const library = { ...createLibrary(), amenities: ['cafe', 'planetarium'], floorCount: 3 };
  await renderWithDownload({
    body: { ...createDataset({ version: CURRENT_VERSION + 1 }), libraries: [library] },
  });
  await screen.findByText('current');
  expect(getDataset().libraries).toEqual([createLibrary({ amenities: ['cafe'] })]);
});

test.each([
  ['a refused connection', 'offline' as const],
  ['a timeout', 'timeout' as const],
  ['404', { status: 404 }],
  ['429', { status: 429 }],
  ['500', { status: 500 }],
  ['an HTML body', { body: '<html></html>' }],
  ['an empty catalog', { body: createDataset({ version: CURRENT_VERSION + 1, libraries: [] }) }],
])('keeps the old dataset and reports it outdated after %s', async (_name, reply) => {
  await renderWithDownload(reply);
  await screen.findByText('outdated');
  expect(getDataset().version).toBe(CURRENT_VERSION);
});

test('checks again when the network returns', async () => {
  const { adapters } = await renderComponent(<RefreshState />, {
    api: { 'GET /data/version': 'offline' },
  });
  await screen.findByText('outdated');
  const [setOnline] = jest.mocked(adapters.network.subscribe).mock.lastCall!;
  stubApi({ 'GET /data/version': { body: { version: CURRENT_VERSION } } });

  act(() => setOnline(false));
  act(() => setOnline(true));

  expect(await screen.findByText('current')).toBeOnTheScreen();
});
