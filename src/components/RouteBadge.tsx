import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getReadableTextColor } from '@/domain/textContrast';
import { COMPACT_FONT_SCALE_LIMIT, useTheme } from '@/themes';

import { AppText } from './AppText';

interface RouteBadgeProps {
  label: string;
  /** The line's own color. Without one the badge is neutral. */
  color?: string;
}

export function RouteBadge({ label, color }: RouteBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: color ?? colors.border }]}>
      <AppText
        variant="smallStrong"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={{ color: color ? getReadableTextColor(color) : colors.text }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: 7, paddingVertical: 2 },
});
