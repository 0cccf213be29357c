import * as z from 'zod';

import { knownPosition, latSchema, lngSchema, type Position } from './position';

/** Verifying an action, confirming a point and checking in all need the user this close. */
export const PRESENCE_RADIUS_M = 100;
export const REQUIRED_ACCURACY_M = 50;

export const locationFixSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  accuracyM: z.number().min(0),
  mocked: z.boolean().optional(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

export type FixFault =
  | { code: 'no_position' }
  | { code: 'mocked_position' }
  | { code: 'poor_accuracy'; accuracyM: number | null };

type ReportedFix = { [Field in keyof LocationFix]?: LocationFix[Field] | null };

/** The position that a reading proves, or why it proves none. */
export function checkFix(
  fix: ReportedFix
): { position: Position } | { fault: FixFault } {
  const position = knownPosition(fix);
  if (!position) return { fault: { code: 'no_position' } };
  if (fix.mocked) return { fault: { code: 'mocked_position' } };
  if (fix.accuracyM == null || fix.accuracyM > REQUIRED_ACCURACY_M) {
    return {
      fault: {
        code: 'poor_accuracy',
        accuracyM: fix.accuracyM == null ? null : Math.ceil(fix.accuracyM),
      },
    };
  }
  return { position };
}

export function describeFixFault(fault: FixFault): string {
  switch (fault.code) {
    case 'no_position':
      return 'The phone gave no position.';
    case 'mocked_position':
      return 'The phone marked its position as mocked.';
    case 'poor_accuracy':
      return `Location accuracy ${fault.accuracyM === null ? 'unknown' : `${fault.accuracyM} m`}; ${REQUIRED_ACCURACY_M} m needed.`;
  }
}

/** Whole metres for a message, never rounded down into the radius that the distance missed. */
export function missedByM(distance: number): number {
  return Math.max(PRESENCE_RADIUS_M + 1, Math.round(distance));
}
