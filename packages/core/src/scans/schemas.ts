import * as z from 'zod';

import { materialCodeSchema } from '../materials/codes';
import { lineSchema } from '../text/user-text';

/** Below this, the user chooses the material. */
export const SURE_CONFIDENCE = 0.5;
export const RECOGNITION_TIMEOUT_MS = 15_000;

export const itemNameSchema = lineSchema(200);
export const itemIdSchema = z.string().regex(/^[a-z0-9_-]{1,60}$/);

export const typedScanRequestSchema = z.object({ text: itemNameSchema.min(1) });

export const scanGuessSchema = z.object({
  material: materialCodeSchema,
  itemName: z.string(),
  /** The catalogue's item, or null when only the material is known. */
  itemId: z.string().nullable(),
  confidence: z.number(),
});
export type ScanGuess = z.infer<typeof scanGuessSchema>;

export const scanReplySchema = scanGuessSchema.extend({
  id: z.string(),
  /** Up to three different materials, likeliest first. */
  candidates: z.array(scanGuessSchema),
});
export type ScanReply = z.infer<typeof scanReplySchema>;

/** The body of `PATCH /scans/:id`: the user's answer to "Not right?". */
export const scanCorrectionSchema = z.object({
  materialCode: materialCodeSchema,
  itemId: itemIdSchema.optional(),
});
export type ScanCorrection = z.infer<typeof scanCorrectionSchema>;
