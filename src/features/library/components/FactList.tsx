import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconGlyph } from '@/components/Icon';
import { spacing } from '@/themes';

import { IconLine } from './IconLine';

interface Fact {
  glyph: IconGlyph;
  label: string;
  /** A fact without a value is left out. */
  value: string | undefined;
}

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View style={styles.list}>
      {facts
        .filter(({ value }) => value)
        .map(({ glyph, label, value }) => (
          <IconLine key={label} glyph={glyph} color="primary" variant="caption">
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText>{value}</AppText>
          </IconLine>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.md },
});
