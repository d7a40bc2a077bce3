import { useCallback, useMemo, useState } from 'react';

import { sortByDistance } from '@/domain/geo';
import type { Library } from '@/domain/library';
import { filterLibraries, type LibraryFilter } from '@/domain/libraryFilters';
import { useTrailingValue } from '@/hooks/useTrailingValue';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';
import { useOrigin } from '@/stores/originStore';

const NEAREST_COUNT = 30;

export interface NearbyLibrary {
  item: Library;
  distanceMeters: number;
}

export interface NearbyLibraries {
  filters: LibraryFilter[];
  toggleFilter: (filter: LibraryFilter) => void;
  clearFilters: () => void;
  /** Every library that passes the filters. */
  matchingLibraries: Library[];
  /** The same, one commit later, so that the pins do not delay the list. */
  pinnedLibraries: Library[];
  nearestLibraries: NearbyLibrary[];
}

function useFilteredLibraries(filters: LibraryFilter[]): Library[] {
  const { libraries, publicHolidays } = useDataset();
  const today = useToday();
  return useMemo(
    () => filterLibraries(libraries, filters, { today, publicHolidays }),
    [libraries, filters, today, publicHolidays],
  );
}

export function useNearbyLibraries(): NearbyLibraries {
  const origin = useOrigin();
  const [filters, setFilters] = useState<LibraryFilter[]>([]);
  const matchingLibraries = useFilteredLibraries(filters);
  const pinnedLibraries = useFilteredLibraries(useTrailingValue(filters));
  const nearestLibraries = useMemo(
    () => sortByDistance(matchingLibraries, origin).slice(0, NEAREST_COUNT),
    [matchingLibraries, origin],
  );
  const toggleFilter = useCallback(
    (filter: LibraryFilter) =>
      setFilters((current) =>
        current.includes(filter) ? current.filter((each) => each !== filter) : [...current, filter],
      ),
    [],
  );
  const clearFilters = useCallback(() => setFilters([]), []);

  return {
    filters,
    toggleFilter,
    clearFilters,
    matchingLibraries,
    pinnedLibraries,
    nearestLibraries,
  };
}
