import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SectionTitle } from '@/components/SectionTitle';
import { spacing } from '@/themes';

interface SectionProps extends Omit<ViewProps, 'style'> {
  title: string;
  note?: string;
}

export function Section({ title, note, children, ...viewProps }: SectionProps): ReactElement {
  return (
    <View {...viewProps} style={styles.section}>
      <SectionTitle title={title} note={note} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xxl },
});
