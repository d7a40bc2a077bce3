import type { ClosingPattern } from '@/domain/hoursSummary';
import { type Language, LANGUAGES } from '@/domain/library';
import { createFormatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

import { createLibraryFormatters } from './libraryFormatters';

function getFormatters(language: Language) {
  return createLibraryFormatters(
    i18n.getFixedT(language, ['library', 'common']),
    createFormatters(i18n.getFixedT(language), language),
  );
}

test.each<[ClosingPattern, string[]]>([
  [
    { type: 'weekly', weekdays: [1, 5] },
    [
      '매주 월요일, 금요일은 쉬어요',
      'Closed every Monday and Friday',
      '毎週月曜日・金曜日は休館です',
      '每周一和周五闭馆',
    ],
  ],
  [
    { type: 'nthWeekday', weekday: 1, nths: [2, 4] },
    [
      '매월 둘째, 넷째 월요일은 쉬어요',
      'Closed on the second and fourth Monday of each month',
      '毎月第2・第4月曜日は休館です',
      '每月第二个和第四个周一闭馆',
    ],
  ],
  [
    { type: 'nthWeekday', weekday: 5, nths: [-1] },
    [
      '매월 마지막 금요일은 쉬어요',
      'Closed on the last Friday of each month',
      '毎月最終金曜日は休館です',
      '每月最后一个周五闭馆',
    ],
  ],
  [
    { type: 'someHolidays', kinds: ['newYear', 'seollal', 'chuseok'] },
    [
      '신정, 설 연휴, 추석 연휴에는 쉬어요',
      'Closed for New Year’s Day, Seollal and Chuseok',
      '元日・旧正月連休・秋夕連休は休館です',
      '元旦、春节假期和中秋节假期闭馆',
    ],
  ],
])('formats %j as a sentence in each language', (pattern, expectedSentences) => {
  const sentences = LANGUAGES.map((language) =>
    getFormatters(language).formatClosingPattern(pattern),
  );

  expect(sentences).toEqual(expectedSentences);
});

test.each([
  ['2027-01-16', '2027-01-16', 'Sat, Jan 16'],
  ['2027-01-16', '2027-02-28', 'Jan\u00a016 – Feb\u00a028'],
  ['2027-12-01', '2028-02-28', 'Dec\u00a01,\u00a02027 – Feb\u00a028,\u00a02028'],
  ['2026-12-01', '2027-02-28', 'Until Feb 28'],
  ['2026-12-01', '2028-02-28', 'Until Feb 28, 2028'],
])('formats what remains of %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(getFormatters('en').formatRemainingRange({ startDate, endDate }, '2027-01-12')).toBe(
    expectedText,
  );
});
