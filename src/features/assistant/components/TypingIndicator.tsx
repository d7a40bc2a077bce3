import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '@/themes';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_DURATION_MS = 480;

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips the repetition when the system asks for reduced motion.
  useEffect(() => {
    const pulse = withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [opacity, delayMs]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function TypingIndicator(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('assistant');
  return (
    <View accessible role="progressbar" aria-label={t('typing')} style={styles.bubble}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-start',
    backgroundColor: colors.surface,
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    padding: spacing.lg,
  },
  dot: { backgroundColor: colors.primary, borderRadius: radii.pill, height: 8, width: 8 },
}));
