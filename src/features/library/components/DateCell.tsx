import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { STATUS_COLORS } from '@/components/statusColors';
import { Touchable } from '@/components/Touchable';
import { getDateParts, type IsoDate } from '@/domain/koreanTime';
import type { DaySchedule } from '@/domain/schedule';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  radii,
  spacing,
  THEMES,
  useTheme,
} from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';

const MARK_SIZE = 7;

interface DateCellProps {
  day: DaySchedule;
  isToday: boolean;
  isSelected: boolean;
  /** The selected date, or today when there is none. */
  isHighlighted: boolean;
  onSelect: (date: IsoDate | null) => void;
}

/** The mark's shape tells the state too: a dot is open, a ring closed and a dash unknown. */
export const DateCell = memo(function DateCell({
  day,
  isToday,
  isSelected,
  isHighlighted,
  onSelect,
}: DateCellProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { t, formatDate, formatShortWeekday } = useLibraryText();
  const { weekday, day: dayOfMonth } = getDateParts(day.date);
  // The highlight has the text color, so what lies on it takes the opposite theme's colors.
  const oppositeScheme = scheme === 'dark' ? 'light' : 'dark';
  const { colors } = THEMES[isHighlighted ? oppositeScheme : scheme];
  const markColor = colors[STATUS_COLORS[day.state]];
  const stateLabel = t(day.state === 'open' ? 'status.open' : `common:status.${day.state}`);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(day.date)}, ${stateLabel}`}
      hasHaptic
      style={[styles.cell, isHighlighted && styles.highlightedCell]}
      onPress={() => onSelect(isSelected ? null : day.date)}
    >
      <AppText
        variant="small"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={{ color: colors.textMuted }}
      >
        {isToday ? t('common:date.today') : formatShortWeekday(weekday)}
      </AppText>
      <AppText
        variant="lead"
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={
          day.state === 'closed'
            ? [styles.closedNumber, { color: markColor }]
            : { color: colors.text }
        }
      >
        {dayOfMonth}
      </AppText>
      <View
        style={[
          styles.mark,
          day.state === 'closed'
            ? [styles.ring, { borderColor: markColor }]
            : { backgroundColor: markColor },
          day.state === 'unknown' && styles.dash,
        ]}
      />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    borderRadius: radii.thumbnail,
    flex: 1,
    paddingVertical: spacing.sm,
  },
  highlightedCell: { backgroundColor: colors.text },
  closedNumber: { textDecorationLine: 'line-through' },
  mark: { borderRadius: MARK_SIZE / 2, height: MARK_SIZE, marginTop: 2, width: MARK_SIZE },
  ring: { borderWidth: 1.5 },
  dash: { height: 2, marginTop: 5, width: 9 },
}));
