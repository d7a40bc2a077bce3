import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FakeServer } from '../../dev/fakeServer/fakeServer';
import { type Language, LANGUAGES } from '../../src/domain/library';
import { i18n } from '../../src/i18n/i18n';
import { expect, test } from './app';
import { findLayoutFaults, scaleText } from './layoutAudit';

function readList<Value extends string>(variableName: string, defaults: readonly Value[]) {
  return (process.env[variableName]?.split(',') as Value[] | undefined) ?? defaults;
}

const SIZES = readList('SIZES', ['390x844', '360x740', '690x830', '1180x820']);
const THEMES = readList('THEMES', ['light', 'dark'] as const);
const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
const SETTLE_TIME_MS = 600;

const NAMESPACES = [
  'common',
  'map',
  'library',
  'courses',
  'books',
  'assistant',
  'settings',
] as const;

export interface StateContext {
  page: Page;
  fakeServer: FakeServer;
  language: Language;
  /** Takes keys such as 'common:tabs.map'. */
  t: TFunction<typeof NAMESPACES>;
}

function parseSize(size: string) {
  const [width, height] = size.split('x').map(Number);
  return { width, height };
}

/** Playwright scrolls clipped views to reach a sheet that is still moving. A phone cannot. */
function resetClippedViews(page: Page) {
  return page.evaluate(() => {
    for (const view of document.querySelectorAll('div')) {
      if (view.scrollTop > 0 && getComputedStyle(view).overflow === 'hidden') {
        view.scrollTop = 0;
      }
    }
  });
}

/**
 * Registers a screen state. `arrange` launches the app and reaches the state, once for each
 * language and size. Every capture is also audited for unlabelled, small and clipped controls.
 */
export function captureState(name: string, arrange: (context: StateContext) => Promise<void>) {
  for (const language of readList('LANGUAGES', LANGUAGES)) {
    for (const size of SIZES) {
      test.describe(() => {
        test.use({ locale: language, viewport: parseSize(size), deviceScaleFactor: 1.5 });

        test(`${name} ${language} ${size}`, async ({ page, fakeServer }) => {
          await arrange({ page, fakeServer, language, t: i18n.getFixedT(language, NAMESPACES) });
          await resetClippedViews(page);
          for (const colorScheme of THEMES) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_TIME_MS);
            if (TEXT_SCALE !== 1) {
              await scaleText(page, TEXT_SCALE);
              await page.waitForTimeout(SETTLE_TIME_MS);
            }
            const suffix = TEXT_SCALE === 1 ? '' : `-text${TEXT_SCALE}`;
            await page.screenshot({
              path: `output/screens/${name}/${size}-${language}-${colorScheme}${suffix}.png`,
            });
          }
          expect(await findLayoutFaults(page)).toEqual([]);
        });
      });
    }
  }
}
