import { createCanvas } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';

import type { Library, Program } from '../../src/domain/library';
import { dataset, launchApp, type LaunchOptions } from './app';

export const BASE_LIBRARY = dataset.libraries[0];

export interface DetailOptions extends LaunchOptions {
  /** Replaces fields of the catalog's first library. */
  library?: Partial<Library>;
  programs?: Program[];
}

/** Launches the app with a catalog of one library, and opens that library from the map's list. */
export async function openLibraryDetail(
  page: Page,
  { library, programs = [], ...options }: DetailOptions = {},
) {
  const cachedDataset = {
    ...dataset,
    version: 1_000_000_000,
    libraries: [{ ...BASE_LIBRARY, ...library }],
    programs,
  };
  await launchApp(page, { storedStates: { dataset: { cachedDataset } }, ...options });
  await page.getByTestId('library-row').click();
  await page.getByTestId('access').waitFor();
}

/** Scrolls until the section with `testId` is just below the header. */
export function scrollToSection(page: Page, testId: string) {
  return page.getByTestId(testId).evaluate((section: HTMLElement) => {
    section.style.scrollMarginTop = '130px';
    section.scrollIntoView({ block: 'start' });
  });
}

/** Answers requests for the returned URLs with generated pictures, one for each color. */
export async function servePictures(page: Page, colors: string[]) {
  const urls = colors.map((_, index) => `https://pictures.test/${index}.png`);
  for (const [index, color] of colors.entries()) {
    const canvas = createCanvas(800, 600);
    const context = canvas.getContext('2d');
    const gradient = context.createLinearGradient(0, 0, 800, 600);
    gradient.addColorStop(0, color);
    gradient.addColorStop(1, 'white');
    context.fillStyle = gradient;
    context.fillRect(0, 0, 800, 600);
    const body = await canvas.encode('png');
    await page.route(urls[index], (route) => route.fulfill({ body, contentType: 'image/png' }));
  }
  return urls;
}
