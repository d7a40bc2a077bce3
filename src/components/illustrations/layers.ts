import { PIGMENTS } from './palettes';
import { drawRect } from './paths';

/** The props of one SVG path. A scene merges its shapes by color to keep the native view count low. */
export interface Layer {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

/**
 * Scenes are centered on x = 0. A square thumbnail shows x from -150 to 150, a phone's hero about
 * -200 to 200 and a tablet's hero nearly all of it, so the subject stays inside the square and only
 * scenery lies outside. A hero's content sheet covers y above 280.
 */
export const SCENE_VIEW_BOX = '-400 0 800 300';

export function fillPath(color: string, d: string, opacity?: number): Layer {
  return { d, fill: color, opacity };
}

export function strokePath(color: string, strokeWidth: number, d: string, opacity?: number): Layer {
  return { d, fill: 'none', stroke: color, strokeWidth, opacity };
}

/** Fills the full width of the scene from `y` to the bottom. */
export function fillBelow(color: string, y: number): Layer {
  return fillPath(color, drawRect(-400, y, 800, 300 - y));
}

interface Shelf {
  x: number;
  baseY: number;
  width: number;
  height: number;
}

const SPINE_COLORS = [PIGMENTS.red, PIGMENTS.navy, PIGMENTS.gold, PIGMENTS.green];
// The lengths are coprime, so the pattern does not visibly repeat along a shelf.
const SPINE_COLOR_INDEXES = [0, 1, 2, 1, 3, 0, 2, 3, 1, 0, 3];
const SPINE_WIDTH_RATIOS = [0.24, 0.17, 0.28, 0.2, 0.22];
const SPINE_HEIGHT_RATIOS = [0.92, 0.78, 1, 0.84, 0.7, 0.96, 0.8];

/** Fills each shelf with upright books and returns one layer per spine color. */
export function fillShelves(shelves: Shelf[]): Layer[] {
  const paths = SPINE_COLORS.map(() => '');
  let bookIndex = 0;
  const getNextValue = (values: number[]): number => values[bookIndex % values.length];

  for (const shelf of shelves) {
    const endX = shelf.x + shelf.width;
    const minimumWidth = shelf.height * 0.12;
    for (let x = shelf.x; endX - x >= minimumWidth; bookIndex += 1) {
      const width = Math.min(Math.round(shelf.height * getNextValue(SPINE_WIDTH_RATIOS)), endX - x);
      const height = Math.round(shelf.height * getNextValue(SPINE_HEIGHT_RATIOS));
      paths[getNextValue(SPINE_COLOR_INDEXES)] += drawRect(x, shelf.baseY - height, width, height);
      x += width + 1;
    }
  }
  return SPINE_COLORS.map((color, index) => fillPath(color, paths[index]));
}
