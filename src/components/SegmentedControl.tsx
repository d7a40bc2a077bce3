import { type ReactElement, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, DAMPED_SPRING, radii } from '@/themes';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  /** A smaller second line. */
  caption?: string;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A radio group of equally wide segments. The indicator slides unless motion is reduced. */
export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const indicatorIndex = useSharedValue(selectedIndex);
  // A percentage translation is relative to the indicator's width, so no measurement is needed.
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${indicatorIndex.get() * 100}%` }],
  }));

  useEffect(() => {
    indicatorIndex.set(withSpring(selectedIndex, DAMPED_SPRING));
  }, [indicatorIndex, selectedIndex]);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      <View style={styles.row}>
        <Animated.View
          style={[styles.indicator, { width: `${100 / segments.length}%` }, indicatorStyle]}
        />
        {segments.map((segment, index) => {
          const isSelected = index === selectedIndex;
          const textProps = {
            color: isSelected ? 'text' : 'textMuted',
            maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
            style: styles.text,
          } as const;
          return (
            <Touchable
              key={segment.value}
              role="radio"
              aria-checked={isSelected}
              hasHaptic={!isSelected}
              style={styles.segment}
              onPress={() => onChange(segment.value)}
            >
              <AppText variant={isSelected ? 'bodyStrong' : 'body'} {...textProps}>
                {segment.label}
              </AppText>
              {segment.caption !== undefined && (
                <AppText variant="small" {...textProps}>
                  {segment.caption}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  track: { backgroundColor: colors.surfaceMuted, borderRadius: radii.card, padding: TRACK_PADDING },
  row: { flexDirection: 'row' },
  indicator: {
    // The indicator is lighter than its track in both themes.
    backgroundColor: { light: colors.surface, dark: colors.border }[scheme],
    borderRadius: radii.card - TRACK_PADDING,
    bottom: 0,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
    left: 0,
    position: 'absolute',
    top: 0,
  },
  segment: { alignItems: 'center', flex: 1, justifyContent: 'center', paddingVertical: 3 },
  text: { textAlign: 'center' },
}));
