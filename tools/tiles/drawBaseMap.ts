import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { doBoxesOverlap } from '../../src/domain/box';
import { TILE_POINTS, type Point, type TileAddress } from '../../src/domain/mercator';
import { getGroundLayers, getSurfaceLayers, type StyleLayer } from './baseMapStyle';
import { getBoundingBox, getPointDistance, getTileBox, type Shape } from './geometry';
import type { LandMask } from './landMask';
import type { Palette } from './palette';
import type { Feature } from './vectorSource';

/** Vertices closer together than this many points are merged. */
const MIN_VERTEX_SPACING = 0.3;
/** Smaller polygons are specks that cost bytes and show nothing. */
const MIN_POLYGON_POINTS = 6;
const PROVINCE_BOUNDARY_MAX_ZOOM = 10;

function createPath(shapes: Shape[], tile: TileAddress): Path2D {
  const scale = 2 ** tile.zoom;
  const path = new Path2D();
  for (const points of shapes.flatMap((shape) => shape.paths)) {
    let previous: Point | undefined;
    points.forEach(({ x, y }, index) => {
      const point = { x: x * scale - tile.x * TILE_POINTS, y: y * scale - tile.y * TILE_POINTS };
      if (previous === undefined) {
        path.moveTo(point.x, point.y);
        previous = point;
      } else if (
        index === points.length - 1 ||
        getPointDistance(previous, point) >= MIN_VERTEX_SPACING
      ) {
        path.lineTo(point.x, point.y);
        previous = point;
      }
    });
  }
  return path;
}

function removeSpecks({ paths, box }: Shape, zoom: number): Shape {
  const isLargeEnough = (ring: Point[]): boolean => {
    const { left, top, right, bottom } = getBoundingBox(ring);
    return Math.max(right - left, bottom - top) * 2 ** zoom >= MIN_POLYGON_POINTS;
  };
  return { paths: paths.filter(isLargeEnough), box };
}

function drawLayers(
  context: SKRSContext2D,
  tile: TileAddress,
  features: Feature[],
  layers: StyleLayer[],
): void {
  for (const { color, width, filter } of layers) {
    const shapes = features.filter(filter);
    if (width === undefined) {
      context.fillStyle = color;
      context.fill(
        createPath(
          shapes.map((shape) => removeSpecks(shape, tile.zoom)),
          tile,
        ),
      );
    } else {
      context.strokeStyle = color;
      context.lineWidth = width;
      context.stroke(createPath(shapes, tile));
    }
  }
}

/** Draws everything but labels. `context` is scaled to points, with its origin at the tile's. */
export function drawBaseMap(
  context: SKRSContext2D,
  tile: TileAddress,
  { landMask, features }: { landMask: LandMask; features: Feature[] },
  palette: Palette,
): void {
  const box = getTileBox(tile, 1);
  const createLandPath = (shapes: Shape[]): Path2D =>
    createPath(
      shapes.filter((shape) => doBoxesOverlap(shape.box, box)),
      tile,
    );
  context.lineCap = 'round';
  context.lineJoin = 'round';

  context.fillStyle = palette.water;
  context.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
  context.fillStyle = palette.neighborLand;
  for (const shape of landMask.neighbors) {
    context.fill(createLandPath([shape]));
  }

  const koreaPath = createLandPath(landMask.korea);
  context.fillStyle = palette.land;
  context.fill(koreaPath);
  context.save();
  context.clip(koreaPath);
  drawLayers(context, tile, features, getGroundLayers(palette, tile.zoom));
  if (tile.zoom <= PROVINCE_BOUNDARY_MAX_ZOOM) {
    const filter = (feature: Feature): boolean => feature.adminLevel === 4;
    drawLayers(context, tile, features, [{ color: palette.boundary, width: 0.6, filter }]);
  }
  context.restore();

  drawLayers(context, tile, features, getSurfaceLayers(palette, tile.zoom));
}
