import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHandle } from '@/components/Sheet';
import type { Stop } from '@/domain/course';
import type { Leg } from '@/domain/courseLegs';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { createThemedStyles, DAMPED_SPRING, MIN_TOUCH_TARGET, radii, spacing } from '@/themes';

import { CourseMap } from './CourseMap';

const HANDLE_HEIGHT = 24;
/** Shows the title and the summary line above the action bar. */
const COLLAPSED_CONTENT_HEIGHT = 120;
const DEFAULT_HEIGHT_RATIO = 0.66;
const DEFAULT_INDEX = 1;
const EXPANDED_INDEX = 2;

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return (
    <View testID="course-sheet-handle" style={useStyles().handle}>
      <SheetHandle />
    </View>
  );
}

/** Only the handle drags the sheet, so that its pan cannot compete with dragging a stop. */
export function MapWithSheet({
  stops,
  legs,
  children,
}: PropsWithChildren<{ stops: readonly Stop[]; legs: readonly Leg[] }>): ReactElement {
  const { height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const collapsedHeight = useFloatingBarClearance() + COLLAPSED_CONTENT_HEIGHT;
  const defaultHeight = Math.max(Math.round(height * DEFAULT_HEIGHT_RATIO), collapsedHeight + 1);
  const expandedHeight = height - topInset - MIN_TOUCH_TARGET - 2 * spacing.md;
  const snapPoints = useMemo(
    () => [collapsedHeight, defaultHeight, expandedHeight],
    [collapsedHeight, defaultHeight, expandedHeight],
  );

  const [isCollapsed, setIsCollapsed] = useState(false);
  const coveredHeight = isCollapsed ? collapsedHeight : defaultHeight;
  const padding = useMemo(
    () => ({ top: topInset + spacing.lg, bottom: coveredHeight }),
    [topInset, coveredHeight],
  );

  const sheetRef = useRef<BottomSheet>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  useEffect(() => {
    if (!isKeyboardVisible) {
      return undefined;
    }
    const sheet = sheetRef.current;
    sheet?.snapToIndex(EXPANDED_INDEX);
    return () => sheet?.snapToIndex(DEFAULT_INDEX);
  }, [isKeyboardVisible]);

  // The sheet is always as tall as its last snap point. This keeps the list's end on screen.
  const sheetTop = useSharedValue(height - defaultHeight);
  const contentStyle = useAnimatedStyle(() => ({
    height: Math.max(0, height - sheetTop.get() - HANDLE_HEIGHT),
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <CourseMap stops={stops} legs={legs} padding={padding} sheetTop={sheetTop} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animateOnMount={false}
        animatedPosition={sheetTop}
        animationConfigs={DAMPED_SPRING}
        backgroundComponent={Background}
        enableContentPanningGesture={false}
        enableDynamicSizing={false}
        handleComponent={Handle}
        index={DEFAULT_INDEX}
        snapPoints={snapPoints}
        onChange={(index) => setIsCollapsed(index === 0)}
      >
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { height: HANDLE_HEIGHT, paddingTop: 2 },
}));
