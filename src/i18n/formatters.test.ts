import type { Language } from '@/domain/library';

import { createFormatters, preventLineBreaks } from './formatters';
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
  ['2027-01-12', 'Opens tomorrow\u00a009:00'],
  ['2027-01-17', 'Opens Sun\u00a009:00'],
  ['2027-01-18', 'Opens Jan\u00a018\u00a009:00'],
])('says when a library that is closed on Monday opens on %s', (nextOpenDate, detail) => {
  const status = { state: 'closedToday', nextOpenDate, opensAt: '09:00' } as const;
  expect(getFormatters().formatStatus(status, '2027-01-11')).toEqual({
    headline: 'Closed today',
    detail,
  });
});

test.each([
  ['Feb 28, 2027', 'Feb\u00a028,\u00a02027'],
  ['2027년 2월 28일', '2027년\u00a02월\u00a028일'],
  ['2月28日', '2\u2060月\u206028\u2060日'],
])('leaves no line break opportunity in %s', (date, expected) => {
  expect(preventLineBreaks(date)).toBe(expected);
});

test('a name without a Japanese form appears in Korean', () => {
  expect(getFormatters('ja').localize({ ko: '서울도서관', en: 'Seoul Library' })).toBe(
    '서울도서관',
  );
});
