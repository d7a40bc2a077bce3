import { Platform } from 'react-native';
import type { Camera as GoogleCamera, LatLng, Region } from 'react-native-maps';

import type { Coordinate } from '@/domain/geo';
import {
  fitCamera,
  getVisibleBounds,
  TILE_POINTS,
  type Camera,
  type Size,
} from '@/domain/mercator';

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Google Maps uses the same zoom scale as `Camera`. */
export function toGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Apple Maps has no zoom level, only a region. */
export function toRegion(camera: Camera, size: Size): Region {
  const { south, west, north, east } = getVisibleBounds(camera, size);
  return { ...toLatLng(camera.center), latitudeDelta: north - south, longitudeDelta: east - west };
}

export function toCamera(region: Region, size: Size): Camera {
  const { latitude, longitude: lng, latitudeDelta, longitudeDelta } = region;
  const zoom = Math.log2((360 * size.width) / (TILE_POINTS * longitudeDelta));
  if (Platform.OS === 'ios') {
    return { center: { lat: latitude, lng }, zoom };
  }
  // Android reports the mean of the edges' latitudes, which lies south of the view's center.
  const edges = [-0.5, 0.5].map((side) => ({ lat: latitude + side * latitudeDelta, lng }));
  return { center: fitCamera(edges, size).center, zoom };
}
