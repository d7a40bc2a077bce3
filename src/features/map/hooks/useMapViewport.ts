import { type RefObject, useCallback, useRef, useState } from 'react';

import type { CameraSettledEvent } from '@/adapters/map';
import type { MapCanvasHandle } from '@/components/map';
import { type Coordinate, getDistanceMeters } from '@/domain/geo';
import type { Library } from '@/domain/library';
import { type Camera, getMetersPerPoint } from '@/domain/mercator';
import { getNearbyZoom } from '@/domain/pinLayout';
import { useOrigin } from '@/stores/originStore';

import type { MapLayout } from './useMapLayout';

const DEFAULT_FRAMED_COUNT = 3;
/** In points. A smaller offset comes from zooming or an unsteady finger. */
const MIN_PAN_DISTANCE = 40;

export interface MapViewport {
  mapRef: RefObject<MapCanvasHandle | null>;
  /** The camera at the end of the last move. */
  camera: Camera;
  /** True once the user has moved the map since it last framed the origin. */
  isExploring: boolean;
  /** True once the map has left the point from which the list is sorted. */
  isAwayFromOrigin: boolean;
  handleCameraSettled: (event: CameraSettledEvent) => void;
  /** Centers the map on a new origin, zoomed to show its nearest `libraryCount` libraries. */
  frameOrigin: (origin: Coordinate, libraryCount?: number) => void;
  /** Moves the map and leaves the origin where it is. Without `zoom`, keeps the current zoom. */
  exploreAt: (center: Coordinate, zoom?: number) => void;
}

export function useMapViewport(layout: MapLayout, libraries: Library[]): MapViewport {
  const origin = useOrigin();
  const mapRef = useRef<MapCanvasHandle>(null);

  function getFramingCamera({ lat, lng }: Coordinate, count = DEFAULT_FRAMED_COUNT): Camera {
    const center = { lat, lng };
    return { center, zoom: getNearbyZoom(center, libraries, { size: layout.visibleSize, count }) };
  }

  const [camera, setCamera] = useState(() => getFramingCamera(origin));
  const [isExploring, setIsExploring] = useState(false);

  const handleCameraSettled = useCallback((event: CameraSettledEvent) => {
    setCamera(event.camera);
    if (event.isGesture) setIsExploring(true);
  }, []);

  const exploreAt = useCallback((center: Coordinate, zoom?: number) => {
    setIsExploring(true);
    mapRef.current?.moveTo({ center, zoom });
  }, []);

  function frameOrigin(nextOrigin: Coordinate, libraryCount?: number): void {
    const nextCamera = getFramingCamera(nextOrigin, libraryCount);
    setIsExploring(false);
    // The destination's pins are then ready when the animation arrives.
    setCamera(nextCamera);
    mapRef.current?.moveTo(nextCamera, { padding: layout.padding });
  }

  const panDistance =
    getDistanceMeters(camera.center, origin) / getMetersPerPoint(origin.lat, camera.zoom);
  return {
    mapRef,
    camera,
    isExploring,
    isAwayFromOrigin: isExploring && panDistance > MIN_PAN_DISTANCE,
    handleCameraSettled,
    frameOrigin,
    exploreAt,
  };
}
