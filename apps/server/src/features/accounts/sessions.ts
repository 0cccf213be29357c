import { hash, randomBytes } from 'node:crypto';

import type { SessionReply } from '@recycling/core/accounts/schemas';
import { DAY_MS } from '@recycling/core/time/periods';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';

import type { Viewer } from '../../http/api';
import { batched } from '../../platform/batcher';
import type { Db } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { sessions, users } from './tables';
import { readUser } from './users';

/** A session ends after this long unused. */
const SESSION_LIFE_MS = 90 * DAY_MS;

export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export async function startSession(
  db: Db,
  userId: string,
  now: Date
): Promise<SessionReply> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({
      tokenHash: hashSecret(token),
      userId,
      expiresAt: new Date(now.getTime() + SESSION_LIFE_MS),
    });
  return { token, user: await readUser(db, userId, now) };
}

/** Every request asks the database, so a sign-out or a deletion holds at once on every instance. */
export function createViewerLookup({
  db,
  clock,
}: Platform): (token: string) => Promise<Viewer | null> {
  const liveSessions = db
    .select({
      tokenHash: sessions.tokenHash,
      needsRenewal: sql<boolean>`${sessions.expiresAt} < ${sql.placeholder('renewBefore')}::timestamptz`,
      viewer: {
        id: users.id,
        sessionId: sessions.id,
        displayName: users.displayName,
        country: users.country,
        isModerator: users.isModerator,
      },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')}::text[])`,
        gt(sessions.expiresAt, sql`${sql.placeholder('now')}::timestamptz`)
      )
    )
    .prepare('live_sessions');

  async function findViewers(tokens: string[]): Promise<(Viewer | null)[]> {
    const now = clock.now();
    const expiresAt = new Date(now.getTime() + SESSION_LIFE_MS);
    const hashes = tokens.map(hashSecret);
    const found = await liveSessions.execute({
      hashes,
      now: now.toISOString(),
      renewBefore: new Date(expiresAt.getTime() - DAY_MS).toISOString(),
    });
    const stale = found
      .filter((row) => row.needsRenewal)
      .map((row) => row.viewer.sessionId);
    if (stale.length > 0)
      await db
        .update(sessions)
        .set({ expiresAt })
        .where(inArray(sessions.id, stale));
    const viewers = new Map(found.map((row) => [row.tokenHash, row.viewer]));
    return hashes.map((tokenHash) => viewers.get(tokenHash) ?? null);
  }

  return batched(findViewers, { maxSize: 200, concurrency: 1 });
}
