import type { Coordinate } from '@/domain/geo';
import {
  findBundledTile,
  COUNTRY_MAX_ZOOM,
  MAP_BOUNDS,
  MAX_ZOOM,
  MIN_ZOOM,
  STREET_ZOOM,
  type TileIndex,
} from '@/domain/mapTiles';
import {
  clampValue,
  fitCamera,
  getTileAt,
  offsetCamera,
  type Camera,
  type EdgePadding,
  type Size,
} from '@/domain/mercator';

import type { MapTarget } from './types';

const DEFAULT_FIT_MAX_ZOOM = 15;
/** Room for a marker, and for the attribution below it, on each side of fitted coordinates. */
const FIT_MARGIN = 48;
const MIN_FIT_SIZE = 48;
/** How far a programmatic move may enlarge tiles that are coarser than street level. */
const MAX_OVERZOOM = 0.5;

export function completePadding(padding: Partial<EdgePadding> = {}): EdgePadding {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  return { top, right, bottom, left };
}

/** Converts the camera of the full view to that of the area inside `padding`. */
export function toPaddedCamera(camera: Camera, { top, right, bottom, left }: EdgePadding): Camera {
  return offsetCamera(camera, { x: (left - right) / 2, y: (top - bottom) / 2 });
}

export function toFullCamera(camera: Camera, { top, right, bottom, left }: EdgePadding): Camera {
  return offsetCamera(camera, { x: (right - left) / 2, y: (bottom - top) / 2 });
}

export function constrainCamera({ center, zoom }: Camera): Camera {
  return {
    center: {
      lat: clampValue(center.lat, MAP_BOUNDS.south, MAP_BOUNDS.north),
      lng: clampValue(center.lng, MAP_BOUNDS.west, MAP_BOUNDS.east),
    },
    zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/** Returns the highest zoom at which the tiles at `coordinate` still look sharp. */
export function getSharpZoomLimit(tileIndex: TileIndex, coordinate: Coordinate): number {
  const tileZoom = findBundledTile(tileIndex, getTileAt(coordinate, STREET_ZOOM))?.zoom ?? 0;
  return tileZoom === STREET_ZOOM ? MAX_ZOOM : Math.max(tileZoom, COUNTRY_MAX_ZOOM) + MAX_OVERZOOM;
}

/** Returns the camera of the area inside `padding` that shows `target`. */
export function resolveTarget(target: MapTarget, size: Size, padding: EdgePadding): Camera {
  if ('center' in target) {
    return constrainCamera(target);
  }
  const { center, zoom } = fitCamera(target.coordinates, {
    width: Math.max(size.width - padding.left - padding.right - 2 * FIT_MARGIN, MIN_FIT_SIZE),
    height: Math.max(size.height - padding.top - padding.bottom - 2 * FIT_MARGIN, MIN_FIT_SIZE),
  });
  return constrainCamera({ center, zoom: Math.min(zoom, target.maxZoom ?? DEFAULT_FIT_MAX_ZOOM) });
}
