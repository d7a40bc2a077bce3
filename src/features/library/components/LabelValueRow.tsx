import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/themes';

/** Puts two children at opposite ends of a line, and wraps the second when large text needs it. */
export function LabelValueRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View accessible {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
