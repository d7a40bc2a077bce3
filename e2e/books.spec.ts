import type { Page } from '@playwright/test';

import type { BookRanking } from '../src/domain/books';
import { sortByDistance } from '../src/domain/geo';
import { dataset, expect, launchApp, type LaunchOptions, test } from './support/app';
import { API_URL } from './support/environment';

const GANGNAM = { lat: 37.4979, lng: 127.0276 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

const FAULT_MESSAGES = [
  ['refused', /Can’t connect/],
  ['404', /We couldn’t load this/],
  ['429', /Too many requests/],
  ['500', /We couldn’t load this/],
  ['malformed', /We couldn’t load this/],
] as const;

async function openBooks(page: Page, options?: LaunchOptions) {
  await launchApp(page, options);
  await page.getByRole('tab', { name: 'Books' }).click();
}

async function chooseRegion(page: Page, name: string) {
  await page.getByRole('button', { name: /^Region:/ }).click();
  await page.getByRole('radio', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

function getFirstBook(page: Page) {
  return page.getByRole('button', { name: /^No\. 1 ·/ });
}

function getHolderRows(page: Page) {
  return page.getByTestId('book-detail').getByTestId('library-row');
}

test('acceptance check 8: the first book for children in Seoul lists its holders, and one opens', async ({
  page,
  request,
}) => {
  const response = await request.get(`${API_URL}/books?region=seoul&age=child`);
  const [book] = ((await response.json()) as BookRanking).books;
  const holders = dataset.libraries.filter(({ id }) => book.holdingLibraryIds.includes(id));
  const names = sortByDistance(holders, GANGNAM).map(({ item }) => item.nameI18n.en ?? '');
  await openBooks(page, { location: GANGNAM });

  await chooseRegion(page, 'Seoul');
  await page.getByRole('radio', { name: /Child/ }).click();
  await getFirstBook(page).filter({ hasText: book.title }).click();

  await expect(page.getByRole('heading', { name: book.title })).toBeVisible();
  await expect(getHolderRows(page)).toContainText(names);
  await getHolderRows(page).first().click();
  await expect(page.getByRole('heading', { name: names[0] })).toBeVisible();
});

test('scrolls to the 50th book and the source note', async ({ page }) => {
  await openBooks(page);
  await getFirstBook(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /^No\. 50 ·/ })).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(page.getByText(/^Sample data/)).toBeVisible();
});

test('remembers the region and the age group after a restart', async ({ page }) => {
  await openBooks(page);
  await chooseRegion(page, 'Jeju');
  await page.getByRole('radio', { name: /Teen/ }).click();

  await page.reload();
  await page.getByRole('tab', { name: 'Books' }).click();

  await expect(page.getByRole('button', { name: 'Region: Jeju' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Teen/ })).toBeChecked();
});

test('keeps the library and the book beneath it when the device folds', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openBooks(page);
  await getFirstBook(page).click();
  await getHolderRows(page).first().click();
  await expect(page.getByTestId('detail-pane').getByTestId('library-detail')).toBeVisible();

  await page.setViewportSize(PHONE);

  await expect(page.getByTestId('detail-pane')).toBeHidden();
  await page.getByTestId('library-detail').getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Where to find it' })).toBeVisible();
});

for (const [fault, message] of FAULT_MESSAGES) {
  test(`explains the fault "${fault}" and recovers on retry`, async ({ page, fakeServer }) => {
    fakeServer.setFault(fault, '/books');
    await openBooks(page, { apiUrl: fakeServer.url });
    await expect(page.getByText(message)).toBeVisible();

    fakeServer.setFault(null);
    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(getFirstBook(page)).toBeVisible();
  });
}

// The browser's request timeout does not follow page.clock, so this waits for it.
test('shows the skeleton until a slow request times out', async ({ page, fakeServer }) => {
  fakeServer.setFault('slow', '/books');

  await openBooks(page, { apiUrl: fakeServer.url });

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText(/This is taking too long/)).toBeVisible();
});

test('loads the ranking by itself when the network returns', async ({ page, context }) => {
  await launchApp(page);
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Books' }).click();
  await expect(page.getByText(/Can’t connect/)).toBeVisible();

  await context.setOffline(false);

  await expect(getFirstBook(page)).toBeVisible();
});
