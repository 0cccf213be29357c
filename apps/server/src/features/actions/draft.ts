import { randomUUID } from 'node:crypto';

import { cappedAward } from '@recycling/core/actions/award';
import { knownPosition } from '@recycling/core/geo/position';
import { measure } from '@recycling/core/impact/measure';
import { MATERIAL_NAMES } from '@recycling/core/materials/codes';

import type { scans } from '../scans/tables';
import { type History, type Submission, submissionKey } from './history';
import type { ActionRow } from './tables';
import { scanOf, type Verdict } from './verdict';

export type Draft = {
  action: ActionRow;
  /** The scan to store, when the item was sorted on the phone or as a guest. */
  newScan?: typeof scans.$inferSelect;
  correctsScan: boolean;
  replacesPending: boolean;
  isAtUnconfirmedPoint: boolean;
};

/** The rows that a verdict leads to. They are entered in `history`, for the rest of the batch to see. */
export function draftAction(
  history: History,
  submission: Submission,
  { verdict, createdAt }: { verdict: Verdict; createdAt: Date }
): Draft {
  const { userId, clientId, payload, proofPhotoId } = submission;
  const { materialCode, quantity, method } = payload;
  const stored = scanOf(history, submission);
  const ownScan = stored?.userId === userId ? stored : undefined;
  const agreeingScan =
    ownScan?.materialCode === materialCode ? ownScan : undefined;
  const item = {
    itemName:
      payload.itemName ||
      agreeingScan?.itemName ||
      MATERIAL_NAMES[materialCode],
    itemId: payload.itemId ?? agreeingScan?.itemId ?? null,
    materialCode,
  };
  const pending = history.actions.get(submissionKey(submission));
  const scanId = payload.scanId ?? randomUUID();

  const point = verdict.status === 'verified' ? verdict.point : undefined;
  const visit = { createdAt, materialCode, pointId: point?.id ?? null };
  const paid = history.paidByUser.get(userId) ?? [];
  const award =
    verdict.status === 'verified'
      ? cappedAward({ ...visit, quantity, method }, paid)
      : null;
  const refusal = verdict.status === 'rejected' ? verdict.refusal : null;
  const position = knownPosition(payload);
  const action: ActionRow = {
    id: pending?.id ?? randomUUID(),
    clientId,
    userId,
    scanId: stored && !ownScan ? null : scanId,
    ...item,
    ...visit,
    ...measure(materialCode, quantity),
    quantity,
    method,
    distanceM: point ? Math.round(point.distanceM) : null,
    proofPhotoId,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    status: verdict.status,
    points: award?.points ?? 0,
    award,
    refusal,
  };

  const correctsScan =
    ownScan !== undefined && !agreeingScan && !ownScan.isUsed;
  const scan = stored ?? { userId, ...item, isUsed: false, photoTries: 0 };
  if (correctsScan) Object.assign(scan, item);
  if (award) scan.isUsed = true;
  if (refusal?.code === 'photo_unconvincing') scan.photoTries += 1;
  history.scans.set(scanId, scan);
  history.actions.set(submissionKey(submission), action);
  if (action.points > 0) history.paidByUser.set(userId, [...paid, action]);

  return {
    action,
    newScan: stored
      ? undefined
      : {
          id: scanId,
          userId,
          ...item,
          photoId: null,
          recognisedMaterial: null,
          confidence: 1,
          correctedByUser: false,
          createdAt,
        },
    correctsScan,
    replacesPending: pending !== undefined,
    isAtUnconfirmedPoint: point?.isUnconfirmed ?? false,
  };
}
