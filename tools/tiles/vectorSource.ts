import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { doBoxesOverlap } from '../../src/domain/box';
import { COUNTRY_MAX_ZOOM, STREET_ZOOM } from '../../src/domain/mapTiles';
import { formatTilePath, TILE_POINTS, type TileAddress } from '../../src/domain/mercator';
import { createShape, getTileBox, getTilesInBox, type Shape } from './geometry';

/** A feature of the OpenMapTiles schema. */
export type Feature = Shape & {
  layer: string;
  isPolygon: boolean;
  className: string;
  subclass: string;
  name: string;
  isTunnel: boolean;
  isRamp: boolean;
  isSiding: boolean;
  adminLevel: number;
  elevation: number;
};

const POLYGON_TYPE = 3;
const MAX_CACHED_TILES = 120;
/** Wider than half of any stroke, so that a road just outside a tile still shows its edge. */
const STROKE_MARGIN_POINTS = 6;

function decodeFeatures(filePath: string, tile: TileAddress): Feature[] {
  const { layers } = new VectorTile(new PbfReader(readFileSync(filePath)));
  const tileSize = TILE_POINTS / 2 ** tile.zoom;
  return Object.values(layers).flatMap((layer) =>
    Array.from({ length: layer.length }, (_, index) => {
      const feature = layer.feature(index);
      const { properties, extent } = feature;
      const paths = feature.loadGeometry().map((points) =>
        points.map(({ x, y }) => ({
          x: (tile.x + x / extent) * tileSize,
          y: (tile.y + y / extent) * tileSize,
        })),
      );
      return {
        ...createShape(paths),
        layer: layer.name,
        isPolygon: feature.type === POLYGON_TYPE,
        className: String(properties.class ?? ''),
        subclass: String(properties.subclass ?? ''),
        // The extract stores Korean names under this key.
        name: String(properties['name:latin'] ?? ''),
        isTunnel: properties.brunnel === 'tunnel',
        isRamp: properties.ramp === 1,
        isSiding: properties.service !== undefined,
        adminLevel: Number(properties.admin_level ?? 0),
        elevation: Number(properties.ele ?? 0),
      };
    }),
  );
}

/** Reads uncompressed Mapbox Vector Tiles from `{directory}/{z}/{x}/{y}.pbf`. */
export class VectorSource {
  private readonly cache = new Map<string, Feature[]>();

  constructor(private readonly directory: string) {}

  hasTile(tile: TileAddress): boolean {
    return existsSync(this.getFilePath(tile));
  }

  /** Returns no features for a tile that the source lacks. */
  readTile(tile: TileAddress): Feature[] {
    const filePath = this.getFilePath(tile);
    const features =
      this.cache.get(filePath) ?? (this.hasTile(tile) ? decodeFeatures(filePath, tile) : []);
    // A Map iterates in insertion order, so its first key is the least recently used.
    this.cache.delete(filePath);
    this.cache.set(filePath, features);
    if (this.cache.size > MAX_CACHED_TILES) {
      const [oldestKey] = this.cache.keys();
      this.cache.delete(oldestKey);
    }
    return features;
  }

  /** Returns the features to draw on the raster `tile`, from the best zoom that covers it. */
  getFeatures(tile: TileAddress): Feature[] {
    const box = getTileBox(tile, STROKE_MARGIN_POINTS);
    return getTilesInBox(box, this.getSourceZoom(tile))
      .flatMap((sourceTile) => this.readTile(sourceTile))
      .filter((feature) => doBoxesOverlap(feature.box, box));
  }

  private getSourceZoom(tile: TileAddress): number {
    if (tile.zoom === STREET_ZOOM && this.hasTile(tile)) {
      return STREET_ZOOM;
    }
    // The source's own low zooms drop most forests and lakes.
    return Math.min(tile.zoom + 2, COUNTRY_MAX_ZOOM);
  }

  private getFilePath(tile: TileAddress): string {
    return path.join(this.directory, `${formatTilePath(tile)}.pbf`);
  }
}
