import { useMemo } from 'react';

import type { PopularBook } from '@/domain/books';
import { sortByDistance } from '@/domain/geo';
import type { Library } from '@/domain/library';
import { useDataset } from '@/stores/datasetStore';
import { useOrigin } from '@/stores/originStore';

/** Returns the catalog libraries that hold `book`, nearest first. */
export function useHolders(book: PopularBook): { item: Library; distanceMeters: number }[] {
  const { libraries } = useDataset();
  const origin = useOrigin();
  return useMemo(() => {
    const holders = libraries.filter((library) => book.holdingLibraryIds.includes(library.id));
    return sortByDistance(holders, origin);
  }, [book, libraries, origin]);
}
