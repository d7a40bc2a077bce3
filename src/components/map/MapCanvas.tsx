import { useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useAdapters } from '@/adapters/context';
import type { CameraSettledEvent } from '@/adapters/map';
import { MAP_BACKGROUNDS } from '@/domain/mapTiles';
import type { EdgePadding } from '@/domain/mercator';
import { createThemedStyles, useTheme } from '@/themes';

import { completePadding } from './cameraTarget';
import { createViewMarkers } from './createViewMarkers';
import { MapAttribution } from './MapAttribution';
import type { MapCanvasHandle, MapMarker, MapPolyline, MapTarget } from './types';
import { useMapCamera } from './useMapCamera';

const POLYLINE_WIDTH = 4;

export type MapCanvasProps = {
  ref?: Ref<MapCanvasHandle>;
  /** Read once, at mount. */
  initialTarget: MapTarget;
  /** The edges that bars and sheets cover. Every center is that of the area inside them. */
  padding?: Partial<EdgePadding>;
  markers?: MapMarker[];
  polylines?: MapPolyline[];
  isInteractive?: boolean;
  /** The top edge of a draggable sheet, which the attribution stays above. */
  sheetTop?: SharedValue<number>;
  onCameraSettled?: (event: CameraSettledEvent) => void;
  /** A tap that hits no marker. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function MapCanvas({
  ref,
  initialTarget,
  padding: partialPadding,
  markers,
  polylines,
  isInteractive = true,
  sheetTop,
  onCameraSettled,
  onPress,
  style,
}: MapCanvasProps): ReactElement {
  const { MapView } = useAdapters();
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const padding = completePadding(partialPadding);
  const { mapViewRef, initialCamera, handleLayout, handleCameraSettled } = useMapCamera({
    ref,
    initialTarget,
    padding,
    onCameraSettled,
  });
  const viewMarkers = useMemo(() => createViewMarkers(markers ?? []), [markers]);
  const viewPolylines = useMemo(
    () =>
      (polylines ?? []).map(({ id, coordinates, isDashed = false }) => ({
        id,
        coordinates,
        isDashed,
        color: colors.primary,
        width: POLYLINE_WIDTH,
      })),
    [polylines, colors.primary],
  );

  return (
    <View
      testID="map-canvas"
      style={[styles.container, style ?? styles.filled]}
      onLayout={handleLayout}
    >
      <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
        <MapView
          ref={mapViewRef}
          colorScheme={scheme}
          initialCamera={initialCamera}
          markers={viewMarkers}
          polylines={viewPolylines}
          isInteractive={isInteractive}
          onCameraSettled={handleCameraSettled}
          onPress={onPress}
        />
      </View>
      <MapAttribution padding={padding} sheetTop={sheetTop} />
    </View>
  );
}

const useStyles = createThemedStyles(({ scheme }) => ({
  container: { overflow: 'hidden', backgroundColor: MAP_BACKGROUNDS[scheme].land },
  filled: { flex: 1 },
  inert: { pointerEvents: 'none' },
}));
