import { HOUR_MS } from '../time/periods';

export const MAX_PENDING_HOURS = 48;

export function isTooOld(madeAt: Date, now: Date): boolean {
  return now.getTime() - madeAt.getTime() > MAX_PENDING_HOURS * HOUR_MS;
}

/** Phones' clocks are wrong at times: an action is never later than now, nor older than its account. */
export function effectiveTime(
  claimed: Date,
  bounds: { accountCreatedAt: Date; now: Date }
): Date {
  return new Date(
    Math.min(
      bounds.now.getTime(),
      Math.max(claimed.getTime(), bounds.accountCreatedAt.getTime())
    )
  );
}
