import type { Coordinate } from '@/domain/geo';
import type { EdgePadding } from '@/domain/mercator';

export type PinStatus = 'open' | 'closed' | 'unknown';

export type MapMarkerAppearance =
  | { kind: 'library'; status: PinStatus; isSelected?: boolean; label?: string }
  | { kind: 'cluster'; count: number; hasOpenLibrary?: boolean }
  | { kind: 'userLocation' }
  | { kind: 'searchedPoint'; label?: string }
  | { kind: 'courseStop'; number: number; isLibrary: boolean }
  | { kind: 'legLabel'; text: string };

export type MapMarker = MapMarkerAppearance & {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  onPress?: () => void;
};

export type MapPolyline = { id: string; coordinates: Coordinate[]; isDashed?: boolean };

/** What the part of the map inside the padding shows. */
export type MapTarget =
  { center: Coordinate; zoom: number } | { coordinates: Coordinate[]; maxZoom?: number };

export type MapMoveOptions = {
  /** Replaces the `padding` prop for this move, for example while a sheet is still animating. */
  padding?: Partial<EdgePadding>;
  isAnimated?: boolean;
};

export type MapCanvasHandle = {
  /** Without `zoom`, keeps the current zoom. */
  moveTo: (target: { center: Coordinate; zoom?: number }, options?: MapMoveOptions) => void;
  fitCoordinates: (
    coordinates: Coordinate[],
    options?: MapMoveOptions & { maxZoom?: number },
  ) => void;
};
