import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconGlyph } from '@/components/Icon';
import { spacing } from '@/themes';

interface FootnoteProps {
  text: string;
  icon?: IconGlyph;
}

export function Footnote({ text, icon = InformationCircleIcon }: FootnoteProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon glyph={icon} size={16} color="textMuted" />
      </View>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
