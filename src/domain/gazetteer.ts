import { LANGUAGES, type Language, type LocalizedText } from './library';
import { toInitialsKey, toSearchKey } from './searchKey';

/** In ranking order. A city is a 시; a district is a 군 or 구. */
export const PLACE_TYPES = ['region', 'city', 'station', 'district', 'neighborhood'] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

export const NO_PARENT = -1;

export interface PlaceDetails {
  ja?: string;
  zh?: string;
  /** Keys of `RAIL_LINES`. */
  lines?: string[];
  /** Subtitles, former or colloquial names, and other spellings. */
  aliases?: string[];
}

/** A tuple rather than an object: the file has thousands of rows and ships in the app bundle. */
export type PlaceRow = [
  typeIndex: number,
  ko: string,
  en: string,
  lat: number,
  lng: number,
  parentIndex: number,
  details?: PlaceDetails,
];

export type KeyGroup = 'name' | 'alias';

export interface Gazetteer {
  credits: string[];
  /** In ranking order. The first 17 rows are the regions, in the order of `REGIONS`. */
  places: PlaceRow[];
  /**
   * `placeIndex * MAX_KEYS_PER_PLACE + keyIndex` for every key of `getPlaceKeys`, sorted by key.
   * Storing the order spares the app from computing and sorting the keys.
   */
  sortedKeyReferences: Record<KeyGroup, number[]>;
}

export const MAX_KEYS_PER_PLACE = 16;

const STATION_SUFFIXES: Record<Language, string> = { ko: '역', en: ' Station', ja: '駅', zh: '站' };

const ADMINISTRATIVE_SUFFIXES: Record<Language, RegExp> = {
  ko: /[시군구]$/,
  en: /-(si|gun|gu)$/,
  ja: /[市郡区]$/,
  zh: /[市郡区]$/,
};

export function getPlaceType([typeIndex]: PlaceRow): PlaceType {
  return PLACE_TYPES[typeIndex];
}

function getStoredName([, ko, en, , , , details]: PlaceRow): LocalizedText {
  return { ko, en, ja: details?.ja, zh: details?.zh };
}

/** Returns the name to display. Stations are stored without their suffix (역, Station). */
export function getPlaceName(place: PlaceRow): LocalizedText {
  const storedName = getStoredName(place);
  const isStation = getPlaceType(place) === 'station';
  const name: LocalizedText = { ko: storedName.ko };
  for (const language of LANGUAGES) {
    const text = storedName[language];
    if (text) name[language] = isStation ? text + STATION_SUFFIXES[language] : text;
  }
  return name;
}

/** Returns `name` with and without the suffix of its type, as both are exact matches. */
function listNameVariants(name: string, type: PlaceType, language: Language): string[] {
  if (type === 'station') return [name, name + STATION_SUFFIXES[language]];
  const stem = name.replace(ADMINISTRATIVE_SUFFIXES[language], '');
  return (type === 'city' || type === 'district') && stem.length > 1 ? [name, stem] : [name];
}

function listNameKeys(place: PlaceRow): string[] {
  const type = getPlaceType(place);
  const name = getStoredName(place);
  const variants = LANGUAGES.flatMap((language) => {
    const text = name[language];
    return text ? listNameVariants(text, type, language) : [];
  });
  // 역삼1동 is reached through the initials of 역삼동.
  const abbreviable =
    type === 'neighborhood' && /\d/.test(name.ko) ? [] : listNameVariants(name.ko, type, 'ko');
  return [...variants.map(toSearchKey), ...abbreviable.map(toInitialsKey)];
}

/** Returns the distinct search keys of `place`. Changing them requires rebuilding the gazetteer. */
export function getPlaceKeys(place: PlaceRow, group: KeyGroup): string[] {
  const keys = group === 'name' ? listNameKeys(place) : (place[6]?.aliases ?? []).map(toSearchKey);
  return [...new Set(keys)].filter(Boolean);
}
