import { doBoxesOverlap } from '../../src/domain/box';
import { getDistanceMeters, type Coordinate } from '../../src/domain/geo';
import {
  COUNTRY_MAX_ZOOM,
  MAP_BOUNDS,
  MIN_ZOOM,
  STREET_RADIUS_METERS,
  STREET_ZOOM,
} from '../../src/domain/mapTiles';
import {
  clampValue,
  formatTilePath,
  getTileAt,
  getTilesInBounds,
  projectCoordinate,
  TILE_POINTS,
  unprojectPoint,
  type Bounds,
  type TileAddress,
} from '../../src/domain/mercator';
import { getBoundingBox, getTileBox, getTilesInBox, type Shape } from './geometry';
import { getStationLines } from './placeLabels';
import type { MapSources } from './renderTiles';

/**
 * Zooms 6 to 8 fill the screen of a tablet that is zoomed out as far as it goes. Zoom 9 is the
 * lowest that iOS enlarges to street level, so it provides the open sea.
 */
const SURROUNDINGS: Partial<Record<number, Bounds>> = {
  6: { south: 18, west: 108, north: 50, east: 148 },
  7: { south: 26, west: 117, north: 44, east: 139 },
  8: { south: 30, west: 121, north: 41, east: 135 },
  9: MAP_BOUNDS,
};

/** Returns the tiles at `zoom` with any part within `radiusMeters` of `center`. */
export function getTilesAround(
  center: Coordinate,
  radiusMeters: number,
  zoom: number,
): TileAddress[] {
  const { x, y } = projectCoordinate(center, 0);
  return getTilesInBox(getTileBox(getTileAt(center, zoom), 2 * TILE_POINTS), zoom).filter(
    (tile) => {
      const { left, top, right, bottom } = getTileBox(tile);
      const nearest = unprojectPoint(
        { x: clampValue(x, left, right), y: clampValue(y, top, bottom) },
        0,
      );
      return getDistanceMeters(center, nearest) <= radiusMeters;
    },
  );
}

function removeDuplicates(tiles: TileAddress[]): TileAddress[] {
  return [...new Map(tiles.map((tile) => [formatTilePath(tile), tile])).values()].sort(
    (first, second) => first.x - second.x || first.y - second.y,
  );
}

/** Returns the tiles between the westmost and eastmost vertex of a shape in each row of tiles. */
function getLandTiles(shapes: Shape[], zoom: number): TileAddress[] {
  const scale = 2 ** zoom / TILE_POINTS;
  return shapes.flatMap(({ paths: [outline], box }) =>
    getTilesInBox(box, zoom).filter((tile) => {
      const rowPoints = outline.filter(({ y }) => Math.floor(y * scale) === tile.y);
      return doBoxesOverlap(getBoundingBox(rowPoints), getTileBox(tile));
    }),
  );
}

/** A search often ends at a rail station. By zoom, one with this many lines has tiles too. */
const MIN_STATION_LINE_COUNTS: Partial<Record<number, number>> = { 12: 1, 13: 2 };
const STATION_RADIUS_METERS = 500;

/** Returns the tiles to render at `zoom`. */
export function getCoverage(
  zoom: number,
  { landMask, gazetteer, libraries }: Omit<MapSources, 'vectorSource'>,
): TileAddress[] {
  const surroundings = SURROUNDINGS[zoom];
  if (surroundings) {
    return getTilesInBounds(surroundings, zoom);
  }
  if (zoom <= COUNTRY_MAX_ZOOM) {
    // With all four children present, no enlarged coast or label shows beside a sharp tile.
    const parents = getLandTiles(landMask.korea, zoom - 1);
    return removeDuplicates(parents.flatMap((parent) => getTilesInBox(getTileBox(parent), zoom)));
  }
  const stations = gazetteer.places
    .filter((place) => getStationLines(place).length >= (MIN_STATION_LINE_COUNTS[zoom] ?? Infinity))
    .map(([, , , lat, lng]) => ({ lat, lng }));
  return removeDuplicates([
    ...libraries.flatMap((library) => getTilesAround(library, STREET_RADIUS_METERS, zoom)),
    ...stations.flatMap((station) => getTilesAround(station, STATION_RADIUS_METERS, zoom)),
  ]);
}

export const ZOOM_LEVELS = Array.from(
  { length: STREET_ZOOM - MIN_ZOOM + 1 },
  (_, index) => MIN_ZOOM + index,
);
