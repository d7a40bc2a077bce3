import type { ReactElement } from 'react';

import { useTheme } from '@/themes';

import { LayerDrawing } from './LayerDrawing';
import { STATE_DRAWINGS, STATE_VIEW_BOX } from './stateDrawings';

interface StateIllustrationProps {
  name: keyof typeof STATE_DRAWINGS;
  width?: number;
}

/** The decorative picture of an empty, offline or error state. */
export function StateIllustration({ name, width = 120 }: StateIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const layers = STATE_DRAWINGS[name]({
    line: colors.textMuted,
    paper: colors.surface,
    shade: colors.border,
    accent: colors.primary,
  });
  return (
    <LayerDrawing layers={layers} viewBox={STATE_VIEW_BOX} style={{ width, height: width * 0.8 }} />
  );
}
