import type { ProofScores } from '@recycling/core/actions/refusal';
import type { MaterialCode } from '@recycling/core/materials/codes';

import type { Db } from '../../platform/database/database';
import type { Services } from '../feature';

export type JudgedProof = { scores: ProofScores; fingerprint: string };

/** Runs outside any transaction. Null means that recognition is down or busy, and the action stays pending. */
export async function judgeProof(
  _services: Services,
  _photoId: string,
  _material: MaterialCode
): Promise<JudgedProof | null> {
  return null;
}

/** Inside the action's transaction: records the photo as used. False when it, or a copy of it, already was. */
export async function claimProof(
  _tx: Db,
  _proof: JudgedProof
): Promise<boolean> {
  return false;
}
