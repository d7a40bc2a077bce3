import path from 'node:path';

import type { Coordinate } from '../../src/domain/geo';
import type { Region } from '../../src/domain/library';
import { groupBy } from '../sources/groupBy';
import { parseCoordinate, readCsv, readJson } from '../sources/sourceFiles';

/** One stop on one side of a street. */
export interface BusStop extends Coordinate {
  name: string;
  englishName?: string;
  routes: string[];
}

interface SeoulStop {
  stationName: string;
  latitude: number;
  longitude: number;
  routes: { routeName: string }[];
}

function loadNationalStops(directory: string): BusStop[] {
  return readCsv(path.join(directory, 'national_stops.csv.gz')).map((row) => ({
    name: row['정류장명'],
    routes: [],
    ...parseCoordinate(row['위도'], row['경도']),
  }));
}

function loadSeoulStops(directory: string): BusStop[] {
  const filePath = path.join(directory, 'seoul_stops_routes_2026-09.json.gz');
  return readJson<{ stations: SeoulStop[] }>(filePath).stations.map((stop) => ({
    name: stop.stationName,
    routes: stop.routes.map(({ routeName }) => routeName),
    ...parseCoordinate(stop.latitude, stop.longitude),
  }));
}

function loadBusanStops(directory: string): BusStop[] {
  return readCsv(path.join(directory, 'busan_route_stops.csv.gz')).map((row) => ({
    name: row.name,
    englishName: row.name_en.trim() || undefined,
    routes: [row.route],
    ...parseCoordinate(row.lat, row.lon),
  }));
}

/** Returns the number in a Daejeon route name: 123번(안산동원내동), 300충남대-산성동, 32(17-50). */
export function parseDaejeonRoute(routeName: string): string | undefined {
  return /^(?:첨단|[A-Z])?\d+(?:-\d+)?(?![A-Z\d])/.exec(routeName)?.[0];
}

function loadDaejeonStops(directory: string): BusStop[] {
  const routeRows = readCsv(path.join(directory, 'daejeon_route_stops_2026-09.csv.gz'));
  const routeRowsByStopId = groupBy(routeRows, (row) => row.sttn_id);
  return readCsv(path.join(directory, 'daejeon_stops_2026-10.csv.gz')).map((row) => ({
    name: row.sttn_nm,
    routes: (routeRowsByStopId.get(row.sttn_id) ?? []).flatMap(
      (routeRow) => parseDaejeonRoute(routeRow.rte_nm) ?? [],
    ),
    ...parseCoordinate(row.latitude, row.longitude),
  }));
}

/** Returns a lookup of a region's stops: its city's file with routes, or the national file. */
export function loadBusStops(sourceDirectory: string): (region: Region) => BusStop[] {
  const directory = path.join(sourceDirectory, 'bus');
  const nationalStops = loadNationalStops(directory);
  const cityStops: Partial<Record<Region, BusStop[]>> = {
    seoul: loadSeoulStops(directory),
    busan: loadBusanStops(directory),
    daejeon: loadDaejeonStops(directory),
  };
  return (region) => cityStops[region]?.filter(({ routes }) => routes.length > 0) ?? nationalStops;
}
