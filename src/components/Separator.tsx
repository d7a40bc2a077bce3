import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '@/themes';

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** For a full-width list, whose rows include the screen margins. */
export function RowSeparator(): ReactElement {
  const styles = useStyles();
  return <View style={[styles.separator, styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: { backgroundColor: colors.border, height: 1 },
  inset: { marginHorizontal: spacing.screen },
}));
