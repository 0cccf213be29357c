import { HOUR_MS, nextUtcDayStart } from '@recycling/core/time/periods';

export function hoursUntilReset(): number {
  const now = new Date();
  return Math.ceil((nextUtcDayStart(now).getTime() - now.getTime()) / HOUR_MS);
}
