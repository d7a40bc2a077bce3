import { getDateParts, type IsoDate, toIsoDate, type Weekday } from './koreanTime';
import type { PublicHoliday } from './library';

/** What closing rules need to know about one date. It is the same for every library. */
export interface CalendarDay {
  date: IsoDate;
  weekday: Weekday;
  /** Which occurrence of its weekday in the month this date is, from 1 to 5. */
  occurrence: number;
  isLastOccurrence: boolean;
  /** Two holidays can share a date. */
  holidays: PublicHoliday[];
  /** True after the last year that the holiday list covers. */
  isPastCalendar: boolean;
}

const calendarDayCache = new WeakMap<readonly PublicHoliday[], Map<number, CalendarDay>>();

function buildCalendarDay(publicHolidays: readonly PublicHoliday[], epochDay: number): CalendarDay {
  const date = toIsoDate(epochDay);
  const { month, day, weekday } = getDateParts(date);
  const yearStart = `${date.slice(0, 4)}-01-01`;
  return {
    date,
    weekday,
    occurrence: Math.ceil(day / 7),
    isLastOccurrence: getDateParts(toIsoDate(epochDay + 7)).month !== month,
    holidays: publicHolidays.filter((holiday) => holiday.date === date),
    isPastCalendar:
      publicHolidays.length > 0 && publicHolidays.every((holiday) => holiday.date < yearStart),
  };
}

/** Memoized per `publicHolidays` array, which must not be mutated. */
export function getCalendarDay(
  publicHolidays: readonly PublicHoliday[],
  epochDay: number,
): CalendarDay {
  let calendarDays = calendarDayCache.get(publicHolidays);
  if (!calendarDays) {
    calendarDays = new Map();
    calendarDayCache.set(publicHolidays, calendarDays);
  }
  let calendarDay = calendarDays.get(epochDay);
  if (!calendarDay) {
    calendarDay = buildCalendarDay(publicHolidays, epochDay);
    calendarDays.set(epochDay, calendarDay);
  }
  return calendarDay;
}
