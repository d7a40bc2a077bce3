import type { Page } from '@playwright/test';

import { createSampleCourse } from '../../dev/fakeServer/sampleCourse';
import type { Course } from '../../src/domain/course';
import { launchApp, type LaunchOptions } from './app';

export function createStoredCourse(overrides: Partial<Course> = {}, stopCount = 3): Course {
  const createdAt = '2027-01-10T00:00:00.000Z';
  return {
    id: 'course-1',
    createdAt,
    updatedAt: createdAt,
    ...createSampleCourse(stopCount),
    ...overrides,
  };
}

export async function launchCourseList(page: Page, courses: Course[], options: LaunchOptions = {}) {
  await launchApp(page, { ...options, storedStates: { courses: { courses } } });
  await page.getByRole('tab').nth(1).click();
}

export async function launchEditor(page: Page, course: Course, options: LaunchOptions = {}) {
  await launchCourseList(page, [course], options);
  await page.getByTestId('course-row').click();
  await page.getByTestId('course-stop').first().waitFor();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
