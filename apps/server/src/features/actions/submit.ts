import type {
  QueueEntry,
  RecyclingAction,
} from '@recycling/core/actions/schemas';
import { eq } from 'drizzle-orm';

import { batched } from '../../platform/batcher';
import { transaction } from '../../platform/database/database';
import type { Services } from '../feature';
import { mediaUrl, ownPhotoId } from '../media/photos';
import { judgeProof } from '../proofs/judge';
import {
  earlierVerdict,
  readHistory,
  type Submission,
  submissionKey,
} from './history';
import { settleActions } from './settle';
import { actions } from './tables';
import { refuseOutright, scanOf } from './verdict';

export type SubmitAction = (
  userId: string,
  entry: QueueEntry
) => Promise<RecyclingAction>;

/** Inference is slow, so it runs before the transaction, and only when the verdict will depend on it. */
async function withJudgedPhoto(
  services: Services,
  sent: Submission
): Promise<Submission> {
  const { db, clock } = services;
  const { proofPhotoUrl, materialCode, scanId } = sent.payload;
  const history = await readHistory(db, [sent]);
  if (earlierVerdict(history, sent)) return sent;

  const proofPhotoId = proofPhotoUrl
    ? await ownPhotoId(db, sent.userId, proofPhotoUrl)
    : null;
  // A pending action that is sent again keeps the scan that the server made for it.
  const payload = {
    ...sent.payload,
    scanId: scanId ?? history.actions.get(submissionKey(sent))?.scanId,
  };
  const submission = { ...sent, payload, proofPhotoId };
  if (
    !proofPhotoId ||
    refuseOutright(submission, scanOf(history, submission), clock.now())
  )
    return submission;
  return {
    ...submission,
    proof: await judgeProof(services, proofPhotoId, materialCode),
  };
}

/** Simultaneous submissions share a transaction, which spreads its round trips and its commit over all of them. */
export function createActionSubmitter(services: Services): SubmitAction {
  const { db, clock, database } = services;
  const settle = batched(
    (submissions: Submission[]) =>
      transaction(db, (tx) => settleActions(tx, submissions, clock.now())),
    {
      maxSize: 64,
      concurrency: database.engine === 'postgres' ? 2 : 1,
    }
  );
  return async (userId, { clientId, createdAt, payload }) => {
    const submission: Submission = {
      userId,
      clientId,
      madeAt: new Date(createdAt),
      payload,
      proofPhotoId: null,
      proof: null,
    };
    return settle(
      payload.method === 'photo'
        ? await withJudgedPhoto(services, submission)
        : submission
    );
  };
}

const PENDING_PER_RUN = 100;

/** Judges the photos that arrived while recognition was down, or rejects them once they are too old. */
export async function settlePendingActions(services: Services): Promise<void> {
  const submit = createActionSubmitter(services);
  const pending = await services.db
    .select()
    .from(actions)
    .where(eq(actions.status, 'pending'))
    .orderBy(actions.createdAt)
    .limit(PENDING_PER_RUN);
  for (const {
    userId,
    clientId,
    createdAt,
    proofPhotoId,
    scanId,
    itemName,
    itemId,
    materialCode,
    quantity,
    method,
    lat,
    lng,
  } of pending) {
    const payload = {
      scanId,
      itemName,
      itemId,
      materialCode,
      quantity,
      method,
      lat,
      lng,
      proofPhotoUrl: proofPhotoId && mediaUrl(proofPhotoId),
    };
    await submit(userId, {
      clientId,
      createdAt: createdAt.toISOString(),
      payload,
    }).catch((err: unknown) =>
      services.log.error({ err }, 'A pending action could not be settled')
    );
  }
}
