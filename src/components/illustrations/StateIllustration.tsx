import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/themes';

import { STATE_DRAWINGS, STATE_VIEW_BOX } from './stateDrawings';

export type StateIllustrationName = keyof typeof STATE_DRAWINGS;

type StateIllustrationProps = { name: StateIllustrationName };

/** The decorative picture of an empty, offline or error state. */
export function StateIllustration({ name }: StateIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const layers = STATE_DRAWINGS[name]({
    line: colors.textMuted,
    paper: colors.surface,
    shade: colors.border,
    accent: colors.primary,
  });
  return (
    <View aria-hidden>
      <Svg width={120} height={96} viewBox={STATE_VIEW_BOX}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {layers.map((layer, index) => (
            <Path key={index} {...layer} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
