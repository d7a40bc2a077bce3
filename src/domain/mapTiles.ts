import { getAncestorTile, type Bounds, type TileAddress } from './mercator';

export const TILE_PIXELS = 512;

export const MIN_ZOOM = 6;
/** The highest zoom with tiles for the whole country. */
export const COUNTRY_MAX_ZOOM = 11;
/** The highest zoom with any tiles. */
export const STREET_ZOOM = 14;
export const MAX_ZOOM = 16;

/** Every library has tiles up to `STREET_ZOOM` within this distance. */
export const STREET_RADIUS_METERS = 2000;

/** South Korea with its islands and a margin of sea. The camera's center stays inside. */
export const MAP_BOUNDS: Bounds = { south: 32, west: 124, north: 39, east: 132.2 };

/** The colors that the tiles and the views behind them share. */
export const MAP_BACKGROUNDS = {
  light: { land: '#EEE5D4', water: '#B5D0D2' },
  dark: { land: '#221E1A', water: '#1A2F36' },
} as const;

/** The `y` of every bundled tile, by zoom and then by `x`. */
export type TileIndex = Record<string, Record<string, number[] | undefined> | undefined>;

/** Returns `tile` if it is bundled, or else its nearest bundled ancestor. */
export function findBundledTile(index: TileIndex, tile: TileAddress): TileAddress | undefined {
  for (let zoom = tile.zoom; zoom >= MIN_ZOOM; zoom -= 1) {
    const ancestor = getAncestorTile(tile, zoom);
    if (index[zoom]?.[ancestor.x]?.includes(ancestor.y)) {
      return ancestor;
    }
  }
  return undefined;
}

/** The credit that the data's licenses require, in every language. */
export const MAP_ATTRIBUTION = '© OpenMapTiles © OpenStreetMap contributors';
export const MAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
