import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { KindTag } from '@/domain/library';

import { LayerDrawing } from './LayerDrawing';
import { SCENE_VIEW_BOX } from './layers';
import { buildScene } from './scenes';

interface KindIllustrationProps {
  kind: KindTag;
  /** Selects the palette and orientation; pass the library id. */
  seed: string;
  /** Must give the illustration a size. The scene is cropped to fill it. */
  style: StyleProp<ViewStyle>;
}

export const KindIllustration = memo(function KindIllustration({
  kind,
  seed,
  style,
}: KindIllustrationProps): ReactElement {
  return <LayerDrawing {...buildScene(kind, seed)} viewBox={SCENE_VIEW_BOX} style={style} />;
});
