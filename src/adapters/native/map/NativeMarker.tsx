import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';

import type { MapViewMarker } from '@/adapters/map';

import { toLatLng } from './region';

type NativeMarkerProps = { marker: MapViewMarker; zIndex: number };

/** Remount it when `marker.appearanceKey` changes. */
export function NativeMarker({ marker, zIndex }: NativeMarkerProps): ReactElement {
  const { id, coordinate, size, anchor, accessibilityLabel, onPress, content } = marker;
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker
      ref={markerRef}
      identifier={id}
      coordinate={toLatLng(coordinate)}
      zIndex={zIndex}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: anchor.x / size.width, y: anchor.y / size.height }}
      centerOffset={{ x: size.width / 2 - anchor.x, y: size.height / 2 - anchor.y }}
      tracksViewChanges={false}
      onPress={() => onPress?.()}
    >
      <View
        collapsable={false}
        style={size}
        accessible={accessibilityLabel !== undefined}
        accessibilityElementsHidden={accessibilityLabel === undefined}
        accessibilityLabel={accessibilityLabel}
        accessibilityRole={onPress ? 'button' : 'image'}
        onAccessibilityTap={onPress}
        // Android takes its bitmap before the nested views have their layout.
        onLayout={() => markerRef.current?.redraw()}
      >
        {content}
      </View>
    </Marker>
  );
}
