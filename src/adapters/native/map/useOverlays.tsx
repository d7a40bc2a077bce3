import { cloneElement, useState, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { DASH_PATTERN, type MapViewMarker, type MapViewPolyline } from '@/adapters/map';

import { EMPTY_MOUNT_ORDER, updateMountOrder, type MountOrder, type Overlay } from './mountOrder';
import { NativeMarker } from './NativeMarker';
import { toLatLng } from './region';
import { TOP_TILE_Z_INDEX } from './TileLayers';

const POLYLINE_Z_INDEX = TOP_TILE_Z_INDEX + 1;
const LOWEST_MARKER_Z_INDEX = POLYLINE_Z_INDEX + 1;

type RenderedOverlay = Overlay & { element: ReactElement };

function renderPolyline(polyline: MapViewPolyline): RenderedOverlay {
  const { id, coordinates, color, width, isDashed } = polyline;
  // Android takes the pattern in pixels, draws dots when the cap is round, and never clears it.
  const patternScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  const element = (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap={isDashed ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={isDashed ? DASH_PATTERN.map((length) => length * patternScale) : undefined}
      zIndex={POLYLINE_Z_INDEX}
    />
  );
  return { identity: `polyline ${id} ${isDashed}`, zIndex: POLYLINE_Z_INDEX, element };
}

function renderMarker(marker: MapViewMarker): RenderedOverlay {
  const zIndex = LOWEST_MARKER_Z_INDEX + marker.zIndex;
  const element = <NativeMarker marker={marker} zIndex={zIndex} />;
  return { identity: `marker ${marker.id} ${marker.appearanceKey}`, zIndex, element };
}

/** Returns the map's children. `mountOrder` changes whenever one is added or removed. */
export function useOverlays(
  markers: MapViewMarker[],
  polylines: MapViewPolyline[],
): { elements: ReactElement[]; mountOrder: MountOrder } {
  const overlays = [...polylines.map(renderPolyline), ...markers.map(renderMarker)];
  const [previousOrder, setPreviousOrder] = useState(EMPTY_MOUNT_ORDER);
  const mountOrder = updateMountOrder(previousOrder, overlays);
  if (mountOrder !== previousOrder) {
    setPreviousOrder(mountOrder);
  }
  const elementsByIdentity = new Map(overlays.map(({ identity, element }) => [identity, element]));
  const elements = mountOrder.entries.flatMap(({ identity, key }) => {
    const element = elementsByIdentity.get(identity);
    return element ? [cloneElement(element, { key })] : [];
  });
  return { elements, mountOrder };
}
