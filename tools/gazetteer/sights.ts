import path from 'node:path';

import type { Coordinate } from '../../src/domain/geo';
import { readJson } from '../sources/sourceFiles';

/** A record of the Korea Tourism Organization's Japanese service. */
export interface Sight extends Coordinate {
  /** The cities and districts of its address, in katakana: チョンジュ市, ワンサン区. */
  municipalityNames: string[];
}

export function loadSights(sourceDirectory: string): Sight[] {
  const filePath = path.join(sourceDirectory, 'libraries/tourapi_japanese_places_2026-12.json');
  const rows = readJson<{ addr: string; x: string; y: string }[]>(filePath);
  return rows
    .filter(({ x, y }) => Number(x) > 0 && Number(y) > 0)
    .map(({ addr, x, y }) => ({
      municipalityNames: addr.match(/[ァ-ー]+[市郡区]/g) ?? [],
      lat: Number(y),
      lng: Number(x),
    }));
}
