import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BackButton } from '@/components/BackButton';
import { IconButton } from '@/components/IconButton';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, spacing } from '@/themes';

import { HERO_TITLE_OFFSET } from './BookHero';

const FADE_DISTANCE = 24;

interface BookTopBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
  isPushed: boolean;
  onClose: () => void;
}

/** Its border appears when the page scrolls, and its title when the hero's is out of view. */
export function BookTopBar({
  title,
  scrollOffset,
  isPushed,
  onClose,
}: BookTopBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingLeft: (isPushed ? insets.left : 0) + spacing.sm,
    paddingTop: insets.top + spacing.xs,
  };
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get() - HERO_TITLE_OFFSET,
      [0, FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={[styles.bar, insetStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      {isPushed ? (
        <BackButton onPress={onClose} />
      ) : (
        <IconButton icon={Cancel01Icon} label={t('actions.close')} onPress={onClose} />
      )}
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <AppText
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    paddingRight: spacing.screen,
  },
  background: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  title: { flex: 1 },
}));
