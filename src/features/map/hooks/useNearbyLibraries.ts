import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { sortByDistance } from '@/domain/geo';
import type { Library } from '@/domain/library';
import { filterLibraries, type LibraryFilter } from '@/domain/libraryFilters';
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
  nearestLibraries: NearbyLibrary[];
}

export function useNearbyLibraries(): NearbyLibraries {
  const { libraries, publicHolidays } = useDataset();
  const today = useToday();
  const origin = useOrigin();
  const [filters, setFilters] = useState<LibraryFilter[]>([]);
  // The chip changes at once, and the list and the pins follow.
  const appliedFilters = useDeferredValue(filters);

  const matchingLibraries = useMemo(
    () => filterLibraries(libraries, appliedFilters, { today, publicHolidays }),
    [libraries, appliedFilters, today, publicHolidays],
  );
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

  return { filters, toggleFilter, clearFilters, matchingLibraries, nearestLibraries };
}
