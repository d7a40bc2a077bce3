import { createStops } from '../testing/courseFactories';
import { createDataset, createLibrary } from '../testing/factories';
import { findClosures, getMonthStart, getMonthWeeks } from './courseCalendar';

const MONDAY = '2027-01-18';

test('a closure has the next date on which the library is open', () => {
  const library = createLibrary({ holidayClosures: [MONDAY, '2027-01-19'] });

  expect(findClosures(createStops(2), MONDAY, createDataset({ libraries: [library] }))).toEqual([
    { library, nextOpenDate: '2027-01-20' },
  ]);
});

test('unknown hours are not a closure', () => {
  const dataset = createDataset({ libraries: [createLibrary({ weeklyHours: {} })] });

  expect(findClosures(createStops(2), MONDAY, dataset)).toEqual([]);
});

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-12', -1, '2026-12-01'],
])('the month start of %s at offset %i is %s', (date, monthOffset, expected) => {
  expect(getMonthStart(date, monthOffset)).toBe(expected);
});

test('a month that starts on a Friday and has 31 days ends in the sixth week', () => {
  const weeks = getMonthWeeks('2027-01-01');

  expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  expect(weeks[5]).toEqual(['2027-01-31', null, null, null, null, null, null]);
});
