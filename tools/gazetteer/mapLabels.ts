import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Coordinate } from '../../src/domain/geo';
import { unprojectPoint } from '../../src/domain/mercator';
import { VectorSource } from '../tiles/vectorSource';

/** A point of the `place` layer of the OpenStreetMap vector tiles. */
export interface MapLabel extends Coordinate {
  name: string;
  className: string;
}

const ARCHIVES_BY_ZOOM = {
  11: 'korea_vector_tiles_z6-z11_2021-08.tar.xz',
  14: 'korea_vector_tiles_z14_subset_2021-08.tar.xz',
};

function readLabels(tileDirectory: string, zoom: number): MapLabel[] {
  const source = new VectorSource(tileDirectory);
  const zoomDirectory = path.join(tileDirectory, String(zoom));
  return readdirSync(zoomDirectory).flatMap((column) =>
    readdirSync(path.join(zoomDirectory, column)).flatMap((fileName) =>
      source
        .readTile({ zoom, x: Number(column), y: parseInt(fileName, 10) })
        .filter(({ layer }) => layer === 'place')
        .map(({ name, className, paths }) => ({
          name,
          className,
          ...unprojectPoint(paths[0][0], 0),
        })),
    ),
  );
}

/** Returns the place labels of both archives. A label that is in both appears twice. */
export function loadMapLabels(sourceDirectory: string): MapLabel[] {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'gazetteer-'));
  try {
    return Object.entries(ARCHIVES_BY_ZOOM).flatMap(([zoom, archiveName]) => {
      const archivePath = path.join(sourceDirectory, 'osm', archiveName);
      execFileSync('tar', ['-xJf', archivePath, '-C', temporaryDirectory, `tiles/${zoom}`]);
      return readLabels(path.join(temporaryDirectory, 'tiles'), Number(zoom));
    });
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
