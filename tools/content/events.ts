import { getDistanceMeters, type Coordinate } from '../../src/domain/geo';
import type { IsoDate } from '../../src/domain/koreanTime';
import { getNameOverlap, groupDuplicates, isNearAny } from './selection';

/** A row of events.csv. */
export interface CulturalEvent extends Coordinate {
  title: string;
  kind: 'performance' | 'exhibition';
  venue: string;
  start_date: IsoDate;
  end_date: IsoDate;
  price?: string;
  url?: string;
  poster_url?: string;
}

export const EVENT_COLUMNS: (keyof CulturalEvent)[] = [
  'title',
  'kind',
  'venue',
  'lat',
  'lng',
  'start_date',
  'end_date',
  'price',
  'url',
  'poster_url',
];

const EVENT_RADIUS_METERS = 2000;
/** One source can place an event at its organizer's hall instead of its venue. */
const DUPLICATE_DISTANCE_METERS = 3000;
const MIN_TITLE_OVERLAP = 0.75;

/** Removes the leading tag, which is the organizer in one source and the city in another. */
function getWorkTitle({ title }: CulturalEvent): string {
  return title.replace(/^\[[^\]]*\]\s*(?=\S)/, '');
}

function isSameEvent(first: CulturalEvent, second: CulturalEvent): boolean {
  return (
    first.kind === second.kind &&
    // An extended run differs between sources in one of its two dates.
    (first.start_date === second.start_date || first.end_date === second.end_date) &&
    getDistanceMeters(first, second) <= DUPLICATE_DISTANCE_METERS &&
    getNameOverlap(getWorkTitle(first), getWorkTitle(second)) >= MIN_TITLE_OVERLAP
  );
}

/** Keeps the first listing, with the earliest end date and the optional fields of the others. */
function mergeListings(listings: CulturalEvent[]): CulturalEvent {
  const findValue = (field: 'price' | 'url' | 'poster_url'): string | undefined =>
    listings.find((listing) => listing[field])?.[field];
  return {
    ...listings[0],
    end_date: listings.map((listing) => listing.end_date).sort()[0],
    price: findValue('price'),
    url: findValue('url'),
    poster_url: findValue('poster_url'),
  };
}

/** Returns the events near a library that have not ended before `today`, by start date. */
export function pickEvents(
  events: readonly CulturalEvent[],
  libraries: readonly Coordinate[],
  today: IsoDate,
): CulturalEvent[] {
  const unendedEvents = events.filter((event) => event.end_date >= today);
  return groupDuplicates(unendedEvents, isSameEvent)
    .map(mergeListings)
    .filter((event) => isNearAny(event, libraries, EVENT_RADIUS_METERS))
    .sort((first, second) => first.start_date.localeCompare(second.start_date));
}
