import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingActions } from '@/components/FloatingActions';
import type { Stop } from '@/domain/course';
import type { Leg } from '@/domain/courseLegs';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { createThemedStyles, spacing } from '@/themes';

import { SIDE_BY_SIDE_MIN_WIDTH, SIDE_PANEL_WIDTH_STYLE } from './courseDimensions';
import { CourseMap } from './CourseMap';
import { MapWithSheet } from './MapWithSheet';

/** Aligns the cards with the floating bar at its widest. */
const MAX_DETAILS_WIDTH = 560;

interface CourseLayoutProps extends PropsWithChildren {
  stops: readonly Stop[];
  legs: readonly Leg[];
  /** A pane is never wide enough to put the map beside the stops. */
  isInPane?: boolean;
  /** Buttons over the top of the map. */
  header: ReactNode;
  /** Buttons of the floating bar. */
  actions: ReactNode;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
}

/** The map with the course's details in a sheet over it, or beside it on a wide screen. */
export function CourseLayout({
  stops,
  legs,
  isInPane = false,
  header,
  actions,
  scrollRef,
  children,
}: CourseLayoutProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH && !isInPane;
  const clearance = useFloatingBarClearance();
  const mapPadding = useMemo(() => ({ top, bottom, left }), [top, bottom, left]);

  const headerRow = (
    <View style={[styles.header, { top: top + spacing.md, marginLeft: isInPane ? 0 : left }]}>
      {header}
    </View>
  );
  const details = (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: clearance }]}
    >
      {children}
    </Animated.ScrollView>
  );
  const actionBar = <FloatingActions>{actions}</FloatingActions>;

  if (!isSideBySide) {
    return (
      <View style={styles.screen}>
        {headerRow}
        <MapWithSheet stops={stops} legs={legs}>
          {details}
        </MapWithSheet>
        {actionBar}
      </View>
    );
  }
  return (
    <View style={[styles.screen, styles.row]}>
      <View style={styles.screen}>
        {headerRow}
        <CourseMap stops={stops} legs={legs} padding={mapPadding} />
      </View>
      <View style={[styles.sidePanel, { paddingTop: top + spacing.xl, marginRight: right }]}>
        {details}
        {actionBar}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background, flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
    zIndex: 1,
  },
  content: {
    alignSelf: 'center',
    maxWidth: MAX_DETAILS_WIDTH,
    width: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  sidePanel: { ...SIDE_PANEL_WIDTH_STYLE, borderColor: colors.border, borderLeftWidth: 1 },
}));
