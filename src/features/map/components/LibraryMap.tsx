import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MapCanvas, type MapCanvasProps } from '@/components/map';

import { type MapMarkerOptions, useMapMarkers } from '../hooks/useMapMarkers';

type LibraryMapProps = MapMarkerOptions &
  Pick<MapCanvasProps, 'ref' | 'padding' | 'sheetTop' | 'onCameraSettled'>;

/** A component of its own, so that a library opening or closing does not re-render the screen. */
export const LibraryMap = memo(function LibraryMap({
  ref,
  padding,
  sheetTop,
  onCameraSettled,
  ...markerOptions
}: LibraryMapProps): ReactElement {
  return (
    <MapCanvas
      ref={ref}
      initialTarget={markerOptions.camera}
      markers={useMapMarkers(markerOptions)}
      padding={padding}
      sheetTop={sheetTop}
      style={StyleSheet.absoluteFill}
      onCameraSettled={onCameraSettled}
    />
  );
});
