import type { Page } from '@playwright/test';

import type { Fault } from '../../dev/fakeServer/fakeServer';
import { createSampleEvents } from '../../dev/fakeServer/sampleEvents';
import type { Program } from '../../src/domain/library';
import { createProgram } from '../../src/testing/activityFactories';
import { dataset, expect } from '../support/app';
import { captureState, type StateContext } from '../support/captureState';
import {
  BASE_LIBRARY,
  type DetailOptions,
  openLibraryDetail,
  scrollToSection,
  servePictures,
} from '../support/libraryDetail';

interface StateOptions extends DetailOptions {
  fault?: Fault;
  hasEvents?: boolean;
  /** The test id of the section to scroll to. */
  section?: string;
}

const TODAY = '2027-01-14';
const EVENTS = createSampleEvents(TODAY);

const PROGRAMS: Program[] = [
  createProgram({
    title: { ko: '[샘플] 겨울 시 읽기 모임', en: '[Sample] Winter poetry circle' },
    schedule: '매주 토요일 14:00–16:00',
    signUpUrl: 'https://example.org/sign-up',
  }),
  createProgram({
    title: { ko: '[샘플] 그림책으로 여는 아침' },
    startDate: '2027-01-23',
    endDate: '2027-01-23',
    audience: 'child',
  }),
].map((program) => ({ ...program, libraryId: BASE_LIBRARY.id }));

const LONGEST_NAME = dataset.libraries
  .map(({ nameI18n }) => nameI18n)
  .sort((first, second) => (second.en?.length ?? 0) - (first.en?.length ?? 0))[0];

const BUSIEST_LIBRARY = dataset.libraries.find(({ transitStops }) =>
  transitStops.some(({ routes }) => routes.length > 20),
);

const HOURS_WITH_BREAK = {
  open: '09:00',
  close: '18:00',
  breakTime: { start: '12:00', end: '13:00' },
};

/** A test schedule with every kind of row and rule. */
const COMPLEX_LIBRARY: DetailOptions['library'] = {
  nameI18n: LONGEST_NAME,
  kindTags: ['landmark', 'pictureBook', 'children'],
  weeklyHours: {
    1: HOURS_WITH_BREAK,
    2: HOURS_WITH_BREAK,
    3: HOURS_WITH_BREAK,
    4: HOURS_WITH_BREAK,
    5: null,
    6: { open: '10:00', close: '17:00' },
  },
  closingRules: [
    { type: 'nthWeekday', weekday: 1, nth: 2 },
    { type: 'nthWeekday', weekday: 1, nth: 4 },
    { type: 'publicHoliday' },
  ],
  holidayClosures: ['2027-01-19', '2027-01-20'],
  hoursNote: undefined,
  parking: null,
  amenities: ['childrenRoom', 'nursingRoom', 'wheelchairAccess', 'accessibleRestroom', 'terrace'],
};

async function openState(
  { page, fakeServer }: StateContext,
  { fault, hasEvents = true, section, ...options }: StateOptions,
) {
  fakeServer.setResponse('GET /events', hasEvents ? EVENTS : []);
  fakeServer.setFault(fault ?? null, '/events');
  await openLibraryDetail(page, {
    apiUrl: fakeServer.url,
    time: `${TODAY} 14:00`,
    programs: PROGRAMS,
    ...options,
  });
  if (section) {
    await scrollToSection(page, section);
  }
}

function chooseDate(page: Page, dayOffset: number) {
  return page.getByTestId('status-card').getByRole('radio').nth(dayOffset).click();
}

async function waitForSheet(page: Page) {
  const title = page.getByRole('dialog').getByRole('heading');
  await expect(title).toBeInViewport({ ratio: 1 });
  // A trial action waits until the element has stopped moving.
  await title.hover({ trial: true });
}

const STATES: Record<string, StateOptions> = {
  open: {},
  'closed-today': { time: '2027-01-18 11:00', library: { kindTags: ['music', 'landmark'] } },
  holiday: { time: '2027-02-09 11:00', library: COMPLEX_LIBRARY },
  'closes-soon': { time: `${TODAY} 17:30`, library: COMPLEX_LIBRARY },
  'hours-unknown': { library: { kindTags: ['seaside'], weeklyHours: {}, phone: undefined } },
  hours: { library: COMPLEX_LIBRARY, section: 'hours' },
  programs: { section: 'programs' },
  empty: { programs: [], hasEvents: false, section: 'programs' },
  'events-loading': { fault: 'slow', section: 'programs' },
  'events-offline': { fault: 'refused', section: 'programs' },
  'events-error': { fault: '500', section: 'programs' },
  access: { section: 'access' },
  'many-routes': { library: BUSIEST_LIBRARY, section: 'access' },
  'no-transit': { library: { transitStops: [] }, section: 'access' },
};

for (const [name, options] of Object.entries(STATES)) {
  captureState(`library-${name}`, (context) => openState(context, options));
}

captureState('library-missing', async ({ page, fakeServer, t }) => {
  // The refresh that follows a reconnect removes the library while its detail is open.
  fakeServer.setResponse('GET /data/version', { version: 1_000_000_001 });
  fakeServer.setResponse('GET /data/libraries', {
    ...dataset,
    version: 1_000_000_001,
    libraries: dataset.libraries.slice(1),
  });
  fakeServer.setFault('refused');
  await openLibraryDetail(page, { apiUrl: fakeServer.url });
  await page.context().setOffline(true);
  fakeServer.setFault(null);
  await page.context().setOffline(false);
  await page.getByText(t('library:missing.message')).waitFor();
});

captureState('library-photos', async (context) => {
  const photos = await servePictures(context.page, ['teal', 'maroon']);
  await openState(context, { library: { photos, photoCredit: 'Sample' } });
});

captureState('library-date', async (context) => {
  await openState(context, {});
  await chooseDate(context.page, 2);
  await scrollToSection(context.page, 'status-card');
});

captureState('library-date-activities', async (context) => {
  await openState(context, {});
  await chooseDate(context.page, 2);
  await scrollToSection(context.page, 'programs');
});

captureState('library-program-sheet', async (context) => {
  await openState(context, { section: 'programs' });
  await context.page.getByTestId('programs').getByRole('button').first().click();
  await waitForSheet(context.page);
});

captureState('library-event-sheet', async (context) => {
  await openState(context, { section: 'events' });
  await context.page.getByRole('button', { name: EVENTS[0].title }).click();
  await waitForSheet(context.page);
});

captureState('library-event-list', async (context) => {
  await openState(context, { section: 'events' });
  await context.page
    .getByRole('button', { name: context.t('library:seeAll', { count: EVENTS.length }) })
    .click();
  await waitForSheet(context.page);
});

captureState('library-directions', async (context) => {
  await openState(context, { schemes: ['kakaomap'] });
  await context.page.getByRole('button', { name: context.t('library:actions.directions') }).click();
  await waitForSheet(context.page);
});
