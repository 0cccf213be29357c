import type { GameListing, PayoutReason } from './schemas';

export const GAME_POINTS = 30;
export const FIRST_PASS_POINTS = 15;
export const LATER_PASS_POINTS = 3;

export type Standing = {
  kind: GameListing['kind'];
  /** UTC dates, as `2027-01-06`. */
  lastPaidOn: string | null;
  today: string;
};

export function pointsAvailable({ kind, lastPaidOn, today }: Standing): number {
  if (lastPaidOn !== null && lastPaidOn >= today) return 0;
  if (kind === 'game') return GAME_POINTS;
  return lastPaidOn === null ? FIRST_PASS_POINTS : LATER_PASS_POINTS;
}

type Result = {
  correct: number;
  total: number;
  passed: boolean;
  practice: boolean;
};

export function payout(
  standing: Standing,
  { correct, total, passed, practice }: Result
): { points: number; reason: PayoutReason } {
  const available = pointsAvailable(standing);
  if (standing.kind === 'mission' && !passed)
    return { points: 0, reason: 'not_passed' };
  if (available === 0) return { points: 0, reason: 'already_paid_today' };
  if (practice) return { points: 0, reason: 'practice' };
  if (standing.kind === 'mission')
    return {
      points: available,
      reason: standing.lastPaidOn === null ? 'first_pass' : 'later_pass',
    };
  return correct === 0
    ? { points: 0, reason: 'no_score' }
    : {
        points: Math.ceil((available * correct) / total),
        reason: 'first_round',
      };
}
