import { createKoreanTime, PUBLIC_HOLIDAYS } from '@/testing/factories';

import scheduleCases from '../../test-cases/schedule.json';
import { getOpenStatus } from './openStatus';
import type { OpeningHours } from './schedule';

const libraries = scheduleCases.libraries as Record<string, OpeningHours>;

test.each([
  ['daily', '2027-01-12 08:59', { state: 'beforeOpening', opensAt: '09:00' }],
  ['daily', '2027-01-12 09:00', { state: 'open', openUntil: '18:00', closesSoon: false }],
  ['daily', '2027-01-12 16:59', { state: 'open', openUntil: '18:00', closesSoon: false }],
  ['daily', '2027-01-12 17:00', { state: 'open', openUntil: '18:00', closesSoon: true }],
  ['daily', '2027-01-12 17:59', { state: 'open', openUntil: '18:00', closesSoon: true }],
  [
    'daily',
    '2027-01-12 18:00',
    { state: 'afterClosing', nextOpenDate: '2027-01-13', opensAt: '09:00' },
  ],
  [
    'closedMondays',
    '2027-01-10 18:00',
    { state: 'afterClosing', nextOpenDate: '2027-01-12', opensAt: '09:00' },
  ],
  [
    'closedSundaysAndHolidays',
    '2027-01-17 12:00',
    { state: 'closedToday', nextOpenDate: '2027-01-18', opensAt: '09:00' },
  ],
  [
    'closedInSummer',
    '2027-08-25 12:00',
    { state: 'closedToday', nextOpenDate: '2027-09-01', opensAt: '09:00' },
  ],
  [
    'closedMajorHolidays',
    '2027-03-01 12:00',
    { state: 'open', openUntil: '17:00', closesSoon: false },
  ],
  ['holidayHoursUnknown', '2027-03-01 12:00', { state: 'unknown' }],
  [
    'lunchBreak',
    '2027-01-12 11:59',
    { state: 'open', openUntil: '12:00', reopensAt: '13:00', closesSoon: false },
  ],
  ['lunchBreak', '2027-01-12 12:30', { state: 'onBreak', opensAt: '13:00' }],
  ['lunchBreak', '2027-01-12 13:00', { state: 'open', openUntil: '18:00', closesSoon: false }],
  [
    'openUntilMidnight',
    '2027-01-12 23:59',
    { state: 'open', openUntil: '24:00', closesSoon: true },
  ],
  ['openUntilMidnight', '2027-01-13 00:00', { state: 'beforeOpening', opensAt: '09:00' }],
  ['sundayUnknown', '2027-01-17 12:00', { state: 'unknown' }],
  ['hoursUnknownClosedMondays', '2027-01-11 12:00', { state: 'closedToday' }],
  ['hoursUnknownClosedMondays', '2027-01-12 12:00', { state: 'unknown' }],
])('status of %s at %s', (library, time, expected) => {
  const status = getOpenStatus(libraries[library], PUBLIC_HOLIDAYS, createKoreanTime(time));
  expect(status).toEqual(expected);
});

test('is open during a Korean morning that is night in London', () => {
  const now = new Date('2027-01-16T01:00:00Z');
  expect(getOpenStatus(libraries.daily, PUBLIC_HOLIDAYS, now).state).toBe('open');
});

test('is closed on a Korean Monday that is Sunday in Los Angeles', () => {
  const now = new Date('2027-01-10T16:00:00Z');
  expect(getOpenStatus(libraries.closedMondays, PUBLIC_HOLIDAYS, now).state).toBe('closedToday');
});
