import {
  MATERIAL_CODES,
  type MaterialCode,
} from '@recycling/core/materials/codes';
import { type ScanGuess, SURE_CONFIDENCE } from '@recycling/core/scans/schemas';

import { sum } from '../../src/features/recognition/odds';
import type { LabelledPhoto } from './labelled-photos';
import { share, table } from './markdown';

export type Answer = { photo: LabelledPhoto; guesses: ScanGuess[] };

const HAZARDOUS: (MaterialCode | null | undefined)[] = ['battery', 'ewaste'];
const CONFIDENCE_BANDS = [0, 0.3, 0.5, 0.7, 0.9];

const confidenceOf = ({ guesses }: Answer): number =>
  guesses[0]?.confidence ?? 0;
const isSure = (answer: Answer): boolean =>
  confidenceOf(answer) >= SURE_CONFIDENCE;
const isRight = ({ photo, guesses }: Answer): boolean =>
  guesses[0]?.material === photo.material;

function headline(items: Answer[], scenes: Answer[]): string {
  const hazards = items.filter(({ photo }) =>
    HAZARDOUS.includes(photo.material)
  );
  return table(
    ['Measure', 'Result'],
    [
      ['Right material', share(items, isRight)],
      [
        'Right material among the first three',
        share(items, ({ photo, guesses }) =>
          guesses
            .slice(0, 3)
            .some(({ material }) => material === photo.material)
        ),
      ],
      [`Answered (confidence ≥ ${SURE_CONFIDENCE})`, share(items, isSure)],
      ['Right, among those answered', share(items.filter(isSure), isRight)],
      [
        'Battery or device confidently sent to a household bin',
        share(
          hazards,
          (answer) =>
            isSure(answer) && !HAZARDOUS.includes(answer.guesses[0]?.material)
        ),
      ],
      [
        'Not waste, and left unanswered',
        share(scenes, (answer) => !isSure(answer)),
      ],
    ]
  );
}

function breakdown(
  title: string,
  items: Answer[],
  keyOf: (photo: LabelledPhoto) => string | null
): string {
  const keys = [...new Set(items.map(({ photo }) => keyOf(photo)))];
  return table(
    [title, 'Right', 'Answered'],
    keys.map((key) => {
      const group = items.filter(({ photo }) => keyOf(photo) === key);
      return [String(key), share(group, isRight), share(group, isSure)];
    })
  );
}

function confusion(items: Answer[]): string {
  const count = (truth: MaterialCode, answer: MaterialCode): number =>
    items.filter(
      ({ photo, guesses }) =>
        photo.material === truth && guesses[0]?.material === answer
    ).length;
  return table(
    [
      'Truth ↓ answer →',
      ...MATERIAL_CODES.map((code) => code.replace('plastic_', '').slice(0, 5)),
    ],
    MATERIAL_CODES.map((truth) => [
      truth,
      ...MATERIAL_CODES.map((answer) => count(truth, answer) || ''),
    ])
  );
}

function calibration(items: Answer[]): string {
  const bands = CONFIDENCE_BANDS.map((from) => ({
    from,
    answers: items.filter(
      (answer) =>
        CONFIDENCE_BANDS.findLast((start) => confidenceOf(answer) >= start) ===
        from
    ),
  })).filter(({ answers }) => answers.length > 0);
  const gaps = bands.map(({ answers }) =>
    Math.abs(sum(answers.map(confidenceOf)) - answers.filter(isRight).length)
  );
  const rows = bands.map(({ from, answers }) => [
    from,
    (sum(answers.map(confidenceOf)) / answers.length).toFixed(2),
    share(answers, isRight),
  ]);
  return `${table(['Confidence from', 'Mean', 'Right'], rows)}\n\nExpected calibration error: ${(sum(gaps) / items.length).toFixed(3)}`;
}

export function itemReport(answers: Answer[]): string {
  const items = answers.filter(({ photo }) => photo.kind === 'item');
  const summary = headline(
    items,
    answers.filter(({ photo }) => photo.kind === 'scene')
  );
  if (items.length === 0) return summary;
  return [
    summary,
    breakdown('Material', items, ({ material }) => material),
    breakdown('Source', items, ({ source }) => source),
    confusion(items),
    calibration(items),
  ].join('\n\n');
}
