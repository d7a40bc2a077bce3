import { createCourse, createStops } from '../testing/courseFactories';
import { moveStop } from './course';
import {
  buildCourse,
  createDraft,
  getReusableShareId,
  hasUnsavedChanges,
  isDraftValid,
} from './courseDraft';

const NOW = new Date('2027-01-12T00:00:00.000Z');
const COURSE = createCourse({ shareId: 'share-1', sharedAt: '2027-01-10T00:00:00.000Z' });
const DRAFT = createDraft(COURSE);

test.each([
  ['no edit', {}, false],
  ['a trailing space', { title: 'Test course ' }, false],
  ['another title', { title: 'Other' }, true],
  ['a date', { date: '2027-01-16' }, true],
  ['another order', { stops: moveStop(DRAFT.stops, 0, 1) }, true],
])('hasUnsavedChanges for a draft with %s', (_name, changes, expected) => {
  expect(hasUnsavedChanges({ ...DRAFT, ...changes }, COURSE)).toBe(expected);
});

test.each([
  ['one library', { stops: createStops(1) }, true],
  ['no library', { stops: createStops(3).slice(1) }, false],
  ['no title', { title: ' ' }, false],
])('isDraftValid for a draft with %s', (_name, changes, expected) => {
  expect(isDraftValid({ ...DRAFT, ...changes })).toBe(expected);
});

test('saving an edit drops the link and keeps the creation time', () => {
  const course = buildCourse(COURSE.id, { ...COURSE, title: 'Other' }, COURSE, NOW);

  expect(course).not.toHaveProperty('shareId');
  expect(course).toMatchObject({ createdAt: COURSE.createdAt, updatedAt: NOW.toISOString() });
});

test('saving without an edit keeps the link', () => {
  expect(buildCourse(COURSE.id, createCourse(), COURSE, NOW).shareId).toBe('share-1');
});

test.each([
  ['the same content', COURSE, NOW, 'share-1'],
  ['edited content', { ...COURSE, date: '2027-01-16' }, NOW, undefined],
  ['a week-old link', COURSE, new Date('2027-01-17T00:00:00.000Z'), undefined],
])('getReusableShareId for %s', (_name, content, now, expected) => {
  expect(getReusableShareId(COURSE, content, now)).toBe(expected);
});
