import type { Page } from '@playwright/test';

import { type Fault, FAULTS } from '../dev/fakeServer/fakeServer';
import { createSampleRoute, SAMPLE_PLACES, SAMPLE_SHARE_ID } from '../dev/fakeServer/sampleCourse';
import { expect, launchApp, test } from './support/app';
import { createStoredCourse, getButton, launchEditor } from './support/courses';

const SHARE_LINK = `chaekgil://c/${SAMPLE_SHARE_ID}`;

const LOAD_ERROR = 'We couldn’t load this. Please try again.';
const MESSAGES: Partial<Record<Fault, string>> = {
  refused: 'Can’t connect. Check your internet connection.',
  slow: 'This is taking too long. Try again in a moment.',
  429: 'Too many requests. Try again in a little while.',
};

function expectNotice(page: Page, message: string) {
  return expect(page.getByText(message)).toBeVisible();
}

async function reconnectNetwork(page: Page) {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await page.context().setOffline(false);
}

for (const fault of FAULTS) {
  test(`Add stop explains the fault "${fault}" and recovers on retry`, async ({
    page,
    fakeServer,
  }) => {
    fakeServer.setFault(fault, '/places');
    await launchEditor(page, createStoredCourse({}, 1), { apiUrl: fakeServer.url });

    await getButton(page, 'Add stop').click();
    await expectNotice(page, MESSAGES[fault] ?? LOAD_ERROR);
    fakeServer.setFault(null);
    await getButton(page, 'Try again').click();

    await expect(page.getByTestId('place-row')).toHaveCount(SAMPLE_PLACES.length);
  });

  test(`Send link explains the fault "${fault}" and recovers on retry`, async ({
    page,
    fakeServer,
  }) => {
    const links: string[] = [];
    page.on('dialog', (dialog) => links.push(dialog.defaultValue()) && dialog.dismiss());
    fakeServer.setFault(fault, '/courses');
    await launchEditor(page, createStoredCourse(), { apiUrl: fakeServer.url });

    await getButton(page, 'Share').click();
    await getButton(page, 'Send link').click();
    await expectNotice(page, MESSAGES[fault] ?? 'Couldn’t create the link.');
    fakeServer.setFault(null);
    await getButton(page, 'Send link').click();

    await expect.poll(() => links).toEqual([`${fakeServer.url}/c/${SAMPLE_SHARE_ID}`]);
  });

  test(`a leg is an estimate under the fault "${fault}" and is routed on reconnect`, async ({
    page,
    fakeServer,
  }) => {
    fakeServer.setResponse('GET /route', createSampleRoute(SAMPLE_PLACES[0], SAMPLE_PLACES[1]));
    fakeServer.setFault(fault, '/route');
    const endedUrls: string[] = [];
    page.on('requestfailed', (request) => endedUrls.push(request.url()));
    page.on('requestfinished', (request) => endedUrls.push(request.url()));
    await launchEditor(page, createStoredCourse(), { apiUrl: fakeServer.url });

    await expect.poll(() => endedUrls.some((url) => url.includes('/route?'))).toBe(true);
    await expect(page.getByTestId('course-leg').last()).toHaveText(/^≈ 8 min/);
    fakeServer.setFault(null);
    await reconnectNetwork(page);

    await expect(page.getByTestId('course-leg').last()).toHaveText(/^9 min/);
  });
}

for (const fault of FAULTS.filter((name) => name !== '404')) {
  test(`a shared link explains the fault "${fault}" and recovers on retry`, async ({
    page,
    fakeServer,
  }) => {
    fakeServer.setFault(fault, '/courses');
    await launchApp(page, { apiUrl: fakeServer.url, link: SHARE_LINK });

    await expectNotice(page, MESSAGES[fault] ?? LOAD_ERROR);
    await expect(page.getByText('This course is no longer available')).toBeHidden();
    fakeServer.setFault(null);
    await getButton(page, 'Try again').click();

    await expect(getButton(page, 'Save copy')).toBeVisible();
  });
}

test('a shared link opened offline loads when the network returns', async ({
  page,
  fakeServer,
}) => {
  fakeServer.setFault('refused');
  await launchApp(page, { apiUrl: fakeServer.url, link: SHARE_LINK });
  await expect(getButton(page, 'Try again')).toBeVisible();

  fakeServer.setFault(null);
  await reconnectNetwork(page);

  await expect(getButton(page, 'Save copy')).toBeVisible();
});
