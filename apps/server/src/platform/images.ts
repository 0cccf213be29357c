import sharp from 'sharp';

import { ApiError } from './errors';

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
const STORED_SIDE_PX = 1280;

/** The JPEG that we store: upright, scaled down and without metadata. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload)
      .rotate()
      .resize(STORED_SIDE_PX, STORED_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError(400, {
      code: 'unreadable_photo',
      message: 'The photo could not be read.',
    });
  }
}
