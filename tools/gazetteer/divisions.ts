import path from 'node:path';

import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { centerOfMass } from '@turf/center-of-mass';
import type { BBox, MultiPolygon, Polygon } from 'geojson';
import { asyncBufferFromFile, parquetReadObjects } from 'hyparquet';

import { sortByDistance, type Coordinate } from '../../src/domain/geo';

/** An administrative 읍, 면 or 동. */
export interface Division extends Coordinate {
  name: string;
  /** The official name of the region: 경기도. */
  regionName: string;
  /** The 시, 군 and 구 between the region and the division, widest first: 성남시, 분당구. */
  municipalityNames: string[];
  areaSquareMeters: number;
  geometry: Polygon | MultiPolygon;
  bounds: BBox;
}

/** The polygons are simplified, so a point on the coast can lie up to about 1 km outside. */
const COAST_MARGIN_DEGREES = 0.01;

/** The only two names that keep the ordinal 제; in 홍제1동 and 거제1동 it is part of the stem. */
const NAME_WITH_ORDINAL = /^(상일|가야)제/;

/** The source joins a city and its district (성남시분당구), and gives 세종 a nominal city. */
function splitMunicipalityName(name: string): string[] {
  if (name === '세종시') return [];
  return /^(.+시)(.+구)$/.exec(name)?.slice(1) ?? [name];
}

export async function loadDivisions(sourceDirectory: string): Promise<Division[]> {
  const filePath = path.join(sourceDirectory, 'neighborhoods/administrative_dong_2026-04.parquet');
  const rows = await parquetReadObjects({ file: await asyncBufferFromFile(filePath) });
  return rows.map(({ emdnm, sidonm, sggnm, area, geometry }) => {
    const [lng, lat] = centerOfMass(geometry).geometry.coordinates;
    return {
      name: emdnm.replace(NAME_WITH_ORDINAL, '$1'),
      regionName: sidonm,
      municipalityNames: splitMunicipalityName(sggnm),
      areaSquareMeters: area,
      geometry,
      bounds: bbox(geometry),
      lat,
      lng,
    };
  });
}

/** Returns the division that contains `coordinate`, else the nearest one within the margin. */
export function findDivision(divisions: Division[], coordinate: Coordinate): Division | undefined {
  const { lat, lng } = coordinate;
  const candidates = divisions.filter(
    ({ bounds }) =>
      lng >= bounds[0] - COAST_MARGIN_DEGREES &&
      lat >= bounds[1] - COAST_MARGIN_DEGREES &&
      lng <= bounds[2] + COAST_MARGIN_DEGREES &&
      lat <= bounds[3] + COAST_MARGIN_DEGREES,
  );
  return (
    candidates.find(({ geometry }) => booleanPointInPolygon([lng, lat], geometry)) ??
    sortByDistance(candidates, coordinate).at(0)?.item
  );
}
