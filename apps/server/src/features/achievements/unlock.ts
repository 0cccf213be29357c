import type { UnlockedAchievement } from '@recycling/core/actions/schemas';

import type { Db } from '../../platform/database/database';
import type { VerifiedAction } from '../actions/tables';

export type Unlocked = UnlockedAchievement & { userId: string };

/** Call one of these last in the transaction of whatever happened. This one follows the impact, ledger and challenges. */
export async function unlockByActions(
  _tx: Db,
  _actions: readonly VerifiedAction[],
  _now: Date
): Promise<Unlocked[]> {
  return [];
}

export type Deed =
  | 'friend_made'
  | 'point_added'
  | 'point_confirmed'
  | 'confirmation_given'
  | 'game_played'
  | 'mission_passed'
  | 'incentive_redeemed';

/** Counts each deed once towards its user's achievements. `mission_passed` is for a mission's first pass only. */
export async function unlockByDeeds(
  _tx: Db,
  _deeds: readonly { userId: string; deed: Deed }[],
  _now: Date
): Promise<Unlocked[]> {
  return [];
}
