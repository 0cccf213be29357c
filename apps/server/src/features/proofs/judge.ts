import type { ProofScores } from '@recycling/core/actions/refusal';
import type { MaterialCode } from '@recycling/core/materials/codes';
import { sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { decodePhoto } from '../../platform/images';
import type { Services } from '../feature';
import { loadPhoto } from '../media/photos';
import {
  inspectDisposal,
  scoreDisposal,
} from '../recognition/inspect-disposal';
import { RecognitionDown } from '../recognition/recogniser';
import { type Fingerprint, fingerprintOf, isCopyOf } from './fingerprint';
import { usedProofs } from './tables';

export type JudgedProof = { scores: ProofScores; fingerprint: Fingerprint };

const CLAIM_LOCK = 4_100_002;

/** Runs outside any transaction. Null means that recognition is down or busy, and the action stays pending. */
export async function judgeProof(
  services: Services,
  photoId: string,
  material: MaterialCode
): Promise<JudgedProof | null> {
  if (services.recogniser.status() !== 'ready') return null;
  try {
    return await services.recogniser.inTurn(
      async () => decodePhoto(await loadPhoto(services, photoId)),
      async ({ look, calibration }, photo) => ({
        scores: scoreDisposal(
          await inspectDisposal(look, photo),
          material,
          calibration
        ),
        fingerprint: await fingerprintOf(photo),
      })
    );
  } catch (error) {
    if (error instanceof RecognitionDown) return null;
    throw error;
  }
}

/** Inside the action's transaction: records the photo as used. False when it, or a copy of it, already was. */
export async function claimProof(
  tx: Db,
  { fingerprint }: JudgedProof
): Promise<boolean> {
  // No unique index can see that two different rows are copies, so claims take turns.
  await tx.execute(sql`select pg_advisory_xact_lock(${CLAIM_LOCK})`);
  const similar = await tx
    .select({ bits: usedProofs.bits })
    .from(usedProofs)
    .where(
      sql`${usedProofs.key} = any(${sql.param(fingerprint.flatMap(({ keys }) => keys))}::int[])`
    );
  if (similar.some(({ bits }) => isCopyOf(fingerprint, bits))) return false;
  const [
    {
      keys: [key = 0],
      bits,
    },
  ] = fingerprint;
  await tx.insert(usedProofs).values({ key, bits });
  return true;
}
