import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { fetchBookRanking } from '@/api/books';
import { type BookFilter, type BookRanking, removeUnknownHolders } from '@/domain/books';
import { useDataset } from '@/stores/datasetStore';

export function useBookRanking(filter: BookFilter): UseQueryResult<BookRanking> {
  const { libraries } = useDataset();
  return useQuery({
    queryKey: ['books', filter],
    queryFn: () => fetchBookRanking(filter),
    select: useCallback(
      (ranking: BookRanking) => removeUnknownHolders(ranking, libraries),
      [libraries],
    ),
  });
}
