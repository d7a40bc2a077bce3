import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import type { Stop } from '@/domain/course';
import { findClosedLibraries, getMonthStart, getMonthWeeks } from '@/domain/courseCalendar';
import { getDateParts, type IsoDate } from '@/domain/koreanTime';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '@/themes';

const MAX_MONTH_OFFSET = 12;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

interface DayCellProps {
  day: IsoDate;
  isSelected: boolean;
  isClosed: boolean;
  onPress: () => void;
}

function DayCell({ day, isSelected, isClosed, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('courses');
  const { formatDate } = useFormatters();
  const today = useToday();
  const unselectedColor = isClosed ? 'statusClosed' : 'text';
  return (
    <Touchable
      aria-label={joinParts(formatDate(day), isClosed && t('datePicker.closed'))}
      aria-selected={isSelected}
      disabled={day < today}
      hasHaptic
      style={[styles.cell, day === today && styles.today, isSelected && styles.selected]}
      onPress={onPress}
    >
      <AppText
        variant={day < today ? 'body' : 'bodyStrong'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={isClosed && styles.closed}
      >
        {getDateParts(day).day}
      </AppText>
    </Touchable>
  );
}

/** `closedDay` must be a real closing day, because the legend also reads as a statement about it. */
function Legend({ closedDay }: { closedDay: IsoDate }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('courses');
  return (
    <View aria-hidden testID="calendar-legend" style={[styles.row, styles.legend]}>
      <AppText variant="captionStrong" color="statusClosed" style={styles.closed}>
        {getDateParts(closedDay).day}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.fill}>
        {t('datePicker.closed')}
      </AppText>
    </View>
  );
}

interface CalendarProps {
  stops: readonly Stop[];
  date?: IsoDate;
  onSelect: (date: IsoDate | undefined) => void;
}

function Calendar({ stops, date, onSelect }: CalendarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('courses');
  const { formatYearMonth, formatShortWeekday } = useFormatters();
  const today = useToday();
  const [month, setMonth] = useState(getMonthStart(date && date > today ? date : today));
  const dataset = useDataset();
  const weeks = getMonthWeeks(month);
  const closedDays = weeks
    .flat()
    .filter((day) => day !== null)
    .filter((day) => day >= today && findClosedLibraries(stops, day, dataset).length > 0);
  return (
    <View>
      <View style={styles.row}>
        <AppText aria-live="polite" variant="lead" style={styles.fill}>
          {formatYearMonth(month)}
        </AppText>
        <IconButton
          icon={ArrowLeft01Icon}
          label={t('datePicker.previousMonth')}
          disabled={month <= today}
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <IconButton
          icon={ArrowRight01Icon}
          label={t('datePicker.nextMonth')}
          disabled={month >= getMonthStart(today, MAX_MONTH_OFFSET)}
          onPress={() => setMonth(getMonthStart(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="small"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.weekday}
          >
            {formatShortWeekday(weekday)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((day, weekday) =>
            day ? (
              <DayCell
                key={day}
                day={day}
                isSelected={day === date}
                isClosed={closedDays.includes(day)}
                onPress={() => onSelect(day)}
              />
            ) : (
              <View key={weekday} style={styles.cell} />
            ),
          )}
        </View>
      ))}
      <View style={[styles.row, styles.footer]}>
        {closedDays.length > 0 && <Legend closedDay={closedDays[0]} />}
        {date && (
          <Button
            variant="plain"
            label={t('datePicker.clear')}
            onPress={() => onSelect(undefined)}
          />
        )}
      </View>
    </View>
  );
}

/** A calendar of the app's own, because the platform pickers cannot mark closing days. */
export function DatePickerSheet({
  isVisible,
  onClose,
  ...calendarProps
}: CalendarProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('courses');
  return (
    <Sheet isVisible={isVisible} title={t('datePicker.title')} onClose={onClose}>
      <Calendar {...calendarProps} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'center', flexDirection: 'row' },
  fill: { flex: 1 },
  weekday: { flex: 1, paddingVertical: spacing.sm, textAlign: 'center' },
  cell: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
  },
  today: { borderColor: colors.textMuted },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  closed: { textDecorationLine: 'line-through' },
  legend: { flex: 1, gap: spacing.sm },
  footer: { gap: spacing.sm, justifyContent: 'flex-end', minHeight: MIN_TOUCH_TARGET },
}));
