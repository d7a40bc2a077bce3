import type { ReactElement } from 'react';

import { createThemedStyles, radii, type ThemeColors } from '@/themes';

import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  label: string;
  color?: keyof ThemeColors;
  /** Adds a surface and a shadow, for a button over a map or a picture. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isFloating = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, isFloating && styles.floating, style]}
    >
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  button: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
  floating: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    boxShadow: floatingShadow,
  },
}));
