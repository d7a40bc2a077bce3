import path from 'node:path';

import { cleanText, parseCoordinate, parseUrl, readJson } from '../sources/sourceFiles';
import type { CulturalEvent } from './events';

type SourceRow = Record<string, string>;

const EXHIBITION_CATEGORY = /전시|exhibit/;
const PERFORMANCE_CATEGORY = /음악|클래식|콘서트|뮤지컬|국악|연극|무용|독주|아동|musical|concert/;
const UNDECIDED_PRICE = /^미정$/;

/** Returns undefined for classes, festivals and films. */
function getEventKind(category: string): CulturalEvent['kind'] | undefined {
  if (EXHIBITION_CATEGORY.test(category)) return 'exhibition';
  return PERFORMANCE_CATEGORY.test(category) ? 'performance' : undefined;
}

function parseDate(text: string): string {
  return text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
}

/** `row` has the keys of the Seoul file. Returns no event when its category is of neither kind. */
function parseEvent(row: SourceRow): CulturalEvent[] {
  const kind = getEventKind(row.cat);
  if (!kind) return [];
  return [
    {
      title: cleanText(row.title),
      kind,
      venue: cleanText(row.place),
      ...parseCoordinate(row.y, row.x),
      start_date: parseDate(row.start),
      end_date: parseDate(row.end),
      price: cleanText(row.fee).replace(UNDECIDED_PRICE, '') || undefined,
      url: parseUrl(row.hp),
      poster_url: parseUrl(row.img),
    },
  ];
}

/** The cities' own listings come first, since the first of several duplicates is kept. */
export function loadEvents(sourceDirectory: string): CulturalEvent[] {
  const readFile = <Content>(fileName: string): Content =>
    readJson<Content>(path.join(sourceDirectory, 'events', fileName));
  const seoul = readFile<{ live: SourceRow[] }>('seoul_cultural_events_2026-12.json');
  const busan = readFile<{ rows: SourceRow[] }>('busan_cultural_events_2026-12.json');
  const portal = readFile<SourceRow[]>('culture_portal_events_2026-12.json');
  return [
    ...seoul.live.map((row) => ({ ...row, fee: row.fee || (row.free ? '무료' : '') })),
    ...busan.rows.map((row) => ({ ...row, cat: row.kind, fee: row.pay ? '유료' : '' })),
    ...portal.map((row) => ({
      title: row.title,
      cat: row.realmName,
      place: row.place,
      x: row.gpsX,
      y: row.gpsY,
      start: row.startDate,
      end: row.endDate,
      fee: row.priceRaw,
      hp: row.officialUrl,
      img: row.imgUrl,
    })),
  ].flatMap(parseEvent);
}
