import dataset from '@assets/data/dataset.json';
import * as fc from 'fast-check';

import { parseReference } from '../../dev/reference/openingHoursReference';
import { addDays } from './koreanTime';
import type { Dataset } from './library';
import { getOpenStatus, getStatusTone } from './openStatus';
import type { OpeningHours } from './schedule';

const { libraries, publicHolidays } = dataset as Dataset;
const SEED = 20270110;

function formatTime(halfHour: number) {
  return `${String(Math.floor(halfHour / 2)).padStart(2, '0')}:${halfHour % 2 ? '30' : '00'}`;
}

const hoursArbitrary = fc
  .tuple(
    fc.uniqueArray(fc.integer({ min: 1, max: 48 }), { minLength: 4, maxLength: 4 }),
    fc.boolean(),
  )
  .map(([halfHours, hasBreak]) => {
    const [open, start, end, close] = halfHours
      .sort((first, second) => first - second)
      .map(formatTime);
    return hasBreak ? { open, close, breakTime: { start, end } } : { open, close };
  });

const holidayDates = publicHolidays.map(({ date }) => date).filter((date) => date < '2029');
const dateArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 730 }).map((offset) => addDays('2027-01-01', offset)),
  fc.constantFrom(...holidayDates),
);
const weekdayArbitrary = fc.integer({ min: 0, max: 6 });

const ruleArbitrary = fc.oneof(
  fc.record({ type: fc.constant('weekly'), weekday: weekdayArbitrary }),
  fc.record({
    type: fc.constant('nthWeekday'),
    weekday: weekdayArbitrary,
    nth: fc.constantFrom(1, 2, 3, 4, 5, -1),
  }),
  fc.record({
    type: fc.constant('publicHoliday'),
    holidayKinds: fc.constantFrom(undefined, ['newYear', 'seollal', 'chuseok'], ['children']),
  }),
);

const dayArbitrary = fc.oneof(
  { arbitrary: hoursArbitrary, weight: 6 },
  { arbitrary: fc.constantFrom(null, undefined), weight: 2 },
);

const scheduleArbitrary = fc.record({
  weeklyHours: fc.array(dayArbitrary, { minLength: 7, maxLength: 7 }).map((days) => ({ ...days })),
  closingRules: fc.array(ruleArbitrary, { maxLength: 3 }),
  holidayClosures: fc.uniqueArray(dateArbitrary, { maxLength: 5 }),
  holidayHours: fc.option(hoursArbitrary, { nil: undefined }),
  specialOpenings: fc
    .uniqueArray(dateArbitrary, { maxLength: 3 })
    .map((dates) => dates.map((date) => ({ date, open: '10:00', close: '16:00' }))),
}) as fc.Arbitrary<OpeningHours>;

/** Instants on a half hour or one minute before it, where statuses change. */
const instantsArbitrary = fc.array(
  fc
    .tuple(dateArbitrary, fc.integer({ min: 0, max: 47 }), fc.constantFrom(0, 29))
    .map(([date, halfHour, minuteOffset]) => {
      const instant = Date.parse(`${date}T${formatTime(halfHour)}:00+09:00`);
      return new Date(instant + minuteOffset * 60_000);
    }),
  { minLength: 60, maxLength: 60 },
);

function expectAgreement(library: OpeningHours, instants: Date[]) {
  const reference = parseReference(library, publicHolidays);
  const tones = instants.map((now) => getStatusTone(getOpenStatus(library, publicHolidays, now)));
  expect(tones).toEqual(instants.map((now) => reference.getStateString(now, true)));
}

test('agrees with opening_hours.js on generated schedules', () => {
  fc.assert(fc.property(scheduleArbitrary, instantsArbitrary, expectAgreement), {
    seed: SEED,
    numRuns: 300,
  });
});

test('agrees with opening_hours.js on every catalog library', () => {
  const instantSamples = fc.sample(instantsArbitrary, { seed: SEED, numRuns: libraries.length });
  libraries.forEach((library, index) => expectAgreement(library, instantSamples[index]));
});
