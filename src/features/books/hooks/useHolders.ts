import { useMemo } from 'react';

import type { PopularBook } from '@/domain/books';
import type { ItemWithDistance } from '@/domain/geo';
import type { Library } from '@/domain/library';
import { findLibrariesByIds } from '@/domain/libraryFilters';
import { useDataset } from '@/stores/datasetStore';
import { useOrigin } from '@/stores/originStore';

/** Returns the catalog libraries that hold `book`, nearest first. */
export function useHolders(book: PopularBook): ItemWithDistance<Library>[] {
  const { libraries } = useDataset();
  const origin = useOrigin();
  return useMemo(
    () => findLibrariesByIds(libraries, book.holdingLibraryIds, origin),
    [book, libraries, origin],
  );
}
