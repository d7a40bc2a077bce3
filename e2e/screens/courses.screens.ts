import type { Locator } from '@playwright/test';

import {
  createSampleCourse,
  SAMPLE_LIBRARY,
  SAMPLE_SHARE_ID,
} from '../../dev/fakeServer/sampleCourse';
import { createLibraryStop } from '../../src/domain/course';
import { localizeText } from '../../src/domain/library';
import { dataset, expect, launchApp } from '../support/app';
import { captureState, type StateContext } from '../support/captureState';
import { createStoredCourse, getButton, launchCourseList, launchEditor } from '../support/courses';

const TIME = '2027-01-12 12:00';
const SATURDAY = '2027-01-16';
const MONDAY = '2027-01-18';
const SHARE_LINK = `chaekgil://c/${SAMPLE_SHARE_ID}`;
const TITLES = {
  ko: '청운동에서 보내는 토요일',
  en: 'Saturday in Cheongun',
  ja: '清雲洞で過ごす土曜日',
  zh: '在清云洞过周六',
};

async function openSheet(button: Locator) {
  await button.click();
  const title = button.page().getByRole('dialog').last().getByRole('heading').first();
  await expect(title).toBeInViewport();
  await (await title.elementHandle())?.waitForElementState('stable');
}

function openEditor({ page, language, fakeServer }: StateContext, date = SATURDAY, stopCount = 3) {
  const course = createStoredCourse({ title: TITLES[language], date }, stopCount);
  return launchEditor(page, course, { time: TIME, apiUrl: fakeServer.url });
}

function openList({ page, language, fakeServer }: StateContext) {
  const otherLibrary = dataset.libraries[70];
  const courses = [
    createStoredCourse({ title: TITLES[language], date: SATURDAY }),
    createStoredCourse({
      id: 'course-2',
      title: localizeText(otherLibrary.nameI18n, language).slice(0, 40),
      stops: [createLibraryStop(otherLibrary)],
    }),
  ];
  return launchCourseList(page, courses, { time: TIME, apiUrl: fakeServer.url });
}

async function openAddToCourse(context: StateContext) {
  const { page, t } = context;
  await openList(context);
  await page.getByTestId('course-row').first().click();
  await openSheet(page.getByTestId('course-stop').first());
  await getButton(page, t('courses:stop.viewLibrary')).click();
  await openSheet(getButton(page, t('courses:addToCourse.title')));
}

async function openAddStop(context: StateContext) {
  await openEditor(context, SATURDAY, 1);
  await openSheet(getButton(context.page, context.t('courses:editor.addStop')));
}

function openShareLink({ page, fakeServer }: StateContext) {
  return launchApp(page, { time: TIME, apiUrl: fakeServer.url, link: SHARE_LINK });
}

captureState('courses-empty', ({ page }) => launchCourseList(page, []));

captureState('courses-list', openList);

captureState('courses-deleted', async (context) => {
  await openList(context);
  await context.page.getByTestId('course-row').first().click();
  await getButton(context.page, context.t('courses:deleteCourse')).click();
});

captureState('course-add-library', openAddToCourse);

captureState('course-editor-new', async (context) => {
  await openAddToCourse(context);
  await getButton(context.page, context.t('courses:addToCourse.newCourse')).click();
  await expect(context.page.getByRole('dialog')).toBeHidden();
});

captureState('course-editor', (context) => openEditor(context));

captureState('course-editor-closed-date', (context) => openEditor(context, MONDAY));

captureState('course-editor-full', async (context) => {
  await openEditor(context, SATURDAY, 10);
  await context.page.getByText(context.t('common:hoursNotice')).scrollIntoViewIfNeeded();
});

captureState('course-editor-no-library', async (context) => {
  const name = localizeText(SAMPLE_LIBRARY.nameI18n, context.language);
  await openEditor(context);
  await getButton(context.page, context.t('courses:stop.remove', { name })).click();
  await expect(context.page.getByTestId('course-stop').last()).toBeInViewport();
});

captureState('course-editor-long-title', async (context) => {
  await openEditor(context);
  const title = `${TITLES[context.language]} `.repeat(6).slice(0, 43);
  await context.page.getByLabel(context.t('courses:editor.titleLabel')).fill(title);
});

captureState('course-editor-discard', async (context) => {
  const { page, t } = context;
  await openEditor(context);
  await page.getByLabel(t('courses:editor.titleLabel')).fill('1');
  await openSheet(
    getButton(page, t('common:actions.back')).or(getButton(page, t('common:actions.close'))),
  );
});

captureState('course-date-picker', async (context) => {
  await openEditor(context);
  const label = context.t('courses:editor.changeDate', { date: '' });
  await openSheet(getButton(context.page, new RegExp(`^${label}`)));
});

captureState('course-stop-options', async (context) => {
  await openEditor(context);
  await openSheet(context.page.getByTestId('course-stop').first());
});

captureState('course-add-stop', openAddStop);

captureState('course-add-stop-loading', (context) => {
  context.fakeServer.setFault('slow', '/places');
  return openAddStop(context);
});

captureState('course-add-stop-empty', (context) => {
  context.fakeServer.setResponse('GET /places', []);
  return openAddStop(context);
});

captureState('course-add-stop-offline', (context) => {
  context.fakeServer.setFault('refused', '/places');
  return openAddStop(context);
});

captureState('course-share', async (context) => {
  await openEditor(context);
  await openSheet(getButton(context.page, context.t('courses:editor.share')));
});

captureState('course-share-failed', async (context) => {
  context.fakeServer.setFault('500', '/courses');
  await openEditor(context, SATURDAY, 10);
  await openSheet(getButton(context.page, context.t('courses:editor.share')));
  await getButton(context.page, context.t('courses:share.sendLink')).click();
});

captureState('shared-course', (context) => {
  const course = { ...createSampleCourse(), title: TITLES[context.language], date: SATURDAY };
  context.fakeServer.setResponse('GET /courses/*', course);
  return openShareLink(context);
});

for (const [stateName, fault] of [
  ['loading', 'slow'],
  ['expired', '404'],
  ['offline', 'refused'],
] as const) {
  captureState(`shared-course-${stateName}`, (context) => {
    context.fakeServer.setFault(fault, '/courses');
    return openShareLink(context);
  });
}
