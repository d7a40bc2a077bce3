import type { Fault } from '../../dev/fakeServer/fakeServer';
import { createSampleRanking } from '../../dev/fakeServer/sampleRanking';
import type { BookRanking } from '../../src/domain/books';
import type { Region } from '../../src/domain/library';
import { expect, launchApp } from '../support/app';
import { captureState, type StateContext } from '../support/captureState';

interface BooksOptions {
  /** Served by the fake server. Without it or a fault, the real server answers. */
  ranking?: BookRanking;
  fault?: Fault;
  region?: Region;
}

function createCoverUrl(width: number, height: number, color: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="${color}"/><circle cx="50%" cy="50%" r="50" fill="white"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

async function openBooks({ page, fakeServer, t }: StateContext, options: BooksOptions = {}) {
  fakeServer.setResponse('GET /books', options.ranking);
  fakeServer.setFault(options.fault ?? null, '/books');
  await launchApp(page, {
    apiUrl: options.ranking || options.fault ? fakeServer.url : undefined,
    time: '2027-01-12 12:00',
    storedStates: { bookFilter: { region: options.region ?? 'seoul', ageGroup: 'child' } },
  });
  await page.getByRole('tab', { name: t('common:tabs.books') }).click();
}

async function openRanking(context: StateContext, ranking?: BookRanking) {
  await openBooks(context, { ranking });
  await expect(context.page.getByTestId('ranked-book').first()).toBeVisible();
}

async function openBook(context: StateContext, index: number, ranking?: BookRanking) {
  await openRanking(context, ranking);
  await context.page.getByTestId('ranked-book').nth(index).click();
  await expect(context.page.getByTestId('book-detail')).toBeVisible();
}

captureState('books-ranking', (context) => openRanking(context));

captureState('books-ranking-long-text', async (context) => {
  await openRanking(context, { ...createSampleRanking(), source: 'data4library' });
  await context.page.getByTestId('ranked-book').first().hover();
  await context.page.mouse.wheel(0, 2000);
});

captureState('books-ranking-cover-images', (context) =>
  openRanking(
    context,
    createSampleRanking([
      { coverUrl: createCoverUrl(200, 310, '#E2B04A') },
      { coverUrl: createCoverUrl(260, 200, '#7FB2C4') },
      { coverUrl: 'https://example.com/missing-cover.jpg' },
      { coverUrl: createCoverUrl(200, 200, '#D98C8C') },
    ]),
  ),
);

captureState('books-region-sheet', async (context) => {
  const { page, t } = context;
  await openRanking(context);
  const name = t('books:region.button', { region: t('common:regions.seoul') });
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
});

captureState('books-loading', (context) => openBooks(context, { fault: 'slow' }));

captureState('books-no-ranking', async (context) => {
  await openBooks(context, { ranking: { books: [] }, region: 'gyeongnam' });
  await expect(context.page.getByText(context.t('books:noRanking.title'))).toBeVisible();
});

captureState('books-offline', async (context) => {
  await openBooks(context, { fault: 'refused' });
  await expect(context.page.getByText(context.t('common:errors.offline'))).toBeVisible();
});

captureState('books-offline-with-ranking', async (context) => {
  await openRanking(context);
  await context.page.context().setOffline(true);
  await expect(context.page.getByText(context.t('books:offline'))).toBeVisible();
});

captureState('books-error', async (context) => {
  await openBooks(context, { fault: '500' });
  await expect(context.page.getByText(context.t('common:errors.server'))).toBeVisible();
});

captureState('book-detail', (context) => openBook(context, 0));

captureState('book-detail-scrolled', async (context) => {
  await openBook(context, 0);
  const credit = context.page
    .getByTestId('book-detail')
    .getByText(context.t('books:credits.sample'));
  await credit.scrollIntoViewIfNeeded();
});

captureState('book-detail-no-holder', (context) => openBook(context, 1, createSampleRanking()));

captureState('book-detail-unchecked', (context) => openBook(context, 2, createSampleRanking()));

captureState('book-detail-long-text', (context) => openBook(context, 3, createSampleRanking()));
