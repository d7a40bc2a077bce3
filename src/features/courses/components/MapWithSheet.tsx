import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SheetHandle } from '@/components/Sheet';
import type { Stop } from '@/domain/course';
import type { Leg } from '@/domain/courseLegs';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { createThemedStyles, DAMPED_SPRING, MIN_TOUCH_TARGET, radii, spacing } from '@/themes';

import { DEFAULT_MAP_RATIO } from './courseDimensions';
import { CourseMap } from './CourseMap';

const [EXPANDED_INDEX, DEFAULT_INDEX, COLLAPSED_INDEX] = [0, 1, 2];
/** Shows the title and the summary line above the action bar. */
const COLLAPSED_CONTENT_HEIGHT = 116;
/** A released sheet snaps to the point nearest to where its velocity takes it in this time. */
const FLING_SECONDS = 0.15;

/** Returns the sheet's top edge at each snap index. */
function useSnapPoints(): number[] {
  const { height } = useWindowDimensions();
  const expandedTop = useSafeAreaInsets().top + MIN_TOUCH_TARGET + 2 * spacing.md;
  const collapsedTop = height - useFloatingBarClearance() - COLLAPSED_CONTENT_HEIGHT;
  return useMemo(
    () => [expandedTop, Math.round(height * DEFAULT_MAP_RATIO), collapsedTop],
    [expandedTop, height, collapsedTop],
  );
}

/**
 * The sheet resizes instead of sliding, so the list inside is an ordinary scroll view whose edges
 * are on screen, as drag-to-reorder needs. Only the handle drags the sheet.
 */
export function MapWithSheet({
  stops,
  legs,
  children,
}: PropsWithChildren<{ stops: readonly Stop[]; legs: readonly Leg[] }>): ReactElement {
  const styles = useStyles();
  const snapPoints = useSnapPoints();
  const [snapIndex, setSnapIndex] = useState(DEFAULT_INDEX);
  const restingTop = snapPoints[useIsKeyboardVisible() ? EXPANDED_INDEX : snapIndex];
  const sheetTop = useSharedValue(restingTop);
  const sheetStyle = useAnimatedStyle(() => ({ top: sheetTop.get() }));
  useEffect(() => {
    sheetTop.set(withSpring(restingTop, DAMPED_SPRING));
  }, [sheetTop, restingTop]);

  const panGesture = Gesture.Pan()
    .onChange(({ changeY }) => {
      const top = sheetTop.get() + changeY;
      sheetTop.set(clamp(top, snapPoints[EXPANDED_INDEX], snapPoints[COLLAPSED_INDEX]));
    })
    .onEnd(({ velocityY }) => {
      const projectedTop = sheetTop.get() + velocityY * FLING_SECONDS;
      const distances = snapPoints.map((top) => Math.abs(top - projectedTop));
      const nearestIndex = distances.indexOf(Math.min(...distances));
      sheetTop.set(withSpring(snapPoints[nearestIndex], DAMPED_SPRING));
      scheduleOnRN(setSnapIndex, nearestIndex);
    });

  const top = useSafeAreaInsets().top + spacing.lg;
  const bottom = useWindowDimensions().height - snapPoints[Math.max(snapIndex, DEFAULT_INDEX)];
  const mapPadding = useMemo(() => ({ top, bottom }), [top, bottom]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <CourseMap stops={stops} legs={legs} padding={mapPadding} sheetTop={sheetTop} />
      <Animated.View style={[styles.sheet, sheetStyle]}>
        <GestureDetector gesture={panGesture}>
          <View testID="course-sheet-handle" collapsable={false} style={styles.handle}>
            <SheetHandle />
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    bottom: 0,
    boxShadow: floatingShadow,
    left: 0,
    position: 'absolute',
    right: 0,
  },
  handle: { height: spacing.xl, paddingTop: 2 },
}));
