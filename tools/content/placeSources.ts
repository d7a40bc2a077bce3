import { createHash } from 'node:crypto';
import path from 'node:path';

import { cleanText, parseCoordinate, readCsv, readJson } from '../sources/sourceFiles';
import type { OutingPlace } from './places';

type SourceRow = Record<string, string>;

/** Lodging, shopping, sports and festivals have no category. */
const CATEGORIES_BY_CONTENT_TYPE: Record<string, OutingPlace['category'] | undefined> = {
  음식점: 'restaurant',
  관광지: 'attraction',
  문화시설: 'attraction',
};

/** Certification labels, and the city that tells equal titles apart: [백년가게], 봉은사(서울). */
const TITLE_TAG = /\[[^\]]*\]|\((?:서울|부산|대구|인천|광주|대전|울산|세종)\)/g;

/** Records whose coordinate contradicts their address: 가진해변 of 죽왕면 is placed in 거진읍. */
const MISPLACED_IDS = ['tourapi-3099011'];

function createTourPlace(row: SourceRow, category: OutingPlace['category']): OutingPlace {
  return {
    external_id: `tourapi-${row.id}`,
    name: cleanText(row.title.replace(TITLE_TAG, '')),
    category,
    ...parseCoordinate(row.y, row.x),
    address: cleanText(row.addr),
  };
}

function createMuseum(row: SourceRow): OutingPlace {
  const name = cleanText(row['시설명']);
  // The file has no identifier, and one provider does not repeat a name.
  const digest = createHash('sha256').update(`${row['제공기관코드']}:${name}`).digest('hex');
  return {
    external_id: `museum-${digest.slice(0, 10)}`,
    name,
    category: 'attraction',
    ...parseCoordinate(row['위도'], row['경도']),
    address: cleanText(row['소재지도로명주소'] || row['소재지지번주소']),
  };
}

/** The more reliable sources come first, since the first of several duplicates is kept. */
export function loadPlaces(sourceDirectory: string): OutingPlace[] {
  const readRows = (fileName: string): SourceRow[] =>
    readJson<SourceRow[]>(path.join(sourceDirectory, fileName));
  const museumFilePath = path.join(sourceDirectory, 'places/national_museum_standard_2026-10.csv');
  return [
    ...readRows('places/tourapi_barrier_free_places_2026-12.json').flatMap((row) => {
      const category = CATEGORIES_BY_CONTENT_TYPE[row.cat];
      return category ? createTourPlace(row, category) : [];
    }),
    ...readRows('places/tourapi_restaurants_2026-10.json').map((row) =>
      createTourPlace(row, 'restaurant'),
    ),
    // `addrOk` marks a Korean address from the publisher; the others are reverse-geocoded.
    ...readRows('libraries/tourapi_japanese_places_2026-12.json')
      .filter((row) => row.addrOk && row.kind !== 'course')
      .map((row) => createTourPlace({ ...row, title: row.ko, addr: row.addrKo }, 'attraction')),
    ...readCsv(museumFilePath, 'euc-kr').map(createMuseum),
  ].filter((place) => !MISPLACED_IDS.includes(place.external_id));
}
