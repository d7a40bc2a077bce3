import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/themes';

import { AppText } from './AppText';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  /** A control at the end of the title's line. */
  accessory?: ReactNode;
}

/** The large title of a tab. It includes the top safe area and the screen margins. */
export function ScreenTitle({ title, subtitle, accessory }: ScreenTitleProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.lg }]}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {title}
        </AppText>
        {accessory}
      </View>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md, paddingHorizontal: spacing.screen },
  titleRow: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 44,
  },
  title: { flexShrink: 1 },
});
