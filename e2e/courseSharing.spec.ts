import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { SAMPLE_SHARE_ID } from '../dev/fakeServer/sampleCourse';
import { expect, launchApp, test } from './support/app';
import { createStoredCourse, getButton, launchEditor } from './support/courses';

async function sendLink(page: Page) {
  await getButton(page, 'Share').click();
  const url = new Promise<string>((resolve) =>
    page.once('dialog', (dialog) => dialog.dismiss().then(() => resolve(dialog.defaultValue()))),
  );
  await getButton(page, 'Send link').click();
  return url;
}

test('acceptance check 7: a shared link opens read-only on a second device and saves a copy', async ({
  page,
  browser,
}) => {
  await launchEditor(page, createStoredCourse({ title: 'A Saturday out' }));
  const link = await sendLink(page);
  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();

  await launchApp(secondPage, { link });
  await expect(secondPage.getByRole('heading', { name: 'A Saturday out' })).toBeVisible();
  await expect(secondPage.getByTestId('course-stop')).toHaveCount(3);
  await expect(secondPage.getByRole('textbox', { name: 'Course title' })).toHaveCount(0);
  await expect(getButton(secondPage, /^(Add stop|Remove .*)$/)).toHaveCount(0);
  await getButton(secondPage, 'Save copy').click();

  await expect(secondPage.getByTestId('course-row')).toContainText('A Saturday out');
  await expect(secondPage.getByTestId('course-row')).toContainText('3 stops · ≈ 17 min on foot');
  await secondContext.close();
});

test('the link opens a styled web page with the title as text', async ({ page }) => {
  const title = `<script>${'📚'.repeat(32)}`;
  await launchEditor(page, createStoredCourse({ title }));

  await page.goto(await sendLink(page));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  await expect(page.getByRole('link', { name: 'Open in app' })).toHaveCSS('display', 'block');
});

test('Send image exports the summary as a PNG file', async ({ page }) => {
  await launchEditor(page, createStoredCourse());
  await getButton(page, 'Share').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Send image').click();

  const image = await readFile(await (await download).path());
  expect(image.subarray(1, 4).toString()).toBe('PNG');
  expect(image.readUInt32BE(16)).toBeGreaterThan(300);
});

test('a link that arrives while the app runs opens the course', async ({ page, fakeServer }) => {
  await launchApp(page, { apiUrl: fakeServer.url });
  await expect(page.getByRole('tab', { name: 'Courses' })).toBeVisible();

  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('link', { detail })),
    `chaekgil://c/${SAMPLE_SHARE_ID}`,
  );

  await expect(page.getByRole('heading', { name: '샘플 코스' })).toBeVisible();
});

test('a link that the server does not have shows that the course is gone', async ({ page }) => {
  await launchApp(page, { link: `chaekgil://c/${SAMPLE_SHARE_ID}` });

  await expect(page.getByText('This course is no longer available')).toBeVisible();
});
