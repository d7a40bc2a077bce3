import WalkingIcon from '@hugeicons/core-free-icons/WalkingIcon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { Leg } from '@/domain/courseLegs';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles, radii, spacing } from '@/themes';

import { STOP_NUMBER_SIZE } from './StopNumber';

const DOT_COUNT = 5;

/** The walk between two stop cards, with a dotted line under their numbers. */
export function LegRow({ leg }: { leg: Leg }): ReactElement {
  const styles = useStyles();
  const { formatDuration, formatDistance } = useFormatters();
  return (
    <View testID="course-leg" style={styles.row}>
      <View style={styles.line}>
        {Array.from({ length: DOT_COUNT }, (_, index) => (
          <View key={index} style={styles.dot} />
        ))}
      </View>
      <Icon glyph={WalkingIcon} size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted" isTabular style={styles.text}>
        {joinParts(
          formatDuration(leg.minutes, leg.isEstimated),
          formatDistance(leg.distanceMeters),
        )}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: 6, minHeight: 32 },
  line: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-evenly',
    marginLeft: spacing.md + 1,
    marginRight: spacing.xs,
    width: STOP_NUMBER_SIZE,
  },
  dot: { backgroundColor: colors.primary, borderRadius: radii.pill, height: 3, width: 3 },
  text: { flex: 1 },
}));
