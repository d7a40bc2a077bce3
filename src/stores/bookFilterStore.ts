import { useMemo } from 'react';
import * as v from 'valibot';

import { AGE_GROUPS, type AgeGroup, type BookFilter } from '@/domain/books';
import { sortByDistance } from '@/domain/geo';
import { type Region, REGIONS } from '@/domain/library';

import { useDataset } from './datasetStore';
import { useOriginStore } from './originStore';
import { createPersistedStore } from './persistedStore';

const useBookFilterStore = createPersistedStore({
  key: 'bookFilter',
  schema: v.object({ region: v.nullable(v.picklist(REGIONS)), ageGroup: v.picklist(AGE_GROUPS) }),
  initialState: { region: null, ageGroup: 'adult' },
});

/** Until the user chooses a region, it is that of the library nearest to the device, or Seoul. */
export function useBookFilter(): BookFilter {
  const { region, ageGroup } = useBookFilterStore();
  const { libraries } = useDataset();
  const deviceCoordinate = useOriginStore((state) => state.deviceCoordinate);

  const nearestRegion = useMemo(
    () => deviceCoordinate && sortByDistance(libraries, deviceCoordinate).at(0)?.item.region,
    [deviceCoordinate, libraries],
  );
  const shownRegion = region ?? nearestRegion ?? 'seoul';
  return useMemo(() => ({ region: shownRegion, ageGroup }), [shownRegion, ageGroup]);
}

export function setBookRegion(region: Region): void {
  useBookFilterStore.setState({ region });
}

export function setBookAgeGroup(ageGroup: AgeGroup): void {
  useBookFilterStore.setState({ ageGroup });
}
