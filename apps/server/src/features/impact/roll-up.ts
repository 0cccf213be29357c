import type { Db } from '../../platform/database/database';
import type { VerifiedAction } from '../actions/tables';

/** Runs in the transaction that verifies the actions, with their users locked. A user may appear several times. */
export async function addToImpact(
  _tx: Db,
  _actions: readonly VerifiedAction[]
): Promise<void> {}
