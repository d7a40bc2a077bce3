import type { TFunction } from 'i18next';

import { getDateParts, type IsoDate, toEpochDay, type Weekday } from '@/domain/koreanTime';
import {
  type DayHours,
  type Language,
  type Library,
  type LocalizedText,
  localizeText,
} from '@/domain/library';
import type { OpenStatus } from '@/domain/openStatus';

type MonthKey = `months.${1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12}`;

export interface StatusText {
  /** "Open until 18:00", "Closed today" */
  headline: string;
  /** "Closes soon", "Opens tomorrow 09:00" */
  detail?: string;
}

/** Examples are in English. Dates are formatted from translations, without Intl. */
export interface Formatters {
  language: Language;
  localize: (text: LocalizedText) => string;
  /** "Jan" */
  formatMonth: (date: IsoDate) => string;
  /** "Jan 16" */
  formatMonthDay: (date: IsoDate) => string;
  /** "Sat, Jan 16" */
  formatDate: (date: IsoDate) => string;
  /** "Jan 16, 2027" */
  formatFullDate: (date: IsoDate) => string;
  /** "Jan 2027" */
  formatYearMonth: (date: IsoDate) => string;
  /** "Saturday" */
  formatWeekday: (weekday: Weekday) => string;
  /** "Sat" */
  formatShortWeekday: (weekday: Weekday) => string;
  /** "09:00–18:00", or "09:00–12:00, 13:00–18:00" with a break */
  formatHours: (hours: DayHours) => string;
  /** "450 m", "1.6 km", "21 km" */
  formatDistance: (meters: number) => string;
  /** "9 min", "≈ 1 h 5 min" */
  formatDuration: (minutes: number, isEstimated?: boolean) => string;
  /** "Hanok · Literature" */
  formatKinds: (library: Library) => string;
  /** "Jongno-gu, Seoul" */
  formatArea: (library: Library) => string;
  /** "Opens tomorrow 09:00", "Opens Tue 09:00", "Opens Sep 1 09:00" */
  formatNextOpening: (date: IsoDate, time: string, today: IsoDate) => string;
  formatStatus: (status: OpenStatus, today: IsoDate) => StatusText;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps a date or a time on one line, with no-break spaces and U+2060 WORD JOINER. */
export function preventLineBreaks(text: string): string {
  return text
    .replace(/ (?=\d)/g, '\u00a0')
    .replace(/[年月](?=\d)/g, '\u2060$&\u2060')
    .replace(/(\d)日/g, '$1\u2060日');
}

export function createFormatters(t: TFunction, language: Language): Formatters {
  const localize = (text: LocalizedText): string => localizeText(text, language);
  const formatShortWeekday = (weekday: Weekday): string => t(`weekdaysShort.${weekday}`);
  const formatWeekday = (weekday: Weekday): string => t(`weekdays.${weekday}`);
  const formatMonth = (date: IsoDate): string =>
    t(`months.${getDateParts(date).month}` as MonthKey);
  const formatMonthDay = (date: IsoDate): string =>
    t('date.monthDay', { month: formatMonth(date), day: getDateParts(date).day });

  function formatNextOpening(date: IsoDate, time: string, today: IsoDate): string {
    const dayCount = toEpochDay(date) - toEpochDay(today);
    if (dayCount === 1) {
      return preventLineBreaks(t('status.opensTomorrow', { time }));
    }
    const { weekday } = getDateParts(date);
    const weekdayName = language === 'en' ? formatShortWeekday(weekday) : formatWeekday(weekday);
    const day = dayCount < 7 ? weekdayName : formatMonthDay(date);
    return preventLineBreaks(t('status.opensOn', { day, time }));
  }

  function formatStatus(status: OpenStatus, today: IsoDate): StatusText {
    switch (status.state) {
      case 'open': {
        const headline = t('status.openUntil', { time: status.openUntil });
        if (status.reopensAt) {
          return { headline, detail: t('status.reopensAt', { time: status.reopensAt }) };
        }
        return { headline, detail: status.closesSoon ? t('status.closesSoon') : undefined };
      }
      case 'beforeOpening':
        return { headline: t('status.opensAt', { time: status.opensAt }) };
      case 'onBreak':
        return {
          headline: t('status.onBreak'),
          detail: t('status.reopensAt', { time: status.opensAt }),
        };
      case 'afterClosing':
      case 'closedToday': {
        const { nextOpenDate, opensAt } = status;
        return {
          headline: t(`status.${status.state}`),
          detail: nextOpenDate && opensAt && formatNextOpening(nextOpenDate, opensAt, today),
        };
      }
      case 'unknown':
        return { headline: t('status.unknown') };
    }
  }

  function formatDistance(meters: number): string {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) {
      return t('units.meters', { value: roundedMeters });
    }
    const kilometers = meters / 1000;
    return t('units.kilometers', { value: kilometers.toFixed(kilometers < 9.95 ? 1 : 0) });
  }

  function formatDuration(totalMinutes: number, isEstimated = false): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    const hoursKey = minutes === 0 ? 'units.hours' : 'units.hoursMinutes';
    const duration = t(hours === 0 ? 'units.minutes' : hoursKey, { hours, minutes });
    return isEstimated ? `≈ ${duration}` : duration;
  }

  return {
    language,
    localize,
    formatMonth,
    formatMonthDay,
    formatWeekday,
    formatShortWeekday,
    formatDistance,
    formatDuration,
    formatNextOpening,
    formatStatus,
    formatDate: (date) =>
      t('date.withWeekday', {
        monthDay: formatMonthDay(date),
        weekday: formatShortWeekday(getDateParts(date).weekday),
      }),
    formatFullDate: (date) =>
      t('date.withYear', { year: getDateParts(date).year, monthDay: formatMonthDay(date) }),
    formatYearMonth: (date) =>
      t('date.yearMonth', { year: getDateParts(date).year, month: formatMonth(date) }),
    formatHours: ({ open, close, breakTime }) =>
      breakTime ? `${open}–${breakTime.start}, ${breakTime.end}–${close}` : `${open}–${close}`,
    formatKinds: ({ kindTags }) => joinParts(...kindTags.map((kind) => t(`kinds.${kind}`))),
    formatArea: ({ region, districtI18n }) =>
      t('area', { region: t(`regions.${region}`), district: localize(districtI18n) }),
  };
}
