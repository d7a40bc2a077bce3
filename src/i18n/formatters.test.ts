import type { Language } from '@/domain/library';

import { createFormatters } from './formatters';
import { i18n } from './i18n';

function getFormatters(language: Language = 'en') {
  return createFormatters(i18n.getFixedT(language), language);
}

test.each([
  ['ko', '1월 16일 (토)'],
  ['en', 'Sat, Jan 16'],
  ['ja', '1月16日（土）'],
  ['zh', '1月16日 周六'],
] as const)('formats a date in %s', (language, expected) => {
  expect(getFormatters(language).formatDate('2027-01-16')).toBe(expected);
});

test.each([
  [448, '450 m'],
  [996, '1.0 km'],
  [1640, '1.6 km'],
  [9960, '10 km'],
  [21_300, '21 km'],
])('formats %d meters as %s', (meters, expected) => {
  expect(getFormatters().formatDistance(meters)).toBe(expected);
});

test.each([
  [9, false, '9 min'],
  [60, false, '1 h'],
  [65, true, '≈ 1 h 5 min'],
])('formats %d minutes, estimated %s, as %s', (minutes, isEstimated, expected) => {
  expect(getFormatters().formatDuration(minutes, isEstimated)).toBe(expected);
});

test.each([
  ['2027-01-12', 'Opens tomorrow 09:00'],
  ['2027-01-17', 'Opens Sun 09:00'],
  ['2027-01-18', 'Opens Jan 18 09:00'],
])('says when a library that is closed on Monday opens on %s', (nextOpenDate, detail) => {
  const status = { state: 'closedToday', nextOpenDate, opensAt: '09:00' } as const;
  expect(getFormatters().formatStatus(status, '2027-01-11')).toEqual({
    headline: 'Closed today',
    detail,
  });
});

test('a name without a Japanese form appears in Korean', () => {
  expect(getFormatters('ja').localize({ ko: '서울도서관', en: 'Seoul Library' })).toBe(
    '서울도서관',
  );
});
