import {
  MATERIAL_CODES,
  type MaterialCode,
} from '@recycling/core/materials/codes';

import { type Head, LABELS } from '../../src/features/recognition/classifier';
import type { Curve } from '../../src/features/recognition/classifier-files';
import { WIDTH } from '../../src/features/recognition/model/shape';
import {
  dot,
  logSumExp,
  softmax,
  sum,
} from '../../src/features/recognition/odds';

/** A photo's embedding, and its logits for `LABELS` before any head. */
export type Example = {
  material: MaterialCode;
  embedding: Float32Array;
  logits: number[];
};

const HEAD = { decay: 5e-4, steps: 200, rate: 8, momentum: 0.9 };

/** Weights that give each material the same say, and add up to 1. */
function balance(examples: { material: MaterialCode }[]): number[] {
  const counts = new Map<MaterialCode, number>();
  for (const { material } of examples)
    counts.set(material, (counts.get(material) ?? 0) + 1);
  return examples.map(
    ({ material }) => 1 / counts.size / (counts.get(material) ?? 1)
  );
}

function addScaled(
  target: Float32Array,
  values: Float32Array,
  scale: number
): void {
  for (let at = 0; at < target.length; at++)
    target[at] = (target[at] ?? 0) + scale * (values[at] ?? 0);
}

/** Softmax regression on top of the examples' logits. Weight decay keeps it close to them. */
export function fitHead(examples: Example[]): Head {
  const shares = balance(examples);
  const rows = MATERIAL_CODES.filter((code) =>
    examples.some(({ material }) => material === code)
  ).map((material) => ({
    material,
    weights: new Float32Array(WIDTH),
    velocity: new Float32Array(WIDTH),
  }));
  for (let step = 0; step < HEAD.steps; step++) {
    for (const { weights, velocity } of rows) {
      addScaled(velocity, velocity, HEAD.momentum - 1);
      addScaled(velocity, weights, HEAD.decay);
    }
    examples.forEach(({ material, embedding, logits }, at) => {
      const chances = softmax(
        rows.map(
          (row) =>
            (logits[LABELS.indexOf(row.material)] ?? 0) +
            dot(row.weights, embedding)
        )
      );
      rows.forEach((row, index) =>
        addScaled(
          row.velocity,
          embedding,
          (shares[at] ?? 0) *
            ((chances[index] ?? 0) - Number(row.material === material))
        )
      );
    });
    for (const { weights, velocity } of rows)
      addScaled(weights, velocity, -HEAD.rate);
  }
  return rows.map(({ material, weights }) => ({ material, weights }));
}

/** Where a convex function is lowest, by ternary search. */
function lowestPoint(
  cost: (value: number) => number,
  [from, to]: [number, number]
): number {
  while (to - from > 1e-4) {
    const third = (to - from) / 3;
    if (cost(from + third) < cost(to - third)) to -= third;
    else from += third;
  }
  return Number(from.toFixed(3));
}

/** Temperature scaling: the factor on the logits that makes the true materials likeliest. */
export function fitSharpness(examples: Example[]): number {
  const shares = balance(examples);
  const surprise = ({ material, logits }: Example, factor: number): number =>
    logSumExp(logits.map((logit) => logit * factor)) -
    factor * (logits[LABELS.indexOf(material)] ?? 0);
  return lowestPoint(
    (factor) =>
      sum(
        examples.map(
          (example, at) => (shares[at] ?? 0) * surprise(example, factor)
        )
      ),
    [0.1, 5]
  );
}

/** Platt scaling, supposing that true and false cases are equally common. */
export function fitCurve(evidence: { yes: number[]; no: number[] }): Curve {
  const meanLoss = (margins: number[]): number =>
    sum(margins.map((margin) => logSumExp([0, -margin]))) / margins.length;
  const cost = ({ slope, offset }: Curve): number =>
    meanLoss(evidence.yes.map((value) => slope * value + offset)) +
    meanLoss(evidence.no.map((value) => -slope * value - offset));
  const curveAt = (slope: number): Curve => ({
    slope,
    offset: lowestPoint((offset) => cost({ slope, offset }), [-20, 20]),
  });
  return curveAt(lowestPoint((slope) => cost(curveAt(slope)), [0.1, 5]));
}
