import type { Page } from '@playwright/test';

import { FAULTS } from '../dev/fakeServer/fakeServer';
import { getDaySchedule } from '../src/domain/schedule';
import { dataset, expect, launchApp, type LaunchOptions, test } from './support/app';

const QUESTION = 'Which libraries are open today?';
const CANNED_ANSWER = 'A canned answer from the fake server.';
/** A Monday, when many of the libraries are closed. */
const MONDAY = '2027-01-18';

async function openAssistant(page: Page, options: LaunchOptions = {}) {
  await launchApp(page, { time: `${MONDAY} 11:00`, ...options });
  await page.getByRole('tab', { name: 'Assistant' }).click();
}

async function askQuestion(page: Page, text = QUESTION) {
  await page.getByRole('textbox', { name: 'Ask about libraries' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

function getRetryButton(page: Page) {
  return page.getByRole('button', { name: 'Couldn’t answer – retry' });
}

function getTypingIndicator(page: Page) {
  return page.getByRole('progressbar', { name: 'Looking for an answer' });
}

/** The list is virtualized, so this scrolls to its end and collects the cards on the way. */
async function collectCardNames(page: Page) {
  const names = new Set<string>();
  await page.getByTestId('chat-thread').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    const isAtEnd = await page.getByRole('button', { name: 'Show fewer' }).isVisible();
    for (const name of await page.getByTestId('answer-card-name').allInnerTexts()) {
      names.add(name);
    }
    expect(isAtEnd).toBe(true);
  }).toPass({ intervals: [200] });
  return [...names].sort();
}

test('acceptance check 10: the libraries open today are listed, each as a card', async ({
  page,
}) => {
  const expectedNames = dataset.libraries
    .filter((library) => getDaySchedule(library, dataset.publicHolidays, MONDAY).state === 'open')
    .map(({ nameI18n }) => nameI18n.en);
  await openAssistant(page);

  await askQuestion(page);
  await expect(page.getByText(/libraries open on Monday, January 18/)).toBeInViewport();
  await page.getByTestId('chat-thread').hover();
  await page.mouse.wheel(0, 1000);
  await page.getByRole('button', { name: `Show all ${expectedNames.length}` }).click();

  expect(expectedNames.length).toBeLessThan(dataset.libraries.length);
  expect(await collectCardNames(page)).toEqual(expectedNames.sort());
});

test('acceptance check 11: a message to an unreachable server fails, and Retry resends it', async ({
  page,
  fakeServer,
}) => {
  fakeServer.setFault('refused');
  await openAssistant(page, { apiUrl: fakeServer.url });
  await askQuestion(page);
  await expect(getRetryButton(page)).toBeVisible();

  fakeServer.setFault(null);
  await getRetryButton(page).click();

  await expect(page.getByText(CANNED_ANSWER)).toBeVisible();
  await expect(page.getByTestId('chat-question')).toHaveText([QUESTION]);
  await expect(getRetryButton(page)).toBeHidden();
});

for (const fault of FAULTS.filter((name) => name !== 'slow' && name !== 'refused')) {
  test(`a ${fault} response fails the message until Retry succeeds`, async ({
    page,
    fakeServer,
  }) => {
    fakeServer.setFault(fault, '/assistant');
    await openAssistant(page, { apiUrl: fakeServer.url });
    await askQuestion(page);
    await expect(getRetryButton(page)).toBeVisible();

    fakeServer.setFault(null);
    await getRetryButton(page).click();

    await expect(page.getByText(CANNED_ANSWER)).toBeVisible();
  });
}

// The browser enforces a request's timeout itself, so page.clock cannot shorten this test.
test('a slow response shows the typing state and then times out', async ({ page, fakeServer }) => {
  test.slow();
  fakeServer.setFault('slow', '/assistant');
  await openAssistant(page, { apiUrl: fakeServer.url });

  await askQuestion(page);

  await expect(getTypingIndicator(page)).toBeVisible();
  await expect(getRetryButton(page)).toContainText('took too long', { timeout: 60_000 });
});

test('offline shows a notice, and Retry works when the network returns', async ({ page }) => {
  await openAssistant(page);
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await askQuestion(page);
  await expect(getRetryButton(page)).toBeVisible();

  await page.context().setOffline(false);
  await getRetryButton(page).click();

  await expect(page.getByTestId('answer-card').first()).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('a restart shows the end of the chat, with the interrupted message failed', async ({
  page,
  fakeServer,
}) => {
  await openAssistant(page, { apiUrl: fakeServer.url });
  for (const text of ['First', 'Second', 'Third']) {
    await askQuestion(page, text);
  }
  await expect(getTypingIndicator(page)).toBeHidden();
  fakeServer.setFault('slow', '/assistant');
  await askQuestion(page);
  await expect(getTypingIndicator(page)).toBeInViewport();

  await page.reload();
  await page.getByRole('tab', { name: 'Assistant' }).click();

  await expect(getRetryButton(page)).toBeInViewport();
});

test('a follow-up narrows the previous answer and keeps its day', async ({ page }) => {
  await openAssistant(page);
  await askQuestion(page, 'Libraries open on Saturday');

  await page.getByRole('button', { name: 'Which ones have parking?' }).click();

  await expect(page.getByText(/^Of those \d+, I found \d+ with parking/)).toBeInViewport();
  await expect(page.getByTestId('answer-card').filter({ hasNotText: /Sat \d/ })).toHaveCount(0);
});

test('a card opens the library’s detail', async ({ page, fakeServer }) => {
  await openAssistant(page, { apiUrl: fakeServer.url });
  await askQuestion(page);
  const name = await page.getByTestId('answer-card-name').first().innerText();

  await page.getByTestId('answer-card').first().click();

  await expect(page.getByTestId('library-detail').getByRole('heading', { name })).toBeVisible();
});
