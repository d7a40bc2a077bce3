/** @jest-environment node */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import dataset from '../../assets/data/dataset.json';
import gazetteer from '../../assets/data/gazetteer.json';
import manifest from '../../assets/map/manifest.json';
import { formatTilePath, getTileAt } from '../../src/domain/mercator';

const METERS_PER_DEGREE = 111_195;

const archives = ['light', 'dark'].map((theme) => ({
  theme,
  bytes: readFileSync(path.join(__dirname, `../../assets/map/${theme}.zip`)),
}));

/** Returns `center` and points on circles around it, out to just under 2 km. */
function sampleSurroundings({ lat, lng }) {
  return [0, 1000, 1990].flatMap((meters) =>
    Array.from({ length: 36 }, (_, index) => {
      const angle = (index * Math.PI) / 18;
      const degrees = meters / METERS_PER_DEGREE;
      return {
        lat: lat + degrees * Math.sin(angle),
        lng: lng + (degrees * Math.cos(angle)) / Math.cos((lat * Math.PI) / 180),
      };
    }),
  );
}

test('the archives total at most 40 MB', () => {
  expect(archives[0].bytes.length + archives[1].bytes.length).toBeLessThanOrEqual(40_000_000);
});

describe.each(archives)('the $theme archive', ({ bytes }) => {
  const entries = unzipSync(bytes);
  const hasTileAt = (coordinate, zoom) => formatTilePath(getTileAt(coordinate, zoom)) in entries;

  test.each([12, 13, 14])('has zoom %d within 2 km of every library', (zoom) => {
    const uncovered = dataset.libraries.filter(
      (library) => !sampleSurroundings(library).every((point) => hasTileAt(point, zoom)),
    );

    // After adding or moving a library, run `npm run build:tiles`.
    expect(uncovered.map(({ id }) => id)).toEqual([]);
  });

  test.each([6, 7, 8, 9, 10, 11])('has zoom %d at every searchable place', (zoom) => {
    const uncovered = gazetteer.places.filter(([, , , lat, lng]) => !hasTileAt({ lat, lng }, zoom));

    expect(uncovered.map(([, name]) => name)).toEqual([]);
  });

  test('has exactly the tiles that the manifest lists', () => {
    const listedPaths = Object.entries(manifest.tiles).flatMap(([zoom, columns]) =>
      Object.entries(columns).flatMap(([x, rows]) => rows.map((y) => `${zoom}/${x}/${y}`)),
    );

    expect(Object.keys(entries).sort()).toEqual(listedPaths.sort());
  });

  test('holds only 512-pixel WebP images', () => {
    const formats = Object.values(entries).map((tile) => {
      const header = Buffer.from(tile.subarray(0, 30));
      return `${header.toString('ascii', 8, 15)} ${header.readUInt16LE(26)}x${header.readUInt16LE(28)}`;
    });

    expect(new Set(formats)).toEqual(new Set(['WEBPVP8 512x512']));
  });
});
