import { CATALOGUE, itemById } from '@recycling/core/catalogue/items';
import { expect, it } from 'vitest';

import { readSummary } from '../../src/features/recognition/classifier-files';
import { IMAGE_MODEL_SHA256 } from '../../src/features/recognition/model/image-model';
import { ITEM_LOOKS } from './prompts/item-looks';
import { PROMPTS_SHA256 } from './prompts/prompts';

it('ships a classifier made from the present catalogue, phrases and model', () => {
  expect(readSummary(), 'Run `npm run train -- DIR`').toMatchObject({
    promptsSha256: PROMPTS_SHA256,
    modelSha256: IMAGE_MODEL_SHA256,
  });
});

it('describes only items that the catalogue has, and nearly all of them', () => {
  expect(Object.keys(ITEM_LOOKS).filter((id) => !itemById(id))).toEqual([]);
  const known = new Set(readSummary().phrases.map(([, itemId]) => itemId));
  expect(CATALOGUE.filter(({ id }) => known.has(id)).length).toBeGreaterThan(
    0.9 * CATALOGUE.length
  );
});
