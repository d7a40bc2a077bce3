import type { MapViewMarker } from '@/adapters/map';

import { getPinGeometry, LibraryPin } from './LibraryPin';
import { BADGE_SIZE, LocationDot, NumberBadge, TextPill } from './MarkerShapes';
import type { MapMarker, MapMarkerAppearance } from './types';

type MarkerVisual = Pick<MapViewMarker, 'content' | 'appearanceKey' | 'size' | 'anchor' | 'zIndex'>;

const Z_INDEXES = { label: 0, point: 1, pin: 2, selectedPin: 3 };

const PILL_HEIGHT = 24;
const NAME_LABEL_WIDTH = 148;
const LEG_LABEL_WIDTH = 96;
/** From the coordinate down to the top of a name label. */
const NAME_LABEL_OFFSETS = { library: 3, searchedPoint: 12 };

const BADGE_FRAME = {
  size: { width: BADGE_SIZE, height: BADGE_SIZE },
  anchor: { x: BADGE_SIZE / 2, y: BADGE_SIZE / 2 },
};

function createVisual(marker: MapMarkerAppearance): MarkerVisual {
  switch (marker.kind) {
    case 'library': {
      const isSelected = marker.isSelected ?? false;
      const { width, height, tipY } = getPinGeometry(isSelected);
      return {
        content: <LibraryPin status={marker.status} isSelected={isSelected} />,
        appearanceKey: `library ${marker.status} ${isSelected}`,
        size: { width, height },
        anchor: { x: width / 2, y: tipY },
        zIndex: isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin,
      };
    }
    case 'cluster': {
      const tone = marker.hasOpenLibrary ? 'open' : 'primary';
      return {
        ...BADGE_FRAME,
        content: <NumberBadge value={marker.count} tone={tone} hasHalo />,
        appearanceKey: `cluster ${marker.count} ${tone}`,
        zIndex: Z_INDEXES.pin,
      };
    }
    case 'courseStop': {
      const tone = marker.isLibrary ? 'primary' : 'ink';
      return {
        ...BADGE_FRAME,
        content: <NumberBadge value={marker.number} tone={tone} hasHalo={false} />,
        appearanceKey: `courseStop ${marker.number} ${tone}`,
        zIndex: Z_INDEXES.pin,
      };
    }
    case 'userLocation':
    case 'searchedPoint':
      return {
        ...BADGE_FRAME,
        content: <LocationDot tone={marker.kind === 'userLocation' ? 'user' : 'primary'} />,
        appearanceKey: marker.kind,
        zIndex: Z_INDEXES.point,
      };
    case 'legLabel':
      return {
        content: <TextPill text={marker.text} isStrong={false} />,
        appearanceKey: `legLabel ${marker.text}`,
        size: { width: LEG_LABEL_WIDTH, height: PILL_HEIGHT },
        anchor: { x: LEG_LABEL_WIDTH / 2, y: PILL_HEIGHT / 2 },
        zIndex: Z_INDEXES.label,
      };
  }
}

/** A name is a marker of its own, so that it neither widens a pin's touch area nor covers a pin. */
function createNameLabels(marker: MapMarker): MapViewMarker[] {
  if (!('label' in marker) || !marker.label) {
    return [];
  }
  return [
    {
      id: `${marker.id} label`,
      coordinate: marker.coordinate,
      content: <TextPill text={marker.label} isStrong />,
      appearanceKey: marker.label,
      size: { width: NAME_LABEL_WIDTH, height: PILL_HEIGHT },
      anchor: { x: NAME_LABEL_WIDTH / 2, y: -NAME_LABEL_OFFSETS[marker.kind] },
      zIndex: Z_INDEXES.label,
    },
  ];
}

export function createViewMarkers(markers: MapMarker[]): MapViewMarker[] {
  return markers.flatMap((marker) => {
    const { id, coordinate, accessibilityLabel, onPress } = marker;
    return [
      { id, coordinate, accessibilityLabel, onPress, ...createVisual(marker) },
      ...createNameLabels(marker),
    ];
  });
}
