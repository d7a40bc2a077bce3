import { type ReactElement, useState } from 'react';
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/AppText';
import { LibraryStatusText } from '@/components/LibraryStatusText';
import type { Library } from '@/domain/library';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, spacing } from '@/themes';

import { HEADER_HEIGHT } from '../hooks/useDetailScroll';
import { useLibraryText } from '../hooks/useLibraryText';

const FADE_DISTANCE = 40;

interface HeaderBarProps {
  library: Library;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the bar is opaque. */
  collapseOffset: number;
  titleLeft: number;
}

/** Fades in with the name and status as the hero leaves. */
export function HeaderBar({
  library,
  scrollOffset,
  collapseOffset,
  titleLeft,
}: HeaderBarProps): ReactElement {
  const styles = useStyles();
  const { localize } = useLibraryText();
  const [isCollapsed, setIsCollapsed] = useState(false);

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
    <Animated.View style={[styles.bar, isCollapsed ? styles.solid : styles.inert, barStyle]}>
      {isCollapsed && (
        <Animated.View
          testID="library-header"
          style={[styles.title, { marginLeft: titleLeft }, titleStyle]}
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
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
    paddingRight: spacing.screen,
  },
}));
