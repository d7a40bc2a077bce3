import { createLibrary, createWeeklyHours, PUBLIC_HOLIDAYS } from '../testing/factories';
import {
  findRowOfDay,
  getClosingPatterns,
  groupWeeklyHours,
  listUpcomingClosures,
} from './hoursSummary';
import { addDays } from './koreanTime';

const HOURS = { open: '09:00', close: '18:00' };
const MONDAY_RULE = { type: 'weekly', weekday: 1 } as const;
const SECOND_MONDAY_RULE = { type: 'nthWeekday', weekday: 1, nth: 2 } as const;
const HOLIDAY_RULE = { type: 'publicHoliday' } as const;

describe('groupWeeklyHours', () => {
  it('merges consecutive days with equal hours, starting on Monday', () => {
    const weekendHours = { open: '09:00', close: '17:00' };
    const weeklyHours = { ...createWeeklyHours(), 0: weekendHours, 1: null, 6: weekendHours };

    expect(groupWeeklyHours(createLibrary({ weeklyHours }))).toEqual([
      { weekdays: [1], hours: 'closed' },
      { weekdays: [2, 3, 4, 5], hours: HOURS },
      { weekdays: [6, 0], hours: weekendHours },
    ]);
  });

  it('separates days that differ only in their break', () => {
    const weeklyHours = {
      ...createWeeklyHours(),
      0: { ...HOURS, breakTime: { start: '12:00', end: '13:00' } },
    };

    expect(groupWeeklyHours(createLibrary({ weeklyHours }))).toHaveLength(2);
  });

  it('marks a day without hours as closed only when a weekly rule names it', () => {
    expect(
      groupWeeklyHours(createLibrary({ weeklyHours: {}, closingRules: [MONDAY_RULE] })),
    ).toEqual([
      { weekdays: [1], hours: 'closed' },
      { weekdays: [2, 3, 4, 5, 6, 0], hours: 'unknown' },
    ]);
  });
});

describe('getClosingPatterns', () => {
  it('merges weekly rules with days whose hours are null', () => {
    const library = createLibrary({
      weeklyHours: { 0: null, 1: null },
      closingRules: [MONDAY_RULE],
    });

    expect(getClosingPatterns(library)).toEqual([{ type: 'weekly', weekdays: [1, 0] }]);
  });

  it('orders the occurrences of a weekday with the last one at the end', () => {
    const library = createLibrary({
      closingRules: [{ ...SECOND_MONDAY_RULE, nth: -1 }, SECOND_MONDAY_RULE],
    });

    expect(getClosingPatterns(library)).toEqual([
      { type: 'nthWeekday', weekday: 1, nths: [2, -1] },
    ]);
  });

  it('lets a rule for all holidays absorb a rule for some', () => {
    const library = createLibrary({
      closingRules: [{ ...HOLIDAY_RULE, holidayKinds: ['seollal'] }, HOLIDAY_RULE],
    });

    expect(getClosingPatterns(library)).toEqual([{ type: 'allHolidays' }]);
  });
});

describe('listUpcomingClosures', () => {
  it('leaves out weekly closing days', () => {
    const library = createLibrary({ closingRules: [MONDAY_RULE] });

    expect(listUpcomingClosures(library, PUBLIC_HOLIDAYS, '2027-01-12')).toEqual([]);
  });

  it('keeps a holiday period whole across a weekly closing day', () => {
    const library = createLibrary({ closingRules: [MONDAY_RULE, HOLIDAY_RULE] });

    expect(listUpcomingClosures(library, PUBLIC_HOLIDAYS, '2027-01-12')[0]).toMatchObject({
      startDate: '2027-02-06',
      endDate: '2027-02-09',
    });
  });

  it('lists each monthly closing day of the next 90 days', () => {
    const library = createLibrary({ closingRules: [SECOND_MONDAY_RULE] });

    const closures = listUpcomingClosures(library, PUBLIC_HOLIDAYS, '2027-01-11');

    expect(closures.map(({ startDate }) => startDate)).toEqual([
      '2027-01-11',
      '2027-02-08',
      '2027-03-08',
    ]);
  });

  it('gives the true end of a closure that lasts beyond 90 days', () => {
    const holidayClosures = Array.from({ length: 120 }, (_, offset) =>
      addDays('2027-02-01', offset),
    );

    expect(
      listUpcomingClosures(createLibrary({ holidayClosures }), PUBLIC_HOLIDAYS, '2027-01-12'),
    ).toMatchObject([{ startDate: '2027-02-01', endDate: '2027-05-31' }]);
  });
});

describe('findRowOfDay', () => {
  it.each([
    ['an ordinary day', [], '2027-01-12', 'weekday'],
    ['a weekly closing day', [MONDAY_RULE], '2027-01-11', 'weekday'],
    ['a monthly closing day', [SECOND_MONDAY_RULE], '2027-01-11', undefined],
    ['a holiday without a closing rule', [], '2027-03-01', 'holiday'],
    ['a holiday when all holidays close', [HOLIDAY_RULE], '2027-03-01', 'holiday'],
  ])('on %s', (_, closingRules, date, expectedRow) => {
    expect(findRowOfDay(createLibrary({ closingRules }), PUBLIC_HOLIDAYS, date)).toBe(expectedRow);
  });
});
