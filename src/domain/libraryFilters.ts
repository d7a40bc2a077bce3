import { type Coordinate, type ItemWithDistance, sortByDistance } from './geo';
import type { IsoDate } from './koreanTime';
import type { Library, PublicHoliday } from './library';
import { getDaySchedule } from './schedule';

export const LIBRARY_FILTERS = ['openToday', 'children', 'parking'] as const;
export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

export function hasParking({ parking }: Library): boolean {
  return parking === 'free' || parking === 'paid';
}

/** Returns the libraries that match all `filters`. Unknown hours or parking never match. */
export function filterLibraries(
  libraries: readonly Library[],
  filters: readonly LibraryFilter[],
  calendar: { today: IsoDate; publicHolidays: readonly PublicHoliday[] },
): Library[] {
  const predicates: Record<LibraryFilter, (library: Library) => boolean> = {
    openToday: (library) =>
      getDaySchedule(library, calendar.publicHolidays, calendar.today).state === 'open',
    children: ({ kindTags, amenities }) =>
      kindTags.includes('children') ||
      kindTags.includes('pictureBook') ||
      amenities.includes('childrenRoom'),
    parking: hasParking,
  };
  return libraries.filter((library) => filters.every((filter) => predicates[filter](library)));
}

/** Returns the libraries with `libraryIds`, nearest to `origin` first. Unknown ids are skipped. */
export function findLibrariesByIds(
  libraries: readonly Library[],
  libraryIds: readonly string[],
  origin: Coordinate,
): ItemWithDistance<Library>[] {
  const idSet = new Set(libraryIds);
  return sortByDistance(
    libraries.filter(({ id }) => idSet.has(id)),
    origin,
  );
}
