import { getCalendarDay } from './holidayCalendar';
import { getKoreanEpochDay, getKoreanMinuteOfDay, type IsoDate, toMinuteOfDay } from './koreanTime';
import type { DayHours, PublicHoliday } from './library';
import { findNextDay, type OpeningHours, resolveSchedule } from './schedule';

/** Every field is a primitive, so a shallow comparison tells whether a status changed. */
export type OpenStatus =
  | {
      state: 'open';
      /** The closing time, or the start of a break that is still ahead. */
      openUntil: string;
      /** The end of that break. */
      reopensAt?: string;
      closesSoon: boolean;
    }
  | { state: 'beforeOpening' | 'onBreak'; opensAt: string }
  | {
      state: 'afterClosing' | 'closedToday';
      /** Both are absent when no day within a year has known hours. */
      nextOpenDate?: IsoDate;
      opensAt?: string;
    }
  | { state: 'unknown' };

export type StatusTone = 'open' | 'closed' | 'unknown';

const CLOSES_SOON_MINUTES = 60;

function getStatusBeforeClosing({ open, close, breakTime }: DayHours, minute: number): OpenStatus {
  if (minute < toMinuteOfDay(open)) {
    return { state: 'beforeOpening', opensAt: open };
  }
  if (breakTime && minute < toMinuteOfDay(breakTime.start)) {
    return {
      state: 'open',
      openUntil: breakTime.start,
      reopensAt: breakTime.end,
      closesSoon: false,
    };
  }
  if (breakTime && minute < toMinuteOfDay(breakTime.end)) {
    return { state: 'onBreak', opensAt: breakTime.end };
  }
  const closesSoon = toMinuteOfDay(close) - minute <= CLOSES_SOON_MINUTES;
  return { state: 'open', openUntil: close, closesSoon };
}

export function getOpenStatus(
  library: OpeningHours,
  publicHolidays: readonly PublicHoliday[],
  now: Date,
): OpenStatus {
  const epochDay = getKoreanEpochDay(now);
  const today = resolveSchedule(library, getCalendarDay(publicHolidays, epochDay));
  if (today.state === 'unknown') {
    return { state: 'unknown' };
  }
  const minute = getKoreanMinuteOfDay(now);
  if (today.state === 'open' && minute < toMinuteOfDay(today.hours.close)) {
    return getStatusBeforeClosing(today.hours, minute);
  }
  const nextOpenDay = findNextDay(library, publicHolidays, epochDay, 'open');
  return {
    state: today.state === 'open' ? 'afterClosing' : 'closedToday',
    nextOpenDate: nextOpenDay?.date,
    opensAt: nextOpenDay?.hours.open,
  };
}

export function getStatusTone({ state }: OpenStatus): StatusTone {
  return state === 'open' || state === 'unknown' ? state : 'closed';
}
