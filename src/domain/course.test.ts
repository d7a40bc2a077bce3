import { createCourse, createPlace, createStops, LIBRARY_STOP } from '../testing/courseFactories';
import {
  createPlaceStop,
  getAddStopError,
  getStopName,
  insertStop,
  moveStop,
  sortCourses,
  type Stop,
} from './course';

function getNames(stops: Stop[]) {
  return stops.map((stop) => getStopName(stop, 'en'));
}

test.each([
  [9, undefined],
  [10, 'full'],
])('adding a place to %i stops gives the error %s', (stopCount, expected) => {
  expect(getAddStopError(createStops(stopCount), createPlaceStop(createPlace(20)))).toBe(expected);
});

test('insertStop ignores a stop that is already in the course', () => {
  expect(insertStop(createStops(2), LIBRARY_STOP)).toHaveLength(2);
});

test.each([
  [0, 2, ['Place 1', 'Place 2', 'Test Library']],
  [2, 0, ['Place 2', 'Test Library', 'Place 1']],
  [0, -1, ['Test Library', 'Place 1', 'Place 2']],
  [2, 3, ['Test Library', 'Place 1', 'Place 2']],
])('moveStop from %i to %i gives %j', (fromIndex, toIndex, expected) => {
  expect(getNames(moveStop(createStops(3), fromIndex, toIndex))).toEqual(expected);
});

test('moveStop keeps all stops of a full course', () => {
  expect(moveStop(createStops(10), 0, 9)).toHaveLength(10);
});

test('a library name falls back to Korean', () => {
  expect(getStopName(LIBRARY_STOP, 'ja')).toBe('시험도서관');
});

test('sortCourses lists upcoming, undated and past courses in that order', () => {
  const courses = [
    createCourse({ id: 'lastYear', date: '2026-05-01' }),
    createCourse({ id: 'undatedOld' }),
    createCourse({ id: 'nextMonth', date: '2027-02-01' }),
    createCourse({ id: 'yesterday', date: '2027-01-11' }),
    createCourse({ id: 'undatedNew', updatedAt: '2027-01-11T00:00:00.000Z' }),
    createCourse({ id: 'today', date: '2027-01-12' }),
  ];

  expect(sortCourses(courses, '2027-01-12').map(({ id }) => id)).toEqual([
    'today',
    'nextMonth',
    'undatedNew',
    'undatedOld',
    'yesterday',
    'lastYear',
  ]);
});
