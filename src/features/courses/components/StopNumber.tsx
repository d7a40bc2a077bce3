import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { isLibraryStop, type Stop } from '@/domain/course';
import { radii, useTheme } from '@/themes';

export const STOP_NUMBER_SIZE = 30;

interface StopNumberProps {
  stop: Stop;
  index: number;
  size?: number;
}

/** Matches the stop's marker on the map. */
export function StopNumber({
  stop,
  index,
  size = STOP_NUMBER_SIZE,
}: StopNumberProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isLibraryStop(stop) ? colors.primary : colors.text;
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant={size < STOP_NUMBER_SIZE ? 'smallStrong' : 'captionStrong'}
        color="onPrimary"
        maxFontSizeMultiplier={1}
      >
        {index + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
});
