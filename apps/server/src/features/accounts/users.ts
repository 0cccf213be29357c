import type {
  ProfileChange,
  PublicUser,
  User,
} from '@recycling/core/accounts/schemas';
import { foldCase, foldForSearch } from '@recycling/core/text/user-text';
import { eq, sql } from 'drizzle-orm';

import { unauthenticated } from '../../http/api';
import { type Db, transaction } from '../../platform/database/database';
import { uuids } from '../../platform/database/rows';
import { ApiError, violates } from '../../platform/errors';
import { readScore, setScoreCountry } from '../leaderboard/scores';
import { discardPhoto, mediaUrl, publishPhoto } from '../media/photos';
import { users } from './tables';

export type UserRow = typeof users.$inferSelect;

export async function findOrCreateUser(
  db: Db,
  email: string,
  now: Date
): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user as UserRow;
}

/**
 * Take this first in any transaction that checks a user's state and then changes it. It returns those who still exist.
 */
export function lockUsers(
  tx: Db,
  ids: readonly string[]
): Promise<Pick<UserRow, 'id' | 'country' | 'pointsTotal' | 'createdAt'>[]> {
  return tx
    .select({
      id: users.id,
      country: users.country,
      pointsTotal: users.pointsTotal,
      createdAt: users.createdAt,
    })
    .from(users)
    .where(sql`${users.id} = any(${uuids(ids)})`)
    .orderBy(users.id)
    .for('no key update');
}

export function presentPublicUser({
  id,
  displayName,
  avatarId,
}: Pick<UserRow, 'id' | 'displayName' | 'avatarId'>): PublicUser {
  return {
    id,
    displayName: displayName ?? '',
    avatarUrl: avatarId && mediaUrl(avatarId),
  };
}

export async function readUser(db: Db, id: string, now: Date): Promise<User> {
  const [[user], score] = await Promise.all([
    db.select().from(users).where(eq(users.id, id)),
    readScore(db, id, now),
  ]);
  if (!user) throw unauthenticated();
  const { nameKey, nameSearch, avatarId, createdAt, ...shown } = user;
  return {
    ...shown,
    ...score,
    avatarUrl: avatarId && mediaUrl(avatarId),
    createdAt: createdAt.toISOString(),
  };
}

export function nameColumns(
  displayName: string
): Pick<UserRow, 'displayName' | 'nameKey' | 'nameSearch'> {
  return {
    displayName,
    nameKey: foldCase(displayName),
    nameSearch: foldForSearch(displayName),
  };
}

export async function changeProfile(
  db: Db,
  id: string,
  change: ProfileChange
): Promise<void> {
  try {
    await transaction(db, async (tx) => {
      const [user] = await tx
        .select()
        .from(users)
        .where(eq(users.id, id))
        .for('update');
      if (!user) throw unauthenticated();
      const {
        displayName = user.displayName,
        country = user.country,
        avatarUrl,
      } = change;
      if (displayName === null || country === null) {
        throw new ApiError(400, {
          code: 'invalid_request',
          message: 'First-time set-up needs both displayName and country.',
        });
      }
      const avatarId =
        avatarUrl === undefined
          ? user.avatarId
          : avatarUrl === null
            ? null
            : await publishPhoto(tx, id, avatarUrl);
      if (user.avatarId && user.avatarId !== avatarId)
        await discardPhoto(tx, user.avatarId);
      await tx
        .update(users)
        .set({ ...nameColumns(displayName), country, avatarId })
        .where(eq(users.id, id));
      if (country !== user.country) await setScoreCountry(tx, id, country);
    });
  } catch (error) {
    if (!violates(error, 'users_name_key')) throw error;
    throw new ApiError(409, {
      code: 'name_taken',
      message: 'That name is taken. Try another.',
    });
  }
}
