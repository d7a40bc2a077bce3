import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchWalkingRoute } from '@/api/route';
import type { Stop } from '@/domain/course';
import { getLegEndpoints, type RoutesByLegKey, type WalkingRoute } from '@/domain/courseLegs';

function combineRoutes(results: UseQueryResult<RoutesByLegKey>[]): RoutesByLegKey {
  return Object.assign({}, ...results.map((result) => result.data));
}

/** Returns `savedRoutes` plus the routes found so far for the other legs between `stops`. */
export function useWalkingRoutes(
  stops: readonly Stop[],
  savedRoutes: RoutesByLegKey,
): RoutesByLegKey {
  const fetchedRoutes = useQueries({
    queries: getLegEndpoints(stops)
      .filter(({ key }) => !savedRoutes[key])
      .map(({ key, from, to }) => ({
        queryKey: ['route', key],
        queryFn: async (): Promise<Record<string, WalkingRoute>> => ({
          [key]: await fetchWalkingRoute(from, to),
        }),
        staleTime: Infinity,
      })),
    combine: combineRoutes,
  });
  return useMemo(() => ({ ...savedRoutes, ...fetchedRoutes }), [savedRoutes, fetchedRoutes]);
}
