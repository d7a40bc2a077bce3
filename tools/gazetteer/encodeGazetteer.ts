import {
  MAX_KEYS_PER_PLACE,
  NO_PARENT,
  PLACE_TYPES,
  getPlaceKeys,
  type Gazetteer,
  type KeyGroup,
  type PlaceDetails,
  type PlaceRow,
} from '../../src/domain/gazetteer';
import { REGIONS } from '../../src/domain/library';
import { toSearchKey } from '../../src/domain/searchKey';
import { groupBy } from '../sources/groupBy';
import { EXTRA_ALIASES, REGION_NAMES } from './areaNames';
import type { Place } from './place';

const CREDITS = [
  'Contains data © OpenStreetMap contributors, in the OpenMapTiles schema. This database is available under the Open Database License: https://opendatacommons.org/licenses/odbl/1-0/',
  'Administrative areas: Statistics Korea SGIS (KOGL Type 1), modified by vuski/admdongkor (CC BY 4.0).',
  'Stations: 전국도시철도역사정보표준데이터, Seoul Metro, Korail, and the national bus stop locations.',
  'Katakana names of cities and districts: Korea Tourism Organization TourAPI.',
  'Romanization is generated. Han-character names of areas and colloquial names are model-labelled.',
];

const REGION_ORDER = REGIONS.map((region) => REGION_NAMES[region][1]);

function getRegionIndex({ parent, name }: Place): number {
  return parent ? getRegionIndex(parent) : REGION_ORDER.indexOf(name.ko);
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function comparePlaces(first: Place, second: Place): number {
  return (
    PLACE_TYPES.indexOf(first.type) - PLACE_TYPES.indexOf(second.type) ||
    second.importance - first.importance ||
    getRegionIndex(first) - getRegionIndex(second) ||
    first.name.ko.length - second.name.ko.length ||
    compareText(first.name.ko, second.name.ko) ||
    first.lat - second.lat
  );
}

function encodePlace(place: Place, parentIndex: number): PlaceRow {
  const { type, name, lines } = place;
  // Four decimals are 11 m; three are 110 m, which is enough for an area.
  const decimalCount = type === 'station' ? 4 : 3;
  const [lat, lng] = [place.lat, place.lng].map((value) => Number(value.toFixed(decimalCount)));
  const row: PlaceRow = [PLACE_TYPES.indexOf(type), name.ko, name.en, lat, lng, parentIndex];
  const details: PlaceDetails = { ja: name.ja, zh: name.zh, lines };

  const nameKeys = getPlaceKeys([row[0], name.ko, name.en, lat, lng, parentIndex, details], 'name');
  const allAliases = [...place.aliases, ...(EXTRA_ALIASES[`${type}:${name.ko}`] ?? [])];
  const aliases = [...groupBy(allAliases, toSearchKey)]
    .filter(([key]) => !nameKeys.includes(key))
    .map(([, [alias]]) => alias);
  if (aliases.length > 0) details.aliases = aliases;

  if (Object.values(details).some(Boolean)) row.push(details);
  return row;
}

function sortKeyReferences(rows: PlaceRow[], group: KeyGroup): number[] {
  return rows
    .flatMap((row, placeIndex) => {
      const keys = getPlaceKeys(row, group);
      if (keys.length > MAX_KEYS_PER_PLACE) {
        throw new Error(`${row[1]} has ${keys.length} ${group} keys, over ${MAX_KEYS_PER_PLACE}`);
      }
      return keys.map((key, keyIndex) => ({
        key,
        reference: placeIndex * MAX_KEYS_PER_PLACE + keyIndex,
      }));
    })
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ reference }) => reference);
}

export function encodeGazetteer(places: Place[]): Gazetteer {
  const sortedPlaces = [...places].sort(comparePlaces);
  const rows = sortedPlaces.map((place) =>
    encodePlace(place, place.parent ? sortedPlaces.indexOf(place.parent) : NO_PARENT),
  );
  return {
    credits: CREDITS,
    places: rows,
    sortedKeyReferences: {
      name: sortKeyReferences(rows, 'name'),
      alias: sortKeyReferences(rows, 'alias'),
    },
  };
}
