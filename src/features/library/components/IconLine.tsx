import type { PropsWithChildren, ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { Icon, type IconGlyph } from '@/components/Icon';
import { spacing, TEXT_VARIANTS, type TextVariant, type ThemeColors } from '@/themes';

interface IconLineProps extends PropsWithChildren {
  glyph: IconGlyph;
  color?: keyof ThemeColors;
  /** The variant of the first line of `children`, which the icon is sized for and centered on. */
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

export function IconLine({
  glyph,
  color = 'textMuted',
  variant = 'body',
  style,
  children,
}: IconLineProps): ReactElement {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.icon, { height: lineHeight * fontScale }]}>
        <Icon glyph={glyph} size={fontSize + 4} color={color} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  content: { flexShrink: 1, gap: 2 },
});
