import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { MultiPolygon, Polygon, Position } from 'geojson';
import { asyncBufferFromFile, parquetReadObjects } from 'hyparquet';
import proj4 from 'proj4';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Coordinate } from '../../src/domain/geo';
import { projectCoordinate } from '../../src/domain/mercator';
import { createShape, type Shape } from './geometry';

export type LandMask = { korea: Shape[]; neighbors: Shape[] };

/** EPSG:5179, the projection of the boundary file. */
const UTM_K =
  '+proj=tmerc +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000 +ellps=GRS80 +units=m';

const NEIGHBOR_NAMES = ['North Korea', 'China', 'Japan', 'Russia'];

/** Inland along the northern border, where the two sources leave a gap that is not sea. */
const BORDER_STRIP: Position[] = [
  [126.68, 37.83],
  [126.6, 38.1],
  [127.2, 38.55],
  [128.2, 38.66],
  [128.35, 38.6],
  [128.3, 38.2],
  [127.2, 38.0],
];

function createShapes(
  geometry: Polygon | MultiPolygon,
  toCoordinate: (position: Position) => Coordinate,
): Shape[] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) =>
    createShape(
      rings.map((ring) => ring.map((position) => projectCoordinate(toCoordinate(position), 0))),
    ),
  );
}

function readPosition([lng, lat]: Position): Coordinate {
  return { lat, lng };
}

async function loadKorea(boundaryPath: string): Promise<Shape[]> {
  const rows = await parquetReadObjects({ file: await asyncBufferFromFile(boundaryPath) });
  const converter = proj4(UTM_K, 'WGS84');
  return rows.flatMap((row) =>
    createShapes(row.geom, (position) => readPosition(converter.forward(position))),
  );
}

/** Natural Earth 1:10m. Without it South Korea would look like an island. */
function loadNeighbors(): Shape[] {
  const atlasPath = createRequire(__filename).resolve('world-atlas/countries-10m.json');
  const atlas: Topology<{ countries: GeometryCollection<{ name: string }> }> = JSON.parse(
    readFileSync(atlasPath, 'utf8'),
  );
  const geometries = feature(atlas, atlas.objects.countries)
    .features.filter(({ properties }) => NEIGHBOR_NAMES.includes(properties.name))
    .map(({ geometry }) => geometry as Polygon | MultiPolygon);
  geometries.push({ type: 'Polygon', coordinates: [BORDER_STRIP] });
  return geometries.flatMap((geometry) => createShapes(geometry, readPosition));
}

export async function loadLandMask(boundaryPath: string): Promise<LandMask> {
  return { korea: await loadKorea(boundaryPath), neighbors: loadNeighbors() };
}
