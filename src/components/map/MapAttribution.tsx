import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { MAP_ATTRIBUTION, MAP_COPYRIGHT_URL } from '@/domain/mapTiles';
import type { EdgePadding } from '@/domain/mercator';
import { useOpenWebUrl } from '@/hooks/useOpenWebUrl';
import { createThemedStyles, getTextStyle, MIN_TOUCH_TARGET, spacing } from '@/themes';

const HEIGHT = 16;
const MARGIN = 6;
const HIT_SLOP = (MIN_TOUCH_TARGET - HEIGHT) / 2;

type MapAttributionProps = { padding: EdgePadding; sheetTop?: SharedValue<number> };

export function MapAttribution({ padding, sheetTop }: MapAttributionProps): ReactElement {
  const styles = useStyles();
  const openWebUrl = useOpenWebUrl();
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop ? sheetTop.get() - HEIGHT - MARGIN : 0 }],
  }));
  const position = sheetTop ? { top: 0 } : { bottom: padding.bottom + MARGIN };
  return (
    <Animated.View
      style={[styles.container, { left: padding.left + spacing.sm }, position, sheetStyle]}
    >
      <Pressable
        accessibilityRole="link"
        hitSlop={HIT_SLOP}
        onPress={() => openWebUrl(MAP_COPYRIGHT_URL)}
        style={({ pressed }) => [styles.link, pressed && styles.pressed]}
      >
        <Text
          allowFontScaling={false}
          style={[getTextStyle('small', MAP_ATTRIBUTION), styles.text]}
        >
          {MAP_ATTRIBUTION}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute' },
  link: { paddingHorizontal: 6, borderRadius: HEIGHT / 2, backgroundColor: `${colors.surface}D9` },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { color: colors.textMuted, fontSize: 10, lineHeight: HEIGHT },
}));
