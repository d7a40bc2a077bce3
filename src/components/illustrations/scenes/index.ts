import type { KindTag } from '@/domain/library';

import type { Layer } from '../layers';
import { hashSeed, type Palette, selectPalette } from '../palettes';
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

export interface Scene {
  layers: Layer[];
  isMirrored: boolean;
}

export function buildScene(kind: KindTag, seed: string): Scene {
  const hash = hashSeed(seed);
  return { layers: SCENES[kind](selectPalette(hash)), isMirrored: hash % 2 === 1 };
}
