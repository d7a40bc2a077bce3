import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type Details, type Region } from 'react-native-maps';

import type { MapViewProps } from '@/adapters/map';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/mapTiles';
import { areCamerasEqual, type Camera, type Size } from '@/domain/mercator';

import { toCamera, toGoogleCamera, toRegion } from './region';
import { TileLayers } from './TileLayers';
import type { InstalledTiles } from './useInstalledTiles';
import { useOverlays } from './useOverlays';

const ANIMATION_MILLISECONDS = 450;

type MapSurfaceProps = Omit<MapViewProps, 'initialCamera'> & {
  /** Returns the camera to start from. */
  getCamera: () => Camera;
  size: Size;
  tiles: InstalledTiles;
  /** The native view no longer matches its children and has to be replaced. */
  onStale: () => void;
};

/** One native map view, with one set of tiles for its whole life. */
export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { ref, getCamera, size, tiles, isInteractive, onCameraSettled, onPress, onStale } = props;
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(getCamera);
  const settledCameraRef = useRef<Camera | undefined>(initialCamera);
  const touchRef = useRef({ isAfterLastMove: false, hasHitMarker: false });
  const { elements, mountOrder } = useOverlays(props.markers, props.polylines);
  /** Undefined until the map is ready. */
  const mountOrderAtReadyRef = useRef<typeof mountOrder>(undefined);

  function moveCamera(camera: Camera, isAnimated: boolean): void {
    touchRef.current.isAfterLastMove = false;
    // After an animation that goes nowhere, Apple Maps would swallow the next region event.
    if (settledCameraRef.current && areCamerasEqual(settledCameraRef.current, camera)) {
      onCameraSettled({ camera, isGesture: false });
      return;
    }
    settledCameraRef.current = undefined;
    const duration = isAnimated ? ANIMATION_MILLISECONDS : 0;
    if (Platform.OS === 'ios') {
      mapRef.current?.animateToRegion(toRegion(camera, size), duration);
    } else if (isAnimated) {
      mapRef.current?.animateCamera(toGoogleCamera(camera), { duration });
    } else {
      mapRef.current?.setCamera(toGoogleCamera(camera));
    }
  }

  useImperativeHandle(ref, () => ({
    setCamera: (camera, { isAnimated }) => {
      if (mountOrderAtReadyRef.current) {
        moveCamera(camera, isAnimated);
      }
    },
  }));

  function handleMapReady(): void {
    // Android is ready again after its screen was covered, and then restores the children that it
    // had at that time, even those removed since.
    if (mountOrderAtReadyRef.current && mountOrderAtReadyRef.current !== mountOrder) {
      onStale();
      return;
    }
    mountOrderAtReadyRef.current = mountOrder;
    moveCamera(getCamera(), false);
  }

  function handleRegionChangeComplete(region: Region, details: Details): void {
    if (!mountOrderAtReadyRef.current || region.longitudeDelta <= 0) {
      return;
    }
    // Apple Maps never sets `isGesture`.
    const isGesture =
      Platform.OS === 'ios' ? touchRef.current.isAfterLastMove : details.isGesture === true;
    settledCameraRef.current = toCamera(region, size);
    onCameraSettled({ camera: settledCameraRef.current, isGesture });
  }

  const platformProps =
    Platform.OS === 'ios'
      ? { initialRegion: toRegion(initialCamera, size) }
      : {
          initialCamera: toGoogleCamera(initialCamera),
          mapType: tiles.directoryUri ? ('none' as const) : ('standard' as const),
          minZoomLevel: MIN_ZOOM,
          maxZoomLevel: MAX_ZOOM,
        };

  return (
    <View
      testID="map-surface"
      style={StyleSheet.absoluteFill}
      onTouchStart={() => {
        touchRef.current = { isAfterLastMove: true, hasHitMarker: false };
      }}
    >
      <MapView
        {...platformProps}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={tiles.colorScheme}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={handleRegionChangeComplete}
        // Apple Maps also reports a tap on a marker as a tap on the map.
        onMarkerPress={() => {
          touchRef.current.hasHitMarker = true;
        }}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press' && !touchRef.current.hasHitMarker) {
            onPress?.();
          }
        }}
      >
        <TileLayers {...tiles} />
        {elements}
      </MapView>
    </View>
  );
}
