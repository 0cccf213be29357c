import type { PackagingKind } from '../../catalogue/kinds';
import { type Handling, route } from '../handling';

const EMPTY_IT = ['Empty it. †'];
// These countries ask "is it packaging?", not "which plastic is it?".
const AS_PACKAGING = route(
  'plastic_hdpe',
  'DE',
  'FR',
  'ES',
  'NL',
  'SE',
  'PL',
  'IT',
  'JP'
);
const PLASTIC_PACKAGING = {
  steps: EMPTY_IT,
  warnings: [],
  likely: AS_PACKAGING,
};

export const PACKAGING: Record<PackagingKind, Handling> = {
  deposit_container: {
    why: 'Drinks bottles and cans are collected for recycling, and some carry a deposit.',
  },
  milk_jug: {
    why: 'It is usually HDPE, marked 2, which is collected with plastic bottles. †',
  },
  pet_tray: {
    why: 'It is clear PET, but not a bottle. †',
    steps: ['Empty it, and take out any film or pad. †'],
    likely: route('plastic_hdpe', 'JP'),
    sourced: route('plastic_pet', 'DE', 'FR', 'ES', 'NL'),
    varies: 'Some places take bottles only. †',
  },
  bottle_cap: {
    why: 'A loose cap is small enough to fall through sorting machines. †',
    steps: [
      'Screw it back on its bottle, unless your collector wants it apart. †',
    ],
    warnings: [],
    sourced: route('plastic_hdpe', 'DE', 'FR', 'ES', 'NL'),
    varies:
      'Parts of Australia treat small lids as rubbish, and Japan wants caps off.',
  },
  plastic_film: {
    ...PLASTIC_PACKAGING,
    why: 'Film wraps round sorting machines, so only some collections take it. †',
    sourced: {
      ...route('plastic_hdpe', 'DE', 'FR', 'ES', 'NL', 'SE', 'PL'),
      AU: 'general',
    },
    varies:
      'Recycled in much of Europe, but not at the kerb in Australia or much of the US. England is due to collect it from 31 March 2027.',
  },
  crisp_packet: {
    ...PLASTIC_PACKAGING,
    why: 'It is plastic with a thin shine of metal, not foil.',
    sourced: {
      ...route('plastic_hdpe', 'SE', 'FR'),
      ...route('general', 'GB', 'AU'),
    },
    varies: 'Packaging in Sweden and France; rubbish in Britain and Australia.',
  },
  foam_packaging: {
    ...PLASTIC_PACKAGING,
    why: 'Foam is bulky and crumbles, so only some collections take it. †',
    sourced: {
      ...route('plastic_hdpe', 'FR', 'ES', 'IT', 'SE'),
      ...route('general', 'AU', 'US'),
    },
    varies:
      'Packaging in France, Spain, Italy and Sweden; rubbish in Australia and the US.',
  },
  plastic_pot: {
    why: 'It is neither PET nor HDPE, but most collections take plastic pots and tubs. †',
    steps: ['Scrape it empty. †', 'Take off any foil lid. †'],
    warnings: [],
    to: 'plastic_hdpe',
    sourced: route('plastic_hdpe', 'DE', 'FR', 'ES', 'GB', 'AU'),
    varies: 'Usually recycled, but some places take bottles only.',
  },
  black_tray: {
    ...PLASTIC_PACKAGING,
    why: 'Optical sorters cannot see black plastic. †',
    varies: 'Ontario takes it; some US towns do not.',
  },
  compostable_plastic: {
    why: 'It spoils plastic recycling, and many composters refuse it.',
    sourced: { IT: 'organic', ...route('general', 'NL', 'AU') },
    varies: 'It goes with organics in Italy and San Francisco.',
  },
  squeezy_tube: {
    ...PLASTIC_PACKAGING,
    why: 'It is often made of several layers. †',
    sourced: { ES: 'plastic_hdpe' },
    varies: 'Recycled in Spain and Ontario, but not everywhere.',
  },
  pill_blister: {
    ...PLASTIC_PACKAGING,
    why: 'It is plastic bonded to foil. †',
    steps: ['Make sure that no pills are left in it. †'],
    sourced: { FR: 'plastic_hdpe', ...route('general', 'GB', 'PL') },
    varies: 'Recycled in France, but not in Britain or Poland.',
  },
  coffee_capsule: {
    why: 'It is small and full of grounds. †',
    steps: ['Use the maker’s take-back scheme if there is one. †'],
    warnings: [],
    sourced: { ...route('plastic_hdpe', 'FR', 'NL'), AU: 'general' },
    varies: 'Recycled in France and the Netherlands, but not in Australia.',
  },
  drink_carton: {
    why: 'It is layers of board, plastic and often foil. †',
    steps: ['Empty it and squash it. †'],
    warnings: [],
    sourced: {
      ...route('plastic_hdpe', 'DE', 'FR', 'ES', 'NL', 'PL', 'GB'),
      SE: 'cardboard',
    },
    likely: route('cardboard', 'IT', 'US', 'CA', 'BR', 'JP'),
    varies:
      'It goes with packaging in much of Europe, and with paper in Sweden and parts of Italy. Elsewhere, ask your collector.',
  },
  paper_cup: {
    why: 'The paper has a plastic lining. †',
    steps: EMPTY_IT,
    warnings: [],
    sourced: { DE: 'plastic_hdpe', ...route('general', 'AU', 'JP') },
    likely: route('cardboard', 'FR', 'SE'),
    varies:
      'Recycled in Germany, Ontario and San Francisco; rubbish in Australia and Japan.',
  },
  foil: {
    why: 'Real foil is aluminium, and stays crumpled when you scrunch it.',
    steps: ['Wipe off any food. †', 'Scrunch it into a ball. †'],
    warnings: [],
    sourced: { GB: 'metal_can' },
    likely: { JP: 'non_burnable' },
    varies:
      'In Germany, kitchen foil is officially residual waste, and only foil packaging is recycled.',
  },
  metal_lid: {
    why: 'It is steel or aluminium, like a can. †',
    steps: ['Take it off the jar or bottle. †'],
    likely: { JP: 'non_burnable' },
    varies: 'Some places want lids left on the glass. †',
  },
  empty_aerosol: {
    why: 'Once it is fully empty, it is just steel or aluminium.',
    steps: ['Use it up completely.', 'Take off the plastic cap. †'],
    warnings: [
      'Never pierce or crush an aerosol.',
      'If any is left in it, take it to a recycling centre.',
    ],
    sourced: { GB: 'metal_can' },
    likely: { JP: 'hazardous' },
    varies: 'Some US towns refuse aerosols, and Japan collects them apart. †',
  },
};
