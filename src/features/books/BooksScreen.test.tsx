import { act, screen, within } from '@testing-library/react-native';

import type { BookRanking } from '@/domain/books';
import { useOriginStore } from '@/stores/originStore';
import { createLibrary } from '@/testing/factories';
import { createFakeStorage, failStorageWrites } from '@/testing/fakeAdapters';
import { advanceTime, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

import { createSampleRanking } from '../../../dev/fakeServer/sampleRanking';

type RenderOptions = Parameters<typeof renderApp>[0];

const BUSAN = { lat: 35.18, lng: 129.07 };
const TABLET = { width: 1180, height: 820 };
const LIBRARIES = [
  createLibrary({ id: 'lib-002', nameI18n: { ko: '서울', en: 'Seoul Test Library' } }),
  createLibrary({ id: 'lib-003', region: 'busan', ...BUSAN }),
];

async function openBooks(ranking: BookRanking = createSampleRanking(), options?: RenderOptions) {
  const result = await renderApp({
    dataset: { libraries: LIBRARIES },
    api: { 'GET /books': { body: ranking } },
    ...options,
  });
  await pressControl('button', 'Books');
  const getLastQuery = () => result.requests.findLast(({ url }) => url === '/books')?.params;
  return { ...result, getLastQuery };
}

describe('filter', () => {
  it('starts with adults in Seoul', async () => {
    const { getLastQuery } = await openBooks();

    expect(getLastQuery()).toEqual({ region: 'seoul', age: 'adult' });
  });

  it('follows the device to its region until the user chooses one', async () => {
    const { getLastQuery } = await openBooks();

    act(() => useOriginStore.setState({ deviceCoordinate: BUSAN }));
    await advanceTime(100);

    expect(getLastQuery().region).toBe('busan');
  });

  it('requests and stores the chosen region and age group', async () => {
    const { getLastQuery, adapters } = await openBooks();

    await pressControl('button', 'Region: Seoul');
    await pressControl('radio', 'Jeju');
    await pressControl('radio', /Teen/);

    expect(getLastQuery()).toEqual({ region: 'jeju', age: 'teen' });
    const expectedStorage = createFakeStorage({ bookFilter: { region: 'jeju', ageGroup: 'teen' } });
    expect(adapters.storage.getItem('bookFilter')).toBe(expectedStorage.getItem('bookFilter'));
  });

  it('reports a choice that cannot be stored', async () => {
    failStorageWrites((await openBooks()).adapters);

    await pressControl('radio', /Teen/);

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  it('restores the stored choice', async () => {
    const storedStates = { bookFilter: { region: 'daegu', ageGroup: 'infant' } };

    const { getLastQuery } = await openBooks(undefined, { storedStates });

    expect(getLastQuery()).toEqual({ region: 'daegu', age: 'infant' });
  });
});

describe('ranking', () => {
  it('names each book with its rank, volume and holdings', async () => {
    await openBooks(
      createSampleRanking([
        { title: 'Moon', author: 'Kim', volume: '1', holdingLibraryIds: ['lib-002', 'lib-003'] },
        { title: 'Moon', author: 'Kim', volume: '2', holdingLibraryIds: ['lib-002'], rank: 1 },
        { title: 'Tide', author: '', holdingLibraryIds: [] },
        { title: 'Reef', author: 'Lee', holdingLibraryIds: [], holdingsCheckedOn: undefined },
      ]),
    );

    expect(
      screen.getAllByTestId('ranked-book').map((book) => book.props.accessibilityLabel),
    ).toEqual([
      'No. 1 · Moon · Vol. 1 · Kim · At 2 libraries',
      'No. 1 · Moon · Vol. 2 · Kim · At 1 library',
      'No. 3 · Tide · None found',
      'No. 4 · Reef · Lee · Not checked',
    ]);
  });

  it('does not count a holder that the device’s catalog lacks', async () => {
    await openBooks(createSampleRanking([{ holdingLibraryIds: ['lib-002', 'lib-999'] }]));

    expect(screen.getByText('At 1 library')).toBeOnTheScreen();
  });

  it.each([
    ['2026-12-01', '2026-12-31', 'Dec 1–31'],
    ['2026-12-15', '2027-01-10', 'Dec 15 – Jan 10'],
    ['2018-01-01', '2018-12-31', 'Jan 1, 2018 – Dec 31, 2018'],
  ])('shows the period %s to %s as %s', async (startDate, endDate, text) => {
    const period = { startDate, endDate };

    await openBooks({ ...createSampleRanking(), source: 'data4library', period });

    expect(screen.getByText(`Most borrowed, ${text}`)).toBeOnTheScreen();
  });

  it('credits the source', async () => {
    await openBooks({ ...createSampleRanking(), source: 'data4library' });

    expect(screen.getByText(/^Source: Data4Library/)).toBeOnTheScreen();
  });

  it('shows the server’s credit for a source that it does not know', async () => {
    const body = { ...createSampleRanking(), source: 'other', credit: 'From elsewhere' };

    await openBooks(undefined, { api: { 'GET /books': { body } } });

    expect(screen.getByText('From elsewhere')).toBeOnTheScreen();
  });

  it('marks sample data', async () => {
    await openBooks();

    expect(screen.getByText('Sample ranking, Dec 1–31')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    await openBooks(undefined, { api: { 'GET /books': () => new Promise(() => undefined) } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers another region when there is no ranking', async () => {
    await openBooks({ books: [] });

    await pressControl('button', 'Choose another region');

    expect(screen.getAllByRole('radio', { name: 'Busan' })).toHaveLength(1);
  });

  it('does not ask to pick a book when there is none', async () => {
    await openBooks({ books: [] }, { window: TABLET });

    expect(screen.queryByText('Pick a book')).toBeNull();
  });

  it('loads the ranking on retry after a connection failure', async () => {
    const reply = jest.fn().mockReturnValueOnce('offline');
    reply.mockReturnValue({ body: createSampleRanking([{}]) });
    await openBooks(undefined, { api: { 'GET /books': reply } });

    await pressControl('button', 'Try again');

    expect(screen.getByTestId('ranked-book')).toBeOnTheScreen();
  });

  it('keeps a loaded ranking, with a notice, when the device goes offline', async () => {
    const { adapters } = await openBooks(createSampleRanking([{}]));

    act(() => jest.mocked(adapters.network.subscribe).mock.lastCall?.[0](false));

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
    expect(screen.getByTestId('ranked-book')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('opens a book and then one of its libraries', async () => {
    await openBooks();

    await pressControl('button', /^No\. 1 /);
    await pressControl('button', /Seoul Test Library/);

    expect(screen.getByRole('heading', { name: 'Seoul Test Library' })).toBeOnTheScreen();
  });

  it('returns from a library to its book in the right pane', async () => {
    await openBooks(undefined, { window: TABLET });
    await pressControl('button', /^No\. 1 /);
    await pressControl('button', /Seoul Test Library/);

    await pressControl('button', 'Back');

    expect(within(screen.getByTestId('detail-pane')).getByTestId('book-detail')).toBeOnTheScreen();
  });

  it('replaces the library in the right pane with the next book', async () => {
    await openBooks(undefined, { window: TABLET });
    await pressControl('button', /^No\. 1 /);
    await pressControl('button', /Seoul Test Library/);

    await pressControl('button', /^No\. 3 /);

    expect(screen.getByRole('heading', { name: '도토리숲 기차역' })).toBeOnTheScreen();
  });
});
