// Rewrites apps/server/assets/recognition from the prompts and a folder of photos. Usage: npm run train -- DIR
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MATERIAL_CODES } from '@recycling/core/materials/codes';
import { format } from 'prettier';

import {
  type Classifier,
  classifyWith,
  lookWith,
  type Phrase,
} from '../../src/features/recognition/classifier';
import {
  type Calibration,
  FIXED_POINT_ONE,
  type Summary,
  SUMMARY_FILE,
  VECTORS_FILE,
} from '../../src/features/recognition/classifier-files';
import { presenceAbove } from '../../src/features/recognition/inspect-disposal';
import { IMAGE_MODEL_SHA256 } from '../../src/features/recognition/model/image-model';
import { sum } from '../../src/features/recognition/odds';
import { inspectCases, type InspectedCase, isHonest } from './disposal-cases';
import { cachedImageEncoder, embedPrompts } from './encoders';
import { itemExamples } from './examples';
import { type Example, fitCurve, fitHead, fitSharpness } from './fit';
import { photosFromArguments } from './labelled-photos';
import { PROMPTS, PROMPTS_SHA256 } from './prompts/prompts';

const FOLDS = 3;
// Neighbouring files often show the same object, so they stay in one fold.
const FOLD_RUN = 40;

/** Each example as scored by a head that never saw it. */
function crossValidated(examples: Example[], phrases: Phrase[]): Example[] {
  return Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const isInFold = (at: number): boolean =>
      Math.floor(at / FOLD_RUN) % FOLDS === fold;
    const classify = classifyWith({
      phrases,
      head: fitHead(examples.filter((_, at) => !isInFold(at))),
    });
    return examples
      .filter((_, at) => isInFold(at))
      .map((example) => ({
        ...example,
        logits: classify(example.embedding).logits,
      }));
  });
}

function fitDisposalCurves(
  cases: InspectedCase[]
): Omit<Calibration, 'sharpness'> {
  const honest = cases.filter(isHonest);
  const ofKinds = (...kinds: string[]): InspectedCase[] =>
    cases.filter(({ kind }) => kinds.includes(kind));
  const bins = ofKinds('bin');
  const emptyBin = MATERIAL_CODES.map((_, index) =>
    Number(
      (
        sum(bins.map(({ presence }) => presence[index] ?? 0)) / bins.length
      ).toFixed(3)
    )
  );
  const claims = (
    areTrue: boolean,
    oddsOf: (inspected: InspectedCase) => number[]
  ): number[] =>
    honest.flatMap((inspected) =>
      oddsOf(inspected).filter(
        (_, index) => (MATERIAL_CODES[index] === inspected.material) === areTrue
      )
    );
  const presenceOf = (inspected: InspectedCase): number[] =>
    presenceAbove(emptyBin, inspected);
  return {
    emptyBin,
    bin: fitCurve({
      yes: honest.map(({ bin }) => bin),
      no: ofKinds('item', 'scene').map(({ bin }) => bin),
    }),
    presence: fitCurve({
      yes: claims(true, presenceOf),
      no: bins.flatMap(presenceOf),
    }),
    match: fitCurve({
      yes: claims(true, ({ match }) => match),
      no: claims(false, ({ match }) => match),
    }),
  };
}

async function save(
  { phrases, head }: Classifier,
  calibration: Calibration
): Promise<void> {
  const summary: Summary = {
    promptsSha256: PROMPTS_SHA256,
    modelSha256: IMAGE_MODEL_SHA256,
    calibration,
    head: head.map(({ material }) => material),
    phrases: phrases.map(({ label, itemId }) => [label, itemId]),
  };
  const values = [
    ...phrases.flatMap(({ embedding }) => [...embedding]),
    ...head.flatMap(({ weights }) => [...weights]),
  ];
  const bytes = Buffer.alloc(2 * values.length);
  values.forEach((value, at) =>
    bytes.writeInt16LE(Math.round(value * FIXED_POINT_ONE), 2 * at)
  );
  await mkdir(path.dirname(SUMMARY_FILE), { recursive: true });
  await writeFile(
    SUMMARY_FILE,
    await format(JSON.stringify(summary), { parser: 'json' })
  );
  await writeFile(VECTORS_FILE, bytes);
}

const photos = (await photosFromArguments()).filter(({ mayTrain }) => mayTrain);
if (photos.length === 0)
  throw new Error(
    'No row of manifest.csv has a licence that ends in "training allowed".'
  );
const encode = cachedImageEncoder('int8');

console.error(
  `Embedding ${PROMPTS.length} phrases and ${photos.length} photos…`
);
// Rounded as they will be stored, so that the rest is fitted to what the server will use.
const phrases = (await embedPrompts(PROMPTS)).map((phrase) => ({
  ...phrase,
  embedding: phrase.embedding.map(
    (value) => Math.round(value * FIXED_POINT_ONE) / FIXED_POINT_ONE
  ),
}));
const examples = await itemExamples(photos, phrases, encode);
console.error('Fitting the head and the calibration…');
const classifier = { phrases, head: fitHead(examples) };
const calibration = {
  sharpness: fitSharpness(crossValidated(examples, phrases)),
  ...fitDisposalCurves(
    await inspectCases(photos, lookWith(classifier, encode))
  ),
};
await save(classifier, calibration);
console.log(`Saved ${SUMMARY_FILE}`, calibration);
