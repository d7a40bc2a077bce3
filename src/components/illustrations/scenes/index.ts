import type { KindTag } from '@/domain/library';

import type { Layer } from '../layers';
import { hashSeed, type Palette, selectPalette } from '../palettes';
import {
  drawLandmarkScene,
  drawNeighborhoodScene,
  drawRotundaScene,
  drawScienceScene,
} from './buildings';
import {
  drawArtScene,
  drawLiteratureScene,
  drawMusicScene,
  drawPictureBookScene,
} from './interiors';
import {
  drawBalloonScene,
  drawChildrenScene,
  drawForestScene,
  drawHanokScene,
  drawSeasideScene,
} from './landscapes';

/** The most common kinds have two scenes, so that a list repeats less. */
const SCENES: Record<KindTag, ((palette: Palette) => Layer[])[]> = {
  music: [drawMusicScene],
  art: [drawArtScene],
  pictureBook: [drawPictureBookScene],
  children: [drawChildrenScene, drawBalloonScene],
  seaside: [drawSeasideScene],
  forest: [drawForestScene],
  hanok: [drawHanokScene],
  literature: [drawLiteratureScene],
  science: [drawScienceScene],
  landmark: [drawLandmarkScene, drawRotundaScene],
  neighborhood: [drawNeighborhoodScene],
};

export interface Scene {
  layers: Layer[];
  isMirrored: boolean;
}

export function buildScene(kind: KindTag, seed: string): Scene {
  const hash = hashSeed(seed);
  const drawScene = SCENES[kind][Math.floor(hash / 2) % SCENES[kind].length];
  return { layers: drawScene(selectPalette(hash)), isMirrored: hash % 2 === 1 };
}
