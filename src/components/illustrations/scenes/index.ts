import type { KindTag } from '@/domain/library';

import type { Layer } from '../layers';
import { PALETTES, type Palette } from '../palettes';
import { drawLandmarkScene, drawNeighborhoodScene, drawScienceScene } from './buildings';
import {
  drawArtScene,
  drawLiteratureScene,
  drawMusicScene,
  drawPictureBookScene,
} from './interiors';
import { drawChildrenScene, drawForestScene, drawHanokScene, drawSeasideScene } from './landscapes';

const SCENES: Record<KindTag, (palette: Palette) => Layer[]> = {
  music: drawMusicScene,
  art: drawArtScene,
  pictureBook: drawPictureBookScene,
  children: drawChildrenScene,
  seaside: drawSeasideScene,
  forest: drawForestScene,
  hanok: drawHanokScene,
  literature: drawLiteratureScene,
  science: drawScienceScene,
  landmark: drawLandmarkScene,
  neighborhood: drawNeighborhoodScene,
};

export type Scene = { layers: Layer[]; isMirrored: boolean };

// Consecutive ids, which are neighbors in a list, get consecutive hashes and so different palettes.
function hashSeed(seed: string): number {
  return [...seed].reduce((hash, character) => (hash * 10 + character.charCodeAt(0)) % 1e9, 0);
}

export function buildScene(kind: KindTag, seed: string): Scene {
  const hash = hashSeed(seed);
  const palette = PALETTES[hash % PALETTES.length] ?? PALETTES[0];
  return { layers: SCENES[kind](palette), isMirrored: hash % 2 === 1 };
}
