import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { MAP_ATTRIBUTION, MAP_COPYRIGHT_URL } from '@/domain/mapTiles';
import type { EdgePadding } from '@/domain/mercator';
import { useOpenWebUrl } from '@/hooks/useOpenWebUrl';
import { createThemedStyles, getTextStyle, MIN_TOUCH_TARGET, radii, spacing } from '@/themes';

import { Touchable } from '../Touchable';

type MapAttributionProps = { padding: EdgePadding; sheetTop?: SharedValue<number> };

export function MapAttribution({ padding, sheetTop }: MapAttributionProps): ReactElement {
  const styles = useStyles();
  const openWebUrl = useOpenWebUrl();
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop ? sheetTop.get() - MIN_TOUCH_TARGET : 0 }],
  }));
  // The platform's own logo is in the bottom left corner, and must stay visible there.
  const isOnBottomEdge = !sheetTop && padding.bottom === 0;
  const position = {
    ...(sheetTop ? { top: 0 } : { bottom: padding.bottom }),
    ...(isOnBottomEdge
      ? { right: padding.right + spacing.sm }
      : { left: padding.left + spacing.sm }),
  };
  return (
    <Animated.View style={[styles.container, position, sheetStyle]}>
      <Touchable role="link" style={styles.link} onPress={() => openWebUrl(MAP_COPYRIGHT_URL)}>
        <View style={styles.pill}>
          <Text
            maxFontSizeMultiplier={1}
            style={[getTextStyle('small', MAP_ATTRIBUTION), styles.text]}
          >
            {MAP_ATTRIBUTION}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute' },
  link: { justifyContent: 'flex-end', paddingBottom: 6 },
  pill: { paddingHorizontal: 6, borderRadius: radii.pill, backgroundColor: `${colors.surface}D9` },
  text: { color: colors.textMuted, fontSize: 10 },
}));
