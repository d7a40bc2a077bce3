import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import { type AnimatedRef, useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

/** The sortable list takes its new height only after it has measured an added row. */
const LAYOUT_DELAY_MS = 350;

export interface ListScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollToEnd: () => void;
}

/** Scrolls to the top, where the reason is shown, when the course can no longer be saved. */
export function useListScroll(isValid: boolean): ListScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const animated = !useReducedMotion();

  useEffect(() => {
    if (!isValid) {
      scrollRef.current?.scrollTo({ y: 0, animated });
    }
  }, [isValid, scrollRef, animated]);

  return {
    scrollRef,
    scrollToEnd: () => {
      setTimeout(() => scrollRef.current?.scrollToEnd({ animated }), LAYOUT_DELAY_MS);
    },
  };
}
