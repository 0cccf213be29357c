import * as z from 'zod';

import type { MaterialCode } from '../materials/codes';
import { HOUR_MS, utcDayStart } from '../time/periods';

export const POINTS_PER_ITEM = 10;
export const LOCATION_BONUS = 5;
export const DAILY_ACTION_CAP = 200;
export const HOURLY_VISIT_CAP = 5;

export const awardSchema = z.object({
  itemPoints: z.number(),
  locationBonus: z.number(),
  /** The limit that cut the award, if any did. */
  cap: z.enum(['daily', 'hourly']).nullable(),
  points: z.number(),
});
export type Award = z.infer<typeof awardSchema>;

type Visit = {
  createdAt: Date;
  materialCode: MaterialCode;
  pointId: string | null;
};
export type PaidAction = Visit & { points: number };
export type Disposal = { quantity: number; method: 'location' | 'photo' };

/** What a disposal is worth before any cap. */
export function fullAward({ quantity, method }: Disposal): Award {
  const itemPoints = POINTS_PER_ITEM * quantity;
  const locationBonus = method === 'location' ? LOCATION_BONUS : 0;
  return {
    itemPoints,
    locationBonus,
    cap: null,
    points: itemPoints + locationBonus,
  };
}

/** A late sync can land among actions that are already paid, so every hour that holds it is checked. */
function overfillsAnHour(visit: Visit, paid: readonly PaidAction[]): boolean {
  if (visit.pointId === null) return false;
  const time = visit.createdAt.getTime();
  const others = paid
    .filter(
      (other) =>
        other.pointId === visit.pointId &&
        other.materialCode === visit.materialCode
    )
    .map((other) => other.createdAt.getTime());
  return [time, ...others]
    .filter((start) => start <= time && time < start + HOUR_MS)
    .some(
      (start) =>
        others.filter((other) => other >= start && other < start + HOUR_MS)
          .length >= HOURLY_VISIT_CAP
    );
}

/** `paid` holds the user's actions that earned Points, from an hour before the action's day to an hour after it. */
export function cappedAward(
  action: Visit & Disposal,
  paid: readonly PaidAction[]
): Award {
  const award = fullAward(action);
  const day = utcDayStart(action.createdAt).getTime();
  const earnedThatDay = paid
    .filter((other) => utcDayStart(other.createdAt).getTime() === day)
    .reduce((sum, other) => sum + other.points, 0);
  const left = Math.max(0, DAILY_ACTION_CAP - earnedThatDay);
  if (left > 0 && overfillsAnHour(action, paid))
    return { ...award, cap: 'hourly', points: 0 };
  return award.points > left ? { ...award, cap: 'daily', points: left } : award;
}

export function describeAward(award: Award): string {
  const items = `${award.itemPoints / POINTS_PER_ITEM} × ${POINTS_PER_ITEM}`;
  const sum =
    award.locationBonus > 0
      ? `${items} + ${award.locationBonus} for location`
      : items;
  if (award.cap === 'hourly')
    return `${sum}; hourly limit reached: ${HOURLY_VISIT_CAP} of one material at one point`;
  if (award.cap === 'daily')
    return `${sum}; daily limit reached: ${award.points} of ${DAILY_ACTION_CAP} were left`;
  return sum;
}
