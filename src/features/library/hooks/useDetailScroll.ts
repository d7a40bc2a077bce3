import { type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFloatingBarClearance } from '@/hooks/useLayout';
import { radii, spacing } from '@/themes';

export const HEADER_HEIGHT = 60;

/** The hero's share of the window's height, and its limits below the status bar. */
const HERO = { heightRatio: 0.31, minHeight: 160, maxHeight: 320 };

export interface DetailScroll {
  scrollRef: RefObject<Animated.ScrollView | null>;
  scrollOffset: SharedValue<number>;
  heroHeight: number;
  /** Where the content starts. It overlaps the hero by its corner radius. */
  contentTop: number;
  handleScroll: ScrollHandlerProcessed;
  handleStatusCardLayout: (event: LayoutChangeEvent) => void;
  handleProgramsLayout: (event: LayoutChangeEvent) => void;
  /** Scrolls down, if needed, until the status card is clear of the action bar. */
  revealStatusCard: () => void;
  scrollToPrograms: () => void;
}

export function useDetailScroll(): DetailScroll {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const bottomClearance = useFloatingBarClearance();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const statusCardRef = useRef<Pick<LayoutRectangle, 'y' | 'height'>>({ y: 0, height: 0 });
  const programsTopRef = useRef(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );

  const preferredHeroHeight = Math.round(windowHeight * HERO.heightRatio);
  const heroHeight = insets.top + clamp(preferredHeroHeight, HERO.minHeight, HERO.maxHeight);
  const contentTop = heroHeight - radii.sheet;
  const headerBottom = insets.top + HEADER_HEIGHT;

  function scrollDownTo(y: number): void {
    if (y > scrollOffset.get()) {
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }
  }

  function revealStatusCard(): void {
    const cardTop = contentTop + statusCardRef.current.y;
    const cardBottom = cardTop + statusCardRef.current.height;
    scrollDownTo(
      Math.min(cardBottom + bottomClearance - windowHeight, cardTop - headerBottom - spacing.sm),
    );
  }

  return {
    scrollRef,
    scrollOffset,
    heroHeight,
    contentTop,
    handleScroll,
    handleStatusCardLayout: ({ nativeEvent }) => {
      statusCardRef.current = nativeEvent.layout;
    },
    handleProgramsLayout: ({ nativeEvent }) => {
      programsTopRef.current = nativeEvent.layout.y;
    },
    revealStatusCard,
    scrollToPrograms: () => scrollDownTo(contentTop + programsTopRef.current - headerBottom),
  };
}
