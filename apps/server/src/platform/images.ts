import sharp, { type Sharp } from 'sharp';

import { ApiError } from './errors';
import { decodeHeic } from './heic';

/** Rows of RGB bytes, upright. */
export type Bitmap = { data: Buffer; width: number; height: number };

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 65;
const STORED_SIDE_PX = 1280;

// Checked before any decoder sees the file, as sharp would also take SVG, TIFF and more.
const COMMON_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s;

// Every photo is different, and several cores on one photo would slow other requests.
sharp.cache(false);
sharp.concurrency(1);

export function editBitmap({ data, width, height }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function unsupported(): ApiError {
  return new ApiError(415, {
    code: 'unsupported_photo',
    message: 'A photo must be a JPEG, PNG, WebP or HEIC file.',
  });
}

async function openPhoto(upload: Buffer): Promise<Sharp> {
  const start = upload.toString('latin1', 0, 12);
  if (!COMMON_SIGNATURE.test(start) && !HEIC_SIGNATURE.test(start))
    throw unsupported();
  // Many cameras write JPEGs that raise harmless warnings.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { width, height, compression } = await image.metadata();
  if (compression === 'av1') throw unsupported();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new ApiError(413, {
      code: 'photo_too_many_pixels',
      message: `A photo may have at most ${MAX_PHOTO_MEGAPIXELS} megapixels; this one is ${width} × ${height}.`,
    });
  }
  if (compression !== 'hevc') return image.autoOrient();
  const { data, ...size } = await decodeHeic(upload);
  return sharp(data, { raw: { ...size, channels: 4 } });
}

/** An upload's pixels at the size that we keep. Anything unreadable gets a 4xx that names the cause. */
export async function decodePhoto(upload: Buffer): Promise<Bitmap> {
  try {
    const image = await openPhoto(upload);
    return await toBitmap(
      image
        .resize(STORED_SIDE_PX, STORED_SIDE_PX, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .flatten({ background: 'white' })
        .toColourspace('srgb')
    );
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    throw new ApiError(
      400,
      {
        code: 'unreadable_photo',
        message: 'The photo is truncated or damaged. Send it again.',
      },
      { cause }
    );
  }
}

/** The JPEG that we store, without metadata. */
export function encodePhoto(photo: Bitmap): Promise<Buffer> {
  return editBitmap(photo).jpeg({ quality: 85 }).toBuffer();
}

export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  return encodePhoto(await decodePhoto(upload));
}
