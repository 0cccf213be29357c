import { type Bitmap, editBitmap } from '../../platform/images';
import { IMAGE_SIDE, type Region, WHOLE } from './model/shape';

/** A region of a photo, stretched to the square that the model takes. */
export function viewOf(photo: Bitmap, region: Region = WHOLE): Promise<Buffer> {
  const { width, height } = photo;
  return editBitmap(photo)
    .extract({
      left: Math.floor(region.left * width),
      top: Math.floor(region.top * height),
      width: Math.max(1, Math.floor(region.width * width)),
      height: Math.max(1, Math.floor(region.height * height)),
    })
    .resize(IMAGE_SIDE, IMAGE_SIDE, { fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
}

/** One pass of the model: over the whole view alone, or over all of `REGIONS`. */
export type Glance = { pixels: Uint8Array; withWindows: boolean };
