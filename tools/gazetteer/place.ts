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
