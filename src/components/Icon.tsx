import { HugeiconsIcon, type IconSvgElement } from '@hugeicons/react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ThemeColors, useTheme } from '@/themes';

export type IconGlyph = IconSvgElement;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: keyof ThemeColors;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  glyph,
  size = 20,
  color = 'text',
  strokeWidth = 1.7,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <HugeiconsIcon icon={glyph} size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
