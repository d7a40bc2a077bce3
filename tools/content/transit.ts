import { estimateRoute } from '../../src/domain/courseLegs';
import { getDistanceMeters, type Coordinate } from '../../src/domain/geo';
import type { LocalizedText } from '../../src/domain/library';
import type { Station } from '../sources/stations';
import type { BusStop } from './busStops';
import { findNearby, getNameOverlap, groupDuplicates, toNameKey } from './selection';

/** An entry of transit.yaml. */
export interface TransitEntry {
  name: LocalizedText;
  mode: 'bus' | 'subway';
  routes: string[];
  walk_minutes: number;
  estimated: true;
}

/** Straight-line limits; the estimated walks are 13 and 24 minutes. */
const BUS_RADIUS_METERS = 800;
const RAIL_RADIUS_METERS = 1500;
const MAX_BUS_STOP_COUNT = 3;
const MAX_STATION_COUNT = 2;
/** The two sides of a street can have names that are truncated or in the opposite order. */
const SIMILAR_NAME_DISTANCE_METERS = 150;
const MIN_NAME_OVERLAP = 0.8;

/** Points that the bus systems track although no passenger boards there. */
const NON_BOARDING_STOP = /미정차|가상|경유/;
/** The part of a name that tells the two sides of a street apart: 시청건너, 시청[동], 시청(역방면). */
const SIDE_SUFFIX =
  /\s*(?:[([](?:[동서남북]|[상하]행|종점|출발지|.*방[면향])[)\]]|건너편?|맞은편|앞)\d?$/;
/** Night, commuter and tour routes, which are listed after the regular ones. */
const LIMITED_ROUTE = /^N\d|심야|새벽|아침|출근|퇴근|시티투어/;

function getStopName({ name }: BusStop): string {
  // The bus systems write the middle dot of a compound name as a period.
  return name
    .trim()
    .replace(SIDE_SUFFIX, '')
    .replace(/\s*[.,]\s*/g, '·');
}

function compareRoutes(first: string, second: string): number {
  return (
    Number(LIMITED_ROUTE.test(first)) - Number(LIMITED_ROUTE.test(second)) ||
    first.localeCompare(second, 'ko', { numeric: true })
  );
}

function estimateWalk(
  from: Coordinate,
  to: Coordinate,
): Pick<TransitEntry, 'walk_minutes' | 'estimated'> {
  return { walk_minutes: estimateRoute(from, to).minutes, estimated: true };
}

function isSameStop(first: BusStop, second: BusStop): boolean {
  const [firstName, secondName] = [first, second].map(getStopName);
  return getDistanceMeters(first, second) <= SIMILAR_NAME_DISTANCE_METERS
    ? getNameOverlap(firstName, secondName) >= MIN_NAME_OVERLAP
    : toNameKey(firstName) === toNameKey(secondName);
}

/** `sides` are the stops of one name, nearest first. */
function mergeSides(sides: BusStop[], library: Coordinate): TransitEntry {
  const [nearestStop] = sides;
  return {
    name: { ko: getStopName(nearestStop), en: nearestStop.englishName },
    mode: 'bus',
    routes: [...new Set(sides.flatMap(({ routes }) => routes))].sort(compareRoutes),
    ...estimateWalk(nearestStop, library),
  };
}

/** Returns the nearest stops, without those whose routes all stop nearer to the library. */
export function pickBusStops(stops: readonly BusStop[], library: Coordinate): TransitEntry[] {
  const nearbyStops = findNearby(stops, library, BUS_RADIUS_METERS).filter(
    ({ name }) => !NON_BOARDING_STOP.test(name),
  );
  return groupDuplicates(nearbyStops, isSameStop)
    .map((sides) => mergeSides(sides, library))
    .filter(({ routes }, index, entries) => {
      const nearerRoutes = entries.slice(0, index).flatMap((entry) => entry.routes);
      return routes.length === 0 || routes.some((route) => !nearerRoutes.includes(route));
    })
    .slice(0, MAX_BUS_STOP_COUNT);
}

export function pickStations(stations: readonly Station[], library: Coordinate): TransitEntry[] {
  return findNearby(stations, library, RAIL_RADIUS_METERS)
    .slice(0, MAX_STATION_COUNT)
    .map((station) => ({
      name: station.name,
      mode: 'subway',
      routes: station.lines,
      ...estimateWalk(station, library),
    }));
}
