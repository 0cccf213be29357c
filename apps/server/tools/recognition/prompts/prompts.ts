import { CATALOGUE } from '@recycling/core/catalogue/items';

import type { Phrase } from '../../../src/features/recognition/classifier';
import { sha256 } from '../../../src/features/recognition/model/checkpoint';
import { ITEM_LOOKS } from './item-looks';
import { BIN_LOOKS, SCENE_LOOKS } from './surroundings';

/** A phrase's embedding is the mean over its captions. */
export type Prompt = Omit<Phrase, 'embedding'> & { captions: string[] };

function captionsOf(look: string): string[] {
  return [
    `a photo of ${look}.`,
    `a close-up photo of ${look}.`,
    `a photo of ${look}, used and discarded.`,
    `a hand holding ${look}.`,
  ];
}

export const PROMPTS: Prompt[] = [
  ...CATALOGUE.flatMap(({ id, name, material }) =>
    (ITEM_LOOKS[id] ?? name.toLowerCase())
      .split('; ')
      .filter(Boolean)
      .map((look) => ({
        label: material,
        itemId: id,
        captions: captionsOf(look),
      }))
  ),
  ...BIN_LOOKS.map((look): Prompt => ({
    label: 'bin',
    itemId: null,
    captions: captionsOf(look),
  })),
  ...SCENE_LOOKS.map((look): Prompt => ({
    label: 'scene',
    itemId: null,
    captions: captionsOf(look),
  })),
];

export const PROMPTS_SHA256 = sha256(JSON.stringify(PROMPTS));
