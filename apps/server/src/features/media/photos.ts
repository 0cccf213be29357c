import { randomUUID } from 'node:crypto';

import { idSchema } from '@recycling/core/http/envelopes';
import { and, eq, isNull } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import { media } from './tables';

export function mediaUrl(id: string): string {
  return `/api/media/${id}`;
}

export function fileKey(id: string): string {
  return `${id.slice(0, 2)}/${id}.jpg`;
}

function storeUnavailable(cause: unknown): ApiError {
  return new ApiError(
    503,
    {
      code: 'storage_unavailable',
      message: 'Photo storage cannot be reached. Try again shortly.',
    },
    { cause }
  );
}

/** Stores a JPEG from `cleanPhoto` for its owner's eyes only, and returns its id. */
export async function savePhoto(
  { db, files, clock }: Platform,
  ownerId: string,
  jpeg: Buffer
): Promise<string> {
  const id = randomUUID();
  try {
    await files
      .put(fileKey(id), jpeg, { contentType: 'image/jpeg' })
      .catch((cause: unknown) => Promise.reject(storeUnavailable(cause)));
    await db.insert(media).values({ id, ownerId, createdAt: clock.now() });
    return id;
  } catch (error) {
    void files.delete(fileKey(id)).catch(() => {});
    throw error;
  }
}

export async function loadPhoto(
  { files }: Platform,
  id: string
): Promise<Buffer> {
  const bytes = await files
    .getBytes(fileKey(id))
    .catch((cause: unknown) => Promise.reject(storeUnavailable(cause)));
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** The id behind a URL from `POST /media`, if this user uploaded it. The URL is never fetched. */
export async function ownPhotoId(
  db: Db,
  ownerId: string,
  url: string
): Promise<string | null> {
  const { data: id } = idSchema.safeParse(/\/media\/([^/]+)$/.exec(url)?.[1]);
  if (!id) return null;
  const [photo] = await db
    .select({ id: media.id })
    .from(media)
    .where(and(eq(media.id, id), eq(media.ownerId, ownerId)));
  return photo?.id ?? null;
}

/** Makes one of the user's uploads readable by anyone, as an avatar or a point's photo, and returns its id. */
export async function publishPhoto(
  db: Db,
  ownerId: string,
  url: string
): Promise<string> {
  const id = await ownPhotoId(db, ownerId, url);
  if (!id)
    throw new ApiError(400, {
      code: 'unknown_photo',
      message: 'Use the URL of a photo that you uploaded with POST /media.',
    });
  await db.update(media).set({ isPublic: true }).where(eq(media.id, id));
  return id;
}

export async function discardPhoto(db: Db, id: string): Promise<void> {
  await db.update(media).set({ ownerId: null }).where(eq(media.id, id));
}

/** Removes the files of discarded photos and of deleted accounts. What an outage leaves, the next run takes. */
export async function removeOwnerlessPhotos({
  db,
  files,
}: Platform): Promise<void> {
  for (const { id } of await db
    .select({ id: media.id })
    .from(media)
    .where(isNull(media.ownerId))) {
    await files.delete(fileKey(id));
    await db.delete(media).where(eq(media.id, id));
  }
}
