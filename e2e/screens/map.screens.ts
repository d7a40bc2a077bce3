import type { Page } from '@playwright/test';

import { expect, launchApp } from '../support/app';
import { captureState } from '../support/captureState';

const WEEKDAY_EVENING = '2027-01-14 18:20';
const SEOLLAL = '2027-02-07 12:00';
const GWANGHWAMUN = { lat: 37.5716, lng: 126.9768 };

async function waitForMap(page: Page) {
  await expect(page.getByTestId('library-row').first()).toBeInViewport();
  await expect(page.getByTestId('map')).toHaveAttribute('data-settled', 'true');
}

async function launchInSeoul(page: Page) {
  await launchApp(page, { time: WEEKDAY_EVENING, location: GWANGHWAMUN });
  await waitForMap(page);
}

async function chooseFirstSuggestion(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  // The recent searches stay listed until the suggestions have rendered.
  await page.getByTestId('suggestion').filter({ hasText: query }).first().click();
  await waitForMap(page);
}

captureState('map', async ({ page }) => {
  await launchInSeoul(page);
});

captureState('map-station', async ({ page }) => {
  await launchInSeoul(page);
  await chooseFirstSuggestion(page, '경복궁역');
});

captureState('map-region', async ({ page }) => {
  await launchInSeoul(page);
  await chooseFirstSuggestion(page, '제주');
});

captureState('map-location-off-outdated', async ({ page, fakeServer, t }) => {
  fakeServer.setFault('refused');
  await launchApp(page, { time: WEEKDAY_EVENING, apiUrl: fakeServer.url });
  await expect(page.getByText(t('common:dataOutdated'))).toBeVisible();
  await waitForMap(page);
});

captureState('map-outside-korea', async ({ page }) => {
  await launchApp(page, { time: WEEKDAY_EVENING, location: { lat: 35.68, lng: 139.77 } });
  await waitForMap(page);
});

captureState('map-panned', async ({ page, t }) => {
  await launchInSeoul(page);
  await expect(page.getByText(t('map:list.nearDevice'))).toBeVisible();
  await page.mouse.move(10, 160);
  await page.mouse.down();
  await page.mouse.move(150, 260, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByText(t('map:searchArea'))).toBeVisible();
  await waitForMap(page);
});

captureState('map-zoomed-out', async ({ page, t }) => {
  await launchInSeoul(page);
  await expect(page.getByText(t('map:list.nearDevice'))).toBeVisible();
  const map = page.getByTestId('map');
  await page.mouse.move(170, 170);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(Number(await map.getAttribute('data-zoom'))).toBeLessThan(8);
  }).toPass();
  await waitForMap(page);
});

captureState('map-list-expanded', async ({ page, t }) => {
  await launchInSeoul(page);
  await page.getByRole('checkbox', { name: t('map:filters.children') }).click();
  await page.getByRole('button', { name: t('map:list.nearest', { total: 30 }) }).click();
  await expect(page.getByRole('button', { expanded: true })).toBeVisible();
});

captureState('map-filters-empty', async ({ page, t }) => {
  await launchApp(page, { time: SEOLLAL, location: GWANGHWAMUN });
  for (const filter of ['openToday', 'children', 'parking'] as const) {
    await page.getByRole('checkbox', { name: t(`map:filters.${filter}`) }).click();
  }
  await expect(page.getByText(t('map:list.empty'))).toBeVisible();
});

captureState('map-selected', async ({ page, t }) => {
  await launchInSeoul(page);
  await expect(page.getByText(t('map:list.nearDevice'))).toBeVisible();
  await page.getByTestId('library-row').first().click();
});

captureState('map-search-recent', async ({ page }) => {
  await launchInSeoul(page);
  for (const query of ['전주', '익선동', '서울역']) {
    await chooseFirstSuggestion(page, query);
  }
  await page.getByRole('searchbox').click();
  await expect(page.getByTestId('suggestion')).toHaveCount(3);
});

captureState('map-search-places', async ({ page }) => {
  await launchInSeoul(page);
  await page.getByRole('searchbox').fill('청');
  await expect(page.getByTestId('suggestion').first()).toBeVisible();
});

captureState('map-search-kind', async ({ page, t }) => {
  await launchInSeoul(page);
  await page.getByRole('searchbox').click();
  await page.getByRole('button', { name: t('common:kinds.hanok'), exact: true }).click();
  await expect(page.getByTestId('suggestion').first()).toBeVisible();
});

captureState('map-search-no-match', async ({ page, t }) => {
  await launchInSeoul(page);
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText(t('map:search.noMatchTitle'))).toBeVisible();
});
