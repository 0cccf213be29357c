import {
  missingFromProof,
  PHOTO_TRIES,
  type Refusal,
} from '@recycling/core/actions/refusal';
import { isTooOld } from '@recycling/core/actions/timing';
import {
  checkFix,
  missedByM,
  PRESENCE_RADIUS_M,
} from '@recycling/core/geo/presence';

import type { Db } from '../../platform/database/database';
import {
  type NearbyPoint,
  nearestDistanceM,
  pointsWithin,
} from '../points/nearby';
import { claimProof } from '../proofs/judge';
import type { History, ScanState, Submission } from './history';

export type Verdict =
  | { status: 'verified'; point?: NearbyPoint }
  | { status: 'rejected'; refusal: Refusal }
  | { status: 'pending' };

const refuse = (refusal: Refusal): Verdict => ({ status: 'rejected', refusal });

export function scanOf(
  history: History,
  { payload }: Submission
): ScanState | undefined {
  return payload.scanId ? history.scans.get(payload.scanId) : undefined;
}

/** The refusals that need neither the map nor the model. */
export function refuseOutright(
  submission: Submission,
  scan: ScanState | undefined,
  now: Date
): Refusal | null {
  if (isTooOld(submission.madeAt, now)) return { code: 'too_old' };
  if (scan && scan.userId !== submission.userId)
    return { code: 'scan_not_yours' };
  if (scan?.isUsed) return { code: 'scan_used' };
  if (submission.payload.method === 'location') return null;
  if (scan && scan.photoTries >= PHOTO_TRIES)
    return { code: 'photo_tries_used' };
  return submission.proofPhotoId ? null : { code: 'photo_missing' };
}

/** The points in reach of each submission that has a usable position, found in one query. */
export async function pointsInReach(
  db: Db,
  submissions: readonly Submission[]
): Promise<Map<Submission, NearbyPoint[]>> {
  const searches = submissions.flatMap((submission) => {
    const fix = checkFix(submission.payload);
    const { method, materialCode: material } = submission.payload;
    return method === 'location' && 'position' in fix
      ? {
          submission,
          position: fix.position,
          material,
          radiusM: PRESENCE_RADIUS_M,
        }
      : [];
  });
  const found = await pointsWithin(db, searches);
  return new Map(
    searches.map(({ submission }, index) => [submission, found[index] ?? []])
  );
}

export async function judgeLocation(
  tx: Db,
  { userId, payload }: Submission,
  inReach: readonly NearbyPoint[]
): Promise<Verdict> {
  const fix = checkFix(payload);
  if ('fault' in fix) return refuse(fix.fault);
  const usable = inReach.filter(
    (point) => !(point.isUnconfirmed && point.addedBy === userId)
  );
  const point = usable.find(({ id }) => id === payload.pointId) ?? usable[0];
  if (point) return { status: 'verified', point };
  if (inReach.length > 0) return refuse({ code: 'own_unconfirmed_point' });
  const nearest = await nearestDistanceM(
    tx,
    fix.position,
    payload.materialCode
  );
  return refuse({
    code: 'too_far',
    nearestM: nearest === null ? null : missedByM(nearest),
  });
}

export async function judgePhoto(
  tx: Db,
  { proof }: Submission,
  triesUsed: number
): Promise<Verdict> {
  if (!proof) return { status: 'pending' };
  const missing = missingFromProof(proof.scores);
  if (missing)
    return refuse({
      code: 'photo_unconvincing',
      missing,
      triesLeft: PHOTO_TRIES - triesUsed - 1,
    });
  return (await claimProof(tx, proof))
    ? { status: 'verified' }
    : refuse({ code: 'photo_reused' });
}
