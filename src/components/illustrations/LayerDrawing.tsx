import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Layer } from './layers';

interface LayerDrawingProps {
  layers: Layer[];
  viewBox: string;
  /** Flips the drawing about x = 0. */
  isMirrored?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A decorative drawing, cropped to fill the size that `style` gives it. */
export function LayerDrawing({
  layers,
  viewBox,
  isMirrored,
  style,
}: LayerDrawingProps): ReactElement {
  return (
    <View style={[styles.frame, style]} aria-hidden>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
        <G
          transform={isMirrored ? 'scale(-1 1)' : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {layers.map((layer, index) => (
            <Path key={index} {...layer} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
