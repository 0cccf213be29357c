import type { CompletedChallenge } from '@recycling/core/actions/schemas';

import type { Db } from '../../platform/database/database';
import type { VerifiedAction } from '../actions/tables';

/** Runs in the transaction that verifies the actions, with their users locked. A user may appear several times. */
export async function advanceChallenges(
  _tx: Db,
  _actions: readonly VerifiedAction[],
  _now: Date
): Promise<(CompletedChallenge & { actionId: string })[]> {
  return [];
}
