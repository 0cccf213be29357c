import type { PaidAction } from '@recycling/core/actions/award';
import type { ActionPayload } from '@recycling/core/actions/schemas';
import type { MaterialCode } from '@recycling/core/materials/codes';
import { DAY_MS, HOUR_MS, utcDayStart } from '@recycling/core/time/periods';
import { sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { jsonRows, selectRows, uuids } from '../../platform/database/rows';
import type { JudgedProof } from '../proofs/judge';
import { type ActionRow, actions } from './tables';

export type Submission = {
  userId: string;
  clientId: string;
  /** As the phone claims it. */
  madeAt: Date;
  payload: ActionPayload;
  /** The user's own upload behind `proofPhotoUrl`, and the model's view of it. */
  proofPhotoId: string | null;
  proof: JudgedProof | null;
};

export type ScanState = {
  userId: string;
  itemName: string;
  itemId: string | null;
  materialCode: MaterialCode;
  isUsed: boolean;
  photoTries: number;
};

/** What the verdicts of a batch depend on. The batch adds to it as it goes, so its actions see each other. */
export type History = {
  /** By `submissionKey`. */
  actions: Map<string, ActionRow>;
  scans: Map<string, ScanState>;
  paidByUser: Map<string, PaidAction[]>;
};

export function submissionKey({
  userId,
  clientId,
}: Pick<Submission, 'userId' | 'clientId'>): string {
  return `${userId} ${clientId}`;
}

type PaidRow = [
  id: string,
  createdAt: number,
  materialCode: MaterialCode,
  pointId: string | null,
  points: number,
];
type HistoryRow = {
  userId: string;
  scanId: string | null;
  earlierId: string | null;
  scan: ScanState | null;
  paid: PaidRow[] | null;
};

export async function readHistory(
  db: Db,
  submissions: readonly Submission[]
): Promise<History> {
  const asks = submissions.map(({ userId, clientId, madeAt, payload }) => {
    const day = utcDayStart(madeAt).getTime();
    return {
      userId,
      clientId,
      scanId: payload.scanId,
      from: new Date(day - HOUR_MS),
      to: new Date(day + DAY_MS + HOUR_MS),
    };
  });
  const rows = await selectRows<HistoryRow>(
    db,
    sql`select "userId", "scanId",
        (select id from actions where user_id = "userId" and client_id = "clientId") as "earlierId",
        (select json_build_object(
            'userId', user_id, 'itemName', item_name, 'itemId', item_id, 'materialCode', material_code,
            'isUsed', (select count(*) > 0 from actions where scan_id = scans.id and status = 'verified'),
            'photoTries', (select count(*) from actions where user_id = scans.user_id and scan_id = scans.id
              and status <> 'verified' and refusal ->> 'code' = 'photo_unconvincing'))
          from scans where id = "scanId") as scan,
        (select json_agg(json_build_array(id, date_part('epoch', created_at) * 1000, material_code, point_id, points))
          from actions where user_id = "userId" and points > 0 and created_at >= "from" and created_at < "to") as paid
      from ${jsonRows(asks)} as ask("userId" uuid, "clientId" text, "scanId" uuid, "from" timestamptz, "to" timestamptz)`
  );

  const history: History = {
    actions: new Map(),
    scans: new Map(),
    paidByUser: new Map(),
  };
  const seen = new Set<string>();
  for (const { userId, scanId, scan, paid } of rows) {
    if (scanId && scan) history.scans.set(scanId, scan);
    const known = history.paidByUser.get(userId) ?? [];
    history.paidByUser.set(userId, known);
    for (const [id, time, materialCode, pointId, points] of paid ?? []) {
      if (!seen.has(id))
        known.push({
          createdAt: new Date(Math.round(time)),
          materialCode,
          pointId,
          points,
        });
      seen.add(id);
    }
  }
  const earlierIds = rows.flatMap(({ earlierId }) => earlierId ?? []);
  if (earlierIds.length > 0) {
    const earlier = await db
      .select()
      .from(actions)
      .where(sql`${actions.id} = any(${uuids(earlierIds)})`);
    for (const action of earlier)
      history.actions.set(submissionKey(action), action);
  }
  return history;
}

/** The verdict that this `clientId` already has. A pending action has none yet. */
export function earlierVerdict(
  history: History,
  submission: Submission
): ActionRow | undefined {
  const earlier = history.actions.get(submissionKey(submission));
  return earlier?.status === 'pending' ? undefined : earlier;
}
