import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Polygon, UrlTile } from 'react-native-maps';

import { COUNTRY_MAX_ZOOM, MAP_BACKGROUNDS, STREET_ZOOM, TILE_PIXELS } from '@/domain/mapTiles';

import type { InstalledTiles } from './useInstalledTiles';

/** The sea polygon is at 0: Android ignores a polygon's `zIndex`. */
export const TOP_TILE_Z_INDEX = 2;

/** Any value but 0, with which both platforms try to touch each file that they read. */
const TILE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

const SEA_OUTLINE = [
  { latitude: 0, longitude: 90 },
  { latitude: 0, longitude: 170 },
  { latitude: 65, longitude: 170 },
  { latitude: 65, longitude: 90 },
];

export function TileLayers({ colorScheme, directoryUri }: InstalledTiles): ReactElement | null {
  if (directoryUri === undefined) {
    return null;
  }
  // In offline mode `UrlTile` reads only `tileCachePath`, and enlarges an ancestor of a missing tile.
  const tileProps = {
    urlTemplate: `${directoryUri}/{z}/{x}/{y}`,
    tileCachePath: directoryUri,
    tileCacheMaxAge: TILE_MAX_AGE_SECONDS,
    offlineMode: true,
    tileSize: TILE_PIXELS,
  };
  if (Platform.OS === 'ios') {
    return <UrlTile {...tileProps} maximumNativeZ={STREET_ZOOM} shouldReplaceMapContent />;
  }
  // Android looks only 3 levels up for an ancestor, but enlarges `maximumNativeZ` without limit.
  // The country layer therefore shows through above zoom 14 where there are no street tiles.
  return (
    <>
      <Polygon
        coordinates={SEA_OUTLINE}
        fillColor={MAP_BACKGROUNDS[colorScheme].water}
        strokeColor={MAP_BACKGROUNDS[colorScheme].water}
      />
      <UrlTile {...tileProps} maximumNativeZ={COUNTRY_MAX_ZOOM} zIndex={TOP_TILE_Z_INDEX - 1} />
      <UrlTile {...tileProps} maximumNativeZ={STREET_ZOOM} zIndex={TOP_TILE_Z_INDEX} />
    </>
  );
}
