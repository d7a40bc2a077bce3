import { addDays, type IsoDate, type Weekday } from './koreanTime';
import type { DayHours, PublicHoliday } from './library';
import {
  type ClosedDay,
  type ClosureReason,
  getDaySchedule,
  hasSameHours,
  type OpeningHours,
} from './schedule';

type HolidayKind = PublicHoliday['kind'];

const WEEKDAYS_FROM_MONDAY: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 0];
const CLOSURE_LOOKAHEAD_DAYS = 90;
const MAX_CLOSURE_DAYS = 366;

export interface WeeklyHoursGroup {
  /** Consecutive, in Monday-first order. */
  weekdays: Weekday[];
  hours: DayHours | 'closed' | 'unknown';
}

function getWeekdayHours(library: OpeningHours, weekday: Weekday): WeeklyHoursGroup['hours'] {
  const hours = library.weeklyHours[weekday];
  const hasWeeklyRule = library.closingRules.some(
    (rule) => rule.type === 'weekly' && rule.weekday === weekday,
  );
  return hasWeeklyRule || hours === null ? 'closed' : (hours ?? 'unknown');
}

function isSameSchedule(
  first: WeeklyHoursGroup['hours'],
  second: WeeklyHoursGroup['hours'],
): boolean {
  return typeof first === 'string' || typeof second === 'string'
    ? first === second
    : hasSameHours(first, second);
}

export function groupWeeklyHours(library: OpeningHours): WeeklyHoursGroup[] {
  const groups: WeeklyHoursGroup[] = [];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const hours = getWeekdayHours(library, weekday);
    const previousGroup = groups.at(-1);
    if (previousGroup && isSameSchedule(previousGroup.hours, hours)) {
      previousGroup.weekdays.push(weekday);
    } else {
      groups.push({ weekdays: [weekday], hours });
    }
  }
  return groups;
}

/** Closing rules merged so that each reads as one sentence. */
export type ClosingPattern =
  | { type: 'weekly'; weekdays: Weekday[] }
  | { type: 'nthWeekday'; weekday: Weekday; nths: number[] }
  | { type: 'allHolidays' }
  | { type: 'someHolidays'; kinds: HolidayKind[] };

function getHolidayPatterns({ closingRules }: OpeningHours): ClosingPattern[] {
  const rules = closingRules.filter((rule) => rule.type === 'publicHoliday');
  if (rules.some((rule) => !rule.holidayKinds)) {
    return [{ type: 'allHolidays' }];
  }
  const kinds = [...new Set(rules.flatMap((rule) => rule.holidayKinds ?? []))];
  return kinds.length > 0 ? [{ type: 'someHolidays', kinds }] : [];
}

export function getClosingPatterns(library: OpeningHours): ClosingPattern[] {
  const patterns: ClosingPattern[] = [];
  const weekdays = WEEKDAYS_FROM_MONDAY.filter(
    (weekday) => getWeekdayHours(library, weekday) === 'closed',
  );
  if (weekdays.length > 0) {
    patterns.push({ type: 'weekly', weekdays });
  }
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const nths = [1, 2, 3, 4, 5, -1].filter((nth) =>
      library.closingRules.some(
        (rule) => rule.type === 'nthWeekday' && rule.weekday === weekday && rule.nth === nth,
      ),
    );
    if (nths.length > 0) {
      patterns.push({ type: 'nthWeekday', weekday, nths });
    }
  }
  return [...patterns, ...getHolidayPatterns(library)];
}

export interface ClosurePeriod {
  startDate: IsoDate;
  endDate: IsoDate;
  /** One for each day of the period that is not a weekly closing day. */
  reasons: Exclude<ClosureReason, { type: 'weekly' }>[];
}

function listClosedDaysFrom(
  library: OpeningHours,
  publicHolidays: readonly PublicHoliday[],
  startDate: IsoDate,
): ClosedDay[] {
  const closedDays: ClosedDay[] = [];
  while (closedDays.length < MAX_CLOSURE_DAYS) {
    const day = getDaySchedule(library, publicHolidays, addDays(startDate, closedDays.length));
    if (day.state !== 'closed') {
      break;
    }
    closedDays.push(day);
  }
  return closedDays;
}

/**
 * Returns the runs of consecutive closed days that start within 90 days of `today`. A run made only
 * of weekly closing days is left out, because the weekly table already shows it.
 */
export function listUpcomingClosures(
  library: OpeningHours,
  publicHolidays: readonly PublicHoliday[],
  today: IsoDate,
): ClosurePeriod[] {
  const periods: ClosurePeriod[] = [];
  let offset = 0;
  while (offset < CLOSURE_LOOKAHEAD_DAYS) {
    const startDate = addDays(today, offset);
    const closedDays = listClosedDaysFrom(library, publicHolidays, startDate);
    const reasons = closedDays
      .map((day) => day.reason)
      .filter((reason) => reason.type !== 'weekly');
    if (reasons.length > 0) {
      periods.push({ startDate, endDate: addDays(startDate, closedDays.length - 1), reasons });
    }
    offset += closedDays.length + 1;
  }
  return periods;
}

/**
 * Returns which row of the weekly table gives the hours of `date`. No row does on an exception
 * such as a second-Monday closure, where marking the weekday's row would state the wrong hours.
 */
export function findRowOfDay(
  library: OpeningHours,
  publicHolidays: readonly PublicHoliday[],
  date: IsoDate,
): 'weekday' | 'holiday' | undefined {
  if (library.specialOpenings.some((opening) => opening.date === date)) {
    return undefined;
  }
  const day = getDaySchedule(library, publicHolidays, date);
  if (day.state !== 'closed') {
    return day.holiday ? 'holiday' : 'weekday';
  }
  if (day.reason.type === 'weekly') {
    return 'weekday';
  }
  const closesOnAllHolidays = getHolidayPatterns(library)[0]?.type === 'allHolidays';
  return day.reason.type === 'holiday' && closesOnAllHolidays ? 'holiday' : undefined;
}
