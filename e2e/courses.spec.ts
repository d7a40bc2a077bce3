import type { Locator, Page } from '@playwright/test';

import { SAMPLE_LIBRARY } from '../dev/fakeServer/sampleCourse';
import { localizeText } from '../src/domain/library';
import { dataset, expect, test } from './support/app';
import { createStoredCourse, getButton, launchCourseList, launchEditor } from './support/courses';

const LIBRARY_NAME = localizeText(SAMPLE_LIBRARY.nameI18n, 'en');
const PHONE_SIZE = { width: 390, height: 844 };
const UNFOLDED_SIZE = { width: 690, height: 830 };

async function dragBy(page: Page, locator: Locator, offset: { x: number; y: number }) {
  await locator.hover();
  const box = (await locator.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(200);
  const [x, y] = [box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y];
  await page.mouse.move(x, y, { steps: 15 });
  await page.waitForTimeout(200);
  await page.mouse.up();
}

/** The list ignores touches until it has measured its stops and positioned them absolutely. */
function waitUntilSortable(page: Page) {
  return page.waitForFunction(() => {
    const [firstStop, secondStop] = document.querySelectorAll('[data-testid=course-stop]');
    let item = firstStop;
    while (!item.parentElement!.contains(secondStop)) {
      item = item.parentElement!;
    }
    return getComputedStyle(item).position === 'absolute';
  });
}

async function addNearestRestaurant(page: Page) {
  await getButton(page, 'Add stop').click();
  await page.getByRole('radio', { name: 'Restaurants' }).click();
  await page.getByTestId('place-row').filter({ hasText: 'Restaurant ·' }).first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 5: a library and two restaurants are saved with two walking legs', async ({
  page,
}) => {
  const library = dataset.libraries.find(({ nameI18n }) => nameI18n.ko === '서울도서관')!;
  await launchCourseList(page, [], { location: library });
  await expect(page.getByText('No courses yet – start from a library')).toBeVisible();

  await getButton(page, 'Find a library').click();
  await page.getByTestId('library-row').filter({ hasText: library.nameI18n.en }).click();
  await getButton(page, 'Add to course').click();
  await getButton(page, 'Start a new course').click();
  await addNearestRestaurant(page);
  await addNearestRestaurant(page);
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('course-row')).toContainText(/3 stops · (≈ )?\d+ min on foot/);
  await page.reload();
  await page.getByRole('tab', { name: 'Courses' }).click();
  await page.getByTestId('course-row').click();
  await expect(page.getByTestId('course-leg')).toHaveText([/\d+ min/, /\d+ min/]);
});

test('acceptance check 6: an 11th stop is refused with "Max 10 stops"', async ({ page }) => {
  await launchEditor(page, createStoredCourse({}, 10));

  await expect(getButton(page, 'Add stop')).toBeDisabled();
  await expect(page.getByText('Max 10 stops')).toBeVisible();
});

test('dragging a stop reorders the course', async ({ page, fakeServer }) => {
  await launchEditor(page, createStoredCourse(), { apiUrl: fakeServer.url });
  await waitUntilSortable(page);

  await dragBy(page, page.getByTestId('drag-handle').first(), { x: 0, y: 125 });

  await expect(page.getByRole('img', { name: `Stop 2, ${LIBRARY_NAME}` })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Stop 1, 샘플 국숫집' })).toBeVisible();
});

test('dragging the sheet down keeps the title and the actions on screen', async ({ page }) => {
  await launchEditor(page, createStoredCourse());

  await dragBy(page, page.getByTestId('course-sheet-handle'), { x: 0, y: 330 });

  await expect(page.getByTestId('course-stop').nth(1)).not.toBeInViewport();
  await expect(page.getByLabel('Course title')).toBeInViewport();
  await expect(getButton(page, 'Save')).toBeInViewport();
});

test('swiping a course deletes it, and Undo restores it', async ({ page }) => {
  await launchCourseList(page, [createStoredCourse()]);

  await dragBy(page, page.getByTestId('course-row'), { x: -170, y: 0 });
  await expect(page.getByText('No courses yet – start from a library')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(page.getByTestId('course-row')).toContainText('3 stops');
});

test('an unsaved edit survives unfolding and folding', async ({ page }) => {
  await launchEditor(page, createStoredCourse());
  await page.getByLabel('Course title').fill('Unsaved title');

  await page.setViewportSize(UNFOLDED_SIZE);
  await expect(page.getByTestId('detail-pane').getByLabel('Course title')).toHaveValue(
    'Unsaved title',
  );
  await expect(page.getByRole('tab', { name: 'Courses' })).toBeVisible();
  await page.setViewportSize(PHONE_SIZE);

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(page.getByLabel('Course title')).toHaveValue('Unsaved title');
});

test('a saved course opens offline with its routed and estimated legs', async ({
  page,
  fakeServer,
}) => {
  fakeServer.setFault('refused');
  await launchEditor(page, createStoredCourse(), { apiUrl: fakeServer.url });

  await expect(page.getByTestId('course-leg')).toHaveText([/^9 min/, /^≈ 8 min/]);
  await expect(page.locator('[data-testid=map-polyline][data-dashed=true]')).toHaveCount(1);
});
