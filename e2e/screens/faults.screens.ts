import type { Page } from '@playwright/test';

import { expect, launchApp } from '../support/app';
import { captureState } from '../support/captureState';

/** React creates DOM nodes during a render, so this error reaches the error boundary. */
function failElementCreation(page: Page, failingTagName: string) {
  return page.evaluate((failingTagName) => {
    const createElement = document.createElement.bind(document);
    document.createElement = (tagName: string, options?: ElementCreationOptions) => {
      if (tagName === failingTagName) {
        throw new Error(`createElement('${tagName}') failed for this test.`);
      }
      return createElement(tagName, options);
    };
  }, failingTagName);
}

captureState('render-error', async ({ page, t }) => {
  await launchApp(page);
  // The assistant's composer is a textarea.
  await failElementCreation(page, 'textarea');
  await page.getByRole('tab', { name: t('common:tabs.assistant') }).click();
  await expect(page.getByText(t('common:crash.title'))).toBeVisible();
});
