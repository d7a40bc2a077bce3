import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radii, spacing } from '@/themes';

import {
  DEFAULT_MAP_RATIO,
  SIDE_BY_SIDE_MIN_WIDTH,
  SIDE_PANEL_WIDTH_STYLE,
} from './courseDimensions';

/** Fills the screen in the shape of `CourseLayout`. */
export function CourseSkeleton(): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();
  const details = (
    <View style={styles.details}>
      <View style={styles.heading}>
        <SkeletonBlock width="25%" height={14} />
        <SkeletonBlock width="70%" height={24} />
        <SkeletonBlock width="55%" height={14} />
      </View>
      <View style={styles.stops}>
        <SkeletonBlock height={70} radius={radii.card} />
        <SkeletonBlock height={70} radius={radii.card} />
        <SkeletonBlock height={70} radius={radii.card} />
      </View>
    </View>
  );

  if (width < SIDE_BY_SIDE_MIN_WIDTH) {
    return (
      <Skeleton style={StyleSheet.absoluteFill}>
        <SkeletonBlock height={height * DEFAULT_MAP_RATIO} radius={0} />
        {details}
      </Skeleton>
    );
  }
  return (
    <Skeleton style={[StyleSheet.absoluteFill, styles.row]}>
      <View style={styles.map}>
        <SkeletonBlock height={height} radius={0} />
      </View>
      <View style={[SIDE_PANEL_WIDTH_STYLE, { paddingTop: top, marginRight: right }]}>
        {details}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  map: { flex: 1 },
  details: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.xl },
  heading: { gap: spacing.sm },
  stops: { gap: 32 },
});
