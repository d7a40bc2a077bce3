import { type CalendarDay, getCalendarDay } from './holidayCalendar';
import { type IsoDate, toEpochDay, type Weekday } from './koreanTime';
import type { ClosingRule, DayHours, Library, PublicHoliday } from './library';

export type OpeningHours = Pick<
  Library,
  'weeklyHours' | 'closingRules' | 'holidayClosures' | 'holidayHours' | 'specialOpenings'
>;

export type ClosureReason =
  | { type: 'closureDate' }
  | { type: 'holiday'; holiday: PublicHoliday }
  | { type: 'weekly'; weekday: Weekday }
  | { type: 'nthWeekday'; weekday: Weekday; nth: number };

/** `holiday` is set when the date is a public holiday and that decided the hours. */
export type DaySchedule =
  | { state: 'open'; date: IsoDate; hours: DayHours; holiday?: PublicHoliday }
  | { state: 'closed'; date: IsoDate; reason: ClosureReason }
  | { state: 'unknown'; date: IsoDate; holiday?: PublicHoliday };

export type OpenDay = Extract<DaySchedule, { state: 'open' }>;
export type ClosedDay = Extract<DaySchedule, { state: 'closed' }>;

const SEARCH_LIMIT_DAYS = 366;

function matchClosingRule(rule: ClosingRule, day: CalendarDay): ClosureReason | undefined {
  if (rule.type === 'publicHoliday') {
    const holiday = day.holidays.find(({ kind }) => rule.holidayKinds?.includes(kind) ?? true);
    return holiday && { type: 'holiday', holiday };
  }
  if (rule.weekday !== day.weekday) {
    return undefined;
  }
  if (rule.type === 'weekly') {
    return { type: 'weekly', weekday: day.weekday };
  }
  if (rule.nth === day.occurrence || (rule.nth === -1 && day.isLastOccurrence)) {
    return { type: 'nthWeekday', weekday: day.weekday, nth: rule.nth };
  }
  return undefined;
}

export function hasSameHours(first: DayHours, second: DayHours): boolean {
  return (
    first.open === second.open &&
    first.close === second.close &&
    first.breakTime?.start === second.breakTime?.start &&
    first.breakTime?.end === second.breakTime?.end
  );
}

/** Annual closures count too: publishing expands them only for the calendar's years. */
function dependsOnCalendar(library: OpeningHours, weekdayHours: DayHours): boolean {
  return (
    library.holidayClosures.length > 0 ||
    library.closingRules.some((rule) => rule.type === 'publicHoliday') ||
    !library.holidayHours ||
    !hasSameHours(library.holidayHours, weekdayHours)
  );
}

/** The first match decides. The server's catalog/schedule.py applies the same order. */
export function resolveSchedule(library: OpeningHours, day: CalendarDay): DaySchedule {
  const { date, weekday } = day;

  const specialOpening = library.specialOpenings.find((opening) => opening.date === date);
  if (specialOpening) {
    return {
      state: 'open',
      date,
      hours: { open: specialOpening.open, close: specialOpening.close },
    };
  }
  if (library.holidayClosures.includes(date)) {
    return { state: 'closed', date, reason: { type: 'closureDate' } };
  }
  for (const rule of library.closingRules) {
    const reason = matchClosingRule(rule, day);
    if (reason) {
      return { state: 'closed', date, reason };
    }
  }
  const weekdayHours = library.weeklyHours[weekday];
  if (weekdayHours === null) {
    return { state: 'closed', date, reason: { type: 'weekly', weekday } };
  }
  if (day.holidays.length > 0) {
    const holiday = day.holidays[0];
    return library.holidayHours
      ? { state: 'open', date, hours: library.holidayHours, holiday }
      : { state: 'unknown', date, holiday };
  }
  if (!weekdayHours || (day.isPastCalendar && dependsOnCalendar(library, weekdayHours))) {
    return { state: 'unknown', date };
  }
  return { state: 'open', date, hours: weekdayHours };
}

export function getDaySchedule(
  library: OpeningHours,
  publicHolidays: readonly PublicHoliday[],
  date: IsoDate,
): DaySchedule {
  return resolveSchedule(library, getCalendarDay(publicHolidays, toEpochDay(date)));
}

/** Returns the first day in `state` within a year after `afterEpochDay`. */
export function findNextDay<State extends DaySchedule['state']>(
  library: OpeningHours,
  publicHolidays: readonly PublicHoliday[],
  afterEpochDay: number,
  state: State,
): Extract<DaySchedule, { state: State }> | undefined {
  for (let offset = 1; offset <= SEARCH_LIMIT_DAYS; offset += 1) {
    const day = getCalendarDay(publicHolidays, afterEpochDay + offset);
    const schedule = resolveSchedule(library, day);
    if (schedule.state === state) {
      return schedule as Extract<DaySchedule, { state: State }>;
    }
  }
  return undefined;
}

export function findNextOpenDay(
  library: OpeningHours,
  publicHolidays: readonly PublicHoliday[],
  afterDate: IsoDate,
): OpenDay | undefined {
  return findNextDay(library, publicHolidays, toEpochDay(afterDate), 'open');
}

export function findNextClosedDay(
  library: OpeningHours,
  publicHolidays: readonly PublicHoliday[],
  afterDate: IsoDate,
): ClosedDay | undefined {
  return findNextDay(library, publicHolidays, toEpochDay(afterDate), 'closed');
}
