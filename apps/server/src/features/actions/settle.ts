import type { RecyclingAction } from '@recycling/core/actions/schemas';
import { effectiveTime } from '@recycling/core/actions/timing';
import { inArray, sql } from 'drizzle-orm';

import { unauthenticated } from '../../http/api';
import type { Db } from '../../platform/database/database';
import { insertRows } from '../../platform/database/rows';
import { lockUsers } from '../accounts/users';
import { addToImpact } from '../impact/roll-up';
import { payPoints } from '../ledger/pay';
import { confirmByVisits } from '../points/confirmations';
import { correctScan } from '../scans/corrections';
import { scans } from '../scans/tables';
import { type Draft, draftAction } from './draft';
import { earlierVerdict, readHistory, type Submission } from './history';
import { presentAction } from './present';
import { type ActionRow, actions, type VerifiedAction } from './tables';
import {
  judgeLocation,
  judgePhoto,
  pointsInReach,
  refuseOutright,
  scanOf,
  type Verdict,
} from './verdict';

async function store(tx: Db, drafts: readonly Draft[]): Promise<void> {
  const replaced = drafts
    .filter((draft) => draft.replacesPending)
    .map(({ action }) => action.id);
  if (replaced.length > 0)
    await tx.delete(actions).where(inArray(actions.id, replaced));
  // A pending action that was sent twice in one batch has two drafts; the later one stands.
  const latest = [
    ...new Map(drafts.map(({ action }) => [action.id, action])).values(),
  ];
  const newScans = drafts.flatMap(({ newScan }) => newScan ?? []);
  await tx.execute(
    sql`with new_scans as (${insertRows(scans, newScans)}) ${insertRows(actions, latest)}`
  );
  for (const { action } of drafts.filter((draft) => draft.correctsScan)) {
    const { scanId, userId, materialCode, itemId } = action;
    if (scanId)
      await correctScan(
        tx,
        { id: scanId, userId },
        { materialCode, itemId: itemId ?? undefined }
      );
  }
}

async function reward(
  tx: Db,
  verified: readonly VerifiedAction[],
  now: Date
): Promise<void> {
  await payPoints(
    tx,
    verified.map(({ id, userId, points }) => ({
      userId,
      delta: points,
      reason: 'action',
      refId: id,
    })),
    now
  );
  await addToImpact(tx, verified);
}

/**
 * Gives each submission its verdict and pays it, in the caller's transaction. The users are locked before anything of
 * theirs is read, which is what makes the caps and `clientId` hold across simultaneous requests and instances.
 */
export async function settleActions(
  tx: Db,
  submissions: readonly Submission[],
  now: Date
): Promise<RecyclingAction[]> {
  const inReach = await pointsInReach(tx, submissions);
  const users = new Map(
    (
      await lockUsers(
        tx,
        submissions.map(({ userId }) => userId)
      )
    ).map((user) => [user.id, user])
  );
  const timed = submissions.map((submission) => {
    const user = users.get(submission.userId);
    if (!user?.country) throw unauthenticated();
    return {
      submission,
      country: user.country,
      createdAt: effectiveTime(submission.madeAt, {
        accountCreatedAt: user.createdAt,
        now,
      }),
    };
  });
  const history = await readHistory(
    tx,
    timed.map(({ submission, createdAt }) => ({
      ...submission,
      madeAt: createdAt,
    }))
  );

  async function judge(submission: Submission): Promise<Verdict> {
    const scan = scanOf(history, submission);
    const refusal = refuseOutright(submission, scan, now);
    if (refusal) return { status: 'rejected', refusal };
    return submission.payload.method === 'location'
      ? judgeLocation(tx, submission, inReach.get(submission) ?? [])
      : judgePhoto(tx, submission, scan?.photoTries ?? 0);
  }

  const drafts: Draft[] = [];
  const verified: VerifiedAction[] = [];
  const outcomes: ActionRow[] = [];
  for (const { submission, country, createdAt } of timed) {
    const earlier = earlierVerdict(history, submission);
    if (earlier) {
      outcomes.push(earlier);
      continue;
    }
    const draft = draftAction(history, submission, {
      verdict: await judge(submission),
      createdAt,
    });
    drafts.push(draft);
    outcomes.push(draft.action);
    if (draft.action.status === 'verified')
      verified.push({ ...draft.action, country });
  }

  if (drafts.length > 0) await store(tx, drafts);
  const visits = drafts.flatMap(
    ({ isAtUnconfirmedPoint, action: { userId, pointId } }) =>
      isAtUnconfirmedPoint && pointId ? { userId, pointId } : []
  );
  if (visits.length > 0) await confirmByVisits(tx, visits, now);
  if (verified.length > 0) await reward(tx, verified, now);
  return outcomes.map(presentAction);
}
