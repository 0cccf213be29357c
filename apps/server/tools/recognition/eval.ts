// Measures the shipped recogniser on labelled photos. Usage: npm run eval -- DIR [--tuning]
import { lookWith } from '../../src/features/recognition/classifier';
import {
  readClassifier,
  readSummary,
} from '../../src/features/recognition/classifier-files';
import { identifyItem } from '../../src/features/recognition/identify-item';
import { ApiError } from '../../src/platform/errors';
import { inspectCases, loadPhoto } from './disposal-cases';
import { disposalReport } from './disposal-report';
import { cachedImageEncoder } from './encoders';
import { type Answer, itemReport } from './item-report';
import { type LabelledPhoto, photosFromArguments } from './labelled-photos';
import { withProgress } from './progress';
import { isHeldOut } from './split';

const wantsTuning = process.argv.includes('--tuning');
const eye = {
  look: lookWith(readClassifier(), cachedImageEncoder('int8')),
  calibration: readSummary().calibration,
};

const found = await photosFromArguments();
const chosen = found.filter((photo) => isHeldOut(photo) !== wantsTuning);
console.log(
  `${chosen.length} of ${found.length} photos are from ${wantsTuning ? 'tuning' : 'held-out'} sources.`
);
if (!wantsTuning && chosen.length < found.length)
  console.log(
    'The rest shaped the classifier; --tuning measures those instead.'
  );

const readable: LabelledPhoto[] = [];
const answers: Answer[] = [];
for (const photo of withProgress('Items', chosen)) {
  try {
    const bitmap = await loadPhoto(photo);
    readable.push(photo);
    if (photo.kind === 'item' || photo.kind === 'scene')
      answers.push({ photo, guesses: await identifyItem(eye, bitmap) });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    console.log(`Left out ${photo.path}: ${error.message}`);
  }
}
console.log(`\n${itemReport(answers)}`);
if (readable.some(({ kind }) => kind === 'bin' || kind === 'disposal'))
  console.log(
    `\n${disposalReport(await inspectCases(readable, eye.look), eye.calibration)}`
  );
