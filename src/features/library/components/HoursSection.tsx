import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { STATUS_COLORS } from '@/components/statusColors';
import {
  findRowOfDay,
  getClosingPatterns,
  groupWeeklyHours,
  type WeeklyHoursGroup,
} from '@/domain/hoursSummary';
import { getDateParts } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';
import { createThemedStyles, radii, spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';
import { LabelValueRow } from './LabelValueRow';
import { Section } from './Section';

interface HoursRowProps {
  label: string;
  hours: WeeklyHoursGroup['hours'];
  isToday: boolean;
}

function HoursRow({ label, hours, isToday }: HoursRowProps): ReactElement {
  const styles = useStyles();
  const { t, formatHours } = useLibraryText();
  const variant = isToday ? 'bodyStrong' : 'body';

  return (
    <LabelValueRow testID="hours-row" style={[styles.row, isToday && styles.todayRow]}>
      <View style={styles.label}>
        <AppText variant={variant}>{label}</AppText>
        {isToday && (
          <AppText variant="smallStrong" color="primary">
            {t('common:date.today')}
          </AppText>
        )}
      </View>
      {typeof hours === 'string' ? (
        <AppText variant={variant} color={STATUS_COLORS[hours]}>
          {t(hours === 'closed' ? 'common:status.closed' : 'hours.unknown')}
        </AppText>
      ) : (
        <View style={styles.hours}>
          <AppText variant={variant} isTabular>
            {formatHours({ open: hours.open, close: hours.close })}
          </AppText>
          {hours.breakTime && (
            <AppText variant="caption" color="textMuted" isTabular>
              {t('hours.break', hours.breakTime)}
            </AppText>
          )}
        </View>
      )}
    </LabelValueRow>
  );
}

export const HoursSection = memo(function HoursSection({
  library,
}: {
  library: Library;
}): ReactElement {
  const styles = useStyles();
  const { t, localize, formatWeekdayRange } = useLibraryText();
  const { publicHolidays } = useDataset();
  const today = useToday();
  const { weekday } = getDateParts(today);
  const patternTypes = getClosingPatterns(library).map(({ type }) => type);
  const holidayHours = patternTypes.includes('allHolidays')
    ? 'closed'
    : (library.holidayHours ?? 'unknown');
  const todayRow = findRowOfDay(library, publicHolidays, today);

  return (
    <Section testID="hours" title={t('hours.title')}>
      <View style={styles.table}>
        {groupWeeklyHours(library).map(({ weekdays, hours }) => (
          <HoursRow
            key={weekdays[0]}
            label={formatWeekdayRange(weekdays)}
            hours={hours}
            isToday={todayRow === 'weekday' && weekdays.includes(weekday)}
          />
        ))}
        <HoursRow
          label={t(
            patternTypes.includes('someHolidays') ? 'hours.otherHolidays' : 'hours.holidays',
          )}
          hours={holidayHours}
          isToday={todayRow === 'holiday'}
        />
      </View>
      {library.hoursNote && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {localize(library.hoursNote)}
        </AppText>
      )}
    </Section>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  table: { marginHorizontal: -spacing.sm, marginTop: -spacing.xs },
  row: { borderRadius: radii.thumbnail, paddingHorizontal: spacing.sm, paddingVertical: 7 },
  todayRow: { backgroundColor: colors.surfaceMuted },
  label: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  hours: { alignItems: 'flex-end', marginLeft: 'auto' },
  note: { borderColor: colors.border, borderLeftWidth: 2, paddingLeft: spacing.md },
}));
