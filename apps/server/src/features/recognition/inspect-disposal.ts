import type { ProofScores } from '@recycling/core/actions/refusal';
import {
  MATERIAL_CODES,
  type MaterialCode,
} from '@recycling/core/materials/codes';

import type { Bitmap } from '../../platform/images';
import { LABELS, type Look } from './classifier';
import type { Calibration, Curve } from './classifier-files';
import {
  LARGE_WINDOWS,
  type Region,
  SMALL_WINDOWS,
  WHOLE,
} from './model/shape';
import { indexOfMax, logSumExp, sigmoid, softmax, sum } from './odds';
import { viewOf } from './views';

/** Log-odds, before calibration. The lists follow `MATERIAL_CODES`. */
export type DisposalEvidence = {
  bin: number;
  /** That the item crops show this material rather than only the bin or the scene. */
  presence: number[];
  /** That they show this material rather than another. */
  match: number[];
};
type Logits = number[];

const BIN = LABELS.indexOf('bin');
const FIRST_SMALL_WINDOW = 1 + LARGE_WINDOWS.length;
const ITEM_CROP_SIDES = [0.42, 0.26];
const BIN_CROP_SIDE = 0.55;
const PEAK_REACH = 0.3;
// Crops snap to a grid, so that a slight change in the odds gives the same crop.
const CROP_STEPS = 28;

function logOdds(logits: Logits, isFor: (index: number) => boolean): number {
  return (
    logSumExp(logits.filter((_, index) => isFor(index))) -
    logSumExp(logits.filter((_, index) => !isFor(index)))
  );
}
const binOdds = (logits: Logits): number =>
  logOdds(logits, (index) => index === BIN);
const itemOdds = (logits: Logits): number =>
  logOdds(logits, (index) => index < MATERIAL_CODES.length);

function weightedMean(rows: number[][], weights: number[]): number[] {
  return (rows[0] ?? []).map(
    (_, column) =>
      sum(rows.map((row, at) => (row[column] ?? 0) * (weights[at] ?? 0))) /
      sum(weights)
  );
}

/** A crop around the small window with the best odds, drawn towards its best neighbours. */
function cropAtPeak(odds: number[], side: number): Region {
  const centres = SMALL_WINDOWS.map(({ left, top, width, height }) => [
    left + width / 2,
    top + height / 2,
  ]);
  const peak = centres[indexOfMax(odds)] ?? [];
  const isNear = (centre: number[] = []): boolean =>
    centre.every(
      (value, axis) => Math.abs(value - (peak[axis] ?? 0)) < PEAK_REACH
    );
  const pulls = softmax(
    odds.map((value, at) => (isNear(centres[at]) ? value / 2 : -Infinity))
  );
  const [left = 0, top = 0] = weightedMean(centres, pulls).map((middle) =>
    Math.min(
      1 - side,
      Math.max(0, Math.round((middle - side / 2) * CROP_STEPS) / CROP_STEPS)
    )
  );
  return { left, top, width: side, height: side };
}

/**
 * Four passes: the whole frame, which also shows where the bin and the item are; the bin; and the item at two sizes.
 * What the user claims plays no part, so no claim can steer the search towards a look-alike.
 */
export async function inspectDisposal(
  look: Look,
  photo: Bitmap
): Promise<DisposalEvidence> {
  const lookAt = async (region: Region): Promise<Logits[]> =>
    (
      await look({ pixels: await viewOf(photo, region), withWindows: true })
    ).map(({ logits }) => logits);

  const frame = await lookAt(WHOLE);
  const windows = frame.slice(FIRST_SMALL_WINDOW);
  const binCrop = await lookAt(cropAtPeak(windows.map(binOdds), BIN_CROP_SIDE));
  const itemViews: Logits[] = [];
  for (const side of ITEM_CROP_SIDES) {
    const crop = await lookAt(cropAtPeak(windows.map(itemOdds), side));
    itemViews.push(
      ...crop.slice(0, 1),
      weightedMean(crop, softmax(crop.map(itemOdds)))
    );
  }

  const item = weightedMean(
    itemViews,
    itemViews.map(() => 1)
  );
  const materials = item.slice(0, MATERIAL_CODES.length);
  return {
    bin:
      sum(
        [frame, binCrop].map((view) =>
          Math.max(...view.slice(0, FIRST_SMALL_WINDOW).map(binOdds))
        )
      ) / 2,
    presence: materials.map(
      (logit) => logit - logSumExp(item.slice(MATERIAL_CODES.length))
    ),
    match: materials.map((_, material) =>
      logOdds(materials, (index) => index === material)
    ),
  };
}

/** How far the evidence for each material rises above what a bin on its own gives. */
export function presenceAbove(
  emptyBin: number[],
  { presence }: DisposalEvidence
): number[] {
  return presence.map((odds, index) => odds - (emptyBin[index] ?? 0));
}

export function scoreDisposal(
  evidence: DisposalEvidence,
  material: MaterialCode,
  calibration: Calibration
): ProofScores {
  const chance = ({ slope, offset }: Curve, odds = -Infinity): number =>
    sigmoid(slope * odds + offset);
  const index = MATERIAL_CODES.indexOf(material);
  return {
    bin: chance(calibration.bin, evidence.bin),
    item:
      chance(
        calibration.presence,
        presenceAbove(calibration.emptyBin, evidence)[index]
      ) * chance(calibration.match, evidence.match[index]),
  };
}
