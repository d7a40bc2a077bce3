import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';

import type { Box } from '../../src/domain/box';
import type { Coordinate } from '../../src/domain/geo';
import type { Gazetteer } from '../../src/domain/gazetteer';
import { COUNTRY_MAX_ZOOM, TILE_PIXELS } from '../../src/domain/mapTiles';
import {
  formatTilePath,
  projectCoordinate,
  TILE_POINTS,
  type TileAddress,
} from '../../src/domain/mercator';
import { drawBaseMap } from './drawBaseMap';
import { drawLabels } from './drawLabels';
import { createFeatureLabels } from './featureLabels';
import { placeLabels, type PlacedLabel } from './labelLayout';
import type { LandMask } from './landMask';
import { PALETTES } from './palette';
import { createPlaceLabels } from './placeLabels';
import type { VectorSource } from './vectorSource';

export type MapSources = {
  vectorSource: VectorSource;
  landMask: LandMask;
  gazetteer: Gazetteer;
  libraries: Coordinate[];
};

export type RenderedTile = { tile: TileAddress; light: Buffer; dark: Buffer };

/** `quality` is set so that the archives stay just under `MAX_ARCHIVE_BYTES`. */
const WEBP_OPTIONS = { quality: 50, effort: 6, smartSubsample: true };
/** From this zoom on, libraries are rarely clustered, so labels keep clear of their pins. */
const PIN_CLEARANCE_MIN_ZOOM = 13;

function getPinBox(library: Coordinate, zoom: number): Box {
  const { x, y } = projectCoordinate(library, zoom);
  return { left: x - 14, top: y - 38, right: x + 14, bottom: y };
}

function layOutLabels(tiles: TileAddress[], sources: MapSources): Map<string, PlacedLabel[]> {
  const { zoom } = tiles[0];
  const namedFeatures = (zoom >= COUNTRY_MAX_ZOOM ? tiles : []).flatMap((tile) =>
    sources.vectorSource.getFeatures(tile).filter(({ name }) => name !== ''),
  );
  const { areas, stations, neighborhoods } = createPlaceLabels(sources.gazetteer, zoom);
  const { palaces, peaks, lines, landmarks } = createFeatureLabels(namedFeatures, zoom);
  const pinnedLibraries = zoom >= PIN_CLEARANCE_MIN_ZOOM ? sources.libraries : [];
  return placeLabels(
    [areas, stations, palaces, peaks, lines, neighborhoods, landmarks].flat(),
    tiles,
    pinnedLibraries.map((library) => getPinBox(library, zoom)),
  );
}

/** Renders `tiles`, which all have the same zoom, in both themes. */
export async function renderTiles(
  tiles: TileAddress[],
  sources: MapSources,
): Promise<RenderedTile[]> {
  const labelsByTile = layOutLabels(tiles, sources);
  const renderedTiles: RenderedTile[] = [];
  for (const tile of tiles) {
    const features = sources.vectorSource.getFeatures(tile);
    const [light, dark] = await Promise.all(
      [PALETTES.light, PALETTES.dark].map((palette) => {
        const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
        const context = canvas.getContext('2d');
        context.scale(TILE_PIXELS / TILE_POINTS, TILE_PIXELS / TILE_POINTS);
        drawBaseMap(context, tile, { landMask: sources.landMask, features }, palette);
        drawLabels(context, tile, labelsByTile.get(formatTilePath(tile)) ?? [], palette);
        const raw = { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 } as const;
        return sharp(Buffer.from(canvas.data()), { raw })
          .removeAlpha()
          .webp(WEBP_OPTIONS)
          .toBuffer();
      }),
    );
    renderedTiles.push({ tile, light, dark });
  }
  return renderedTiles;
}
