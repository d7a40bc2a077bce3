import { getDistanceMeters, type Coordinate } from '../../src/domain/geo';
import { findNearby, getNameOverlap, groupDuplicates, isNearAny, toNameKey } from './selection';

/** A row of places.csv. */
export interface OutingPlace extends Coordinate {
  external_id: string;
  name: string;
  category: 'restaurant' | 'attraction';
  address: string;
}

export const PLACE_COLUMNS: (keyof OutingPlace)[] = [
  'external_id',
  'name',
  'category',
  'lat',
  'lng',
  'address',
];

const PLACE_RADIUS_METERS = 1500;
const MAX_PLACES_PER_LIBRARY = 20;
/** Sources place a large site at different points, so equal names merge over a longer distance. */
const EQUAL_NAME_DISTANCE_METERS = 1500;
const SIMILAR_NAME_DISTANCE_METERS = 100;
const MIN_NAME_OVERLAP = 0.8;

const LIBRARY_NAME = /도서관|지혜의 ?숲|천년서고/;
/** Lodging, shops and services that the sources file under sights or cultural facilities. */
const NON_ATTRACTION_NAMES = [
  /호텔|스테이|리조트|게스트/,
  /서점|책방|문고|백화점|스타필드|커넥트현대|스파|엘크레|식당가/,
  /병원|의원|안내소|터미널|컨벤[션시]|문화원$|평생학습관|교육원|전수교육관|장난감나라|강당/,
];
const MUSEUM_TYPE = /박물관|미술관/;

function isOutingPlace({ name, category, address }: OutingPlace): boolean {
  return (
    name !== '' &&
    address !== '' &&
    !LIBRARY_NAME.test(name) &&
    (category === 'restaurant' || !NON_ATTRACTION_NAMES.some((pattern) => pattern.test(name)))
  );
}

/** Museums have the most name variants (부산박물관, 부산시립박물관), so their type is enough. */
function hasSimilarName(first: OutingPlace, second: OutingPlace): boolean {
  const museumType = MUSEUM_TYPE.exec(first.name)?.[0];
  if (museumType && second.name.includes(museumType)) return true;
  return getNameOverlap(first.name, second.name) >= MIN_NAME_OVERLAP;
}

function isSamePlace(first: OutingPlace, second: OutingPlace): boolean {
  if (first.external_id === second.external_id) return true;
  const distanceMeters = getDistanceMeters(first, second);
  if (first.category !== second.category || distanceMeters > EQUAL_NAME_DISTANCE_METERS) {
    return false;
  }
  return distanceMeters <= SIMILAR_NAME_DISTANCE_METERS
    ? hasSimilarName(first, second)
    : toNameKey(first.name) === toNameKey(second.name);
}

/** Takes the two categories in turn, nearest first, so that one fills in when the other ends. */
function pickForLibrary(places: readonly OutingPlace[], library: Coordinate): OutingPlace[] {
  const pickedCounts = { restaurant: 0, attraction: 0 };
  return findNearby(places, library, PLACE_RADIUS_METERS)
    .map((place) => ({ place, categoryRank: pickedCounts[place.category]++ }))
    .sort((first, second) => first.categoryRank - second.categoryRank)
    .slice(0, MAX_PLACES_PER_LIBRARY)
    .map(({ place }) => place);
}

/** Returns the places of all `libraries`, each place once. */
export function pickPlaces(
  places: readonly OutingPlace[],
  libraries: readonly Coordinate[],
): OutingPlace[] {
  const candidates = places.filter(
    (place) => isOutingPlace(place) && isNearAny(place, libraries, PLACE_RADIUS_METERS),
  );
  const distinctPlaces = groupDuplicates(candidates, isSamePlace).map(([place]) => place);
  return [...new Set(libraries.flatMap((library) => pickForLibrary(distinctPlaces, library)))];
}
