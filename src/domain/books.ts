import type { components } from '../api/schema.generated';
import type { Library, Region } from './library';

type Schemas = components['schemas'];

export type BookRanking = Schemas['BookRanking'];
export type PopularBook = Schemas['PopularBook'];
export type RankingSource = Schemas['RankingSource'];
export type AgeGroup = Schemas['AgeGroup'];

export const AGE_GROUPS = [
  'infant',
  'child',
  'teen',
  'adult',
] as const satisfies readonly AgeGroup[];

export interface BookFilter {
  region: Region;
  ageGroup: AgeGroup;
}

/** A book, and the ranking that it was chosen from. */
export interface BookSelection extends BookFilter {
  book: PopularBook;
  source?: RankingSource;
}

export type HoldingsState = 'held' | 'none' | 'unchecked';

export function getHoldingsState(book: PopularBook): HoldingsState {
  if (book.holdingLibraryIds.length > 0) {
    return 'held';
  }
  return book.holdingsCheckedOn === undefined ? 'unchecked' : 'none';
}

/** The server's catalog can be newer than the device's, whose count must match its list. */
export function removeUnknownHolders(
  ranking: BookRanking,
  libraries: readonly Library[],
): BookRanking {
  const libraryIds = new Set(libraries.map((library) => library.id));
  return {
    ...ranking,
    books: ranking.books.map((book) => ({
      ...book,
      holdingLibraryIds: book.holdingLibraryIds.filter((id) => libraryIds.has(id)),
    })),
  };
}
