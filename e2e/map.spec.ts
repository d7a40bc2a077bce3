import type { Page } from '@playwright/test';

import {
  type Coordinate,
  getDistanceMeters,
  SEOUL_CENTER,
  sortByDistance,
} from '../src/domain/geo';
import type { Library } from '../src/domain/library';
import { dataset, expect, launchApp, test } from './support/app';

const SEOMYEON_STATION = { lat: 35.1579, lng: 129.0593 };

function findLibrary(isMatch: (library: Library) => boolean) {
  const library = dataset.libraries.filter(isIsolated).find(isMatch);
  if (!library) throw new Error('No library in the bundled dataset matches the test.');
  return library;
}

/** Such a library has a pin of its own and is the first row when the device is at its door. */
function isIsolated(library: Library) {
  return sortByDistance(dataset.libraries, library)[1].distanceMeters > 1000;
}

const nineToSixLibrary = findLibrary(({ weeklyHours, closingRules }) => {
  const hours = weeklyHours[3];
  const isOpenMidweek = closingRules.every(({ weekday }) => weekday !== 3 && weekday !== 4);
  return hours?.open === '09:00' && hours.close === '18:00' && !hours.breakTime && isOpenMidweek;
});
const closedMondaysLibrary = findLibrary(({ weeklyHours, closingRules }) =>
  closingRules.some(({ type, weekday }) => type === 'weekly' && weekday === 1 && weeklyHours[0]),
);

const getRows = (page: Page) => page.getByTestId('library-row');
const getStatusText = (page: Page, text: string) =>
  page.getByTestId('status-card').getByText(text, { exact: true });
const getPin = (page: Page, { nameI18n }: Library, status: string) =>
  page.getByRole('button', { name: `${nameI18n.en}, ${status}` });

async function readMapCenter(page: Page) {
  const map = page.getByTestId('map').first();
  const [lat, lng] = await Promise.all(
    ['data-lat', 'data-lng'].map((name) => map.getAttribute(name)),
  );
  return { lat: Number(lat), lng: Number(lng) };
}

/** The tolerance covers the offset between the full map and its part above the sheet. */
async function expectMapNear(page: Page, coordinate: Coordinate) {
  await expect
    .poll(async () => getDistanceMeters(await readMapCenter(page), coordinate))
    .toBeLessThan(10_000);
  await expect(page.getByTestId('map').first()).toHaveAttribute('data-settled', 'true');
}

async function panMap(page: Page) {
  await page.mouse.move(300, 200);
  await page.mouse.down();
  await page.mouse.move(120, 330, { steps: 6 });
  await page.mouse.up();
}

test('acceptance check 1: a fresh install offline shows bundled pins and the outdated chip', async ({
  page,
  fakeServer,
}) => {
  fakeServer.setFault('refused');

  await launchApp(page, { apiUrl: fakeServer.url });

  await expect(page.getByRole('button', { name: 'Data may be outdated' })).toBeVisible();
  await expect(page.getByTestId('map').getByRole('button').first()).toBeVisible();
  const [{ item: nearestLibrary }] = sortByDistance(dataset.libraries, SEOUL_CENTER);
  await expect(getRows(page).first()).toContainText(nearestLibrary.nameI18n.en);
  await expect(page.getByText(/sign.?up|sign.?in|log.?in/i)).toHaveCount(0);
});

test('acceptance check 2: a library closed on Mondays shows Closed today on a Monday', async ({
  page,
}) => {
  await launchApp(page, { time: '2027-01-18 12:00', location: closedMondaysLibrary });
  await expect(getRows(page).first()).toContainText(closedMondaysLibrary.nameI18n.en);

  await getRows(page).first().click();

  await expect(getStatusText(page, 'Closed today')).toBeVisible();
});

test('acceptance check 3: Open until 18:00 at 17:59, then Closed at 18:00', async ({ page }) => {
  await launchApp(page, { time: '2027-01-13 17:50', location: nineToSixLibrary });
  await expect(getRows(page).first()).toContainText(nineToSixLibrary.nameI18n.en);
  await getRows(page).first().click();
  await expect(page.getByTestId('status-card')).toBeVisible();

  await page.clock.pauseAt('2027-01-13T17:59:00+09:00');
  await expect(getStatusText(page, 'Open until 18:00')).toBeVisible();

  await page.clock.fastForward('01:00');
  await page.clock.resume();
  await expect(getStatusText(page, 'Open until 18:00')).toBeHidden();
  await expect(getStatusText(page, 'Closed')).toBeVisible();
});

test('acceptance check 4: with location denied, the capital and a banner, then a station search', async ({
  page,
}) => {
  await launchApp(page);
  await expect(page.getByText('Location off – search a station or area')).toBeVisible();
  await expectMapNear(page, SEOUL_CENTER);

  await page.getByRole('searchbox').fill('서면역');
  await page.getByRole('button', { name: /Seomyeon Station/ }).click();

  await expect(page.getByRole('heading', { name: 'Near Seomyeon Station' })).toBeVisible();
  await expectMapNear(page, SEOMYEON_STATION);
  const expectedLibraries = sortByDistance(dataset.libraries, SEOMYEON_STATION).slice(0, 4);
  for (const [index, { item }] of expectedLibraries.entries()) {
    await expect(getRows(page).nth(index)).toContainText(item.nameI18n.en);
  }
});

test('the row and the pin close at 18:00 on a map that is left open', async ({ page }) => {
  await launchApp(page, { time: '2027-01-13 17:50', location: nineToSixLibrary });
  await expect(getPin(page, nineToSixLibrary, 'open now')).toBeVisible();

  await page.clock.fastForward('10:00');

  await expect(getPin(page, nineToSixLibrary, 'closed now')).toBeVisible();
  await expect(getRows(page).first()).toContainText('Closed · Opens tomorrow');
});

test('the row changes to Closed today at midnight', async ({ page }) => {
  await launchApp(page, { time: '2027-01-17 23:50', location: closedMondaysLibrary });
  await expect(getRows(page).first()).toContainText(closedMondaysLibrary.nameI18n.en);
  await expect(getRows(page).first()).toContainText('Closed · Opens Tue');

  await page.clock.fastForward('10:00');

  await expect(getRows(page).first()).toContainText('Closed today · Opens tomorrow');
});

test('a pan offers to search the area', async ({ page }) => {
  await launchApp(page, { location: SEOMYEON_STATION });
  await expectMapNear(page, SEOMYEON_STATION);

  await panMap(page);
  await page.getByRole('button', { name: 'Search this area' }).click();

  await expect(page.getByRole('heading', { name: 'Around this area' })).toBeVisible();
});

test('the attribution stays uncovered above the expanded list', async ({ page }) => {
  await launchApp(page);

  await page.getByRole('button', { name: 'Nearest 30' }).click();

  await expect(page.getByRole('button', { name: 'Nearest 30', expanded: true })).toBeVisible();
  // A trial click fails when another element would receive it.
  await page.getByRole('link', { name: /OpenStreetMap/ }).click({ trial: true });
});

test('a recent search survives a restart', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('searchbox').fill('경복궁역');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('heading', { name: 'Near Gyeongbokgung Station' })).toBeVisible();

  await page.reload();
  await page.getByRole('searchbox').click();

  await expect(page.getByTestId('suggestion')).toContainText('Gyeongbokgung Station');
});

test('rotating a tablet keeps the selection and the camera', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await launchApp(page, { location: SEOMYEON_STATION });
  await expectMapNear(page, SEOMYEON_STATION);
  const [{ item: library }] = sortByDistance(dataset.libraries, SEOMYEON_STATION);
  await getRows(page).first().click();
  await expectMapNear(page, library);

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(page.getByTestId('detail-pane')).toContainText(library.nameI18n.en);
  await expect(
    page.getByRole('button', { name: `${library.nameI18n.en}, ` }).first(),
  ).toBeInViewport();
});

test('the list is where it was after returning from a detail', async ({ page }) => {
  await launchApp(page, { location: nineToSixLibrary });
  const firstRow = getRows(page).first();
  await expect(firstRow).toBeInViewport({ ratio: 1 });
  await firstRow.click();
  await page.getByTestId('access').waitFor();

  await page.getByRole('button', { name: 'Back' }).click();
  // A sheet that lost its position would be moving during this time.
  await page.waitForTimeout(1000);

  await expect(getRows(page).nth(1)).toBeInViewport({ ratio: 1 });
});

test('keeps the filter chips on one row in the narrowest list pane', async ({ page }) => {
  await page.setViewportSize({ width: 690, height: 830 });
  await launchApp(page);

  const firstChip = await page.getByRole('checkbox', { name: 'Open today' }).boundingBox();
  const lastChip = await page.getByRole('checkbox', { name: 'Parking' }).boundingBox();

  expect(lastChip!.y).toBe(firstChip!.y);
});
