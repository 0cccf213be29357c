import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MATERIAL_CODES } from '../materials/codes';
import { itemIdSchema, SURE_CONFIDENCE } from '../scans/schemas';
import { CATALOGUE } from './items';
import { searchItems } from './search';

const sureItem = (text: string) =>
  searchItems(text).find(({ confidence }) => confidence >= SURE_CONFIDENCE)
    ?.item;

describe('the catalogue', () => {
  it('has 220 or more items with distinct ids, in every material', () => {
    const ids = CATALOGUE.map(({ id }) => itemIdSchema.parse(id));
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.length).toBeGreaterThanOrEqual(220);
    expect(new Set(CATALOGUE.map(({ material }) => material))).toEqual(
      new Set(MATERIAL_CODES)
    );
  });

  it('finds every item by its name and by each synonym', () => {
    const lost = CATALOGUE.flatMap((item) =>
      [item.name, ...item.synonyms].filter((words) => sureItem(words) !== item)
    );
    expect(lost).toEqual([]);
  });
});

describe('typed search', () => {
  it.each([
    ['plastic bottle', 'plastic_bottle'],
    ['  PLÁSTIC   Bottles ', 'plastic_bottle'],
    ['plastc bottel', 'plastic_bottle'],
    ['an empty coke can', 'soda_can'],
    ['can I recycle a pizza box?', 'pizza_box'],
    ['greasy pizza box', 'greasy_pizza_box'],
    ['2 litre pepsi bottle', 'soda_bottle'],
    ['bottle of wine', 'wine_bottle'],
    ['banana box', 'cardboard_box'],
    ['glass shampoo bottle', 'glass_bottle'],
    ['broken wine glass', 'wine_glass'],
    ['dead AA batteries', 'aa_battery'],
    ['tooth brush', 'toothbrush'],
    ['waterbottle', 'water_bottle'],
    ['diapers', 'nappy'],
    ['yogurt', 'yoghurt_pot'],
    ['aluminum cans', 'drink_can'],
  ])('reads %j as %s', (text, id) => {
    expect(sureItem(text)?.id).toBe(id);
  });

  it.each([
    ['glass', 'glass'],
    ['paper', 'paper'],
    ['cardbord', 'cardboard'],
    ['metal', 'metal_can'],
    ['electronics', 'ewaste'],
    ['batery', 'battery'],
    ['food', 'organic'],
    ['clothes', 'textile'],
    ['trash', 'general'],
  ])('takes the bare word %j for %s', (text, material) => {
    expect(sureItem(text)?.material).toBe(material);
  });

  it.each(['bottle', 'plastic', 'coke', 'milk', 'car', 'phone case'])(
    'suggests, but is not sure of, %j',
    (text) => {
      expect(searchItems(text)).not.toEqual([]);
      expect(sureItem(text)).toBeUndefined();
    }
  );

  it.each([
    '',
    '   ',
    'asdfgh',
    'purple elephant',
    'hello world',
    'love',
    'empty',
    'constructor',
    '12345',
    '🙂',
    'lorem ipsum',
  ])('finds nothing for %j', (text) => {
    expect(searchItems(text)).toEqual([]);
  });

  it('ranks any text by falling confidence between 0 and 1', () => {
    const word = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom(...CATALOGUE.map(({ name }) => name))
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 4 }), (words) => {
        const scores = searchItems(words.join(' ')).map(
          ({ confidence }) => confidence
        );
        expect(scores).toEqual([...scores].sort((a, b) => b - a));
        expect(scores.every((score) => score > 0 && score <= 1)).toBe(true);
      })
    );
  });
});
