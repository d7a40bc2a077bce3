import {
  MAX_KEYS_PER_PLACE,
  NO_PARENT,
  getPlaceKeys,
  getPlaceName,
  getPlaceType,
  type Gazetteer,
  type KeyGroup,
  type PlaceRow,
  type PlaceType,
} from './gazetteer';
import type { Coordinate } from './geo';
import { buildKeyTable, type KeyTable } from './keyTable';
import { REGIONS, type Library, type LocalizedText } from './library';
import { listKindKeys, listLibraryNameKeys, listLibrarySuffixKeys } from './librarySearchKeys';
import { toSearchKey } from './searchKey';

export interface SearchResult extends Coordinate {
  /** The library's id for a library; for a place, an id that is stable across gazetteer builds. */
  id: string;
  type: PlaceType | 'library';
  name: LocalizedText;
  /** The areas that contain the result, widest first: 경기, 성남시, 분당구. */
  areaNames: LocalizedText[];
  /** Keys of `RAIL_LINES`; empty unless the result is a station. */
  lines: string[];
}

/** Results are ordered by tier, then by entry index. */
const TIERS = {
  exactName: 0,
  exactAlias: 1,
  placePrefix: 2,
  libraryPrefix: 3,
  exactKind: 4,
  neighborhoodPrefix: 5,
  aliasPrefix: 6,
  kindPrefix: 7,
  insideLibraryName: 8,
} as const;

interface RankedTable {
  table: KeyTable;
  exactTier: number;
  getPrefixTier: (entryIndex: number) => number;
}

/** Entries are the gazetteer's places followed by the libraries. */
export interface SearchIndex {
  entryCount: number;
  tables: RankedTable[];
  getResult: (entryIndex: number) => SearchResult;
}

function memoize<Input, Output>(compute: (input: Input) => Output): (input: Input) => Output {
  const cache = new Map<Input, Output>();
  return (input) => {
    let output = cache.get(input);
    if (output === undefined) {
      output = compute(input);
      cache.set(input, output);
    }
    return output;
  };
}

/** Only the keys that a binary search visits are ever computed. */
function createPlaceTable({ places, sortedKeyReferences }: Gazetteer, group: KeyGroup): KeyTable {
  const references = sortedKeyReferences[group];
  const keys = new Array<string | undefined>(references.length);
  const getKeysOfPlace = memoize((placeIndex: number) => getPlaceKeys(places[placeIndex], group));
  const getEntryIndex = (position: number): number =>
    Math.floor(references[position] / MAX_KEYS_PER_PLACE);
  return {
    size: references.length,
    getEntryIndex,
    getKey: (position) =>
      (keys[position] ??= getKeysOfPlace(getEntryIndex(position))[
        references[position] % MAX_KEYS_PER_PLACE
      ]),
  };
}

function toPlaceResult(place: PlaceRow, getResult: SearchIndex['getResult']): SearchResult {
  const [, ko, , lat, lng, parentIndex, details] = place;
  const type = getPlaceType(place);
  const parent = parentIndex === NO_PARENT ? undefined : getResult(parentIndex);
  return {
    id: `${type}:${ko}:${lat},${lng}`,
    type,
    name: getPlaceName(place),
    areaNames: parent ? [...parent.areaNames, parent.name] : [],
    lines: details?.lines ?? [],
    lat,
    lng,
  };
}

function toLibraryResult(library: Library, getResult: SearchIndex['getResult']): SearchResult {
  const regionIndex = REGIONS.indexOf(library.region);
  const regionNames = regionIndex < 0 ? [] : [getResult(regionIndex).name];
  return {
    id: library.id,
    type: 'library',
    name: library.nameI18n,
    areaNames: [...regionNames, library.districtI18n],
    lines: [],
    lat: library.lat,
    lng: library.lng,
  };
}

export function buildSearchIndex(gazetteer: Gazetteer, libraries: readonly Library[]): SearchIndex {
  const { places } = gazetteer;
  const getKindKeys = memoize(listKindKeys);
  const getSegmentKey = memoize(toSearchKey);
  const buildLibraryTable = (listKeys: (library: Library) => string[]): KeyTable =>
    buildKeyTable(libraries.map(listKeys), places.length);
  const getResult: SearchIndex['getResult'] = memoize((entryIndex: number) =>
    entryIndex < places.length
      ? toPlaceResult(places[entryIndex], getResult)
      : toLibraryResult(libraries[entryIndex - places.length], getResult),
  );

  const tables: RankedTable[] = [
    {
      table: createPlaceTable(gazetteer, 'name'),
      exactTier: TIERS.exactName,
      getPrefixTier: (entryIndex) =>
        getPlaceType(places[entryIndex]) === 'neighborhood'
          ? TIERS.neighborhoodPrefix
          : TIERS.placePrefix,
    },
    {
      table: createPlaceTable(gazetteer, 'alias'),
      exactTier: TIERS.exactAlias,
      getPrefixTier: () => TIERS.aliasPrefix,
    },
    {
      table: buildLibraryTable(listLibraryNameKeys),
      exactTier: TIERS.exactName,
      getPrefixTier: () => TIERS.libraryPrefix,
    },
    {
      table: buildLibraryTable((library) => library.kindTags.flatMap((kind) => getKindKeys(kind))),
      exactTier: TIERS.exactKind,
      getPrefixTier: () => TIERS.kindPrefix,
    },
    {
      table: buildLibraryTable((library) => listLibrarySuffixKeys(library, getSegmentKey)),
      exactTier: TIERS.insideLibraryName,
      getPrefixTier: () => TIERS.insideLibraryName,
    },
  ];
  return { entryCount: places.length + libraries.length, tables, getResult };
}
