import { useCallback, useEffect } from 'react';

import type { Gazetteer } from '@/domain/gazetteer';
import type { Library } from '@/domain/library';
import {
  buildSearchIndex,
  type SearchIndex,
  searchLocations,
  type SearchResult,
} from '@/domain/locationSearch';
import { useDataset } from '@/stores/datasetStore';
import { useOrigin } from '@/stores/originStore';

const indexesByCatalog = new WeakMap<Library[], SearchIndex>();

function getSearchIndex(libraries: Library[]): SearchIndex {
  let index = indexesByCatalog.get(libraries);
  if (!index) {
    // An import statement would evaluate the file at launch.
    const gazetteer: Gazetteer = require('@assets/data/gazetteer.json');
    index = buildSearchIndex(gazetteer, libraries);
    indexesByCatalog.set(libraries, index);
  }
  return index;
}

/** Returns a search function. Its index is built just after the search opens, not at launch. */
export function useLocationSearch(isSearchOpen: boolean): (query: string) => SearchResult[] {
  const { libraries } = useDataset();
  const origin = useOrigin();

  useEffect(() => {
    if (!isSearchOpen) return undefined;
    const timer = setTimeout(() => getSearchIndex(libraries));
    return () => clearTimeout(timer);
  }, [isSearchOpen, libraries]);

  return useCallback(
    (query) => (query.trim() ? searchLocations(getSearchIndex(libraries), query, origin) : []),
    [libraries, origin],
  );
}
