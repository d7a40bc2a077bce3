import type { Coordinate } from './geo';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type EdgePadding = { top: number; right: number; bottom: number; left: number };
export type Bounds = { south: number; west: number; north: number; east: number };
export type TileAddress = { zoom: number; x: number; y: number };

/** At `zoom`, the world is `TILE_POINTS * 2 ** zoom` points wide. */
export type Camera = { center: Coordinate; zoom: number };

export const TILE_POINTS = 256;

const EQUATOR_METERS = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the Web Mercator position of `coordinate`, in points from the world's top left. */
export function projectCoordinate({ lat, lng }: Coordinate, zoom: number): Point {
  const worldSize = TILE_POINTS * 2 ** zoom;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const worldSize = TILE_POINTS * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_METERS * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_POINTS * 2 ** zoom);
}

/** Moves the center of `camera` by `offset` points, right and down. */
export function offsetCamera({ center, zoom }: Camera, offset: Point): Camera {
  const { x, y } = projectCoordinate(center, zoom);
  return { center: unprojectPoint({ x: x + offset.x, y: y + offset.y }, zoom), zoom };
}

/** True when no point of the view differs visibly between the two cameras. */
export function areCamerasEqual(first: Camera, second: Camera): boolean {
  const from = projectCoordinate(first.center, first.zoom);
  const to = projectCoordinate(second.center, first.zoom);
  return Math.hypot(to.x - from.x, to.y - from.y) < 1 && Math.abs(first.zoom - second.zoom) < 0.01;
}

export function getVisibleBounds(camera: Camera, { width, height }: Size): Bounds {
  const northWest = offsetCamera(camera, { x: -width / 2, y: -height / 2 }).center;
  const southEast = offsetCamera(camera, { x: width / 2, y: height / 2 }).center;
  return { south: southEast.lat, west: northWest.lng, north: northWest.lat, east: southEast.lng };
}

/**
 * Returns the closest camera that shows all `coordinates` (at least one) in a view of `size`.
 * Its zoom is `Infinity` when they all coincide.
 */
export function fitCamera(coordinates: Coordinate[], size: Size): Camera {
  const points = coordinates.map((coordinate) => projectCoordinate(coordinate, 0));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: Math.log2(Math.min(size.width / (right - left), size.height / (bottom - top))),
  };
}

export function getTileAt(coordinate: Coordinate, zoom: number): TileAddress {
  const { x, y } = projectCoordinate(coordinate, zoom);
  return { zoom, x: Math.floor(x / TILE_POINTS), y: Math.floor(y / TILE_POINTS) };
}

export function getTilesInBounds(bounds: Bounds, zoom: number): TileAddress[] {
  const first = getTileAt({ lat: bounds.north, lng: bounds.west }, zoom);
  const last = getTileAt({ lat: bounds.south, lng: bounds.east }, zoom);
  const tiles: TileAddress[] = [];
  for (let y = first.y; y <= last.y; y += 1) {
    for (let x = first.x; x <= last.x; x += 1) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}

/** Returns the tile at the lower or equal `zoom` that contains `tile`. */
export function getAncestorTile(tile: TileAddress, zoom: number): TileAddress {
  const levelCount = tile.zoom - zoom;
  return { zoom, x: tile.x >> levelCount, y: tile.y >> levelCount };
}

export function formatTilePath({ zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}
