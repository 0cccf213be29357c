import { tz } from '@date-fns/tz';
import { startOfWeek } from 'date-fns/startOfWeek';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

export function utcDayStart(time: Date): Date {
  return new Date(Math.floor(time.getTime() / DAY_MS) * DAY_MS);
}

export function nextUtcDayStart(time: Date): Date {
  return new Date(utcDayStart(time).getTime() + DAY_MS);
}

// Time-zone arithmetic goes through Intl and is slow, while a server only ever asks about a few days.
const weekStartByDay = new Map<number, number>();

/** Monday 00:00 UTC of the week that holds `time`. */
export function utcWeekStart(time: Date): Date {
  const day = utcDayStart(time).getTime();
  const start =
    weekStartByDay.get(day) ??
    startOfWeek(day, { weekStartsOn: 1, in: tz('UTC') }).getTime();
  weekStartByDay.set(day, start);
  return new Date(start);
}

/** The UTC calendar date, as `2027-01-06`. */
export function utcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}
