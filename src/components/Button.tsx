import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, radii, spacing, type ThemeColors, useTheme } from '@/themes';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconGlyph;
  isLoading?: boolean;
  maxFontSizeMultiplier?: number;
}

const LABEL_COLORS: Record<ButtonVariant, keyof ThemeColors> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onPrimary',
  plain: 'primary',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  maxFontSizeMultiplier = 2,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!isLoading && icon && <Icon glyph={icon} size={18} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  destructive: { backgroundColor: colors.statusClosed },
  plain: { minHeight: 44, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
}));
