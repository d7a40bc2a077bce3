import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import type { TileIndex } from '../../src/domain/mapTiles';
import { formatTilePath, type TileAddress } from '../../src/domain/mercator';
import type { RenderedTile } from './renderTiles';

/** The limit for both archives together. */
export const MAX_ARCHIVE_BYTES = 40_000_000;

/** A constant, so that the same tiles give the same bytes and the same version. */
const ENTRY_TIME = '2000-01-01T00:00:00';

function createTileIndex(tiles: TileAddress[]): TileIndex {
  const index: TileIndex = {};
  for (const { zoom, x, y } of tiles) {
    const columns = (index[zoom] ??= {});
    (columns[x] ??= []).push(y);
  }
  return index;
}

/** Writes light.zip, dark.zip and manifest.json, and returns the archives' total size in bytes. */
export function writeArchives(renderedTiles: RenderedTile[], outputDirectory: string): number {
  const hash = createHash('sha256');
  let byteCount = 0;
  for (const theme of ['light', 'dark'] as const) {
    const entries = renderedTiles.map(
      (rendered) => [formatTilePath(rendered.tile), rendered[theme]] as const,
    );
    // Uncompressed: WebP does not deflate, and a phone then only slices the archive.
    const archive = zipSync(Object.fromEntries(entries), { level: 0, mtime: ENTRY_TIME });
    writeFileSync(path.join(outputDirectory, `${theme}.zip`), archive);
    hash.update(archive);
    byteCount += archive.length;
  }
  const manifest = {
    version: hash.digest('hex').slice(0, 12),
    tiles: createTileIndex(renderedTiles.map(({ tile }) => tile)),
  };
  writeFileSync(path.join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest)}\n`);
  return byteCount;
}
