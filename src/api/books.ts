import * as v from 'valibot';

import type { BookFilter, BookRanking } from '@/domain/books';

import { requestJson } from './client';
import { isoDateSchema } from './fieldSchemas';

const bookRankingSchema: v.GenericSchema<unknown, BookRanking> = v.object({
  period: v.optional(v.object({ startDate: isoDateSchema, endDate: isoDateSchema })),
  // A source that this version does not know is shown through `credit`.
  source: v.fallback(v.optional(v.picklist(['data4library', 'sample'])), undefined),
  credit: v.optional(v.string()),
  books: v.array(
    v.object({
      isbn: v.string(),
      rank: v.number(),
      title: v.string(),
      subtitle: v.optional(v.string()),
      volume: v.optional(v.string()),
      author: v.string(),
      publisher: v.optional(v.string()),
      publicationYear: v.optional(v.string()),
      coverUrl: v.optional(v.string()),
      holdingLibraryIds: v.array(v.string()),
      holdingsCheckedOn: v.optional(isoDateSchema),
    }),
  ),
});

export function fetchBookRanking({ region, ageGroup }: BookFilter): Promise<BookRanking> {
  return requestJson(bookRankingSchema, { url: '/books', params: { region, age: ageGroup } });
}
