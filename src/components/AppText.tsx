import { Children, type ReactElement, type ReactNode } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

import {
  getTextStyle,
  joinHangulSyllables,
  type TextVariant,
  type ThemeColors,
  useTheme,
} from '@/themes';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  /** Gives digits equal widths, for times and counts. */
  isTabular?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

const TABULAR_STYLE = { fontVariant: ['tabular-nums' as const] };

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  // Android has no equivalent of lineBreakStrategyIOS. Selectable text must copy unchanged.
  const needsWordJoiners =
    Platform.OS === 'android' && typeof children === 'string' && !textProps.selectable;

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      // Unlike `View`, `Text` does not convert `aria-live`.
      accessibilityLiveRegion={textProps['aria-live']}
      {...textProps}
      style={[
        getTextStyle(variant, getPlainText(children)),
        { color: colors[color] },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    >
      {needsWordJoiners ? joinHangulSyllables(children) : children}
    </Text>
  );
}
