import { isLibraryStop, type Stop } from './course';
import { addDays, getDateParts, type IsoDate } from './koreanTime';
import type { Dataset, Library } from './library';
import { findNextOpenDay, getDaySchedule } from './schedule';

export interface LibraryClosure {
  library: Library;
  nextOpenDate?: IsoDate;
}

/** Libraries that have left the catalog have no hours, so they are never reported as closed. */
export function findClosedLibraries(
  stops: readonly Stop[],
  date: IsoDate,
  { libraries, publicHolidays }: Dataset,
): Library[] {
  return stops
    .filter(isLibraryStop)
    .flatMap((stop) => libraries.filter((library) => library.id === stop.libraryId))
    .filter((library) => getDaySchedule(library, publicHolidays, date).state === 'closed');
}

export function findClosures(
  stops: readonly Stop[],
  date: IsoDate,
  dataset: Dataset,
): LibraryClosure[] {
  return findClosedLibraries(stops, date, dataset).map((library) => ({
    library,
    nextOpenDate: findNextOpenDay(library, dataset.publicHolidays, date)?.date,
  }));
}

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const { year, month } = getDateParts(date);
  return new Date(Date.UTC(year, month - 1 + monthOffset, 1)).toISOString().slice(0, 10);
}

/** Returns six weeks from Sunday, so that every month has one height. Other months are null. */
export function getMonthWeeks(monthStart: IsoDate): (IsoDate | null)[][] {
  const firstSunday = addDays(monthStart, -getDateParts(monthStart).weekday);
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, weekday) => {
      const date = addDays(firstSunday, weekIndex * 7 + weekday);
      return getMonthStart(date) === monthStart ? date : null;
    }),
  );
}
