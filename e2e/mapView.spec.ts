import type { Page } from '@playwright/test';

import { SEOUL_CENTER } from '../src/domain/geo';
import { expect, launchApp, test } from './support/app';

/** A point on the map that no bar, sheet or marker covers. */
const POINT = { x: 60, y: 260 };

const getMap = (page: Page) => page.getByTestId('map').first();

async function readSettledValue(page: Page, name: 'lat' | 'lng' | 'zoom') {
  await expect(getMap(page)).toHaveAttribute('data-settled', 'true');
  return Number(await getMap(page).getAttribute(`data-${name}`));
}

/** Each step lists the horizontal offsets of the fingers from `POINT`. */
async function touchMap(page: Page, steps: number[][]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, offsets] of steps.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: offsets.map((offset, id) => ({ id, x: POINT.x + offset, y: POINT.y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await launchApp(page, { location: SEOUL_CENTER });
  await page.getByRole('img', { name: /location/i }).waitFor();
});

test('the map draws street tiles', async ({ page }) => {
  const countColors = () =>
    getMap(page)
      .locator('canvas')
      .evaluate((canvas: HTMLCanvasElement) => {
        const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
        return new Set(new Uint32Array(data.buffer)).size;
      });

  await expect.poll(countColors).toBeGreaterThan(100);
});

test('a finger dragged right pans the map west', async ({ page }) => {
  const lng = await readSettledValue(page, 'lng');

  await touchMap(page, [[0], [40], [120]]);

  await expect.poll(() => readSettledValue(page, 'lng')).toBeLessThan(lng);
});

test('spreading two fingers to twice the distance zooms in one level', async ({ page }) => {
  const zoom = await readSettledValue(page, 'zoom');

  await touchMap(page, [
    [0, 40],
    [-10, 50],
    [-20, 60],
  ]);

  await expect.poll(() => readSettledValue(page, 'zoom')).toBeCloseTo(zoom + 1, 1);
});

test('a double click zooms in one level', async ({ page }) => {
  const zoom = await readSettledValue(page, 'zoom');

  await page.mouse.dblclick(POINT.x, POINT.y);

  await expect.poll(() => readSettledValue(page, 'zoom')).toBeCloseTo(zoom + 1, 1);
});

test('the wheel zooms out no further than the whole country', async ({ page }) => {
  await page.mouse.move(POINT.x, POINT.y);

  await page.mouse.wheel(0, 20_000);

  await expect.poll(() => readSettledValue(page, 'zoom')).toBe(6);
});
