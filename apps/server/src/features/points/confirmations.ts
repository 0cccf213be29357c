import type { Db } from '../../platform/database/database';

/** A verified action at an unconfirmed point counts as that user's confirmation. Pairs may repeat. */
export async function confirmByVisits(
  _tx: Db,
  _visits: readonly { userId: string; pointId: string }[],
  _now: Date
): Promise<void> {}
