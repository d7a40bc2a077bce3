import { useImperativeHandle, useReducer, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { MapViewHandle, MapViewProps } from '@/adapters/map';
import type { Size } from '@/domain/mercator';
import { THEMES } from '@/themes/palettes';

import { MapSurface } from './MapSurface';
import { useInstalledTiles } from './useInstalledTiles';

/** Holds the camera while the native view is absent or is being replaced. */
export function NativeMapView({ ref, initialCamera, ...props }: MapViewProps): ReactElement {
  const { colorScheme, onCameraSettled } = props;
  const surfaceRef = useRef<MapViewHandle>(null);
  const cameraRef = useRef(initialCamera);
  const [size, setSize] = useState<Size>();
  const [replacementCount, replaceSurface] = useReducer((count: number) => count + 1, 0);
  const tiles = useInstalledTiles(colorScheme);

  useImperativeHandle(ref, () => ({
    setCamera: (camera, options) => {
      cameraRef.current = camera;
      surfaceRef.current?.setCamera(camera, options);
    },
  }));

  return (
    <View
      testID="map"
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {!tiles && <ActivityIndicator color={THEMES[colorScheme].colors.primary} />}
      {tiles && size && (
        <MapSurface
          {...props}
          // Changing a `UrlTile` in place has crashed Android, so each theme gets a new view.
          key={`${colorScheme} ${replacementCount}`}
          ref={surfaceRef}
          getCamera={() => cameraRef.current}
          size={size}
          tiles={tiles}
          onStale={replaceSurface}
          onCameraSettled={(event) => {
            cameraRef.current = event.camera;
            onCameraSettled(event);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
