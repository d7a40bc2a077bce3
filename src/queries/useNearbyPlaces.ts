import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchNearbyPlaces, type NearbyPlace } from '@/api/places';
import type { PlaceCategory } from '@/domain/course';
import type { Coordinate } from '@/domain/geo';

export function useNearbyPlaces(
  origin: Coordinate,
  category: PlaceCategory | undefined,
): UseQueryResult<NearbyPlace[]> {
  return useQuery({
    queryKey: ['places', origin, category],
    queryFn: () => fetchNearbyPlaces(origin, category),
  });
}
