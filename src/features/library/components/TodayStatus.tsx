import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { STATUS_COLORS } from '@/components/statusColors';
import { addDays } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { getStatusTone } from '@/domain/openStatus';
import { findNextClosedDay, getDaySchedule } from '@/domain/schedule';
import { useOpenStatus } from '@/hooks/useOpenStatus';
import { joinParts } from '@/i18n/formatters';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';
import { spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';
import { IconLine } from './IconLine';

export const TodayStatus = memo(function TodayStatus({
  library,
}: {
  library: Library;
}): ReactElement {
  const { t, explainDay, formatDate, formatStatus } = useLibraryText();
  const { publicHolidays } = useDataset();
  const today = useToday();
  const status = useOpenStatus(library);
  const color = STATUS_COLORS[getStatusTone(status)];
  const { headline, detail } = formatStatus(status, today);

  function formatNextClosing(): string | undefined {
    const date = findNextClosedDay(library, publicHolidays, today)?.date;
    return date === addDays(today, 1)
      ? t('status.closedTomorrow')
      : date && t('status.nextClosing', { date: formatDate(date) });
  }

  const closesSoon = status.state === 'open' && status.closesSoon;
  const opensToday = ['open', 'beforeOpening', 'onBreak'].includes(status.state);
  const explanation = joinParts(
    explainDay(getDaySchedule(library, publicHolidays, today)),
    !closesSoon && detail,
    opensToday && formatNextClosing(),
  );

  return (
    <View accessible aria-live="polite" style={styles.status}>
      <View style={styles.headline}>
        <IconLine glyph={Clock01Icon} color={color} variant="headline" style={styles.shrinking}>
          <AppText variant="headline" color={color} isTabular>
            {headline}
          </AppText>
        </IconLine>
        {closesSoon && (
          <AppText variant="captionStrong" color="statusClosed" style={styles.shrinking}>
            {detail}
          </AppText>
        )}
      </View>
      {explanation !== '' && (
        <AppText variant="caption" color="textMuted">
          {explanation}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  headline: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  shrinking: { flexShrink: 1 },
});
