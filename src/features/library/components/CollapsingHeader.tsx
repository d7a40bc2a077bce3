import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { LibraryStatusText } from '@/components/LibraryStatusText';
import type { Library } from '@/domain/library';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '@/themes';

import { HEADER_HEIGHT } from '../hooks/useDetailScroll';
import { useLibraryText } from '../hooks/useLibraryText';

const FADE_DISTANCE = 40;
const BUTTON_MARGIN = spacing.md;

interface CollapsingHeaderProps {
  library: Library;
  scrollOffset: SharedValue<number>;
  /** Where the content below the hero starts. */
  contentTop: number;
  isPushed: boolean;
  onClose: () => void;
}

/** A lone button over the hero, which becomes a bar with the name and status as the hero leaves. */
export function CollapsingHeader({
  library,
  scrollOffset,
  contentTop,
  isPushed,
  onClose,
}: CollapsingHeaderProps): ReactElement {
  const styles = useStyles();
  const { t, localize } = useLibraryText();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const height = insets.top + HEADER_HEIGHT;
  const collapseOffset = contentTop - height;
  const buttonPosition = {
    left: (isPushed ? insets.left : 0) + BUTTON_MARGIN,
    top: insets.top + (HEADER_HEIGHT - MIN_TOUCH_TARGET) / 2,
  };

  useAnimatedReaction(
    () => scrollOffset.get() > collapseOffset,
    (isPastHero, wasPastHero) => {
      if (isPastHero !== wasPastHero) {
        scheduleOnRN(setIsCollapsed, isPastHero);
      }
    },
  );
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [collapseOffset - FADE_DISTANCE, collapseOffset],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [collapseOffset + FADE_DISTANCE, collapseOffset + 2 * FADE_DISTANCE],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));

  return (
    <View style={[styles.header, { height }]}>
      <View style={[styles.buttonSurface, buttonPosition]} />
      <Animated.View style={[styles.bar, isCollapsed ? styles.solid : styles.inert, barStyle]}>
        {isCollapsed && (
          <Animated.View
            testID="library-header"
            style={[styles.title, { marginLeft: buttonPosition.left }, titleStyle]}
          >
            <AppText
              variant="subheading"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {localize(library.nameI18n)}
            </AppText>
            <LibraryStatusText
              library={library}
              variant="smallStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            />
          </Animated.View>
        )}
      </Animated.View>
      <IconButton
        icon={isPushed ? ArrowLeft01Icon : Cancel01Icon}
        label={t(isPushed ? 'common:actions.back' : 'common:actions.close')}
        style={[styles.button, buttonPosition]}
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0, top: 0, zIndex: 1 },
  bar: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
    flex: 1,
    justifyContent: 'flex-end',
  },
  solid: { pointerEvents: 'auto' },
  inert: { pointerEvents: 'none' },
  title: {
    height: HEADER_HEIGHT,
    justifyContent: 'center',
    paddingLeft: MIN_TOUCH_TARGET + spacing.xs,
    paddingRight: spacing.screen,
  },
  // Separate from the button, so that the bar covers it as it fades in.
  buttonSurface: {
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    boxShadow: '0 1px 6px rgba(20, 18, 16, 0.2)',
    height: MIN_TOUCH_TARGET,
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
  },
  button: { position: 'absolute' },
}));
