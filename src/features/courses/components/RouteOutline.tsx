import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { getStopKey, type Stop } from '@/domain/course';
import type { Leg } from '@/domain/courseLegs';
import { projectOutline } from '@/domain/courseOutline';
import { createThemedStyles, radii, useTheme } from '@/themes';

import { StopNumber } from './StopNumber';

const HEIGHT = 150;
const MARGIN = 26;
const NUMBER_SIZE = 22;

export function RouteOutline({
  stops,
  legs,
}: {
  stops: readonly Stop[];
  legs: readonly Leg[];
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(280);
  const { stopPoints, legPoints } = projectOutline(stops, legs, { width, height: HEIGHT }, MARGIN);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {legPoints.map((points, index) => (
          <Polyline
            key={index}
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeDasharray={legs[index].isEstimated ? '4 7' : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeWidth={3}
          />
        ))}
      </Svg>
      {stops.map((stop, index) => (
        <View
          key={getStopKey(stop)}
          style={[styles.stop, { left: stopPoints[index].x, top: stopPoints[index].y }]}
        >
          <StopNumber stop={stop} index={index} size={NUMBER_SIZE} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { backgroundColor: colors.surfaceMuted, borderRadius: radii.thumbnail, height: HEIGHT },
  stop: {
    borderColor: colors.surface,
    borderRadius: radii.pill,
    borderWidth: 2,
    margin: -NUMBER_SIZE / 2 - 2,
    position: 'absolute',
  },
}));
