import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_BAR_HEIGHT, useFloatingBarOffset } from '@/hooks/useLayout';
import { createThemedStyles, radii, spacing } from '@/themes';

const MAX_BAR_WIDTH = 520;

/** The bar that floats over the bottom of its parent: the tab bar, or a screen's actions. */
export function FloatingBar({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.anchor, { bottom: useFloatingBarOffset() }]}>
      <View {...viewProps} style={[styles.bar, style]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  anchor: {
    alignItems: 'center',
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  bar: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderWidth: 1,
    boxShadow: floatingShadow,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: MAX_BAR_WIDTH,
    minHeight: FLOATING_BAR_HEIGHT,
    padding: 6,
    width: '100%',
  },
}));
