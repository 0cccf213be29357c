import { itemById } from '@recycling/core/catalogue/items';
import {
  MATERIAL_CODES,
  MATERIAL_NAMES,
} from '@recycling/core/materials/codes';
import type { ScanGuess } from '@recycling/core/scans/schemas';

import type { Bitmap } from '../../platform/images';
import type { Look } from './classifier';
import type { Calibration } from './classifier-files';
import { softmax } from './odds';
import { viewOf } from './views';

/** The model, wherever it runs, and how far to trust it. */
export type Eye = { look: Look; calibration: Calibration };

/** Every material, likeliest first. The confidences leave out the chance that the photo shows no waste at all. */
export async function identifyItem(
  { look, calibration }: Eye,
  photo: Bitmap
): Promise<ScanGuess[]> {
  const [sight] = await look({
    pixels: await viewOf(photo),
    withWindows: false,
  });
  const { logits = [], itemIds = [] } = sight ?? {};
  const chances = softmax(logits.map((logit) => logit * calibration.sharpness));
  return MATERIAL_CODES.map((material, index) => {
    const item = itemById(itemIds[index]);
    return {
      material,
      itemName: item?.name ?? MATERIAL_NAMES[material],
      itemId: item?.id ?? null,
      confidence: chances[index] ?? 0,
    };
  }).sort((a, b) => b.confidence - a.confidence);
}
