import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchNearbyEvents } from '@/api/events';
import type { Coordinate } from '@/domain/geo';
import type { NearbyEvent } from '@/domain/nearbyEvent';

/** With `shouldFetch` false, it only reads what another caller fetches. */
export function useNearbyEvents(
  { lat, lng }: Coordinate,
  { shouldFetch = true } = {},
): UseQueryResult<NearbyEvent[]> {
  return useQuery({
    queryKey: ['events', lat, lng],
    queryFn: () => fetchNearbyEvents({ lat, lng }),
    enabled: shouldFetch,
  });
}
