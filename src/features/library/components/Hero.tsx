import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KindIllustration } from '@/components/illustrations/KindIllustration';
import type { Library } from '@/domain/library';
import { spacing, useTheme } from '@/themes';

import { PhotoPager } from './PhotoPager';

const PARALLAX_RATIO = 0.4;

interface HeroProps {
  library: Library;
  height: number;
  scrollOffset: SharedValue<number>;
}

export const Hero = memo(function Hero({ library, height, scrollOffset }: HeroProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const parallaxRatio = useReducedMotion() ? 0 : PARALLAX_RATIO;

  // A negative offset is iOS overscroll, where the hero stretches to keep touching the top edge.
  const motionStyle = useAnimatedStyle(() => {
    const offset = scrollOffset.get();
    return {
      transform: [
        { translateY: offset < 0 ? offset / 2 : Math.min(offset, height) * parallaxRatio },
        { scale: offset < 0 ? 1 - offset / height : 1 },
      ],
    };
  });

  return (
    <Animated.View style={[{ height }, motionStyle]}>
      <KindIllustration
        kind={library.kindTags[0] ?? 'neighborhood'}
        seed={library.id}
        style={StyleSheet.absoluteFill}
      />
      {library.photos.length > 0 && (
        <PhotoPager urls={library.photos} credit={library.photoCredit} />
      )}
      {insets.top > 0 && (
        // Keeps the status bar readable on any picture.
        <LinearGradient
          colors={[`${colors.background}B3`, `${colors.background}00`]}
          style={[styles.scrim, { height: insets.top + spacing.xl }]}
        />
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  scrim: { left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
});
