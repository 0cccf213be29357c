import type { Advice } from '@recycling/core/sorting/advice';
import type { Claim } from '@recycling/core/sorting/claim';

/** A dagger marks what was not checked against a source. */
export function claimText({ text, unchecked }: Claim): string {
  return unchecked ? `${text}\u00A0†` : text;
}

export function hasUncheckedClaims({
  bin,
  reason,
  deposit,
  varies,
  steps,
  warnings,
  notes,
}: Advice): boolean {
  return [bin, reason, deposit, varies, ...steps, ...warnings, ...notes].some(
    (claim) => claim?.unchecked
  );
}
