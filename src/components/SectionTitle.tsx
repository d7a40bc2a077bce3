import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/themes';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  /** Muted text at the end of the line. It wraps below a long title. */
  note?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, note, style }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {note !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'baseline',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1 },
});
