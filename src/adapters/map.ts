import type { ComponentType, ReactElement, Ref } from 'react';

import type { Coordinate } from '@/domain/geo';
import type { Camera, Point, Size } from '@/domain/mercator';
import type { ColorScheme } from '@/themes/palettes';

export type MapViewMarker = {
  id: string;
  coordinate: Coordinate;
  content: ReactElement;
  /** Changes whenever `content` looks different: Android draws a marker from a cached bitmap. */
  appearanceKey: string;
  size: Size;
  /** The point that lies on `coordinate`, in points from the top left corner of `content`. */
  anchor: Point;
  zIndex: number;
  /** A marker without one is hidden from screen readers. */
  accessibilityLabel?: string;
  onPress?: () => void;
};

/** The dash and gap lengths of a dashed polyline, in points. */
export const DASH_PATTERN = [8, 6];

export type MapViewPolyline = {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDashed: boolean;
};

export type CameraSettledEvent = {
  camera: Camera;
  /** True after a pan or zoom by the user, false after a programmatic move. */
  isGesture: boolean;
};

export type MapViewHandle = {
  setCamera: (camera: Camera, options: { isAnimated: boolean }) => void;
};

export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  colorScheme: ColorScheme;
  /** Read once, at mount. The view keeps its camera when `colorScheme` or its size changes. */
  initialCamera: Camera;
  markers: MapViewMarker[];
  polylines: MapViewPolyline[];
  isInteractive: boolean;
  onCameraSettled: (event: CameraSettledEvent) => void;
  /** A tap that hits no marker. */
  onPress?: () => void;
};

/** Fills its parent with the bundled tiles. Screens use it through `MapCanvas`. */
export type MapViewComponent = ComponentType<MapViewProps>;
