import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { CameraSettledEvent, MapViewProps } from '@/adapters/map';

/** A map for Jest: it draws no tiles, lists every marker and settles each move at once. */
export function FakeMapView({ ref, ...props }: MapViewProps): ReactElement {
  const [camera, setCamera] = useState(props.initialCamera);

  function settleCamera(event: CameraSettledEvent): void {
    setCamera(event.camera);
    props.onCameraSettled(event);
  }

  useImperativeHandle(ref, () => ({
    setCamera: (nextCamera) => settleCamera({ camera: nextCamera, isGesture: false }),
  }));

  // Tests read these from the host view, and `fireEvent` calls the handlers.
  const inspectedProps = {
    camera,
    colorScheme: props.colorScheme,
    polylines: props.polylines,
    onCameraSettled: settleCamera,
    onPress: props.onPress,
  };
  return (
    <View testID="map" {...inspectedProps}>
      {props.markers.map(({ id, accessibilityLabel, onPress, content }) => (
        <Pressable
          key={id}
          role={onPress ? 'button' : 'img'}
          aria-label={accessibilityLabel}
          aria-hidden={accessibilityLabel === undefined}
          onPress={onPress}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}
