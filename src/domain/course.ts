import type { components } from '../api/schema.generated';
import type { Coordinate } from './geo';
import type { IsoDate } from './koreanTime';
import { type Language, type Library, localizeText } from './library';

type Schemas = components['schemas'];

export const MAX_STOP_COUNT = 10;
export const NEARBY_RADIUS_METERS = 1500;

export type Place = Schemas['Place'];
export type PlaceCategory = Place['category'];
export const PLACE_CATEGORIES = ['restaurant', 'attraction'] as const satisfies PlaceCategory[];

/** The part of a course that is shared. Each stop but the first holds the leg that reaches it. */
export type CourseContent = Schemas['CourseContent'];
export type CourseStop = CourseContent['stops'][number];

export type LibraryStop = Pick<Schemas['LibraryStop'], 'kind' | 'libraryId' | 'library'>;
export type PlaceStop = Pick<Schemas['PlaceStop'], 'kind' | 'place'>;
/** A stop without its leg. */
export type Stop = LibraryStop | PlaceStop;

export interface Course extends CourseContent {
  id: string;
  createdAt: string;
  updatedAt: string;
  /** The link to the current content. Saving different content clears both fields. */
  shareId?: string;
  sharedAt?: string;
}

export function createLibraryStop({ id, nameI18n, lat, lng }: Library): LibraryStop {
  return { kind: 'library', libraryId: id, library: { nameI18n, lat, lng } };
}

export function createPlaceStop(place: Place): PlaceStop {
  const { externalId, name, category, lat, lng, address } = place;
  return { kind: 'place', place: { externalId, name, category, lat, lng, address } };
}

export function omitLeg(stop: CourseStop): Stop {
  return stop.kind === 'library'
    ? { kind: 'library', libraryId: stop.libraryId, library: stop.library }
    : { kind: 'place', place: stop.place };
}

/** Identifies a stop within a course, which visits each library or place at most once. */
export function getStopKey(stop: Stop): string {
  return stop.kind === 'library' ? `library:${stop.libraryId}` : `place:${stop.place.externalId}`;
}

export function getStopCoordinate(stop: Stop): Coordinate {
  const { lat, lng } = stop.kind === 'library' ? stop.library : stop.place;
  return { lat, lng };
}

export function getStopName(stop: Stop, language: Language): string {
  return stop.kind === 'library' ? localizeText(stop.library.nameI18n, language) : stop.place.name;
}

export function isLibraryStop(stop: Stop): stop is LibraryStop {
  return stop.kind === 'library';
}

/** The anchor is the first library of the course. */
export function findAnchorStop(stops: readonly Stop[]): LibraryStop | undefined {
  return stops.find(isLibraryStop);
}

export type AddStopError = 'duplicate' | 'full';

export function getAddStopError(stops: readonly Stop[], stop: Stop): AddStopError | undefined {
  if (stops.some((existingStop) => getStopKey(existingStop) === getStopKey(stop))) {
    return 'duplicate';
  }
  return stops.length >= MAX_STOP_COUNT ? 'full' : undefined;
}

/** Returns `stops` itself when `getAddStopError` refuses `stop`. */
export function insertStop(stops: Stop[], stop: Stop, index = stops.length): Stop[] {
  return getAddStopError(stops, stop)
    ? stops
    : [...stops.slice(0, index), stop, ...stops.slice(index)];
}

export function removeStop(stops: Stop[], stop: Stop): Stop[] {
  return stops.filter((existingStop) => getStopKey(existingStop) !== getStopKey(stop));
}

/** Returns `stops` itself when either index is out of range. */
export function moveStop(stops: Stop[], fromIndex: number, toIndex: number): Stop[] {
  if (!(fromIndex in stops && toIndex in stops)) {
    return stops;
  }
  return insertStop(removeStop(stops, stops[fromIndex]), stops[fromIndex], toIndex);
}

/** Orders upcoming courses by date, then undated ones by last edit, then past ones. */
export function sortCourses(courses: readonly Course[], today: IsoDate): Course[] {
  const upcomingCourses = courses.filter(({ date }) => date && date >= today);
  const undatedCourses = courses.filter(({ date }) => !date);
  const pastCourses = courses.filter(({ date }) => date && date < today);
  const compareDates = (first: Course, second: Course): number =>
    Date.parse(first.date ?? first.updatedAt) - Date.parse(second.date ?? second.updatedAt);
  return [
    ...upcomingCourses.sort(compareDates),
    ...undatedCourses.sort(compareDates).reverse(),
    ...pastCourses.sort(compareDates).reverse(),
  ];
}
