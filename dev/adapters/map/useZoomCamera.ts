import { select } from 'd3-selection';
import 'd3-transition';
import { zoom, zoomIdentity, type D3ZoomEvent, type ZoomTransform } from 'd3-zoom';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';

import type { MapViewProps } from '@/adapters/map';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/mapTiles';
import {
  areCamerasEqual,
  projectCoordinate,
  unprojectPoint,
  type Camera,
  type Size,
} from '@/domain/mercator';

const ANIMATION_MILLISECONDS = 450;
const CLICK_TOLERANCE_PIXELS = 4;

type ZoomEvent = D3ZoomEvent<HTMLDivElement, unknown>;
type Viewport = { camera: Camera; size: Size; isSettled: boolean };

function toTransform(camera: Camera, { width, height }: Size): ZoomTransform {
  const { x, y } = projectCoordinate(camera.center, camera.zoom);
  return zoomIdentity.translate(width / 2 - x, height / 2 - y).scale(2 ** camera.zoom);
}

function toCamera(transform: ZoomTransform, { width, height }: Size): Camera {
  const [x, y] = transform.invert([width / 2, height / 2]);
  return { center: unprojectPoint({ x, y }, 0), zoom: Math.log2(transform.k) };
}

/** Pans and zooms with the mouse, the wheel and touch on `elementRef`, and serves `props.ref`. */
export function useZoomCamera(
  elementRef: RefObject<HTMLDivElement | null>,
  props: MapViewProps,
): Viewport {
  const [initialCamera] = useState(props.initialCamera);
  const [viewport, setViewport] = useState<Viewport>({
    camera: initialCamera,
    size: { width: 0, height: 0 },
    isSettled: true,
  });
  const moveRef = useRef<(camera: Camera, isAnimated: boolean) => void>(undefined);
  const reportSettled = useEffectEvent(props.onCameraSettled);

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) {
      return;
    }
    const selection = select(element);
    let size: Size = { width: element.clientWidth, height: element.clientHeight };
    let camera = initialCamera;
    let cameraAtStart = camera;
    /** Where a programmatic move is heading. */
    let destination: Camera | undefined;
    let isReplacingMove = false;

    const behavior = zoom<HTMLDivElement, unknown>()
      .scaleExtent([2 ** MIN_ZOOM, 2 ** MAX_ZOOM])
      .clickDistance(CLICK_TOLERANCE_PIXELS)
      .on('start', () => {
        cameraAtStart = camera;
      })
      .on('zoom', (event: ZoomEvent) => {
        camera = toCamera(event.transform, size);
        if (event.sourceEvent) {
          destination = undefined;
        }
        setViewport({ camera, size, isSettled: false });
      })
      .on('end', () => {
        if (isReplacingMove) {
          return;
        }
        const isGesture = destination === undefined;
        destination = undefined;
        setViewport({ camera, size, isSettled: true });
        // A click also starts and ends a gesture.
        if (!isGesture || !areCamerasEqual(camera, cameraAtStart)) {
          reportSettled({ camera, isGesture });
        }
      });
    selection.call(behavior);

    function moveCamera(nextCamera: Camera, isAnimated: boolean): void {
      isReplacingMove = true;
      selection.interrupt();
      isReplacingMove = false;
      destination = nextCamera;
      const transform = toTransform(nextCamera, size);
      // d3 interpolates by the view's width, which is zero on a hidden screen.
      if (isAnimated && element?.clientWidth) {
        setViewport({ camera, size, isSettled: false });
        selection.transition().duration(ANIMATION_MILLISECONDS).call(behavior.transform, transform);
      } else {
        selection.call(behavior.transform, transform);
      }
    }
    moveRef.current = moveCamera;
    moveCamera(camera, false);

    const observer = new ResizeObserver(() => {
      const { clientWidth: width, clientHeight: height } = element;
      if (width > 0 && height > 0 && (width !== size.width || height !== size.height)) {
        size = { width, height };
        moveCamera(destination ?? camera, false);
      }
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      behavior.on('zoom end', null);
      selection.interrupt().on('.zoom', null);
    };
  }, [elementRef, initialCamera]);

  useImperativeHandle(props.ref, () => ({
    setCamera: (camera, { isAnimated }) => moveRef.current?.(camera, isAnimated),
  }));

  return viewport;
}
