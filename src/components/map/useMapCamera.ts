import { useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import manifest from '@assets/map/manifest.json';

import type { CameraSettledEvent, MapViewHandle } from '@/adapters/map';
import { SEOUL_CENTER } from '@/domain/geo';
import { COUNTRY_MAX_ZOOM } from '@/domain/mapTiles';
import { areCamerasEqual, type Camera, type EdgePadding, type Size } from '@/domain/mercator';

import {
  completePadding,
  constrainCamera,
  getSharpZoomLimit,
  resolveTarget,
  toFullCamera,
  toPaddedCamera,
} from './cameraTarget';
import type { MapCanvasHandle, MapMoveOptions, MapTarget } from './types';

type MapCameraOptions = {
  ref?: Ref<MapCanvasHandle>;
  initialTarget: MapTarget;
  padding: EdgePadding;
  onCameraSettled?: (event: CameraSettledEvent) => void;
};

type MapCamera = {
  mapViewRef: RefObject<MapViewHandle | null>;
  initialCamera: Camera;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleCameraSettled: (event: CameraSettledEvent) => void;
};

const FALLBACK_TARGET: MapTarget = { center: SEOUL_CENTER, zoom: COUNTRY_MAX_ZOOM };

function isEmptyTarget(target: MapTarget): boolean {
  return 'coordinates' in target && target.coordinates.length === 0;
}

function limitToSharpZoom({ center, zoom }: Camera): Camera {
  return { center, zoom: Math.min(zoom, getSharpZoomLimit(manifest.tiles, center)) };
}

/** Translates between a screen's padded targets and the adapter's full-view camera. */
export function useMapCamera(options: MapCameraOptions): MapCamera {
  const { ref, padding, onCameraSettled } = options;
  const mapViewRef = useRef<MapViewHandle>(null);
  const isMotionReduced = useReducedMotion();
  // The window stands in for the view's size until the first layout.
  const windowSize = useWindowDimensions();
  const sizeRef = useRef<Size>(windowSize);

  const [initial] = useState(() => {
    const target = isEmptyTarget(options.initialTarget) ? FALLBACK_TARGET : options.initialTarget;
    const camera = limitToSharpZoom(resolveTarget(target, windowSize, padding));
    return { target, camera: toFullCamera(camera, padding) };
  });
  const cameraRef = useRef(initial.camera);
  /** The last programmatic target, until the user moves the map. */
  const targetRef = useRef<MapTarget | undefined>(initial.target);
  /** The padding that the last move gave in place of the prop. */
  const movePaddingRef = useRef<EdgePadding | undefined>(undefined);

  function setCamera(camera: Camera, isAnimated: boolean): void {
    cameraRef.current = camera;
    mapViewRef.current?.setCamera(camera, { isAnimated: isAnimated && !isMotionReduced });
  }

  function showTarget(target: MapTarget, moveOptions: MapMoveOptions = {}): void {
    targetRef.current = target;
    movePaddingRef.current = moveOptions.padding && completePadding(moveOptions.padding);
    const movePadding = movePaddingRef.current ?? padding;
    const camera = limitToSharpZoom(resolveTarget(target, sizeRef.current, movePadding));
    setCamera(toFullCamera(camera, movePadding), moveOptions.isAnimated ?? true);
  }

  useImperativeHandle(ref, () => ({
    moveTo: ({ center, zoom = cameraRef.current.zoom }, moveOptions) =>
      showTarget({ center, zoom }, moveOptions),
    fitCoordinates: (coordinates, fitOptions) => {
      if (coordinates.length > 0) {
        showTarget({ coordinates, maxZoom: fitOptions?.maxZoom }, fitOptions);
      }
    },
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isHidden = layout.width === 0 || layout.height === 0;
    const { width, height } = sizeRef.current;
    if (isHidden || (layout.width === width && layout.height === height)) {
      return;
    }
    sizeRef.current = layout;
    if (targetRef.current) {
      showTarget(targetRef.current, { padding: movePaddingRef.current, isAnimated: false });
    }
  }

  function handleCameraSettled({ camera, isGesture }: CameraSettledEvent): void {
    cameraRef.current = camera;
    if (isGesture) {
      targetRef.current = undefined;
      movePaddingRef.current = undefined;
    }
    const paddedCamera = toPaddedCamera(camera, movePaddingRef.current ?? padding);
    const allowedCamera = constrainCamera(paddedCamera);
    onCameraSettled?.({ camera: allowedCamera, isGesture });
    // Apple Maps has no hard limit in our zoom scale, so the map springs back instead.
    if (isGesture && !areCamerasEqual(paddedCamera, allowedCamera)) {
      setCamera(toFullCamera(allowedCamera, padding), true);
    }
  }

  return { mapViewRef, initialCamera: initial.camera, handleLayout, handleCameraSettled };
}
