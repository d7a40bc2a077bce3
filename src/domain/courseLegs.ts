import type { components } from '../api/schema.generated';
import { type CourseStop, getStopCoordinate, omitLeg, type Stop } from './course';
import { type Coordinate, getDistanceMeters } from './geo';

const DETOUR_FACTOR = 1.3;
const WALKING_METERS_PER_MINUTE = 80;

export type WalkingRoute = components['schemas']['WalkingRoute'];

export interface LegEndpoints {
  /** Depends on the two coordinates alone, so a route can only match the leg it was found for. */
  key: string;
  from: Coordinate;
  to: Coordinate;
}

export interface Leg extends WalkingRoute {
  key: string;
  isEstimated: boolean;
}

export type RoutesByLegKey = Readonly<Record<string, WalkingRoute | undefined>>;

export interface WalkTotal {
  minutes: number;
  isEstimated: boolean;
}

export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat},${lng}`;
}

/** Element `index` is the leg from stop `index` to stop `index + 1`. */
export function getLegEndpoints(stops: readonly Stop[]): LegEndpoints[] {
  return stops.slice(1).map((stop, index) => {
    const from = getStopCoordinate(stops[index]);
    const to = getStopCoordinate(stop);
    return { key: `${formatCoordinate(from)};${formatCoordinate(to)}`, from, to };
  });
}

export function estimateRoute(from: Coordinate, to: Coordinate): WalkingRoute {
  const distanceMeters = getDistanceMeters(from, to) * DETOUR_FACTOR;
  return {
    minutes: Math.max(1, Math.round(distanceMeters / WALKING_METERS_PER_MINUTE)),
    distanceMeters: Math.round(distanceMeters),
    path: [from, to],
  };
}

/** Returns each leg from `routes`, or its estimate when `routes` has none. */
export function resolveLegs(stops: readonly Stop[], routes: RoutesByLegKey): Leg[] {
  return getLegEndpoints(stops).map(({ key, from, to }) => ({
    ...(routes[key] ?? estimateRoute(from, to)),
    key,
    isEstimated: !routes[key],
  }));
}

/** Returns the routed legs of a saved or shared course. Estimates are recomputed, not read. */
export function getStoredRoutes(stops: readonly CourseStop[]): RoutesByLegKey {
  const routes: Record<string, WalkingRoute> = {};
  getLegEndpoints(stops).forEach(({ key }, index) => {
    const { legWalkMinutes, legDistanceMeters, legPath, isLegEstimated } = stops[index + 1];
    if (!isLegEstimated && legPath && legWalkMinutes && legDistanceMeters !== undefined) {
      routes[key] = { minutes: legWalkMinutes, distanceMeters: legDistanceMeters, path: legPath };
    }
  });
  return routes;
}

export function getStoredLegs(stops: readonly CourseStop[]): Leg[] {
  return resolveLegs(stops, getStoredRoutes(stops));
}

/** Returns `stops` in the saved form, each with the leg that arrives at it. */
export function attachLegs(stops: readonly Stop[], routes: RoutesByLegKey): CourseStop[] {
  const legs = resolveLegs(stops, routes);
  return stops.map((stop, index) => {
    if (index === 0) {
      return omitLeg(stop);
    }
    const { minutes, distanceMeters, path, isEstimated } = legs[index - 1];
    return {
      ...omitLeg(stop),
      legWalkMinutes: minutes,
      legDistanceMeters: distanceMeters,
      ...(isEstimated ? {} : { legPath: path }),
      isLegEstimated: isEstimated,
    };
  });
}

export function getWalkTotal(legs: readonly Leg[]): WalkTotal {
  return {
    minutes: legs.reduce((sum, leg) => sum + leg.minutes, 0),
    isEstimated: legs.some((leg) => leg.isEstimated),
  };
}

/** Returns the point halfway along `path` by distance. */
export function getPathMidpoint(path: readonly Coordinate[]): Coordinate {
  const segmentLengths = path.slice(1).map((end, index) => getDistanceMeters(path[index], end));
  let remainingMeters = segmentLengths.reduce((sum, length) => sum + length, 0) / 2;
  for (const [index, length] of segmentLengths.entries()) {
    if (length > 0 && remainingMeters <= length) {
      const [start, end] = [path[index], path[index + 1]];
      const fraction = remainingMeters / length;
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
      };
    }
    remainingMeters -= length;
  }
  return path[0];
}

/** Returns every coordinate that a view of the whole course must contain. */
export function getCourseCoordinates(stops: readonly Stop[], legs: readonly Leg[]): Coordinate[] {
  return [...stops.map(getStopCoordinate), ...legs.flatMap((leg) => leg.path)];
}
