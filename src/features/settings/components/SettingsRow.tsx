import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconGlyph } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { createThemedStyles, spacing, type ThemeColors } from '@/themes';

interface SettingsRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon?: IconGlyph;
  label: string;
  caption?: string;
  captionColor?: keyof ThemeColors;
  /** Null hides the default chevron. */
  trailingIcon?: IconGlyph | null;
  isHighlighted?: boolean;
}

export function SettingsRow({
  icon,
  label,
  caption,
  captionColor = 'textMuted',
  trailingIcon = ArrowRight01Icon,
  isHighlighted = false,
  ...touchableProps
}: SettingsRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.row, isHighlighted && styles.highlighted]}>
      {icon && <Icon glyph={icon} color="primary" />}
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color={captionColor}>
            {caption}
          </AppText>
        )}
      </View>
      {trailingIcon && (
        <Icon glyph={trailingIcon} size={18} color={isHighlighted ? 'primary' : 'textMuted'} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  highlighted: { backgroundColor: colors.primaryTint },
  labels: { flex: 1 },
}));
