import * as v from 'valibot';

import { coordinateEntries, localizedTextSchema } from '@/api/fieldSchemas';
import { PLACE_TYPES } from '@/domain/gazetteer';
import type { SearchResult } from '@/domain/locationSearch';

import { createPersistedStore } from './persistedStore';

const MAX_RECENT_SEARCH_COUNT = 8;

const searchResultSchema = v.object({
  id: v.string(),
  type: v.picklist([...PLACE_TYPES, 'library']),
  name: localizedTextSchema,
  areaNames: v.array(localizedTextSchema),
  lines: v.array(v.string()),
  ...coordinateEntries,
});

/** The results that the user chose, newest first. */
export const useRecentSearchStore = createPersistedStore<{ results: SearchResult[] }>({
  key: 'recentSearches',
  schema: v.object({ results: v.array(searchResultSchema) }),
  initialState: { results: [] },
});

function saveResults(results: SearchResult[]): void {
  try {
    useRecentSearchStore.setState({ results: results.slice(0, MAX_RECENT_SEARCH_COUNT) });
  } catch {
    // A full disk must not stop a search. The list on screen stays as it is stored.
  }
}

function listOtherResults({ id }: SearchResult): SearchResult[] {
  return useRecentSearchStore.getState().results.filter((result) => result.id !== id);
}

export function addRecentSearch(result: SearchResult): void {
  saveResults([result, ...listOtherResults(result)]);
}

export function removeRecentSearch(result: SearchResult): void {
  saveResults(listOtherResults(result));
}
