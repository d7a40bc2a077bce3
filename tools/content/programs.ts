import path from 'node:path';

import type { IsoDate } from '../../src/domain/koreanTime';
import type { Library, Program } from '../../src/domain/library';
import { cleanText, parseUrl, readJson } from '../sources/sourceFiles';
import { getNameOverlap, groupDuplicates, toNameKey } from './selection';

/** A record of the Seoul programs file. `start` and `end` are ISO 8601 dates, or times at UTC+9. */
export interface ProgramListing {
  title: string;
  venue?: string;
  audience?: string;
  start: string;
  end: string;
  source: string;
  allDay?: boolean;
  endUnspecified?: boolean;
}

/** A row of programs.csv. */
export interface ProgramRow {
  library_id: string;
  title: string;
  start_date: IsoDate;
  end_date: IsoDate;
  audience: Program['audience'];
  schedule?: string;
  sign_up_url?: string;
}

export const PROGRAM_COLUMNS = [
  'library_id',
  'title',
  'title_en',
  'title_ja',
  'title_zh',
  'start_date',
  'end_date',
  'audience',
  'schedule',
  'sign_up_url',
];

/** The first match decides. */
const AUDIENCE_PATTERNS: [pattern: RegExp, audience: Program['audience']][] = [
  [/누구나|전연령/, 'all'],
  [/가족|양육자/, 'family'],
  [/유아/, 'infant'],
  [/초등|어린이/, 'child'],
  [/청소년/, 'teen'],
  [/성인/, 'adult'],
];

const CLASS_CATEGORY = '교육/체험';
const MIN_DUPLICATE_TITLE_OVERLAP = 0.8;

/** Matches "[organizer]", then "(1/10 13시~)" or "1-2월 /", each optional, at the start. */
const TITLE_PREFIX = /^(\[[^\]]*\]\s*)?(\(\d+\/\d+[^)]*\)\s*)?(\d+(-\d+)?월\s*\/\s*)?/;

/** Returns the records of the programs file and the classes of the Seoul events file. */
export function loadProgramListings(sourceDirectory: string): ProgramListing[] {
  const { events } = readJson<{ events: ProgramListing[] }>(
    path.join(sourceDirectory, 'events/seoul_library_programs_2026-12.json'),
  );
  const { live } = readJson<{ live: Record<string, string>[] }>(
    path.join(sourceDirectory, 'events/seoul_cultural_events_2026-12.json'),
  );
  const classes = live
    .filter((row) => row.cat === CLASS_CATEGORY)
    .map(({ title, place, trgt, start, end, hp }) => ({
      title,
      venue: place,
      audience: trgt,
      start,
      end,
      source: hp,
    }));
  return [...events, ...classes];
}

/** Removes `TITLE_PREFIX`, unless nothing else remains, and quotes other bracketed text. */
function cleanTitle(sourceTitle: string): string {
  const title = cleanText(sourceTitle);
  return (title.replace(TITLE_PREFIX, '') || title).replace(/\[([^\]]*)\]/g, '「$1」');
}

/** Returns undefined for a listing of several days, since the source omits its weekdays. */
function formatSchedule({
  start,
  end,
  allDay,
  endUnspecified,
}: ProgramListing): string | undefined {
  const [startTime, endTime] = [start, end].map((dateTime) => dateTime.slice(11, 16));
  if (allDay || !startTime || start.slice(0, 10) !== end.slice(0, 10)) return undefined;
  return endUnspecified ? startTime : `${startTime}–${endTime}`;
}

function createRow(libraryId: string, listing: ProgramListing): ProgramRow {
  const audience = AUDIENCE_PATTERNS.find(([pattern]) => pattern.test(listing.audience ?? ''));
  return {
    library_id: libraryId,
    title: cleanTitle(listing.title),
    start_date: listing.start.slice(0, 10),
    end_date: listing.end.slice(0, 10),
    audience: audience?.[1] ?? 'unspecified',
    schedule: formatSchedule(listing),
    sign_up_url: parseUrl(listing.source),
  };
}

/** True for two sessions of one day, and for one session that two providers list. */
function isSameProgram(first: ProgramRow, second: ProgramRow): boolean {
  if (first.start_date !== second.start_date) return false;
  if (first.title === second.title) return true;
  return (
    first.schedule !== undefined &&
    first.schedule === second.schedule &&
    getNameOverlap(first.title, second.title) >= MIN_DUPLICATE_TITLE_OVERLAP
  );
}

/** Returns the row with the shortest title, with the schedules of all `rows`. */
function mergeRows(rows: readonly ProgramRow[]): ProgramRow {
  const [row] = [...rows].sort((first, second) => first.title.length - second.title.length);
  const schedules = new Set(rows.flatMap(({ schedule }) => schedule ?? []));
  return { ...row, schedule: [...schedules].join(', ') || undefined };
}

/** Returns the unended programs whose venue is a catalog library in Seoul, or a room of one. */
export function pickPrograms(
  listings: readonly ProgramListing[],
  libraries: readonly Pick<Library, 'id' | 'region' | 'nameI18n'>[],
  today: IsoDate,
): ProgramRow[] {
  return libraries
    .filter(({ region }) => region === 'seoul')
    .flatMap(({ id, nameI18n }) => {
      const rows = listings
        .filter(({ venue }) => toNameKey(venue ?? '').startsWith(toNameKey(nameI18n.ko)))
        .map((listing) => createRow(id, listing))
        .filter((row) => row.end_date >= today);
      return groupDuplicates(rows, isSameProgram).map(mergeRows);
    });
}
