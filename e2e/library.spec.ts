import { expect, test } from './support/app';
import {
  BASE_LIBRARY,
  openLibraryDetail,
  scrollToSection,
  servePictures,
} from './support/libraryDetail';

const SAMPLE_EVENT_TITLE = '[샘플] 해 질 녘 가야금';

test('acceptance check 9: Directions opens the web fallback when no map app is installed', async ({
  page,
  context,
}) => {
  await openLibraryDetail(page, { schemes: [] });
  await context.route('https://www.google.com/**', (route) => route.fulfill({ body: 'Map' }));
  const newPage = context.waitForEvent('page');

  await page.getByRole('button', { name: 'Directions' }).click();

  const { lat, lng } = BASE_LIBRARY;
  await expect(await newPage).toHaveURL(
    `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=transit`,
  );
});

test('Directions offers the three map apps when one is installed', async ({ page }) => {
  await openLibraryDetail(page, { schemes: ['nmap'] });

  await page.getByRole('button', { name: 'Directions' }).click();

  await expect(page.getByRole('dialog').getByRole('button', { name: /Map/ })).toHaveText([
    /^Naver MapOpens the app/,
    /^KakaoMapOpens in the browser/,
    /^Google MapsOpens in the browser/,
  ]);
});

test('the header keeps the name and status once the hero has scrolled away', async ({ page }) => {
  await openLibraryDetail(page, {
    time: '2027-01-12 12:00',
    library: {
      nameI18n: { ko: '시험도서관' },
      weeklyHours: { 2: { open: '09:00', close: '18:00' } },
    },
  });

  await scrollToSection(page, 'programs');

  await expect(page.getByTestId('library-header')).toHaveText('시험도서관Open until 18:00');
});

test('swiping the hero shows the next photo with its credit', async ({ page }) => {
  const photos = await servePictures(page, ['teal', 'maroon']);
  await openLibraryDetail(page, { library: { photos, photoCredit: 'Tester' } });
  await expect(page.getByText('Photo: Tester · 1/2')).toBeVisible();

  await page.getByTestId('photo-pager').hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByText('Photo: Tester · 2/2')).toBeVisible();
});

test('choosing a date on a small phone scrolls its hours clear of the action bar', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openLibraryDetail(page, { time: '2027-01-11 12:00' });

  await page.getByTestId('status-card').getByRole('radio').nth(2).click();

  await expect(async () => {
    const panel = (await page.getByTestId('selected-day').boundingBox())!;
    const button = (await page.getByRole('button', { name: 'Directions' }).boundingBox())!;
    expect(panel.y + panel.height).toBeLessThan(button.y);
  }).toPass({ timeout: 20_000 });
});

test('an event from See all leads to walking directions', async ({ page, fakeServer }) => {
  await openLibraryDetail(page, { apiUrl: fakeServer.url, schemes: ['nmap'] });
  await page.getByRole('button', { name: /^See all/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: SAMPLE_EVENT_TITLE }).click();

  await page
    .getByRole('dialog', { name: SAMPLE_EVENT_TITLE })
    .getByRole('button', { name: 'Directions' })
    .click();

  const picker = page.getByRole('dialog', { name: 'Directions' });
  await expect(picker).toContainText('샘플 소극장');
  await expect(picker.getByRole('radio', { name: 'Walk' })).toBeChecked();
});

test('a chosen date leads to the events of that day', async ({ page, fakeServer }) => {
  await openLibraryDetail(page, { apiUrl: fakeServer.url });

  await page.getByTestId('status-card').getByRole('radio').nth(2).click();
  await page.getByRole('button', { name: '4 nearby events' }).click();

  await expect(page.getByRole('heading', { name: 'Nearby events' })).toBeInViewport();
});

for (const [fault, message] of [
  ['refused', 'Can’t connect'],
  ['404', 'We couldn’t load this'],
  ['429', 'Too many requests'],
  ['500', 'We couldn’t load this'],
  ['malformed', 'We couldn’t load this'],
] as const) {
  test(`events: fault ${fault} stays in its section, and a retry recovers`, async ({
    page,
    fakeServer,
  }) => {
    fakeServer.setFault(fault, '/events');
    await openLibraryDetail(page, { apiUrl: fakeServer.url });
    const events = page.getByTestId('events');
    await expect(events).toContainText(message);
    await expect(page.getByRole('heading', { name: 'Opening hours' })).toBeVisible();

    fakeServer.setFault(null);
    await events.getByRole('button', { name: 'Try again' }).click();

    await expect(events).toContainText(SAMPLE_EVENT_TITLE);
  });
}

// The browser times out XMLHttpRequest itself, so page.clock cannot shorten this test.
test('events: a slow server shows a skeleton and then a timeout', async ({ page, fakeServer }) => {
  fakeServer.setFault('slow', '/events');
  await openLibraryDetail(page, { apiUrl: fakeServer.url });

  await expect(page.getByTestId('events').getByRole('progressbar')).toBeVisible();
  await expect(page.getByTestId('events')).toContainText('This is taking too long');
});

test('events: they load by themselves when the network returns', async ({
  page,
  context,
  fakeServer,
}) => {
  fakeServer.setFault('refused', '/events');
  await openLibraryDetail(page, { apiUrl: fakeServer.url });
  await context.setOffline(true);
  await expect(page.getByTestId('events')).toContainText('Can’t connect');

  fakeServer.setFault(null);
  await context.setOffline(false);

  await expect(page.getByTestId('events')).toContainText(SAMPLE_EVENT_TITLE);
});

test('events: the real server’s response is accepted', async ({ page }) => {
  const response = page.waitForResponse(/\/events\?/);
  await openLibraryDetail(page);
  const [nearestEvent] = await (await response).json();

  await expect(page.getByTestId('events')).toContainText(
    nearestEvent?.title ?? 'No performances or exhibitions',
  );
});
