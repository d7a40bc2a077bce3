import { Children, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import {
  createThemedStyles,
  getTextStyle,
  joinHangulSyllables,
  type TextVariant,
  type ThemeColors,
} from '@/themes';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  /** Gives digits equal widths, for times and counts. */
  isTabular?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

function getPlainText(children: ReactNode): string {
  if (typeof children === 'string') {
    return children;
  }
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
  const colorStyles = useColorStyles();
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
        colorStyles[color],
        isTabular && styles.tabular,
        style,
      ]}
    >
      {needsWordJoiners ? joinHangulSyllables(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
