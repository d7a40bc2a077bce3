import type { SKRSContext2D } from '@napi-rs/canvas';

import { TILE_POINTS, type TileAddress } from '../../src/domain/mercator';
import {
  getLatinFontSize,
  getTextHeight,
  LINE_HEIGHT,
  setFont,
  SYMBOL_PITCH,
  SYMBOL_RADIUS,
  type LabelSymbol,
  type PlacedLabel,
} from './labelLayout';
import type { Palette } from './palette';

const TEXT_HALO_WIDTH = 2.4;
const SYMBOL_HALO_WIDTH = 1.6;

function drawText(context: SKRSContext2D, text: string, y: number, color: string): void {
  context.fillStyle = color;
  context.strokeText(text, 0, y);
  context.fillText(text, 0, y);
}

function drawDisc(context: SKRSContext2D, x: number, radius: number, color: string): void {
  context.beginPath();
  context.arc(x, 0, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.stroke();
  context.fill();
}

function drawSymbol(context: SKRSContext2D, symbol: LabelSymbol, color: string): void {
  context.lineWidth = SYMBOL_HALO_WIDTH;
  if (symbol.type === 'station') {
    symbol.colors.forEach((lineColor, index) => {
      const x = (index - (symbol.colors.length - 1) / 2) * SYMBOL_PITCH;
      drawDisc(context, x, SYMBOL_RADIUS, lineColor);
    });
  } else if (symbol.type === 'peak') {
    context.beginPath();
    context.moveTo(0, -SYMBOL_RADIUS);
    context.lineTo(SYMBOL_RADIUS, SYMBOL_RADIUS * 0.7);
    context.lineTo(-SYMBOL_RADIUS, SYMBOL_RADIUS * 0.7);
    context.fillStyle = color;
    context.fill();
  } else {
    drawDisc(context, 0, SYMBOL_RADIUS / 2, color);
  }
}

/** `context` is scaled to points, with its origin at the tile's. */
export function drawLabels(
  context: SKRSContext2D,
  tile: TileAddress,
  labels: PlacedLabel[],
  palette: Palette,
): void {
  const origin = { x: tile.x * TILE_POINTS, y: tile.y * TILE_POINTS };
  context.strokeStyle = palette.halo;
  context.lineJoin = 'round';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  for (const label of labels) {
    const { style, symbol, position, textCenter, latinText } = label;
    if (symbol) {
      context.save();
      context.translate(position.x - origin.x, position.y - origin.y);
      context.strokeStyle = symbol.type === 'station' ? palette.stationRing : palette.halo;
      drawSymbol(context, symbol, palette[style.color]);
      context.restore();
    }
    context.save();
    context.translate(textCenter.x - origin.x, textCenter.y - origin.y);
    context.rotate(label.angle ?? 0);
    context.lineWidth = TEXT_HALO_WIDTH;
    const halfHeight = getTextHeight(label) / 2;
    if (latinText) {
      const fontSize = getLatinFontSize(style);
      setFont(context, fontSize, 'Medium');
      drawText(context, latinText, halfHeight - (fontSize * LINE_HEIGHT) / 2, palette.mutedText);
    }
    setFont(context, style.fontSize, style.weight);
    const y = (style.fontSize * LINE_HEIGHT) / 2 - halfHeight;
    drawText(context, label.text, y, palette[style.color]);
    context.restore();
  }
}
