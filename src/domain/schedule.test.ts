import { PUBLIC_HOLIDAYS } from '@/testing/factories';

import scheduleCases from '../../test-cases/schedule.json';
import { findNextClosedDay, findNextOpenDay, getDaySchedule, type OpeningHours } from './schedule';

const libraries = scheduleCases.libraries as Record<string, OpeningHours>;

test.each(scheduleCases.cases)('$name', ({ library, date, expected }) => {
  expect(getDaySchedule(libraries[library], PUBLIC_HOLIDAYS, date)).toMatchObject(expected);
});

test('a holiday closure names the holiday', () => {
  expect(getDaySchedule(libraries.closedHolidays, PUBLIC_HOLIDAYS, '2027-02-09')).toMatchObject({
    reason: { type: 'holiday', holiday: { nameI18n: { ko: '설날 대체공휴일' } } },
  });
});

test('an nth-weekday closure names its rule', () => {
  expect(getDaySchedule(libraries.closedLastMonday, PUBLIC_HOLIDAYS, '2027-03-29')).toMatchObject({
    reason: { type: 'nthWeekday', weekday: 1, nth: -1 },
  });
});

test('the next open day skips a day with unknown hours', () => {
  const nextOpenDay = findNextOpenDay(libraries.sundayUnknown, PUBLIC_HOLIDAYS, '2027-01-16');
  expect(nextOpenDay?.date).toBe('2027-01-18');
});

test('the next closed day is strictly after the given date', () => {
  const nextClosedDay = findNextClosedDay(libraries.closedMondays, PUBLIC_HOLIDAYS, '2027-01-11');
  expect(nextClosedDay?.date).toBe('2027-01-18');
});
