import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { KindTag } from '@/domain/library';

import { SCENE_VIEW_BOX } from './layers';
import { buildScene } from './scenes';

type KindIllustrationProps = {
  kind: KindTag;
  /** Selects the palette and orientation; pass the library id. */
  seed: string;
  /** Must give the illustration a size. The scene is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
};

export const KindIllustration = memo(function KindIllustration({
  kind,
  seed,
  style,
}: KindIllustrationProps): ReactElement {
  const { layers, isMirrored } = buildScene(kind, seed);
  return (
    <View style={[styles.frame, style]} aria-hidden>
      <Svg width="100%" height="100%" viewBox={SCENE_VIEW_BOX} preserveAspectRatio="xMidYMid slice">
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
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
