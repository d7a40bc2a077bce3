import type { TFunction } from 'i18next';

import type { DateRange } from '@/domain/dateRange';
import type { ClosingPattern, ClosurePeriod } from '@/domain/hoursSummary';
import type { IsoDate, Weekday } from '@/domain/koreanTime';
import type { Program } from '@/domain/library';
import type { DaySchedule } from '@/domain/schedule';
import { type Formatters, preventLineBreaks } from '@/i18n/formatters';

type NthKey = `nths.${-1 | 1 | 2 | 3 | 4 | 5}`;

/** Examples are in English. */
export interface LibraryFormatters {
  /** "Mon", "Tue–Fri", "Every day" */
  formatWeekdayRange: (weekdays: Weekday[]) => string;
  /** "Closed on the second and fourth Monday of each month" */
  formatClosingPattern: (pattern: ClosingPattern) => string;
  /** "Seollal", "Regular closing day" */
  formatClosureCause: (period: ClosurePeriod) => string;
  /** "09:00–18:00", "Closed", "Hours unknown" */
  formatDayHours: (day: DaySchedule) => string;
  /** Why a day is closed, unknown or on holiday hours; undefined for an ordinary open day. */
  explainDay: (day: DaySchedule) => string | undefined;
  /** "Sat, Jan 16", "Jan 16 – Feb 28" */
  formatDateRange: (range: DateRange, today: IsoDate) => string;
  /** "Until Feb 28" for a range that has started, and otherwise as `formatDateRange`. */
  formatRemainingRange: (range: DateRange, today: IsoDate) => string;
  formatAudience: (audience: Program['audience']) => string | undefined;
}

export function createLibraryFormatters(
  t: TFunction<['library', 'common']>,
  formatters: Formatters,
): LibraryFormatters {
  const { formatDate, formatShortWeekday, formatWeekday, localize } = formatters;

  function formatList(items: string[]): string {
    const leadingItems = items.slice(0, -1).join(t('list.separator'));
    return [leadingItems, items.at(-1)].filter(Boolean).join(t('list.lastSeparator'));
  }

  function formatWeekdayRange(weekdays: Weekday[]): string {
    if (weekdays.length === 7) {
      return t('hours.everyDay');
    }
    const names = weekdays.map(formatShortWeekday);
    return names.length === 1
      ? names[0]
      : t('hours.weekdayRange', { first: names[0], last: names.at(-1) });
  }

  function formatClosingPattern(pattern: ClosingPattern): string {
    switch (pattern.type) {
      case 'weekly':
        return t('closing.weekly', { weekdays: formatList(pattern.weekdays.map(formatWeekday)) });
      case 'nthWeekday':
        return t('closing.nthWeekday', {
          nths: formatList(pattern.nths.map((nth) => t(`nths.${nth}` as NthKey))),
          weekday: formatWeekday(pattern.weekday),
        });
      case 'allHolidays':
        return t('closing.allHolidays');
      case 'someHolidays':
        return t('closing.someHolidays', {
          holidays: formatList(pattern.kinds.map((kind) => t(`holidayKinds.${kind}`))),
        });
    }
  }

  function formatClosureCause({ reasons }: ClosurePeriod): string {
    if (reasons.some((reason) => reason.type === 'closureDate')) {
      return t('closing.closureDate');
    }
    const holiday = reasons.find((reason) => reason.type === 'holiday')?.holiday;
    return holiday ? localize(holiday.nameI18n) : t('closing.regular');
  }

  function formatDayHours(day: DaySchedule): string {
    return day.state === 'open'
      ? formatters.formatHours(day.hours)
      : t(`common:status.${day.state}`);
  }

  function explainDay(day: DaySchedule): string | undefined {
    if (day.state !== 'closed') {
      const holiday = day.holiday && localize(day.holiday.nameI18n);
      if (day.state === 'open') {
        return holiday && t('status.holidayHours', { holiday });
      }
      return holiday ? t('status.holidayUnknown', { holiday }) : t('status.dayUnknown');
    }
    const { reason } = day;
    switch (reason.type) {
      case 'closureDate':
        return t('closing.closureDate');
      case 'holiday':
        return t('closing.someHolidays', { holidays: localize(reason.holiday.nameI18n) });
      case 'weekly':
        return formatClosingPattern({ type: 'weekly', weekdays: [reason.weekday] });
      case 'nthWeekday':
        return formatClosingPattern({ ...reason, nths: [reason.nth] });
    }
  }

  /** Names the year only when one of `dates` is not in the current one. */
  function formatDates(dates: IsoDate[], today: IsoDate): string[] {
    const isThisYear = dates.every((date) => date.slice(0, 4) === today.slice(0, 4));
    return dates.map(isThisYear ? formatters.formatMonthDay : formatters.formatFullDate);
  }

  function formatDateRange({ startDate, endDate }: DateRange, today: IsoDate): string {
    if (startDate === endDate) {
      return formatDate(startDate);
    }
    const [start, end] = formatDates([startDate, endDate], today).map(preventLineBreaks);
    return t('period.range', { start, end });
  }

  return {
    formatWeekdayRange,
    formatClosingPattern,
    formatClosureCause,
    formatDayHours,
    explainDay,
    formatDateRange,
    formatRemainingRange: (range, today) =>
      range.startDate < today
        ? t('period.until', { date: formatDates([range.endDate], today)[0] })
        : formatDateRange(range, today),
    formatAudience: (audience) =>
      audience === 'unspecified' ? undefined : t(`audiences.${audience}`),
  };
}
