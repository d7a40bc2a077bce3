import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/themes';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useCardStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** For a pressable that looks like a card. */
export const useCardStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    padding: spacing.lg,
  },
}));
