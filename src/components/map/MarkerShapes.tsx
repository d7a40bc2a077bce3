import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { createThemedStyles, getTextStyle, radii, spacing, THEMES } from '@/themes';

export const BADGE_SIZE = 44;

/** The blue that both platforms use for the device's position. */
const USER_LOCATION_COLOR = '#2F6FD6';

type BadgeTone = 'open' | 'primary' | 'ink';

/** A marker has a fixed size, so its text does not follow the system font scale. */
export const NumberBadge = memo(function NumberBadge(props: {
  value: number;
  tone: BadgeTone;
  hasHalo: boolean;
}): ReactElement {
  const styles = useStyles();
  const text = String(props.value);
  return (
    <View style={styles.centered}>
      {props.hasHalo && <View style={[styles.halo, styles[props.tone]]} />}
      <View style={[styles.badge, styles[props.tone]]}>
        <Text
          maxFontSizeMultiplier={1}
          style={[getTextStyle('bodyStrong', text), styles.badgeText]}
        >
          {text}
        </Text>
      </View>
    </View>
  );
});

export const LocationDot = memo(function LocationDot({
  tone,
}: {
  tone: 'user' | 'primary';
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <View style={[styles.halo, styles[tone]]} />
      <View style={[styles.dot, styles[tone]]}>
        {tone === 'primary' && <View style={styles.dotCenter} />}
      </View>
    </View>
  );
});

export const TextPill = memo(function TextPill({
  text,
  isStrong,
}: {
  text: string;
  isStrong: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <View style={styles.pill}>
        <Text
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          style={[getTextStyle(isStrong ? 'smallStrong' : 'small', text), styles.pillText]}
        >
          {text}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  open: { backgroundColor: colors.statusOpen },
  primary: { backgroundColor: colors.primary },
  ink: { backgroundColor: colors.text },
  user: { backgroundColor: USER_LOCATION_COLOR },
  halo: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
    opacity: 0.2,
  },
  badge: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  badgeText: { color: colors.surface, fontSize: 14 },
  dot: {
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: THEMES.light.colors.surface,
  },
  dotCenter: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.surface },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: `${colors.textMuted}66`,
    backgroundColor: colors.surface,
  },
  pillText: { color: colors.text },
}));
