import path from 'node:path';

import type { IsoDate } from '../../src/domain/koreanTime';
import type { Library, Program } from '../../src/domain/library';
import { isWebUrl } from '../../src/domain/webUrl';
import { groupDuplicates, toNameKey } from './selection';
import { cleanText, readJson } from './sourceFiles';

/** A record of the Seoul programs file. `start` and `end` are ISO 8601 times at UTC+9. */
export interface ProgramListing {
  title: string;
  venue?: string;
  audience?: string;
  start: string;
  end: string;
  source: string;
}

/** A row of programs.csv. */
export interface ProgramRow {
  library_id: string;
  title: string;
  start_date: IsoDate;
  end_date: IsoDate;
  audience: Program['audience'];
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
  [/가족/, 'family'],
  [/유아/, 'infant'],
  [/초등|어린이/, 'child'],
  [/청소년/, 'teen'],
  [/성인/, 'adult'],
];

export function loadProgramListings(sourceDirectory: string): ProgramListing[] {
  const filePath = path.join(sourceDirectory, 'events/seoul_library_programs_2026-12.json');
  return readJson<{ events: ProgramListing[] }>(filePath).events;
}

function createRow(libraryId: string, listing: ProgramListing): ProgramRow {
  const audience = AUDIENCE_PATTERNS.find(([pattern]) => pattern.test(listing.audience ?? ''));
  return {
    library_id: libraryId,
    title: cleanText(listing.title),
    start_date: listing.start.slice(0, 10),
    end_date: listing.end.slice(0, 10),
    audience: audience?.[1] ?? 'unspecified',
    sign_up_url: isWebUrl(listing.source) ? listing.source : undefined,
  };
}

/** Returns the unended programs whose venue is a catalog library in Seoul. */
export function pickPrograms(
  listings: readonly ProgramListing[],
  libraries: readonly Pick<Library, 'id' | 'region' | 'nameI18n'>[],
  today: IsoDate,
): ProgramRow[] {
  return libraries
    .filter(({ region }) => region === 'seoul')
    .flatMap(({ id, nameI18n }) => {
      const rows = listings
        .filter(({ venue }) => toNameKey(venue ?? '') === toNameKey(nameI18n.ko))
        .map((listing) => createRow(id, listing))
        .filter((row) => row.end_date >= today);
      return groupDuplicates(
        rows,
        (first, second) => first.title === second.title && first.start_date === second.start_date,
      ).map(([row]) => row);
    });
}
