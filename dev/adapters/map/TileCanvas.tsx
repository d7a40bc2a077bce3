import { useLayoutEffect, useReducer, useRef, type ReactElement } from 'react';

import manifest from '@assets/map/manifest.json';

import {
  findBundledTile,
  MAP_BACKGROUNDS,
  MIN_ZOOM,
  STREET_ZOOM,
  TILE_PIXELS,
} from '@/domain/mapTiles';
import {
  clampValue,
  formatTilePath,
  getAncestorTile,
  getTilesInBounds,
  getVisibleBounds,
  projectCoordinate,
  TILE_POINTS,
  type Camera,
  type Size,
  type TileAddress,
} from '@/domain/mercator';
import type { ColorScheme } from '@/themes';

/** Switches to the next tile zoom a little early, before labels have doubled in size. */
const TILE_ZOOM_BIAS = 0.25;

type TileCanvasProps = { camera: Camera; size: Size; colorScheme: ColorScheme };

const images = new Map<string, HTMLImageElement>();

function getTileUrl(colorScheme: ColorScheme, tile: TileAddress): string {
  return `/tiles/${colorScheme}/${formatTilePath(tile)}.webp?version=${manifest.version}`;
}

function requestImage(url: string): HTMLImageElement {
  let image = images.get(url);
  if (!image) {
    image = new Image();
    image.src = url;
    images.set(url, image);
  }
  return image;
}

/** Returns `tile`, or else its nearest ancestor, whose image has loaded. */
function findLoadedTile(
  colorScheme: ColorScheme,
  tile: TileAddress,
): { source: TileAddress; image: HTMLImageElement } | undefined {
  for (let zoom = tile.zoom; zoom >= MIN_ZOOM; zoom -= 1) {
    const source = getAncestorTile(tile, zoom);
    const image = images.get(getTileUrl(colorScheme, source));
    if (image?.complete && image.naturalWidth > 0) {
      return { source, image };
    }
  }
  return undefined;
}

function drawTiles(
  context: CanvasRenderingContext2D,
  { camera, size, colorScheme }: TileCanvasProps,
  onImageLoad: () => void,
): void {
  const zoom = clampValue(Math.floor(camera.zoom + TILE_ZOOM_BIAS), MIN_ZOOM, STREET_ZOOM);
  const center = projectCoordinate(camera.center, camera.zoom);
  const tileSize = TILE_POINTS * 2 ** (camera.zoom - zoom);
  // Whole device pixels leave no seam between tiles.
  const getLeft = (x: number): number =>
    Math.round((x * tileSize - center.x + size.width / 2) * devicePixelRatio);
  const getTop = (y: number): number =>
    Math.round((y * tileSize - center.y + size.height / 2) * devicePixelRatio);

  for (const tile of getTilesInBounds(getVisibleBounds(camera, size), zoom)) {
    const bundledTile = findBundledTile(manifest.tiles, tile);
    if (bundledTile) {
      const image = requestImage(getTileUrl(colorScheme, bundledTile));
      if (!image.complete) {
        image.addEventListener('load', onImageLoad, { once: true });
      }
    }
    const [left, top] = [getLeft(tile.x), getTop(tile.y)];
    const area = [left, top, getLeft(tile.x + 1) - left, getTop(tile.y + 1) - top] as const;
    const loaded = findLoadedTile(colorScheme, tile);
    if (loaded) {
      const divisor = 2 ** (zoom - loaded.source.zoom);
      const cropSize = TILE_PIXELS / divisor;
      const [cropX, cropY] = [(tile.x % divisor) * cropSize, (tile.y % divisor) * cropSize];
      context.drawImage(loaded.image, cropX, cropY, cropSize, cropSize, ...area);
    } else {
      context.fillStyle = MAP_BACKGROUNDS[colorScheme][bundledTile ? 'land' : 'water'];
      context.fillRect(...area);
    }
  }
}

export function TileCanvas({ camera, size, colorScheme }: TileCanvasProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [loadCount, countLoad] = useReducer((count: number) => count + 1, 0);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context) {
      drawTiles(context, { camera, size, colorScheme }, countLoad);
    }
  }, [camera, size, colorScheme, loadCount]);

  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      width={Math.round(size.width * devicePixelRatio)}
      height={Math.round(size.height * devicePixelRatio)}
      style={{ position: 'absolute', ...size }}
    />
  );
}
