/**
 * Korean calendar arithmetic. Korea is UTC+9 with no daylight saving time, so nothing here
 * depends on the device's time zone or on Intl.
 */

/** A calendar date as YYYY-MM-DD. String order is date order. */
export type IsoDate = string;

export const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;
const KOREAN_OFFSET_MILLISECONDS = 9 * 60 * MILLISECONDS_PER_MINUTE;

/** Returns the number of Korean calendar days from 1970-01-01 to `now`. */
export function getKoreanEpochDay(now: Date): number {
  return Math.floor((now.getTime() + KOREAN_OFFSET_MILLISECONDS) / MILLISECONDS_PER_DAY);
}

export function getKoreanMinuteOfDay(now: Date): number {
  const sinceMidnight = (now.getTime() + KOREAN_OFFSET_MILLISECONDS) % MILLISECONDS_PER_DAY;
  return Math.floor(sinceMidnight / MILLISECONDS_PER_MINUTE);
}

export function getKoreanDate(now: Date): IsoDate {
  return toIsoDate(getKoreanEpochDay(now));
}

export function toIsoDate(epochDay: number): IsoDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(toEpochDay(date) + dayCount);
}

export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: Weekday;
}

export function getDateParts(date: IsoDate): DateParts {
  const utcDate = new Date(date);
  return {
    year: utcDate.getUTCFullYear(),
    month: utcDate.getUTCMonth() + 1,
    day: utcDate.getUTCDate(),
    weekday: utcDate.getUTCDay() as Weekday,
  };
}

/** Converts HH:MM (up to 24:00) to minutes after midnight. */
export function toMinuteOfDay(time: string): number {
  return Number(time[0]) * 600 + Number(time[1]) * 60 + Number(time[3]) * 10 + Number(time[4]);
}
