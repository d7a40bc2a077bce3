import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import { doBoxesOverlap, type Box } from '../../src/domain/box';
import { formatTilePath, type Point, type TileAddress } from '../../src/domain/mercator';
import { getPointDistance, getTilesInBox } from './geometry';
import type { Palette } from './palette';

export type FontWeight = 'Medium' | 'SemiBold';

export type LabelStyle = {
  /** In points. */
  fontSize: number;
  weight: FontWeight;
  color: keyof Palette;
  /** The clear space, in points, between this label and those placed before it. */
  spacing: number;
};

export type LabelSymbol =
  { type: 'station'; colors: string[] } | { type: 'peak' } | { type: 'landmark' };

export type Label = {
  /** In Mercator points at the zoom of the label's tiles. */
  position: Point;
  text: string;
  latinText?: string;
  style: LabelStyle;
  /** Drawn on `position`, with the text beside it. */
  symbol?: LabelSymbol;
  /** In radians, for a label that follows a road. */
  angle?: number;
};

export type PlacedLabel = Label & { textCenter: Point };

export const LINE_HEIGHT = 1.15;
export const SYMBOL_RADIUS = 3.6;
export const SYMBOL_PITCH = 5.4;

const HALO_MARGIN = 2;
const SYMBOL_GAP = 2;
const MIN_LATIN_FONT_SIZE = 9;
/** A name is not repeated within this many points. */
const REPEAT_DISTANCE = 220;

for (const weight of ['Medium', 'SemiBold']) {
  const fontPath = require.resolve(`pretendard/dist/public/static/Pretendard-${weight}.otf`);
  GlobalFonts.registerFromPath(fontPath, `Pretendard${weight}`);
}
const measuringContext = createCanvas(1, 1).getContext('2d');

export function setFont(context: SKRSContext2D, fontSize: number, weight: FontWeight): void {
  context.font = `${fontSize}px Pretendard${weight}`;
}

export function getLatinFontSize({ fontSize }: LabelStyle): number {
  return Math.max(MIN_LATIN_FONT_SIZE, fontSize * 0.74);
}

export function measureTextWidth(text: string, fontSize: number, weight: FontWeight): number {
  setFont(measuringContext, fontSize, weight);
  return measuringContext.measureText(text).width;
}

export function getTextHeight({ style, latinText }: Label): number {
  return (style.fontSize + (latinText ? getLatinFontSize(style) : 0)) * LINE_HEIGHT;
}

function getTextWidth({ style, text, latinText = '' }: Label): number {
  return Math.max(
    measureTextWidth(text, style.fontSize, style.weight),
    measureTextWidth(latinText, getLatinFontSize(style), 'Medium'),
  );
}

function createBox({ x, y }: Point, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function growBox({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

type Placement = { textCenter: Point; boxes: Box[] };

/** Returns the ways to place `label`, in order of preference. */
function getPlacements(label: Label): Placement[] {
  const { position, symbol, angle } = label;
  const width = getTextWidth(label);
  const height = getTextHeight(label);
  if (angle !== undefined) {
    const boxCount = Math.ceil(width / height) + 1;
    const boxes = Array.from({ length: boxCount }, (_, index) => {
      const distance = (index / (boxCount - 1) - 0.5) * (width - height);
      const x = position.x + distance * Math.cos(angle);
      return createBox({ x, y: position.y + distance * Math.sin(angle) }, height, height);
    });
    return [{ textCenter: position, boxes }];
  }
  const discCount = symbol?.type === 'station' ? symbol.colors.length : 1;
  const symbolWidth = 2 * SYMBOL_RADIUS + (discCount - 1) * SYMBOL_PITCH;
  const symbolBoxes = symbol ? [createBox(position, symbolWidth, 2 * SYMBOL_RADIUS)] : [];
  const offsetX = (symbolWidth + width) / 2 + 1.5 * SYMBOL_GAP;
  const offsetY = SYMBOL_RADIUS + height / 2 + SYMBOL_GAP;
  const offsets = [
    ...(symbol ? [] : [[0, 0]]),
    [0, offsetY],
    [0, -offsetY],
    [offsetX, 0],
    [-offsetX, 0],
  ];
  return offsets.slice(0, symbol ? undefined : 3).map(([x, y]) => {
    const textCenter = { x: position.x + x, y: position.y + y };
    return { textCenter, boxes: [createBox(textCenter, width, height), ...symbolBoxes] };
  });
}

/**
 * Places `labels`, most important first, across all `tiles` of one zoom at once, so that a label
 * continues over a tile edge. Drops one that would collide, reach a tile that is not rendered, or
 * cover one of `reservedBoxes`. Returns the labels to draw by tile path.
 */
export function placeLabels(
  labels: Label[],
  tiles: TileAddress[],
  reservedBoxes: Box[] = [],
): Map<string, PlacedLabel[]> {
  const labelsByTile = new Map(tiles.map((tile) => [formatTilePath(tile), [] as PlacedLabel[]]));
  const boxesByTile = new Map(tiles.map((tile) => [formatTilePath(tile), [] as Box[]]));
  const positionsByText = new Map<string, Point[]>();
  const getTilePaths = (box: Box): string[] =>
    getTilesInBox(growBox(box, HALO_MARGIN), 0).map((tile) =>
      formatTilePath({ ...tile, zoom: tiles[0].zoom }),
    );
  const occupyBox = (box: Box): void =>
    getTilePaths(box).forEach((tilePath) => boxesByTile.get(tilePath)?.push(box));
  const isAvailable = (box: Box, spacing: number): boolean => {
    const spacedBox = growBox(box, spacing);
    return (
      getTilePaths(box).every((tilePath) => boxesByTile.has(tilePath)) &&
      !getTilePaths(spacedBox).some((tilePath) =>
        boxesByTile.get(tilePath)?.some((other) => doBoxesOverlap(spacedBox, other)),
      )
    );
  };

  reservedBoxes.forEach(occupyBox);
  for (const label of labels) {
    const positions = positionsByText.get(label.text) ?? [];
    if (positions.some((other) => getPointDistance(other, label.position) < REPEAT_DISTANCE)) {
      continue;
    }
    const placement = getPlacements(label).find(({ boxes }) =>
      boxes.every((box) => isAvailable(box, label.style.spacing)),
    );
    if (placement) {
      positionsByText.set(label.text, [...positions, label.position]);
      placement.boxes.forEach(occupyBox);
      for (const tilePath of new Set(placement.boxes.flatMap(getTilePaths))) {
        labelsByTile.get(tilePath)?.push({ ...label, textCenter: placement.textCenter });
      }
    }
  }
  return labelsByTile;
}
