import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, radii, spacing } from '@/themes';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconGlyph;
  trailingIcon?: IconGlyph;
  /** When given, the chip is a checkbox (or a radio, with `role`) instead of a button. */
  isSelected?: boolean;
}

/** The pill is 36 points high inside a 44-point touch target. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isToggle = isSelected !== undefined;
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      hasHaptic={isToggle}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon glyph={icon} size={16} color={color} />}
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon glyph={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.md,
  },
  selectedPill: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
