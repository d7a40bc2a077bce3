import type { Box } from '../../src/domain/box';
import { TILE_POINTS, type Point, type TileAddress } from '../../src/domain/mercator';

/** Lines or polygon rings in Mercator points at zoom 0, with their bounding box. */
export type Shape = { paths: Point[][]; box: Box };

export function getBoundingBox(points: Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function createShape(paths: Point[][]): Shape {
  return { paths, box: getBoundingBox(paths.flat()) };
}

/** Returns the box of `tile` at zoom 0, grown by `margin` points at the tile's own zoom. */
export function getTileBox({ zoom, x, y }: TileAddress, margin = 0): Box {
  const scale = 2 ** zoom;
  return {
    left: (x * TILE_POINTS - margin) / scale,
    top: (y * TILE_POINTS - margin) / scale,
    right: ((x + 1) * TILE_POINTS + margin) / scale,
    bottom: ((y + 1) * TILE_POINTS + margin) / scale,
  };
}

/** Returns the tiles at `zoom` that overlap `box`, which is in points at zoom 0. */
export function getTilesInBox(box: Box, zoom: number): TileAddress[] {
  const scale = 2 ** zoom / TILE_POINTS;
  const tiles: TileAddress[] = [];
  for (let y = Math.floor(box.top * scale); y < box.bottom * scale; y += 1) {
    for (let x = Math.floor(box.left * scale); x < box.right * scale; x += 1) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}

export function getPointDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
