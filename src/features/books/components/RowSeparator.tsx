import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '@/components/Separator';
import { spacing } from '@/themes';

export function RowSeparator(): ReactElement {
  return (
    <View style={styles.inset}>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.screen } });
