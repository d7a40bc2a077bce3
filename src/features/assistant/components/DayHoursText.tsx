import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { STATUS_COLORS } from '@/components/statusColors';
import { getDateParts, type IsoDate, toEpochDay } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { getDaySchedule } from '@/domain/schedule';
import { useNextOpening } from '@/hooks/useNextOpening';
import { useOpenStatus } from '@/hooks/useOpenStatus';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';

const DAYS_PER_WEEK = 7;

/** "Sun 09:00–18:00". A day outside the coming week gets its date. */
export function DayHoursText({ library, date }: { library: Library; date: IsoDate }): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const { formatDate, formatHours, formatShortWeekday } = useFormatters();
  const schedule = getDaySchedule(library, useDataset().publicHolidays, date);
  const status = useOpenStatus(library);
  const daysAhead = toEpochDay(date) - toEpochDay(useToday());
  const hasClosed = daysAhead === 0 && status.state === 'afterClosing';
  const isClosed = hasClosed || schedule.state === 'closed';
  const nextOpening = useNextOpening(library, isClosed ? date : null);

  function formatDay(): string {
    if (daysAhead === 0) {
      return t('common:date.today');
    }
    const isInComingWeek = daysAhead > 0 && daysAhead < DAYS_PER_WEEK;
    return isInComingWeek ? formatShortWeekday(getDateParts(date).weekday) : formatDate(date);
  }

  if (schedule.state !== 'open') {
    return (
      <AppText variant="captionStrong" color={STATUS_COLORS[schedule.state]}>
        {joinParts(formatDay(), t(`common:status.${schedule.state}`), nextOpening)}
      </AppText>
    );
  }
  return (
    <AppText variant="captionStrong" color={STATUS_COLORS[hasClosed ? 'closed' : 'open']} isTabular>
      {joinParts(
        t('card.dayHours', { day: formatDay(), hours: formatHours(schedule.hours) }),
        hasClosed && t('card.closedNow'),
        nextOpening,
      )}
    </AppText>
  );
}
