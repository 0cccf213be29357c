// Compares ways to classify, at both precisions, on the held-out photos. Usage: npm run eval:methods -- DIR
import {
  MATERIAL_CODES,
  type MaterialCode,
} from '@recycling/core/materials/codes';

import { classifyWith } from '../../src/features/recognition/classifier';
import { dot, indexOfMax } from '../../src/features/recognition/odds';
import { cachedImageEncoder, embedPrompts } from './encoders';
import { itemExamples } from './examples';
import { type Example, fitHead } from './fit';
import { photosFromArguments } from './labelled-photos';
import { share, table } from './markdown';
import { PROMPTS } from './prompts/prompts';
import { isHeldOut } from './split';

type Method = (example: Example) => MaterialCode | undefined;

const PLAIN_NAMES: Record<MaterialCode, string> = {
  plastic_pet: 'a PET plastic bottle',
  plastic_hdpe: 'an HDPE plastic container',
  paper: 'paper',
  cardboard: 'cardboard',
  glass: 'glass',
  metal_can: 'a metal can',
  ewaste: 'electronic waste',
  battery: 'a battery',
  organic: 'food waste',
  textile: 'clothing',
  general: 'general waste',
};

const best = (logits: number[]): MaterialCode | undefined =>
  MATERIAL_CODES[indexOfMax(logits.slice(0, MATERIAL_CODES.length))];

const photos = await photosFromArguments();
const phrases = await embedPrompts(PROMPTS);
const plain = await embedPrompts(
  MATERIAL_CODES.map((label) => ({
    label,
    itemId: null,
    captions: [`a photo of ${PLAIN_NAMES[label]}.`],
  }))
);

const rows: string[][] = [];
for (const precision of ['int8', 'fp32'] as const) {
  const encode = cachedImageEncoder(precision);
  const training = await itemExamples(
    photos.filter(({ mayTrain }) => mayTrain),
    phrases,
    encode
  );
  const heldOut = await itemExamples(photos.filter(isHeldOut), phrases, encode);
  const loneHead = fitHead(
    training.map((example) => ({ ...example, logits: [] }))
  );
  const blend = classifyWith({ phrases, head: fitHead(training) });
  const methods: Record<string, Method> = {
    'Plain zero-shot': ({ embedding }) =>
      best(plain.map((phrase) => dot(phrase.embedding, embedding))),
    'Catalogue phrases': ({ logits }) => best(logits),
    'Trained head alone': ({ embedding }) =>
      loneHead[
        indexOfMax(loneHead.map(({ weights }) => dot(weights, embedding)))
      ]?.material,
    'Phrases and head': ({ embedding }) => best(blend(embedding).logits),
  };
  const trainable = heldOut.filter((example) =>
    loneHead.some(({ material }) => material === example.material)
  );
  for (const [name, method] of Object.entries(methods))
    rows.push([
      name,
      precision,
      ...[heldOut, trainable].map((group) =>
        share(group, (example) => method(example) === example.material)
      ),
    ]);
}
console.log(
  table(
    ['Method', 'Precision', 'All materials', 'Materials with training photos'],
    rows
  )
);
