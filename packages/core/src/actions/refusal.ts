import * as z from 'zod';

import { describeFixFault, PRESENCE_RADIUS_M } from '../geo/presence';
import { MATERIAL_NAMES, type MaterialCode } from '../materials/codes';
import { MAX_PENDING_HOURS } from './timing';

export const PROOF_CONFIDENCE = 0.7;
export const PHOTO_TRIES = 2;

export const refusalSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('too_old') }),
  z.object({ code: z.literal('scan_used') }),
  z.object({ code: z.literal('scan_not_yours') }),
  z.object({ code: z.literal('no_position') }),
  z.object({ code: z.literal('mocked_position') }),
  z.object({
    code: z.literal('poor_accuracy'),
    accuracyM: z.number().nullable(),
  }),
  z.object({ code: z.literal('too_far'), nearestM: z.number().nullable() }),
  z.object({ code: z.literal('own_unconfirmed_point') }),
  z.object({ code: z.literal('photo_missing') }),
  z.object({ code: z.literal('photo_reused') }),
  z.object({ code: z.literal('photo_tries_used') }),
  z.object({
    code: z.literal('photo_unconvincing'),
    missing: z.enum(['bin', 'item', 'both']),
    triesLeft: z.number(),
  }),
]);
export type Refusal = z.infer<typeof refusalSchema>;

export type ProofScores = { bin: number; item: number };

/** What a disposal photo fails to show, or null when it proves the disposal. */
export function missingFromProof({
  bin,
  item,
}: ProofScores): 'bin' | 'item' | 'both' | null {
  if (bin >= PROOF_CONFIDENCE) return item >= PROOF_CONFIDENCE ? null : 'item';
  return item >= PROOF_CONFIDENCE ? 'bin' : 'both';
}

const TRY_PHOTO = 'You can verify with a photo instead.';
const TRY_LOCATION = 'You can verify by location instead.';

/** The English `reason` of the HTTP API; the app translates the refusal itself. */
export function describeRefusal(
  refusal: Refusal,
  material: MaterialCode
): string {
  const name = MATERIAL_NAMES[material];
  switch (refusal.code) {
    case 'too_old':
      return `This action is more than ${MAX_PENDING_HOURS} hours old.`;
    case 'scan_used':
      return 'This scan has already verified an action. Scan the next item.';
    case 'scan_not_yours':
      return 'This scan belongs to another account. Scan the item again.';
    case 'no_position':
    case 'mocked_position':
    case 'poor_accuracy':
      return `${describeFixFault(refusal)} ${TRY_PHOTO}`;
    case 'too_far': {
      const nearest =
        refusal.nearestM === null
          ? `No point for ${name} is known nearby`
          : `Nearest point for ${name} is ${refusal.nearestM} m away`;
      return `${nearest}; within ${PRESENCE_RADIUS_M} m counts. ${TRY_PHOTO}`;
    }
    case 'own_unconfirmed_point':
      return `A point that you added counts for you once others have confirmed it. ${TRY_PHOTO}`;
    case 'photo_missing':
      return `No disposal photo of yours came with this action. ${TRY_LOCATION}`;
    case 'photo_reused':
      return `This photo has already been used. Take a new one. ${TRY_LOCATION}`;
    case 'photo_tries_used':
      return `Both photo tries for this scan are used. ${TRY_LOCATION}`;
    case 'photo_unconvincing': {
      const missing = {
        bin: 'a bin',
        item: `the item (${name})`,
        both: `a bin or the item (${name})`,
      }[refusal.missing];
      return `The photo does not clearly show ${missing}. ${refusal.triesLeft > 0 ? 'You can retry once. ' : ''}${TRY_LOCATION}`;
    }
  }
}
