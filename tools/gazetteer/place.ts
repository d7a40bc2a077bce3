import type { PlaceType } from '../../src/domain/gazetteer';
import type { Coordinate } from '../../src/domain/geo';
import type { LocalizedText } from '../../src/domain/library';

/** A gazetteer entry before it is encoded as a row. */
export interface Place extends Coordinate {
  type: PlaceType;
  name: LocalizedText & { en: string };
  parent?: Place;
  lines?: string[];
  aliases: string[];
  /** Orders places of the same type, highest first. */
  importance: number;
}

export function getMeanCoordinate<Item extends Coordinate>(
  items: Item[],
  getWeight: (item: Item) => number = () => 1,
): Coordinate {
  const sumWeighted = (getValue: (item: Item) => number): number =>
    items.reduce((sum, item) => sum + getValue(item) * getWeight(item), 0);
  const totalWeight = sumWeighted(() => 1);
  return {
    lat: sumWeighted(({ lat }) => lat) / totalWeight,
    lng: sumWeighted(({ lng }) => lng) / totalWeight,
  };
}

export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
