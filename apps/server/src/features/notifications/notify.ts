import type { NotificationKind } from '@recycling/core/notifications/target';

import type { Db } from '../../platform/database/database';

export type Notice = {
  userId: string;
  kind: NotificationKind;
  /** The challenge, friendship, achievement or point. One notice is kept for each user, kind and target. */
  targetId: string;
  /** The title of the challenge or achievement, or the name of the point. */
  subject?: string;
  /** The other person in a friendship. Their name is looked up when the notice is read, and it goes with their account. */
  actorId?: string;
};

/** Call it inside the transaction of the cause. */
export async function notify(
  _tx: Db,
  _notices: readonly Notice[],
  _now: Date
): Promise<void> {}
