import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Gazetteer } from '../../src/domain/gazetteer';
import type { Coordinate } from '../../src/domain/geo';
import { getCoverage, ZOOM_LEVELS } from './coverage';
import { loadLandMask } from './landMask';
import { renderTiles, type MapSources, type RenderedTile } from './renderTiles';
import { VectorSource } from './vectorSource';
import { MAX_ARCHIVE_BYTES, writeArchives } from './writeArchives';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const BOUNDARY_FILE = 'boundaries/sido_2026-04.parquet';
const VECTOR_ARCHIVES = [
  'osm/korea_vector_tiles_z6-z11_2021-08.tar.xz',
  'osm/korea_vector_tiles_z14_subset_2021-08.tar.xz',
];

function readDataFile<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(ASSET_DIRECTORY, 'data', fileName), 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

async function renderAllZooms(sources: MapSources): Promise<RenderedTile[]> {
  const renderedTiles: RenderedTile[] = [];
  for (const zoom of ZOOM_LEVELS) {
    const tiles = await renderTiles(getCoverage(zoom, sources), sources);
    const byteCount = tiles.reduce((sum, { light, dark }) => sum + light.length + dark.length, 0);
    console.log(`Zoom ${zoom}: ${tiles.length} tiles, ${formatMegabytes(byteCount)}`);
    renderedTiles.push(...tiles);
  }
  return renderedTiles;
}

async function buildTiles(sourceDirectory: string): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tiles-'));
  try {
    for (const archive of VECTOR_ARCHIVES) {
      execFileSync('tar', ['-xJf', path.join(sourceDirectory, archive), '-C', temporaryDirectory]);
    }
    const renderedTiles = await renderAllZooms({
      vectorSource: new VectorSource(path.join(temporaryDirectory, 'tiles')),
      landMask: await loadLandMask(path.join(sourceDirectory, BOUNDARY_FILE)),
      gazetteer: readDataFile<Gazetteer>('gazetteer.json'),
      libraries: readDataFile<{ libraries: Coordinate[] }>('dataset.json').libraries,
    });
    const outputDirectory = path.join(ASSET_DIRECTORY, 'map');
    const byteCount = writeArchives(renderedTiles, outputDirectory);
    console.log(`Wrote ${formatMegabytes(byteCount)} to ${outputDirectory}`);
    if (byteCount > MAX_ARCHIVE_BYTES) {
      console.error(
        `The limit is ${formatMegabytes(MAX_ARCHIVE_BYTES)}: lower WEBP_OPTIONS.quality`,
      );
      process.exitCode = 1;
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

const sourceDirectory = process.argv.at(2);
const sourceFiles = [...VECTOR_ARCHIVES, BOUNDARY_FILE];
if (
  !sourceDirectory ||
  !sourceFiles.every((file) => existsSync(path.join(sourceDirectory, file)))
) {
  console.error('Usage: npm run build:tiles -- <source directory>');
  console.error(`The source directory must contain ${sourceFiles.join(', ')}`);
  process.exit(2);
}
void buildTiles(sourceDirectory);
