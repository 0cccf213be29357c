import { eq } from 'drizzle-orm';

import { transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { removeOwnerlessPhotos } from '../media/photos';
import { hashSecret } from './sessions';
import { signInCodes, users } from './tables';

/** Foreign keys take the user's other rows with them. */
export async function deleteAccount(
  platform: Platform,
  id: string
): Promise<void> {
  const email = await transaction(platform.db, async (tx) => {
    const [user] = await tx
      .delete(users)
      .where(eq(users.id, id))
      .returning({ email: users.email });
    if (user)
      await tx
        .delete(signInCodes)
        .where(eq(signInCodes.emailHash, hashSecret(user.email)));
    return user?.email;
  });
  if (email) await platform.mailer.forget(email);
  // The photos are already unreadable; if the store is away, a job removes their files later.
  await removeOwnerlessPhotos(platform).catch((err: unknown) =>
    platform.log.warn({ err }, 'Photos await removal')
  );
}
