import {
  MATERIAL_CODES,
  type MaterialCode,
} from '@recycling/core/materials/codes';
import { tidyLine } from '@recycling/core/text/user-text';

import type { points } from '../points/tables';
import type { Tags } from './element';

export type Description = Pick<
  typeof points.$inferSelect,
  'name' | 'type' | 'materials'
>;
type Kind = Omit<Description, 'name'>;

const MAX_NAME_LENGTH = 80;
const MAX_MATERIALS_IN_LABEL = 3;
const PLASTIC_STEPS = ['plastic_bottles', 'plastic_packaging', 'plastic'];

/** `recycling:*` keys, narrowest step first. Keys of one step are separated by spaces. */
const STEPS: Record<MaterialCode, string[]> = {
  glass: ['glass_bottles glass_jars', 'glass'],
  plastic_pet: ['PET pet pet_drink_bottles', ...PLASTIC_STEPS],
  plastic_hdpe: PLASTIC_STEPS,
  paper: ['paper', 'newspaper magazines'],
  cardboard: ['cardboard', 'paper_packaging', 'paper'],
  metal_can: [
    'cans aluminium_cans',
    'metal_packaging aluminium',
    'scrap_metal metal',
  ],
  ewaste: [
    'electrical_appliances small_appliances small_electrical_appliances electrical_items electronics mobile_phones computers',
  ],
  battery: ['batteries'],
  organic: [
    'food_waste',
    'organic bio bio_waste organic_waste',
    'green_waste garden_waste',
  ],
  textile: ['clothes textiles textile'],
  general: ['waste'],
};

const MATERIAL_WORDS: Record<MaterialCode, string> = {
  glass: 'glass',
  plastic_pet: 'plastic',
  plastic_hdpe: 'plastic',
  paper: 'paper',
  cardboard: 'cardboard',
  metal_can: 'cans',
  ewaste: 'electronics',
  battery: 'batteries',
  organic: 'organic waste',
  textile: 'textiles',
  general: 'general waste',
};
const TYPE_WORDS: Record<Kind['type'], string> = {
  bin: 'Recycling bin',
  sorting_centre: 'Recycling centre',
  drop_off: 'Drop-off',
};

const DROP_OFF_MATERIALS: MaterialCode[] = ['textile', 'battery', 'ewaste'];
const CLOSED_ACCESS = ['private', 'customers', 'no', 'permit', 'card'];
const PAST_STATES = ['disused', 'abandoned', 'was'];

function listed(value: string | undefined): string[] {
  return value?.split(';').map((each) => each.trim().toLowerCase()) ?? [];
}

function hasAny(value: string | undefined, wanted: string[]): boolean {
  return listed(value).some((each) => wanted.includes(each));
}

function isPointAmenity(amenity: string | undefined, tags: Tags): boolean {
  return (
    hasAny(amenity, ['recycling', 'waste_basket', 'waste_disposal']) ||
    (hasAny(amenity, ['vending_machine']) &&
      hasAny(tags.vending, ['bottle_return']))
  );
}

/** Whether it is, or once was, a place to leave waste. */
export function isCandidate(tags: Tags): boolean {
  return (
    isPointAmenity(tags.amenity, tags) ||
    PAST_STATES.some((state) => isPointAmenity(tags[`${state}:amenity`], tags))
  );
}

/** The first step with an answer decides, so a narrow `no` overrides a broad `yes`. */
function accepts(tags: Tags, material: MaterialCode): boolean {
  for (const step of STEPS[material]) {
    const answers = step
      .split(' ')
      .map((key) => tags[`recycling:${key}`]?.trim().toLowerCase());
    if (answers.includes('yes')) return true;
    if (answers.includes('no')) return false;
  }
  return false;
}

function basketMaterials({ waste }: Tags): MaterialCode[] {
  if (!hasAny(waste, ['organic'])) return ['general'];
  return hasAny(waste, ['trash', 'household', 'mixed'])
    ? ['organic', 'general']
    : ['organic'];
}

function kindOf(tags: Tags): Kind | { skipped: string } {
  const materials = MATERIAL_CODES.filter((code) => accepts(tags, code));
  if (hasAny(tags.amenity, ['recycling'])) {
    if (hasAny(tags.recycling_type, ['centre']))
      return { type: 'sorting_centre', materials };
    const isDropOff =
      materials.length > 0 &&
      materials.every((code) => DROP_OFF_MATERIALS.includes(code));
    return { type: isDropOff ? 'drop_off' : 'bin', materials };
  }
  if (hasAny(tags.vending, ['bottle_return'])) {
    const saysWhat = Object.keys(tags).some((key) =>
      key.startsWith('recycling:')
    );
    return {
      type: 'drop_off',
      materials: saysWhat ? materials : ['plastic_pet'],
    };
  }
  const isSpecial =
    tags.waste &&
    listed(tags.waste).every((each) =>
      ['dog_excrement', 'cigarettes'].includes(each)
    );
  return isSpecial
    ? { skipped: 'only for dog waste or cigarettes' }
    : { type: 'bin', materials: basketMaterials(tags) };
}

function labelFor({ type, materials }: Kind): string {
  if (type === 'bin' && materials.join() === 'general') return 'Waste bin';
  const words = [...new Set(materials.map((code) => MATERIAL_WORDS[code]))];
  if (words.length === 0 || type === 'sorting_centre') return TYPE_WORDS[type];
  const shown =
    words.length > MAX_MATERIALS_IN_LABEL
      ? [...words.slice(0, MAX_MATERIALS_IN_LABEL), 'more']
      : words;
  return `${TYPE_WORDS[type]} for ${new Intl.ListFormat('en-GB').format(shown)}`;
}

/** The point that a candidate's tags describe, or why it is left out. */
export function describePoint(tags: Tags): Description | { skipped: string } {
  if (
    !isPointAmenity(tags.amenity, tags) ||
    PAST_STATES.some((state) => hasAny(tags[state], ['yes']))
  )
    return { skipped: 'no longer in use' };
  if (hasAny(tags.access, CLOSED_ACCESS))
    return { skipped: 'not open to the public' };
  const kind = kindOf(tags);
  if ('skipped' in kind) return kind;
  const name = [...tidyLine(tags.name ?? '')]
    .slice(0, MAX_NAME_LENGTH)
    .join('');
  return { ...kind, name: name || labelFor(kind) };
}
