import { getDistanceMeters, sortByDistance, type Coordinate } from '../../src/domain/geo';

/** Returns the items within `radiusMeters` of `origin`, nearest first. */
export function findNearby<Item extends Coordinate>(
  items: readonly Item[],
  origin: Coordinate,
  radiusMeters: number,
): Item[] {
  const nearbyItems = items.filter((item) => getDistanceMeters(origin, item) <= radiusMeters);
  return sortByDistance(nearbyItems, origin).map(({ item }) => item);
}

export function isNearAny(
  coordinate: Coordinate,
  origins: readonly Coordinate[],
  radiusMeters: number,
): boolean {
  return origins.some((origin) => getDistanceMeters(origin, coordinate) <= radiusMeters);
}

/** Groups each item with the first earlier item that it duplicates, keeping the input order. */
export function groupDuplicates<Item>(
  items: readonly Item[],
  isDuplicate: (first: Item, second: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.find(([first]) => isDuplicate(first, item));
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** Returns `name` in lower case without spaces and punctuation. */
export function toNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function listBigrams(name: string): Set<string> {
  const key = toNameKey(name);
  if (key.length < 2) return new Set([key]);
  return new Set(Array.from({ length: key.length - 1 }, (_, index) => key.slice(index, index + 2)));
}

/** Returns the share, 0 to 1, of the shorter name's bigrams that the longer name contains. */
export function getNameOverlap(firstName: string, secondName: string): number {
  const [first, second] = [firstName, secondName].map(listBigrams);
  const sharedCount = [...first].filter((bigram) => second.has(bigram)).length;
  return sharedCount / Math.min(first.size, second.size);
}
