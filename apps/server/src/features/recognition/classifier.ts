import {
  MATERIAL_CODES,
  type MaterialCode,
} from '@recycling/core/materials/codes';

import type { ImageEncoder } from './model/encoder';
import { dot, indexOfMax, logSumExp } from './odds';
import type { Glance } from './views';

/** The materials come first, so an index into `MATERIAL_CODES` is also one into this. */
export const LABELS = [...MATERIAL_CODES, 'bin', 'scene'] as const;
export type Label = (typeof LABELS)[number];

export type Phrase = {
  label: Label;
  itemId: string | null;
  embedding: Float32Array;
};
/** A trained correction, for the materials that have training photos. */
export type Head = { material: MaterialCode; weights: Float32Array }[];
export type Classifier = { phrases: Phrase[]; head: Head };

/** What a region shows: for each of `LABELS`, a logit and the catalogue item that fits best. */
export type Sight = { logits: number[]; itemIds: (string | null)[] };
/** The first sight is of the whole view; the rest follow `REGIONS`. */
export type Look = (glance: Glance) => Promise<Sight[]>;

const SIMILARITY_SCALE = 80;
// Halfway between a sum and a mean over a label's phrases, so that a long list alone does not win.
const LIST_LENGTH_PENALTY = 0.5;

/** The head only shares out its own materials' probability: it cannot take any from batteries, devices or scenes. */
function applyHead(
  logits: number[],
  head: Head,
  embedding: Float32Array
): number[] {
  const indices = head.map(({ material }) => LABELS.indexOf(material));
  const before = indices.map((index) => logits[index] ?? 0);
  const after = head.map(
    ({ weights }, row) => (before[row] ?? 0) + dot(weights, embedding)
  );
  const shift = logSumExp(before) - logSumExp(after);
  return logits.map((logit, index) =>
    indices.includes(index)
      ? (after[indices.indexOf(index)] ?? 0) + shift
      : logit
  );
}

export function classifyWith({
  phrases,
  head,
}: Classifier): (embedding: Float32Array) => Sight {
  const groups = LABELS.map((label) =>
    phrases.filter((phrase) => phrase.label === label)
  );
  return (embedding) => {
    const matches = groups.map((group) => {
      const scores = group.map(
        (phrase) => SIMILARITY_SCALE * dot(phrase.embedding, embedding)
      );
      return {
        logit: logSumExp(scores) - LIST_LENGTH_PENALTY * Math.log(group.length),
        itemId: group[indexOfMax(scores)]?.itemId ?? null,
      };
    });
    return {
      logits: applyHead(
        matches.map(({ logit }) => logit),
        head,
        embedding
      ),
      itemIds: matches.map(({ itemId }) => itemId),
    };
  };
}

export function lookWith(classifier: Classifier, encode: ImageEncoder): Look {
  const classify = classifyWith(classifier);
  return async ({ pixels, withWindows }) =>
    (await encode(pixels)).slice(0, withWindows ? undefined : 1).map(classify);
}
