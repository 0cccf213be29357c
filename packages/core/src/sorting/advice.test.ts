import { describe, expect, it } from 'vitest';

import { CATALOGUE, itemById } from '../catalogue/items';
import { MATERIAL_CODES } from '../materials/codes';
import { adviceFor } from './advice';
import { ADVICE_COUNTRIES } from './scheme';

const EVERYWHERE = [...ADVICE_COUNTRIES, 'KE'];
const about = (itemId: string, country: string) =>
  adviceFor({ material: itemById(itemId)!.material, itemId, country });

describe('sorting advice', () => {
  it('names the bin, its local name and its colour', () => {
    expect(about('water_bottle', 'de').bin).toMatchObject({
      name: 'Packaging',
      localName: 'Gelbe Tonne, Gelber Sack',
      colour: 'yellow',
    });
    expect(about('soda_can', 'BR').bin).toMatchObject({
      colour: 'yellow',
      colourLabel: 'yellow on public bins',
    });
  });

  it.each(['US', 'GB', 'SE', 'JP', 'KE'])(
    'gives no colour in %s, which has no dependable ones',
    (country) => {
      expect(
        MATERIAL_CODES.filter(
          (material) => adviceFor({ material, country }).bin.colour
        )
      ).toEqual([]);
    }
  );

  it('labels the advice for an unlisted country as generic', () => {
    expect(about('water_bottle', 'KE')).toMatchObject({
      generic: true,
      deposit: null,
      bin: { name: 'Plastic recycling' },
    });
    expect(
      ADVICE_COUNTRIES.filter(
        (country) => about('water_bottle', country).generic
      )
    ).toEqual([]);
  });

  it.each([
    ['yoghurt_pot', 'DE', 'Packaging'],
    ['yoghurt_pot', 'GB', 'Dry recycling'],
    ['pizza_box', 'NL', 'Paper'],
    ['greasy_pizza_box', 'NL', 'Residual'],
    ['drinking_glass', 'DE', 'Residual'],
    ['drinking_glass', 'JP', 'Non-burnable'],
    ['drink_carton', 'SE', 'Paper packaging'],
    ['plastic_bag', 'AU', 'General waste'],
    ['bones', 'PL', 'Mixed'],
    ['nappy', 'IN', 'Sanitary waste'],
    ['gas_canister', 'US', 'Hazardous waste drop-off'],
    ['medicines', 'FR', 'Pharmacy'],
  ])('sends %s in %s to %j', (itemId, country, name) => {
    expect(about(itemId, country).bin.name).toBe(name);
  });

  it('never shows a household bin for a hazardous item, and always warns', () => {
    const dangerous = [
      'vape',
      'power_bank',
      'aa_battery',
      'gas_canister',
      'full_aerosol',
      'medicines',
      'syringe',
      'paint',
      'fluorescent_tube',
    ];
    for (const country of EVERYWHERE) {
      for (const id of dangerous) {
        expect(about(id, country)).toMatchObject({
          hazardous: true,
          bin: { dropOff: true },
        });
        expect(about(id, country).warnings).not.toEqual([]);
      }
      expect(
        CATALOGUE.map(({ id }) => about(id, country)).filter(
          ({ hazardous, bin }) => hazardous && !bin.dropOff
        )
      ).toEqual([]);
    }
  });

  it('drops the recognised item once the user picks another material', () => {
    expect(
      adviceFor({ material: 'glass', itemId: 'yoghurt_pot', country: 'DE' })
    ).toEqual(adviceFor({ material: 'glass', country: 'DE' }));
  });

  it('offers a deposit only for drinks containers, where a scheme is running', () => {
    expect(
      ADVICE_COUNTRIES.filter((country) => about('soda_can', country).deposit)
    ).toEqual(['US', 'DE', 'NL', 'SE', 'PL', 'CA', 'AU']);
    expect(about('food_tin', 'DE').deposit).toBeNull();
    expect(about('beer_bottle', 'SE').deposit).toBeNull();
  });

  it('flags disagreement unless a source settles it for the country', () => {
    expect(about('crisp_packet', 'FR')).toMatchObject({
      varies: null,
      settled: true,
    });
    expect(about('crisp_packet', 'US')).toMatchObject({
      varies: { text: expect.stringContaining('Sweden') },
      settled: false,
    });
    expect(about('wine_bottle', 'US').settled).toBe(false);
  });

  it('marks unchecked claims, and leaves no dagger in any text', () => {
    expect(about('t_shirt', 'GB').bin.unchecked).toBe(true);
    expect(
      about('aa_battery', 'GB').warnings.map(({ unchecked }) => unchecked)
    ).toEqual([false, true, true]);
    for (const country of EVERYWHERE) {
      const all = CATALOGUE.map(({ id }) => about(id, country));
      expect(JSON.stringify(all)).not.toContain('†');
      expect(all.filter(({ steps }) => steps.length === 0)).toEqual([]);
    }
  });
});
